import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { selectRowColumns } from '../../db/businessRows.ts';
import type { MemberReadContext, ReadContext } from '../../db/contexts.ts';
import { depositEntries, returnableTxns } from '../../db/schema/index.ts';
import { isRouteInScope } from '../../db/scope.ts';
import { returnableTxnSchema, type ReturnableTxn } from '../../domain/returnableTxn.ts';
import { isEntryBefore, type EntryPageBounds, type EntrySortKey } from '../../http/pagination.ts';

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
        isEntryBefore({ date, entryNo }, before),
      ),
    )
    .orderBy(desc(date), desc(entryNo))
    .limit(limit);
}

export type ContainerActivity = { customerId: string; lastDate: string | null };

/** One row for each customer who holds containers. A mark that was undone nets to no movement. */
export async function selectContainerActivity({
  transaction,
  businessId,
  member,
}: MemberReadContext): Promise<ContainerActivity[]> {
  const { rows } = await transaction.execute<ContainerActivity>(sql`
    select id as "customerId", (
      select date from returnable_txns where customer_id = customers.id
      group by date having sum(issued) > 0 or sum(returned) > 0
      order by date desc limit 1) as "lastDate"
    from customers
    where business_id = ${businessId} and ${isRouteInScope(member, sql`route_id`)}
      and (bottle_count, can_count, crate_count) <> (0, 0, 0)`);
  return rows;
}
