import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { Draft, Recording } from '@/domain/types';
import { discardDraft, getDraft, listDrafts, updateDraft } from '@/storage/drafts';

import { useJournalMutation, useJournalQuery } from './journalQueries';

export function useDrafts(profileId: string): UseQueryResult<Draft[]> {
  return useJournalQuery(['drafts', profileId], (journal) => listDrafts(journal, profileId));
}

/** The data is null without `draftId`, and once the draft is named, retaken or discarded. */
export function useDraft(draftId: string | undefined): UseQueryResult<Draft | null> {
  return useJournalQuery(['draft', draftId], async (journal) =>
    draftId ? getDraft(journal, draftId) : null,
  );
}

export function useUpdateDraft(): UseMutationResult<void, Error, Recording> {
  return useJournalMutation(updateDraft);
}

export function useDiscardDraft(): UseMutationResult<void, Error, string> {
  return useJournalMutation(discardDraft);
}
