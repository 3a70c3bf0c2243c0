import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import type { WordSummary } from '@/domain/views';
import { listWords, type WordCursor, type WordQuery } from '@/storage/wordQueries';

import { JOURNAL_QUERY_KEY } from './journalQueries';
import { useApplication } from './useApplication';

// The first page only has to fill the screen. Later ones are larger, since a write rereads each.
const LATER_PAGE_SIZE = 200;

export type WordFilter = Pick<WordQuery, 'profileId' | 'sort' | 'search'>;

export interface WordListQuery {
  /** The loaded pages' words. While a new filter loads, the previous filter's. */
  data: WordSummary[] | undefined;
  isError: boolean;
  refetch(): unknown;
  loadNextPage(): void;
}

export function useWordList(filter: WordFilter): WordListQuery {
  const { journal } = useApplication();
  const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [JOURNAL_QUERY_KEY, 'words', filter],
    queryFn: ({ pageParam: cursor }) =>
      listWords(journal, { ...filter, cursor, pageSize: cursor ? LATER_PAGE_SIZE : undefined }),
    initialPageParam: null as WordCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
  const words = useMemo(() => data?.pages.flatMap((page) => page.words), [data]);

  // The request is state, because a write cancels a page that is loading.
  const lastWordId = words?.at(-1)?.id;
  const [reachedWordId, setReachedWordId] = useState<string>();
  const shouldLoadPage = hasNextPage && !isFetching && !isError && reachedWordId === lastWordId;
  useEffect(() => {
    if (shouldLoadPage) void fetchNextPage();
  }, [shouldLoadPage, fetchNextPage]);

  return {
    data: words,
    isError,
    refetch,
    loadNextPage: () => setReachedWordId(lastWordId),
  };
}
