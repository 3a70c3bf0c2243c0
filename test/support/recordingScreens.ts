import { act, fireEvent, screen } from 'expo-router/testing-library';

import { listDrafts } from '@/storage/drafts';

import { createTestServices } from './createTestServices';
import { addTestProfile, openTestJournal } from './journal';
import { renderApp } from './renderApp';

export const findButton = (name: string | RegExp) =>
  screen.findByRole('button', { name, disabled: false }, { timeout: 5000 });

export async function pressButton(name: string | RegExp) {
  const button = await findButton(name);
  await act(async () => fireEvent.press(button));
}

/** Moves the fake timers that drive the test recorder and the playback poll. */
export const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Presses `buttonName` and lets the take that it starts run for `durationMs`. */
export async function startTake(buttonName: string, durationMs = 2000) {
  await pressButton(buttonName);
  await findButton('Stop recording');
  await advanceTime(durationMs);
}

export async function recordTake(buttonName: string, durationMs?: number) {
  await startTake(buttonName, durationMs);
  await pressButton('Stop recording');
  await findButton('Keep');
}

/** A device with one child. Add data through `journal`, then call `openRoute`. */
export async function setUpChild() {
  const services = createTestServices();
  const journal = await openTestJournal(services);
  const profileId = await addTestProfile(journal);
  return {
    services,
    journal,
    profileId,
    getDrafts: () => listDrafts(journal, profileId),
    openRoute: (subpath = '') =>
      renderApp({ services, initialUrl: `/profiles/${profileId}${subpath}` }),
  };
}
