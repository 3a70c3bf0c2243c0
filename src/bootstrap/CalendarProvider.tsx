import dayjs from 'dayjs';
import { useCalendars, useLocales } from 'expo-localization';
import { useCallback, useMemo, useSyncExternalStore, type ReactNode } from 'react';

import { toCalendarDate } from '@/domain/calendarDate';
import { createDateFormatter } from '@/domain/dateFormatter';
import { useServices } from '@/hooks/useApplication';
import { CalendarContext } from '@/hooks/useToday';
import type { Services } from '@/services/Services';

/** Calls `listener` at each midnight and lifecycle change, since timers pause in the background. */
function subscribeToDayChanges(
  { clock, appLifecycle }: Services,
  listener: () => void,
): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function notifyAndSchedule(): void {
    clearTimeout(timer);
    const now = dayjs(clock.getTime());
    timer = setTimeout(notifyAndSchedule, now.endOf('day').diff(now) + 1);
    listener();
  }
  notifyAndSchedule();
  const unsubscribe = appLifecycle.subscribe(notifyAndSchedule);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

export function CalendarProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [{ languageTag }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  const today = useSyncExternalStore(
    useCallback((listener) => subscribeToDayChanges(services, listener), [services]),
    () => toCalendarDate(services.clock.getTime()),
  );
  const calendar = useMemo(() => {
    const preferredCycle = uses24hourClock ? 'h23' : 'h12';
    const hourCycle = uses24hourClock === null ? undefined : preferredCycle;
    return { today, formatter: createDateFormatter({ locale: languageTag, today, hourCycle }) };
  }, [languageTag, today, uses24hourClock]);
  return <CalendarContext value={calendar}>{children}</CalendarContext>;
}
