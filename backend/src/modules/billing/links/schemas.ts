import { z } from 'zod';
import { monthField } from '../../../domain/fields.ts';
import { createPageSchema, pageQuerySchema } from '../../../http/pagination.ts';
import { invoiceSchema } from '../invoices/schemas.ts';
import { LINK_LIFETIME_DAYS } from './linkTokens.ts';

export const invoiceLinkQuerySchema = pageQuerySchema.extend({ month: monthField });
export type InvoiceLinkQuery = z.infer<typeof invoiceLinkQuerySchema>;

export const invoiceLinkSchema = z
  .object({
    invoice: invoiceSchema,
    url: z
      .url()
      .describe(
        `Opens the PDF without signing in, for ${LINK_LIFETIME_DAYS} days or until the invoice is voided.`,
      ),
    openedAt: z.iso
      .datetime()
      .nullable()
      .describe('When a member last opened its message in WhatsApp.'),
  })
  .meta({ id: 'InvoiceLink' });
export type InvoiceLink = z.infer<typeof invoiceLinkSchema>;

export const invoiceLinkPageSchema = createPageSchema(invoiceLinkSchema).extend({
  sendableCount: z.int().describe("The month's final invoices whose customer has a phone number."),
  openedCount: z.int().describe('How many of those were opened in WhatsApp.'),
});
export type InvoiceLinkPage = z.infer<typeof invoiceLinkPageSchema>;
