import { Mutex } from 'async-mutex';

/** Runs steps one at a time until one reports that nothing is left. */
export interface RunLoop {
  /** Resolves when a step that started after this call has found nothing to do. */
  requestRun(): Promise<void>;
  /** Aborts the current step's requests. The loop goes on with the next step. */
  abortStep(): void;
  /** Aborts the current step and runs `operation` before the next one. */
  runExclusive<Result>(operation: (signal: AbortSignal) => Promise<Result>): Promise<Result>;
  stop(): Promise<void>;
}

/** `runStep` must not reject. It resolves to true when another step should follow. */
export function createRunLoop(runStep: (signal: AbortSignal) => Promise<boolean>): RunLoop {
  const mutex = new Mutex();
  const lifetime = new AbortController();
  let stepController: AbortController | null = null;
  let activeRun: Promise<void> | null = null;
  let isRequested = false;
  let waitingOperationCount = 0;

  async function runSteps(): Promise<void> {
    while (isRequested && !lifetime.signal.aborted) {
      await mutex.runExclusive(async () => {
        // A step can take minutes, so it lets a queued operation go first.
        if (lifetime.signal.aborted || waitingOperationCount > 0) return;
        isRequested = false;
        stepController = new AbortController();
        if (await runStep(stepController.signal)) isRequested = true;
      });
    }
    activeRun = null;
  }

  const abortStep = (): void => stepController?.abort();
  return {
    abortStep,
    requestRun() {
      if (lifetime.signal.aborted) return Promise.resolve();
      isRequested = true;
      return (activeRun ??= runSteps());
    },
    runExclusive(operation) {
      abortStep();
      waitingOperationCount += 1;
      return mutex.runExclusive(() => {
        waitingOperationCount -= 1;
        return operation(lifetime.signal);
      });
    },
    async stop() {
      lifetime.abort();
      abortStep();
      await mutex.waitForUnlock();
    },
  };
}
