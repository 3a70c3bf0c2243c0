import { router } from 'expo-router';
import { useEffect } from 'react';

import { useApplication } from '@/hooks/useApplication';

/** Opens Memories when a reminder is tapped. It needs the root navigator to be mounted. */
export function useOpenMemoriesOnTap(): void {
  const { reminders } = useApplication();
  useEffect(() => reminders.subscribeToTaps(() => router.dismissTo('/memories')), [reminders]);
}
