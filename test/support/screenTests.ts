import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

export const findButton = (name: string | RegExp) =>
  screen.findByRole('button', { name, disabled: false });

export const findHeading = (name: string) => screen.findByRole('heading', { name });

/** Also applies the updates that the handler makes after an awaited call. */
export async function pressButton(name: string | RegExp) {
  const button = await findButton(name);
  await act(async () => void fireEvent.press(button));
}

export async function pressControl(role: 'radio' | 'checkbox' | 'tab', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function enterText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Adjusts a slider as a screen reader does. */
export async function adjustSlider(name: string | RegExp, actionName: 'increment' | 'decrement') {
  const slider = await screen.findByRole('adjustable', { name });
  act(() => fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } }));
}

export const navigateTo = (url: string) => act(async () => router.navigate(url));

/** Moves the fake timers, which also drive the test recorder and the playback poll. */
export const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));
