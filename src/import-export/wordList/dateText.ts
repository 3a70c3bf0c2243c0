import { addDays } from '@/domain/calendarDate';
import { normalizeWord } from '@/domain/normalizeWord';
import type { CalendarDate } from '@/domain/types';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date that a text means under each order in which it is valid. Empty when unreadable. */
export type DateReadings = Partial<Record<DateOrder, CalendarDate>>;

const MAX_DATE_TEXT_LENGTH = 80;
const MONTH_NAME_LOCALES = ['en', 'de', 'es', 'fr', 'it', 'nl', 'pt'];
const MIN_MONTH_PREFIX_LENGTH = 3;
const SPREADSHEET_EPOCH = '1899-12-30';
const LAST_TWO_DIGIT_YEAR_OF_2000S = 68;

const TIME_SUFFIX = /(?:[ ,]+(?:at )?|T)\d{1,2}:\d{2}.*$/;
const SERIAL_DATE = /^([2-6]\d{4})(?:[.,]\d+)?$/;
const COMPACT_DATE = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const NUMERIC_DATE =
  /^(?:\p{L}+[., ]+)?(\d{1,4})[-–./ 年년]+(\d{1,2})[-–./ 月월]+(\d{1,4})[.日일]?$/u;

// Dates inside a line, complete or not. The groups capture the candidates for a month name.
const EMBEDDED_DATE = new RegExp(
  [
    /\b\d{1,4}[-./]\d{1,2}[-./]\d{1,4}\b(?:,? \d\d?:\d\d(?::\d\d)?(?: ?[APap][Mm]\b)?)?/,
    /\b\d{1,2}\/\d{1,4}\b/,
    /\b\d{1,2}(?:st|nd|rd|th|\.)?[ -](?:of |de )?(\p{L}{3,})\.?,?[ -](?:de )?(?:\d{4}|\d\d)\b/u,
    /\b\d{1,2}(?:st|nd|rd|th)?[ -](?:of )?(\p{L}{3,})(?=$| ?[-–—:=,)])/u,
    /(?:^|\b)(\p{L}{3,})\.?[ -](?:\d{1,2}(?:st|nd|rd|th)?(?:,? \d{4})?|\d{4})\b/u,
  ]
    .map(({ source }) => source)
    .join('|'),
  'gu',
);

let monthNames: { name: string; month: number }[] | undefined;

/** Returns the month, 1–12, that `word` names or abbreviates. */
function findMonth(word: string): number | undefined {
  if (word.length < MIN_MONTH_PREFIX_LENGTH) return undefined;
  monthNames ??= MONTH_NAME_LOCALES.flatMap((locale) => {
    const format = new Intl.DateTimeFormat(locale, { month: 'long' });
    return Array.from({ length: 12 }, (_, index) => ({
      name: normalizeWord(format.format(new Date(2000, index, 15))),
      month: index + 1,
    }));
  });
  const prefix = normalizeWord(word);
  const matches = monthNames.filter(({ name }) => name.startsWith(prefix));
  const month = matches[0]?.month;
  return matches.every((match) => match.month === month) ? month : undefined;
}

function buildDate(yearText: string, month: number, dayText: string): CalendarDate | undefined {
  if (![2, 4].includes(yearText.length) || dayText.length > 2) return undefined;
  const century = Number(yearText) <= LAST_TWO_DIGIT_YEAR_OF_2000S ? 2000 : 1900;
  const year = Number(yearText) + (yearText.length === 2 ? century : 0);
  const day = Number(dayText);
  const monthDayCount = new Date(year, month, 0, 12).getDate();
  if (year < 1900 || month < 1 || month > 12 || day < 1 || day > monthDayCount) return undefined;
  return `${year}-${String(month).padStart(2, '0')}-${dayText.padStart(2, '0')}`;
}

function createUnambiguousReadings(date: CalendarDate | undefined): DateReadings {
  return date ? { dayFirst: date, monthFirst: date, yearFirst: date } : {};
}

function readNumericDate([, first = '', second = '', third = '']: string[]): DateReadings {
  const yearFirst = buildDate(first, Number(second), third);
  if (first.length === 4) return createUnambiguousReadings(yearFirst);
  const dayFirst = buildDate(third, Number(second), first);
  const monthFirst = buildDate(third, Number(first), second);
  return {
    ...(dayFirst && { dayFirst }),
    ...(monthFirst && { monthFirst }),
    ...(yearFirst && { yearFirst }),
  };
}

function readNamedDate(text: string): CalendarDate | undefined {
  const [first, second, ...extraNumbers] = text.match(/\d+/g) ?? [];
  if (!first || !second || extraNumbers.length > 0) return undefined;
  // The last match, because a leading weekday can also abbreviate a month (Spanish "mar").
  const month = (text.match(/\p{L}+/gu) ?? []).map(findMonth).filter(Boolean).pop();
  if (!month) return undefined;
  return first.length === 4 ? buildDate(first, month, second) : buildDate(second, month, first);
}

/** Reads a date with a day, a month and a year. A time of day and its zone are ignored. */
export function readDateText(dateText: string): DateReadings {
  if (dateText.length > MAX_DATE_TEXT_LENGTH) return {};
  const text = dateText.normalize('NFKC').replace(TIME_SUFFIX, '');
  const compactMatch = COMPACT_DATE.exec(text);
  if (compactMatch) return readNumericDate(compactMatch);
  const serialMatch = SERIAL_DATE.exec(text);
  if (serialMatch) {
    return createUnambiguousReadings(addDays(SPREADSHEET_EPOCH, Number(serialMatch[1])));
  }
  const numericMatch = NUMERIC_DATE.exec(text);
  if (numericMatch) return readNumericDate(numericMatch);
  return createUnambiguousReadings(readNamedDate(text));
}

export function isCompleteDate(text: string): boolean {
  return Object.keys(readDateText(text)).length > 0;
}

/** Returns the first part of `line` that is written like a date, even an incomplete one. */
export function findDateText(line: string): string | null {
  if (!/\d/.test(line)) return null;
  EMBEDDED_DATE.lastIndex = 0;
  for (let match = EMBEDDED_DATE.exec(line); match; match = EMBEDDED_DATE.exec(line)) {
    const monthName = match[1] ?? match[2] ?? match[3];
    if (monthName === undefined || findMonth(monthName)) return match[0];
    // In "banana 3 March 2025" the rejected "banana 3" overlaps the date.
    EMBEDDED_DATE.lastIndex = match.index + match[0].search(/[ -]/) + 1;
  }
  return null;
}

/** True when all of `text` is written like a date, even an incomplete or impossible one. */
export function isDateLike(text: string): boolean {
  if (text.length > MAX_DATE_TEXT_LENGTH) return false;
  return isCompleteDate(text) || findDateText(text) === text;
}
