import { z } from 'zod';
import { dateField, monthField } from '../../../domain/fields.ts';
import { createPageSchema, pageQuerySchema } from '../../../http/pagination.ts';
import { invoiceSchema } from '../invoices/schemas.ts';
import { LINK_LIFETIME_DAYS } from './linkTokens.ts';

export const invoiceLinkQuerySchema = pageQuerySchema.extend({ month: monthField });
export type InvoiceLinkQuery = z.infer<typeof invoiceLinkQuerySchema>;

const linkedInvoiceSchema = z.object({
  invoice: invoiceSchema,
  url: z
    .url()
    .describe(
      `Opens the PDF without signing in, for ${LINK_LIFETIME_DAYS} days or until the invoice is voided.`,
    ),
});
export type LinkedInvoice = z.infer<typeof linkedInvoiceSchema>;

export const invoiceLinkSchema = linkedInvoiceSchema
  .extend({
    earlierInvoices: z
      .array(linkedInvoiceSchema)
      .describe("The customer's final invoices for earlier days of the month, oldest first."),
    openedAt: z.iso
      .datetime()
      .nullable()
      .describe('When a member last opened its message in WhatsApp.'),
    pageUrl: z.url().describe("The permanent link to the customer's page."),
    pageOpenedDate: dateField.nullable().describe('The last date on which `pageUrl` was opened.'),
  })
  .meta({ id: 'InvoiceLink' });
export type InvoiceLink = z.infer<typeof invoiceLinkSchema>;

export const invoiceLinkPageSchema = createPageSchema(invoiceLinkSchema).extend({
  sendableCount: z
    .int()
    .describe('The customers with a final invoice for the month and a phone number.'),
  openedCount: z.int().describe('How many of those were opened in WhatsApp.'),
  pageUserCount: z.int().describe('How many of the others have opened their own page.'),
});
export type InvoiceLinkPage = z.infer<typeof invoiceLinkPageSchema>;
