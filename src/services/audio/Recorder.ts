export type MicrophonePermission = 'granted' | 'denied' | 'undetermined';

export interface RecorderStatus {
  /** False once the limit, a call or an error has ended or paused the recording. */
  isRecording: boolean;
  /** Can read 0 once `isRecording` is false. */
  durationMs: number;
  /** From -160 to 0; null when the platform has no reading. */
  decibels: number | null;
}

export interface RecorderSession {
  /** Android meters the peak since the previous call, so only one caller may poll. */
  getStatus(): RecorderStatus;
  /** Returns the URI of the finished file. Call it exactly once, even after an automatic stop. */
  stop(): Promise<string>;
}

export interface Recorder {
  /** Where new files appear, relative to the document directory. */
  readonly outputDirectory: string;
  /** Never shows a prompt. */
  getPermission(): Promise<MicrophonePermission>;
  requestPermission(): Promise<MicrophonePermission>;
  /** Records AAC in M4A, mono, at 64 kbps. Waits until the previous session has stopped. */
  start(maxDurationMs: number): Promise<RecorderSession>;
}
