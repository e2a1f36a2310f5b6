import { z } from 'zod';
import { createPatchEffect, createPutEffect, type Change } from './changes.ts';
import type { Customer } from './customer.ts';
import { REVIEW_STATUSES } from './enums.ts';
import {
  dateField,
  idField,
  positiveAmountPaiseField,
  shortTextField,
  timestampField,
} from './fields.ts';
import { requirePermission, requireRouteAccess } from './permissions.ts';
import {
  loadRow,
  requireDateNotInFuture,
  requireUnchangedFields,
  type Author,
  type WriteDefinition,
} from './writes.ts';

export const paymentClaimSchema = z
  .object({
    id: idField,
    customerId: idField,
    amountPaise: z.int(),
    reference: z.string().nullable().describe('Null without `view_billing`.'),
    paidDate: dateField,
    recordedBy: idField.nullable().describe('Null if the customer made the claim.'),
    status: z.enum(REVIEW_STATUSES),
    createdAt: timestampField,
  })
  .meta({
    id: 'PaymentClaim',
    description:
      'A UPI payment that a customer reports. It changes no balance: a payment with its `claimId` accepts it.',
  });
export type PaymentClaim = z.infer<typeof paymentClaimSchema>;

export const paymentClaimPayloadSchema = z.strictObject({
  id: idField,
  customerId: idField,
  amountPaise: positiveAmountPaiseField,
  reference: shortTextField.nullable().default(null),
  paidDate: dateField,
  isDismissed: z
    .boolean()
    .optional()
    .describe("Dismissing another member's claim needs `manage_payments`."),
});
type PaymentClaimPayload = z.output<typeof paymentClaimPayloadSchema>;

interface ClaimRows {
  customer: Customer;
  stored: PaymentClaim | null;
}

function planDismissal(claim: PaymentClaim, { member }: Author): Change[] {
  if (claim.recordedBy !== member.id) requirePermission(member, 'manage_payments');
  if (claim.status !== 'pending') return [];
  return [createPatchEffect('paymentClaims', claim.id, { status: 'dismissed' })];
}

export const paymentClaimWrite = {
  payloadSchema: paymentClaimPayloadSchema,
  authorize: (member) => requirePermission(member, ['collect_cash', 'manage_payments']),
  loadRows: async (source, { id, customerId }) => ({
    customer: await loadRow(source, 'customers', customerId),
    stored: await source.findRow('paymentClaims', id),
  }),
  planChanges({ customer, stored }, { isDismissed, ...claim }, author) {
    requireRouteAccess(author.member, customer.routeId);
    if (stored) {
      requireUnchangedFields(stored, claim, ['customerId', 'amountPaise', 'paidDate']);
      return isDismissed ? planDismissal(stored, author) : [];
    }
    requireDateNotInFuture(author, claim.paidDate);
    return [
      createPutEffect('paymentClaims', {
        ...claim,
        recordedBy: author.member.id,
        status: isDismissed ? 'dismissed' : 'pending',
        createdAt: author.now.toISOString(),
      }),
    ];
  },
} satisfies WriteDefinition<PaymentClaimPayload, ClaimRows>;
