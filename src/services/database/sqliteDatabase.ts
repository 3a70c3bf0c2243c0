import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseConnection, SqlValue } from './DatabaseConnection';
import { createStatementCache } from './statementCache';

const DATABASE_NAME = 'lellow.db';

export async function openSqliteDatabase(): Promise<DatabaseConnection> {
  // Android mounts the app again when it recreates the activity. The cached connection would then
  // have two owners, and the first one's garbage collection would close it.
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  const statements = createStatementCache(async (source) => {
    const statement = await database.prepareAsync(source);
    return {
      async execute(parameters) {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return result.getAllAsync();
      },
      finalize: () => statement.finalizeAsync(),
    };
  });
  return {
    execute: (script) => database.execAsync(script),
    query: statements.query,
    async close() {
      await statements.clear();
      await database.closeAsync();
    },
  };
}
