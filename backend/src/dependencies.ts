import type { Logger } from 'pino';
import type { ServerConfig } from './config.ts';
import type { Database } from './db/database.ts';
import type { WriteQueue } from './db/writeQueue.ts';
import type { CodeSender } from './gateways/codeSender.ts';
import type { PushGateway } from './gateways/pushGateway.ts';

export interface Clock {
  getNow: () => Date;
}

export const systemClock: Clock = { getNow: () => new Date() };

/** Constructed by an entry point and passed to every request handler and job. */
export interface Dependencies {
  config: ServerConfig;
  database: Database;
  writeQueue: WriteQueue;
  clock: Clock;
  logger: Logger;
  codeSender: CodeSender;
  pushGateway: PushGateway;
}
