/** @jest-environment ./test/support/timeZoneEnvironment.js */
import rules from '../../test/fixtures/rules.json';
import { calculateAge } from './age';
import { addDays, toCalendarDate } from './calendarDate';
import { getMemoryYearsAgo, isReminderDay } from './memories';

describe.each(rules.timeZones)('in %s', (timeZone) => {
  beforeAll(() => globalThis.setTimeZone(timeZone));

  test.each(rules.age)('the age from $birthDate to $heardOn is $expected', (testCase) => {
    expect(calculateAge(testCase.birthDate, testCase.heardOn)).toEqual(testCase.expected);
  });

  test.each(rules.memories)('$heardOn is $yearsAgo years ago on $today', (testCase) => {
    expect(getMemoryYearsAgo(testCase.heardOn, testCase.today)).toBe(testCase.yearsAgo);
  });

  test.each(rules.memories)('a reminder for $heardOn on $today is $isReminderDay', (testCase) => {
    expect(isReminderDay(testCase.heardOn, testCase.today)).toBe(testCase.isReminderDay);
  });

  test('adding days crosses a daylight-saving change', () => {
    expect(addDays('2025-03-08', 2)).toBe('2025-03-10');
  });
});

test.each([
  ['Pacific/Kiritimati', '2025-03-06'],
  ['Pacific/Pago_Pago', '2025-03-04'],
])('the calendar date of an instant is local in %s', (timeZone, expectedDate) => {
  globalThis.setTimeZone(timeZone);
  expect(toCalendarDate(Date.parse('2025-03-05T10:30Z'))).toBe(expectedDate);
});
