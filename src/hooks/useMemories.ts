import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Anniversary, Memory } from '@/domain/memoryViews';
import { listAnniversaries, listMemories } from '@/storage/memoryQueries';

import { JOURNAL_QUERY_KEY, useJournalQuery } from './journalQueries';
import { useApplication } from './useApplication';
import { useToday } from './useToday';

const PAGE_SIZE = 30;

/** Today's memories of every child, a page at a time. */
export function useMemories(): UseInfiniteQueryResult<Memory[]> {
  const { journal } = useApplication();
  const today = useToday();
  return useInfiniteQuery({
    queryKey: [JOURNAL_QUERY_KEY, 'memories', today],
    queryFn: ({ pageParam }) =>
      listMemories(journal, { today, after: pageParam, limit: PAGE_SIZE }),
    initialPageParam: null as Memory | null,
    getNextPageParam: (page) => page[PAGE_SIZE - 1],
    select: ({ pages }) => pages.flat(),
  });
}

export function useFirstMemory(profileId: string): Memory | undefined {
  const today = useToday();
  return useJournalQuery(['firstMemory', profileId, today], (journal) =>
    listMemories(journal, { today, profileId, limit: 1 }),
  ).data?.[0];
}

/** The list has one entry, or none when the journal has no words. */
export function useNextAnniversary(): UseQueryResult<Anniversary[]> {
  const today = useToday();
  return useJournalQuery(['nextAnniversary', today], (journal) =>
    listAnniversaries(journal, today, 1),
  );
}
