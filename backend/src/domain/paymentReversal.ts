import { z } from 'zod';
import type { Customer } from './customer.ts';
import { idField, reasonField } from './fields.ts';
import { planPaymentReversal, type Payment } from './payment.ts';
import { requirePermission, requireRouteAccess } from './permissions.ts';
import { createNotFoundError, loadRow, type WriteDefinition } from './writes.ts';

const UNDO_PERIOD_MS = 10 * 60_000;

/** True while the member who recorded `payment` can reverse it without `manage_payments`. */
export function canUndoPayment(
  { recordedBy, createdAt }: Pick<Payment, 'recordedBy' | 'createdAt'>,
  memberId: string,
  now: Date,
): boolean {
  return recordedBy === memberId && now.getTime() - Date.parse(createdAt) <= UNDO_PERIOD_MS;
}

const paymentReversalPayloadSchema = z
  .strictObject({ paymentId: idField, customerId: idField, reason: reasonField })
  .describe(
    "Needs `manage_payments`, or `collect_cash` for the sender's own payment within 10 minutes of its arrival.",
  );

export const paymentReversalWrite = {
  payloadSchema: paymentReversalPayloadSchema,
  authorize: (member) => requirePermission(member, ['collect_cash', 'manage_payments']),
  loadRows: async (source, { paymentId, customerId }) => ({
    customer: await loadRow(source, 'customers', customerId),
    payment: await loadRow(source, 'payments', paymentId),
  }),
  planChanges({ customer, payment }, { reason }, { member, now, today }) {
    requireRouteAccess(member, customer.routeId);
    if (payment.customerId !== customer.id) throw createNotFoundError('payments', payment.id);
    if (!canUndoPayment(payment, member.id, now)) requirePermission(member, 'manage_payments');
    return payment.reversalReason === null ? planPaymentReversal(payment, reason, today) : [];
  },
} satisfies WriteDefinition<
  z.output<typeof paymentReversalPayloadSchema>,
  { customer: Customer; payment: Payment }
>;
