import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { subscribeToForeground } from '@/services/appState/subscribeToForeground';
import type { Services } from '@/services/Services';
import { getToday, type Journal } from '@/storage/Journal';
import { listAnniversaries } from '@/storage/memoryQueries';

import { readStoredValue } from '@/storage/readStoredValue';
import {
  buildReminder,
  getLastNotifiedOn,
  MAX_REMINDER_COUNT,
  reminderSchema,
  type Reminder,
} from './reminderPlan';

export const SCHEDULE_KEY = 'reminderSchedule';
const RESCHEDULE_DELAY_MS = 1000;

export interface ReminderScheduler {
  /** Turning reminders on asks for permission. A refusal leaves them off. */
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Makes the system's scheduled notifications match the journal and the preferences. */
  reschedule(): Promise<void>;
  /** Reschedules now, on foreground and after changes. Returns the stop function. */
  start(): () => void;
  /** Reports each reminder's tap once. Returns the unsubscriber. */
  subscribeToTaps(listener: () => void): () => void;
}

export function createReminderScheduler(
  services: Pick<Services, 'appLifecycle' | 'notifications'>,
  journal: Journal,
): ReminderScheduler {
  const { appLifecycle, notifications } = services;
  const { clock, keyValueStore, preferences } = journal;
  const mutex = new Mutex();
  // Null while the system's schedule is unknown: a force stop or a restored backup drops it.
  let appliedReminders: Set<string> | null = null;

  async function checkPermission(): Promise<void> {
    const { reminderEnabled, isReminderPermissionDenied } = preferences.getState();
    if (!reminderEnabled && !isReminderPermissionDenied) return;
    const isDenied = !(await notifications.hasPermission());
    if (isDenied === isReminderPermissionDenied) return;
    await preferences.update({ reminderEnabled: false, isReminderPermissionDenied: isDenied });
  }

  async function listCandidateReminders(): Promise<Reminder[]> {
    const { reminderEnabled, reminderTime } = preferences.getState();
    if (!reminderEnabled) return [];
    const anniversaries = await listAnniversaries(journal, getToday(journal), MAX_REMINDER_COUNT);
    return anniversaries.map((anniversary) => buildReminder(anniversary, reminderTime));
  }

  async function updateSchedule(): Promise<void> {
    await checkPermission();
    const candidates = await listCandidateReminders();
    const storedReminders =
      (await readStoredValue(keyValueStore, SCHEDULE_KEY, z.array(reminderSchema))) ?? [];

    const now = clock.getTime();
    const { reminderEnabled, lastMemoryNotifiedOn } = preferences.getState();
    const dueReminders = storedReminders.filter(({ deliverAt }) => deliverAt <= now).slice(-1);
    const lastNotifiedOn = getLastNotifiedOn(lastMemoryNotifiedOn, dueReminders, now);
    if (lastNotifiedOn !== lastMemoryNotifiedOn) {
      await preferences.update({ lastMemoryNotifiedOn: lastNotifiedOn });
    }
    const plan = candidates.filter(
      ({ date, deliverAt }) => deliverAt > now && date > (lastNotifiedOn ?? ''),
    );
    const changedReminders = plan.filter((entry) => !appliedReminders?.has(JSON.stringify(entry)));
    // Android can deliver late, so the reminder that is already due is not cancelled.
    const schedule = reminderEnabled ? [...dueReminders, ...plan] : [];
    const isUnchanged = changedReminders.length === 0 && schedule.length === storedReminders.length;
    if (appliedReminders && isUnchanged) return;

    // Cancel, store, schedule: an interruption can then drop a reminder but never repeat one.
    const unchangedIds = schedule
      .filter((reminder) => !changedReminders.includes(reminder))
      .map(({ id }) => id);
    appliedReminders = null;
    for (const id of await notifications.listScheduledIds()) {
      if (!unchangedIds.includes(id)) await notifications.cancel(id);
    }
    await keyValueStore.setItem(SCHEDULE_KEY, JSON.stringify(schedule));
    for (const reminder of changedReminders) await notifications.schedule(reminder);
    appliedReminders = new Set(plan.map((reminder) => JSON.stringify(reminder)));
  }

  const reschedule = (): Promise<void> => mutex.runExclusive(updateSchedule);

  function start(): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const rescheduleNow = (): void => {
      clearTimeout(timer);
      timer = undefined;
      // The next change or foreground repeats a failed attempt.
      reschedule().catch(() => undefined);
    };
    const debounceReschedule = (): void => {
      clearTimeout(timer);
      if (preferences.getState().reminderEnabled) {
        timer = setTimeout(rescheduleNow, RESCHEDULE_DELAY_MS);
      }
    };
    const unsubscribers = [
      journal.database.subscribe(debounceReschedule),
      preferences.subscribe(({ reminderTime }, previous) => {
        if (reminderTime !== previous.reminderTime) debounceReschedule();
      }),
      subscribeToForeground(appLifecycle, rescheduleNow),
      // Timers stop in the background, so a waiting change is applied on the way there.
      appLifecycle.subscribe(() => timer !== undefined && rescheduleNow()),
    ];
    rescheduleNow();
    return () => {
      clearTimeout(timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }

  return {
    reschedule,
    start,
    async setEnabled(isEnabled) {
      const isDenied = isEnabled && !(await notifications.requestPermission());
      // The prompt's dismissal is a foreground event, whose permission check must not interleave.
      await mutex.runExclusive(() =>
        preferences.update({
          reminderEnabled: isEnabled && !isDenied,
          isReminderPermissionDenied: isDenied,
        }),
      );
      await reschedule();
    },
    subscribeToTaps: (listener) =>
      notifications.subscribeToTaps((id) => {
        // Android reports the launching tap again when it restores a terminated process.
        if (id === preferences.getState().lastTappedReminderId) return;
        preferences.update({ lastTappedReminderId: id }).catch(() => undefined);
        listener();
      }),
  };
}
