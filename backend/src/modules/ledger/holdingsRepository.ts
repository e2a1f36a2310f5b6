import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { selectRowColumns } from '../../db/businessRows.ts';
import type { ReadContext } from '../../db/contexts.ts';
import { depositEntries, returnableTxns } from '../../db/schema/index.ts';
import { returnableTxnSchema, type ReturnableTxn } from '../../domain/returnableTxn.ts';
import type { EntryPageBounds, EntrySortKey } from '../../http/pagination.ts';

/** Newest first. */
export function selectDepositEntries(
  { transaction, businessId }: ReadContext,
  customerId: string,
  beforeEntryNo: number | undefined,
  limit: number,
): Promise<(typeof depositEntries.$inferSelect)[]> {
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

export function selectReturnableTxns(
  { transaction, businessId }: ReadContext,
  customerId: string,
  { before, limit }: EntryPageBounds,
): Promise<(ReturnableTxn & EntrySortKey)[]> {
  const { date, entryNo } = returnableTxns;
  return transaction
    .select({ ...selectRowColumns(returnableTxns, returnableTxnSchema), entryNo })
    .from(returnableTxns)
    .where(
      and(
        eq(returnableTxns.businessId, businessId),
        eq(returnableTxns.customerId, customerId),
        before && sql`(${date}, ${entryNo}) < (${before.date}, ${before.entryNo})`,
      ),
    )
    .orderBy(desc(date), desc(entryNo))
    .limit(limit);
}
