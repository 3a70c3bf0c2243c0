import { readAudioFixture } from '../../test/support/audioFixtures';
import { cutRecording } from './cutRecording';
import { inspectAudioFile } from './inspectAudioFile';
import { requireBox } from './mp4Boxes';

const RANGE = { startMs: 200, endMs: 500 };

function readMediaData(bytes: Uint8Array) {
  const { buffer, byteOffset, byteLength } = requireBox(new DataView(bytes.buffer), 'mdat');
  return Buffer.from(buffer, byteOffset, byteLength);
}

test.each(['aac.m4a', 'aac-faststart.m4a', 'aac-fragmented.m4a'])(
  'cuts %s to the range, with less than 100 ms of excess',
  (fileName) => {
    const info = inspectAudioFile(cutRecording(readAudioFixture(fileName), RANGE));

    expect(info).toEqual({ format: 'm4a', codec: 'aac', durationMs: expect.closeTo(375, -1.7) });
  },
);

test('copies frames from the middle of the recording unchanged', () => {
  const bytes = readAudioFixture('aac.m4a');

  const keptData = readMediaData(cutRecording(bytes, RANGE));

  expect(readMediaData(bytes).indexOf(keptData)).toBeGreaterThan(0);
});

test('throws a RangeError for a truncated file', () => {
  expect(() => cutRecording(readAudioFixture('aac.m4a').slice(0, 3000), RANGE)).toThrow(RangeError);
});
