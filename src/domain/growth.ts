import { calculateAge, type Age } from './age';
import { parseCalendarDate, toCalendarDate } from './calendarDate';
import type { CalendarDate, Version } from './types';

/** A month of the child's age, or a calendar month when the age is unknown. */
interface GrowthMonth {
  startsOn: CalendarDate;
  /** The first day of the next month. */
  endsBefore: CalendarDate;
  age: Age | null;
}

export interface GrowthPoint extends GrowthMonth {
  /** The words first heard in the month. */
  newWordCount: number;
  /** The words first heard by the end of the month. */
  totalWordCount: number;
}

export interface WordTimeline {
  id: string;
  correctWord: string;
  /** Live versions, oldest first. */
  versions: Version[];
}

export interface Growth {
  /** One point for each month from the first word to the latest one. */
  points: GrowthPoint[];
  firstWord: WordTimeline | null;
  mostChangedWords: WordTimeline[];
}

/** Returns the months that cover both dates. A birth date after `firstDate` counts as unknown. */
export function listGrowthMonths(
  birthDate: CalendarDate | null,
  firstDate: CalendarDate,
  lastDate: CalendarDate,
): GrowthMonth[] {
  const firstAge = calculateAge(birthDate, firstDate);
  const origin = parseCalendarDate(
    birthDate && firstAge ? birthDate : `${firstDate.slice(0, 7)}-01`,
  );
  const months: GrowthMonth[] = [];
  let monthIndex = firstAge ? firstAge.years * 12 + firstAge.months : 0;
  let startsOn = toCalendarDate(origin.add(monthIndex, 'month'));
  while (startsOn <= lastDate) {
    const endsBefore = toCalendarDate(origin.add(monthIndex + 1, 'month'));
    const age = firstAge && { years: Math.floor(monthIndex / 12), months: monthIndex % 12 };
    months.push({ startsOn, endsBefore, age });
    startsOn = endsBefore;
    monthIndex += 1;
  }
  return months;
}
