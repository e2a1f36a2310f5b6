import { z } from 'zod';
import { checkDateRange, dateField, idField } from '../../domain/fields.ts';

export const priceCorrectionRequestSchema = z
  .object({
    productId: idField,
    customerId: idField.nullish().describe('Omit it to select every customer.'),
    fromDate: dateField,
    toDate: dateField,
  })
  .superRefine(checkDateRange);
export type PriceCorrectionRequest = z.infer<typeof priceCorrectionRequestSchema>;

export const priceCorrectionSchema = z
  .object({
    deliveryCount: z
      .int()
      .describe('Unlocked deliveries whose price differs from the price in force.'),
    differencePaise: z.int().describe('Positive raises the bills.'),
    lockedDeliveryCount: z
      .int()
      .describe('Deliveries that differ too, but stay as they were billed.'),
  })
  .meta({ id: 'PriceCorrection' });
export type PriceCorrection = z.infer<typeof priceCorrectionSchema>;
