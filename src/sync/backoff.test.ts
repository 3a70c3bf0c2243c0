import { calculateRetryDelayMs, createBackoff } from './backoff';
import { SyncError } from './SyncError';

test('the delay doubles up to five minutes', () => {
  const delays = [1, 2, 3, 10, 2000].map((failureCount) => calculateRetryDelayMs(failureCount, 1));

  expect(delays).toEqual([1000, 2000, 4000, 300_000, 300_000]);
});

test('jitter shortens the delay by up to half', () => {
  expect(calculateRetryDelayMs(3, 0)).toBe(2000);
});

test("the server's Retry-After extends the delay", () => {
  jest.useFakeTimers();
  const onRetryDue = jest.fn();
  createBackoff(onRetryDue).addFailure('account', new SyncError('rate_limited', '', 60_000));

  jest.advanceTimersByTime(59_999);
  expect(onRetryDue).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(onRetryDue).toHaveBeenCalledTimes(1);
});
