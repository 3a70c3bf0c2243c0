import { DAY_MS } from '@/domain/calendarDate';

import type { TestServer } from '../../server/startTestServer';
import { createHttpEndpoint } from '../endpoints';
import { FamilySimulation } from './FamilySimulation';

const SUSPENSION_DURATION_MS = 40 * DAY_MS;

export interface SeedFailure {
  seed: number;
  error: unknown;
  log: string[];
}

/** Simulates one family for each seed. They share the server's clock, so they advance together. */
export async function runSimulation(server: TestServer, seeds: number[]): Promise<SeedFailure[]> {
  const endpoint = createHttpEndpoint(server.url);
  let clockOffsetMs = (await server.getTime()) - Date.now();
  const families = seeds.map(
    (seed) => new FamilySimulation(seed, endpoint, () => Date.now() + clockOffsetMs),
  );
  const failures = new Map<FamilySimulation, SeedFailure>();

  async function runStage(runFamily: (family: FamilySimulation) => Promise<void>): Promise<void> {
    const runs = families
      .filter((family) => !failures.has(family))
      .map((family) =>
        runFamily(family).catch((error: unknown) =>
          failures.set(family, { seed: family.seed, error, log: family.log }),
        ),
      );
    await Promise.all(runs);
  }

  // Every simulated crash makes the engine warn.
  const { warn } = console;
  console.warn = () => undefined;
  await runStage(async (family) => {
    await family.setUp();
    await family.runSteps(20);
    family.setPhoneSuspended(true);
    await family.runSteps(25);
  });
  await server.advanceClock(SUSPENSION_DURATION_MS);
  clockOffsetMs += SUSPENSION_DURATION_MS;
  await server.runPurge();
  await runStage(async (family) => {
    await family.purgeByDeviceClocks();
    await family.runSteps(10);
    family.setPhoneSuspended(false);
    await family.runSteps(15);
    await family.verifyConvergence();
  });
  for (const family of families) await family.close();
  console.warn = warn;
  return [...failures.values()];
}
