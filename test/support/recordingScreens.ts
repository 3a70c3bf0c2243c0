import { advanceTime, findButton, pressButton } from './screenTests';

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
