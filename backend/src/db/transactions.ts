import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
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
import { createPipeline, type Pipeline } from './pipeline.ts';
import type { WriteQueue } from './writeQueue.ts';

interface TransactionDependencies {
  database: Database;
  writeQueue: WriteQueue;
  clock: { getNow: () => Date };
}

type MemberDependencies = TransactionDependencies & { member: MemberRecord };

/** A Drizzle instance caches column names, so each pooled connection keeps its own. */
const transactionsByClient = new WeakMap<PoolClient, Transaction>();

function getClientTransaction(client: PoolClient): Transaction {
  const transaction = transactionsByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
  transactionsByClient.set(client, transaction);
  return transaction;
}

async function commitTransaction(client: PoolClient): Promise<void> {
  // After a failed statement, PostgreSQL answers COMMIT with ROLLBACK and no error.
  const { command } = await client.query('commit');
  if (command !== 'COMMIT') throw new Error(`COMMIT ended with ${command}`);
}

/** `callback` sends BEGIN. COMMIT is sent directly behind the statements in the pipeline. */
async function runAndCommit<Result>(
  database: Database,
  callback: (transaction: Transaction, pipeline: Pipeline) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  const pipeline = createPipeline();
  try {
    const result = await callback(getClientTransaction(client), pipeline);
    pipeline.addStatement(commitTransaction(client));
    await pipeline.waitForResults();
    return result;
  } catch (error) {
    await client.query('rollback');
    // A failure in the pipeline is the cause of every later error.
    await pipeline.waitForResults();
    throw error;
  } finally {
    client.release();
  }
}

/**
 * Use this, not `database.transaction`: Drizzle never returns the connection to the pool when
 * BEGIN fails, so a database restart would shrink the pool for good.
 */
export function runTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>,
  beginStatement = 'begin',
): Promise<Result> {
  return runAndCommit(database, async (transaction) => {
    await transaction.$client.query(beginStatement);
    return callback(transaction);
  });
}

/** If `callback` throws, rolls back only its statements. */
export async function runInSavepoint<Context extends WriteContext, Result>(
  context: Context,
  callback: (context: Context) => Promise<Result>,
): Promise<Result> {
  const client = context.transaction.$client;
  await client.query('savepoint attempt');
  try {
    const result = await callback({ ...context, pipelinesWrites: false });
    await client.query('release savepoint attempt');
    return result;
  } catch (error) {
    await client.query('rollback to savepoint attempt; release savepoint attempt');
    throw error;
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

/** Sends reads directly behind the lock statement, which saves them a round trip. */
type Prefetch = (context: ReadContext, pipeline: Pipeline) => void;

function createReadContext(transaction: Transaction, businessId: string, now: Date): ReadContext {
  return { transaction, businessId, now, today: getBusinessDate(now) };
}

/**
 * Increments the business's `syncVersion` first. That row lock serializes the business's writes,
 * so versions commit in order and a sync cursor never passes an uncommitted row. Not reentrant.
 */
export function runBusinessTransaction<Result>(
  { database, writeQueue, clock }: TransactionDependencies,
  businessId: string,
  callback: (context: WriteContext) => Promise<Result>,
  prefetch?: Prefetch,
): Promise<Result> {
  return writeQueue.enqueueWrite(businessId, () =>
    runAndCommit(database, async (transaction, pipeline) => {
      const lock = Promise.all([
        transaction.$client.query('begin'),
        executeStatement<LockedBusiness>(transaction, LOCK_STATEMENT, { businessId }),
      ]);
      pipeline.addStatement(lock);
      prefetch?.(createReadContext(transaction, businessId, clock.getNow()), pipeline);
      const [, [business]] = await lock;
      if (!business) throw new HttpError(404, 'NOT_FOUND', `business ${businessId} does not exist`);
      return callback({
        pipeline,
        syncVersion: business.syncVersion,
        lastSettlement: { date: business.lastSettlementDate },
        ...createReadContext(transaction, businessId, clock.getNow()),
      });
    }),
  );
}

export function runMemberTransaction<Result>(
  dependencies: MemberDependencies,
  callback: (context: MemberWriteContext) => Promise<Result>,
  prefetch?: Prefetch,
): Promise<Result> {
  const { member } = dependencies;
  return runBusinessTransaction(
    dependencies,
    member.businessId,
    (context) => callback({ member, ...context }),
    prefetch,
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
    (transaction) => callback(createReadContext(transaction, businessId, now)),
    'begin isolation level repeatable read read only',
  );
}

export function runMemberRead<Result>(
  dependencies: MemberDependencies,
  callback: (context: MemberReadContext) => Promise<Result>,
): Promise<Result> {
  const { member } = dependencies;
  return runBusinessRead(dependencies, member.businessId, (context) =>
    callback({ member, ...context }),
  );
}
