import { createIncrementEffect, type Change } from './changes.ts';
import type { LedgerEntryKind } from './enums.ts';

/** Why a ledger entry was posted. The app translates each one. */
export const LEDGER_REASONS = [
  'invoice',
  'invoice_void',
  'payment',
  'payment_reversal',
  'opening_balance',
  'manual_adjustment',
  'delivery_adjustment',
  'delivery_adjustment_reversal',
  'lost_container',
  'deposit_applied',
  'round_off',
  'round_off_reversal',
] as const;

export type LedgerReason = (typeof LEDGER_REASONS)[number];

export const LEDGER_KIND_BY_REASON: Record<LedgerReason, LedgerEntryKind> = {
  invoice: 'invoice',
  invoice_void: 'invoice',
  payment: 'payment',
  payment_reversal: 'payment',
  opening_balance: 'adjustment',
  manual_adjustment: 'adjustment',
  delivery_adjustment: 'adjustment',
  delivery_adjustment_reversal: 'adjustment',
  lost_container: 'adjustment',
  deposit_applied: 'adjustment',
  round_off: 'adjustment',
  round_off_reversal: 'adjustment',
};

/** An entry with one of these reasons cancels the earlier entry with the same `refId`. */
export const REVERSAL_REASONS = [
  'invoice_void',
  'payment_reversal',
  'delivery_adjustment_reversal',
  'round_off_reversal',
] as const satisfies LedgerReason[];

export interface LedgerPosting {
  customerId: string;
  date: string;
  reason: LedgerReason;
  /** Positive is a debit, which raises the customer's dues. Negative is a credit. */
  amountPaise: number;
  refId: string;
  note?: string | null;
}

export function planLedgerEntry(entry: LedgerPosting): Change[] {
  return [
    { kind: 'ledgerEntry', entry },
    createIncrementEffect('customers', entry.customerId, 'balancePaise', entry.amountPaise),
  ];
}
