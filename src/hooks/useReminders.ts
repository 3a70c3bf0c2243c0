import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApplication } from './useApplication';

export function useSetReminderEnabled(): UseMutationResult<void, Error, boolean> {
  const { reminders } = useApplication();
  return useMutation({ mutationFn: (isEnabled) => reminders.setEnabled(isEnabled) });
}
