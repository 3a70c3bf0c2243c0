/** Returns `request`, which may now fail before it is awaited without an unhandled rejection. */
export function markRejectionHandled<Result>(request: Promise<Result>): Promise<Result> {
  request.catch(() => undefined);
  return request;
}
