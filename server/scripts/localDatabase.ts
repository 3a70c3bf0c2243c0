import { userInfo } from 'node:os';
import pg from 'pg';
import { applyMigrations, runWithConnection } from '../src/database/migrations.js';

const MAINTENANCE_DATABASE = 'postgres';
const DUPLICATE_DATABASE_CODE = '42P04';

/** The addresses of common local installations, in the order in which they are tried. */
function listDefaultUrls(): string[] {
  const user = encodeURIComponent(userInfo().username);
  return [
    // Homebrew and Postgres.app
    `postgres://${user}@localhost:5432/lellow`,
    // Linux packages, which authenticate by socket peer
    `postgres://${user}@localhost:5432/lellow?host=/var/run/postgresql`,
    // The official container image, with POSTGRES_PASSWORD=postgres
    'postgres://postgres:postgres@localhost:5432/lellow',
  ];
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runMaintenanceQuery(databaseUrl: string, query: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE);
  await runWithConnection(maintenanceUrl, (client) => client.query(query));
}

function canConnect(databaseUrl: string): Promise<boolean> {
  return runWithConnection(databaseUrl, () => Promise.resolve(true)).catch(() => false);
}

/** Returns `configuredUrl`, or else the first default address, if PostgreSQL answers there. */
export async function findDatabaseUrl(configuredUrl: string | undefined): Promise<string> {
  for (const url of configuredUrl ? [configuredUrl] : listDefaultUrls()) {
    const maintenanceUrl = replaceDatabaseName(url, MAINTENANCE_DATABASE);
    if ((await canConnect(maintenanceUrl)) || (await canConnect(url))) return url;
  }
  const address = configuredUrl ? 'DATABASE_URL' : 'localhost:5432';
  throw new Error(
    `Cannot connect to PostgreSQL at ${address}: start it, or set DATABASE_URL=postgres://user:password@host:5432/lellow in server/.env.`,
  );
}

/** Creates the database if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  if (!(await canConnect(databaseUrl))) {
    const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
    await runMaintenanceQuery(databaseUrl, `create database ${name}`).catch((error: unknown) => {
      if (!(error instanceof pg.DatabaseError && error.code === DUPLICATE_DATABASE_CODE))
        throw error;
    });
  }
  await applyMigrations(databaseUrl);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(databaseUrl, `drop database if exists ${name} with (force)`);
}
