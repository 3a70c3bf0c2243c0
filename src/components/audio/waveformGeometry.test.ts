import { fitLevels } from './waveformGeometry';

test('a short peak survives when there are fewer bars than levels', () => {
  expect(fitLevels([0, 0, 0, 0.5, 0, 0], 3)).toEqual([0, 1, 0]);
});

test('extra bars lie between the metered levels', () => {
  expect(fitLevels([0, 1, 0], 5)).toEqual([0, 0.5, 1, 0.5, 0]);
});

test('near silence is not scaled up to full height', () => {
  expect(Math.max(...fitLevels([0.03, 0.03], 2))).toBeLessThan(0.2);
});
