import { setAudioModeAsync } from 'expo-audio';

/** Each call replaces the whole mode. Without `playsInSilentMode` the iOS switch mutes playback. */
export function setAudioMode(mode: 'playback' | 'recording'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: mode === 'recording',
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}
