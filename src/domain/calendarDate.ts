import dayjs from 'dayjs';

import type { CalendarDate, Timestamp } from './types';

export const DAY_MS = 24 * 60 * 60 * 1000;

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Timestamp | Date | dayjs.Dayjs): CalendarDate {
  return dayjs(instant).format(CALENDAR_DATE_FORMAT);
}

/** Returns local noon of `date`. Unlike midnight, noon exists on daylight-saving days. */
export function parseCalendarDate(date: CalendarDate): dayjs.Dayjs {
  return dayjs(`${date}T12:00`);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(parseCalendarDate(date).add(dayCount, 'day'));
}
