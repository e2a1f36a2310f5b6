import { z } from 'zod';

import { LANGUAGES } from './enums.ts';
import {
  addressField,
  amountPaiseField,
  gstinField,
  idField,
  invoicePrefixField,
  nameField,
  phoneField,
  upiIdField,
} from './fields.ts';

/** GST limits an invoice number to 16 characters, and "-YYMM-" with a counter takes up to 12. */
const MAX_GST_PREFIX_LENGTH = 4;

export const businessInputSchema = z.object({
  name: nameField,
  language: z.enum(LANGUAGES),
  invoicePrefix: invoicePrefixField,
  gstin: gstinField.nullish(),
  address: addressField.nullish(),
  phone: phoneField.nullish(),
  upiId: upiIdField.nullish(),
  monthlyChargePaise: amountPaiseField.optional(),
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

export const invitationInputSchema = z.object({
  phone: phoneField,
  role: z.enum(['manager', 'staff']),
  name: nameField.nullish(),
  routeIds: z.array(idField).max(500).optional(),
});
