import { useMutation } from '@tanstack/react-query';
import { useConfirmSheet } from '@/components/sheets/useConfirmSheet';
import { showErrorToast, showToast } from '@/components/toast';
import { DELETED_RETENTION_DAYS, FREE_WORD_COUNT } from '@/domain/limits';
import { usePaywall } from '@/hooks/usePaywall';
import { useWordActions } from '@/hooks/useWordActions';

const RETENTION_MESSAGE = `It stays in Recently deleted for ${DELETED_RETENTION_DAYS} days, with its recordings.`;
const LIMIT_MESSAGE = `Bringing it back needs Unlimited words while ${FREE_WORD_COUNT} others are saved.`;

interface DeletionRequest {
  wordId: string;
  profileId: string;
  title: string;
  reason?: string;
}

/** Returns a function that asks, deletes the word, calls `onDeleted` and offers Undo. */
export function useDeleteWord(onDeleted: () => void): (request: DeletionRequest) => Promise<void> {
  const { checkCanAddWord, deleteWord, restoreWord } = useWordActions();
  const confirm = useConfirmSheet();
  const { runWithinLimits } = usePaywall();
  const deletion = useMutation({ mutationFn: (wordId: string) => deleteWord(wordId) });

  function undoDeletion(wordId: string): void {
    runWithinLimits(() => restoreWord(wordId)).catch(showErrorToast);
  }

  return async ({ wordId, profileId, title, reason }) => {
    const isAtLimit = await checkCanAddWord(profileId).then(
      () => false,
      () => true,
    );
    const message = [reason, RETENTION_MESSAGE, isAtLimit && LIMIT_MESSAGE]
      .filter(Boolean)
      .join(' ');
    if (!(await confirm({ title, message, confirmLabel: 'Delete word' }))) return;
    deletion.mutate(wordId, {
      onError: showErrorToast,
      onSuccess() {
        showToast('Word deleted', {
          action: { label: 'Undo', onPress: () => undoDeletion(wordId) },
        });
        onDeleted();
      },
    });
  };
}
