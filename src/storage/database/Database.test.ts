import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import { createMemoryDatabase } from '../../../test/support/sqlJsConnection';
import migrationScripts from '../migrations/bundle.json';
import { tombstones } from '../schema';
import { openDatabase } from './Database';
import { NewerDatabaseError } from './migrate';

const openTestDatabase = async () => openDatabase(await createMemoryDatabase().open());
const listIds = (database) =>
  database.read((session) => session.select({ id: tombstones.id }).from(tombstones));
const insertId = (session, id) => session.insert(tombstones).values({ id });

async function insertIdAndFail(session) {
  await insertId(session, 'failed');
  throw new Error('interrupted');
}

test('the bundled migrations match the SQL files', () => {
  const files = readMigrationFiles({ migrationsFolder: 'src/storage/migrations' });
  expect(migrationScripts).toEqual(files.map((file) => file.sql.join('')));
});

test('a database from a later release is refused', async () => {
  const connection = await createMemoryDatabase().open();
  await connection.execute('PRAGMA user_version = 999');
  await expect(openDatabase(connection)).rejects.toThrow(NewerDatabaseError);
});

test('a failed transaction does not roll back an overlapping one', async () => {
  const database = await openTestDatabase();
  await Promise.allSettled([
    database.write((session) => insertId(session, 'stored')),
    database.write(insertIdAndFail),
  ]);
  expect(await listIds(database)).toEqual([{ id: 'stored' }]);
});

test('subscribers are notified of commits only', async () => {
  const database = await openTestDatabase();
  const listener = jest.fn();
  database.subscribe(listener);
  await Promise.allSettled([
    database.write(insertIdAndFail),
    database.write((session) => insertId(session, 'stored')),
  ]);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a full database is reported as the cause of a failed write', async () => {
  const database = await openTestDatabase();
  await database.read((session) => session.run(sql`PRAGMA max_page_count = 1`));
  const write = database.write((session) => insertId(session, 'x'.repeat(100_000)));
  await expect(write).rejects.toMatchObject({ cause: { message: 'database or disk is full' } });
});
