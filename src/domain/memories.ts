import { addDays, parseCalendarDate, toCalendarDate } from './calendarDate';
import type { CalendarDate } from './types';

export const MEMORY_WINDOW_DAYS = 3;

/** Projects `heardOn` forward. 29 February becomes 28 February in a common year. */
function getAnniversary(heardOn: CalendarDate, yearCount: number): CalendarDate {
  return toCalendarDate(parseCalendarDate(heardOn).add(yearCount, 'year'));
}

function findAnniversaryYearCount(
  heardOn: CalendarDate,
  today: CalendarDate,
  windowDays: number,
): number | null {
  const yearCount = Math.round(
    parseCalendarDate(today).diff(parseCalendarDate(heardOn), 'year', true),
  );
  if (yearCount < 1) return null;
  const anniversary = getAnniversary(heardOn, yearCount);
  const isInWindow =
    anniversary >= addDays(today, -windowDays) && anniversary <= addDays(today, windowDays);
  return isInWindow ? yearCount : null;
}

/** Returns the year count when an anniversary of `heardOn` is within three days of `today`. */
export function getMemoryYearsAgo(heardOn: CalendarDate, today: CalendarDate): number | null {
  return findAnniversaryYearCount(heardOn, today, MEMORY_WINDOW_DAYS);
}

/** Reminders use the exact anniversary: the list's window would notify on most days. */
export function isReminderDay(heardOn: CalendarDate, today: CalendarDate): boolean {
  return findAnniversaryYearCount(heardOn, today, 0) !== null;
}
