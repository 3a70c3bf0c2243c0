// Runs the server on the local PostgreSQL, creating and migrating its database if necessary.
import { loadEnvironment, parseConfig } from '../src/config.js';
import { createLogger } from '../src/logger.js';
import { runServerUntilSignal } from '../src/server.js';
import { findDatabaseUrl, prepareDatabase } from './localDatabase.js';

try {
  const environment = loadEnvironment();
  const config = parseConfig({
    ...environment,
    DATABASE_URL: await findDatabaseUrl(environment.DATABASE_URL),
    CORS_ORIGINS: environment.CORS_ORIGINS || 'http://localhost:*,http://127.0.0.1:*',
    LOG_LEVEL: environment.LOG_LEVEL || 'warn',
  });
  await prepareDatabase(config.DATABASE_URL);
  await runServerUntilSignal(config, createLogger(config.LOG_LEVEL), (port) =>
    console.log(`The sync server is listening on http://localhost:${port}`),
  );
} catch (error) {
  console.error(`The sync server is not running. ${(error as Error).message}`);
  process.exit(1);
}
