import { createHash, randomBytes } from 'node:crypto';
import type pg from 'pg';
import { listMigrations, migrateDatabase } from '../src/db/migrate.ts';
import { buildDatabaseUrl, listDatabaseNames, withAdminClient } from './postgres.ts';

const TEMPLATE_PREFIX = 'pheri_template_';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

/** The name holds a hash of the migrations, so editing one builds a new template. */
async function prepareTemplate(client: pg.Client): Promise<string> {
  // Held until `client` disconnects, so overlapping test runs share the template safely.
  await client.query(`select pg_advisory_lock(hashtext('${TEMPLATE_PREFIX}'))`);
  const migrationHash = createHash('sha1').update(JSON.stringify(listMigrations())).digest('hex');
  const templateName = TEMPLATE_PREFIX + migrationHash;
  const databaseNames = await listDatabaseNames(client);
  if (databaseNames.includes(templateName)) return templateName;

  for (const staleName of databaseNames.filter((name) => name.startsWith(TEMPLATE_PREFIX))) {
    await client.query(`drop database ${client.escapeIdentifier(staleName)} with (force)`);
  }
  // Renamed last, so that an interrupted run leaves no half-migrated template.
  const draftName = `${TEMPLATE_PREFIX}draft`;
  await client.query(`create database ${draftName} encoding 'UTF8' template template0`);
  await migrateDatabase(buildDatabaseUrl(draftName));
  await client.query(`alter database ${draftName} rename to ${templateName}`);
  return templateName;
}

/** Copies the database `templateName`, by default one that is migrated and empty. */
export async function createTemporaryDatabase({
  templateName,
}: { templateName?: string } = {}): Promise<TemporaryDatabase> {
  const name = `pheri_test_${randomBytes(6).toString('hex')}`;
  await withAdminClient(async (client) => {
    const sourceName = templateName ?? (await prepareTemplate(client));
    await client.query(`create database ${name} encoding 'UTF8' template ${sourceName}`);
  });

  return {
    name,
    url: buildDatabaseUrl(name),
    async drop() {
      await withAdminClient((client) =>
        client.query(`drop database if exists ${name} with (force)`),
      );
    },
  };
}

export async function withTemporaryDatabase(
  options: { templateName?: string },
  callback: (database: TemporaryDatabase) => Promise<void>,
): Promise<void> {
  const database = await createTemporaryDatabase(options);
  try {
    await callback(database);
  } finally {
    await database.drop();
  }
}
