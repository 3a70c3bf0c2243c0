import { StoreUnavailableError } from '@/services/billing/Billing';

export const QUERY_TIMEOUT_MS = 10_000;
/** Longer, because the store may be showing its own payment or sign-in sheet. */
export const TRANSACTION_TIMEOUT_MS = 45_000;

export type StoreFailure = 'unavailable' | 'timedOut' | 'failed';

class StoreTimeoutError extends Error {}

/** Rejects after `timeoutMs`. The request itself keeps running. */
export function rejectAfterTimeout<Result>(
  request: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new StoreTimeoutError(`The store did not answer within ${timeoutMs} ms`)),
      timeoutMs,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function classifyStoreError(error: unknown): StoreFailure {
  if (error instanceof StoreUnavailableError) return 'unavailable';
  return error instanceof StoreTimeoutError ? 'timedOut' : 'failed';
}
