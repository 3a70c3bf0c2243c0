import { calculateAge, type Age } from './age';
import type { CalendarDate } from './types';
import type { ProfileSummary } from './views';

const BYTE_UNITS = ['KB', 'MB', 'GB', 'TB'];

const RIGHT_TO_LEFT_LETTER = /[\p{Script=Hebrew}\p{Script=Arabic}]/u;

const NO_BREAK_SPACE = '\u00a0';
const SPACE_AFTER_DIGIT = /(\d) /g;

const numberFormat = new Intl.NumberFormat();

/** `1,480`. */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** `1 word`, `1,480 words`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** `2 years 4 months`. */
export function formatLongAge({ years, months }: Age): string {
  if (years === 0) return months === 0 ? 'Newborn' : formatCount(months, 'month');
  const yearText = formatCount(years, 'year');
  return months === 0 ? yearText : `${yearText} ${formatCount(months, 'month')}`;
}

/** `2 y 4 mo`, which never wraps between the years and the months. */
export function formatShortAge({ years, months }: Age): string {
  if (years === 0) return `${months} mo`;
  return months === 0 ? `${years} y` : `${years} y${NO_BREAK_SPACE}${months} mo`;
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
  return `${formatNumber(roundedValue)} ${BYTE_UNITS[unitIndex]}`;
}

/** Keeps right-to-left text from reordering the English line that it is placed in. */
export function isolateText(text: string): string {
  return RIGHT_TO_LEFT_LETTER.test(text) ? `\u200e\u2068${text}\u2069` : text;
}

/** Joins the parts that are present with a middle dot. A number wraps together with its unit. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts
    .flatMap((part) =>
      part ? isolateText(part.replace(SPACE_AFTER_DIGIT, `$1${NO_BREAK_SPACE}`)) : [],
    )
    .join(' · ');
}

/** Joins the parts that are present into an accessibility label. */
export function joinLabelParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(', ');
}

/** A joined or recovered profile has no timestamp until its first page is pulled. */
export function isAwaitingFirstPull({ updatedAt, isReadOnly }: ProfileSummary): boolean {
  return updatedAt === 0 && !isReadOnly;
}

/** `2 years 4 months · 148 words`. */
export function formatProfileDetails(profile: ProfileSummary, today: CalendarDate): string {
  const age = calculateAge(profile.birthDate, today);
  const emptyText = isAwaitingFirstPull(profile) ? 'On its way' : 'No words yet';
  return joinDetails(
    age && formatLongAge(age),
    profile.wordCount === 0 ? emptyText : formatCount(profile.wordCount, 'word'),
  );
}
