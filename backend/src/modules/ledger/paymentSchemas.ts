import { z } from 'zod';
import { PAYMENT_MODES } from '../../domain/enums.ts';
import {
  dateField,
  idField,
  positiveAmountPaiseField,
  shortTextField,
} from '../../domain/fields.ts';
import { paymentSchema } from '../../domain/payment.ts';
import { pageQuerySchema } from '../../http/pagination.ts';

export const paymentListQuerySchema = pageQuerySchema.extend({
  customerId: idField.optional(),
  recordedBy: idField.optional(),
  mode: z.enum(PAYMENT_MODES).optional(),
  fromDate: dateField.optional(),
  toDate: dateField.optional(),
});
export type PaymentListQuery = z.infer<typeof paymentListQuerySchema>;

export const paymentDetailSchema = z
  .object({
    ...paymentSchema.shape,
    customerName: z
      .string()
      .nullable()
      .describe("Null for a customer who has left the member's routes."),
    recordedByName: z.string().describe("The member's name, or their phone number without one."),
  })
  .meta({ id: 'PaymentDetail' });
export type PaymentDetail = z.infer<typeof paymentDetailSchema>;

export const paymentMatchQuerySchema = z.object({
  customerId: idField,
  amountPaise: z.coerce.number().pipe(positiveAmountPaiseField),
  date: dateField,
  reference: shortTextField.optional(),
});
export type PaymentMatchQuery = z.infer<typeof paymentMatchQuerySchema>;

export const duplicatePairSchema = z
  .object({ earlier: paymentDetailSchema, later: paymentDetailSchema })
  .meta({ id: 'DuplicatePair', description: 'Both payments count until one is reversed.' });

export const cashCollectionSchema = z
  .object({
    memberId: z.uuid(),
    memberName: z.string().describe("The member's name, or their phone number without one."),
    amountPaise: z.int().describe('Cash payments plus `depositPaise`.'),
    depositPaise: z.int().describe('Deposits taken in cash.'),
    paymentCount: z.int(),
  })
  .meta({ id: 'CashCollection' });
export type CashCollection = z.infer<typeof cashCollectionSchema>;

export const cashCollectedSchema = z
  .object({ date: z.iso.date(), items: z.array(cashCollectionSchema), totalPaise: z.int() })
  .meta({ id: 'CashCollected' });
export type CashCollected = z.infer<typeof cashCollectedSchema>;
