import { useEffect, useRef, type RefObject } from 'react';

import { useApplication } from '@/hooks/useApplication';

import { openMemories } from './openMemories';

/** Opens Memories when a reminder is tapped. The returned ref is true after the first tap. */
export function useOpenMemoriesOnTap(): RefObject<boolean> {
  const { reminders } = useApplication();
  const hasTappedRef = useRef(false);
  useEffect(
    () =>
      reminders.subscribeToTaps(() => {
        hasTappedRef.current = true;
        openMemories();
      }),
    [reminders],
  );
  return hasTappedRef;
}
