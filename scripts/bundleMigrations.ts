import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeFileSync } from 'node:fs';

// Drizzle's migrator reads from disk, so the app bundles the statements as JSON instead.
const migrationsFolder = 'src/storage/migrations';
const scripts = readMigrationFiles({ migrationsFolder }).map(({ sql }) => sql.join(''));
writeFileSync(`${migrationsFolder}/bundle.json`, `${JSON.stringify(scripts, null, 2)}\n`);
