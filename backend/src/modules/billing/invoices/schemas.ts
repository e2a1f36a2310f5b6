import { z } from 'zod';
import { BILLING_CYCLES } from '../../../domain/billingCycles.ts';
import { INVOICE_STATUSES, LANGUAGES } from '../../../domain/enums.ts';
import { idField, monthField, reasonField, shortTextField } from '../../../domain/fields.ts';
import { invoiceAmountsSchema } from '../../../domain/invoiceAmounts.ts';
import { dailyCorrectionSchema } from '../../../domain/invoiceDays.ts';
import {
  dailyQuantitySchema,
  invoiceBuyerSchema,
  invoiceLineSchema,
  invoiceSellerSchema,
} from '../../../domain/invoiceSnapshot.ts';
import { pageQuerySchema } from '../../../http/pagination.ts';
import { ledgerEntrySchema } from '../../ledger/index.ts';

const MAX_SELECTED_CUSTOMERS = 10_000;

export const billingSelectionSchema = z.object({
  month: monthField,
  customerIds: z
    .array(idField)
    .max(MAX_SELECTED_CUSTOMERS)
    .optional()
    .describe('Omit it to select every customer.'),
});
export type BillingSelection = z.infer<typeof billingSelectionSchema>;

export const voidRequestSchema = z.object({ invoiceId: idField, reason: reasonField });
export type VoidRequest = z.infer<typeof voidRequestSchema>;

export const invoiceListQuerySchema = pageQuerySchema.extend({
  month: monthField.optional(),
  customerId: idField.optional(),
  routeId: idField.optional(),
  status: z.enum(INVOICE_STATUSES).optional(),
  search: shortTextField
    .optional()
    .describe(
      "Part of the invoice's number, or of the customer's name, phone number or address, in Latin or Devanagari.",
    ),
});
export type InvoiceListQuery = z.infer<typeof invoiceListQuerySchema>;

export const invoiceSchema = z
  .object({
    id: z.uuid(),
    customerId: z.uuid(),
    customerName: z.string().describe('The current name. `buyer` has the printed one.'),
    customerPhone: z.string().nullable(),
    language: z.enum(LANGUAGES).describe("The customer's language, or else the business's."),
    routeId: z.uuid().nullable(),
    routeName: z.string().nullable(),
    month: z.string(),
    periodStartDate: z.iso.date(),
    periodEndDate: z.iso.date(),
    status: z.enum(INVOICE_STATUSES),
    number: z.string().nullable(),
    issueDate: z.iso.date().nullable(),
    voidReason: z.string().nullable(),
    lines: z.array(invoiceLineSchema),
    deliveryChargePaise: z.int(),
    subtotalPaise: z.int().describe('The amounts of `lines` plus `deliveryChargePaise`.'),
    ...invoiceAmountsSchema.shape,
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Invoice' });
export type Invoice = z.infer<typeof invoiceSchema>;

const previousDueEntrySchema = ledgerEntrySchema
  .pick({ date: true, reason: true, note: true, invoiceNumber: true, paymentMode: true })
  .extend({
    amountPaise: z
      .int()
      .describe("Negative is a credit. With reason `invoice`, that invoice's total."),
    deliveryDate: z.iso.date().nullable().describe('The date of an adjusted delivery.'),
  })
  .meta({ id: 'PreviousDueEntry' });
export type PreviousDueEntry = z.infer<typeof previousDueEntrySchema>;

export const invoiceDetailSchema = z
  .object({
    ...invoiceSchema.shape,
    seller: invoiceSellerSchema,
    buyer: invoiceBuyerSchema,
    dailyQuantities: z.array(dailyQuantitySchema).describe('As billed. They add up to `lines`.'),
    dailyCorrections: z.array(dailyCorrectionSchema).describe('Empty unless the invoice is final.'),
    previousDueEntries: z
      .array(previousDueEntrySchema)
      .describe('The last invoice and the entries since. They add up to `previousDuePaise`.'),
    depositPaise: z.int(),
    bottleCount: z.int(),
    canCount: z.int(),
    crateCount: z.int(),
  })
  .meta({ id: 'InvoiceDetail' });
export type InvoiceDetail = z.infer<typeof invoiceDetailSchema>;

export const generateResultSchema = z
  .object({ draftCount: z.int() })
  .meta({ id: 'GenerateResult' });
export type GenerateResult = z.infer<typeof generateResultSchema>;

const changedTotalSchema = z
  .object({
    invoiceId: z.uuid(),
    customerId: z.uuid(),
    customerName: z.string(),
    draftTotalPaise: z.int(),
    totalPaise: z
      .int()
      .nullable()
      .describe('Null if nothing was left to bill, so the draft was deleted.'),
  })
  .meta({ id: 'ChangedTotal' });
export type ChangedTotal = z.infer<typeof changedTotalSchema>;

export const finalizeResultSchema = z
  .object({
    finalizedCount: z.int(),
    billedPaise: z.int(),
    changedTotals: z.array(changedTotalSchema),
  })
  .meta({ id: 'FinalizeResult' });
export type FinalizeResult = z.infer<typeof finalizeResultSchema>;

const dueCycleSchema = invoiceSchema
  .pick({ customerId: true, month: true, periodStartDate: true, periodEndDate: true })
  .extend({
    customerName: z.string(),
    billingCycle: z.enum(BILLING_CYCLES),
    subtotalPaise: z.int().nullable().describe('Null if the period has only unmarked stops.'),
    unmarkedDates: z.array(z.iso.date()).describe("The period's dates with a pending line."),
  })
  .meta({ id: 'DueCycle' });
export type DueCycle = z.infer<typeof dueCycleSchema>;

export const dueCyclesSchema = z.object({ items: z.array(dueCycleSchema) });

export const cycleSelectionSchema = billingSelectionSchema.pick({ customerIds: true });
export type CycleSelection = z.infer<typeof cycleSelectionSchema>;

export const cycleResultSchema = finalizeResultSchema.omit({ changedTotals: true });
export type CycleResult = z.infer<typeof cycleResultSchema>;

export const monthSummaryQuerySchema = z.object({
  month: monthField,
  customerId: idField.optional(),
});
export type MonthSummaryQuery = z.infer<typeof monthSummaryQuerySchema>;

export const monthSummarySchema = z
  .object({
    billedPaise: z.int().describe("The subtotals of the month's final invoices."),
    correctionPaise: z.int().describe('Corrections to those invoices. Negative is a credit.'),
    collectedPaise: z
      .int()
      .describe('The money that settled those invoices, whenever it was paid.'),
    roundOffPaise: z.int().describe('The part of those invoices that was waived.'),
    outstandingPaise: z
      .int()
      .describe(
        '`billedPaise` plus `correctionPaise`, minus `collectedPaise` and `roundOffPaise`.',
      ),
    finalCount: z.int(),
    draftCount: z.int(),
    draftSubtotalPaise: z.int(),
    unbilledCustomerCount: z.int().describe('The number of drafts that Generate would write now.'),
    unmarkedStopCount: z.int().describe('Unlocked stops before today with a pending line.'),
    unmarkedDates: z.array(z.object({ date: z.iso.date(), stopCount: z.int() })),
    earlierUnbilledMonths: z.array(z.string()).describe('Oldest first.'),
    productsWithoutHsnCode: z
      .array(z.object({ id: z.uuid(), name: z.string() }))
      .describe('On drafts between two parties with a GSTIN, which must print the code.'),
  })
  .meta({ id: 'MonthSummary' });
export type MonthSummary = z.infer<typeof monthSummarySchema>;

export const unmarkedDatesSchema = z.object({ dates: z.array(z.iso.date()) });
