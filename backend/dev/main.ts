import { runCommand } from '../src/cli/runCommand.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { waitForShutdownSignal } from '../src/server.ts';
import { createDevDependencies, createDevLogger } from './dependencies.ts';
import { startDevServer } from './devServer.ts';
import { createDevDatabaseIfMissing, getDevDatabaseUrl } from './postgres.ts';
import { SEED_LOGINS } from './seed/logins.ts';
import { seedDairyIfMissing } from './seed/seedDairy.ts';

await runCommand(async () => {
  await createDevDatabaseIfMissing();
  await migrateDatabase(getDevDatabaseUrl());

  const dependencies = createDevDependencies(
    // A developer signs in with the same few numbers many times an hour.
    { CODE_REQUESTS_PER_PHONE_PER_HOUR: '30', ...process.env, DATABASE_URL: getDevDatabaseUrl() },
    createDevLogger('info'),
  );
  await seedDairyIfMissing(dependencies);
  const server = await startDevServer(dependencies);
  dependencies.logger.info(`Pheri server listening on http://localhost:${server.port}`);
  const logins = Object.entries(SEED_LOGINS).map(([role, { phone }]) => `${role} ${phone}`);
  dependencies.logger.info(`Sample logins: ${logins.join(', ')}. Codes appear in this log.`);

  await waitForShutdownSignal();
  await server.stop();
});
