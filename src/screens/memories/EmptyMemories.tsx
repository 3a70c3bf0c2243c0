import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { ReminderPermissionNotice } from '@/components/ReminderPermissionNotice';
import { showErrorToast } from '@/components/toast';
import { formatCount, isolateText } from '@/domain/formatting';
import type { Anniversary } from '@/domain/memoryViews';
import { useNextAnniversary } from '@/hooks/useMemories';
import { usePreference } from '@/hooks/usePreferences';
import { useSetReminderEnabled } from '@/hooks/useReminders';
import { useDateFormatter } from '@/hooks/useToday';

function NextMemory({ anniversary: { date, memory } }: { anniversary: Anniversary }): ReactNode {
  const { formatFullDate } = useDateFormatter();
  const isReminderEnabled = usePreference('reminderEnabled');
  const isPermissionDenied = usePreference('isReminderPermissionDenied');
  const setReminderEnabled = useSetReminderEnabled();
  const { profile, version, yearsAgo } = memory;
  const elapsedTime = yearsAgo === 1 ? 'a year' : formatCount(yearsAgo, 'year');

  return (
    <>
      <ReminderPermissionNotice />
      <EmptyState
        icon="memories"
        title="A memory is on its way"
        message={`It arrives around ${formatFullDate(date)}, ${elapsedTime} after ${isolateText(profile.name)} said “${isolateText(version.childForm)}”.${isReminderEnabled ? ' We’ll remind you.' : ''}`}
      >
        {!isReminderEnabled && !isPermissionDenied && (
          <Button
            label="Remind me"
            icon="bell"
            isBusy={setReminderEnabled.isPending}
            onPress={() => setReminderEnabled.mutate(true, { onError: showErrorToast })}
          />
        )}
      </EmptyState>
    </>
  );
}

/** Says when the next memory arrives. */
export function EmptyMemories(): ReactNode {
  return (
    <QueryState query={useNextAnniversary()}>
      {([anniversary]) =>
        anniversary ? (
          <NextMemory anniversary={anniversary} />
        ) : (
          <EmptyState
            icon="memories"
            title="No memories yet"
            message="Your first memory arrives one year after the first word you save."
          >
            <Button label="Go to Children" onPress={() => router.navigate('/')} />
          </EmptyState>
        )
      }
    </QueryState>
  );
}
