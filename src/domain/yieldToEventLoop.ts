/** Lets touches, frames and requests run. They need a macrotask, which a resolved promise is not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
