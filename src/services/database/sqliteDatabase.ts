import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseConnection, SqlValue } from './DatabaseConnection';

const DATABASE_NAME = 'lellow.db';

export async function openSqliteDatabase(): Promise<DatabaseConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    execute: (script) => database.execAsync(script),
    async query(source, parameters) {
      const statement = await database.prepareAsync(source);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        // After a failed statement this rejects too, which would hide the SQL error.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    close: () => database.closeAsync(),
  };
}
