import { z } from 'zod';
import { PAID_STATES } from './enums.ts';

// What an invoice asks for. Its screen, PDF, QR code and message all take it from here.

/** For a final invoice, `totalPaise` plus `listTotalChanges` is `outstandingPaise`, or an advance. */
export const invoiceAmountsSchema = z.object({
  previousDuePaise: z.int().describe('The ledger balance before this invoice.'),
  totalPaise: z.int(),
  laterInvoicePaise: z
    .int()
    .describe('The part of `previousDuePaise` that invoices for later periods ask for.'),
  reversedPaise: z
    .int()
    .describe('Payments that `totalPaise` counted, and that were reversed since.'),
  correctionPaise: z
    .int()
    .describe('Corrections and voids since, to this invoice and older dues. Negative is a credit.'),
  paidPaise: z.int().describe('Money received since, for this invoice and older dues.'),
  roundOffPaise: z
    .int()
    .describe('Waived since, of this invoice and older dues. Negative after a reversal.'),
  outstandingPaise: z
    .int()
    .nullable()
    .describe('What is still unpaid of this invoice and older dues. Null unless it is final.'),
  laterDuePaise: z.int().describe('What the customer owes now beyond `outstandingPaise`.'),
  paidState: z.enum(PAID_STATES).nullable().describe('Null unless the invoice is final.'),
});
export type InvoiceAmounts = z.infer<typeof invoiceAmountsSchema>;

export interface TotalChange {
  kind: 'laterInvoices' | 'reversed' | 'corrected' | 'paid' | 'roundedOff';
  amountPaise: number;
}

export interface PrimaryAmount {
  kind: 'total' | 'stillToPay' | 'advanceLeft';
  /** Never negative. */
  amountPaise: number;
}

/** For a draft or a final invoice. */
export function getAmountToPayPaise({ outstandingPaise, totalPaise }: InvoiceAmounts): number {
  return outstandingPaise ?? Math.max(0, totalPaise);
}

export function listTotalChanges(invoice: InvoiceAmounts): TotalChange[] {
  if (invoice.outstandingPaise === null) return [];
  const changes: TotalChange[] = [
    { kind: 'laterInvoices', amountPaise: -invoice.laterInvoicePaise },
    { kind: 'reversed', amountPaise: invoice.reversedPaise },
    { kind: 'corrected', amountPaise: invoice.correctionPaise },
    { kind: 'paid', amountPaise: -invoice.paidPaise },
    { kind: 'roundedOff', amountPaise: -invoice.roundOffPaise },
  ];
  return changes.filter((change) => change.amountPaise !== 0);
}

export function getPreviousDueKind({
  previousDuePaise,
  laterInvoicePaise,
}: InvoiceAmounts): 'previousDue' | 'previousAdvance' | 'otherDues' {
  if (previousDuePaise < 0) return 'previousAdvance';
  return laterInvoicePaise > 0 ? 'otherDues' : 'previousDue';
}

/** The total as it was issued. */
export function getIssuedTotal({ totalPaise }: InvoiceAmounts): PrimaryAmount {
  return { kind: totalPaise < 0 ? 'advanceLeft' : 'total', amountPaise: Math.abs(totalPaise) };
}

/** The figure to show first. It is the issued total while that is unchanged, and once it is settled. */
export function getPrimaryAmount(invoice: InvoiceAmounts): PrimaryAmount {
  const { totalPaise, reversedPaise, correctionPaise, paidPaise, roundOffPaise } = invoice;
  const amountPaise = getAmountToPayPaise(invoice);
  if (totalPaise >= 0 && (amountPaise === 0 || amountPaise === totalPaise))
    return getIssuedTotal(invoice);
  const advancePaise = paidPaise + roundOffPaise - totalPaise - reversedPaise - correctionPaise;
  return advancePaise > 0
    ? { kind: 'advanceLeft', amountPaise: advancePaise }
    : { kind: 'stillToPay', amountPaise };
}
