import { z } from 'zod';

import {
  dateField,
  idField,
  lineQuantityField,
  noteField,
  signedAmountPaiseField,
} from '../../domain/fields.ts';

const deliveryCorrectionSchema = z
  .object({
    id: idField.describe('Ignored for a subscription line, whose id is derived.'),
    subscriptionId: idField.nullable().default(null),
    productId: idField,
    date: dateField,
    deliveredQty: lineQuantityField.describe('What was really delivered, not a difference.'),
  })
  .meta({ id: 'DeliveryCorrection' });
export type DeliveryCorrection = z.infer<typeof deliveryCorrectionSchema>;

export const adjustmentPreviewRequestSchema = z.object({
  customerId: idField,
  delivery: deliveryCorrectionSchema,
});
export type AdjustmentPreviewRequest = z.infer<typeof adjustmentPreviewRequestSchema>;

export const adjustmentPreviewSchema = z
  .object({
    billedQty: z.number(),
    previousQty: z.number().describe('The billed quantity, with earlier adjustments.'),
    deliveredQty: z.number(),
    coveredQty: z.number().describe("The quantity that the bill's monthly rate covers."),
    unitPricePaise: z.int(),
    amountPaise: z.int().describe("Positive raises the customer's dues."),
  })
  .meta({ id: 'AdjustmentPreview' });
export type AdjustmentPreviewResponse = z.infer<typeof adjustmentPreviewSchema>;
export type AdjustmentPreview = Omit<AdjustmentPreviewResponse, 'billedQty'>;

export const adjustmentRequestSchema = z
  .object({
    id: idField,
    customerId: idField,
    amountPaise: signedAmountPaiseField
      .optional()
      .describe(
        "Positive raises the customer's dues. With `delivery`, it replaces the calculated amount.",
      ),
    note: noteField.nullable().default(null),
    delivery: deliveryCorrectionSchema.optional(),
  })
  .refine((request) => request.delivery !== undefined || Boolean(request.amountPaise), {
    path: ['amountPaise'],
    error: 'AMOUNT_INVALID',
  });
export type AdjustmentRequest = z.infer<typeof adjustmentRequestSchema>;

export const adjustmentSchema = z
  .object({ id: z.uuid(), customerId: z.uuid(), amountPaise: z.int(), note: z.string().nullable() })
  .meta({ id: 'Adjustment' });
export type Adjustment = z.infer<typeof adjustmentSchema>;
