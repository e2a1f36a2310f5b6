import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<NodePgDatabase['transaction']>[0]>[0];
/** The pool or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
const CONNECTION_TIMEOUT_MS = 10_000;

// Paise, versions and three-decimal quantities all stay far below 2^53, so raw SQL returns numbers.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
// The default parser returns local midnight, which serializes as the previous day in India.
pg.types.setTypeParser(pg.types.builtins.DATE, String);

export function openDatabase(databaseUrl: string, poolSize: number, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // The month-close queries of a large business trigger JIT, which costs more than it saves.
    options: '-c jit=off',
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
