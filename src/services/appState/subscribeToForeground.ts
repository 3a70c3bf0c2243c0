import type { AppLifecycle } from './AppLifecycle';

/** Calls `listener` each time the app becomes active. Returns the unsubscriber. */
export function subscribeToForeground(
  appLifecycle: AppLifecycle,
  listener: () => void,
): () => void {
  return appLifecycle.subscribe((state) => {
    if (state === 'active') listener();
  });
}
