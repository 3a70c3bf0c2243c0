import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, type RefObject } from 'react';

import type { WordSummary } from '@/domain/views';
import { usePlaybackState } from '@/hooks/usePlayback';
import { PLAY_ALL_SEQUENCE_ID, type WordList } from '@/hooks/useWordList';

interface Props {
  wordList: WordList;
  listRef: RefObject<FlashListRef<WordSummary> | null>;
}

/** Keeps Play all's current row in view. It is a component so that the list does not re-render. */
export function PlayAllScroller({ wordList, listRef }: Props): null {
  const wordId = usePlaybackState(({ sequenceId, item }) =>
    sequenceId === PLAY_ALL_SEQUENCE_ID ? item?.id : undefined,
  );
  const words = wordList.data;
  const index = wordId && words ? words.findIndex((word) => word.id === wordId) : null;
  const loadNextPage = useEffectEvent(wordList.loadNextPage);

  useEffect(() => {
    if (index === -1) loadNextPage();
  }, [index, words]);

  useEffect(() => {
    if (index === null || index === -1) return;
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.4, animated: true });
  }, [index, listRef]);

  return null;
}
