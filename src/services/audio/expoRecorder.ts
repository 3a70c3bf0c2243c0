import { Mutex } from 'async-mutex';
import {
  AudioModule,
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
  type RecordingOptions,
  type RecordingStatus,
} from 'expo-audio';
import { Platform } from 'react-native';

import { setAudioMode } from './audioMode';
import type { Recorder, RecorderSession } from './Recorder';

const RECORDING_OPTIONS: RecordingOptions = {
  // The system may clear the cache before a take is stored.
  directory: 'document',
  extension: '.m4a',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
};

const FINISH_EVENT_TIMEOUT_MS = 2000;

/** Unlike `prepareToRecordAsync`, the constructor expects the platform's options at the top level. */
function createNativeRecorder(options: RecordingOptions): AudioRecorder {
  const platformOptions = Platform.OS === 'ios' ? options.ios : options.android;
  return new AudioModule.AudioRecorder({ ...options, ...platformOptions });
}

function createSession(
  recorder: AudioRecorder,
  releaseRecorder: () => Promise<void>,
): RecorderSession {
  let finalStatus: RecordingStatus | undefined;
  let handleFinish: (() => void) | undefined;
  const subscription = recorder.addListener('recordingStatusUpdate', (status) => {
    if (!status.isFinished) return;
    // Android emits again after a redundant stop.
    finalStatus ??= status;
    handleFinish?.();
  });

  function waitForFinishEvent(): Promise<void> {
    return new Promise((resolve) => {
      const timeout = setTimeout(resolve, FINISH_EVENT_TIMEOUT_MS);
      handleFinish = () => {
        clearTimeout(timeout);
        resolve();
      };
    });
  }

  async function finishFile(): Promise<string> {
    // `stop` resolves after a failure and can reject after an automatic stop: the event decides.
    if (!finalStatus?.url) await recorder.stop().catch(() => undefined);
    if (!finalStatus) await waitForFinishEvent();
    // After an interruption iOS may close the file without an event.
    const uri = finalStatus ? finalStatus.url : recorder.uri;
    if (!uri || finalStatus?.hasError) {
      throw new Error(`Recording failed: ${finalStatus?.error ?? 'no output file'}`);
    }
    return uri;
  }

  return {
    getStatus() {
      const { durationMillis, metering } = recorder.getStatus();
      return {
        isRecording: !finalStatus && recorder.isRecording,
        durationMs: durationMillis,
        decibels: metering ?? null,
      };
    },
    async stop() {
      try {
        return await finishFile();
      } finally {
        subscription.remove();
        await releaseRecorder();
      }
    },
  };
}

/**
 * Each take gets its own native recorder, released afterwards: the module restarts any recorder
 * that is still prepared or paused when the app returns to the foreground.
 */
export function createExpoRecorder(createRecorder = createNativeRecorder): Recorder {
  const mutex = new Mutex();
  return {
    outputDirectory: Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio',
    getPermission: async () => (await getRecordingPermissionsAsync()).status,
    requestPermission: async () => (await requestRecordingPermissionsAsync()).status,
    async start(maxDurationMs) {
      const unlock = await mutex.acquire();
      let recorder: AudioRecorder | undefined;
      const releaseRecorder = async (): Promise<void> => {
        recorder?.release();
        // A failure to leave recording mode must not discard the take.
        await setAudioMode('playback').catch((error: unknown) =>
          console.warn('setAudioMode failed', error),
        );
        unlock();
      };
      try {
        await setAudioMode('recording');
        recorder = createRecorder(RECORDING_OPTIONS);
        await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
        recorder.record({ forDuration: maxDurationMs / 1000 });
        // With `forDuration`, iOS reports no error when it could not start.
        if (!recorder.isRecording) throw new Error('record() left isRecording false');
        return createSession(recorder, releaseRecorder);
      } catch (error) {
        await releaseRecorder();
        throw error;
      }
    },
  };
}
