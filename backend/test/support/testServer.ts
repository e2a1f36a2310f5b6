import { afterAll, beforeAll, beforeEach } from 'vitest';
import {
  createDevDependencies,
  TEST_ENVIRONMENT,
  type DevDependencies,
  type Environment,
} from '../../dev/dependencies.ts';
import { createTemporaryDatabase } from '../../dev/temporaryDatabase.ts';
import { createApp } from '../../src/app.ts';
import { runQueuedJobs } from '../../src/jobRunner.ts';
import { createLogger, serializeError } from '../../src/platform/logger.ts';
import { startHttpServer } from '../../src/server.ts';

const DEFAULT_TEST_DATE = '2026-11-01';

export interface TestServer extends Pick<
  DevDependencies,
  'database' | 'clock' | 'codeSender' | 'pushGateway'
> {
  dependencies: DevDependencies;
  url: string;
  databaseUrl: string;
  /** What the production logger wrote during the current test. */
  logLines: string[];
  /** The errors behind `logLines`, with the messages that the logger drops. */
  loggedErrors: unknown[];
  /** No job runs until a test calls this. */
  runJobs: () => Promise<void>;
  stop: () => Promise<void>;
}

async function startTestServer(environment: Environment): Promise<TestServer> {
  const temporaryDatabase = await createTemporaryDatabase();
  const logLines: string[] = [];
  const loggedErrors: unknown[] = [];
  const recordError = (error: unknown) => {
    loggedErrors.push(error);
    return serializeError(error);
  };
  const logger = createLogger('info', { write: (line) => logLines.push(line) }).child(
    {},
    { serializers: { error: recordError } },
  );
  const dependencies = createDevDependencies(
    {
      ...TEST_ENVIRONMENT,
      PUBLIC_URL: 'https://pheri.example',
      DATABASE_URL: temporaryDatabase.url,
      ...environment,
    },
    logger,
  );
  const httpServer = await startHttpServer(createApp(dependencies), dependencies.config);
  dependencies.clock.setDate(DEFAULT_TEST_DATE);

  return {
    ...dependencies,
    dependencies,
    url: `http://127.0.0.1:${httpServer.port}`,
    databaseUrl: temporaryDatabase.url,
    logLines,
    loggedErrors,
    runJobs: () => runQueuedJobs(dependencies),
    async stop() {
      await httpServer.stop();
      await dependencies.database.$client.end();
      await temporaryDatabase.drop();
    },
  };
}

/**
 * Gives the test file a server with its own database. The returned object is filled in before the
 * first test, and each test starts with the clock frozen at 06:00 on 1 November 2026.
 */
export function setUpTestServer({
  environment = {},
}: { environment?: Environment } = {}): TestServer {
  const server = {} as TestServer;

  beforeAll(async () => {
    Object.assign(server, await startTestServer(environment));
  });
  afterAll(() => server.stop?.());
  beforeEach(({ onTestFailed }) => {
    server.clock.setDate(DEFAULT_TEST_DATE);
    server.logLines.length = 0;
    server.loggedErrors.length = 0;
    server.pushGateway.messages.length = 0;
    onTestFailed(() => server.loggedErrors.slice(0, 3).forEach((error) => console.error(error)));
  });

  return server;
}
