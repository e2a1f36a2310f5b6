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
  /** Waived since the invoice was issued, less the earlier round-offs that were reversed since. */
  roundOffPaise: number;
}

type SettledAmounts = Omit<InvoiceAmounts, 'previousDuePaise' | 'totalPaise' | 'laterInvoicePaise'>;

/** For a row of `invoices` joined to its customer. Null unless the invoice is final. */
export const SETTLEMENT = sql<Settlement | null>`case when invoices.status = 'final' then (
  select json_build_object('balancePaise', customers.balance_paise, 'collectedPaise', paid_paise,
    'paidThroughPaise', paid_through_paise, 'unpaidThroughPaise', unpaid_through_paise,
    'countedPaise', counted_paise, 'reversedPaise', reversed_paise,
    'roundOffPaise', greatest(round_off_through_paise - counted_round_off_paise, 0) - reversed_round_off_paise)
  from ${buildSettledCharges()} as charges, (
    select coalesce(sum(amount_paise) filter (where is_money and not is_reversed), 0) as counted_paise,
      coalesce(sum(amount_paise) filter (where is_money and is_reversed), 0) as reversed_paise,
      coalesce(sum(amount_paise) filter (where not is_money and not is_reversed), 0) as counted_round_off_paise,
      coalesce(sum(amount_paise) filter (where not is_money and is_reversed), 0) as reversed_round_off_paise
    from (
      select ${isMoneyEntry} as is_money,
        bool_or(reason in ('payment_reversal', 'round_off_reversal')) as is_reversed,
        sum(credit_paise - debit_paise) filter (where entry_no < invoices.ledger_cutoff_no) as amount_paise
      from ledger_entries
      where customer_id = customers.id and (${isMoneyEntry} or reason in ('round_off', 'round_off_reversal'))
      group by ref_id, is_money) as receipts) as counted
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
  roundOffPaise: 0,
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
  const {
    balancePaise,
    paidThroughPaise,
    unpaidThroughPaise,
    countedPaise,
    reversedPaise,
    roundOffPaise,
  } = settlement;
  const issuedChargesPaise = totalPaise - laterInvoicePaise + countedPaise + reversedPaise;
  const currentChargesPaise = paidThroughPaise + unpaidThroughPaise + roundOffPaise;
  const paidPaise = Math.max(0, paidThroughPaise - countedPaise);
  return {
    reversedPaise,
    correctionPaise: currentChargesPaise - issuedChargesPaise,
    paidPaise,
    roundOffPaise,
    outstandingPaise: unpaidThroughPaise,
    laterDuePaise: Math.max(0, balancePaise - unpaidThroughPaise),
    paidState: getPaidState(settlement, paidPaise),
  };
}
