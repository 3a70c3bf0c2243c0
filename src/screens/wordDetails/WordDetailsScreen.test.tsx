import { act, screen, waitFor } from '@testing-library/react-native';

import { getMediaPath } from '@/domain/media';
import { deleteWord } from '@/storage/deletion';
import { getWordDetails } from '@/storage/wordQueries';

import {
  addTestMediaFile,
  addTestRecording,
  addTestVersion,
  addTestWord,
} from '../../../test/support/journal';
import { renderApp } from '../../../test/support/renderApp';
import { findHeading, pressButton } from '../../../test/support/screenTests';
import { createDeviceWithChild } from '../../../test/support/seededDevices';
import { openHistoryTab } from '../../../test/support/wordScreens';

/** Three versions, of which the middle one has no recording. */
async function createDeviceWithWord(birthDate: string | null = '2024-09-01') {
  const device = await createDeviceWithChild({ birthDate });
  const { journal, profileId, services } = device;
  const oldestAudio = await addTestRecording(journal);
  const newestAudio = await addTestRecording(journal);
  const photoMediaId = await addTestMediaFile(journal, 'photo');
  const wordId = await addTestWord(journal, profileId, {
    childForm: 'getty',
    heardOn: '2026-03-02',
    audio: oldestAudio,
    photoMediaId,
  });
  await addTestVersion(journal, wordId, { childForm: 'sketti', heardOn: '2026-08-14' });
  await addTestVersion(journal, wordId, {
    childForm: 'pasketti',
    heardOn: '2027-01-09',
    audio: newestAudio,
  });
  return {
    ...device,
    wordId,
    oldestAudio,
    newestAudio,
    photoMediaId,
    runSql: (statement: string) => journal.database.write((session) => session.run(statement)),
    openWord: (path = '') => renderApp({ services, initialUrl: `/words/${wordId}${path}` }),
  };
}

test("each version shows the child's age on its day", async () => {
  (await createDeviceWithWord()).openWord();

  expect(await screen.findByText(/2027 · 2 y 4 mo$/)).toBeOnTheScreen();
  expect(screen.getByText(/2026 · 1 y 11 mo$/)).toBeOnTheScreen();
  expect(screen.getByText(/2026 · 1 y 6 mo$/)).toBeOnTheScreen();
});

test('without a birth date no age is shown', async () => {
  (await createDeviceWithWord(null)).openWord();

  await findHeading('3 versions');
  expect(screen.queryByText(/\d mo$/)).not.toBeOnTheScreen();
});

test('"Hear it grow" plays the recordings from oldest to newest and marks each', async () => {
  const { openWord, services, oldestAudio, newestAudio } = await createDeviceWithWord();
  openWord();
  await pressButton('Hear it grow');
  await screen.findByRole('button', { name: /^Pause getty from/ });
  await waitFor(() => expect(services.player.state.uri).toContain(oldestAudio.mediaId));

  services.player.update({ outcome: 'finished', isPlaying: false });
  await screen.findByRole('button', { name: /^Pause pasketti from/ });
  await waitFor(() => expect(services.player.state.uri).toContain(newestAudio.mediaId));

  services.player.update({ outcome: 'finished', isPlaying: false });
  expect(await screen.findByRole('button', { name: 'Hear it grow' })).toBeOnTheScreen();
});

test('the photo opens full screen', async () => {
  (await createDeviceWithWord()).openWord();
  await pressButton('View photo');

  expect(await screen.findByRole('img', { name: 'Photo' })).toBeOnTheScreen();
});

test('a photo whose file is missing says so', async () => {
  const { openWord, journal, photoMediaId } = await createDeviceWithWord();
  await journal.documents.deleteFile(getMediaPath({ mediaId: photoMediaId, kind: 'photo' }));
  openWord();
  await pressButton('View photo');

  expect(
    await screen.findByRole('img', { name: 'This photo isn’t on this phone.' }),
  ).toBeOnTheScreen();
});

test('History names a family member and calls own entries "You"', async () => {
  const { openWord, runSql } = await createDeviceWithWord();
  await runSql(
    `update history_events set author_id = 'other', author_name = 'Grandma' where type = 'created'`,
  );
  openWord();
  await openHistoryTab();

  expect(await screen.findAllByText(/^You · /)).toHaveLength(2);
  expect(screen.getByText(/^Grandma · /)).toBeOnTheScreen();
});

test('a deleted word closes its screen, and Undo restores it', async () => {
  const { openWord, journal, wordId } = await createDeviceWithWord();
  const { router } = openWord();
  await pressButton('Edit or delete');
  await pressButton('Delete word');
  await findHeading('Delete this word?');
  await pressButton('Delete word');
  await waitFor(() => expect(router.getPathname()).toBe('/'));
  expect(await getWordDetails(journal, wordId)).toBeNull();

  await pressButton('Undo');
  await waitFor(async () => expect(await getWordDetails(journal, wordId)).not.toBeNull());
});

test('over the word limit, deleting warns that restoring needs Unlimited words', async () => {
  const { openWord, journal, profileId } = await createDeviceWithWord();
  for (const correctWord of 'abcde') await addTestWord(journal, profileId, { correctWord });
  openWord();
  await pressButton('Edit or delete');
  await pressButton('Delete word');

  expect(await screen.findByText(/Bringing it back needs Unlimited words/)).toBeOnTheScreen();
});

test('a word that is deleted while it is open says that it is gone', async () => {
  const { openWord, wordId } = await createDeviceWithWord();
  const { getApplication } = openWord();
  await findHeading('3 versions');
  await act(() => deleteWord(getApplication().journal, wordId));

  expect(await screen.findByText('This word isn’t here any more')).toBeOnTheScreen();
});

describe('on a read-only profile', () => {
  async function openReadOnlyWord(path?: string) {
    const { openWord, runSql } = await createDeviceWithWord();
    await runSql(`update profiles set role = 'editor'`);
    openWord(path);
  }

  test('a word can be played but not edited', async () => {
    await openReadOnlyWord();

    expect(await screen.findByRole('button', { name: 'Play pasketti' })).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /^Edit|New version/ })).toEqual([]);
  });

  test.each(['/edit', '/versions/new'])('the link %s opens no form', async (path) => {
    await openReadOnlyWord(path);

    expect(await screen.findByText('This journal is read-only')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });
});
