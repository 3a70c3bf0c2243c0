import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, type RefObject } from 'react';

import type { WordSummary } from '@/domain/views';
import { useIsPlayingAll } from '@/hooks/usePlayAll';
import { useActiveItemId } from '@/hooks/usePlayback';
import { type WordListQuery } from '@/hooks/useWordList';

interface Props {
  wordList: WordListQuery;
  listRef: RefObject<FlashListRef<WordSummary> | null>;
}

function scrollToRow(list: FlashListRef<WordSummary>, index: number): void {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  if (index < startIndex || index > endIndex) {
    void list.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  } else if (index >= endIndex - 1) {
    // The last two visible rows have no space for the player. `scrollToIndex` would not help the
    // final row, because it never scrolls into the list's footer.
    const rowOffset = list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0);
    list.scrollToOffset({ offset: rowOffset - list.getWindowSize().height / 3, animated: true });
  }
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
    if (listRef.current && index !== null && index !== -1) scrollToRow(listRef.current, index);
  }, [index, listRef]);

  return null;
}
