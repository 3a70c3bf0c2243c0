import { toCalendarDate } from '@/domain/calendarDate';
import type { VersionInput } from '@/domain/inputSchemas';
import type { CalendarDate, Draft } from '@/domain/types';

/** A form that names a draft starts with its recording and the day on which it was made. */
export function getNewVersionValues(draft: Draft | null, today: CalendarDate): VersionInput {
  return {
    childForm: '',
    heardOn: draft ? toCalendarDate(draft.createdAt) : today,
    audio: draft?.audio ?? null,
  };
}
