import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseConnection, SqlValue } from './DatabaseConnection';

const DATABASE_NAME = 'lellow.db';

export async function openSqliteDatabase(): Promise<DatabaseConnection> {
  // Android mounts the app again when it recreates the activity. The cached connection would then
  // have two owners, and the first one's garbage collection would close it.
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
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
