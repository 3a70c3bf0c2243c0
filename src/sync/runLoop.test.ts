import { createRunLoop } from './runLoop';

test('an operation goes before a step that was queued earlier', async () => {
  const calls = [];
  const loop = createRunLoop(async () => {
    calls.push('step');
    return false;
  });

  await Promise.all([
    loop.runExclusive(async () => calls.push('first')),
    loop.requestRun(),
    loop.runExclusive(async () => calls.push('second')),
  ]);

  expect(calls).toEqual(['first', 'second', 'step']);
});

test('requests during a step cause one more step', async () => {
  const runStep = jest.fn(async () => false);
  const loop = createRunLoop(runStep);
  runStep.mockImplementationOnce(async () => {
    void loop.requestRun();
    void loop.requestRun();
    return false;
  });

  await loop.requestRun();

  expect(runStep).toHaveBeenCalledTimes(2);
});
