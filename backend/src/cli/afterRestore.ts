// Run once after restoring a backup, before any server starts: `npm run after-restore [-- --skip=N]`.
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { openDatabase } from '../db/database.ts';
import { migrateDatabase } from '../db/migrate.ts';
import { prepareRestoredBusinesses } from '../modules/sync/index.ts';
import { databaseConfigSchema, parseConfig } from '../platform/config.ts';
import { createLogger } from '../platform/logger.ts';
import { runCommand } from './runCommand.ts';

const optionsSchema = z.object({ skip: z.coerce.number().int().min(0).max(100_000).default(1000) });

await runCommand(async () => {
  const { DATABASE_URL } = parseConfig(databaseConfigSchema, process.env);
  const { values } = parseArgs({ options: { skip: { type: 'string' } } });
  const { skip } = parseConfig(optionsSchema, values);

  await migrateDatabase(DATABASE_URL);
  const database = openDatabase(DATABASE_URL, 1, createLogger('warn'));
  const businessCount = await prepareRestoredBusinesses(database, skip, new Date());
  await database.$client.end();
  process.stdout.write(
    `Prepared ${businessCount} business(es), whose owners must confirm their teams in the app. Take a new backup now.\n`,
  );
});
