import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useConfirmSheet } from '@/components/sheets/useConfirmSheet';
import { showErrorToast, showToast } from '@/components/toast';
import { formatCount } from '@/domain/formatting';
import { useSyncMutation, useSyncStatusReader } from '@/hooks/useSync';
import type { SyncStatus } from '@/sync/SyncStatus';

/** Warns only of what the deletion cannot download first. */
function describeCloudDeletion({ phase, profiles }: SyncStatus): string {
  const message =
    'This deletes your backup and stops sharing. What’s on this phone stays, and so do the copies on your family’s phones. It can’t be undone.';
  const ownedProfiles = profiles.filter(({ role }) => role === 'owner');
  const incomingFileCount = ownedProfiles.reduce(
    (total, profile) => total + profile.incomingFileCount,
    0,
  );
  // A phone that is up to date only waits for files that the server lacks too.
  if (incomingFileCount > 0 && (phase === 'lapsed' || phase === 'upToDate')) {
    const files = formatCount(
      incomingFileCount,
      'recording or photo hasn’t',
      'recordings and photos haven’t',
    );
    return `${message}\n\n${files} reached this phone yet, and never would.`;
  }
  const hasUnsyncedProfile = ownedProfiles.some(
    ({ state }) => state === 'awaitingConsent' || state === 'keptLocal',
  );
  return phase === 'lapsed' || hasUnsyncedProfile
    ? `${message}\n\nThis phone may be behind. Words that are only in the backup would be lost.`
    : `${message}\n\nAnything that’s only in the backup is saved to this phone first.`;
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
