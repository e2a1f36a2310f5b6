import type { LedgerEntry } from '../../api/ledger';
import type { NamedPayment } from '../../db/queries/payments';

export interface LedgerRow extends Omit<LedgerEntry, 'balancePaise'> {
  /** Null while the server's entries are not loaded. */
  balancePaise: number | null;
  isUnsynced?: boolean;
}

export interface ServerLedger {
  entries: readonly LedgerEntry[];
  hasNextPage: boolean;
}

function toLedgerRow(payment: NamedPayment, balancePaise: number | null): LedgerRow {
  return {
    id: payment.id,
    refId: payment.id,
    customerId: payment.customerId,
    date: payment.date,
    kind: 'payment',
    reason: 'payment',
    debitPaise: 0,
    creditPaise: payment.amountPaise,
    balancePaise,
    isReversed: payment.reversalReason !== null,
    isUnsynced: payment.isUnsynced,
    note: payment.reference,
    paymentMode: payment.mode,
    invoiceNumber: null,
    delivery: null,
  };
}

/**
 * Returns the server's entries under the phone's payments that they lack, which continue the
 * running balance. Both inputs and the result are newest first.
 */
export function buildLedgerRows(
  localPayments: readonly NamedPayment[],
  ledger: ServerLedger | null,
): LedgerRow[] {
  if (!ledger) return localPayments.map((payment) => toLedgerRow(payment, null));

  const listedIds = new Set(ledger.entries.map((entry) => entry.refId));
  // A synced payment that is not listed may be on a page that has not loaded.
  const missingPayments = localPayments.filter(
    ({ id, isUnsynced, reversalReason }) =>
      !listedIds.has(id) && reversalReason === null && (isUnsynced || !ledger.hasNextPage),
  );
  const rows: LedgerRow[] = [...ledger.entries];
  for (const payment of missingPayments.reverse()) {
    rows.unshift(toLedgerRow(payment, (rows[0]?.balancePaise ?? 0) - payment.amountPaise));
  }
  return rows;
}
