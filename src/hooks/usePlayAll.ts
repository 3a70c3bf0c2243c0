import type { PlaybackItem } from '@/audio/playbackController';
import { listWords, type WordCursor } from '@/storage/wordQueries';
import { useJournalMutation } from './journalQueries';
import { useIsSequencePlaying, usePlayback } from './usePlayback';
import type { WordFilter } from './useWordList';

const PLAY_ALL_SEQUENCE_ID = 'playAll';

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
