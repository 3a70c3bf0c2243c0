import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { PlaybackController, PlaybackState } from '@/audio/playbackController';

import { useApplication } from './useApplication';

/** The controller never changes, so its users do not re-render during playback. */
export function usePlayback(): PlaybackController {
  return useApplication().playback;
}

/** Re-renders only when the selected value changes, so select a primitive. */
export function usePlaybackState<Value>(selector: (state: PlaybackState) => Value): Value {
  return useStore(usePlayback().store, selector);
}

export function useActiveItemId(): string | null {
  return usePlaybackState(({ item }) => item?.id ?? null);
}

/** True while the item is playing or paused. */
export function useIsActiveItem(itemId: string): boolean {
  return usePlaybackState(({ item }) => item?.id === itemId);
}

export function useIsItemPlaying(itemId: string): boolean {
  return usePlaybackState(({ item, isPlaying }) => item?.id === itemId && isPlaying);
}

/** Returns the position after the trim start; 0 for an inactive item. */
export function useItemPositionMs(itemId: string | undefined): number {
  return usePlaybackState(({ item, positionMs }) => (item && item.id === itemId ? positionMs : 0));
}

export function useIsSequencePlaying(sequenceId: string): boolean {
  return usePlaybackState((state) => state.sequenceId === sequenceId && state.isPlaying);
}

/** For a player in a sheet, which closes without a change of route. */
export function useStopPlaybackOnUnmount(itemId: string): void {
  const playback = usePlayback();
  useEffect(
    () => () => {
      if (playback.store.getState().item?.id === itemId) playback.stop();
    },
    [playback, itemId],
  );
}
