// The server that browser tests and the simulation spawn: a temporary database and control routes.
import { waitForShutdownSignal } from '../src/server.ts';
import { createControlRouter } from './controlRouter.ts';
import { createDevDependencies, createDevLogger, TEST_ENVIRONMENT } from './dependencies.ts';
import { startDevServer } from './devServer.ts';
import { createTemporaryDatabase } from './temporaryDatabase.ts';

const shutdownSignal = waitForShutdownSignal();
const database = await createTemporaryDatabase();
try {
  const environment = { ...TEST_ENVIRONMENT, ...process.env, DATABASE_URL: database.url };
  const dependencies = createDevDependencies(environment, createDevLogger('warn'));
  const server = await startDevServer(dependencies, createControlRouter(dependencies));
  // With PORT=0, the address is known only once the server is listening.
  dependencies.config.PUBLIC_URL = `http://127.0.0.1:${server.port}`;
  console.log(`Pheri test server listening on ${dependencies.config.PUBLIC_URL}`);

  await shutdownSignal;
  await server.stop();
} finally {
  await database.drop();
}
