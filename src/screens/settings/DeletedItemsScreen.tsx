import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ListScreen } from '@/components/ListScreen';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useConfirmSheet } from '@/components/sheets/useConfirmSheet';
import { showErrorToast, showToast } from '@/components/toast';
import { DELETED_RETENTION_DAYS } from '@/domain/limits';
import type { DeletedItem } from '@/domain/views';
import {
  useDeletedItems,
  usePurgeDeletedItem,
  useRestoreDeletedItem,
} from '@/hooks/useDeletedItems';
import { usePaywall } from '@/hooks/usePaywall';
import { usePlayback } from '@/hooks/usePlayback';
import { useProfiles } from '@/hooks/useProfiles';

import { DeletedItemCard } from './DeletedItemCard';

const TITLE = 'Recently deleted';

const renderFrame = (content: ReactNode): ReactNode => <Screen title={TITLE}>{content}</Screen>;

function DeletedItemList({ items }: { items: DeletedItem[] }): ReactNode {
  const profiles = useProfiles().data;
  const playback = usePlayback();
  const confirm = useConfirmSheet();
  const { runWithinLimits } = usePaywall();
  const restoreMutation = useRestoreDeletedItem();
  const purgeMutation = usePurgeDeletedItem();

  // Both actions remove the card, and with it the only control of its recording.
  function restoreItem(item: DeletedItem): void {
    playback.stop();
    runWithinLimits(async () => {
      await restoreMutation.mutateAsync(item);
      showToast(`Restored “${item.childForm}”`);
    }).catch(showErrorToast);
  }

  async function purgeItem(item: DeletedItem): Promise<void> {
    playback.stop();
    const isConfirmed = await confirm({
      title: `Delete “${item.childForm}” for good?`,
      message:
        item.entity === 'word'
          ? 'Its versions, recordings and photo go with it. This can’t be undone.'
          : 'This version and its recording can’t be brought back.',
      confirmLabel: 'Delete for good',
    });
    if (isConfirmed) purgeMutation.mutate(item, { onError: showErrorToast });
  }

  function renderItem({ item }: { item: DeletedItem }): ReactElement | null {
    const profile = profiles?.find(({ id }) => id === item.profileId);
    if (!profile) return null;
    return (
      <DeletedItemCard item={item} profile={profile} onRestore={restoreItem} onPurge={purgeItem} />
    );
  }

  return (
    <ListScreen
      title={TITLE}
      subtitle={`Kept for ${DELETED_RETENTION_DAYS} days, then deleted for good.`}
      list={{ data: profiles ? items : [], renderItem, keyExtractor: ({ id }) => id }}
    />
  );
}

export function DeletedItemsScreen(): ReactNode {
  return (
    <QueryState query={useDeletedItems()} renderFrame={renderFrame}>
      {(items) =>
        items.length > 0 ? (
          <DeletedItemList items={items} />
        ) : (
          renderFrame(
            <EmptyState
              icon="trash"
              title="Nothing here"
              message={`Words and versions you delete stay here for ${DELETED_RETENTION_DAYS} days, in case you change your mind.`}
            />,
          )
        )
      }
    </QueryState>
  );
}
