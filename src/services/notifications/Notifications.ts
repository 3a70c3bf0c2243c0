import type { Timestamp } from '@/domain/types';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** A fixed instant in the future. It does not follow a change of time zone. */
  deliverAt: Timestamp;
}

/** Local notifications, which the system delivers even when the app is closed. */
export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<boolean>;
  listScheduledIds(): Promise<string[]>;
  /** Replaces a scheduled notification that has the same id. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Reports each tap, including the one that launched the app. Returns the unsubscriber. */
  subscribeToTaps(listener: (id: string) => void): () => void;
}
