import { and, eq, gte, notExists, sql } from 'drizzle-orm';
import { isAnyOf } from '../../db/bulk.ts';
import type { ReadContext, WriteContext } from '../../db/contexts.ts';
import {
  customers,
  ledgerEntries,
  provisionalWithdrawals,
  reviewItems,
  type WithdrawalChange,
} from '../../db/schema/index.ts';
import { BALANCE_REASONS } from '../../domain/enums.ts';

/** A return or a refund, with the id of its review item. */
export type Withdrawal = Pick<
  typeof provisionalWithdrawals.$inferSelect,
  'id' | 'memberId' | 'clientId' | 'change' | 'madeAt'
>;

const table = provisionalWithdrawals;

export async function insertProvisionalWithdrawal(
  { transaction, businessId, now }: WriteContext,
  { id, memberId, clientId, change, madeAt }: Withdrawal,
): Promise<void> {
  const { customerId } = change.payload;
  await transaction
    .insert(table)
    .values({ id, businessId, customerId, memberId, clientId, change, madeAt, createdAt: now })
    .onConflictDoNothing();
}

/** In order of booking. Omits an entry that was in the books when a bill was finalized, since that bill includes it. */
export function listProvisionalWithdrawals(
  { transaction, businessId }: ReadContext,
  customerIds: readonly string[],
): Promise<Withdrawal[]> {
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
        notExists(laterInvoices),
      ),
    )
    .orderBy(table.entryNo);
}

/** In order of arrival. Without `customerIds`, those of every customer. */
export function listWaitingWithdrawals(
  { transaction, businessId }: ReadContext,
  customerIds?: readonly string[],
): Promise<Withdrawal[]> {
  const { id, memberId, clientId, change, madeAt, createdAt } = reviewItems;
  return transaction
    .select({
      id,
      memberId,
      clientId,
      change: sql<WithdrawalChange>`${change}`,
      madeAt: sql`coalesce(${madeAt}, ${createdAt})`.mapWith(createdAt),
    })
    .from(reviewItems)
    .where(
      and(
        eq(reviewItems.businessId, businessId),
        customerIds && isAnyOf(reviewItems.customerId, customerIds),
        eq(reviewItems.status, 'pending'),
        isAnyOf(reviewItems.reason, BALANCE_REASONS),
        sql`${change} ->> 'entity' in ('returnableTxn', 'depositEntry')`,
      ),
    )
    .orderBy(reviewItems.entryNo);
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

/** The customers' booked returns and refunds then stay, whatever their balances become. */
export async function confirmWithdrawals(
  { transaction, businessId }: WriteContext,
  customerIds: readonly string[],
): Promise<void> {
  await transaction
    .delete(table)
    .where(and(eq(table.businessId, businessId), isAnyOf(table.customerId, customerIds)));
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
