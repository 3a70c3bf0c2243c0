import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Screen } from '@/components/Screen';
import { useProfiles } from '@/hooks/useProfiles';

export default function HomeRoute(): ReactNode {
  return (
    <Screen title="Children">
      <AppText>{useProfiles().data?.length}</AppText>
    </Screen>
  );
}
