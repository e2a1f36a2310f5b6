import { databaseConfigSchema, parseConfig } from '../platform/config.ts';
import { migrateDatabase } from '../db/migrate.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  await migrateDatabase(parseConfig(databaseConfigSchema, process.env).DATABASE_URL);
  process.stdout.write('The database is up to date.\n');
});
