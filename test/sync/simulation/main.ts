import { startTestServer } from '../../server/startTestServer';
import { runSimulation } from './runSimulation';

const BATCH_SEED_COUNT = 25;

/** Usage: npm run test:simulation -- <seed count> [first seed] */
async function runSeeds(seedCount: number, firstSeed: number): Promise<void> {
  if (![seedCount, firstSeed].every((value) => Number.isInteger(value) && value > 0)) {
    throw new Error(`seedCount ${seedCount} and firstSeed ${firstSeed} must be positive integers`);
  }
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
      console.log(`${offset + length} of ${seedCount} seeds run, ${failureCount} failed`);
    }
  } finally {
    await server.stop();
  }
  process.exitCode = failureCount > 0 ? 1 : 0;
}

void runSeeds(Number(process.argv[2] ?? BATCH_SEED_COUNT), Number(process.argv[3] ?? 1));
