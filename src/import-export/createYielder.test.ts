import { CancelledError, createYielder } from './createYielder';

test('lets a pending timer run during a long loop', async () => {
  let hasTimerRun = false;
  setTimeout(() => (hasTimerRun = true));
  const yieldIfDue = createYielder();

  for (let step = 0; !hasTimerRun && step < 1e7; step += 1) await yieldIfDue();

  expect(hasTimerRun).toBe(true);
});

test('throws once the signal is aborted', async () => {
  await expect(createYielder(AbortSignal.abort())()).rejects.toThrow(CancelledError);
});
