import { z } from 'zod';
import { createPutEffect, createReconciliation } from './changes.ts';
import { getSubscriptionVersionId } from './derivedIds.ts';
import { dateField, idField, positiveLineQuantityField } from './fields.ts';
import { requirePermission, requireRouteAccess } from './permissions.ts';
import { buildLineFilter, loadSubscriber, type Subscriber } from './subscription.ts';
import type { WriteDefinition } from './writes.ts';

export const subscriptionVersionPayloadSchema = z
  .strictObject({
    subscriptionId: idField,
    quantity: positiveLineQuantityField,
    effectiveFrom: dateField,
  })
  .describe('A second version with the same `effectiveFrom` replaces the first.');

export const subscriptionVersionSchema = z
  .object({ id: idField, ...subscriptionVersionPayloadSchema.shape })
  .meta({ id: 'SubscriptionVersion' });
export type SubscriptionVersion = z.infer<typeof subscriptionVersionSchema>;

export const subscriptionVersionWrite = {
  payloadSchema: subscriptionVersionPayloadSchema,
  authorize: (member) => requirePermission(member, 'manage_subscriptions'),
  loadRows: (source, { subscriptionId }) => loadSubscriber(source, subscriptionId),
  planChanges({ subscription, customer }, version, { member }) {
    requireRouteAccess(member, customer.routeId);
    const id = getSubscriptionVersionId(subscription.id, version.effectiveFrom);
    return [
      createPutEffect('subscriptionVersions', { ...version, id }),
      createReconciliation(buildLineFilter([subscription]), version.effectiveFrom),
    ];
  },
} satisfies WriteDefinition<z.output<typeof subscriptionVersionPayloadSchema>, Subscriber>;
