import { z } from 'zod';
import {
  DELIVERY_LINE_STATUSES,
  PAYMENT_MODES,
  REVIEW_REASONS,
  REVIEW_STATUSES,
} from '../../domain/enums.ts';
import { createPageSchema } from '../../http/pagination.ts';

const reviewLineSchema = z
  .object({
    productId: z.uuid(),
    status: z.enum(DELIVERY_LINE_STATUSES).describe('After accepting.'),
    previousQty: z.number(),
    deliveredQty: z
      .number()
      .describe('After accepting. It equals `previousQty` if a later mark wins.'),
  })
  .meta({ id: 'ReviewLine' });

const reviewItemSchema = z
  .object({
    id: z.uuid(),
    entity: z.enum(['delivery', 'payment']),
    reason: z.enum(REVIEW_REASONS),
    customerId: z.uuid(),
    customerName: z.string(),
    memberId: z.uuid(),
    memberName: z.string().describe("The sender's name, or their phone number without one."),
    date: z.iso.date(),
    amountPaise: z
      .int()
      .describe("A payment's amount, or how much a mark raises the customer's bill."),
    paymentMode: z.enum(PAYMENT_MODES).nullable(),
    lines: z.array(reviewLineSchema).describe('Empty for a payment.'),
    isLocked: z.boolean().describe('True if accepting posts an adjustment.'),
  })
  .meta({ id: 'ReviewItem' });
export type ReviewItem = z.infer<typeof reviewItemSchema>;

export const reviewPageSchema = createPageSchema(reviewItemSchema).extend({
  pendingCount: z.int(),
});
export type ReviewPage = z.infer<typeof reviewPageSchema>;

export const reviewDecisionSchema = z
  .object({ id: z.uuid(), status: z.enum(REVIEW_STATUSES) })
  .meta({ id: 'ReviewDecision' });
export type ReviewDecision = z.infer<typeof reviewDecisionSchema>;
