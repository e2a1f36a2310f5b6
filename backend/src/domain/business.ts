import { z } from 'zod';
import { LANGUAGES } from './enums.ts';
import {
  addressField,
  amountPaiseField,
  dateField,
  gstinField,
  idField,
  invoicePrefixField,
  nameField,
  phoneField,
  restrictedAmountField,
  upiIdField,
} from './fields.ts';

export const REQUEST_MODES = ['off', 'ask', 'automatic'] as const;
export type RequestMode = (typeof REQUEST_MODES)[number];

/** After more days than this without a sync, the midnight job makes a business dormant. */
export const MAX_UNSYNCED_DAY_COUNT = 45;

export const businessSchema = z
  .object({
    id: idField,
    name: z.string(),
    language: z.enum(LANGUAGES),
    gstin: z.string().nullable(),
    address: z.string().nullable(),
    phone: z.string().nullable(),
    upiId: z.string().nullable(),
    invoicePrefix: z.string(),
    monthlyChargePaise: restrictedAmountField,
    roundOffLimitPaise: z
      .int()
      .nullable()
      .describe('The most that one payment can waive. Null without `view_dues`.'),
    requestMode: z.enum(REQUEST_MODES).describe("How requests from customers' pages are accepted."),
    requestCutoffTime: z
      .string()
      .describe(
        '`HH:mm`. From then, a request for the next day is not accepted automatically, and an accepted one cannot be withdrawn.',
      ),
    dormantSinceDate: dateField
      .nullable()
      .describe(
        `The last sync before a gap of over ${MAX_UNSYNCED_DAY_COUNT} days. Nothing is billed until \`resumeBusiness\` clears it.`,
      ),
  })
  .meta({ id: 'Business' });
export type Business = z.infer<typeof businessSchema>;

export const resumptionSchema = z.strictObject({
  stoppedFromDate: dateField
    .nullable()
    .describe('Nothing was delivered from this date through yesterday. Null: delivered as usual.'),
});
export type Resumption = z.infer<typeof resumptionSchema>;

/** GST limits an invoice number to 16 characters, and "-YYMM-" with a counter takes up to 12. */
const MAX_GST_PREFIX_LENGTH = 4;

const MAX_ROUND_OFF_LIMIT_PAISE = 10_000;

export const businessInputSchema = z.object({
  name: nameField,
  language: z.enum(LANGUAGES),
  invoicePrefix: invoicePrefixField,
  gstin: gstinField.nullish(),
  address: addressField.nullish(),
  phone: phoneField.nullish(),
  upiId: upiIdField.nullish(),
  requestMode: z.enum(REQUEST_MODES).optional(),
  requestCutoffTime: z.iso.time({ precision: -1, error: 'DATE_INVALID' }).optional(),
  monthlyChargePaise: amountPaiseField.optional(),
  roundOffLimitPaise: amountPaiseField
    .max(MAX_ROUND_OFF_LIMIT_PAISE, 'NUMBER_TOO_LARGE')
    .optional(),
});

/** A `superRefine` check. For a partial update, run it on the stored row merged with the input. */
export function checkInvoicePrefix(
  business: { invoicePrefix: string; gstin?: string | null },
  context: z.RefinementCtx,
): void {
  if (business.gstin && business.invoicePrefix.length > MAX_GST_PREFIX_LENGTH) {
    context.addIssue({
      code: 'custom',
      path: ['invoicePrefix'],
      message: 'PREFIX_TOO_LONG_FOR_GST',
    });
  }
}
