import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { Notifications } from '@/services/notifications/Notifications';
import type { StorageServices } from '@/services/Services';
import { readStoredValue } from '@/storage/readStoredValue';

const STATE_KEY = 'dev.notifications';
const IOS_PENDING_LIMIT = 64;

const notificationsSchema = z
  .array(z.object({ id: z.string(), title: z.string(), body: z.string(), deliverAt: z.number() }))
  .default([]);
const stateSchema = z.object({
  permission: z.enum(['undetermined', 'granted', 'denied']).default('undetermined'),
  promptAnswer: z.enum(['granted', 'denied']).default('granted'),
  scheduled: notificationsSchema,
  delivered: notificationsSchema,
});

export type FakeNotificationsState = z.infer<typeof stateSchema>;

/** A notification centre that delivers by the injected clock. */
export interface FakeNotifications extends Notifications {
  getState(): Promise<FakeNotificationsState>;
  configure(changes: Partial<FakeNotificationsState>): Promise<void>;
  /** A tap before the app has subscribed is a cold start. */
  tapNotification(id: string): void;
}

export function createFakeNotifications({
  keyValueStore,
  clock,
}: Pick<StorageServices, 'keyValueStore' | 'clock'>): FakeNotifications {
  const mutex = new Mutex();
  const listeners = new Set<(id: string) => void>();
  let launchTapId: string | null = null;

  function deliverDueNotifications(state: FakeNotificationsState): FakeNotificationsState {
    const due = state.scheduled.filter(({ deliverAt }) => deliverAt <= clock.getTime());
    return {
      ...state,
      scheduled: state.scheduled.filter((notification) => !due.includes(notification)),
      delivered: state.permission === 'granted' ? [...state.delivered, ...due] : state.delivered,
    };
  }

  const updateState = (
    getChanges: (state: FakeNotificationsState) => Partial<FakeNotificationsState>,
  ): Promise<FakeNotificationsState> =>
    mutex.runExclusive(async () => {
      const storedState = await readStoredValue(keyValueStore, STATE_KEY, stateSchema);
      const state = deliverDueNotifications(storedState ?? stateSchema.parse({}));
      const nextState = { ...state, ...getChanges(state) };
      await keyValueStore.setItem(STATE_KEY, JSON.stringify(nextState));
      return nextState;
    });
  const getState = (): Promise<FakeNotificationsState> => updateState(() => ({}));

  return {
    hasPermission: async () => (await getState()).permission === 'granted',
    async requestPermission() {
      const state = await updateState(({ permission, promptAnswer }) => ({
        permission: permission === 'undetermined' ? promptAnswer : permission,
      }));
      return state.permission === 'granted';
    },
    listScheduledIds: async () => (await getState()).scheduled.map(({ id }) => id),
    async schedule(notification) {
      await updateState(({ scheduled }) => ({
        scheduled: [...scheduled.filter(({ id }) => id !== notification.id), notification]
          .sort((first, second) => first.deliverAt - second.deliverAt)
          .slice(0, IOS_PENDING_LIMIT),
      }));
    },
    async cancel(cancelledId) {
      await updateState(({ scheduled }) => ({
        scheduled: scheduled.filter(({ id }) => id !== cancelledId),
      }));
    },
    subscribeToTaps(listener) {
      listeners.add(listener);
      if (launchTapId !== null) listener(launchTapId);
      launchTapId = null;
      return () => listeners.delete(listener);
    },

    getState,
    configure: async (changes) => void (await updateState(() => changes)),
    tapNotification(id) {
      if (listeners.size === 0) launchTapId = id;
      listeners.forEach((listener) => listener(id));
    },
  };
}
