import { and, eq, gt, gte, ne, notExists, or } from 'drizzle-orm';
import { isAnyOf } from '../../db/bulk.ts';
import type { MemberWriteContext, WriteContext } from '../../db/contexts.ts';
import { customers, ledgerEntries, provisionalWithdrawals } from '../../db/schema/index.ts';

/** A return or a refund, with the id of its review item. */
export type Withdrawal = Pick<
  typeof provisionalWithdrawals.$inferSelect,
  'id' | 'memberId' | 'clientId' | 'change'
>;

const table = provisionalWithdrawals;

export async function insertProvisionalWithdrawal(
  { transaction, businessId, syncVersion, now }: WriteContext,
  { id, memberId, clientId, change }: Withdrawal,
): Promise<void> {
  const { customerId } = change.payload;
  await transaction
    .insert(table)
    .values({ id, businessId, customerId, memberId, clientId, change, syncVersion, createdAt: now })
    .onConflictDoNothing();
}

/**
 * The entries of this transaction, and the other members' that its sender had not pulled. One that
 * was in the books when a bill was finalized is left out, since that bill includes it.
 */
export function listDisplaceableWithdrawals(
  context: MemberWriteContext,
  customerIds: readonly string[],
): Promise<Withdrawal[]> {
  const { transaction, businessId, member, syncVersion, pulledVersion = syncVersion } = context;
  const laterInvoices = transaction
    .select({ id: ledgerEntries.id })
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.customerId, table.customerId),
        eq(ledgerEntries.reason, 'invoice'),
        gte(ledgerEntries.createdAt, table.createdAt),
      ),
    );
  return transaction
    .select()
    .from(table)
    .where(
      and(
        eq(table.businessId, businessId),
        isAnyOf(table.customerId, customerIds),
        gt(table.syncVersion, pulledVersion),
        or(ne(table.memberId, member.id), eq(table.syncVersion, syncVersion)),
        notExists(laterInvoices),
      ),
    );
}

/** Deletes the entry's ledger row too, and returns that row's debit minus its credit, or 0. */
export async function deleteProvisionalWithdrawal(
  { transaction, businessId }: WriteContext,
  { id, change: { entity, payload } }: Withdrawal,
): Promise<number> {
  await transaction.delete(table).where(and(eq(table.businessId, businessId), eq(table.id, id)));
  const [entry] = await transaction
    .delete(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.businessId, businessId),
        eq(ledgerEntries.customerId, payload.customerId),
        eq(ledgerEntries.reason, entity === 'depositEntry' ? 'deposit_applied' : 'lost_container'),
        eq(ledgerEntries.refId, payload.id),
      ),
    )
    .returning();
  return entry ? entry.debitPaise - entry.creditPaise : 0;
}

/** The customers whose rows this transaction has changed. */
export async function listChangedCustomerIds({
  transaction,
  businessId,
  syncVersion,
}: WriteContext): Promise<string[]> {
  const rows = await transaction
    .select({ id: customers.id })
    .from(customers)
    .where(and(eq(customers.businessId, businessId), eq(customers.syncVersion, syncVersion)));
  return rows.map((row) => row.id);
}
