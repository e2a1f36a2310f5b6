import { and, desc, eq, gte } from 'drizzle-orm';
import { requireRow } from '../../../db/businessRows.ts';
import type { ReadContext, WriteContext } from '../../../db/contexts.ts';
import { customerRequests } from '../../../db/schema/index.ts';
import { getEarliestRetainedDate } from '../../../domain/syncProtocol.ts';

export type RequestRecord = typeof customerRequests.$inferSelect;

export const REQUEST_TERM_KEYS = [
  'action',
  'fromDate',
  'date',
  'productId',
  'shift',
  'quantity',
] as const;
export type RequestTerms = Pick<RequestRecord, (typeof REQUEST_TERM_KEYS)[number]>;

export function getRequest(context: ReadContext, id: string): Promise<RequestRecord> {
  return requireRow(context, customerRequests, id);
}

/** The requests whose last date is recent or to come, newest first. */
export function listRecentRequests(
  { transaction, today }: ReadContext,
  customerId: string,
): Promise<RequestRecord[]> {
  return transaction
    .select()
    .from(customerRequests)
    .where(
      and(
        eq(customerRequests.customerId, customerId),
        gte(customerRequests.date, getEarliestRetainedDate(today)),
      ),
    )
    .orderBy(desc(customerRequests.entryNo));
}

export async function insertRequest(
  { transaction, businessId, syncVersion, now }: WriteContext,
  request: RequestTerms & Pick<RequestRecord, 'id' | 'customerId'>,
): Promise<void> {
  await transaction
    .insert(customerRequests)
    .values({ ...request, businessId, syncVersion, status: 'pending', createdAt: now });
}

export async function updateRequest(
  { transaction, businessId, syncVersion }: WriteContext,
  id: string,
  changes: Partial<Pick<RequestRecord, 'status' | 'appliedChanges'>>,
): Promise<void> {
  await transaction
    .update(customerRequests)
    .set({ ...changes, syncVersion })
    .where(and(eq(customerRequests.businessId, businessId), eq(customerRequests.id, id)));
}
