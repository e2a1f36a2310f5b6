import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import type { PoolClient } from 'pg';
import { getBusinessDate } from '../domain/dates.ts';
import { HttpError } from '../domain/httpError.ts';
import type {
  MemberReadContext,
  MemberRecord,
  MemberWriteContext,
  ReadContext,
  WriteContext,
} from './contexts.ts';
import { DRIZZLE_OPTIONS, type Database, type Transaction } from './database.ts';
import { executeStatement, type CachedStatement } from './cachedStatements.ts';
import type { WriteQueue } from './writeQueue.ts';

interface TransactionDependencies {
  database: Database;
  writeQueue: WriteQueue;
  clock: { getNow: () => Date };
}

type MemberDependencies = TransactionDependencies & { member: MemberRecord };

/** A Drizzle instance caches column names, so each pooled connection keeps its own. */
const databasesByClient = new WeakMap<PoolClient, NodePgDatabase>();

function getClientDatabase(client: PoolClient): NodePgDatabase {
  const database = databasesByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
  databasesByClient.set(client, database);
  return database;
}

/**
 * Use this, not `database.transaction`: Drizzle never returns the connection to the pool when
 * BEGIN fails, so a database restart would shrink the pool for good.
 */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await getClientDatabase(client).transaction(callback, config);
  } finally {
    client.release();
  }
}

interface LockedBusiness {
  syncVersion: number;
  lastSettlementDate: string | null;
}

const LOCK_STATEMENT: CachedStatement = {
  key: 'lock business',
  build: (bind) => sql`
    update businesses set sync_version = sync_version + 1 where id = ${bind('businessId', 'uuid')}
    returning sync_version as "syncVersion", last_settlement_date as "lastSettlementDate"`,
};

/**
 * Increments the business's `syncVersion` first. That row lock serializes the business's writes,
 * so versions commit in order and a sync cursor never passes an uncommitted row. Not reentrant.
 */
export function runBusinessTransaction<Result>(
  { database, writeQueue, clock }: TransactionDependencies,
  businessId: string,
  callback: (context: WriteContext) => Promise<Result>,
): Promise<Result> {
  return writeQueue.enqueueWrite(businessId, () =>
    runTransaction(database, async (transaction) => {
      const [business] = await executeStatement<LockedBusiness>(transaction, LOCK_STATEMENT, {
        businessId,
      });
      if (!business) throw new HttpError(404, 'NOT_FOUND', `business ${businessId} does not exist`);
      const now = clock.getNow();
      const { syncVersion } = business;
      return callback({
        transaction,
        businessId,
        syncVersion,
        lastSettlement: { date: business.lastSettlementDate },
        now,
        today: getBusinessDate(now),
      });
    }),
  );
}

export function runMemberTransaction<Result>(
  dependencies: MemberDependencies,
  callback: (context: MemberWriteContext) => Promise<Result>,
): Promise<Result> {
  const { member } = dependencies;
  return runBusinessTransaction(dependencies, member.businessId, (context) =>
    callback({ ...context, member }),
  );
}

/** Runs every query of `callback` in one read-only snapshot, without taking the business's lock. */
export function runBusinessRead<Result>(
  { database, clock }: TransactionDependencies,
  businessId: string,
  callback: (context: ReadContext) => Promise<Result>,
): Promise<Result> {
  const now = clock.getNow();
  return runTransaction(
    database,
    (transaction) => callback({ transaction, businessId, now, today: getBusinessDate(now) }),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

export function runMemberRead<Result>(
  dependencies: MemberDependencies,
  callback: (context: MemberReadContext) => Promise<Result>,
): Promise<Result> {
  const { member } = dependencies;
  return runBusinessRead(dependencies, member.businessId, (context) =>
    callback({ ...context, member }),
  );
}
