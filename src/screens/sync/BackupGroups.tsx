import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useConfirmSheet } from '@/components/sheets/useConfirmSheet';
import { showErrorToast, showToast } from '@/components/toast';
import { formatCount } from '@/domain/formatting';
import { useSyncMutation, useSyncStatusReader } from '@/hooks/useSync';
import type { SyncStatus } from '@/sync/SyncStatus';

function describeCloudDeletion({ phase, profiles }: SyncStatus): string {
  const message =
    'This deletes your backup and stops sharing. What’s on this phone stays, and so do the copies on your family’s phones. It can’t be undone.';
  const incomingFileCount = profiles
    .filter(({ role }) => role === 'owner')
    .reduce((total, profile) => total + profile.incomingFileCount, 0);
  if (incomingFileCount > 0) {
    const files = formatCount(
      incomingFileCount,
      'recording or photo hasn’t',
      'recordings and photos haven’t',
    );
    return `${message}\n\n${files} reached this phone yet, and never would.`;
  }
  return phase === 'upToDate'
    ? message
    : `${message}\n\nThis phone may be behind. Words that are only in the backup would be lost.`;
}

/** What the owner of a connected or lapsed account can manage. */
export function BackupGroups(): ReactNode {
  const confirm = useConfirmSheet();
  const readStatus = useSyncStatusReader();
  // This component unmounts with the account, so a callback of `mutate` would not run.
  const deletion = useSyncMutation(async (sync) => {
    await sync.deleteCloudData();
    showToast('Your cloud data was deleted');
  }, showErrorToast);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete your cloud data?',
      message: describeCloudDeletion(readStatus()),
      confirmLabel: 'Delete cloud data',
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <>
      <ListGroup title="Your backup" hasIcons>
        <ListRow
          icon="key"
          label="Recovery code"
          onPress={() => router.navigate('/settings/recovery-code')}
        />
        <ListRow
          icon="phone"
          label="Connected phones"
          onPress={() => router.navigate('/settings/phones')}
        />
      </ListGroup>
      <ListGroup footer="Your words stay on this phone. This doesn’t cancel your subscription.">
        <ListRow
          icon="trash"
          label="Delete my cloud data"
          tone="destructive"
          isBusy={deletion.isPending}
          onPress={() => void confirmDeletion()}
        />
      </ListGroup>
    </>
  );
}
