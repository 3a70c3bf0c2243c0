import type { Recording } from './types';

export const MAX_LEVEL_COUNT = 240;
const LEVEL_RADIX = 32;

/** Returns `count` levels, each the peak of its share of `levels`. */
export function resampleLevels(levels: readonly number[], count: number): number[] {
  return Array.from({ length: count }, (_, index) => {
    const startIndex = Math.floor((index * levels.length) / count);
    const endIndex = Math.max(startIndex + 1, Math.floor(((index + 1) * levels.length) / count));
    return Math.max(0, ...levels.slice(startIndex, endIndex));
  });
}

/** Encodes levels in the range 0–1 as one base-32 digit each, at most `MAX_LEVEL_COUNT`. */
export function encodeLevels(levels: readonly number[]): string | null {
  if (levels.length === 0) return null;
  return resampleLevels(levels, Math.min(levels.length, MAX_LEVEL_COUNT))
    .map((level) => Math.round(Math.min(level, 1) * (LEVEL_RADIX - 1)).toString(LEVEL_RADIX))
    .join('');
}

export function decodeLevels(encodedLevels: string): number[] {
  return Array.from(encodedLevels, (digit) => parseInt(digit, LEVEL_RADIX) / (LEVEL_RADIX - 1));
}

export interface PlaybackRange {
  startMs: number;
  endMs: number;
}

export function getPlaybackRange(recording: Recording): PlaybackRange {
  return {
    startMs: recording.trimStartMs ?? 0,
    endMs: recording.trimEndMs ?? recording.durationMs,
  };
}

export function getPlaybackDurationMs(recording: Recording): number {
  const { startMs, endMs } = getPlaybackRange(recording);
  return endMs - startMs;
}

/** Returns the levels inside the trim range, or null when none were metered. */
export function getPlaybackLevels(recording: Recording): number[] | null {
  if (recording.levels === null) return null;
  const levels = decodeLevels(recording.levels);
  const { startMs, endMs } = getPlaybackRange(recording);
  const levelsPerMs = levels.length / recording.durationMs;
  return levels.slice(Math.floor(startMs * levelsPerMs), Math.ceil(endMs * levelsPerMs));
}

/** Returns the playback range as `<startMs>-<endMs>`, the value of a `trim` history event. */
export function serializeTrim(recording: Recording | null): string | null {
  if (recording === null) return null;
  const { startMs, endMs } = getPlaybackRange(recording);
  return `${startMs}-${endMs}`;
}

export function isSameRecording(first: Recording | null, second: Recording | null): boolean {
  return first?.mediaId === second?.mediaId && serializeTrim(first) === serializeTrim(second);
}
