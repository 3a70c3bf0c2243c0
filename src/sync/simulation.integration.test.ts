import { setUpSyncTests } from '../../test/sync/setUpSyncTests';
import { runSimulation } from '../../test/sync/simulation/runSimulation';

const SEED_COUNT = 25;
const TIMEOUT_MS = 300_000;

const { getServer } = setUpSyncTests();

test(
  'three devices converge under any fault, with no content lost and no deletion undone',
  async () => {
    const seeds = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

    expect(await runSimulation(getServer(), seeds)).toEqual([]);
  },
  TIMEOUT_MS,
);
