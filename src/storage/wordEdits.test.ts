import { pickEditedFields } from '@/domain/pickChangedFields';
import {
  addTestMediaFile,
  addTestProfile,
  addTestRecording,
  addTestVersion,
  addTestWord,
  buildWordInput,
  openTestJournal,
} from '../../test/support/journal';
import { deleteVersion } from './deletion';
import { listHistory } from './history';
import { updateVersion } from './versions';
import { mergeEditedWord, saveWordEdit } from './wordEdits';
import { getWordDetails } from './wordQueries';

async function createJournalWithWord() {
  const journal = await openTestJournal();
  const profileId = await addTestProfile(journal);
  const audio = await addTestRecording(journal);
  const wordId = await addTestWord(journal, profileId, { childForm: 'getty', audio });
  const versionId = await addTestVersion(journal, wordId, { childForm: 'sketti' });
  return { journal, profileId, audio, wordId, versionId };
}

test('an equal copy of the recording is not an edit, but a trim is', async () => {
  const { audio } = await createJournalWithWord();
  const initialValues = buildWordInput({ audio });
  const trimmedAudio = { ...audio, trimStartMs: 500 };

  expect(pickEditedFields(initialValues, buildWordInput({ audio: { ...audio } }))).toEqual({});
  expect(pickEditedFields(initialValues, buildWordInput({ audio: trimmedAudio }))).toEqual({
    audio: trimmedAudio,
  });
  expect(pickEditedFields(initialValues, buildWordInput())).toEqual({ audio: null });
});

test("a refused version field rolls back the word's fields", async () => {
  const { journal, wordId, versionId } = await createJournalWithWord();
  const fields = { correctWord: 'pasta', heardOn: '2099-01-01' };

  await expect(saveWordEdit(journal, { wordId, versionId, fields })).rejects.toThrow();
  expect(await getWordDetails(journal, wordId)).toMatchObject({ correctWord: 'spaghetti' });
});

test("the word's fields are saved when the form's version has been deleted", async () => {
  const { journal, wordId, versionId } = await createJournalWithWord();
  await deleteVersion(journal, versionId);

  await saveWordEdit(journal, { wordId, versionId, fields: { meaning: 'Any noodle' } });
  expect(await getWordDetails(journal, wordId)).toMatchObject({ meaning: 'Any noodle' });
});

test('a merge moves the edited versions, note and photo to the duplicate', async () => {
  const { journal, profileId, audio, wordId, versionId } = await createJournalWithWord();
  const targetId = await addTestWord(journal, profileId, {
    correctWord: 'noodle',
    childForm: 'noonoo',
    meaning: 'Soup',
    heardOn: '2026-12-10',
  });
  const photoMediaId = await addTestMediaFile(journal, 'photo');
  const fields = { correctWord: 'Noodle', childForm: 'noodoo', meaning: 'Pasta', photoMediaId };

  await mergeEditedWord(journal, { wordId, versionId, fields }, targetId);

  expect(await getWordDetails(journal, wordId)).toBeNull();
  expect(await getWordDetails(journal, targetId)).toMatchObject({
    correctWord: 'noodle',
    meaning: 'Soup\nPasta',
    photoMediaId,
    versions: [{ childForm: 'noodoo' }, { childForm: 'noonoo' }, { childForm: 'getty', audio }],
  });
});

test("a merge keeps a replaced recording in the duplicate's history", async () => {
  const { journal, profileId, wordId, versionId } = await createJournalWithWord();
  const replacedAudio = await addTestRecording(journal);
  await updateVersion(journal, versionId, { audio: replacedAudio });
  await updateVersion(journal, versionId, { audio: await addTestRecording(journal) });
  const targetId = await addTestWord(journal, profileId, { correctWord: 'noodle' });

  await mergeEditedWord(journal, { wordId, versionId, fields: {} }, targetId);

  expect(await listHistory(journal, targetId)).toContainEqual(
    expect.objectContaining({ type: 'recordingReplaced', oldMediaId: replacedAudio.mediaId }),
  );
});

test('a merge into a missing word changes nothing', async () => {
  const { journal, wordId, versionId } = await createJournalWithWord();
  const edit = { wordId, versionId, fields: { correctWord: 'noodle' } };

  await expect(mergeEditedWord(journal, edit, 'missing')).rejects.toMatchObject({
    code: 'notFound',
  });
  expect(await getWordDetails(journal, wordId)).toMatchObject({ correctWord: 'spaghetti' });
});
