import { and, eq, sql } from 'drizzle-orm';

import { insertRows } from '../../db/bulk.ts';
import type { WriteContext } from '../../db/contexts.ts';
import { getOnlyRow } from '../../db/rows.ts';
import { customers, ledgerEntries } from '../../db/schema/index.ts';

export async function insertLedgerEntries(
  { transaction }: WriteContext,
  rows: readonly (typeof ledgerEntries.$inferInsert)[],
): Promise<void> {
  await insertRows(transaction, ledgerEntries, rows);
}

/** Adds each amount to its customer's stored `field`. A customer may appear more than once. */
export async function addToStoredAmounts(
  { transaction, businessId, syncVersion }: WriteContext,
  field: 'balancePaise' | 'depositPaise',
  changes: readonly { customerId: string; amountPaise: number }[],
): Promise<void> {
  const customerIds = sql.param(changes.map((change) => change.customerId));
  const amounts = sql.param(changes.map((change) => change.amountPaise));
  await transaction
    .update(customers)
    .set({ [field]: sql`${customers[field]} + changes.amount_paise`, syncVersion })
    .from(
      sql`(select customer_id, sum(amount_paise) as amount_paise
        from unnest(${customerIds}::uuid[], ${amounts}::bigint[]) as input (customer_id, amount_paise)
        group by customer_id) as changes`,
    )
    .where(and(eq(customers.businessId, businessId), eq(customers.id, sql`changes.customer_id`)));
}

/** Returns a number above every existing `entryNo` and below every later one. */
export async function reserveEntryNo({ transaction }: WriteContext): Promise<number> {
  const { rows } = await transaction.execute<{ entryNo: number }>(
    sql`select nextval(pg_get_serial_sequence('ledger_entries', 'entry_no')) as "entryNo"`,
  );
  return getOnlyRow(rows).entryNo;
}
