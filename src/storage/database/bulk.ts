import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Session } from './Database';

const BATCH_ROW_COUNT = 2000;

/** Like `inArray`, but with one parameter, so that SQLite's variable limit never applies. */
export function isAmong(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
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
  const selections = columns.map((_, index) => `value ->> ${index}`);
  const assignments = columns
    .filter(([, column]) => !column.primary)
    .map(([, { name }]) => `"${name}" = excluded."${name}"`);
  const conflictAction = onConflict === 'skip' ? 'nothing' : `update set ${assignments.join()}`;

  for (let offset = 0; offset < rows.length; offset += BATCH_ROW_COUNT) {
    const tuples = rows
      .slice(offset, offset + BATCH_ROW_COUNT)
      .map((row: Record<string, unknown>) => columns.map(([key]) => row[key]));
    // SQLite needs a WHERE clause to parse ON CONFLICT after a SELECT.
    await session.run(sql`
      insert into ${table} (${sql.raw(names.join())})
      select ${sql.raw(selections.join())} from json_each(${JSON.stringify(tuples)}) where true
      on conflict do ${sql.raw(conflictAction)}
    `);
  }
}
