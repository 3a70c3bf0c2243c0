import initSqlJs, { type Database } from 'sql.js';

import type { DatabaseConnection, SqlValue } from '@/services/database/DatabaseConnection';

let sqlJs: ReturnType<typeof initSqlJs> | undefined;

/** A real SQLite database in memory. Its content outlives each connection, like a file. */
export interface MemoryDatabase {
  open(): Promise<DatabaseConnection>;
  exportBytes(): Uint8Array;
  /** Frees the WebAssembly memory, which garbage collection does not. */
  dispose(): void;
}

export function createMemoryDatabase(initialBytes?: Uint8Array): MemoryDatabase {
  let database: Database | undefined;
  return {
    async open() {
      sqlJs ??= initSqlJs();
      const openedDatabase = (database ??= new (await sqlJs).Database(initialBytes));
      let isClosed = false;
      const getDatabase = () => {
        if (isClosed) throw new Error('The connection is closed');
        return openedDatabase;
      };
      return {
        execute: async (script) => void getDatabase().exec(script),
        query: async (statement, parameters) => {
          const prepared = getDatabase().prepare(statement, parameters);
          try {
            const rows: SqlValue[][] = [];
            while (prepared.step()) rows.push(prepared.get() as SqlValue[]);
            return rows;
          } finally {
            prepared.free();
          }
        },
        close: async () => {
          isClosed = true;
          // Closing a file discards its open transaction. The savepoint makes sure there is one.
          openedDatabase.exec('SAVEPOINT closing; ROLLBACK');
        },
      };
    },
    dispose: () => database?.close(),
    exportBytes() {
      if (!database) throw new Error('The database has not been opened');
      return database.export();
    },
  };
}
