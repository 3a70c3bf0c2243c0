import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';

export function ProgressStep({ progress }: { progress: number }): ReactNode {
  return (
    <Screen>
      <EmptyState icon="import" title="Adding the words" message="Keep Lellow open for a moment.">
        <ProgressBar label="Import progress" progress={progress} />
      </EmptyState>
    </Screen>
  );
}
