import { sql } from 'drizzle-orm';
import type { PaidState } from '../../../domain/enums.ts';
import type { InvoiceAmounts } from '../../../domain/invoiceAmounts.ts';
import { buildSettledCharges, isMoneyEntry } from '../../ledger/index.ts';

export interface Settlement {
  balancePaise: number;
  /** Money that settled this invoice's own amount. */
  collectedPaise: number;
  /** Money that settled this invoice and older charges. */
  paidThroughPaise: number;
  unpaidThroughPaise: number;
  /** Money that the invoice's total already counted, and that is not reversed. */
  countedPaise: number;
  reversedPaise: number;
}

type SettledAmounts = Omit<InvoiceAmounts, 'previousDuePaise' | 'totalPaise' | 'laterInvoicePaise'>;

/** For a row of `invoices` joined to its customer. Null unless the invoice is final. */
export const SETTLEMENT = sql<Settlement | null>`case when invoices.status = 'final' then (
  select json_build_object('balancePaise', customers.balance_paise, 'collectedPaise', paid_paise,
    'paidThroughPaise', paid_through_paise, 'unpaidThroughPaise', unpaid_through_paise,
    'countedPaise', counted_paise, 'reversedPaise', reversed_paise)
  from ${buildSettledCharges()} as charges, (
    select coalesce(sum(amount_paise) filter (where not is_reversed), 0) as counted_paise,
      coalesce(sum(amount_paise) filter (where is_reversed), 0) as reversed_paise
    from (
      select bool_or(reason = 'payment_reversal') as is_reversed,
        sum(credit_paise - debit_paise) filter (where entry_no < invoices.ledger_cutoff_no) as amount_paise
      from ledger_entries
      where customer_id = customers.id and ${isMoneyEntry}
      group by ref_id) as receipts) as counted
  where invoice_id = invoices.id) end`;

/** The invoices for later periods that were final before this row of `invoices` was. */
export const LATER_INVOICE_PAISE = sql<number>`(
  select coalesce(sum(later.subtotal_paise), 0)
  from invoices as later
  where later.customer_id = invoices.customer_id and later.status = 'final'
    and later.month > invoices.month
    and (invoices.status = 'draft' or later.sequence_no < invoices.sequence_no))`;

const UNSETTLED_AMOUNTS: SettledAmounts = {
  reversedPaise: 0,
  correctionPaise: 0,
  paidPaise: 0,
  outstandingPaise: null,
  laterDuePaise: 0,
  paidState: null,
};

function getPaidState(
  { unpaidThroughPaise, collectedPaise }: Settlement,
  paidPaise: number,
): PaidState {
  if (unpaidThroughPaise === 0) return collectedPaise > 0 ? 'paid' : 'cleared';
  return paidPaise > 0 ? 'partly_paid' : 'unpaid';
}

/** Explains the difference between an invoice's total and what is unpaid now. */
export function calculateSettledAmounts(
  { totalPaise, laterInvoicePaise }: Pick<InvoiceAmounts, 'totalPaise' | 'laterInvoicePaise'>,
  settlement: Settlement | null,
): SettledAmounts {
  if (!settlement) return UNSETTLED_AMOUNTS;
  const { balancePaise, paidThroughPaise, unpaidThroughPaise, countedPaise, reversedPaise } =
    settlement;
  const issuedChargesPaise = totalPaise - laterInvoicePaise + countedPaise + reversedPaise;
  const currentChargesPaise = paidThroughPaise + unpaidThroughPaise;
  const paidPaise = Math.max(0, paidThroughPaise - countedPaise);
  return {
    reversedPaise,
    correctionPaise: currentChargesPaise - issuedChargesPaise,
    paidPaise,
    outstandingPaise: unpaidThroughPaise,
    laterDuePaise: Math.max(0, balancePaise - unpaidThroughPaise),
    paidState: getPaidState(settlement, paidPaise),
  };
}
