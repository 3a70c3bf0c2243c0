import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import {
  addTestProfile,
  addTestRecording,
  addTestVersion,
  addTestWord,
} from '../../../test/support/journal';
import { renderApp } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/screenTests';
import { createDeviceWithChild } from '../../../test/support/seededDevices';

const YEAR_OLD_WORD = { childForm: 'nana', correctWord: 'banana', heardOn: '2026-01-11' };

/** The clock starts at noon on 2027-01-11. */
const setUpJournal = () => createDeviceWithChild({ birthDate: '2023-09-01' });

test('acceptance 8: a word from one year ago notifies once at 19:00 and is listed', async () => {
  const { services, journal, profileId } = await setUpJournal();
  const { notifications, clock, appLifecycle } = services;
  await addTestWord(journal, profileId, YEAR_OLD_WORD);
  renderApp({ services, initialUrl: '/settings' });
  fireEvent(await screen.findByLabelText('Reminder'), 'valueChange', true);
  await waitFor(async () => expect(await notifications.listScheduledIds()).not.toEqual([]));

  clock.setTime('2027-01-11T18:59');
  expect((await notifications.getState()).delivered).toEqual([]);
  clock.setTime('2027-01-11T19:00');
  await act(async () => appLifecycle.setState('active'));
  clock.setTime('2027-01-11T23:59');
  const { delivered } = await notifications.getState();
  expect(delivered).toMatchObject([{ body: 'Mila said “nana” for “banana”.' }]);

  await act(async () => delivered.forEach(({ id }) => notifications.tapNotification(id)));
  expect(await screen.findByRole('button', { name: 'nana, banana' })).toBeOnTheScreen();
  expect(screen).toHavePathname('/memories');
});

test('a tap that launches the app opens Memories instead of the last word list', async () => {
  const { services, journal, profileId } = await setUpJournal();
  await addTestWord(journal, profileId, YEAR_OLD_WORD);
  await journal.preferences.update({ lastProfileId: profileId });
  services.notifications.tapNotification('memory-2027-01-11');

  renderApp({ services });

  expect(await screen.findByRole('button', { name: 'nana, banana' })).toBeOnTheScreen();
  await act(() => jest.runOnlyPendingTimersAsync());
  expect(screen).toHavePathname('/memories');
});

test('a tap while a word is open returns to Memories', async () => {
  const { services, journal, profileId } = await setUpJournal();
  await addTestWord(journal, profileId, YEAR_OLD_WORD);
  renderApp({ services });
  await pressButton(/^Mila/);
  await pressButton(/^nana, banana/);
  await screen.findByRole('button', { name: 'New version' });

  await act(async () => services.notifications.tapNotification('memory-2027-01-11'));

  await waitFor(() => expect(screen).toHavePathname('/memories'));
  expect(router.canDismiss()).toBe(false);
});

test('memories of every child are grouped by year', async () => {
  const { services, journal, profileId } = await setUpJournal();
  const otherProfileId = await addTestProfile(journal, { name: 'June' });
  await addTestWord(journal, profileId, YEAR_OLD_WORD);
  await addTestWord(journal, otherProfileId, { childForm: 'wawa', heardOn: '2026-01-13' });
  await addTestWord(journal, otherProfileId, { childForm: 'efalent', heardOn: '2024-01-09' });
  await addTestWord(journal, otherProfileId, { childForm: 'guck', heardOn: '2026-01-15' });
  renderApp({ services, initialUrl: '/memories' });

  const texts = await screen.findAllByText(/ ago$|^(nana|wawa|efalent|guck)$/);

  expect(texts.map(({ props }) => props.children)).toEqual([
    'One year ago',
    'nana',
    'wawa',
    'Three years ago',
    'efalent',
  ]);
  expect(screen.getByText(/^Mila · .*2026 · 2 y 4 mo$/)).toBeOnTheScreen();
});

test('Then and now plays the old version and then the current one', async () => {
  const { services, journal, profileId } = await setUpJournal();
  const [thenAudio, nowAudio] = [await addTestRecording(journal), await addTestRecording(journal)];
  const wordId = await addTestWord(journal, profileId, { ...YEAR_OLD_WORD, audio: thenAudio });
  await addTestVersion(journal, wordId, { childForm: 'bananna', audio: nowAudio });
  renderApp({ services, initialUrl: '/memories' });
  const waitForPlayback = (mediaId: string) =>
    waitFor(() =>
      expect(services.player.state).toMatchObject({
        isPlaying: true,
        uri: expect.stringContaining(mediaId),
      }),
    );

  await pressButton('Then and now, banana');
  await waitForPlayback(thenAudio.mediaId);
  services.player.update({ outcome: 'finished', isPlaying: false });

  await waitForPlayback(nowAudio.mediaId);
});

test('a word with one version has no Then and now', async () => {
  const { services, journal, profileId } = await setUpJournal();
  await addTestWord(journal, profileId, {
    ...YEAR_OLD_WORD,
    audio: await addTestRecording(journal),
  });
  renderApp({ services, initialUrl: '/memories' });

  await screen.findByRole('button', { name: 'Play nana' });

  expect(screen.queryByRole('button', { name: /^Then and now/ })).toBeNull();
});

test('the empty state says when the first memory arrives', async () => {
  const { services, journal, profileId } = await setUpJournal();
  await addTestWord(journal, profileId, { heardOn: '2027-01-11' });
  renderApp({ services, initialUrl: '/memories' });

  expect(
    await screen.findByText(/(11 Jan|Jan 11,) 2028, a year after Mila said “pasketti”/),
  ).toBeOnTheScreen();
});

test('a memory appears when the app returns on a later date', async () => {
  const { services, journal, profileId } = await setUpJournal();
  await addTestWord(journal, profileId, { ...YEAR_OLD_WORD, heardOn: '2026-01-15' });
  renderApp({ services, initialUrl: '/memories' });
  await screen.findByText('A memory is on its way');

  services.clock.setTime('2027-01-12T08:00');
  await act(async () => services.appLifecycle.setState('active'));

  expect(await screen.findByRole('button', { name: 'nana, banana' })).toBeOnTheScreen();
});

test('the word list’s banner opens Memories', async () => {
  const { services, journal, profileId } = await setUpJournal();
  await addTestWord(journal, profileId, YEAR_OLD_WORD);
  renderApp({ services, initialUrl: `/profiles/${profileId}` });

  await pressButton('One year ago, nana meant banana');

  await waitFor(() => expect(screen).toHavePathname('/memories'));
});
