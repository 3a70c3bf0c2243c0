import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';

import * as appTextModule from '@/components/AppText';
import { getWordDetails } from '@/storage/wordQueries';

import { addTestRecording, addTestWord } from '../../../test/support/journal';
import { recordTake, startTake } from '../../../test/support/recordingScreens';
import { advanceTime, enterText, findButton, pressButton } from '../../../test/support/screenTests';
import { createDeviceWithChild } from '../../../test/support/seededDevices';

afterEach(() => jest.restoreAllMocks());

test('acceptance 5: a recording stops by itself at 60 s and plays back at that length', async () => {
  const { services, openRoute, getDrafts } = await createDeviceWithChild();
  openRoute();
  await startTake('Record', 55_000);
  expect(screen.getByText('Stops in 5 s')).toBeOnTheScreen();
  await advanceTime(6000);

  await pressButton('Play the new recording');
  const [draft] = await getDrafts();
  expect(draft.audio.durationMs).toBe(60_000);
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:00 of 1:00' });
  await waitFor(() => expect(services.player.state.isPlaying).toBe(true));
  expect(services.player.state.uri).toContain(draft.id);
});

test('the take is a draft before Keep opens the form', async () => {
  const { profileId, openRoute, getDrafts } = await createDeviceWithChild();
  openRoute();
  await recordTake('Record');
  const [draft] = await getDrafts();

  await pressButton('Keep');
  await findButton('Play the recording');
  expect(screen).toHavePathnameWithParams(`/profiles/${profileId}/words/new?draftId=${draft.id}`);
});

test.each([
  ['the close button', () => pressButton('Close')],
  ['going back', () => act(async () => router.back())],
])('%s ends the take and keeps it', async (_, dismissSheet) => {
  const { services, openRoute } = await createDeviceWithChild();
  openRoute();
  await startTake('Record');
  await dismissSheet();

  expect(await findButton('1 recording to name')).toBeOnTheScreen();
  expect(await screen.findByText(/Recording kept/)).toBeOnTheScreen();
  expect(services.recorder.state.isRecording).toBe(false);
});

test('backgrounding ends the take and says so', async () => {
  const { services, openRoute, getDrafts } = await createDeviceWithChild();
  openRoute();
  await startTake('Record');
  await act(async () => services.appLifecycle.setState('background'));

  expect(await screen.findByText(/was interrupted/)).toBeOnTheScreen();
  expect(await getDrafts()).toHaveLength(1);
});

test('a failed save can be retried', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const { services, openRoute, getDrafts } = await createDeviceWithChild();
  openRoute();
  await startTake('Record');
  jest.spyOn(services.documents, 'moveFromUri').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton('Stop recording');
  await pressButton('Try again');

  await findButton('Keep');
  expect(await getDrafts()).toHaveLength(1);
});

test('a recorder that cannot start offers another try', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const { services, openRoute, getDrafts } = await createDeviceWithChild();
  jest.spyOn(services.recorder, 'start').mockRejectedValueOnce(new Error('Microphone is busy'));
  openRoute();
  await pressButton('Record');
  expect(await screen.findByText(/couldn’t start/)).toBeOnTheScreen();

  await recordTake('Start recording');
  expect(await getDrafts()).toHaveLength(1);
});

test('a microphone allowed in Settings can be used on return', async () => {
  const { services, openRoute } = await createDeviceWithChild();
  services.recorder.state.permission = 'denied';
  openRoute();
  await pressButton('Record');
  await pressButton('Open settings');
  expect(services.device.openSettings).toHaveBeenCalled();

  act(() => services.appLifecycle.setState('background'));
  services.recorder.state.permission = 'granted';
  act(() => services.appLifecycle.setState('active'));
  expect(await findButton('Start recording')).toBeOnTheScreen();
});

test('a take made at the word limit becomes a version of an existing word', async () => {
  const { journal, profileId, openRoute, getDrafts } = await createDeviceWithChild();
  const wordId = await addTestWord(journal, profileId);
  for (const correctWord of ['cat', 'dog', 'duck', 'moon']) {
    await addTestWord(journal, profileId, { correctWord, childForm: correctWord });
  }
  openRoute();
  await recordTake('Record');
  const [draft] = await getDrafts();
  await pressButton('Add to a word');
  await pressButton('pasketti, spaghetti');
  await enterText('How Mila says it', 'sketti');
  await pressButton('Save');

  await waitFor(async () => expect(await getDrafts()).toEqual([]));
  expect((await getWordDetails(journal, wordId)).currentVersion.audio).toEqual(draft.audio);
});

test('starting a take stops playback', async () => {
  const { services, journal, profileId, openRoute } = await createDeviceWithChild();
  await addTestWord(journal, profileId, { audio: await addTestRecording(journal) });
  openRoute();
  await pressButton('Play pasketti');
  await waitFor(() => expect(services.player.state.isPlaying).toBe(true));

  await recordTake('Record');
  expect(services.player.state.isPlaying).toBe(false);
});

test('only the meter re-renders while recording', async () => {
  const { journal, profileId, openRoute } = await createDeviceWithChild();
  await addTestWord(journal, profileId);
  const renderText = jest.spyOn(appTextModule, 'AppText');
  openRoute();
  await startTake('Record');
  renderText.mockClear();
  await advanceTime(1000);
  const renderedTexts = renderText.mock.calls.map(([{ children }]) => children);
  await pressButton('Stop recording');

  expect(renderedTexts).toContain('Up to 1 minute');
  expect(renderedTexts.filter((text) => !/^(0:0\d\.\d|Up to 1 minute)$/.test(text))).toEqual([]);
});
