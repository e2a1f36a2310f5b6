import { and, eq } from 'drizzle-orm';
import { isAnyOf, planInsert, runWrites } from '../../db/bulk.ts';
import type { ReadContext, WriteContext } from '../../db/contexts.ts';
import { outboxResults } from '../../db/schema/index.ts';
import type { OutboxResult } from './outboxSchemas.ts';

export async function findStoredResults(
  { transaction, businessId }: ReadContext,
  clientIds: readonly string[],
): Promise<OutboxResult[]> {
  const { clientId, status, syncVersion, error } = outboxResults;
  const rows = await transaction
    .select({ clientId, status, syncVersion, error })
    .from(outboxResults)
    .where(and(eq(outboxResults.businessId, businessId), isAnyOf(clientId, clientIds)));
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
