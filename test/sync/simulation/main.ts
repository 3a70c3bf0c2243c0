import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';

import { startTestServer } from '../../server/startTestServer';
import { runSimulation } from './runSimulation';

const BATCH_SEED_COUNT = 25;
const WORKER_ARGUMENT = '--worker';

/** A single seed also prints its steps. */
async function runSeeds(seedCount: number, firstSeed: number): Promise<void> {
  const server = await startTestServer();
  let failureCount = 0;
  try {
    for (let offset = 0; offset < seedCount; offset += BATCH_SEED_COUNT) {
      const length = Math.min(BATCH_SEED_COUNT, seedCount - offset);
      const seeds = Array.from({ length }, (_, index) => firstSeed + offset + index);
      for (const { seed, error, log } of await runSimulation(server, seeds)) {
        failureCount += 1;
        if (seedCount === 1) console.log(log.join('\n'));
        console.error(`Seed ${seed} failed:`, error instanceof Error ? error.message : error);
      }
      console.log(`Seeds ${firstSeed}-${seeds.at(-1)}: ${failureCount} failed`);
    }
  } finally {
    await server.stop();
  }
  process.exitCode = failureCount > 0 ? 1 : 0;
}

/** Each worker has its own server, and the pair keeps about two cores busy. */
async function runWorkers(seedCount: number, firstSeed: number): Promise<void> {
  if (![seedCount, firstSeed].every((value) => Number.isInteger(value) && value > 0)) {
    throw new Error(`seedCount ${seedCount} and firstSeed ${firstSeed} must be positive integers`);
  }
  const workerSeedCount = Math.max(
    BATCH_SEED_COUNT,
    Math.ceil((seedCount * 2) / availableParallelism()),
  );
  const exits = [];
  for (let offset = 0; offset < seedCount; offset += workerSeedCount) {
    const range = [Math.min(workerSeedCount, seedCount - offset), firstSeed + offset];
    exits.push(once(fork(__filename, [...range.map(String), WORKER_ARGUMENT]), 'exit'));
  }
  const hasFailed = (await Promise.all(exits)).some(([exitCode]) => exitCode !== 0);
  console.log(hasFailed ? 'The simulation failed' : `All ${seedCount} seeds passed`);
  process.exitCode = hasFailed ? 1 : 0;
}

// Usage: npm run test:simulation -- <seed count> [first seed]
const [countArgument = BATCH_SEED_COUNT, firstSeedArgument = 1, mode] = process.argv.slice(2);
void (mode === WORKER_ARGUMENT ? runSeeds : runWorkers)(
  Number(countArgument),
  Number(firstSeedArgument),
);
