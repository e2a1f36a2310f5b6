import { addDays, countDaysBetween, getLaterDate } from '@domain/dates';
import type { Delivery } from '@domain/delivery';
import { getSubscriptionVersionId } from '@domain/derivedIds';
import { getQuantityInForce, type Schedule } from '@domain/schedule';
import { calculateEndDate } from '@domain/subscription';
import { getEarliestRetainedDate } from '@domain/syncProtocol';
import { hasFields, pickChangedFields } from '@domain/writes';
import type { z } from 'zod';

import type { SubscriptionEdit } from '../../../services/subscriptions';
import {
  checkSubscriptionFields,
  toSubscriptionFields,
  type SubscriptionFormValues,
} from './subscriptionForm';

/** A stored subscription as it was when its editor opened. */
export interface EditBaseline {
  schedule: Schedule;
  values: SubscriptionFormValues;
  /** Until a subscription has a past, an edit replaces all of it and may move its start. */
  hasStarted: boolean;
  /** A replacement that started before this date would repeat a delivery that is already marked. */
  earliestChangeDate: string;
}

export function createEditBaseline(
  schedule: Schedule,
  deliveries: readonly Delivery[],
  today: string,
): EditBaseline {
  const { subscription } = schedule;
  const marks = deliveries.filter(
    (line) => line.subscriptionId === subscription.id && line.status !== 'pending',
  );
  const hasStarted = subscription.startDate < today || marks.length > 0;
  const startDate = hasStarted ? addDays(today, 1) : subscription.startDate;
  const lowerBounds = hasStarted
    ? [subscription.startDate, ...marks.map((mark) => addDays(mark.date, 1))]
    : [];
  return {
    schedule,
    hasStarted,
    // The phone cannot see marks older than the retained dates.
    earliestChangeDate: lowerBounds.reduce(getLaterDate, getEarliestRetainedDate(today)),
    values: {
      ...subscription,
      quantity: getQuantityInForce(schedule, startDate),
      weekdays: subscription.weekdays ?? [],
      startDate,
      swapsAlternateDays: false,
    },
  };
}

/** An alternate-day customer keeps the same days through a change, unless they ask to swap. */
function getReplacementStartDate(
  { schedule, hasStarted }: EditBaseline,
  values: SubscriptionFormValues,
): string {
  const { pattern, startDate } = schedule.subscription;
  if (!hasStarted || pattern !== 'alternate' || values.pattern !== 'alternate')
    return values.startDate;
  const isCurrentlyDue = countDaysBetween(startDate, values.startDate) % 2 === 0;
  return isCurrentlyDue === values.swapsAlternateDays
    ? addDays(values.startDate, 1)
    : values.startDate;
}

function planReplacement(baseline: EditBaseline, values: SubscriptionFormValues): SubscriptionEdit {
  const { subscription, versions } = baseline.schedule;
  const stopDate = baseline.hasStarted ? values.startDate : subscription.startDate;
  const fields = toSubscriptionFields({
    ...values,
    startDate: getReplacementStartDate(baseline, values),
  });
  const isSameProduct = values.productId === subscription.productId;
  // An untouched quantity follows any version that takes effect before the chosen date.
  const quantity =
    isSameProduct && values.quantity === baseline.values.quantity
      ? getQuantityInForce(baseline.schedule, values.startDate)
      : values.quantity;
  const laterVersions = versions.filter((version) => version.effectiveFrom > values.startDate);
  return {
    subscriptionId: subscription.id,
    changedFields: { endDate: calculateEndDate(subscription, stopDate) },
    replacement: { ...fields, quantity, customerId: subscription.customerId },
    versions: isSameProduct ? laterVersions : [],
  };
}

export function planSubscriptionEdit(
  baseline: EditBaseline,
  values: SubscriptionFormValues,
): SubscriptionEdit {
  const { productId, pattern, weekdays, shift } = toSubscriptionFields(values);
  const { quantity, startDate, endDate } = values;
  const isReplaced =
    hasFields(
      pickChangedFields({ productId, pattern, weekdays, shift }, baseline.schedule.subscription),
    ) ||
    (pattern === 'alternate' && values.swapsAlternateDays) ||
    (!baseline.hasStarted && startDate !== baseline.values.startDate);
  if (isReplaced) return planReplacement(baseline, values);

  const customDates = pattern === 'custom' ? values.customDates : undefined;
  return {
    subscriptionId: baseline.schedule.subscription.id,
    changedFields: pickChangedFields({ endDate, customDates }, baseline.values),
    replacement: null,
    versions: quantity === baseline.values.quantity ? [] : [{ quantity, effectiveFrom: startDate }],
  };
}

export function checkSubscriptionEdit(
  baseline: EditBaseline,
  values: SubscriptionFormValues,
  context: z.RefinementCtx,
): void {
  const { replacement, changedFields } = planSubscriptionEdit(baseline, values);
  checkSubscriptionFields(
    replacement ?? { ...baseline.schedule.subscription, ...changedFields },
    context,
  );
}

/** Returns the schedule that is in force after `edit`, without storing anything. */
export function previewEditedSchedule(schedule: Schedule, edit: SubscriptionEdit): Schedule {
  const { subscriptionId, changedFields, replacement } = edit;
  const addedVersions = edit.versions.map((version) => ({
    ...version,
    subscriptionId,
    id: getSubscriptionVersionId(subscriptionId, version.effectiveFrom),
  }));
  const keptVersions = schedule.versions.filter(
    ({ effectiveFrom }) => !addedVersions.some((added) => added.effectiveFrom === effectiveFrom),
  );
  return {
    ...schedule,
    subscription: { ...schedule.subscription, ...(replacement ?? changedFields) },
    versions: replacement ? addedVersions : [...keptVersions, ...addedVersions],
  };
}
