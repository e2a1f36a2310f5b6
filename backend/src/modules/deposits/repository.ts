import { and, desc, eq, lt } from 'drizzle-orm';

import { insertRows, isAnyOf } from '../../db/bulk.ts';
import type { ReadContext, WriteContext } from '../../db/contexts.ts';
import { customers, depositEntries } from '../../db/schema/index.ts';
import type { Payload } from '../../domain/payloads.ts';

export type DepositEntryRecord = typeof depositEntries.$inferSelect;

/** Not filtered by business, so that the caller can refuse an id that another business uses. */
export function findDepositEntries(
  { transaction }: ReadContext,
  ids: readonly string[],
): Promise<DepositEntryRecord[]> {
  return transaction.select().from(depositEntries).where(isAnyOf(depositEntries.id, ids));
}

export async function findDepositsByCustomerId(
  { transaction, businessId }: ReadContext,
  customerIds: readonly string[],
): Promise<Map<string, number>> {
  const rows = await transaction
    .select({ id: customers.id, depositPaise: customers.depositPaise })
    .from(customers)
    .where(and(eq(customers.businessId, businessId), isAnyOf(customers.id, customerIds)));
  return new Map(rows.map((row) => [row.id, row.depositPaise]));
}

export async function insertDepositEntries(
  { transaction, businessId, now }: WriteContext,
  entries: readonly Payload<'depositEntry'>[],
): Promise<void> {
  await insertRows(
    transaction,
    depositEntries,
    entries.map((entry) => ({ ...entry, businessId, createdAt: now })),
  );
}

/** Newest first. */
export function selectDepositEntries(
  { transaction, businessId }: ReadContext,
  customerId: string,
  beforeEntryNo: number | undefined,
  limit: number,
): Promise<DepositEntryRecord[]> {
  return transaction
    .select()
    .from(depositEntries)
    .where(
      and(
        eq(depositEntries.businessId, businessId),
        eq(depositEntries.customerId, customerId),
        beforeEntryNo === undefined ? undefined : lt(depositEntries.entryNo, beforeEntryNo),
      ),
    )
    .orderBy(desc(depositEntries.entryNo))
    .limit(limit);
}
