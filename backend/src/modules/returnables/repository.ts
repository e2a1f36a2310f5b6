import { and, desc, eq, sql } from 'drizzle-orm';
import { selectRowColumns } from '../../db/businessRows.ts';
import type { ReadContext, WriteContext } from '../../db/contexts.ts';
import { customers, returnableTxns } from '../../db/schema/index.ts';
import { HELD_COUNT_FIELDS } from '../../domain/containers.ts';
import type { ContainerType } from '../../domain/enums.ts';
import { returnableTxnSchema, type ReturnableTxn } from '../../domain/rows.ts';
import type { EntryPageBounds, EntrySortKey } from '../../http/entryPages.ts';

export async function addToHeldCounts(
  { transaction, businessId, syncVersion }: WriteContext,
  type: ContainerType,
  changes: readonly { customerId: string; count: number }[],
): Promise<void> {
  const field = HELD_COUNT_FIELDS[type];
  await transaction
    .update(customers)
    .set({ [field]: sql`${customers[field]} + totals.count`, syncVersion })
    .from(
      sql`(select "customerId" as id, sum(count) as count
        from json_to_recordset(${JSON.stringify(changes)}::json) as ("customerId" uuid, count int)
        group by "customerId") as totals`,
    )
    .where(and(eq(customers.businessId, businessId), eq(customers.id, sql`totals.id`)));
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
