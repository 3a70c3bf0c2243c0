import { DAY_MS } from '@/domain/calendarDate';

import {
  addTestMediaFile,
  addTestProfile,
  addTestRecording,
  addTestVersion,
  addTestWord,
  openTestJournal,
} from '../../test/support/journal';
import { createDraft, discardDraft, listDrafts } from './drafts';
import { cleanUpOrphanFiles } from './orphanFiles';
import { updateVersion } from './versions';

const PLAYABLE_BYTES = Uint8Array.of(1);
const DAMAGED_BYTES = Uint8Array.of(0);

let journal;
let profileId;

const listMediaFileNames = () => journal.documents.listFileNames('media');

function relaunchAfter(durationMs) {
  journal.clock.advance(durationMs);
  return cleanUpOrphanFiles(journal, {
    launchedAt: journal.clock.getTime(),
    recorderDirectory: 'recorder',
    readDurationMs: (bytes) => (bytes === PLAYABLE_BYTES ? 2000 : null),
  });
}

beforeEach(async () => {
  journal = await openTestJournal();
  profileId = await addTestProfile(journal);
});

afterEach(() => jest.restoreAllMocks());

test('unreferenced files older than 24 hours are deleted', async () => {
  await addTestMediaFile(journal, 'photo');
  await addTestMediaFile(journal, 'audio', DAMAGED_BYTES);
  await relaunchAfter(DAY_MS + 1);
  expect(await listMediaFileNames()).toEqual([]);
});

test('an unreferenced file younger than 24 hours stays', async () => {
  await addTestMediaFile(journal, 'photo');
  await relaunchAfter(DAY_MS - 1);
  expect(await listMediaFileNames()).toHaveLength(1);
});

test('a replaced recording stays, because its history event names it', async () => {
  const wordId = await addTestWord(journal, profileId);
  const versionId = await addTestVersion(journal, wordId, {
    audio: await addTestRecording(journal),
  });
  await updateVersion(journal, versionId, { audio: null });
  await relaunchAfter(2 * DAY_MS);
  expect(await listMediaFileNames()).toHaveLength(1);
});

test.each(['media/orphan.m4a', 'recorder/take.m4a'])(
  'the playable file %s becomes a draft of the last-used profile',
  async (path) => {
    const lastProfileId = await addTestProfile(journal);
    await journal.preferences.update({ lastProfileId });
    await journal.documents.writeBytes(path, PLAYABLE_BYTES);
    await relaunchAfter(1000);
    const [draft] = await listDrafts(journal, lastProfileId);
    expect(await journal.documents.readBytes(`media/${draft.id}.m4a`)).toBe(PLAYABLE_BYTES);
  },
);

test('a recording made since launch is left to its recorder', async () => {
  await journal.documents.writeBytes('recorder/take.m4a', PLAYABLE_BYTES);
  await relaunchAfter(0);
  expect(await journal.documents.listFileNames('recorder')).toEqual(['take.m4a']);
});

test('a discarded recording whose deletion failed does not return as a draft', async () => {
  const draft = await createDraft(
    journal,
    profileId,
    await addTestRecording(journal, PLAYABLE_BYTES),
  );
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(journal.documents, 'deleteFile').mockRejectedValueOnce(new Error('interrupted'));
  await discardDraft(journal, draft.id);
  await relaunchAfter(1000);
  expect(await listMediaFileNames()).toEqual([]);
});

test('orphans are found in every batch of a large directory', async () => {
  for (let index = 0; index < 2001; index += 1) {
    await journal.documents.writeBytes(`media/${index}.jpg`, DAMAGED_BYTES);
  }
  await relaunchAfter(DAY_MS + 1);
  expect(await listMediaFileNames()).toEqual([]);
});
