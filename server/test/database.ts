import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

import type { Device } from './client.js';
import type { TestInstance } from './testInstance.js';

/** Runs `statement` in a transaction that stays open until the returned function commits it. */
export async function holdTransaction(
  server: TestInstance,
  statement: string,
  values: unknown[] = [],
) {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query(statement, values);
  return () => client.query('commit');
}

export function holdProfileLock({ server, profileId }: Device) {
  return holdTransaction(server, 'select from profiles where id = $1 for no key update', [
    profileId,
  ]);
}

export async function waitForBlockedQueries(server: TestInstance, queryCount: number) {
  const query = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await server.runSql(query)).rowCount).toBe(queryCount);
}

/** Returns every row of the application's tables as text. */
export async function readAllTables(server: TestInstance) {
  const query = `select query_to_xml(format('select * from %I t order by t::text', tablename), true, false, '')::text as content
    from pg_tables where schemaname = 'public' order by tablename`;
  return (await server.runSql(query)).rows.map(({ content }) => content).join('\n');
}
