import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_RECORDING_DURATION_MS } from '@/domain/limits';
import { encodeLevels } from '@/domain/recording';
import type { Draft, Recording, Timestamp } from '@/domain/types';
import type { AppLifecycle } from '@/services/appState/AppLifecycle';
import type { RecorderSession } from '@/services/audio/Recorder';
import type { Services } from '@/services/Services';
import { createDraft, discardDraft } from '@/storage/drafts';
import type { Journal } from '@/storage/Journal';
import { storeMediaFile } from '@/storage/mediaFiles';

import type { PlaybackController } from './playbackController';

const LEVEL_INTERVAL_MS = 50;
/** Anything shorter holds no word, and Android cannot finish its file. */
export const MIN_TAKE_DURATION_MS = 250;
/** The level of a quiet room, drawn as silence. */
const NOISE_FLOOR_DECIBELS = -55;

export type RecordingFailure =
  'permissionDenied' | 'startFailed' | 'tooShort' | 'recorderFailed' | 'saveFailed';

/** `interrupted` covers a call, leaving the foreground and closing the sheet. */
export type RecordingEndReason = 'stopped' | 'limitReached' | 'interrupted';

export interface RecordingState {
  phase: 'idle' | 'starting' | 'recording' | 'saving';
  durationMs: number;
  /** One level in the range 0–1 for each `LEVEL_INTERVAL_MS`. */
  levels: number[];
  endReason: RecordingEndReason | null;
  failure: RecordingFailure | null;
  /** The latest take that was stored. A failed retake leaves it in place. */
  draft: Draft | null;
}

export interface RecordingController {
  store: StoreApi<RecordingState>;
  /** Starts a take. Does nothing unless the phase is `idle` and no take awaits `retrySave`. */
  start(): void;
  /** Ends the take and stores it as a draft. Resolves once the phase is `idle`. */
  stop(reason: RecordingEndReason): Promise<void>;
  retrySave(): Promise<void>;
}

interface Dependencies {
  journal: Journal;
  playback: Pick<PlaybackController, 'stop'>;
  services: Pick<Services, 'recorder' | 'appLifecycle' | 'device' | 'haptics'>;
}

export interface RecordingTarget {
  profileId: string;
  /** The recording that the first take replaces. It is discarded only if it is a draft. */
  replacedMediaId?: string;
}

interface UnsavedTake extends Omit<Recording, 'mediaId'> {
  uri: string;
  /** Set once the file has moved into the journal. */
  mediaId?: string;
  recordedAt: Timestamp;
}

// Squaring separates syllables, which the decibel scale flattens.
function convertDecibelsToLevel(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / NOISE_FLOOR_DECIBELS)) ** 2;
}

function waitUntilActive(appLifecycle: AppLifecycle): Promise<void> {
  return new Promise((resolve) => {
    if (appLifecycle.getState() === 'active') return resolve();
    const unsubscribe = appLifecycle.subscribe((state) => {
      if (state !== 'active') return;
      unsubscribe();
      resolve();
    });
  });
}

/** Controls the takes of one recorder sheet. */
export function createRecordingController(
  { journal, playback, services }: Dependencies,
  { profileId, replacedMediaId }: RecordingTarget,
): RecordingController {
  const { recorder, appLifecycle, device, haptics } = services;
  const store = createStore<RecordingState>(() => ({
    phase: 'idle',
    durationMs: 0,
    levels: [],
    endReason: null,
    failure: null,
    draft: null,
  }));
  let operation = Promise.resolve();
  let unsavedTake: UnsavedTake | null = null;

  const setFailure = (failure: RecordingFailure): void =>
    store.setState({ phase: 'idle', failure });

  /** The first reason wins. */
  function requestEnd(endReason: RecordingEndReason): void {
    if (store.getState().endReason === null) store.setState({ endReason });
  }

  async function obtainPermission(): Promise<boolean> {
    if ((await recorder.getPermission()) === 'granted') return true;
    if ((await recorder.requestPermission()) !== 'granted') return false;
    // The prompt takes the app out of the foreground, which would end the take at once.
    await waitUntilActive(appLifecycle);
    return true;
  }

  function pollRecorder(session: RecorderSession): void {
    const status = session.getStatus();
    const previous = store.getState();
    const durationMs = Math.min(
      Math.round(Math.max(previous.durationMs, status.durationMs)),
      MAX_RECORDING_DURATION_MS,
    );
    const levels = [...previous.levels];
    // A late poll fills every interval that it covers, so that levels stay aligned with time.
    while (status.decibels !== null && levels.length < Math.round(durationMs / LEVEL_INTERVAL_MS)) {
      levels.push(convertDecibelsToLevel(status.decibels));
    }
    store.setState({ durationMs, levels });

    if (status.isRecording && durationMs < MAX_RECORDING_DURATION_MS) return;
    // The native limit ends the take between two polls.
    requestEnd(MAX_RECORDING_DURATION_MS - durationMs < 1000 ? 'limitReached' : 'interrupted');
  }

  async function meterUntilEnd(session: RecorderSession): Promise<void> {
    const releaseWakeLock = device.keepAwake('recording');
    const pollTimer = setInterval(() => pollRecorder(session), LEVEL_INTERVAL_MS);
    const endUnlessActive = (): void => {
      if (appLifecycle.getState() !== 'active') requestEnd('interrupted');
    };
    const unsubscribe = appLifecycle.subscribe(endUnlessActive);
    endUnlessActive();
    await new Promise<void>((resolve) => {
      const unsubscribeFromStore = store.subscribe(({ endReason }) => {
        if (endReason === null) return;
        unsubscribeFromStore();
        resolve();
      });
      store.setState({ phase: 'recording' });
    });
    clearInterval(pollTimer);
    unsubscribe();
    releaseWakeLock();
    pollRecorder(session);
  }

  async function saveTake(take: UnsavedTake): Promise<void> {
    const { endReason, draft: previousDraft } = store.getState();
    unsavedTake = take;
    store.setState({ phase: 'saving', failure: null });
    try {
      take.mediaId ??= await storeMediaFile(journal, take.uri, 'audio');
      const { uri, recordedAt, ...audio } = { ...take, mediaId: take.mediaId };
      const draft = await createDraft(journal, profileId, audio, recordedAt);
      unsavedTake = null;
      store.setState({ phase: 'idle', draft });
    } catch (error) {
      // Without a retry, the next launch finds the file and makes it a draft.
      console.warn(`Storing the take at ${take.uri} failed`, error);
      return setFailure('saveFailed');
    }
    // An interrupted retake may have missed the word, so the earlier take stays a draft.
    const previousMediaId = previousDraft?.id ?? replacedMediaId;
    if (previousMediaId && endReason !== 'interrupted') await discardTake(previousMediaId);
  }

  function discardTake(mediaId: string): Promise<void> {
    return discardDraft(journal, mediaId).catch((error: unknown) =>
      console.warn(`discardDraft failed for mediaId ${mediaId}`, error),
    );
  }

  async function finishTake(session: RecorderSession): Promise<void> {
    store.setState({ phase: 'saving' });
    const { durationMs, levels } = store.getState();
    const isTooShort = durationMs < MIN_TAKE_DURATION_MS;
    let uri: string;
    try {
      uri = await session.stop();
      if (isTooShort) await discardTake(await storeMediaFile(journal, uri, 'audio'));
    } catch (error) {
      console.warn('RecorderSession.stop failed', error);
      return setFailure(isTooShort ? 'tooShort' : 'recorderFailed');
    }
    if (isTooShort) return setFailure('tooShort');
    haptics.play('medium');
    await saveTake({
      uri,
      recordedAt: journal.clock.getTime(),
      durationMs,
      levels: encodeLevels(levels),
      trimStartMs: null,
      trimEndMs: null,
    });
  }

  async function recordTake(): Promise<void> {
    store.setState({
      phase: 'starting',
      durationMs: 0,
      levels: [],
      endReason: null,
      failure: null,
    });
    playback.stop();
    // iOS suppresses haptics while it records.
    haptics.play('medium');
    let session: RecorderSession;
    try {
      if (!(await obtainPermission())) return setFailure('permissionDenied');
      if (store.getState().endReason !== null) return setFailure('tooShort');
      session = await recorder.start(MAX_RECORDING_DURATION_MS);
    } catch (error) {
      console.warn('Recorder.start failed', error);
      return setFailure('startFailed');
    }
    await meterUntilEnd(session);
    await finishTake(session);
  }

  return {
    store,
    start() {
      if (store.getState().phase === 'idle' && !unsavedTake) operation = recordTake();
    },
    stop(reason) {
      if (store.getState().phase !== 'idle') requestEnd(reason);
      return operation;
    },
    retrySave() {
      if (store.getState().phase === 'idle' && unsavedTake) operation = saveTake(unsavedTake);
      return operation;
    },
  };
}
