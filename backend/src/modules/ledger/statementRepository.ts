import { and, desc, eq, sql } from 'drizzle-orm';
import { getOnlyRow } from '../../db/businessRows.ts';
import type { ReadContext, WriteContext } from '../../db/contexts.ts';
import { deliveryAdjustments, invoices, ledgerEntries, payments } from '../../db/schema/index.ts';
import { isEntryBefore, type EntryPageBounds } from '../../http/pagination.ts';
import { isEntryReversed } from './conditions.ts';
import type { LedgerEntry } from './statementSchemas.ts';

/** Newest first, by date and then in posting order. The running balance follows that order. */
export function selectLedgerEntries(
  { transaction, businessId }: ReadContext,
  customerId: string,
  { before, limit }: EntryPageBounds,
): Promise<(LedgerEntry & { entryNo: number })[]> {
  const { date, entryNo, debitPaise, creditPaise, refId } = ledgerEntries;
  return transaction
    .select({
      id: ledgerEntries.id,
      entryNo,
      customerId: ledgerEntries.customerId,
      date,
      kind: ledgerEntries.kind,
      reason: ledgerEntries.reason,
      debitPaise,
      creditPaise,
      balancePaise: sql<number>`sum(${debitPaise} - ${creditPaise}) over (order by ${date}, ${entryNo})`,
      refId,
      isReversed: isEntryReversed,
      note: ledgerEntries.note,
      invoiceNumber: invoices.number,
      paymentMode: payments.mode,
      paymentRoundOffPaise: payments.roundOffPaise,
      delivery: {
        productId: deliveryAdjustments.productId,
        date: deliveryAdjustments.date,
        previousQty: deliveryAdjustments.previousQty,
        deliveredQty: deliveryAdjustments.deliveredQty,
      },
    })
    .from(ledgerEntries)
    .leftJoin(invoices, and(eq(invoices.businessId, businessId), eq(invoices.id, refId)))
    .leftJoin(
      payments,
      and(
        eq(ledgerEntries.kind, 'payment'),
        eq(payments.customerId, customerId),
        eq(payments.id, refId),
      ),
    )
    .leftJoin(
      deliveryAdjustments,
      and(eq(deliveryAdjustments.businessId, businessId), eq(deliveryAdjustments.id, refId)),
    )
    .where(
      and(
        eq(ledgerEntries.businessId, businessId),
        eq(ledgerEntries.customerId, customerId),
        isEntryBefore({ date, entryNo }, before),
      ),
    )
    .orderBy(desc(date), desc(entryNo))
    .limit(limit);
}

/** Returns a number above every existing `entryNo` and below every later one. */
export async function reserveEntryNo({ transaction }: WriteContext): Promise<number> {
  const { rows } = await transaction.execute<{ entryNo: number }>(
    sql`select nextval(pg_get_serial_sequence('ledger_entries', 'entry_no')) as "entryNo"`,
  );
  return getOnlyRow(rows).entryNo;
}
