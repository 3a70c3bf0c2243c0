import { router } from 'expo-router';

import { formatCount, isolateText } from '@/domain/formatting';
import type { ProfileSummary } from '@/domain/views';
import { useDraftCounter } from '@/hooks/useDrafts';
import { useDeleteProfile } from '@/hooks/useProfileMutations';
import { useSyncStatusReader } from '@/hooks/useSync';
import type { ProfileSyncStatus } from '@/sync/SyncStatus';

import { useConfirmSheet } from './sheets/useConfirmSheet';
import { showFailureToast, showToast } from './toast';

/** The states in which a deletion reaches the server, now or once sync resumes. */
const SYNCED_STATES: ProfileSyncStatus['state'][] = ['active', 'lapsed', 'disconnected'];

function describeDeletion(
  { role, isShared, wordCount }: ProfileSummary,
  syncStatus: ProfileSyncStatus | undefined,
  draftCount: number,
): string {
  const content =
    wordCount === 0
      ? 'the journal and any recordings'
      : `${formatCount(wordCount, 'word')} with every recording and photo`;
  if (role !== 'owner') {
    const otherCopies =
      syncStatus?.state === 'deleted'
        ? 'It may be the last copy.'
        : 'The person who shared it keeps theirs.';
    const unsentChanges = syncStatus?.waitingCount
      ? ` Your changes to ${formatCount(syncStatus.waitingCount, 'word')} never reached them, and will be lost.`
      : '';
    const drafts = draftCount
      ? ` ${formatCount(draftCount, 'recording to name is', 'recordings to name are')} only on this phone. Export the journal first to keep ${draftCount === 1 ? 'it' : 'them'}.`
      : '';
    return `This removes ${content} from this phone. ${otherCopies}${unsentChanges}${drafts}`;
  }
  if (!syncStatus || !SYNCED_STATES.includes(syncStatus.state))
    return `This deletes ${content}. It can’t be undone.`;
  return `This deletes ${content}, from your backup and from every phone${isShared ? ' in the family' : ''}. It can’t be undone.`;
}

/** Returns a function that asks, deletes the profile and returns to the Children tab. */
export function useProfileDeletion(): (
  profile: ProfileSummary,
  onDeleted?: () => void,
) => Promise<void> {
  const confirm = useConfirmSheet();
  const readSyncStatus = useSyncStatusReader();
  const countDrafts = useDraftCounter();
  const { mutateAsync: deleteProfile } = useDeleteProfile();
  return async (profile, onDeleted) => {
    const name = isolateText(profile.name);
    const isOwner = profile.role === 'owner';
    const syncStatus = readSyncStatus().profiles.find(({ profileId }) => profileId === profile.id);
    // Without the count the deletion is still offered, and reports its own failure.
    const draftCount = isOwner ? 0 : await countDrafts(profile.id).catch(() => 0);
    const isConfirmed = await confirm({
      title: isOwner ? `Delete ${name}’s journal?` : `Remove your copy of ${name}’s journal?`,
      message: describeDeletion(profile, syncStatus, draftCount),
      confirmLabel: isOwner ? 'Delete journal' : 'Remove copy',
    });
    if (!isConfirmed) return;
    try {
      await deleteProfile(profile.id);
    } catch (error) {
      const fallback = 'The journal couldn’t be deleted. Please try again.';
      return showFailureToast(error, fallback);
    }
    onDeleted?.();
    router.dismissTo('/');
    showToast(`${name}’s journal was ${isOwner ? 'deleted' : 'removed from this phone'}`);
  };
}
