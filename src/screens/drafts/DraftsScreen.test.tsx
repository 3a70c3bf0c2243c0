import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { getMediaPath } from '@/domain/media';
import { createDraft } from '@/storage/drafts';
import { profiles } from '@/storage/schema';

import { readAudioFixture } from '../../../test/support/audioFixtures';
import { addTestRecording, addTestWord } from '../../../test/support/journal';
import {
  adjustSlider,
  advanceTime,
  findButton,
  pressButton,
} from '../../../test/support/screenTests';
import { createDeviceWithChild } from '../../../test/support/seededDevices';
import { enterWord } from '../../../test/support/wordScreens';

async function setUpDraft() {
  const child = await createDeviceWithChild();
  const { journal, profileId } = child;
  const draft = await createDraft(journal, profileId, await addTestRecording(journal));
  return { ...child, draft, path: getMediaPath({ mediaId: draft.id, kind: 'audio' }) };
}

test('a draft becomes a new word and leaves the list', async () => {
  const { openRoute } = await setUpDraft();
  openRoute('/drafts');
  await pressButton('New word');
  await enterWord('lellow', 'yellow');
  await pressButton('Save');

  expect(await screen.findByText('Nothing left to name')).toBeOnTheScreen();
});

test('the word for a new version is found by search', async () => {
  const { journal, profileId, draft, openRoute } = await setUpDraft();
  await addTestWord(journal, profileId);
  const wordId = await addTestWord(journal, profileId, { correctWord: 'duck', childForm: 'guck' });
  openRoute('/drafts');
  await pressButton('Add to a word');
  await findButton('pasketti, spaghetti');
  fireEvent.changeText(screen.getByLabelText('Find the word'), 'DUCK');
  await waitFor(() => expect(screen.queryByText('pasketti')).toBeNull());
  await pressButton('guck, duck');

  await findButton('Save');
  expect(screen).toHavePathnameWithParams(`/words/${wordId}/versions/new?draftId=${draft.id}`);
});

test('discarding asks first, then deletes the draft and its file', async () => {
  const { journal, path, openRoute, getDrafts } = await setUpDraft();
  openRoute('/drafts');
  await pressButton(/^Discard the recording/);
  await findButton('Discard recording');
  expect(await getDrafts()).toHaveLength(1);
  await pressButton('Discard recording');

  expect(await screen.findByText('Recording discarded')).toBeOnTheScreen();
  expect(await getDrafts()).toEqual([]);
  expect(await journal.documents.getInfo(path)).toBeNull();
});

test('a screen reader trims a draft, and its file is unchanged', async () => {
  const { journal, path, openRoute, getDrafts } = await setUpDraft();
  const bytes = (await journal.documents.readBytes(path)).slice();
  openRoute('/drafts');
  await pressButton(/^Trim the recording/);
  await adjustSlider('Start', 'increment');
  await adjustSlider('Start', 'increment');
  await adjustSlider('End', 'decrement');
  await pressButton('Done');

  await waitFor(async () =>
    expect((await getDrafts())[0].audio).toMatchObject({ trimStartMs: 200, trimEndMs: 2900 }),
  );
  expect(await journal.documents.readBytes(path)).toEqual(bytes);
});

test('Reset restores the whole recording', async () => {
  const { openRoute } = await setUpDraft();
  openRoute('/drafts');
  await pressButton(/^Trim the recording/);
  await pressButton('End earlier');
  expect(screen.getByRole('adjustable', { name: 'End' })).toHaveAccessibilityValue({
    text: '0:02.9',
  });

  await pressButton('Reset');
  expect(screen.getByRole('adjustable', { name: 'End' })).toHaveAccessibilityValue({
    text: '0:03.0',
  });
});

test('a screen reader moves the position', async () => {
  const { services, openRoute } = await setUpDraft();
  openRoute('/drafts');
  await adjustSlider(/^Position in/, 'increment');
  await waitFor(() => expect(services.player.state.positionMs).toBe(300));
});

test('a missing file is explained', async () => {
  const { journal, path, openRoute } = await setUpDraft();
  await journal.documents.deleteFile(path);
  openRoute('/drafts');
  await pressButton(/^Play the recording/);
  expect(await screen.findByText(/file isn’t on this phone/)).toBeOnTheScreen();
});

test('leaving the screen stops playback', async () => {
  const { services, openRoute } = await setUpDraft();
  openRoute('/drafts');
  await pressButton(/^Play the recording/);
  await advanceTime(100);
  expect(services.player.state.isPlaying).toBe(true);

  await pressButton('Back');
  await waitFor(() => expect(services.player.state.isPlaying).toBe(false));
});

test('a take that the last launch did not store is listed', async () => {
  const { services, openRoute } = await createDeviceWithChild();
  await services.documents.writeBytes('Audio/recording.m4a', readAudioFixture('aac.m4a'));
  services.clock.advance(1000);
  openRoute('/drafts');
  expect(await findButton(/^Play the recording/)).toBeOnTheScreen();
});

test('a read-only copy says why its drafts cannot be named', async () => {
  const { journal, openRoute } = await setUpDraft();
  await journal.database.write((session) => session.update(profiles).set({ role: 'editor' }));
  openRoute('/drafts');

  expect(await screen.findByText('This is a read-only copy')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New word' })).toBeNull();
});
