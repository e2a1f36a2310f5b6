import { sumBy } from '@domain/collections';

import type { ResponseBody } from '../api/operations';
import type { NamedPayment } from '../db/queries/payments';
import { compareDatesDescending, mergeHistory } from './history';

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

/** Newest first, so a round-off precedes its payment. */
function toLedgerRows(payment: NamedPayment): LedgerRow[] {
  const paymentRow: LedgerRow = {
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
    paymentRoundOffPaise: payment.roundOffPaise,
    invoiceNumber: null,
    delivery: null,
  };
  if (payment.roundOffPaise === 0) return [paymentRow];
  const roundOffRow: LedgerRow = {
    ...paymentRow,
    id: `${payment.id}:roundOff`,
    kind: 'adjustment',
    reason: 'round_off',
    creditPaise: payment.roundOffPaise,
    note: null,
    paymentMode: null,
    paymentRoundOffPaise: null,
  };
  return [roundOffRow, paymentRow];
}

/**
 * Returns the server's entries and the phone's payments that they lack, in date order with one
 * running balance. Both inputs and the result are newest first.
 */
export function buildLedgerRows(
  localPayments: readonly NamedPayment[],
  ledger: ServerLedger | null,
): LedgerRow[] {
  if (!ledger) return localPayments.flatMap(toLedgerRows);

  // A synced payment that is not listed may be on a page that has not loaded.
  const localRows = localPayments
    .filter((payment) => payment.reversalReason === null)
    .filter((payment) => payment.isUnsynced || !ledger.hasNextPage)
    .flatMap(toLedgerRows);
  const rows = mergeHistory<LedgerRow>(localRows, ledger.entries, {
    getKey: (row) => row.refId,
    prefersServer: true,
  });
  const [newestEntry] = ledger.entries;
  const unlistedRows = rows.filter((row) => row.balancePaise === null);
  let nextBalancePaise =
    (newestEntry?.balancePaise ?? 0) - sumBy(unlistedRows, (row) => row.creditPaise);
  // The balance of a payment that is older than the loaded entries depends on the next page.
  const oldestKnownDate = ledger.hasNextPage ? ledger.entries.at(-1)?.date : undefined;
  return rows.sort(compareDatesDescending).map((row) => {
    if (oldestKnownDate && row.date < oldestKnownDate) return row;
    const balancePaise = nextBalancePaise;
    nextBalancePaise += row.creditPaise - row.debitPaise;
    return { ...row, balancePaise };
  });
}
