import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="link"
        title="That link doesn’t work"
        message="It may be incomplete. If someone sent it to you, ask them to send it again."
      >
        <Button label="Open your journal" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
