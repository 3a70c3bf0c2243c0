import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import type { PlaybackFailureReason } from '@/audio/playbackController';
import { usePlayback, usePlaybackState } from '@/hooks/usePlayback';

import { showToast } from '../toast';

const FAILURE_MESSAGES: Record<PlaybackFailureReason, string> = {
  downloading: 'This recording hasn’t reached this phone yet. Stay online and try again soon.',
  missing: 'This recording’s file isn’t on this phone. Restore a backup, or record it again.',
  unplayable: 'This recording couldn’t be played. If you’re on a call, try again afterwards.',
};

/** Stops playback when the screen changes, and says why a recording did not play. */
export function PlaybackObserver(): null {
  const playback = usePlayback();
  const pathname = usePathname();
  const failure = usePlaybackState((state) => state.failure);

  useEffect(() => () => playback.stop(), [playback, pathname]);

  useEffect(() => {
    if (!failure) return;
    const tone = failure.reason === 'downloading' ? 'info' : 'error';
    showToast(FAILURE_MESSAGES[failure.reason], { tone });
  }, [failure]);

  return null;
}
