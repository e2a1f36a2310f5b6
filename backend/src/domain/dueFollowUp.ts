import { z } from 'zod';
import { createPutEffect } from './changes.ts';
import type { Customer } from './customer.ts';
import { getEarlierDate } from './dates.ts';
import { getDueFollowUpId } from './derivedIds.ts';
import { actionDateField, dateField, idField } from './fields.ts';
import { requirePermission, requireRouteAccess } from './permissions.ts';
import { loadRow, type WriteDefinition } from './writes.ts';

/** A `deferral` is a customer's request to come later. */
const FOLLOW_UP_TYPES = ['reminder', 'deferral'] as const;
export type FollowUpType = (typeof FOLLOW_UP_TYPES)[number];

export const dueFollowUpSchema = z
  .object({ id: idField, customerId: idField, type: z.enum(FOLLOW_UP_TYPES), lastDate: dateField })
  .meta({
    id: 'DueFollowUp',
    description: 'When a customer was last reminded, or last asked the collector to come later.',
  });
export type DueFollowUp = z.infer<typeof dueFollowUpSchema>;

const dueFollowUpPayloadSchema = z.strictObject({
  customerId: idField,
  type: z.enum(FOLLOW_UP_TYPES),
  actionDate: actionDateField,
});

export const dueFollowUpWrite = {
  payloadSchema: dueFollowUpPayloadSchema,
  authorize: (member) => requirePermission(member, 'view_dues'),
  loadRows: async (source, { customerId, type }) => ({
    customer: await loadRow(source, 'customers', customerId),
    stored: await source.findRow('dueFollowUps', getDueFollowUpId(customerId, type)),
  }),
  planChanges({ customer, stored }, { customerId, type, actionDate }, { member, today }) {
    requireRouteAccess(member, customer.routeId);
    const lastDate = getEarlierDate(actionDate ?? today, today);
    if (stored && stored.lastDate >= lastDate) return [];
    const id = getDueFollowUpId(customerId, type);
    return [createPutEffect('dueFollowUps', { id, customerId, type, lastDate })];
  },
} satisfies WriteDefinition<
  z.output<typeof dueFollowUpPayloadSchema>,
  { customer: Customer; stored: DueFollowUp | null }
>;
