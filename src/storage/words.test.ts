import {
  addTestMediaFile,
  addTestProfile,
  addTestRecording,
  addTestVersion,
  addTestWord,
  buildWordInput,
  openTestJournal,
} from '../../test/support/journal';
import { createDraft, listDrafts } from './drafts';
import { listHistory } from './history';
import { getProfile } from './profileQueries';
import { updateVersion } from './versions';
import { getWordDetails } from './wordQueries';
import { addDuplicateAsVersion, createWord, updateWord } from './words';

let journal;
let profileId;

beforeEach(async () => {
  journal = await openTestJournal();
  profileId = await addTestProfile(journal, { birthDate: '2021-06-01' });
});

test('saving the same form twice stores one word', async () => {
  const ids = { profileId, wordId: journal.cryptography.createId() };
  await Promise.all([1, 2].map(() => createWord(journal, ids, buildWordInput())));
  expect(await getProfile(journal, profileId)).toMatchObject({ wordCount: 1 });
});

test('a word consumes the draft of its recording', async () => {
  const { audio } = await createDraft(journal, profileId, await addTestRecording(journal));
  await addTestWord(journal, profileId, { audio });
  expect(await listDrafts(journal, profileId)).toEqual([]);
});

test('a refused word keeps the draft of its recording', async () => {
  const draft = await createDraft(journal, profileId, await addTestRecording(journal));
  const input = { audio: draft.audio, heardOn: '2020-01-01' };
  await expect(addTestWord(journal, profileId, input)).rejects.toThrow('before their birth date');
  expect(await listDrafts(journal, profileId)).toEqual([draft]);
});

test('text that looks like SQL or JSON is stored as typed', async () => {
  const text = `["a'); drop table words; --\\", 1]`;
  const wordId = await addTestWord(journal, profileId, { correctWord: text, childForm: '007' });
  expect(await getWordDetails(journal, wordId)).toMatchObject({
    correctWord: text,
    currentVersion: { childForm: '007' },
  });
});

test('on equal dates the version created last is current', async () => {
  const wordId = await addTestWord(journal, profileId, { heardOn: '2024-05-01' });
  journal.clock.advance(1);
  const versionId = await addTestVersion(journal, wordId, { heardOn: '2024-05-01' });
  expect((await getWordDetails(journal, wordId)).currentVersion.id).toBe(versionId);
});

test("correcting a version's date changes which one is current", async () => {
  const wordId = await addTestWord(journal, profileId, { childForm: 'getty' });
  const versionId = await addTestVersion(journal, wordId);
  await updateVersion(journal, versionId, { heardOn: '2022-01-01' });
  expect((await getWordDetails(journal, wordId)).currentVersion.childForm).toBe('getty');
});

test('an edit that changes nothing adds no history', async () => {
  const wordId = await addTestWord(journal, profileId);
  await updateWord(journal, wordId, { correctWord: ' spaghetti ', meaning: '' });
  expect(await listHistory(journal, wordId)).toMatchObject([{ type: 'created' }]);
});

test('an edit is later than the record when the clock is behind', async () => {
  const wordId = await addTestWord(journal, profileId);
  journal.clock.advance(-60_000);
  await updateWord(journal, wordId, { meaning: 'Any noodle' });
  const { createdAt, updatedAt } = await getWordDetails(journal, wordId);
  expect(updatedAt).toBe(createdAt + 1);
});

test('replacing a recording records both files in the history', async () => {
  const [oldAudio, newAudio] = [await addTestRecording(journal), await addTestRecording(journal)];
  const wordId = await addTestWord(journal, profileId);
  const versionId = await addTestVersion(journal, wordId, { audio: oldAudio });
  await updateVersion(journal, versionId, { audio: newAudio });
  expect((await listHistory(journal, wordId))[0]).toMatchObject({
    type: 'recordingReplaced',
    oldMediaId: oldAudio.mediaId,
    newMediaId: newAudio.mediaId,
  });
});

test("a duplicate saved as a version keeps the form's note and photo", async () => {
  const wordId = await addTestWord(journal, profileId, { meaning: 'Any noodle' });
  const photoMediaId = await addTestMediaFile(journal, 'photo');
  const ids = { wordId, versionId: journal.cryptography.createId() };
  await addDuplicateAsVersion(journal, ids, buildWordInput({ meaning: 'A lace', photoMediaId }));
  expect(await getWordDetails(journal, wordId)).toMatchObject({
    meaning: 'Any noodle\nA lace',
    photoMediaId,
  });
});
