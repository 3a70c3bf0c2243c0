import { applyMigrations } from '../database/migrations.js';
import { runCommand } from './runCommand.js';

await runCommand(async (config) => {
  await applyMigrations(config.DATABASE_URL);
  console.log('The database is up to date.');
});
