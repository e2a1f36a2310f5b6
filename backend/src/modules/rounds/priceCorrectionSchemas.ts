import { z } from 'zod';
import { checkDateRange, dateField, idField } from '../../domain/fields.ts';
import { priceVersionPayloadSchema } from '../../domain/priceVersion.ts';

export const priceCorrectionRequestSchema = z
  .object({
    productId: idField,
    customerId: idField.nullish().describe('Omit it to select every customer.'),
    fromDate: dateField,
    toDate: dateField,
  })
  .superRefine(checkDateRange);
export type PriceCorrectionRequest = z.infer<typeof priceCorrectionRequestSchema>;

export const pricePreviewRequestSchema = priceCorrectionRequestSchema.safeExtend({
  price: priceVersionPayloadSchema
    .optional()
    .describe(
      'An unsaved `priceVersion` payload with the same `productId` and `customerId`. Counts what its `updatesDeliveries` would change.',
    ),
});
export type PricePreviewRequest = z.infer<typeof pricePreviewRequestSchema>;
