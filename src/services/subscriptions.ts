import { getSubscriptionVersionId } from '@domain/derivedIds';
import type { PayloadInput } from '@domain/entities';
import { dateField } from '@domain/fields';
import { parseInput } from '@domain/httpError';
import { planResume, type Pause } from '@domain/pause';
import { calculateEndDate, type newSubscriptionSchema } from '@domain/subscription';
import { changedTermsSchema, UNCHANGED_TERMS } from '@domain/terms';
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

/** Two phones can each enter the same pause. A person who then changes it means both. */
async function listEqualPauses({ transaction }: ServiceContext, id: string): Promise<Pause[]> {
  const { subscriptionId, fromDate, toDate } = await getRow(transaction, 'pauses', id);
  return (await listPauses(transaction, [subscriptionId])).filter(
    (pause) => pause.fromDate === fromDate && pause.toDate === toDate,
  );
}

export async function deletePause(context: ServiceContext, pauseId: string): Promise<void> {
  for (const { id } of await listEqualPauses(context, pauseId))
    await enqueueWrite(context, 'pause', { id, isDeleted: true });
}

export async function updatePause(
  context: ServiceContext,
  { id, ...dates }: Omit<Pause, 'subscriptionId'>,
): Promise<void> {
  for (const pause of await listEqualPauses(context, id)) {
    const fields = pickChangedFields(dates, pause);
    if (hasFields(fields)) await enqueueWrite(context, 'pause', { ...fields, id: pause.id });
  }
}

/** Returns the subscription's id. */
export async function createSubscription(
  context: ServiceContext,
  input: NewSubscriptionInput,
): Promise<string> {
  const id = context.createUuid();
  await enqueueWrite(context, 'subscription', { ...input, id });
  return id;
}

/** Moves the end date, or corrects the starting terms. */
export async function updateSubscription(
  context: ServiceContext,
  { id, ...input }: PayloadInput<'subscription'>,
): Promise<void> {
  const fields = pickChangedFields(input, await getRow(context.transaction, 'subscriptions', id));
  if (hasFields(fields)) await enqueueWrite(context, 'subscription', { ...fields, id });
}

/** `subscriptionIds` follow one another, so only the last may end later than it does now. */
export async function endSubscriptions(
  context: ServiceContext,
  { subscriptionIds, stopDate }: { subscriptionIds: readonly string[]; stopDate: string },
): Promise<void> {
  for (const id of subscriptionIds) {
    const subscription = await getRow(context.transaction, 'subscriptions', id);
    const endDate = calculateEndDate(subscription, stopDate);
    const isExtended = subscription.endDate !== null && endDate > subscription.endDate;
    if (!isExtended || id === subscriptionIds.at(-1))
      await updateSubscription(context, { id, endDate });
  }
}

/**
 * Adds, edits, moves or deletes the version of one date. A move is queued as an edit of each of its
 * dates, so that its result does not depend on which other edits have reached the server.
 */
export async function changeTerms(
  context: ServiceContext,
  { previousEffectiveFrom, ...edit }: PayloadInput<'subscriptionVersion'>,
): Promise<void> {
  const { subscriptionId, effectiveFrom } = edit;
  if (!previousEffectiveFrom || previousEffectiveFrom === effectiveFrom)
    return enqueueWrite(context, 'subscriptionVersion', edit);
  const movedId = getSubscriptionVersionId(subscriptionId, previousEffectiveFrom);
  const moved = await getRow(context.transaction, 'subscriptionVersions', movedId);
  const movedTerms = pickChangedFields(changedTermsSchema.parse(moved), UNCHANGED_TERMS);
  await enqueueWrite(context, 'subscriptionVersion', { ...movedTerms, ...edit });
  await enqueueWrite(context, 'subscriptionVersion', {
    subscriptionId,
    effectiveFrom: previousEffectiveFrom,
    isDeleted: true,
  });
}

/** Adds, moves or deletes the issue of one date. */
export function saveProductIssue(
  context: ServiceContext,
  input: PayloadInput<'productIssue'>,
): Promise<void> {
  return enqueueWrite(context, 'productIssue', input);
}

/** Everything that one save of the subscription editor changes. */
export interface SubscriptionEdit {
  subscription: PayloadInput<'subscription'>;
  versions: PayloadInput<'subscriptionVersion'>[];
}

export async function applySubscriptionEdit(
  context: ServiceContext,
  { subscription, versions }: SubscriptionEdit,
): Promise<void> {
  await updateSubscription(context, subscription);
  for (const version of versions) await changeTerms(context, version);
}
