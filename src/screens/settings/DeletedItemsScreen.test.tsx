import { act, screen } from 'expo-router/testing-library';

import { DAY_MS } from '@/domain/calendarDate';
import { getMediaByteCount } from '@/storage/mediaFiles';
import { deleteVersion, deleteWord } from '@/storage/deletion';
import { profiles, syncedProfiles } from '@/storage/schema';
import { getWordDetails } from '@/storage/wordQueries';

import { addTestRecording, addTestVersion, addTestWord } from '../../../test/support/journal';
import { renderApp } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/screenTests';
import { createDeviceWithChild } from '../../../test/support/seededDevices';

async function setUpDeletedWord() {
  const { services, journal, profileId } = await createDeviceWithChild();
  const wordId = await addTestWord(journal, profileId, { audio: await addTestRecording(journal) });
  await deleteWord(journal, wordId);
  const renderScreen = () => renderApp({ services, initialUrl: '/settings/recently-deleted' });
  return { services, journal, profileId, wordId, renderScreen };
}

test('Restore brings a word back', async () => {
  const { journal, wordId, renderScreen } = await setUpDeletedWord();
  renderScreen();

  await pressButton('Restore pasketti');

  await screen.findByText('Nothing here');
  expect(await getWordDetails(journal, wordId)).not.toBeNull();
});

test('Restore brings a version back', async () => {
  const { journal, profileId, renderScreen } = await setUpDeletedWord();
  const wordId = await addTestWord(journal, profileId);
  await deleteVersion(journal, await addTestVersion(journal, wordId));
  renderScreen();

  await pressButton('Restore sketti');

  await screen.findByText('Restored “sketti”');
  expect((await getWordDetails(journal, wordId))?.versions).toHaveLength(2);
});

test('restoring a word at the limit opens the Paywall and continues after buying', async () => {
  const { journal, profileId, wordId, renderScreen } = await setUpDeletedWord();
  for (let index = 0; index < 5; index += 1) await addTestWord(journal, profileId);
  renderScreen();

  await pressButton('Restore pasketti');
  await pressButton(/^Buy Unlimited words/);

  await screen.findByText('Nothing here');
  expect(await getWordDetails(journal, wordId)).not.toBeNull();
});

test('Delete now removes the word and its recording only after confirmation', async () => {
  const { journal, renderScreen } = await setUpDeletedWord();
  renderScreen();

  await pressButton('Delete now, pasketti');
  await screen.findByText('Delete “pasketti” for good?');
  expect(await getMediaByteCount(journal)).toBeGreaterThan(0);
  await pressButton('Delete for good');

  await screen.findByText('Nothing here');
  expect(await getMediaByteCount(journal)).toBe(0);
});

test('a joined profile offers Restore but not Delete now', async () => {
  const { journal, profileId, renderScreen } = await setUpDeletedWord();
  await journal.database.write(async (session) => {
    await session.update(profiles).set({ role: 'editor' });
    await session.insert(syncedProfiles).values({ profileId });
  });
  renderScreen();

  await screen.findByRole('button', { name: 'Restore pasketti' });

  expect(screen.queryByRole('button', { name: /^Delete now/ })).toBeNull();
});

test('a word is kept on day 29 and purged on the foreground of day 30', async () => {
  const { services, renderScreen } = await setUpDeletedWord();
  services.clock.advance(29 * DAY_MS);
  renderScreen();
  await screen.findByText('Mila · 1 day left');

  services.clock.advance(DAY_MS);
  await act(async () => services.appLifecycle.setState('active'));

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});

test('a launch purges what has expired', async () => {
  const { services, renderScreen } = await setUpDeletedWord();
  services.clock.advance(30 * DAY_MS);

  renderScreen();

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});
