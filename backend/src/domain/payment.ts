import { z } from 'zod';
import { createPutEffect, type Change } from './changes.ts';
import type { Customer } from './customer.ts';
import { PAYMENT_MODES, type PaymentMode } from './enums.ts';
import {
  dateField,
  idField,
  positiveAmountPaiseField,
  shortTextField,
  timestampField,
} from './fields.ts';
import { planLedgerEntry } from './ledgerEntry.ts';
import { requirePermission, requireRouteAccess, type Permission } from './permissions.ts';
import { loadRow, requireDateNotInFuture, type Author, type WriteDefinition } from './writes.ts';

export const paymentSchema = z
  .object({
    id: idField,
    customerId: idField,
    amountPaise: z.int(),
    mode: z.enum(PAYMENT_MODES),
    date: dateField,
    reference: z.string().nullable(),
    recordedBy: idField,
    reversalReason: z.string().nullable().describe('Set once the payment is reversed.'),
    createdAt: timestampField,
  })
  .meta({ id: 'Payment' });
export type Payment = z.infer<typeof paymentSchema>;

export const paymentPayloadSchema = z.strictObject({
  id: idField,
  customerId: idField,
  amountPaise: positiveAmountPaiseField,
  mode: z.enum(PAYMENT_MODES),
  date: dateField,
  reference: shortTextField.nullable().default(null),
});
type PaymentPayload = z.output<typeof paymentPayloadSchema>;

/** Any one of these flags allows recording a payment in `mode`. */
export function listPaymentPermissions(mode: PaymentMode): Permission[] {
  return mode === 'cash' ? ['collect_cash', 'manage_payments'] : ['manage_payments'];
}

export function planPayment(payment: PaymentPayload, recordedBy: string, author: Author): Change[] {
  const { id, customerId, date, amountPaise, reference } = payment;
  requireDateNotInFuture(author, date);
  const createdAt = author.now.toISOString();
  return [
    createPutEffect('payments', { ...payment, recordedBy, reversalReason: null, createdAt }),
    ...planLedgerEntry({
      customerId,
      date,
      reason: 'payment',
      amountPaise: -amountPaise,
      refId: id,
      note: reference,
    }),
  ];
}

export const paymentWrite = {
  payloadSchema: paymentPayloadSchema,
  authorize: (member, { mode }) => requirePermission(member, listPaymentPermissions(mode)),
  loadRows: (source, { customerId }) => loadRow(source, 'customers', customerId),
  planChanges(customer, payment, author) {
    requireRouteAccess(author.member, customer.routeId);
    return planPayment(payment, author.member.id, author);
  },
} satisfies WriteDefinition<PaymentPayload, Customer>;
