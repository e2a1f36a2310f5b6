import { z } from 'zod';
import { LEDGER_ENTRY_KINDS, PAYMENT_MODES } from '../../domain/enums.ts';
import { LEDGER_REASONS } from '../../domain/ledgerEntry.ts';
import { createPageSchema } from '../../http/pagination.ts';

export const ledgerEntrySchema = z
  .object({
    id: z.uuid(),
    customerId: z.uuid(),
    date: z.iso.date(),
    kind: z.enum(LEDGER_ENTRY_KINDS),
    reason: z.enum(LEDGER_REASONS),
    debitPaise: z.int(),
    creditPaise: z.int(),
    balancePaise: z.int().describe('The balance after this entry.'),
    refId: z.uuid().describe('The invoice, payment or other row that `reason` names.'),
    isReversed: z.boolean(),
    note: z.string().nullable().describe('A payment reference, or the reason that a person typed.'),
    invoiceNumber: z.string().nullable(),
    paymentMode: z.enum(PAYMENT_MODES).nullable(),
    paymentRoundOffPaise: z
      .int()
      .nullable()
      .describe('Waived with this payment, in an entry of its own.'),
    delivery: z
      .object({
        productId: z.uuid(),
        date: z.iso.date(),
        previousQty: z.number(),
        deliveredQty: z.number(),
      })
      .nullable()
      .describe('The locked delivery that an adjustment corrected.'),
  })
  .meta({ id: 'LedgerEntry' });
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export const ledgerPageSchema = createPageSchema(ledgerEntrySchema).extend({
  balancePaise: z.int(),
});
export type LedgerPage = z.infer<typeof ledgerPageSchema>;
