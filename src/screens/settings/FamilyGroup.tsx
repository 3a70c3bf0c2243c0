import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { formatNumber } from '@/domain/formatting';
import { useFamilies } from '@/hooks/useSharing';
import { useSyncStatus } from '@/hooks/useSync';

import { listOtherMemberNames } from '../sharing/memberNames';
import { getSyncLabel } from '../sync/describeSyncStatus';

export function FamilyGroup(): ReactNode {
  const syncLabel = useSyncStatus(getSyncLabel);
  const families = useFamilies().data ?? [];
  // A person has a separate member id in each profile.
  const memberCount = new Set(families.flatMap(({ members }) => listOtherMemberNames(members)))
    .size;
  return (
    <ListGroup title="Family" hasIcons>
      <ListRow
        icon="cloud"
        label="Sync"
        value={syncLabel}
        onPress={() => router.navigate('/settings/sync')}
      />
      <ListRow
        icon="people"
        label="Shared members"
        value={memberCount > 0 ? formatNumber(memberCount) : undefined}
        onPress={() => router.navigate('/settings/members')}
      />
      <ListRow
        icon="gift"
        label="Purchases"
        onPress={() => router.navigate('/settings/purchases')}
      />
    </ListGroup>
  );
}
