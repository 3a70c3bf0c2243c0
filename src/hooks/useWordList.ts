import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import type { PlaybackItem } from '@/audio/playbackController';
import type { WordSummary } from '@/domain/views';
import { listWords, type WordCursor, type WordQuery } from '@/storage/wordQueries';

import { JOURNAL_QUERY_KEY, useJournalMutation } from './journalQueries';
import { useApplication } from './useApplication';
import { useIsSequencePlaying, usePlayback } from './usePlayback';

// The first page only has to fill the screen. Later ones are larger, since a write rereads each.
const LATER_PAGE_SIZE = 200;

const PLAY_ALL_SEQUENCE_ID = 'playAll';

export type WordFilter = Pick<WordQuery, 'profileId' | 'sort' | 'search'>;

export interface WordList {
  /** The loaded pages' words. While a new filter loads, the previous filter's. */
  data: WordSummary[] | undefined;
  isError: boolean;
  refetch(): unknown;
  loadNextPage(): void;
}

export function useWordList(filter: WordFilter): WordList {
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

export function useIsPlayingAll(): boolean {
  return useIsSequencePlaying(PLAY_ALL_SEQUENCE_ID);
}

interface PlayAll {
  isPlaying: boolean;
  /** Plays the recordings of all words that match the filter. False when there are none. */
  play(): Promise<boolean>;
  stop(): void;
}

export function usePlayAll(filter: WordFilter): PlayAll {
  const playback = usePlayback();
  const { mutateAsync } = useJournalMutation(async (journal) => {
    let cursor: WordCursor | null | undefined;
    async function loadItems(): Promise<PlaybackItem[]> {
      if (cursor === null) return [];
      const page = await listWords(journal, { ...filter, hasAudio: true, cursor });
      cursor = page.nextCursor;
      return page.words.flatMap(({ id, audio }) => (audio ? [{ id, audio }] : []));
    }
    const items = await loadItems();
    if (items.length > 0) playback.playSequence(PLAY_ALL_SEQUENCE_ID, items, loadItems);
    return items.length > 0;
  });
  return {
    isPlaying: useIsPlayingAll(),
    play: mutateAsync,
    stop: playback.stop,
  };
}
