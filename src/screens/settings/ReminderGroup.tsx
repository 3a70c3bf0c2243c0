import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { SwitchRow } from '@/components/ListRow';
import { ReminderPermissionNotice } from '@/components/ReminderPermissionNotice';
import { TimeRow } from '@/components/TimeRow';
import { showErrorToast } from '@/components/toast';
import { usePreference, useUpdatePreferences } from '@/hooks/usePreferences';
import { useSetReminderEnabled } from '@/hooks/useReminders';

export function ReminderGroup(): ReactNode {
  const isEnabled = usePreference('reminderEnabled');
  const time = usePreference('reminderTime');
  const setEnabled = useSetReminderEnabled();
  const updatePreferences = useUpdatePreferences();
  return (
    <>
      <ListGroup title="Memories" footer="Only on the anniversary of a word." hasIcons>
        <SwitchRow
          icon="bell"
          label="Reminder"
          // The switch keeps the requested position while the system asks for permission.
          isOn={setEnabled.isPending ? setEnabled.variables : isEnabled}
          onChange={(isOn) => setEnabled.mutate(isOn, { onError: showErrorToast })}
        />
        <TimeRow
          icon="clock"
          label="Time"
          value={time}
          onChange={(reminderTime) =>
            updatePreferences.mutate({ reminderTime }, { onError: showErrorToast })
          }
        />
      </ListGroup>
      <ReminderPermissionNotice />
    </>
  );
}
