import type { UseQueryResult } from '@tanstack/react-query';

import type { HistoryEntry } from '@/domain/views';
import { listHistory } from '@/storage/history';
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
