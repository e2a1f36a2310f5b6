import { and, lt, ne, sql, type SQL } from 'drizzle-orm';
import { isAnyOf, planInsert, runWrites, type BulkWrite } from '../../db/bulk.ts';
import type { ReadContext, WriteContext } from '../../db/contexts.ts';
import type { Queryable } from '../../db/database.ts';
import { outboxResults } from '../../db/schema/index.ts';
import type { OutboxResult } from './outboxSchemas.ts';

/** IS TRUE keeps the lookup on the primary key. The index on `businessId` is for the cascade. */
function isResultOf(businessId: string, clientIds: readonly string[]): SQL {
  return sql`(${outboxResults.businessId} = ${businessId}) is true
    and ${isAnyOf(outboxResults.clientId, clientIds)}`;
}

export async function findStoredResults(
  { transaction, businessId }: ReadContext,
  clientIds: readonly string[],
): Promise<OutboxResult[]> {
  const { clientId, status, syncVersion, error } = outboxResults;
  const rows = await transaction
    .select({ clientId, status, syncVersion, error })
    .from(outboxResults)
    .where(isResultOf(businessId, clientIds));
  return rows.map((row) => ({ ...row, error: row.error ?? undefined }));
}

/** Throws a unique violation if a `clientId` already has a result. */
export function insertResults(
  context: WriteContext,
  results: readonly OutboxResult[],
): Promise<void> {
  const { businessId, now } = context;
  const rows = results.map((result) => ({ ...result, businessId, createdAt: now }));
  const keys = ['businessId', 'clientId', 'status', 'error', 'syncVersion', 'createdAt'] as const;
  return runWrites(context, [planInsert(outboxResults, keys, rows)]);
}

/** Replaces the `status` and `error` of stored results. */
export function updateResults(
  context: WriteContext,
  results: readonly OutboxResult[],
): Promise<void> {
  const update: BulkWrite = {
    kind: 'update results',
    table: outboxResults,
    keys: ['clientId', 'status', 'error'],
    rows: results,
    build: (_write, recordset, businessId) => sql`
      update outbox_results set status = results.status, error = results.error
      from (${recordset}) as results
      where (business_id = ${businessId}) is true and client_id = results."clientId"`,
  };
  return runWrites(context, [update]);
}

/** Keeps a `held` result, whose item is still to be decided. */
export async function deleteResults(
  database: Queryable,
  businessId: string,
  clientIds: readonly string[],
  createdBefore: Date,
): Promise<void> {
  const { createdAt, status } = outboxResults;
  await database
    .delete(outboxResults)
    .where(
      and(isResultOf(businessId, clientIds), lt(createdAt, createdBefore), ne(status, 'held')),
    );
}
