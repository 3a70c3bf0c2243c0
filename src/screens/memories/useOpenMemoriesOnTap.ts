import { useRef, type RefObject } from 'react';

import { useReminderTaps } from '@/hooks/useReminders';
import { openMemories } from './openMemories';

/** Opens Memories when a reminder is tapped. The returned ref is true after the first tap. */
export function useOpenMemoriesOnTap(): RefObject<boolean> {
  const hasTappedRef = useRef(false);
  useReminderTaps(() => {
    hasTappedRef.current = true;
    openMemories();
  });
  return hasTappedRef;
}
