import { sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The pool or an open transaction. */
export type Executor = NodePgDatabase;

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export function createPool(databaseUrl: string, size: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    // Statements that are started together share a round trip. They still run in order.
    pipeline: true,
    keepAlive: true,
    connectionTimeoutMillis: 15_000,
    // A stalled process must not keep a profile's row lock.
    idle_in_transaction_session_timeout: 30_000,
  });
  // The pool handles errors of idle clients only; an unhandled one would end the process.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ error }, 'database connection lost'));
  });
  pool.on('error', (error) => logger.debug({ error }, 'idle database connection removed'));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** Returns a function that calls `create` once per key. */
function memoizeByKey<Key extends object, Value>(create: (key: Key) => Value): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? create(key);
    values.set(key, value);
    return value;
  };
}

const getConnectionExecutor = memoizeByKey((client: pg.PoolClient): Executor =>
  drizzle(client, DRIZZLE_OPTIONS),
);

/**
 * Unlike `database.transaction`, this releases the connection when BEGIN fails, and reuses the
 * connection's prepared queries.
 */
export async function runTransaction<Result>(
  database: Database,
  run: (transaction: Executor) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    await client.query('begin');
    const result = await run(getConnectionExecutor(client));
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}

/**
 * Builds a query once per executor, for the paths of every push and pull, where building costs
 * more than running. PostgreSQL may keep one plan for a query with a `name`, so name only those
 * whose best plan does not depend on their parameters or on table sizes.
 */
export function defineQuery<Result>(
  build: (executor: Executor) => {
    prepare(name: string): { execute(values: Record<string, unknown>): Promise<Result> };
  },
  name = '',
): (executor: Executor, values: Record<string, unknown>) => Promise<Result> {
  const getQuery = memoizeByKey((executor: Executor) => build(executor).prepare(name));
  return (executor, values) => getQuery(executor).execute(values);
}

/** Like `inArray`, with one bind parameter for any number of ids. */
export function matchAnyId(column: Column, ids: string[] | Placeholder): SQL {
  return sql`${column} = any(${Array.isArray(ids) ? sql.param(ids) : ids}::uuid[])`;
}

/** Returns the row of a statement that always returns one. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected one row, received none');
  return row;
}
