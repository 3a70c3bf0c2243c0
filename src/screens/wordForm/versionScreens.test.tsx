import { screen, waitFor } from '@testing-library/react-native';

import { createDraft } from '@/storage/drafts';
import { getWordDetails } from '@/storage/wordQueries';

import { addTestRecording, addTestVersion, addTestWord } from '../../../test/support/journal';
import { recordTake } from '../../../test/support/recordingScreens';
import { renderApp } from '../../../test/support/renderApp';
import {
  adjustSlider,
  enterText,
  findHeading,
  pressButton,
} from '../../../test/support/screenTests';
import { createDeviceWithChild } from '../../../test/support/seededDevices';
import { openHistoryTab, selectHeardOn } from '../../../test/support/wordScreens';

async function createDeviceWithWord() {
  const device = await createDeviceWithChild();
  const audio = await addTestRecording(device.journal);
  const wordId = await addTestWord(device.journal, device.profileId, {
    childForm: 'sketti',
    heardOn: '2023-05-01',
    audio,
  });
  return { ...device, wordId, audio };
}

async function openDetails({ hasSecondVersion = true } = {}) {
  const device = await createDeviceWithWord();
  const { journal, services, wordId } = device;
  if (hasSecondVersion) {
    await addTestVersion(journal, wordId, { childForm: 'pasketti', heardOn: '2024-05-01' });
  }
  return { ...device, ...renderApp({ services, initialUrl: `/words/${wordId}` }) };
}

const listTimelineLabels = () =>
  screen
    .getAllByRole('button', { name: /^Edit .*, / })
    .map(({ props }) => props.accessibilityLabel);

test('acceptance 7: a version dated earlier joins the timeline and the latest stays current', async () => {
  await openDetails();
  await pressButton('New version');
  await enterText('How Mila says it', 'getty');
  await selectHeardOn('2022-05-01');
  await pressButton('Save');

  await findHeading('3 versions');
  expect(screen.getByRole('heading', { name: 'pasketti' })).toBeOnTheScreen();
  expect(listTimelineLabels()).toEqual([
    expect.stringMatching(/^Edit pasketti, .*2024, current version$/),
    expect.stringMatching(/^Edit sketti, .*2023$/),
    expect.stringMatching(/^Edit getty, .*2022$/),
  ]);
});

test('a draft becomes a version with its recording and its day', async () => {
  const { journal, services, profileId, wordId } = await createDeviceWithWord();
  const audio = await addTestRecording(journal);
  await createDraft(journal, profileId, audio, new Date('2026-12-24T08:00').getTime());
  renderApp({ services, initialUrl: `/words/${wordId}/versions/new?draftId=${audio.mediaId}` });
  await enterText('How Mila says it', 'spaghetti');
  await pressButton('Save');

  await screen.findByText('New version added');
  expect(await getWordDetails(journal, wordId)).toMatchObject({
    currentVersion: { childForm: 'spaghetti', heardOn: '2026-12-24', audio },
  });
});

test('moving a version to a later date makes it current', async () => {
  await openDetails();
  await pressButton(/^Edit sketti/);
  await selectHeardOn('2025-01-01');
  await pressButton('Save');

  expect(await findHeading('sketti')).toBeOnTheScreen();
});

test('a re-recorded version keeps its earlier recording playable in History', async () => {
  const { services, audio } = await openDetails();
  await pressButton(/^Edit sketti/);
  await recordTake('Retake');
  await pressButton('Keep');
  await pressButton('Save');
  await openHistoryTab();
  expect(await screen.findByText('Recording replaced')).toBeOnTheScreen();
  await pressButton('Play earlier recording');

  await waitFor(() => expect(services.player.state.isPlaying).toBe(true));
  expect(services.player.state.uri).toContain(audio.mediaId);
});

test('a current version without audio offers to add a recording to itself', async () => {
  await openDetails();
  await pressButton('Add a recording');

  expect(await screen.findByRole('button', { name: 'Record how it sounds' })).toBeOnTheScreen();
  expect(screen.getByLabelText('How Mila says it')).toHaveDisplayValue('pasketti');
});

test('a trim is stored with the version and listed in History', async () => {
  const { journal, wordId } = await openDetails({ hasSecondVersion: false });
  await pressButton(/^Edit sketti/);
  await pressButton('Recording options');
  await pressButton('Trim');
  await adjustSlider('Start', 'increment');
  await pressButton('Done');
  await waitFor(() => expect(screen.queryByLabelText('Start')).not.toBeOnTheScreen());
  await pressButton('Save');
  await openHistoryTab();

  expect(await screen.findByText('Recording trimmed')).toBeOnTheScreen();
  const word = await getWordDetails(journal, wordId);
  expect(word?.currentVersion.audio?.trimStartMs).toBeGreaterThan(0);
});

test('a deleted version leaves the timeline, and Undo brings it back', async () => {
  await openDetails();
  await pressButton(/^Edit pasketti/);
  await pressButton('Delete version');
  expect(await findHeading('1 version')).toBeOnTheScreen();

  await pressButton('Undo');
  expect(await findHeading('2 versions')).toBeOnTheScreen();
});

test('deleting the last version is refused, and offers to delete the word', async () => {
  const { journal, wordId, router } = await openDetails({ hasSecondVersion: false });
  await pressButton(/^Edit sketti/);
  await pressButton('Delete version');
  await findHeading('This is the only version');
  expect((await getWordDetails(journal, wordId))?.versions).toHaveLength(1);

  await pressButton('Delete word');
  await waitFor(() => expect(router.getPathname()).toBe('/'));
  expect(await getWordDetails(journal, wordId)).toBeNull();
});

test('a version that does not exist says so', async () => {
  renderApp({ initialUrl: '/versions/missing/edit' });

  expect(await screen.findByText('This version isn’t here any more')).toBeOnTheScreen();
});
