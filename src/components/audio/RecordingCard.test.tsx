import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { listWords } from '@/storage/wordQueries';

import { readAudioFixture } from '../../../test/support/audioFixtures';
import { recordTake, startTake } from '../../../test/support/recordingScreens';
import { findButton, pressButton } from '../../../test/support/screenTests';
import { createDeviceWithChild } from '../../../test/support/seededDevices';
import { enterWord } from '../../../test/support/wordScreens';

const RECORD_LABEL = 'Record how it sounds';

async function setUpForm() {
  const child = await createDeviceWithChild();
  const { journal, profileId } = child;
  async function saveWord() {
    await enterWord('lellow', 'yellow');
    await pressButton('Save');
    await screen.findByText('Word saved');
    return (await listWords(journal, { profileId, sort: 'newest' })).words[0];
  }
  return { ...child, saveWord };
}

const waitForSheetToClose = () =>
  waitFor(() => expect(screen.queryByText('New recording')).toBeNull());

test('acceptance 6: with the microphone denied, a word saves without audio, with an explanation', async () => {
  const { services, openRoute, saveWord } = await setUpForm();
  Object.assign(services.recorder.state, { permission: 'undetermined', promptResult: 'denied' });
  openRoute('/words/new');
  await pressButton(RECORD_LABEL);
  expect(await screen.findByText('Microphone is off')).toBeOnTheScreen();
  await pressButton('Continue without audio');

  expect(await screen.findByText(/will be saved without audio/)).toBeOnTheScreen();
  expect(await saveWord()).toMatchObject({ childForm: 'lellow', audio: null });
});

test('a retake is a draft until the form saves it', async () => {
  const { openRoute, getDrafts, saveWord } = await setUpForm();
  openRoute('/words/new');
  await recordTake(RECORD_LABEL, 1000);
  await pressButton('Keep');
  await waitForSheetToClose();
  await recordTake('Retake', 4000);
  await pressButton('Keep');
  await waitForSheetToClose();

  const drafts = await getDrafts();
  expect(drafts).toHaveLength(1);
  expect(drafts[0].audio.durationMs).toBeGreaterThan(4000);
  expect((await saveWord()).audio).toEqual(drafts[0].audio);
  expect(await getDrafts()).toEqual([]);
});

test('closing the sheet during a take puts the take in the form', async () => {
  const { openRoute } = await setUpForm();
  openRoute('/words/new');
  await startTake(RECORD_LABEL);
  fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
  expect(await findButton('Play the recording')).toBeOnTheScreen();
});

test('a removed take stays a draft', async () => {
  const { openRoute, getDrafts, saveWord } = await setUpForm();
  openRoute('/words/new');
  await recordTake(RECORD_LABEL);
  await pressButton('Keep');
  await waitForSheetToClose();
  await pressButton('Recording options');
  await pressButton('Remove');
  await findButton(RECORD_LABEL);

  expect((await saveWord()).audio).toBeNull();
  expect(await getDrafts()).toHaveLength(1);
});

test('an M4A is attached whatever its name', async () => {
  const { services, openRoute, saveWord } = await setUpForm();
  services.documentPicker.setNextDocument('memo.mp3', readAudioFixture('silence-60s.m4a'));
  openRoute('/words/new');
  await pressButton('Attach a recording');
  await findButton('Play the recording');
  expect((await saveWord()).audio).toMatchObject({ durationMs: 60_000, levels: null });
});

test.each([
  ['speech.mp3', /is an MP3/],
  ['silence-75s.m4a', /is 1:15 long/],
])('attaching %s names the cause of the refusal', async (fileName, expectedMessage) => {
  const { services, openRoute } = await setUpForm();
  services.documentPicker.setNextDocument('memo.m4a', readAudioFixture(fileName));
  openRoute('/words/new');
  await pressButton('Attach a recording');
  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});
