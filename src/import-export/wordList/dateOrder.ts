import type { CalendarDate } from '@/domain/types';

import { DATE_ORDERS, type DateOrder, type DateReadings } from './dateText';

export interface DateOrderQuestion {
  /** A date of the list that each order reads differently. */
  example: string;
  choices: { order: DateOrder; date: CalendarDate }[];
}

function listDistinctDates(readings: DateReadings, orders: readonly DateOrder[]): CalendarDate[] {
  return [...new Set(orders.flatMap((order) => readings[order] ?? []))];
}

/** Returns the order that the list's dates prove, or the question that settles it. */
export function inferDateOrder(
  readingsByText: Map<string, DateReadings>,
): { order: DateOrder; question: null } | { order: null; question: DateOrderQuestion } {
  const readableDates = [...readingsByText].filter(
    ([, readings]) => Object.keys(readings).length > 0,
  );
  const consistentOrders = DATE_ORDERS.filter((order) =>
    readableDates.every(([, readings]) => readings[order]),
  );
  // Without a consistent order the list mixes several, so no date proves another's.
  const orders = consistentOrders.length > 0 ? consistentOrders : DATE_ORDERS;
  let question: DateOrderQuestion | null = null;
  for (const [example, readings] of readableDates) {
    if (listDistinctDates(readings, orders).length <= (question?.choices.length ?? 1)) continue;
    const choices = orders.flatMap((order) => {
      const date = readings[order];
      return date ? [{ order, date }] : [];
    });
    question = { example, choices };
  }
  return question ? { order: null, question } : { order: orders[0] ?? 'dayFirst', question };
}

/** Returns the reading under `order`, else the only reading, else null. */
export function selectReading(
  readings: DateReadings,
  order: DateOrder | null,
): CalendarDate | null {
  const date = order && readings[order];
  if (date) return date;
  const [onlyDate = null, ...otherDates] = listDistinctDates(readings, DATE_ORDERS);
  return otherDates.length === 0 ? onlyDate : null;
}
