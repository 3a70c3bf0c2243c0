import { AudioModule, type AudioRecorder, type RecordingOptions } from 'expo-audio';

import { createExpoRecorder } from '@/services/audio/expoRecorder';
import type { Recorder } from '@/services/audio/Recorder';

interface WebAudioModule {
  AudioRecorderWeb: new (options: object) => AudioRecorder & { clearTimeouts(): void };
}

// The default container is WebM, which the app would not accept as an M4A.
function createWebRecorder(options: RecordingOptions): AudioRecorder {
  const { AudioRecorderWeb } = AudioModule as unknown as WebAudioModule;
  const recorder = new AudioRecorderWeb({ ...options, mimeType: 'audio/mp4' });
  return Object.assign(recorder, { release: () => recorder.clearTimeouts() });
}

/** The phone's recorder code over expo-audio's browser recorder. */
export const browserRecorder: Recorder = {
  ...createExpoRecorder(createWebRecorder),
  // In a browser, expo-audio's query shows the prompt.
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return state === 'prompt' ? 'undetermined' : state;
  },
};
