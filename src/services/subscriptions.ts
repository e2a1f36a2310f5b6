import { getLaterDate } from '@domain/dates';
import { getSubscriptionVersionId } from '@domain/derivedIds';
import { newSubscriptionSchema, SUBSCRIPTION_DEFAULTS } from '@domain/newRows';
import {
  subscriptionPayloadSchema,
  subscriptionVersionPayloadSchema,
  type PayloadInput,
} from '@domain/payloads';
import type { Subscription } from '@domain/rows';
import type { z } from 'zod';

import { createPatchEffect, createPutEffect } from '../db/effects';
import { listPauses } from '../db/queries/schedules';
import { getRow } from '../db/rows';
import { assertActive, createEndEffect } from './activeState';
import { hasFields, parseInput, pickChangedFields } from './inputs';
import { pauseSubscriptions } from './pauses';
import { enqueueChanges, type ServiceContext } from './serviceContext';

export type NewSubscriptionInput = Omit<z.input<typeof newSubscriptionSchema>, 'id'>;

/** A customer who is away stays away when their subscription is replaced. */
async function copyRemainingPauses(
  context: ServiceContext,
  replacedId: string,
  { id, startDate }: Pick<Subscription, 'id' | 'startDate'>,
): Promise<void> {
  for (const { fromDate, toDate } of await listPauses(context.transaction, [replacedId])) {
    if (toDate !== null && toDate < startDate) continue;
    await pauseSubscriptions(context, {
      subscriptionIds: [id],
      fromDate: getLaterDate(fromDate, startDate),
      toDate,
    });
  }
}

/**
 * Returns the subscription's id. To change the product, pattern or shift of a stored subscription,
 * pass it as `replacesSubscriptionId`, which leaves its past as it was.
 */
export async function createSubscription(
  context: ServiceContext,
  input: NewSubscriptionInput,
): Promise<string> {
  const { transaction } = context;
  const payload = parseInput(newSubscriptionSchema, { ...input, id: context.createUuid() });
  const { replacesSubscriptionId } = payload;
  await assertActive(transaction, payload);
  const replaced =
    replacesSubscriptionId && (await getRow(transaction, 'subscriptions', replacesSubscriptionId));
  const effects = [createPutEffect('subscriptions', { ...SUBSCRIPTION_DEFAULTS, ...payload })];
  if (replaced) effects.push(createEndEffect(replaced, payload.startDate));
  await enqueueChanges(context, 'subscription', [{ payload, effects }]);
  if (replaced) await copyRemainingPauses(context, replaced.id, payload);
  return payload.id;
}

export async function updateSubscription(
  context: ServiceContext,
  {
    id,
    endDate,
    customDates,
  }: Pick<PayloadInput<'subscription'>, 'id' | 'endDate' | 'customDates'>,
): Promise<void> {
  const subscription = await getRow(context.transaction, 'subscriptions', id);
  const changedFields = pickChangedFields({ endDate, customDates }, subscription);
  if (!hasFields(changedFields)) return;
  const payload = parseInput(subscriptionPayloadSchema, { ...changedFields, id });
  await enqueueChanges(context, 'subscription', [
    { payload, effects: [createPatchEffect('subscriptions', id, payload)] },
  ]);
}

export async function changeQuantity(
  context: ServiceContext,
  input: PayloadInput<'subscriptionVersion'>,
): Promise<void> {
  const payload = parseInput(subscriptionVersionPayloadSchema, input);
  const id = getSubscriptionVersionId(payload.subscriptionId, payload.effectiveFrom);
  const effects = [createPutEffect('subscriptionVersions', { ...payload, id })];
  await enqueueChanges(context, 'subscriptionVersion', [{ payload, effects }]);
}
