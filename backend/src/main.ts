import { createApp } from './app.ts';
import { runCommand } from './cli/runCommand.ts';
import { openDatabase, SERVER_TIMEOUTS } from './db/database.ts';
import { isSchemaCurrent } from './db/migrate.ts';
import { createWriteQueue } from './db/writeQueue.ts';
import { createSmtpCodeSender } from './gateways/smtpCodeSender.ts';
import { createRelayPushGateway } from './modules/identity/index.ts';
import { parseConfig, productionConfigSchema } from './platform/config.ts';
import { createLogger } from './platform/logger.ts';
import { createAdmissionQueues } from './runtime/admission.ts';
import { systemClock, type Dependencies } from './runtime/dependencies.ts';
import { createWorkerPool } from './runtime/workerPool.ts';
import { startServer, waitForShutdownSignal } from './server.ts';

await runCommand(async () => {
  const config = parseConfig(productionConfigSchema, process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const database = openDatabase(
    config.DATABASE_URL,
    config.DATABASE_POOL_SIZE,
    logger,
    SERVER_TIMEOUTS,
  );
  if (!(await isSchemaCurrent(database))) {
    throw new Error('The database has pending migrations. Run `npm run migrate`.');
  }
  if (!config.PUSH_RELAY_URL) logger.warn('pushes are off, because PUSH_RELAY_URL is not set');

  const dependencies: Dependencies = {
    config,
    logger,
    database,
    writeQueue: createWriteQueue(),
    admissionQueues: createAdmissionQueues(),
    workerPool: createWorkerPool(),
    clock: systemClock,
    codeSender: createSmtpCodeSender(config),
    pushGateway: createRelayPushGateway(database, config),
  };
  const server = await startServer(createApp(dependencies), dependencies);
  logger.info(`listening on http://${config.HOST}:${server.port}`);

  logger.info({ signal: await waitForShutdownSignal() }, 'shutting down');
  await server.stop();
});
