import { createAudioPlayer, type AudioPlayer, type AudioStatus } from 'expo-audio';

import { setAudioMode } from './audioMode';
import type { Player, PlayerStatus } from './Player';

const LOAD_TIMEOUT_MS = 10_000;

function replaceSource(nativePlayer: AudioPlayer, uri: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const settlePromise = (error?: string): void => {
      clearTimeout(timeout);
      subscription.remove();
      if (error) reject(new Error(`Loading ${uri} failed: ${error}`));
      else resolve();
    };
    const timeout = setTimeout(
      () => settlePromise(`timeout of ${LOAD_TIMEOUT_MS} ms`),
      LOAD_TIMEOUT_MS,
    );
    const subscription = nativePlayer.addListener('playbackStatusUpdate', ({ error }) => {
      if (error) settlePromise(error);
      // An event can describe the previous file, but the property is current.
      else if (nativePlayer.isLoaded) settlePromise();
    });
    nativePlayer.replace({ uri });
  });
}

export function createExpoPlayer(): Player {
  let sharedPlayer: AudioPlayer | undefined;
  let isAudioModeSet = false;
  let isPlayRequested = false;
  let outcome: PlayerStatus['outcome'] = null;

  function handleStatus({ playing, didJustFinish, error }: AudioStatus): void {
    if (!isPlayRequested) {
      // The module resumes by itself after a call and on returning to the foreground.
      if (playing) sharedPlayer?.pause();
    } else if (error) outcome = 'failed';
    else if (didJustFinish) outcome = 'finished';
  }

  function getNativePlayer(): AudioPlayer {
    if (!sharedPlayer) {
      // Otherwise iOS deactivates the session 100 ms after a pause, which would cut a retake.
      sharedPlayer = createAudioPlayer(null, { keepAudioSessionActive: true });
      sharedPlayer.addListener('playbackStatusUpdate', handleStatus);
    }
    return sharedPlayer;
  }

  function pause(): void {
    isPlayRequested = false;
    sharedPlayer?.pause();
  }

  return {
    async load(uri) {
      pause();
      outcome = null;
      if (!isAudioModeSet) await setAudioMode('playback');
      isAudioModeSet = true;
      const nativePlayer = getNativePlayer();
      await replaceSource(nativePlayer, uri);
      return { durationMs: Math.round(nativePlayer.duration * 1000) };
    },
    async seek(positionMs) {
      // iOS defaults to an unlimited tolerance, which could miss a trim start.
      await getNativePlayer().seekTo(positionMs / 1000, 0, 0);
      outcome = null;
    },
    play() {
      isPlayRequested = true;
      getNativePlayer().play();
    },
    pause,
    getStatus() {
      const { playing, currentTime } = getNativePlayer().currentStatus;
      return { isPlaying: playing, positionMs: Math.round(currentTime * 1000), outcome };
    },
  };
}
