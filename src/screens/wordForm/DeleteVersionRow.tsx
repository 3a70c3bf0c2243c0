import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { showErrorToast, showToast } from '@/components/toast';
import { JournalError } from '@/domain/JournalError';
import type { Version } from '@/domain/types';

import { useWordActions } from '@/hooks/useWordActions';
import { useCloseForm } from './EntryForm';
import { useDeleteWord } from './useDeleteWord';

// The version's form and, beneath it, the details of its word.
const WORD_SCREEN_COUNT = 2;

export function DeleteVersionRow({ version }: { version: Version }): ReactNode {
  const closeForm = useCloseForm();
  const { deleteVersion, restoreVersion } = useWordActions();
  const requestWordDeletion = useDeleteWord(() =>
    closeForm(() => router.dismiss(WORD_SCREEN_COUNT)),
  );
  const undoDeletion = (): void => void restoreVersion(version.id).catch(showErrorToast);

  const deletion = useMutation({
    mutationFn: () => deleteVersion(version.id),
    onSuccess() {
      showToast('Version deleted', { action: { label: 'Undo', onPress: undoDeletion } });
      closeForm();
    },
    onError(error) {
      if (!(error instanceof JournalError && error.code === 'lastVersion'))
        return showErrorToast(error);
      void requestWordDeletion({
        wordId: version.wordId,
        profileId: version.profileId,
        title: 'This is the only version',
        reason: 'A word needs at least one, but you can delete the whole word.',
      });
    },
  });

  return (
    <ListGroup>
      <ListRow
        label="Delete version"
        icon="trash"
        tone="destructive"
        isBusy={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
    </ListGroup>
  );
}
