import { decodeLevels, encodeLevels, getPlaybackLevels, MAX_LEVEL_COUNT } from './recording';

test('levels survive encoding', () => {
  expect(decodeLevels(encodeLevels([0, 1, 0]))).toEqual([0, 1, 0]);
});

test('a recording without metering has no levels', () => {
  expect(encodeLevels([])).toBeNull();
});

test('downsampling a long recording keeps a short peak', () => {
  const levels = Array.from({ length: 1200 }, (_, index) => (index === 3 ? 1 : 0));
  expect(encodeLevels(levels)).toBe('v'.padEnd(MAX_LEVEL_COUNT, '0'));
});

test('playback levels cover only the trim range', () => {
  const recording = { durationMs: 4000, levels: '0vv0', trimStartMs: 1000, trimEndMs: 3000 };
  expect(getPlaybackLevels(recording)).toEqual([1, 1]);
});
