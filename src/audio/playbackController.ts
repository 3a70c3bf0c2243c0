import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Recording } from '@/domain/types';
import type { Services } from '@/services/Services';
import type { Journal } from '@/storage/Journal';
import { isAwaitingDownload } from '@/storage/mediaDownloads';
import { getMediaUri } from '@/storage/mediaFiles';

import { hasSameTrim } from './trimRange';

const POLL_INTERVAL_MS = 40;
/** Polls without sound after which the system, not a seek, is taken to have paused playback. */
const MAX_SILENT_POLL_COUNT = 25;
/** Several unplayable items in a row mean that the player is unavailable, as during a call. */
const MAX_UNPLAYABLE_COUNT = 3;
/** A position this close to the end resumes from the start. */
const END_MARGIN_MS = 100;

export interface PlaybackItem {
  /** Identifies the control that plays it; unique on its screen. */
  id: string;
  /** History identifies a replaced recording only by its media id. */
  audio: Pick<Recording, 'mediaId'> & Partial<Recording>;
}

export type PlaybackFailureReason = 'missing' | 'downloading' | 'unplayable';

export interface PlaybackState {
  /** The item that is playing or paused. */
  item: PlaybackItem | null;
  sequenceId: string | null;
  isPlaying: boolean;
  /** Relative to the trim start. */
  positionMs: number;
  /** The duration of the loaded file; 0 until it has loaded. */
  fileDurationMs: number;
  /** A new object for each failure. */
  failure: { reason: PlaybackFailureReason } | null;
}

export interface PlaybackController {
  store: StoreApi<PlaybackState>;
  /** Plays `item`, or pauses or resumes it when it is the active one. */
  toggle(item: PlaybackItem): void;
  /** Moves to `positionMs` after the trim start. An inactive item becomes active, paused. */
  seek(item: PlaybackItem, positionMs: number): void;
  /** Plays `items` in order, then each page from `loadMore` until one is empty. */
  playSequence(
    sequenceId: string,
    items: PlaybackItem[],
    loadMore?: () => Promise<PlaybackItem[]>,
  ): void;
  stop(): void;
  /** Stops playback whenever the app leaves the foreground. Returns the function that ends this. */
  start(): () => void;
}

interface Sequence {
  remainingItems: PlaybackItem[];
  loadMore?: () => Promise<PlaybackItem[]>;
  hasReportedFailure: boolean;
  /** Since the last item that played to its end. */
  unplayableCount: number;
}

const IDLE_STATE = {
  item: null,
  sequenceId: null,
  isPlaying: false,
  positionMs: 0,
  fileDurationMs: 0,
} satisfies Partial<PlaybackState>;

const getStartMs = ({ audio }: PlaybackItem): number => audio.trimStartMs ?? 0;

function isSameItem(first: PlaybackItem | null, second: PlaybackItem): boolean {
  return (
    first?.id === second.id &&
    first.audio.mediaId === second.audio.mediaId &&
    hasSameTrim(first.audio, second.audio)
  );
}

export function createPlaybackController(
  journal: Journal,
  { player, haptics, appLifecycle }: Pick<Services, 'player' | 'haptics' | 'appLifecycle'>,
): PlaybackController {
  const store = createStore<PlaybackState>(() => ({ ...IDLE_STATE, failure: null }));
  let sequence: Sequence | null = null;
  let loadedMediaId: string | null = null;
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let commandCount = 0;

  /** Pauses and supersedes the command in progress. Returns the check for being superseded. */
  function beginCommand(): () => boolean {
    const commandNumber = (commandCount += 1);
    clearInterval(pollTimer);
    player.pause();
    return () => commandNumber !== commandCount;
  }

  function pause(): void {
    beginCommand();
    store.setState({ isPlaying: false });
  }

  function stop(): void {
    beginCommand();
    sequence = null;
    loadedMediaId = null;
    store.setState(IDLE_STATE);
  }

  function handleFailure(reason: PlaybackFailureReason): void {
    if (!sequence?.hasReportedFailure) store.setState({ failure: { reason } });
    if (sequence && reason === 'unplayable') sequence.unplayableCount += 1;
    if (!sequence || sequence.unplayableCount >= MAX_UNPLAYABLE_COUNT) return stop();
    sequence.hasReportedFailure = true;
    loadedMediaId = null;
    void playNextItem(sequence);
  }

  function handleEnd(): void {
    if (sequence) {
      sequence.unplayableCount = 0;
      return void playNextItem(sequence);
    }
    pause();
    store.setState({ positionMs: 0 });
  }

  // Status events are too far apart to stop at a trim end.
  function startPolling(item: PlaybackItem): void {
    let silentPollCount = 0;
    pollTimer = setInterval(() => {
      const { isPlaying, positionMs, outcome } = player.getStatus();
      silentPollCount = isPlaying ? 0 : silentPollCount + 1;
      if (outcome === 'failed') handleFailure('unplayable');
      else if (outcome || positionMs >= (item.audio.trimEndMs ?? Infinity)) handleEnd();
      else if (silentPollCount >= MAX_SILENT_POLL_COUNT) pause();
      else store.setState({ positionMs: Math.max(0, positionMs - getStartMs(item)) });
    }, POLL_INTERVAL_MS);
  }

  async function activateItem(
    item: PlaybackItem,
    { positionMs, isPlaying }: Pick<PlaybackState, 'positionMs' | 'isPlaying'>,
  ): Promise<void> {
    const isSuperseded = beginCommand();
    const { mediaId } = item.audio;
    store.setState({ item, positionMs, isPlaying });
    try {
      if (loadedMediaId !== mediaId) {
        loadedMediaId = null;
        store.setState({ fileDurationMs: 0 });
        const uri = await getMediaUri(journal, { mediaId, kind: 'audio' });
        const isDownloading = uri === null && (await isAwaitingDownload(journal, mediaId));
        if (isSuperseded()) return;
        if (uri === null) return handleFailure(isDownloading ? 'downloading' : 'missing');
        const { durationMs } = await player.load(uri);
        if (isSuperseded()) return;
        loadedMediaId = mediaId;
        store.setState({ fileDurationMs: durationMs });
      }
      await player.seek(getStartMs(item) + positionMs);
      if (isSuperseded() || !isPlaying) return;
      player.play();
      startPolling(item);
    } catch (error) {
      if (isSuperseded()) return;
      console.warn(`Playback of mediaId ${mediaId} failed`, error);
      handleFailure('unplayable');
    }
  }

  async function playNextItem(activeSequence: Sequence): Promise<void> {
    const isSuperseded = beginCommand();
    if (activeSequence.remainingItems.length === 0 && activeSequence.loadMore) {
      activeSequence.remainingItems = await activeSequence.loadMore().catch((error: unknown) => {
        console.warn('loadMore failed', error);
        return [];
      });
      if (isSuperseded()) return;
    }
    const [item, ...remainingItems] = activeSequence.remainingItems;
    if (!item) return stop();
    activeSequence.remainingItems = remainingItems;
    await activateItem(item, { positionMs: 0, isPlaying: true });
  }

  return {
    store,
    stop,
    start() {
      const unsubscribe = appLifecycle.subscribe((state) => state !== 'active' && stop());
      return () => {
        unsubscribe();
        stop();
      };
    },
    toggle(item) {
      haptics.play('light');
      if (!isSameItem(store.getState().item, item)) stop();
      const { isPlaying, positionMs, fileDurationMs } = store.getState();
      if (isPlaying) return pause();
      // A player that starts at the end may never report that it finished.
      const endMs = item.audio.trimEndMs ?? (fileDurationMs || Infinity);
      const isAtEnd = getStartMs(item) + positionMs > endMs - END_MARGIN_MS;
      void activateItem(item, { positionMs: isAtEnd ? 0 : positionMs, isPlaying: true });
    },
    seek(item, positionMs) {
      if (!isSameItem(store.getState().item, item)) stop();
      void activateItem(item, { positionMs, isPlaying: store.getState().isPlaying });
    },
    playSequence(sequenceId, items, loadMore) {
      haptics.play('light');
      stop();
      sequence = { remainingItems: items, loadMore, hasReportedFailure: false, unplayableCount: 0 };
      store.setState({ sequenceId, isPlaying: true });
      void playNextItem(sequence);
    },
  };
}
