/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { createDateFormatter } from './dateFormatter';
import {
  formatByteCount,
  formatClipDuration,
  formatLongAge,
  formatPrecisePosition,
  formatProfileDetails,
  formatShortAge,
  joinDetails,
} from './formatting';

const today = '2027-01-11';

test.each([
  [0, 0, 'Newborn', '0 mo'],
  [0, 1, '1 month', '1 mo'],
  [1, 0, '1 year', '1 y'],
  [2, 4, '2 years 4 months', '2 y\u00a04 mo'],
])('%i years and %i months are %s', (years, months, longAge, shortAge) => {
  expect(formatLongAge({ years, months })).toBe(longAge);
  expect(formatShortAge({ years, months })).toBe(shortAge);
});

test.each([
  [0, '0:00'],
  [200, '0:01'],
  [3600, '0:04'],
  [59_900, '1:00'],
])('a clip of %i ms lasts %s', (durationMs, expected) => {
  expect(formatClipDuration(durationMs)).toBe(expected);
});

test('a running timer never rounds up', () => {
  expect(formatPrecisePosition(59_999)).toBe('0:59.9');
});

test.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [999_999, '1 MB'],
  [212_400_000, '212 MB'],
  [999_600_000, '1 GB'],
])('%i bytes are %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

test('joinDetails skips absent parts and isolates right-to-left ones', () => {
  expect(joinDetails('נועה', null, false, 'Today')).toBe('\u200e\u2068נועה\u2069 · Today');
});

test('joinDetails binds a number to its unit with a no-break space', () => {
  expect(joinDetails('Jan 2026', '3 words')).toBe('Jan 2026 · 3\u00a0words');
});

test.each([
  ['2027-01-11', 'Today'],
  ['2027-01-10', 'Yesterday'],
  ['2027-01-08', '8 Jan'],
  ['2026-12-28', '28 Dec 2026'],
])('%s is shown as %s', (date, expected) => {
  expect(createDateFormatter({ locale: 'en-GB', today }).formatRelativeDate(date)).toBe(expected);
});

test('dates follow the locale', () => {
  const { formatFullDate } = createDateFormatter({ locale: 'en-US', today });
  expect(formatFullDate('2026-12-28')).toBe('Dec 28, 2026');
});

test('times follow the device’s 24-hour setting rather than the locale', () => {
  const { formatTimeOfDay } = createDateFormatter({ locale: 'en-US', today, hourCycle: 'h23' });
  expect(formatTimeOfDay('19:00')).toBe('19:00');
});

test('the hour after midnight is 00 where the engine formats h23 as h24', () => {
  const { formatTimeOfDay } = createDateFormatter({ locale: 'en-GB', today, hourCycle: 'h24' });
  expect(formatTimeOfDay('00:24')).toBe('00:24');
});

test.each([
  ['Pacific/Kiritimati', 'Today, 16:30'],
  ['Pacific/Pago_Pago', 'Yesterday, 15:30'],
])('after a move to %s, dates stay and instants are local', (timeZone, expectedTimestamp) => {
  const formatter = createDateFormatter({ locale: 'en-GB', today });
  globalThis.setTimeZone(timeZone);

  expect(formatter.formatFullDate('2026-03-01')).toBe('1 Mar 2026');
  expect(formatter.formatTimestamp(Date.UTC(2027, 0, 11, 2, 30))).toBe(expectedTimestamp);
});

test.each([
  [0, 'On its way'],
  [1, 'No words yet'],
])('an empty profile with updatedAt %i reads %s', (updatedAt, text) => {
  const profile = { birthDate: null, wordCount: 0, isReadOnly: false, updatedAt };

  expect(formatProfileDetails(profile, today)).toBe(text);
});
