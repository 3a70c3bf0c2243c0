import { router } from 'expo-router';

import { formatCount, isolateText } from '@/domain/formatting';
import type { ProfileSummary } from '@/domain/views';
import { useDeleteProfile } from '@/hooks/useProfileMutations';

import { describeError } from './describeError';
import { useConfirmSheet } from './sheets/useConfirmSheet';
import { showToast } from './toast';

function describeDeletion({ role, isShared, wordCount }: ProfileSummary): string {
  const content =
    wordCount === 0
      ? 'the profile and any recordings'
      : `${formatCount(wordCount, 'word')} with every recording and photo`;
  if (role !== 'owner') {
    return `This removes ${content} from this phone. The person who shared it keeps theirs.`;
  }
  return `This deletes ${content}${isShared ? ', for the whole family' : ''}. It can’t be undone.`;
}

/** Returns a function that asks, deletes the profile and returns to the Children tab. */
export function useProfileDeletion(): (
  profile: ProfileSummary,
  onDeleted?: () => void,
) => Promise<void> {
  const confirm = useConfirmSheet();
  const { mutateAsync: deleteProfile } = useDeleteProfile();
  return async (profile, onDeleted) => {
    const name = isolateText(profile.name);
    const isConfirmed = await confirm({
      title: `Delete ${name}’s journal?`,
      message: describeDeletion(profile),
      confirmLabel: 'Delete journal',
    });
    if (!isConfirmed) return;
    try {
      await deleteProfile(profile.id);
    } catch (error) {
      const fallback = 'The journal couldn’t be deleted. Please try again.';
      return showToast(describeError(error, fallback), { tone: 'error' });
    }
    onDeleted?.();
    router.dismissTo('/');
    showToast(`${name}’s journal was deleted`);
  };
}
