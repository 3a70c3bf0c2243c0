import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Runs `run` on a connection of its own. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  run: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await run(client);
  } finally {
    await client.end();
  }
}

/** Applies pending migrations. An advisory lock serializes concurrent runs. */
export async function applyMigrations(databaseUrl: string): Promise<void> {
  await runWithConnection(databaseUrl, async (client) => {
    await client.query("select pg_advisory_lock(hashtext('lellow migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
