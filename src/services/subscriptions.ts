import { getLaterDate } from '@domain/dates';
import type { PayloadInput } from '@domain/entities';
import { dateField } from '@domain/fields';
import { parseInput } from '@domain/httpError';
import { planResume } from '@domain/pause';
import { newSubscriptionSchema, type Subscription } from '@domain/subscription';
import type { SubscriptionVersion } from '@domain/subscriptionVersion';
import { hasFields, pickChangedFields } from '@domain/writes';
import { z } from 'zod';

import { listPauses } from '../db/queries/schedules';
import { getRow } from '../db/rows';
import { enqueueWrite, type ServiceContext } from './serviceContext';

export type NewSubscriptionInput = Omit<z.input<typeof newSubscriptionSchema>, 'id'>;

interface PauseInput {
  subscriptionIds: readonly string[];
  fromDate: string;
  toDate?: string | null;
}

interface ResumeInput {
  subscriptionIds: readonly string[];
  /** The first date that is due again. */
  resumeDate: string;
}

const resumeSchema = z.object({ resumeDate: dateField });

export async function pauseSubscriptions(
  context: ServiceContext,
  { subscriptionIds, fromDate, toDate }: PauseInput,
): Promise<void> {
  for (const subscriptionId of subscriptionIds) {
    await enqueueWrite(context, 'pause', {
      id: context.createUuid(),
      subscriptionId,
      fromDate,
      toDate,
    });
  }
}

export async function resumeSubscriptions(
  context: ServiceContext,
  input: ResumeInput,
): Promise<void> {
  const { resumeDate } = parseInput(resumeSchema, input);
  const pauses = await listPauses(context.transaction, input.subscriptionIds);
  for (const payload of planResume(pauses, resumeDate))
    await enqueueWrite(context, 'pause', payload);
}

export function deletePause(context: ServiceContext, id: string): Promise<void> {
  return enqueueWrite(context, 'pause', { id, isDeleted: true });
}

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
  const subscription = { ...input, id: context.createUuid() };
  await enqueueWrite(context, 'subscription', subscription);
  if (input.replacesSubscriptionId)
    await copyRemainingPauses(context, input.replacesSubscriptionId, subscription);
  return subscription.id;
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
  const fields = pickChangedFields({ endDate, customDates }, subscription);
  if (hasFields(fields)) await enqueueWrite(context, 'subscription', { ...fields, id });
}

export function changeQuantity(
  context: ServiceContext,
  input: PayloadInput<'subscriptionVersion'>,
): Promise<void> {
  return enqueueWrite(context, 'subscriptionVersion', input);
}

/** Everything that one save of the subscription editor changes. */
export interface SubscriptionEdit {
  subscriptionId: string;
  changedFields: Partial<Pick<Subscription, 'endDate' | 'customDates'>>;
  /** Takes over from its `startDate`. */
  replacement: Omit<Subscription, 'id'> | null;
  /** Added to `replacement` if there is one, and otherwise to the edited subscription. */
  versions: Pick<SubscriptionVersion, 'quantity' | 'effectiveFrom'>[];
}

export async function applySubscriptionEdit(
  context: ServiceContext,
  { subscriptionId, changedFields, replacement, versions }: SubscriptionEdit,
): Promise<void> {
  await updateSubscription(context, { ...changedFields, id: subscriptionId });
  const currentId = replacement
    ? await createSubscription(context, { ...replacement, replacesSubscriptionId: subscriptionId })
    : subscriptionId;
  for (const { quantity, effectiveFrom } of versions) {
    await changeQuantity(context, { subscriptionId: currentId, quantity, effectiveFrom });
  }
}
