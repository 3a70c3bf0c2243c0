export interface PlayerStatus {
  /** False while the system has paused playback, and briefly after `play` or `seek`. */
  isPlaying: boolean;
  positionMs: number;
  /** How playback ended since the last `load` or `seek`; null while it has not. */
  outcome: 'finished' | 'failed' | null;
}

/** The app's only player. It holds one file at a time. */
export interface Player {
  /** Replaces the file, paused, and returns its duration. Rejects when it is not playable. */
  load(uri: string): Promise<{ durationMs: number }>;
  seek(positionMs: number): Promise<void>;
  play(): void;
  pause(): void;
  getStatus(): PlayerStatus;
}
