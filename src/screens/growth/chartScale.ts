import type { GrowthPoint } from '@/domain/growth';

const MAX_COUNT_INTERVAL_COUNT = 5;
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120, 600];

/** Returns round word counts from 0 to at least `maxCount`. */
export function listCountTicks(maxCount: number): number[] {
  const minStep = Math.max(1, maxCount / MAX_COUNT_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  return Array.from({ length: Math.ceil(maxCount / step) + 1 }, (_, index) => index * step);
}

function getMonthNumber({ age, startsOn }: GrowthPoint): number {
  if (age) return age.years * 12 + age.months;
  return Number(startsOn.slice(0, 4)) * 12 + Number(startsOn.slice(5, 7)) - 1;
}

/** Returns the indexes of points at round ages or dates, at least `minMonthCount` apart. */
export function listLabelIndexes(points: GrowthPoint[], minMonthCount: number): number[] {
  const step = MONTH_STEPS.find((months) => months >= minMonthCount) ?? Infinity;
  return points.flatMap((point, index) => (getMonthNumber(point) % step === 0 ? [index] : []));
}

/** Returns an SVG path through evenly spaced points that is smooth and never overshoots. */
export function buildMonotonicPath(coordinates: { x: number; y: number }[]): string {
  const rises = coordinates.map(({ y }, index) => y - (coordinates[index - 1]?.y ?? y));
  // The harmonic mean of the two neighbouring rises keeps the curve monotonic.
  const tangents = rises.map((before, index) => {
    const after = rises[index + 1] ?? before;
    return before * after > 0 ? (2 * before * after) / (before + after) : 0;
  });
  return coordinates
    .map(({ x, y }, index) => {
      const previous = coordinates[index - 1];
      if (!previous) return `M${x},${y}`;
      const offset = (x - previous.x) / 3;
      const startY = previous.y + (tangents[index - 1] ?? 0) / 3;
      const endY = y - (tangents[index] ?? 0) / 3;
      return `C${previous.x + offset},${startY} ${x - offset},${endY} ${x},${y}`;
    })
    .join('');
}
