import { z } from 'zod';
import { OUTBOX_ENTITIES } from '../../domain/entities.ts';
import {
  DELIVERY_LINE_STATUSES,
  DEPOSIT_ENTRY_KINDS,
  PAYMENT_MODES,
  REVIEW_ITEM_REASONS,
  REVIEW_STATUSES,
} from '../../domain/enums.ts';
import { ERROR_CODES } from '../../domain/errorCodes.ts';
import { idField } from '../../domain/fields.ts';
import { supplyLinesField } from '../../domain/supplierOrder.ts';
import { createPageSchema, MAX_PAGE_SIZE } from '../../http/pagination.ts';

const reviewLineSchema = z
  .object({
    productId: z.uuid(),
    status: z.enum(DELIVERY_LINE_STATUSES).describe('After accepting.'),
    previousStatus: z.enum(DELIVERY_LINE_STATUSES),
    previousQty: z.number(),
    previousMemberId: z.uuid().nullable(),
    previousMemberName: z
      .string()
      .nullable()
      .describe('The author of the mark that is in the books.'),
    recordedStatus: z.enum(DELIVERY_LINE_STATUSES).describe('What the sender finally recorded.'),
    recordedQty: z.number(),
    recordedReturnedCount: z.int().optional().describe('The empties that the sender took back.'),
    previousReturnedCount: z.int().optional(),
    deliveredQty: z
      .number()
      .describe('After accepting. It equals `previousQty` if a later mark wins.'),
  })
  .meta({ id: 'ReviewLine' });

export const reviewSubjectSchema = z
  .object({
    name: z.string(),
    productId: z.uuid().nullable(),
    quantity: z.number().nullable(),
    qty: z.number(),
    pricePaise: z.int().nullable(),
    costPaise: z.int(),
    supplyLines: supplyLinesField,
    openingBalancePaise: z.int(),
    depositPaise: z.int(),
    kind: z.enum(DEPOSIT_ENTRY_KINDS),
    type: z.string(),
    issued: z.int(),
    returned: z.int(),
    lost: z.int(),
    startDate: z.iso.date(),
    endDate: z.iso.date().nullable(),
    effectiveFrom: z.iso.date(),
    deliveryDate: z.iso.date(),
    fromDate: z.iso.date(),
    toDate: z.iso.date().nullable(),
    active: z.boolean(),
    isDeleted: z.boolean(),
    isReversed: z.boolean(),
  })
  .partial()
  .meta({ id: 'ReviewSubject', description: 'The fields of the payload that describe the write.' });

const reviewItemSchema = z
  .object({
    id: z.uuid(),
    entity: z.enum(OUTBOX_ENTITIES),
    reason: z.enum(REVIEW_ITEM_REASONS),
    customerId: z.uuid().nullable().describe('Null for a write that concerns no customer.'),
    customerName: z.string().describe('Empty without a customer, or if they were deleted.'),
    memberId: z.uuid(),
    memberName: z.string().describe("The sender's name, or their phone number without one."),
    date: z.iso.date(),
    amountPaise: z
      .int()
      .describe("An entry's amount, or how much a mark raises the customer's bill."),
    paymentMode: z.enum(PAYMENT_MODES).nullable(),
    lines: z.array(reviewLineSchema).describe('Empty unless `entity` is `delivery`.'),
    subject: reviewSubjectSchema,
    isLocked: z.boolean().describe('True if accepting posts an adjustment.'),
  })
  .meta({ id: 'ReviewItem' });
export type ReviewItem = z.infer<typeof reviewItemSchema>;

export const reviewPageSchema = createPageSchema(reviewItemSchema).extend({
  pendingCount: z.int(),
});
export type ReviewPage = z.infer<typeof reviewPageSchema>;

export const reviewDecisionSchema = z
  .object({
    id: z.uuid(),
    status: z.enum(REVIEW_STATUSES),
    errorCode: z.enum(ERROR_CODES).optional().describe('Why the item is still pending.'),
  })
  .meta({ id: 'ReviewDecision' });
export type ReviewDecision = z.infer<typeof reviewDecisionSchema>;

export const reviewIdsSchema = z.object({ ids: z.array(idField).min(1).max(MAX_PAGE_SIZE) });
export const reviewDecisionsSchema = z.object({
  decisions: z.array(reviewDecisionSchema).describe('Omits the ids that do not exist.'),
});

const reviewOutcomeSchema = z
  .object({ clientId: z.uuid(), status: z.enum(REVIEW_STATUSES) })
  .meta({ id: 'ReviewOutcome' });
export type ReviewOutcome = z.infer<typeof reviewOutcomeSchema>;
export const reviewOutcomesSchema = z.object({ items: z.array(reviewOutcomeSchema) });
