import { useConfirmSheet } from '@/components/sheets/useConfirmSheet';
import { showErrorToast, showToast } from '@/components/toast';
import type { Draft } from '@/domain/types';
import { useDiscardDraft } from '@/hooks/useDrafts';
import { usePlayback } from '@/hooks/usePlayback';

/** Returns a function that asks, discards the draft, and resolves with whether it is gone. */
export function useDiscardConfirmation(): (draft: Draft) => Promise<boolean> {
  const confirm = useConfirmSheet();
  const playback = usePlayback();
  const discardDraft = useDiscardDraft();
  return async (draft) => {
    const isConfirmed = await confirm({
      title: 'Discard this recording?',
      message: 'It isn’t part of any word, so it will be gone for good.',
      confirmLabel: 'Discard recording',
    });
    if (!isConfirmed) return false;
    playback.stop();
    try {
      await discardDraft.mutateAsync(draft.id);
    } catch (error) {
      showErrorToast(error);
      return false;
    }
    showToast('Recording discarded');
    return true;
  };
}
