import { addDays } from '@domain/dates';
import type { Delivery } from '@domain/delivery';
import type { Schedule } from '@domain/schedule';
import { checkSubscriptionDates } from '@domain/subscription';
import { applyVersionPayload } from '@domain/subscriptionVersion';
import { getTermsInForce, UNCHANGED_TERMS, type ChangedTerms, type Terms } from '@domain/terms';
import { hasFields, pickChangedFields } from '@domain/writes';
import type { z } from 'zod';

import type { SubscriptionEdit } from '../../../services/subscriptions';
import { isCyclicPattern } from '../scheduleState';
import {
  checkSubscriptionFields,
  toSubscriptionFields,
  type SubscriptionFormValues,
} from './subscriptionForm';

/** What an edit writes: the starting terms, a new version, or a stored version. */
export type EditTarget = 'start' | 'newVersion' | 'storedVersion';

/** What an edit is compared with: the stored schedule and the form's initial values. */
export interface EditBaseline {
  schedule: Schedule;
  target: EditTarget;
  values: SubscriptionFormValues;
}

/** The form's values for the terms in force on `date`. */
export function getValuesOn(schedule: Schedule, date: string): SubscriptionFormValues {
  const { patternStartDate, weekdays, ...terms } = getTermsInForce(schedule, date);
  return {
    ...terms,
    weekdays: weekdays ?? [],
    startDate: date,
    endDate: schedule.subscription.endDate,
    restartsCycle: false,
  };
}

/**
 * `effectiveFrom` names the start or a stored version. Without it, a subscription that has a past
 * gets a new version from tomorrow.
 */
export function createEditBaseline(
  schedule: Schedule,
  deliveries: readonly Delivery[],
  today: string,
  effectiveFrom?: string,
): EditBaseline {
  const { id, startDate } = schedule.subscription;
  const hasMark = deliveries.some(
    (line) => line.subscriptionId === id && line.status !== 'pending',
  );
  if (!effectiveFrom && (startDate < today || hasMark)) {
    return { schedule, target: 'newVersion', values: getValuesOn(schedule, addDays(today, 1)) };
  }
  const date = effectiveFrom ?? startDate;
  return {
    schedule,
    target: date === startDate ? 'start' : 'storedVersion',
    values: getValuesOn(schedule, date),
  };
}

/** Returns the terms that differ from `original`. A `stored` restart of a cycle stays one. */
function pickChangedTerms(
  values: SubscriptionFormValues,
  original: SubscriptionFormValues,
  stored: ChangedTerms = UNCHANGED_TERMS,
): Partial<Terms> {
  const { startDate, endDate, productId, quantity, shift, ...recurrence } =
    toSubscriptionFields(values);
  const originalFields = toSubscriptionFields({ ...original, startDate, endDate });
  const restartsPattern =
    isCyclicPattern(values.pattern) && (values.restartsCycle || stored.pattern === values.pattern);
  const hasNewPattern = restartsPattern || hasFields(pickChangedFields(recurrence, originalFields));
  return {
    ...pickChangedFields({ productId, quantity, shift }, originalFields),
    ...(hasNewPattern ? recurrence : {}),
  };
}

/** The corrected terms replace the versions that were in force on the first day. */
function planCorrection(
  { schedule, values: original }: EditBaseline,
  values: SubscriptionFormValues,
): SubscriptionEdit {
  const { id, startDate } = schedule.subscription;
  const fields = toSubscriptionFields(values);
  const isCorrected =
    values.startDate !== startDate || hasFields(pickChangedTerms(values, original));
  if (!isCorrected) return { subscription: { id, endDate: fields.endDate }, versions: [] };
  return {
    subscription: { ...fields, id },
    versions: schedule.versions
      .filter(({ effectiveFrom }) => effectiveFrom <= startDate)
      .map(({ effectiveFrom }) => ({ subscriptionId: id, effectiveFrom, isDeleted: true })),
  };
}

function planVersions(
  { schedule, target, values: original }: EditBaseline,
  values: SubscriptionFormValues,
): SubscriptionEdit['versions'] {
  const key = { subscriptionId: schedule.subscription.id, effectiveFrom: values.startDate };
  if (target === 'newVersion') {
    const terms = pickChangedTerms(values, getValuesOn(schedule, values.startDate));
    return hasFields(terms) ? [{ ...key, ...terms }] : [];
  }
  const stored = schedule.versions.find(
    ({ effectiveFrom }) => effectiveFrom === original.startDate,
  );
  const versions = schedule.versions.filter((version) => version !== stored);
  const terms = pickChangedTerms(
    values,
    getValuesOn({ ...schedule, versions }, values.startDate),
    stored,
  );
  const removedTerms = pickChangedFields(UNCHANGED_TERMS, stored ?? UNCHANGED_TERMS);
  return [{ ...key, ...removedTerms, ...terms, previousEffectiveFrom: original.startDate }];
}

export function planSubscriptionEdit(
  baseline: EditBaseline,
  values: SubscriptionFormValues,
): SubscriptionEdit {
  if (baseline.target === 'start') return planCorrection(baseline, values);
  const changedFields = pickChangedFields({ endDate: values.endDate }, baseline.values);
  return {
    subscription: { ...changedFields, id: baseline.schedule.subscription.id },
    versions: planVersions(baseline, values),
  };
}

export function checkSubscriptionEdit(
  baseline: EditBaseline,
  values: SubscriptionFormValues,
  context: z.RefinementCtx,
  unchangedMessage: string,
): void {
  if (baseline.target === 'start' || planVersions(baseline, values).length > 0) {
    checkSubscriptionFields(toSubscriptionFields(values), context);
  } else if (values.endDate !== baseline.values.endDate) {
    checkSubscriptionDates({ ...baseline.schedule.subscription, endDate: values.endDate }, context);
  } else if (values.startDate !== baseline.values.startDate) {
    // A new date alone writes nothing, so "Saved" would suggest that a planned change has moved.
    context.addIssue({ code: 'custom', path: ['startDate'], message: unchangedMessage });
  }
}

/** Returns the schedule that is in force after `edit`, without storing anything. */
export function previewEditedSchedule(schedule: Schedule, edit: SubscriptionEdit): Schedule {
  return {
    ...schedule,
    subscription: { ...schedule.subscription, ...edit.subscription },
    versions: edit.versions.reduce(applyVersionPayload, schedule.versions),
  };
}
