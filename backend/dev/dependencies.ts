import { pino, stdSerializers, type Logger } from 'pino';
import createPrettyStream from 'pino-pretty';
import { parseConfig, serverConfigSchema } from '../src/platform/config.ts';
import { openDatabase, SERVER_TIMEOUTS } from '../src/db/database.ts';
import { createWriteQueue } from '../src/db/writeQueue.ts';
import { createAdmissionQueues } from '../src/runtime/admission.ts';
import type { Dependencies } from '../src/runtime/dependencies.ts';
import { createWorkerPool } from '../src/runtime/workerPool.ts';
import { createFakeCodeSender, type FakeCodeSender } from './fakeCodeSender.ts';
import { createFakePushGateway, type FakePushGateway } from './fakePushGateway.ts';
import { createSettableClock, type SettableClock } from './settableClock.ts';

export type Environment = Record<string, string | undefined>;

export interface DevDependencies extends Dependencies {
  clock: SettableClock;
  codeSender: FakeCodeSender;
  pushGateway: FakePushGateway;
}

export const DEV_AUTH_SECRET = 'development-only-secret-that-protects-nothing';

/** Automated runs send every request from one address, far faster than a person. */
export const TEST_ENVIRONMENT: Environment = {
  HOST: '127.0.0.1',
  PORT: '0',
  DATABASE_POOL_SIZE: '6',
  REQUESTS_PER_MINUTE: '1000000',
  CODE_REQUESTS_PER_PHONE_PER_HOUR: '1000000',
  CODE_REQUESTS_PER_IP_PER_HOUR: '1000000',
  CODE_REQUESTS_PER_DAY: '1000000',
};

/** The test servers of one process share it, because a thread takes seconds to load TypeScript. */
export const workerPool = createWorkerPool(new URL('workerMain.js', import.meta.url).href);

/** Unlike the production logger, this one prints error messages in full. */
export function createDevLogger(level: string): Logger {
  return pino(
    { level, base: null, errorKey: 'error', serializers: { error: stdSerializers.err } },
    createPrettyStream({ singleLine: true, sync: true }),
  );
}

export function createDevDependencies(environment: Environment, logger: Logger): DevDependencies {
  const config = parseConfig(serverConfigSchema, {
    ...environment,
    AUTH_SECRET: environment.AUTH_SECRET || DEV_AUTH_SECRET,
    PUBLIC_URL: environment.PUBLIC_URL || `http://localhost:${environment.PORT || 3000}`,
    TRUSTED_PROXY_COUNT: environment.TRUSTED_PROXY_COUNT || '0',
    OPERATOR_NAME: environment.OPERATOR_NAME || 'Pheri Development',
    OPERATOR_EMAIL: environment.OPERATOR_EMAIL || 'help@pheri.example',
  });
  const database = openDatabase(
    config.DATABASE_URL,
    config.DATABASE_POOL_SIZE,
    logger,
    SERVER_TIMEOUTS,
  );

  return {
    config,
    logger,
    database,
    writeQueue: createWriteQueue(),
    admissionQueues: createAdmissionQueues(),
    workerPool,
    clock: createSettableClock(),
    codeSender: createFakeCodeSender(logger),
    pushGateway: createFakePushGateway(database, logger),
  };
}
