import dayjs from 'dayjs';
import { z } from 'zod';

import { addDays, toCalendarDate } from '@/domain/calendarDate';
import { isolateText } from '@/domain/formatting';
import { calendarDateSchema } from '@/domain/inputSchemas';
import { formatYearsAgo, type Anniversary } from '@/domain/memoryViews';
import type { CalendarDate, Timestamp } from '@/domain/types';

/** iOS keeps at most 64 pending notifications. */
export const MAX_REMINDER_COUNT = 60;

/** Time zones differ by up to 26 hours. A date further ahead came from a wrong clock. */
const MAX_DAYS_AHEAD = 2;

export const reminderSchema = z.object({
  id: z.string(),
  date: calendarDateSchema,
  title: z.string(),
  body: z.string(),
  deliverAt: z.number(),
});

export type Reminder = z.infer<typeof reminderSchema>;

/** `reminderTime` is `HH:mm` on the local clock, whatever the date's daylight-saving offset. */
export function buildReminder({ date, memory }: Anniversary, reminderTime: string): Reminder {
  const name = isolateText(memory.profile.name);
  const childForm = isolateText(memory.version.childForm);
  const correctWord = isolateText(memory.correctWord);
  return {
    id: `memory-${date}`,
    date,
    title: `${formatYearsAgo(memory.yearsAgo)} today`,
    body: `${name} said “${childForm}” for “${correctWord}”.`,
    deliverAt: dayjs(`${date}T${reminderTime}`).valueOf(),
  };
}

/**
 * Returns the latest date that has had its reminder. Delivery runs no code, so a reminder counts
 * once its time has passed: for its own date and, after travel, for the local date it arrived on.
 */
export function getLastNotifiedOn(
  storedDate: CalendarDate | null,
  dueReminders: Reminder[],
  now: Timestamp,
): CalendarDate | null {
  const latestPossibleDate = addDays(toCalendarDate(now), MAX_DAYS_AHEAD);
  const dates = dueReminders
    .flatMap(({ date, deliverAt }) => [date, toCalendarDate(deliverAt)])
    .concat(storedDate ?? [])
    .filter((date) => date <= latestPossibleDate);
  return dates.sort().at(-1) ?? null;
}
