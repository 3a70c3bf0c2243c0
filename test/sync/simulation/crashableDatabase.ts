import type { DatabaseConnection } from '@/services/database/DatabaseConnection';

import { createMemoryDatabase } from '../../support/sqlJsConnection';

export interface CrashableDatabase {
  open(): Promise<DatabaseConnection>;
  /** After this many more statements the app has crashed: every later one fails, ROLLBACK included. */
  remainingStatementCount: number;
  dispose(): void;
}

export function createCrashableDatabase(): CrashableDatabase {
  const memoryDatabase = createMemoryDatabase();
  const database: CrashableDatabase = {
    remainingStatementCount: Infinity,
    dispose: memoryDatabase.dispose,
    async open() {
      const connection = await memoryDatabase.open();
      database.remainingStatementCount = Infinity;
      async function countStatement(): Promise<void> {
        if (database.remainingStatementCount-- <= 0) throw new Error('The app has crashed');
      }
      return {
        execute: (script) => countStatement().then(() => connection.execute(script)),
        query: (...parameters) => countStatement().then(() => connection.query(...parameters)),
        close: connection.close,
      };
    },
  };
  return database;
}
