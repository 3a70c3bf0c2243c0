import { createContext, use } from 'react';

import type { DateFormatter } from '@/domain/dateFormatter';
import type { CalendarDate } from '@/domain/types';

export interface Calendar {
  today: CalendarDate;
  formatter: DateFormatter;
}

export const CalendarContext = createContext<Calendar | null>(null);

function useCalendar(): Calendar {
  const calendar = use(CalendarContext);
  if (!calendar) throw new Error('useCalendar requires a CalendarContext provider');
  return calendar;
}

/** The clock's local date. It changes at midnight and when the app returns to the foreground. */
export function useToday(): CalendarDate {
  return useCalendar().today;
}

/** Formats dates and times in the device's locale, relative to today. */
export function useDateFormatter(): DateFormatter {
  return useCalendar().formatter;
}
