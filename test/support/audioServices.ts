import type { Player, PlayerStatus } from '@/services/audio/Player';
import type { MicrophonePermission, Recorder } from '@/services/audio/Recorder';
import type { FileStore } from '@/services/files/FileStore';

/** A player whose position moves only through `update`. */
export function createTestPlayer() {
  const state: PlayerStatus & { uri: string | null } = {
    uri: null,
    isPlaying: false,
    positionMs: 0,
    outcome: null,
  };
  const update = (changes: Partial<typeof state>) => void Object.assign(state, changes);
  const player = {
    async load(uri) {
      update({ uri, isPlaying: false, positionMs: 0, outcome: null });
      return { durationMs: 3000 };
    },
    seek: async (positionMs) => update({ positionMs, outcome: null }),
    play: () => update({ isPlaying: true }),
    pause: () => update({ isPlaying: false }),
    getStatus: () => ({ ...state }),
  } satisfies Player;
  return { ...player, state, update };
}

/** A recorder that follows `Date.now()`, so fake timers drive it. */
export function createTestRecorder(documents: FileStore) {
  const state = {
    permission: 'granted' as MicrophonePermission,
    /** The answer to the system prompt. */
    promptResult: 'granted' as MicrophonePermission,
    decibels: -12 as number | null,
    /** Set it to false to simulate a call. */
    isRecording: false,
    stopError: null as Error | null,
    takeCount: 0,
  };
  const recorder = {
    outputDirectory: 'Audio',
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'undetermined') state.permission = state.promptResult;
      return state.permission;
    },
    async start(maxDurationMs) {
      const startedAt = Date.now();
      state.isRecording = true;
      state.takeCount += 1;
      const path = `Audio/recording-${state.takeCount}.m4a`;
      await documents.writeBytes(path, Uint8Array.of(state.takeCount));
      return {
        getStatus() {
          const durationMs = Date.now() - startedAt;
          // As on a phone, the duration reads 0 after the automatic stop.
          return durationMs > maxDurationMs
            ? { isRecording: false, durationMs: 0, decibels: null }
            : { isRecording: state.isRecording, durationMs, decibels: state.decibels };
        },
        async stop() {
          state.isRecording = false;
          if (state.stopError) throw state.stopError;
          return documents.getUri(path);
        },
      };
    },
  } satisfies Recorder;
  return { ...recorder, state };
}
