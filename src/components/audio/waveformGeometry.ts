import { resampleLevels } from '@/domain/recording';

export const BAR_STROKE_WIDTH = 2;
export const BAR_PITCH = 4;
/** A recording whose peak is below this is drawn small, so that silence never looks like speech. */
const MIN_PEAK_LEVEL = 0.3;

function interpolateLevels(levels: number[], count: number): number[] {
  return Array.from({ length: count }, (_, index) => {
    const position = (index / (count - 1)) * (levels.length - 1);
    const previousLevel = levels[Math.floor(position)] ?? 0;
    const nextLevel = levels[Math.ceil(position)] ?? 0;
    return previousLevel + (nextLevel - previousLevel) * (position % 1);
  });
}

/** Returns one level per bar, scaled so that the loudest fills the height. */
export function fitLevels(levels: number[], barCount: number): number[] {
  const peakLevel = Math.max(MIN_PEAK_LEVEL, ...levels);
  const resample = levels.length >= barCount || barCount < 2 ? resampleLevels : interpolateLevels;
  return resample(levels, barCount).map((level) => level / peakLevel);
}

/** Returns the last `barCount` levels, followed by silence while there are fewer. */
export function takeLatestLevels(levels: number[], barCount: number): number[] {
  const latestLevels = levels.slice(-barCount);
  return Array.from({ length: barCount }, (_, index) => latestLevels[index] ?? 0);
}

/** Returns an SVG path with a vertical stroke for each level whose index `isIncluded`. */
export function buildBarsPath(
  levels: number[],
  height: number,
  isIncluded: (index: number) => boolean,
): string {
  return levels
    .map((level, index) => {
      if (!isIncluded(index)) return '';
      // The round caps add `BAR_STROKE_WIDTH`, and need a nonzero length to be drawn.
      const length = Math.max(0.1, level * (height - BAR_STROKE_WIDTH));
      const top = (height - length) / 2;
      return `M${(index + 0.5) * BAR_PITCH} ${top.toFixed(1)}v${length.toFixed(1)}`;
    })
    .join('');
}
