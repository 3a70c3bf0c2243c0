import { listGrowthMonths } from '@/domain/growth';

import { buildMonotonicPath, listCountTicks, listLabelIndexes } from './chartScale';

test.each([
  [2, [0, 1, 2]],
  [12, [0, 5, 10, 15]],
  [148, [0, 50, 100, 150]],
  [20_000, [0, 5000, 10_000, 15_000, 20_000]],
])('the axis for %i words has round whole counts', (maxCount, ticks) => {
  expect(listCountTicks(maxCount)).toEqual(ticks);
});

test.each([
  ['round ages', '2024-03-01', ['2025-03-01', '2025-09-01']],
  ['January and July', null, ['2025-01-01', '2025-07-01']],
])('month labels fall on %s', (_, birthDate, expectedDates) => {
  const points = listGrowthMonths(birthDate, '2024-12-05', '2025-11-05').map((month) => ({
    ...month,
    newWordCount: 0,
    totalWordCount: 0,
  }));
  expect(listLabelIndexes(points, 4).map((index) => points[index]?.startsOn)).toEqual(
    expectedDates,
  );
});

test('the curve never turns back, so a total never seems to fall', () => {
  const path = buildMonotonicPath(
    [200, 199, 50, 50, 49, 0].map((y, index) => ({ x: index * 30, y })),
  );
  const controlYs = [...path.matchAll(/,([\d.]+)/g)].map(([, y]) => Number(y));
  expect(controlYs).toHaveLength(16);
  expect(controlYs).toEqual([...controlYs].sort((first, second) => second - first));
});
