import { createDatabase, createPool } from '../database/client.js';
import { createLogger } from '../logger.js';
import { rotateEpoch } from '../maintenance/rotateEpoch.js';
import { runCommand } from './runCommand.js';

await runCommand(async (config) => {
  const pool = createPool(config.DATABASE_URL, 1, createLogger(config.LOG_LEVEL));
  await rotateEpoch(createDatabase(pool), Date.now());
  await pool.end();
  console.log('Rotated the epoch of every profile, and voided all invites and editor tokens.');
});
