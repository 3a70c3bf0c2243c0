import type { UseQueryResult } from '@tanstack/react-query';

import type { Draft } from '@/domain/types';
import type { HistoryEntry, ProfileSummary } from '@/domain/views';
import { getDraft } from '@/storage/drafts';
import { listHistory } from '@/storage/history';
import type { Journal } from '@/storage/Journal';
import { getProfile } from '@/storage/profileQueries';
import {
  getVersionContext,
  getWordContext,
  type VersionContext,
  type WordContext,
} from '@/storage/wordContext';

import { useJournalQuery } from './journalQueries';

export function useWordContext(wordId: string): UseQueryResult<WordContext | null> {
  return useJournalQuery(['word', wordId], (journal) => getWordContext(journal, wordId));
}

export function useVersionContext(versionId: string): UseQueryResult<VersionContext | null> {
  return useJournalQuery(['version', versionId], (journal) =>
    getVersionContext(journal, versionId),
  );
}

export function useWordHistory(wordId: string): UseQueryResult<HistoryEntry[]> {
  return useJournalQuery(['history', wordId], (journal) => listHistory(journal, wordId));
}

/** Another profile's draft is ignored, because saving would move it out of that profile. */
async function findProfileDraft(
  journal: Journal,
  profileId: string,
  draftId?: string,
): Promise<Draft | null> {
  const draft = draftId ? await getDraft(journal, draftId) : null;
  return draft?.profileId === profileId ? draft : null;
}

export function useNewWordContext(
  profileId: string,
  draftId?: string,
): UseQueryResult<{ profile: ProfileSummary; draft: Draft | null } | null> {
  return useJournalQuery(['newWord', profileId, draftId], async (journal) => {
    const profile = await getProfile(journal, profileId);
    return profile && { profile, draft: await findProfileDraft(journal, profileId, draftId) };
  });
}

export function useNewVersionContext(
  wordId: string,
  draftId?: string,
): UseQueryResult<(WordContext & { draft: Draft | null }) | null> {
  return useJournalQuery(['newVersion', wordId, draftId], async (journal) => {
    const context = await getWordContext(journal, wordId);
    return (
      context && { ...context, draft: await findProfileDraft(journal, context.profile.id, draftId) }
    );
  });
}
