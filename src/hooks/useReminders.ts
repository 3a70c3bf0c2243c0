import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useEffect, useEffectEvent } from 'react';
import { useApplication } from './useApplication';

export function useSetReminderEnabled(): UseMutationResult<void, Error, boolean> {
  const { reminders } = useApplication();
  return useMutation({ mutationFn: (isEnabled) => reminders.setEnabled(isEnabled) });
}

export function useReminderTaps(onTap: () => void): void {
  const { reminders } = useApplication();
  const handleTap = useEffectEvent(onTap);
  useEffect(() => reminders.subscribeToTaps(() => handleTap()), [reminders]);
}
