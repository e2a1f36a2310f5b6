import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import pg from 'pg';
import type { Database } from './database.ts';
import { findDatabaseError } from './errors.ts';

const MIGRATION_CONFIG = {
  migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)),
};
const UNDEFINED_TABLE = '42P01';

export function listMigrations(): MigrationMeta[] {
  return readMigrationFiles(MIGRATION_CONFIG);
}

/** Applies the SQL migrations and the job queue's own. Concurrent calls run one at a time. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('pheri_migrations'))`);
    await migrate(drizzle(client), MIGRATION_CONFIG);
    await runMigrations({ connectionString: databaseUrl });
  } finally {
    await client.end();
  }
}

/** A database that is ahead of this build counts as current, which allows a rolling deployment. */
export async function isSchemaCurrent(database: Database): Promise<boolean> {
  try {
    const appliedCount = await database.$count(sql`drizzle.__drizzle_migrations`);
    return appliedCount >= listMigrations().length;
  } catch (error) {
    if (findDatabaseError(error)?.code === UNDEFINED_TABLE) return false;
    throw error;
  }
}
