import type { DatabaseConnection } from '@/services/database/DatabaseConnection';

import migrationScripts from '../migrations/bundle.json';

/** The database was written by a later release, so opening it could damage it. */
export class NewerDatabaseError extends Error {
  constructor(schemaVersion: number) {
    super(`user_version ${schemaVersion} exceeds the supported ${migrationScripts.length}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Applies each migration after `PRAGMA user_version`, in a transaction of its own. */
export async function migrateDatabase(connection: DatabaseConnection): Promise<void> {
  const rows = await connection.query('PRAGMA user_version', []);
  const schemaVersion = Number(rows[0]?.[0]);
  if (schemaVersion > migrationScripts.length) throw new NewerDatabaseError(schemaVersion);
  for (const [index, script] of migrationScripts.entries()) {
    if (index < schemaVersion) continue;
    await connection.execute(`BEGIN; ${script}; PRAGMA user_version = ${index + 1}; COMMIT;`);
  }
}
