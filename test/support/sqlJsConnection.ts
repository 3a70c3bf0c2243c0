import initSqlJs, { type Database } from 'sql.js';

import type { DatabaseConnection, SqlValue } from '@/services/database/DatabaseConnection';
import { createStatementCache, type StatementCache } from '@/services/database/statementCache';

let sqlJs: ReturnType<typeof initSqlJs> | undefined;

/** A real SQLite database in memory. Its content outlives each connection, like a file. */
export interface MemoryDatabase {
  open(): Promise<DatabaseConnection>;
  exportBytes(): Uint8Array;
  /** Frees the WebAssembly memory, which garbage collection does not. */
  dispose(): void;
}

function createSqlJsStatementCache(database: Database): StatementCache {
  return createStatementCache(async (source) => {
    const statement = database.prepare(source);
    return {
      async execute(parameters) {
        statement.bind(parameters);
        const rows: SqlValue[][] = [];
        while (statement.step()) rows.push(statement.get() as SqlValue[]);
        return rows;
      },
      finalize: async () => void statement.free(),
    };
  });
}

export function createMemoryDatabase(initialBytes?: Uint8Array): MemoryDatabase {
  let database: Database | undefined;
  let statements: StatementCache | undefined;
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
          const currentDatabase = getDatabase();
          return (statements ??= createSqlJsStatementCache(currentDatabase)).query(
            statement,
            parameters,
          );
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
      // An export frees every prepared statement.
      statements = undefined;
      return database.export();
    },
  };
}
