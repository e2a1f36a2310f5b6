// The server process that tests and benchmarks spawn, with control routes. It creates and drops a
// temporary database, unless SHARED_DATABASE_URL names one that the caller manages.
import { waitForShutdownSignal } from '../src/server.ts';
import { createControlRouter } from './controlRouter.ts';
import { createDevDependencies, createDevLogger, TEST_ENVIRONMENT } from './dependencies.ts';
import { startDevServer } from './devServer.ts';
import { createTemporaryDatabase } from './temporaryDatabase.ts';

const shutdownSignal = waitForShutdownSignal();
const sharedDatabaseUrl = process.env.SHARED_DATABASE_URL;
const temporaryDatabase = sharedDatabaseUrl ? undefined : await createTemporaryDatabase();
try {
  const databaseUrl = temporaryDatabase?.url ?? sharedDatabaseUrl;
  const environment = { ...TEST_ENVIRONMENT, ...process.env, DATABASE_URL: databaseUrl };
  const dependencies = createDevDependencies(environment, createDevLogger('warn'));
  const server = await startDevServer(dependencies, createControlRouter(dependencies));
  // With PORT=0, the address is known only once the server is listening.
  dependencies.config.PUBLIC_URL = `http://127.0.0.1:${server.port}`;
  console.log(`Pheri test server listening on ${dependencies.config.PUBLIC_URL}`);

  await shutdownSignal;
  await server.stop();
} finally {
  await temporaryDatabase?.drop();
}
