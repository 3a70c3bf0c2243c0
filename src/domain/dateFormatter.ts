import dayjs from 'dayjs';

import { addDays, parseCalendarDate, toCalendarDate } from './calendarDate';
import type { CalendarDate, Timestamp } from './types';

export interface DateFormatter {
  /** `9 Jan 2027`. */
  formatFullDate(date: CalendarDate): string;
  /** `9 Jan` in the current year, otherwise the full date. */
  formatShortDate(date: CalendarDate): string;
  /** `Jan 2027`. */
  formatMonth(date: CalendarDate): string;
  /** `Jan`. */
  formatMonthName(date: CalendarDate): string;
  /** `Today`, `Yesterday`, or the short date. */
  formatRelativeDate(date: CalendarDate): string;
  /** `Today, 18:02`. */
  formatTimestamp(timestamp: Timestamp): string;
  /** `19:00` or `7:00 PM`, from `HH:mm`. */
  formatTimeOfDay(time: string): string;
}

interface DateFormatterOptions {
  /** A BCP 47 tag. Undefined selects the engine's default locale. */
  locale: string | undefined;
  today: CalendarDate;
  /** Undefined follows the locale. */
  hourCycle?: 'h12' | 'h23';
}

export function createDateFormatter(options: DateFormatterOptions): DateFormatter {
  const { locale, today, hourCycle } = options;
  // The formats are pinned to UTC and receive local wall-clock fields, because an
  // Intl.DateTimeFormat keeps the time zone that the device had when it was created.
  const createFormat = (fields: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(locale, { ...fields, timeZone: 'UTC' });
  const fullFormat = createFormat({ day: 'numeric', month: 'short', year: 'numeric' });
  const shortFormat = createFormat({ day: 'numeric', month: 'short' });
  const monthFormat = createFormat({ month: 'short', year: 'numeric' });
  const monthNameFormat = createFormat({ month: 'short' });
  const timeFormat = createFormat({ hour: 'numeric', minute: '2-digit', hourCycle });
  const yesterday = addDays(today, -1);

  const formatFullDate = (date: CalendarDate): string => fullFormat.format(Date.parse(date));
  const formatShortDate = (date: CalendarDate): string =>
    parseCalendarDate(date).year() === parseCalendarDate(today).year()
      ? shortFormat.format(Date.parse(date))
      : formatFullDate(date);
  const formatRelativeDate = (date: CalendarDate): string => {
    if (date === today) return 'Today';
    return date === yesterday ? 'Yesterday' : formatShortDate(date);
  };
  // On Android, Hermes formats `h23` as `h24`, where the hour after midnight is 24.
  const formatTimeOfDay = (time: string): string =>
    timeFormat.format(Date.parse(`${today}T${time}:00Z`)).replace(/^24/, '00');

  return {
    formatFullDate,
    formatShortDate,
    formatMonth: (date) => monthFormat.format(Date.parse(date)),
    formatMonthName: (date) => monthNameFormat.format(Date.parse(date)),
    formatRelativeDate,
    formatTimeOfDay,
    formatTimestamp: (timestamp) =>
      `${formatRelativeDate(toCalendarDate(timestamp))}, ${formatTimeOfDay(dayjs(timestamp).format('HH:mm'))}`,
  };
}
