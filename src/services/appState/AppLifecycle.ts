/** `inactive` occurs only on iOS: during a call, a system prompt or the app switcher. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (state: LifecycleState) => void): () => void;
}
