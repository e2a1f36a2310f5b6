import type { SqlConnection } from '../lib/device';
import { createDatabase, throwStorageError, type Database } from './database';
import { INITIAL_SCHEMA } from './migrations/001-initialSchema';

/** Append only: `PRAGMA user_version` is the number of migrations that a database has run. */
const MIGRATIONS = [INITIAL_SCHEMA];

export async function migrateDatabase(
  database: Database,
  migrations: readonly string[],
): Promise<void> {
  await database.write(async (transaction) => {
    const [pragma] = await transaction.getAll<{ user_version: number }>('PRAGMA user_version');
    const pendingMigrations = migrations.slice(pragma?.user_version);
    if (pendingMigrations.length === 0) return;
    for (const migration of pendingMigrations) await transaction.execute(migration);
    await transaction.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}

export async function prepareDatabase(connection: SqlConnection): Promise<Database> {
  await connection.execAsync('PRAGMA journal_mode = WAL').catch(throwStorageError);
  const database = createDatabase(connection);
  await migrateDatabase(database, MIGRATIONS);
  return database;
}
