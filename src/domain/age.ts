import { parseCalendarDate } from './calendarDate';
import type { CalendarDate } from './types';

export interface Age {
  years: number;
  months: number;
}

/** Returns full years and months, or null when `birthDate` is missing or after `heardOn`. */
export function calculateAge(birthDate: CalendarDate | null, heardOn: CalendarDate): Age | null {
  if (birthDate === null || heardOn < birthDate) return null;
  const monthCount = parseCalendarDate(heardOn).diff(parseCalendarDate(birthDate), 'month');
  return { years: Math.floor(monthCount / 12), months: monthCount % 12 };
}
