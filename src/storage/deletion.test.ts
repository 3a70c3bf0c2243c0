import { DAY_MS } from '@/domain/calendarDate';

import {
  addTestMediaFile,
  addTestProfile,
  addTestRecording,
  addTestVersion,
  addTestWord,
  openTestJournal,
} from '../../test/support/journal';
import {
  deleteVersion,
  deleteWord,
  listDeletedItems,
  restoreVersion,
  restoreWord,
} from './deletion';
import { createDraft, discardDraft } from './drafts';
import { getProfile } from './profileQueries';
import { deleteProfile } from './profiles';
import { purgeDeletedItem, purgeExpiredItems } from './purge';
import { updateVersion } from './versions';
import { getWordDetails } from './wordQueries';

let journal;
let profileId;
let wordId;
let audio;

const listMediaFileNames = () => journal.documents.listFileNames('media');

beforeEach(async () => {
  journal = await openTestJournal();
  profileId = await addTestProfile(journal);
  audio = await addTestRecording(journal);
  wordId = await addTestWord(journal, profileId, { audio });
});

test('deleting the last version is refused', async () => {
  const { currentVersion } = await getWordDetails(journal, wordId);
  await expect(deleteVersion(journal, currentVersion.id)).rejects.toMatchObject({
    code: 'lastVersion',
  });
});

test("a deleted word leaves the profile's word count", async () => {
  await deleteWord(journal, wordId);
  expect(await getProfile(journal, profileId)).toMatchObject({ wordCount: 0 });
});

test('a restored word has its recording', async () => {
  await deleteWord(journal, wordId);
  await restoreWord(journal, wordId);
  expect((await getWordDetails(journal, wordId)).currentVersion.audio).toEqual(audio);
});

test('a restored version becomes current again', async () => {
  const versionId = await addTestVersion(journal, wordId);
  await deleteVersion(journal, versionId);
  await restoreVersion(journal, versionId);
  expect((await getWordDetails(journal, wordId)).currentVersion.id).toBe(versionId);
});

test.each([
  [29, 1],
  [30, 0],
])('after %i days, Recently deleted holds %i words', async (dayCount, expectedCount) => {
  await deleteWord(journal, wordId);
  journal.clock.advance(dayCount * DAY_MS);
  await purgeExpiredItems(journal);
  expect(await listDeletedItems(journal)).toHaveLength(expectedCount);
});

test('a purge with nothing expired does not write', async () => {
  const listener = jest.fn();
  journal.database.subscribe(listener);
  await purgeExpiredItems(journal);
  expect(listener).not.toHaveBeenCalled();
});

test('purging a version deletes its current and replaced recordings only', async () => {
  const versionId = await addTestVersion(journal, wordId, {
    audio: await addTestRecording(journal),
  });
  await updateVersion(journal, versionId, { audio: await addTestRecording(journal) });
  await deleteVersion(journal, versionId);
  await purgeDeletedItem(journal, { entity: 'version', id: versionId });
  expect(await listMediaFileNames()).toEqual([`${audio.mediaId}.m4a`]);
});

test('purging leaves a word that was restored meanwhile', async () => {
  await purgeDeletedItem(journal, { entity: 'word', id: wordId });
  expect(await getWordDetails(journal, wordId)).not.toBeNull();
});

test('discarding a draft that became a word keeps the recording', async () => {
  await discardDraft(journal, audio.mediaId);
  expect(await listMediaFileNames()).toEqual([`${audio.mediaId}.m4a`]);
});

test("deleting a profile deletes all of its files and no other profile's", async () => {
  const avatarMediaId = await addTestMediaFile(journal, 'photo');
  const siblingId = await addTestProfile(journal, { avatarMediaId });
  await createDraft(journal, siblingId, await addTestRecording(journal));
  const siblingWordId = await addTestWord(journal, siblingId, {
    audio: await addTestRecording(journal),
    photoMediaId: await addTestMediaFile(journal, 'photo'),
  });
  await deleteWord(journal, siblingWordId);
  await deleteProfile(journal, siblingId);
  expect(await listMediaFileNames()).toEqual([`${audio.mediaId}.m4a`]);
});
