import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { Draft, Recording } from '@/domain/types';
import { discardDraft, getDraft, listDrafts, updateDraft } from '@/storage/drafts';

import { useJournalMutation, useJournalQuery } from './journalQueries';
import { useApplication } from './useApplication';

export function useDrafts(profileId: string): UseQueryResult<Draft[]> {
  return useJournalQuery(['drafts', profileId], (journal) => listDrafts(journal, profileId));
}

/** For an event handler, which needs the count once and no subscription. */
export function useDraftCounter(): (profileId: string) => Promise<number> {
  const { journal } = useApplication();
  return async (profileId) => (await listDrafts(journal, profileId)).length;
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
