import { z } from 'zod';
import { createPatchEffect, createPutEffect } from './changes.ts';
import type { Customer } from './customer.ts';
import { addDays, getBusinessDate, getBusinessTime, isDateInRange, type Instant } from './dates.ts';
import { SHIFTS } from './enums.ts';
import { dateField, idField, positiveLineQuantityField, timestampField } from './fields.ts';
import {
  hasPermission,
  requirePermission,
  requireRouteAccess,
  type MemberAccess,
  type Permission,
} from './permissions.ts';
import { loadRow, requireUnchangedFields, type WriteDefinition } from './writes.ts';

/** The last date of a request is at most this many days after the date on which it is made. */
export const MAX_REQUEST_DAY_COUNT = 90;

const requestFields = z.strictObject({
  id: idField,
  customerId: idField,
  action: z
    .enum(['pause', 'quantity', 'order'])
    .describe("`quantity` sets the product's total for the date, and `order` adds to it."),
  fromDate: dateField,
  date: dateField.describe('The last date. Only a pause has an earlier `fromDate`.'),
  productId: idField.nullable().describe('Null, like `shift`, for a pause of every product.'),
  shift: z.enum(SHIFTS).nullable(),
  quantity: positiveLineQuantityField.nullable().describe('Null for a pause.'),
  createdAt: timestampField,
});

export const customerRequestSchema = z
  .object({
    ...requestFields.shape,
    status: z
      .enum(['pending', 'accepted', 'declined', 'withdrawn', 'expired'])
      .describe('`expired` was accepted when it could no longer apply, and changed nothing.'),
  })
  .meta({ id: 'CustomerRequest', description: "A change asked for on the customer's page." });
export type CustomerRequest = z.infer<typeof customerRequestSchema>;

const requestDecisionPayloadSchema = requestFields
  .extend({ status: z.enum(['accepted', 'declined']) })
  .refine(
    ({ action, fromDate, date }) =>
      isDateInRange(
        date,
        fromDate,
        addDays(fromDate, action === 'pause' ? MAX_REQUEST_DAY_COUNT : 0),
      ),
    { path: ['date'], error: 'DATE_INVALID' },
  )
  .refine(
    ({ action, productId, shift, quantity }) =>
      action === 'pause' || ![productId, shift, quantity].includes(null),
    { path: ['productId'], error: 'REQUIRED' },
  )
  .describe('The whole request with its new status, so that it also applies after a restore.');
export type RequestDecision = z.output<typeof requestDecisionPayloadSchema>;

/** True until the `HH:mm` `cutoffTime` of the day before `date`. */
export function isBeforeCutoff(date: string, cutoffTime: string, now: Instant): boolean {
  return `${getBusinessDate(now)} ${getBusinessTime(now)}` < `${addDays(date, -1)} ${cutoffTime}`;
}

export function canWithdrawRequest(
  { status, fromDate, date }: Pick<CustomerRequest, 'status' | 'fromDate' | 'date'>,
  cutoffTime: string,
  now: Instant,
): boolean {
  if (status === 'pending') return date >= getBusinessDate(now);
  return status === 'accepted' && isBeforeCutoff(fromDate, cutoffTime, now);
}

/** The flags that entering the same pause or order by hand needs. */
const DECISION_PERMISSIONS: readonly Permission[] = ['manage_subscriptions', 'mark_deliveries'];

export function canDecideRequests(member: MemberAccess): boolean {
  return DECISION_PERMISSIONS.every((flag) => hasPermission(member, flag));
}

interface DecisionRows {
  customer: Customer;
  stored: CustomerRequest | null;
}

/**
 * Plans only the status, and only for the first decision to arrive. If that one accepts, the caller
 * carries out `planAcceptance` in the same transaction.
 */
export const requestDecisionWrite = {
  payloadSchema: requestDecisionPayloadSchema,
  authorize(member) {
    for (const flag of DECISION_PERMISSIONS) requirePermission(member, flag);
  },
  async loadRows(source, { id, customerId, productId }) {
    // Throws for a product that the business does not have.
    if (productId) await loadRow(source, 'products', productId);
    return {
      customer: await loadRow(source, 'customers', customerId),
      stored: await source.findRow('customerRequests', id),
    };
  },
  planChanges({ customer, stored }, decision, { member }) {
    requireRouteAccess(member, customer.routeId);
    if (!stored) return [createPutEffect('customerRequests', decision)];
    requireUnchangedFields(stored, decision, ['customerId']);
    const { status } = decision;
    if (stored.status === 'pending')
      return [createPatchEffect('customerRequests', stored.id, { status })];
    return stored.status === status ? [] : 'superseded';
  },
} satisfies WriteDefinition<RequestDecision, DecisionRows>;
