import {
  QueryClient,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Journal } from '@/storage/Journal';

import { useApplication } from './useApplication';

/** Queries whose key starts with this are read again after every database write. */
export const JOURNAL_QUERY_KEY = 'journal';

export function createQueryClient(): QueryClient {
  // The data is local: it needs no network, and reading it again is cheaper than showing it stale.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Refreshes journal queries after writes, one refresh at a time. Returns the unsubscriber. */
export function subscribeToJournalWrites(journal: Journal, queryClient: QueryClient): () => void {
  let isRefreshing = false;
  let isStale = false;
  return journal.database.subscribe(async () => {
    isStale = true;
    if (isRefreshing) return;
    isRefreshing = true;
    while (isStale) {
      isStale = false;
      const filters = { queryKey: [JOURNAL_QUERY_KEY] };
      // Invalidation alone would keep a first read that started before the write.
      await queryClient.cancelQueries(filters);
      await queryClient.invalidateQueries(filters);
    }
    isRefreshing = false;
  });
}

export function useJournalQuery<Data>(
  key: readonly unknown[],
  read: (journal: Journal) => Promise<Data>,
): UseQueryResult<Data> {
  const { journal } = useApplication();
  return useQuery({ queryKey: [JOURNAL_QUERY_KEY, ...key], queryFn: () => read(journal) });
}

export function useJournalMutation<Variables = void, Result = void>(
  write: (journal: Journal, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const { journal } = useApplication();
  return useMutation({ mutationFn: (variables) => write(journal, variables) });
}
