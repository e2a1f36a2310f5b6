import type { ResponseBody } from '../api/operations';
import type { NamedPayment } from '../db/queries/payments';
import { mergeHistory } from './history';

export type LedgerEntry = ResponseBody<'/customers/{id}/ledger'>['items'][number];

export interface LedgerRow extends Omit<LedgerEntry, 'balancePaise'> {
  /** Null while the server's entries are not loaded. */
  balancePaise: number | null;
  isUnsynced?: boolean;
}

interface ServerLedger {
  entries: readonly LedgerEntry[];
  hasNextPage: boolean;
}

function toLedgerRow(payment: NamedPayment): LedgerRow {
  return {
    id: payment.id,
    refId: payment.id,
    customerId: payment.customerId,
    date: payment.date,
    kind: 'payment',
    reason: 'payment',
    debitPaise: 0,
    creditPaise: payment.amountPaise,
    balancePaise: null,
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
  if (!ledger) return localPayments.map(toLedgerRow);

  // A synced payment that is not listed may be on a page that has not loaded.
  const localRows = localPayments
    .filter((payment) => payment.reversalReason === null)
    .filter((payment) => payment.isUnsynced || !ledger.hasNextPage)
    .map(toLedgerRow);
  const rows = mergeHistory<LedgerRow>(localRows, ledger.entries, {
    getKey: (row) => row.refId,
    prefersServer: true,
  });
  let balancePaise = 0;
  return rows
    .reverse()
    .map((row) => {
      balancePaise = row.balancePaise ?? balancePaise - row.creditPaise;
      return { ...row, balancePaise };
    })
    .reverse();
}
