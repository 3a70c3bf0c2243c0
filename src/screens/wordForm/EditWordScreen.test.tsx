import { act, screen, waitFor } from '@testing-library/react-native';

import { deleteWord } from '@/storage/deletion';
import { listHistory } from '@/storage/history';
import { getWordDetails } from '@/storage/wordQueries';
import { updateWord } from '@/storage/words';

import { addTestWord } from '../../../test/support/journal';
import { renderApp } from '../../../test/support/renderApp';
import { enterText, findHeading, pressButton } from '../../../test/support/screenTests';
import { createDeviceWithChild } from '../../../test/support/seededDevices';
import { listStoredWords, openHistoryTab } from '../../../test/support/wordScreens';

async function openEditForm(otherCorrectWord = 'noodle') {
  const device = await createDeviceWithChild();
  const { journal, profileId, services } = device;
  const otherWordId = await addTestWord(journal, profileId, {
    correctWord: otherCorrectWord,
    childForm: 'noonoo',
    heardOn: '2026-01-01',
  });
  const wordId = await addTestWord(journal, profileId, { meaning: 'Any noodle' });
  const { router, getApplication } = renderApp({ services, initialUrl: `/words/${wordId}` });
  await pressButton('Edit or delete');
  await pressButton('Edit word');
  await screen.findByLabelText('The real word');
  return { ...device, wordId, otherWordId, router, appJournal: getApplication().journal };
}

async function saveForm() {
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByLabelText('The real word')).not.toBeOnTheScreen());
}

test('acceptance 9: an edited meaning shows in History with its old and new values', async () => {
  await openEditForm();
  await enterText('Meaning or note', 'Also a shoelace');
  await saveForm();
  await openHistoryTab();

  const entry = (await screen.findByText('Edited: meaning')).parent!.parent!.parent!;
  expect(entry).toHaveTextContent(/Edited: meaningAny noodleAlso a shoelaceYou · Today/);
});

test('the word and its current version are saved together', async () => {
  const { journal, wordId } = await openEditForm();
  await enterText('How Mila says it', 'basketti');
  await enterText('The real word', 'pasta');
  await saveForm();

  expect(await findHeading('basketti')).toBeOnTheScreen();
  expect(await getWordDetails(journal, wordId)).toMatchObject({
    correctWord: 'pasta',
    versions: [{ childForm: 'basketti' }],
  });
});

test('saving an unchanged form adds no history', async () => {
  const { journal, wordId } = await openEditForm();
  await saveForm();

  expect(await listHistory(journal, wordId)).toMatchObject([{ type: 'created' }]);
});

test('a word that was saved as a duplicate is not questioned again', async () => {
  const { journal, wordId } = await openEditForm('spaghetti');
  await enterText('The real word', 'Spaghetti');
  await saveForm();

  expect(await getWordDetails(journal, wordId)).toMatchObject({ correctWord: 'Spaghetti' });
});

test('renaming to an existing word asks, and "Save anyway" keeps both', async () => {
  const { journal, profileId } = await openEditForm();
  await enterText('The real word', 'Noodle!');
  await pressButton('Save');
  await pressButton('Save anyway');

  await waitFor(() => expect(screen.queryByLabelText('The real word')).not.toBeOnTheScreen());
  const words = await listStoredWords(journal, profileId);
  expect(words.map(({ correctWord }) => correctWord).sort()).toEqual(['Noodle!', 'noodle']);
});

test('renaming to an existing word can join the two, and opens the joined word', async () => {
  const { router, otherWordId } = await openEditForm();
  await enterText('The real word', 'noodle');
  await pressButton('Save');
  await pressButton('Add as new version of noodle');

  expect(await findHeading('2 versions')).toBeOnTheScreen();
  expect(router.getPathname()).toBe(`/words/${otherWordId}`);
});

test('an edit that arrives while the form is open and the typed text both survive', async () => {
  const { appJournal, wordId } = await openEditForm();
  await enterText('Meaning or note', 'Typed here');
  await act(() => updateWord(appJournal, wordId, { correctWord: 'pasta', meaning: 'Synced' }));
  await screen.findByText('Synced', { includeHiddenElements: true });

  expect(screen.getByLabelText('Meaning or note')).toHaveDisplayValue('Typed here');
  await saveForm();
  expect(await getWordDetails(appJournal, wordId)).toMatchObject({
    correctWord: 'pasta',
    meaning: 'Typed here',
  });
});

test('a deletion that arrives while the form is open is explained and keeps the text', async () => {
  const { appJournal, wordId } = await openEditForm();
  await enterText('Meaning or note', 'Typed here');
  await act(() => deleteWord(appJournal, wordId));
  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: /has been deleted/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Meaning or note')).toHaveDisplayValue('Typed here');
});
