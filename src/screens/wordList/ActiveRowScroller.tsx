import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, type RefObject } from 'react';

import type { WordSummary } from '@/domain/views';
import { useActiveItemId } from '@/hooks/usePlayback';
import { useIsPlayingAll, type WordList } from '@/hooks/useWordList';

interface Props {
  wordList: WordList;
  listRef: RefObject<FlashListRef<WordSummary> | null>;
}

/** Brings the playing row into view. It is a component so that the list does not re-render. */
export function ActiveRowScroller({ wordList, listRef }: Props): null {
  const itemId = useActiveItemId();
  const isPlayingAll = useIsPlayingAll();
  const words = wordList.data;
  const index = words && itemId ? words.findIndex((word) => word.id === itemId) : null;
  const loadNextPage = useEffectEvent(wordList.loadNextPage);

  // Play all reads its own pages, and can be ahead of the list's.
  useEffect(() => {
    if (isPlayingAll && index === -1) loadNextPage();
  }, [isPlayingAll, index, words]);

  useEffect(() => {
    const list = listRef.current;
    if (!list || index === null || index === -1) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    // The last two visible rows have no room below them for the player.
    if (index >= startIndex && index < endIndex - 1) return;
    void list.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  }, [index, listRef]);

  return null;
}
