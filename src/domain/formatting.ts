import dayjs from 'dayjs';

import { calculateAge, type Age } from './age';
import { addDays, parseCalendarDate, toCalendarDate } from './calendarDate';
import type { CalendarDate, Timestamp } from './types';
import type { ProfileSummary } from './views';

const BYTE_UNITS = ['KB', 'MB', 'GB', 'TB'];

const RIGHT_TO_LEFT_LETTER = /[\p{Script=Hebrew}\p{Script=Arabic}]/u;

const countFormat = new Intl.NumberFormat();

/** `1 word`, `1,480 words`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${countFormat.format(count)} ${count === 1 ? singular : plural}`;
}

/** `2 years 4 months`. */
export function formatLongAge({ years, months }: Age): string {
  if (years === 0) return months === 0 ? 'Newborn' : formatCount(months, 'month');
  const yearText = formatCount(years, 'year');
  return months === 0 ? yearText : `${yearText} ${formatCount(months, 'month')}`;
}

/** `2 y 4 mo`. */
export function formatShortAge({ years, months }: Age): string {
  if (years === 0) return `${months} mo`;
  return months === 0 ? `${years} y` : `${years} y ${months} mo`;
}

function formatSeconds(secondCount: number): string {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

/** `0:04`, to the nearest second. A recording shorter than that shows as `0:01`. */
export function formatClipDuration(durationMs: number): string {
  return formatSeconds(durationMs > 0 ? Math.max(1, Math.round(durationMs / 1000)) : 0);
}

/** `0:07`, rounded down. */
export function formatPosition(positionMs: number): string {
  return formatSeconds(Math.floor(positionMs / 1000));
}

/** `0:07.4`, rounded down. */
export function formatPrecisePosition(positionMs: number): string {
  return `${formatPosition(positionMs)}.${Math.floor(positionMs / 100) % 10}`;
}

/** `212 MB`, in the decimal units that phones use for storage. */
export function formatByteCount(byteCount: number): string {
  let value = Math.ceil(byteCount / 1000);
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  const roundedValue = value < 10 ? Math.round(value * 10) / 10 : Math.round(value);
  return `${countFormat.format(roundedValue)} ${BYTE_UNITS[unitIndex]}`;
}

/** Keeps right-to-left text from reordering the English line that it is placed in. */
export function isolateText(text: string): string {
  return RIGHT_TO_LEFT_LETTER.test(text) ? `\u200e\u2068${text}\u2069` : text;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.flatMap((part) => (part ? isolateText(part) : [])).join(' · ');
}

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

/** `2 years 4 months · 148 words`. */
export function formatProfileDetails(profile: ProfileSummary, today: CalendarDate): string {
  const age = calculateAge(profile.birthDate, today);
  return joinDetails(
    age && formatLongAge(age),
    profile.wordCount === 0 ? 'No words yet' : formatCount(profile.wordCount, 'word'),
  );
}
