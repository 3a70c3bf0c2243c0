import fc from 'fast-check';

import { readAudioFixture } from '../../test/support/audioFixtures';
import { inspectAudioFile, readRecordingDurationMs } from './inspectAudioFile';

const SPEECH_DURATION_MS = 1695;

test.each(['aac.m4a', 'aac-faststart.m4a', 'aac-fragmented.m4a'])(
  'reads the duration of %s',
  (fileName) => {
    const durationMs = readRecordingDurationMs(readAudioFixture(fileName));
    expect(Math.abs(durationMs - SPEECH_DURATION_MS)).toBeLessThan(100);
  },
);

test('reads a file that starts inside a larger buffer', () => {
  const bytes = Uint8Array.from([0, 0, 0, ...readAudioFixture('aac.m4a')]).subarray(3);
  expect(inspectAudioFile(bytes)).toMatchObject({ format: 'm4a', codec: 'aac' });
});

test('a take that was killed before its index was written has no duration', () => {
  const bytes = Buffer.from(readAudioFixture('aac.m4a'));
  expect(readRecordingDurationMs(bytes.subarray(0, bytes.indexOf('moov') - 4))).toBeNull();
});

test.each(['aac.m4a', 'aac-faststart.m4a'])('every truncation of %s is damaged', (fileName) => {
  const bytes = readAudioFixture(fileName);
  const formats = new Set();
  for (let length = 12; length < bytes.length; length += 1) {
    formats.add(inspectAudioFile(bytes.subarray(0, length)).format);
  }
  expect([...formats]).toEqual(['damaged']);
});

test('corrupted bytes give a valid duration or none, never an exception', () => {
  const edits = fc.array(fc.tuple(fc.nat(1200), fc.constantFrom(0, 1, 0x7f, 0xff)));
  const fileNames = fc.constantFrom('aac-faststart.m4a', 'aac-fragmented.m4a');
  fc.assert(
    fc.property(fileNames, edits, (fileName, byteEdits) => {
      const bytes = readAudioFixture(fileName);
      for (const [offset, value] of byteEdits) bytes[offset] = value;
      const durationMs = readRecordingDurationMs(bytes);
      return durationMs === null || (Number.isInteger(durationMs) && durationMs > 0);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
