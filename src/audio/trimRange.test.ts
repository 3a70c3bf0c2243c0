import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { recordingSchema } from '@/domain/inputSchemas';

import { moveTrimEdge } from './trimRange';

const recording = {
  mediaId: randomUUID(),
  durationMs: 3000,
  levels: null,
  trimStartMs: 1000,
  trimEndMs: 2000,
};

test('an edge stops short of the other edge', () => {
  expect(moveTrimEdge(recording, 'start', 2500).trimStartMs).toBe(1700);
  expect(moveTrimEdge(recording, 'end', 0).trimEndMs).toBe(1300);
});

test('an edge at the end of the file stores no trim', () => {
  expect(moveTrimEdge(recording, 'start', -40).trimStartMs).toBeNull();
  expect(moveTrimEdge(recording, 'end', 3000).trimEndMs).toBeNull();
});

test('any series of moves leaves a recording that can be stored', () => {
  const move = fc.tuple(fc.constantFrom('start', 'end'), fc.integer({ min: -9000, max: 9000 }));
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 3000 }), fc.array(move), (durationMs, moves) => {
      const result = moves.reduce(
        (current, [edge, position]) => moveTrimEdge(current, edge, position / 3),
        { ...recording, durationMs, trimStartMs: null, trimEndMs: null },
      );
      return recordingSchema.safeParse(result).success;
    }),
    { seed: 1 },
  );
});
