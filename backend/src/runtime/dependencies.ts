import type { Logger } from 'pino';
import type { Database } from '../db/database.ts';
import type { WriteQueue } from '../db/writeQueue.ts';
import type { CodeSender, PushGateway } from '../gateways/gateways.ts';
import type { ServerConfig } from '../platform/config.ts';
import type { FairQueue, Workload } from './admission.ts';
import type { WorkerPool } from './workerPool.ts';

export interface Clock {
  getNow: () => Date;
}

export const systemClock: Clock = { getNow: () => new Date() };

/** Constructed by an entry point and passed to every request handler and job. */
export interface Dependencies {
  config: ServerConfig;
  database: Database;
  writeQueue: WriteQueue;
  admissionQueues: Record<Workload, FairQueue>;
  workerPool: WorkerPool;
  clock: Clock;
  logger: Logger;
  codeSender: CodeSender;
  pushGateway: PushGateway;
}
