import { z } from 'zod';
import { createPatchEffect, createPutEffect, type Change } from './changes.ts';
import type { Customer } from './customer.ts';
import { PAYMENT_MODES, type PaymentMode } from './enums.ts';
import {
  amountPaiseField,
  dateField,
  idField,
  positiveAmountPaiseField,
  shortTextField,
  timestampField,
} from './fields.ts';
import { planLedgerEntry } from './ledgerEntry.ts';
import type { PaymentClaim } from './paymentClaim.ts';
import { normalizeReference } from './paymentDuplicates.ts';
import { requirePermission, requireRouteAccess, type Permission } from './permissions.ts';
import {
  createNotFoundError,
  loadRow,
  requireDateNotInFuture,
  type Author,
  type WriteDefinition,
} from './writes.ts';

export const paymentSchema = z
  .object({
    id: idField,
    customerId: idField,
    amountPaise: z.int(),
    roundOffPaise: z.int().describe('Dues that were waived with this payment. Never money.'),
    mode: z.enum(PAYMENT_MODES),
    date: dateField,
    reference: z.string().nullable(),
    referenceKey: z.string().nullable().describe('`reference` as it is compared with others.'),
    distinctFromIds: z
      .array(idField)
      .describe('Payments that this one is confirmed not to repeat.'),
    recordedBy: idField,
    reversalReason: z.string().nullable().describe('Set once the payment is reversed.'),
    createdAt: timestampField,
  })
  .meta({ id: 'Payment' });
export type Payment = z.infer<typeof paymentSchema>;

export const MAX_DISTINCT_PAYMENT_COUNT = 100;

export const paymentPayloadSchema = z.strictObject({
  id: idField,
  customerId: idField,
  amountPaise: positiveAmountPaiseField,
  mode: z.enum(PAYMENT_MODES),
  date: dateField,
  reference: shortTextField.nullable().default(null),
  roundOffPaise: amountPaiseField
    .optional()
    .describe(
      "Waives the dues that the payment leaves, if they are within the business's `roundOffLimitPaise`. Needs `view_dues`.",
    ),
  distinctFromIds: paymentSchema.shape.distinctFromIds.max(MAX_DISTINCT_PAYMENT_COUNT).optional(),
  claimId: idField
    .optional()
    .describe('The claim that this payment accepts. Needs `manage_payments`.'),
});
type PaymentPayload = z.output<typeof paymentPayloadSchema>;

/** Any one of these flags allows recording a payment in `mode`. */
export function listPaymentPermissions(mode: PaymentMode): Permission[] {
  return mode === 'cash' ? ['collect_cash', 'manage_payments'] : ['manage_payments'];
}

/** The dues that a payment leaves, if they are at most `limitPaise`, and otherwise 0. */
export function calculateRoundOffPaise(
  { balancePaise }: Pick<Customer, 'balancePaise'>,
  amountPaise: number,
  limitPaise: number | null,
): number {
  const remainingPaise = (balancePaise ?? 0) - amountPaise;
  return remainingPaise > 0 && remainingPaise <= (limitPaise ?? 0) ? remainingPaise : 0;
}

/** The caller has checked `roundOffPaise` and `claimId`. */
export function planPayment(
  { claimId, roundOffPaise = 0, distinctFromIds = [], ...payment }: PaymentPayload,
  recordedBy: string,
  author: Author,
): Change[] {
  const { id, customerId, date, amountPaise, reference } = payment;
  requireDateNotInFuture(author, date);
  const entry = { customerId, date, refId: id };
  return [
    createPutEffect('payments', {
      ...payment,
      roundOffPaise,
      referenceKey: normalizeReference(reference),
      distinctFromIds,
      recordedBy,
      reversalReason: null,
      createdAt: author.now.toISOString(),
    }),
    planLedgerEntry({ ...entry, reason: 'payment', amountPaise: -amountPaise, note: reference }),
    roundOffPaise > 0
      ? planLedgerEntry({ ...entry, reason: 'round_off', amountPaise: -roundOffPaise })
      : [],
    claimId ? createPatchEffect('paymentClaims', claimId, { status: 'accepted' }) : [],
  ].flat();
}

export function planPaymentReversal(
  { id, customerId, amountPaise, roundOffPaise }: Payment,
  reason: string,
  date: string,
): Change[] {
  const entry = { customerId, date, refId: id };
  return [
    createPatchEffect('payments', id, { reversalReason: reason }),
    planLedgerEntry({ ...entry, reason: 'payment_reversal', amountPaise, note: reason }),
    roundOffPaise > 0
      ? planLedgerEntry({ ...entry, reason: 'round_off_reversal', amountPaise: roundOffPaise })
      : [],
  ].flat();
}

interface PaymentRows {
  customer: Customer;
  claim: PaymentClaim | null;
  /** Loaded only with `roundOffPaise`. */
  roundOffLimitPaise: number | null;
}

export const paymentWrite = {
  payloadSchema: paymentPayloadSchema,
  authorize(member, { mode, roundOffPaise, claimId }) {
    requirePermission(member, listPaymentPermissions(mode));
    if (roundOffPaise) requirePermission(member, 'view_dues');
    if (claimId) requirePermission(member, 'manage_payments');
  },
  async loadRows(source, { customerId, roundOffPaise, claimId }) {
    const [business] = roundOffPaise ? await source.listRows('businesses', {}) : [];
    return {
      customer: await loadRow(source, 'customers', customerId),
      claim: claimId ? await loadRow(source, 'paymentClaims', claimId) : null,
      roundOffLimitPaise: business?.roundOffLimitPaise ?? null,
    };
  },
  planChanges({ customer, claim, roundOffLimitPaise }, payment, author) {
    requireRouteAccess(author.member, customer.routeId);
    if (claim && claim.customerId !== customer.id)
      throw createNotFoundError('paymentClaims', claim.id);
    if (claim?.status === 'accepted') return 'superseded';
    // The dues or the limit can change while a phone is offline. That never refuses the money.
    const roundOffPaise = Math.min(
      payment.roundOffPaise ?? 0,
      calculateRoundOffPaise(customer, payment.amountPaise, roundOffLimitPaise),
    );
    return planPayment({ ...payment, roundOffPaise }, author.member.id, author);
  },
} satisfies WriteDefinition<PaymentPayload, PaymentRows>;
