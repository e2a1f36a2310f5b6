import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };
/** A connection on which `runTransaction` has begun a transaction. */
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };
/** The pool or an open transaction. */
export type Queryable = Database | Transaction;

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
const CONNECTION_TIMEOUT_MS = 10_000;

// Paise, versions and three-decimal quantities all stay far below 2^53, so raw SQL returns numbers.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
// The default parser returns local midnight, which serializes as the previous day in India.
pg.types.setTypeParser(pg.types.builtins.DATE, String);

/** PostgreSQL settings in milliseconds. They are sent when connecting, so they cost no statement. */
export type SessionTimeouts = Record<string, number>;

/** Below the 180 s for which a proxy waits. */
const STATEMENT_TIMEOUT_MS = 170_000;
/** How long a frozen or unreachable server keeps its locks. */
const UNRESPONSIVE_CLIENT_TIMEOUT_MS = 10_000;

export const SERVER_TIMEOUTS: SessionTimeouts = {
  statement_timeout: STATEMENT_TIMEOUT_MS,
  // A waiter holds a pooled connection. The write queue retries a business's write.
  lock_timeout: 1000,
  idle_in_transaction_session_timeout: UNRESPONSIVE_CLIENT_TIMEOUT_MS,
  // A session that is blocked sending a large result is not idle.
  tcp_user_timeout: UNRESPONSIVE_CLIENT_TIMEOUT_MS,
};

/** A worker thread's snapshot locks no row, and is idle while the thread parses or renders. */
export const WORKER_TIMEOUTS: SessionTimeouts = {
  statement_timeout: STATEMENT_TIMEOUT_MS,
  idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
};

export function openDatabase(
  databaseUrl: string,
  poolSize: number,
  logger: Logger,
  timeouts: SessionTimeouts = {},
): Database {
  // The month-close queries of a large business trigger JIT, which costs more than it saves.
  const settings = Object.entries({ jit: 'off', ...timeouts });
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    // An idle connection stays open, because a new one has to plan every statement again.
    min: poolSize,
    pipeline: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    options: settings.map(([name, value]) => `-c ${name}=${value}`).join(' '),
  });
  // An 'error' event without a listener ends the process. The pool emits it for idle connections,
  // and a checked-out client emits it itself.
  const logConnectionError = (error: Error): void => {
    logger.warn({ error }, 'database connection lost');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle(pool, DRIZZLE_OPTIONS);
}
