import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { DatabaseConnection } from '@/services/database/DatabaseConnection';

import { migrateDatabase } from './migrate';

/** A query builder that is valid inside one `read` or `write` callback. */
export type Session = SqliteRemoteDatabase;

/** The callbacks run one at a time, so one must not wait for another `read` or `write`. */
export interface Database {
  read<Result>(operation: (session: Session) => PromiseLike<Result>): Promise<Result>;
  /** Runs `operation` in a transaction and notifies subscribers after the commit. */
  write<Result>(operation: (session: Session) => PromiseLike<Result>): Promise<Result>;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: () => void): () => void;
  close(): Promise<void>;
}

// FULL makes a commit survive power loss. Secure delete keeps erased words out of free pages.
// A bulk import touches index pages at random, and would overflow the default 2 MB page cache.
// Its statement journals would otherwise be temporary files.
const CONNECTION_SETTINGS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = FAST;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32768;
`;

export async function openDatabase(connection: DatabaseConnection): Promise<Database> {
  try {
    await connection.execute(CONNECTION_SETTINGS);
    await migrateDatabase(connection);
  } catch (error) {
    // Closing rolls back a failed migration and lets a retry open the file again.
    await connection.close();
    throw error;
  }

  const mutex = new Mutex();
  const listeners = new Set<() => void>();
  const session = drizzle(async (statement, parameters, method) => {
    const rows = await connection.query(statement, parameters);
    // For `get`, Drizzle expects the row itself, and undefined when there is none.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });

  async function runTransaction<Result>(
    operation: (session: Session) => PromiseLike<Result>,
  ): Promise<Result> {
    await connection.execute('BEGIN IMMEDIATE');
    try {
      const result = await operation(session);
      await connection.execute('COMMIT');
      return result;
    } catch (error) {
      // On a full disk SQLite has already rolled back, and ROLLBACK's error would hide the cause.
      await connection.execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    read: (operation) => mutex.runExclusive(async () => operation(session)),
    async write(operation) {
      const result = await mutex.runExclusive(() => runTransaction(operation));
      listeners.forEach((listener) => listener());
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
