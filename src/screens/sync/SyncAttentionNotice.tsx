import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { useSyncStatus } from '@/hooks/useSync';
import type { SyncStatus } from '@/sync/SyncStatus';

import { AccountNotices } from './AccountNotices';
import { hasBlockedChanges } from './describeSyncStatus';

function isBlocked(status: SyncStatus): boolean {
  return status.phase === 'disconnected' || hasBlockedChanges(status);
}

/** Tells a parent who does not open Settings that sync cannot continue without them. */
export function SyncAttentionNotice(): ReactNode {
  if (!useSyncStatus(isBlocked)) return <AccountNotices />;
  return (
    <Notice
      tone="warning"
      icon="cloudOff"
      title="Sync needs your attention"
      message="Some words aren’t being backed up or shared. They’re safe on this phone."
      action={{ label: 'Open Sync', onPress: () => router.navigate('/settings/sync') }}
    />
  );
}
