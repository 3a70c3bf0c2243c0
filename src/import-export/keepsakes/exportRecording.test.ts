import { readRecordingDurationMs } from '@/audio/inspectAudioFile';
import type { VersionInput } from '@/domain/inputSchemas';
import { getMediaPath } from '@/domain/media';
import type { Recording } from '@/domain/types';
import { getWordDetails } from '@/storage/wordQueries';

import { readCacheFile } from '../../../test/support/archives';
import { readAudioFixture } from '../../../test/support/audioFixtures';
import {
  addTestProfile,
  addTestRecording,
  addTestWord,
  openTestJournal,
} from '../../../test/support/journal';
import { exportRecording } from './exportRecording';

const BYTES = readAudioFixture('aac.m4a');

async function setUpVersion(input: Partial<VersionInput> = {}, trim: Partial<Recording> = {}) {
  const journal = await openTestJournal();
  const audio = { ...(await addTestRecording(journal, BYTES)), ...trim };
  const wordId = await addTestWord(journal, await addTestProfile(journal), { ...input, audio });
  const version = { ...(await getWordDetails(journal, wordId))!.currentVersion, audio };
  return { journal, version, mediaPath: getMediaPath({ ...audio, kind: 'audio' }) };
}

test('copies the recording under a name that says who said what and when', async () => {
  const { journal, version } = await setUpVersion();

  const file = (await exportRecording(journal, version, 'spaghetti'))!;

  expect(file).toMatchObject({
    name: 'Mila says pasketti (spaghetti) 2026-12-01.m4a',
    type: 'm4a',
  });
  expect(await readCacheFile(journal, file.uri)).toEqual(BYTES);
});

test('keeps the name within one path segment of 255 bytes', async () => {
  const { journal, version } = await setUpVersion({ childForm: `../${'犬'.repeat(90)}` });

  const { name } = (await exportRecording(journal, version, '水'.repeat(100)))!;

  expect(name).not.toContain('/');
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});

test('shares only the trimmed range and leaves the stored file alone', async () => {
  const { journal, version, mediaPath } = await setUpVersion(
    {},
    { trimStartMs: 200, trimEndMs: 500 },
  );

  const file = (await exportRecording(journal, version, 'spaghetti'))!;

  expect(readRecordingDurationMs(await readCacheFile(journal, file.uri))).toBeLessThan(450);
  expect(await journal.documents.readBytes(mediaPath)).toEqual(BYTES);
});

test('returns null when the file is not on this device', async () => {
  const { journal, version, mediaPath } = await setUpVersion();
  await journal.documents.deleteFile(mediaPath);

  expect(await exportRecording(journal, version, 'spaghetti')).toBeNull();
});
