import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { splitIntoBatches } from '@/domain/splitIntoBatches';
import type { Session } from './Database';

const BATCH_ROW_COUNT = 2000;

/** Like `inArray`, but with one parameter, so that SQLite's variable limit never applies. */
export function isAmong(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

function isSqlValue(value: unknown): boolean {
  return value === null || typeof value === 'string' || typeof value === 'number';
}

/**
 * Inserts `rows`, which must all have the same keys. A row whose key exists is either skipped or
 * has those columns updated. Each batch is one statement with one JSON parameter, because every
 * statement and parameter crosses the native bridge.
 */
export async function insertRows<Table extends SQLiteTable>(
  session: Session,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  onConflict: 'skip' | 'update',
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columns = Object.entries(getTableColumns(table)).filter(([key]) => key in firstRow);
  const names = columns.map(([, column]) => `"${column.name}"`);
  const assignments = columns
    .filter(([, column]) => !column.primary)
    .map(([, { name }]) => `"${name}" = excluded."${name}"`);
  const conflictAction = onConflict === 'skip' ? 'nothing' : `update set ${assignments.join()}`;

  for (const batch of splitIntoBatches<Record<string, unknown>>(rows, BATCH_ROW_COUNT)) {
    const varyingKeys: string[] = [];
    // Extracting from JSON is most of the cost, so a value that all rows share is bound once.
    const selections = columns.map(([key]) => {
      const value = batch[0]?.[key];
      const isShared = isSqlValue(value) && batch.every((row) => row[key] === value);
      return isShared ? sql`${value}` : sql.raw(`value ->> ${varyingKeys.push(key) - 1}`);
    });
    const tuples = batch.map((row) => varyingKeys.map((key) => row[key]));
    // SQLite needs a WHERE clause to parse ON CONFLICT after a SELECT.
    await session.run(sql`
      insert into ${table} (${sql.raw(names.join())})
      select ${sql.join(selections, sql`,`)} from json_each(${JSON.stringify(tuples)}) where true
      on conflict do ${sql.raw(conflictAction)}
    `);
  }
}
