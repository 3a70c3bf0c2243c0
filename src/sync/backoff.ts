import { SyncError } from './SyncError';

const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 5 * 60_000;

/** Doubles with each failure. The jitter keeps phones from returning together after an outage. */
export function calculateRetryDelayMs(failureCount: number, randomFraction: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (delayMs * (1 + randomFraction)) / 2;
}

export interface Failure {
  error: unknown;
  count: number;
  /** Null once the delay has passed. */
  timer: ReturnType<typeof setTimeout> | null;
}

/** The failures of each task key since its last success. */
export interface Backoff {
  /** Returns the failure that `key` is waiting out, if there is one. */
  getBlockingFailure(key: string): Failure | undefined;
  addFailure(key: string, error: unknown): void;
  /** Clears the failures of `key`, or of all keys. */
  reset(key?: string): void;
}

export function createBackoff(onRetryDue: () => void): Backoff {
  const failures = new Map<string, Failure>();
  return {
    getBlockingFailure(key) {
      const failure = failures.get(key);
      return failure?.timer ? failure : undefined;
    },
    addFailure(key, error) {
      if (!(error instanceof SyncError)) {
        // Drizzle's own message lists the statement's parameters, which are journal content.
        console.warn(`Sync task ${key} failed`, (error as Error | undefined)?.cause ?? error);
      }
      const count = (failures.get(key)?.count ?? 0) + 1;
      const retryAfterMs = error instanceof SyncError ? error.retryAfterMs : 0;
      const delayMs = Math.max(calculateRetryDelayMs(count, Math.random()), retryAfterMs);
      const failure: Failure = {
        error,
        count,
        timer: setTimeout(() => {
          failure.timer = null;
          onRetryDue();
        }, delayMs),
      };
      failures.set(key, failure);
    },
    reset(key) {
      for (const failedKey of key === undefined ? [...failures.keys()] : [key]) {
        clearTimeout(failures.get(failedKey)?.timer ?? undefined);
        failures.delete(failedKey);
      }
    },
  };
}
