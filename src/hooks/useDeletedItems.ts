import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { DeletedItem } from '@/domain/views';
import { listDeletedItems, restoreVersion, restoreWord } from '@/storage/deletion';
import { purgeDeletedItem } from '@/storage/purge';

import { useJournalMutation, useJournalQuery } from './journalQueries';

export function useDeletedItems(): UseQueryResult<DeletedItem[]> {
  return useJournalQuery(['deletedItems'], listDeletedItems);
}

export function useRestoreDeletedItem(): UseMutationResult<void, Error, DeletedItem> {
  return useJournalMutation((journal, { entity, id }) =>
    (entity === 'word' ? restoreWord : restoreVersion)(journal, id),
  );
}

export function usePurgeDeletedItem(): UseMutationResult<void, Error, DeletedItem> {
  return useJournalMutation((journal, item) => purgeDeletedItem(journal, item));
}
