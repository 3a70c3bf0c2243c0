import { getPlaybackRange } from '@/domain/recording';
import type { Recording } from '@/domain/types';

export const TRIM_STEP_MS = 100;
const MIN_TRIMMED_DURATION_MS = 300;

export type TrimEdge = 'start' | 'end';

/** Moves one edge as close to `positionMs` as the file and the other edge allow. */
export function moveTrimEdge(recording: Recording, edge: TrimEdge, positionMs: number): Recording {
  const { startMs, endMs } = getPlaybackRange(recording);
  const roundedMs = Math.round(positionMs);
  if (edge === 'start') {
    const trimStartMs = Math.min(roundedMs, endMs - MIN_TRIMMED_DURATION_MS);
    return { ...recording, trimStartMs: trimStartMs > 0 ? trimStartMs : null };
  }
  const trimEndMs = Math.max(roundedMs, startMs + MIN_TRIMMED_DURATION_MS);
  return { ...recording, trimEndMs: trimEndMs < recording.durationMs ? trimEndMs : null };
}

export function resetTrim(recording: Recording): Recording {
  return { ...recording, trimStartMs: null, trimEndMs: null };
}

export function hasSameTrim(first: Partial<Recording>, second: Partial<Recording>): boolean {
  return first.trimStartMs === second.trimStartMs && first.trimEndMs === second.trimEndMs;
}
