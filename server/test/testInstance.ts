import { randomBytes } from 'node:crypto';
import type { DestinationStream } from 'pino';
import {
  dropDatabase,
  findDatabaseUrl,
  prepareDatabase,
  replaceDatabaseName,
} from '../scripts/localDatabase.js';
import { loadEnvironment, parseConfig, type Environment } from '../src/config.js';
import { runWithConnection } from '../src/database/migrations.js';
import { createLogger } from '../src/logger.js';
import { runPurge } from '../src/maintenance/purge.js';
import { rotateEpoch } from '../src/maintenance/rotateEpoch.js';
import { startServer } from '../src/server.js';

/** Referenced tables come first. */
const TABLES = [
  'accounts',
  'profiles',
  'members',
  'sessions',
  'records',
  'change_receipts',
  'media',
];

export interface TestInstanceOptions {
  /** Joins another instance's database instead of creating one. */
  databaseUrl?: string;
  /** Configuration variables, as in .env.example. */
  environment?: Environment;
  logDestination?: DestinationStream;
}

async function createTestDatabase() {
  const name = `lellow_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(await findDatabaseUrl(loadEnvironment().DATABASE_URL), name);
  await prepareDatabase(url);
  return url;
}

/** Starts the real server on loopback, with a database of its own and an adjustable clock. */
export async function startTestInstance(options: TestInstanceOptions = {}) {
  const databaseUrl = options.databaseUrl ?? (await createTestDatabase());
  const config = parseConfig({
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '5',
    HOST: '127.0.0.1',
    PORT: '0',
    CORS_ORIGINS: 'http://localhost:*,http://127.0.0.1:*',
    LOG_LEVEL: 'error',
    RATE_LIMIT_REQUEST_COUNT: String(Number.MAX_SAFE_INTEGER),
    ...options.environment,
  });
  let clockOffsetMs = 0;
  const getTime = () => Date.now() + clockOffsetMs;
  const logger = createLogger(config.LOG_LEVEL, options.logDestination);
  const server = await startServer(config, getTime, logger);
  const runSql = (query: string, values?: unknown[]) =>
    runWithConnection(databaseUrl, (client) => client.query(query, values));

  return {
    url: `http://127.0.0.1:${server.port}`,
    databaseUrl,
    getTime,
    runSql,
    advanceClock(durationMs: number) {
      clockOffsetMs += durationMs;
    },
    runPurge: () => runPurge(server.context),
    rotateEpoch: () => rotateEpoch(server.context.database, getTime()),
    /** Copies every table, replacing the previous dump. */
    async createDump() {
      const copies = TABLES.map((table) => `create table dump.${table} as table ${table};`);
      await runSql(`drop schema if exists dump cascade; create schema dump; ${copies.join('')}`);
    },
    async restoreDump() {
      const inserts = TABLES.map((table) => `insert into ${table} table dump.${table};`);
      await runSql(`delete from accounts; ${inserts.join('')}`);
    },
    async stop() {
      await server.stop();
      if (!options.databaseUrl) await dropDatabase(databaseUrl);
    },
  };
}

export type TestInstance = Awaited<ReturnType<typeof startTestInstance>>;
