import { z } from 'zod';
import {
  createDeleteEffect,
  createPutEffect,
  createReconciliation,
  type Change,
} from './changes.ts';
import { indexById } from './collections.ts';
import { getEarlierDate } from './dates.ts';
import { getSubscriptionVersionId } from './derivedIds.ts';
import { dateField, idField } from './fields.ts';
import { requirePermission, requireRouteAccess } from './permissions.ts';
import type { Product } from './product.ts';
import { buildLineFilter, loadSubscriber, requireActive, type Subscriber } from './subscription.ts';
import {
  changedTermsSchema,
  checkPatternDays,
  getTermsInForce,
  hasChangedTerms,
  mergeTerms,
  UNCHANGED_TERMS,
  type ChangedTerms,
} from './terms.ts';
import {
  createRowLookup,
  pickChangedFields,
  type Author,
  type RowLookup,
  type WriteDefinition,
} from './writes.ts';

const keyFields = { subscriptionId: idField, effectiveFrom: dateField };

export const subscriptionVersionSchema = z
  .object({ id: idField, ...keyFields, ...changedTermsSchema.shape })
  .describe('The terms that change on `effectiveFrom`. A null term stays as it was.')
  .meta({ id: 'SubscriptionVersion' });
export type SubscriptionVersion = z.infer<typeof subscriptionVersionSchema>;

const subscriptionVersionPayloadSchema = z
  .strictObject({
    ...keyFields,
    ...changedTermsSchema.partial().shape,
    previousEffectiveFrom: dateField
      .optional()
      .describe('Moves the version of this date to `effectiveFrom`.'),
    isDeleted: z.boolean().optional(),
  })
  .superRefine(checkPatternDays)
  .describe(
    'Sets the given terms in the version of `effectiveFrom`, and keeps its others. Null removes a term, and a version without terms is deleted.',
  );
type VersionPayload = z.output<typeof subscriptionVersionPayloadSchema>;

export function buildVersion(
  subscriptionId: string,
  effectiveFrom: string,
  terms: Partial<ChangedTerms>,
): SubscriptionVersion {
  const id = getSubscriptionVersionId(subscriptionId, effectiveFrom);
  return { ...UNCHANGED_TERMS, ...terms, id, subscriptionId, effectiveFrom };
}

/** Returns one subscription's versions as `payload` leaves them. Untouched ones keep their identity. */
export function applyVersionPayload(
  versions: readonly SubscriptionVersion[],
  { subscriptionId, effectiveFrom, previousEffectiveFrom, isDeleted, ...terms }: VersionPayload,
): SubscriptionVersion[] {
  const stored = versions.find((version) => version.effectiveFrom === effectiveFrom);
  const moved = versions.find((version) => version.effectiveFrom === previousEffectiveFrom);
  const others = versions.filter((version) => version !== stored && version !== moved);
  const movedTerms = pickChangedFields(moved ?? {}, UNCHANGED_TERMS);
  const mergedTerms = [movedTerms, terms].reduce(mergeTerms, stored ?? UNCHANGED_TERMS);
  if (isDeleted || !hasChangedTerms(mergedTerms)) return others;
  return [...others, buildVersion(subscriptionId, effectiveFrom, mergedTerms)];
}

interface VersionRows extends Subscriber {
  versions: SubscriptionVersion[];
  getProduct: RowLookup<Product>;
}

function planVersion(rows: VersionRows, payload: VersionPayload, { member }: Author): Change[] {
  const { subscription, customer, versions: storedVersions, getProduct } = rows;
  requireRouteAccess(member, customer.routeId);
  const { effectiveFrom, previousEffectiveFrom = effectiveFrom } = payload;
  const versions = applyVersionPayload(storedVersions, payload);
  for (const date of [effectiveFrom, previousEffectiveFrom]) {
    const { productId } = getTermsInForce({ subscription, versions }, date);
    if (productId !== getTermsInForce(rows, date).productId)
      requireActive(customer, getProduct(productId));
  }
  const versionsById = indexById(versions);
  return [
    ...storedVersions
      .filter(({ id }) => !versionsById.has(id))
      .map(({ id }) => createDeleteEffect('subscriptionVersions', id)),
    ...versions
      .filter((version) => !storedVersions.includes(version))
      .map((version) => createPutEffect('subscriptionVersions', version)),
    createReconciliation(
      buildLineFilter([subscription]),
      getEarlierDate(effectiveFrom, previousEffectiveFrom),
    ),
  ];
}

export const subscriptionVersionWrite = {
  payloadSchema: subscriptionVersionPayloadSchema,
  authorize: (member) => requirePermission(member, 'manage_subscriptions'),
  loadRows: async (source, { subscriptionId }) => ({
    ...(await loadSubscriber(source, subscriptionId)),
    versions: await source.listRows('subscriptionVersions', { subscriptionId }),
    getProduct: createRowLookup('products', await source.listRows('products', {})),
  }),
  planChanges: planVersion,
} satisfies WriteDefinition<VersionPayload, VersionRows>;
