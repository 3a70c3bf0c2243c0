import { yieldToEventLoop } from '@/domain/yieldToEventLoop';

const TIME_SLICE_MS = 24;

/** The user stopped a long operation. It has changed nothing. */
export class CancelledError extends Error {
  constructor() {
    super('The signal was aborted');
    this.name = 'CancelledError';
  }
}

export type Yielder = () => Promise<void>;

/**
 * Returns a function to await between the steps of long work. It lets the UI run after each time
 * slice, and throws `CancelledError` once `signal` is aborted.
 */
export function createYielder(signal?: AbortSignal): Yielder {
  let sliceStartTime = Date.now();
  return async () => {
    if (Date.now() - sliceStartTime >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartTime = Date.now();
    }
    if (signal?.aborted) throw new CancelledError();
  };
}
