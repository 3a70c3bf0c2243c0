import type { ReactNode } from 'react';

import { useServices } from '@/hooks/useApplication';
import { usePreference } from '@/hooks/usePreferences';

import { Notice } from './Notice';

/** Explains why reminders are off after the system has refused notifications. */
export function ReminderPermissionNotice(): ReactNode {
  const { device } = useServices();
  if (!usePreference('isReminderPermissionDenied')) return null;
  return (
    <Notice
      tone="warning"
      title="Notifications are off for Lellow"
      message="Allow them in your phone’s settings, then turn the reminder on."
      action={{ label: 'Open settings', onPress: () => void device.openSettings() }}
    />
  );
}
