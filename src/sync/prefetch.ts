/** Returns `request`, which may now fail before it is awaited without an unhandled rejection. */
export function prefetch<Result>(request: Promise<Result>): Promise<Result> {
  request.catch(() => undefined);
  return request;
}

/** Lets a request leave, and the screen draw, before the next long stretch of work. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
