import { screen } from 'expo-router/testing-library';

import { addTestRecording, addTestWord } from '../../../test/support/journal';
import { advanceTime, findButton, pressButton } from '../../../test/support/screenTests';
import { createDeviceWithChild } from '../../../test/support/seededDevices';
import * as playButtonModule from './PlayButton';

async function openWordList() {
  const child = await createDeviceWithChild();
  const { journal, profileId } = child;
  for (const childForm of ['guck', 'lellow']) {
    const audio = await addTestRecording(journal);
    await addTestWord(journal, profileId, { childForm, correctWord: childForm, audio });
  }
  child.openRoute();
  await findButton('Play lellow');
  return child;
}

test('playing one recording stops the other', async () => {
  await openWordList();
  await pressButton('Play guck');
  await pressButton('Play lellow');
  expect(screen.getAllByRole('button', { name: /^Pause/ })).toEqual([
    await findButton('Pause lellow'),
  ]);
});

test('only the active row re-renders during playback', async () => {
  const renderPlayButton = jest.spyOn(playButtonModule, 'PlayButton');
  const { services } = await openWordList();
  await advanceTime(1000);
  renderPlayButton.mockClear();
  await pressButton('Play guck');
  services.player.update({ positionMs: 1200 });
  await advanceTime(100);

  expect(screen.getByText('0:01', { includeHiddenElements: true })).toBeOnTheScreen();
  const renderedLabels = renderPlayButton.mock.calls.map(([{ label }]) => label);
  expect(new Set(renderedLabels)).toEqual(new Set(['guck']));
});
