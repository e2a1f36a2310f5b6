import { getEarliestChangeDate } from '@domain/backdating';
import { addDays, isDateInRange } from '@domain/dates';
import type { Pattern } from '@domain/enums';
import type { Product } from '@domain/product';
import {
  findHolidayOn,
  getExpectedQuantity,
  isPausedOn,
  isRunningOn,
  type Schedule,
} from '@domain/schedule';
import { getTermsInForce, listTermsPeriods } from '@domain/terms';

import type { CustomerDetails, ProductSchedule } from '../../hooks/queries/customers';

/** Returns what stops deliveries on `date`, within the subscription's own dates. */
export function findSuspension(schedule: Schedule, date: string): 'paused' | 'holiday' | null {
  if (!isRunningOn(schedule, date)) return null;
  if (findHolidayOn(schedule, date)) return 'holiday';
  return isPausedOn(schedule, date) ? 'paused' : null;
}

/** Lists the subscriptions that follow `schedule`, each from the day after the previous one ends. */
export function listContinuations(
  { subscription: { endDate }, product }: ProductSchedule,
  schedules: readonly ProductSchedule[],
): ProductSchedule[] {
  if (endDate === null) return [];
  const nextDate = addDays(endDate, 1);
  const candidates = schedules.filter(
    (other) => other.subscription.startDate === nextDate && isRunningOn(other, nextDate),
  );
  const next = candidates.find((other) => other.product.id === product.id) ?? candidates[0];
  return next ? [next, ...listContinuations(next, schedules)] : [];
}

/** True if both have the same product and shift on some date from `fromDate` on. */
export function hasOverlap(first: Schedule, second: Schedule, fromDate: string): boolean {
  const keys = ['productId', 'shift'] as const;
  return listTermsPeriods(first, keys, fromDate).some((period) =>
    listTermsPeriods(second, keys, period.fromDate).some(
      (other) =>
        other.productId === period.productId &&
        other.shift === period.shift &&
        isDateInRange(other.fromDate, period.fromDate, period.toDate),
    ),
  );
}

/** True if `newEndDate` adds days on which another of `schedules` has the same product and shift. */
export function hasOverlapIfExtended(
  schedule: Schedule,
  schedules: readonly Schedule[],
  newEndDate: string | null,
): boolean {
  const { id, endDate } = schedule.subscription;
  if (endDate === null) return false;
  const extended = { ...schedule, subscription: { ...schedule.subscription, endDate: newEndDate } };
  return schedules.some(
    (other) => other.subscription.id !== id && hasOverlap(extended, other, addDays(endDate, 1)),
  );
}

export function getProductOn(
  schedule: ProductSchedule,
  products: readonly Product[],
  date: string,
): Product {
  const { productId } = getTermsInForce(schedule, date);
  return products.find(({ id }) => id === productId) ?? schedule.product;
}

/** True if the end date of an ended subscription can still be moved or removed. */
export function canReopen(
  { subscription: { endDate }, product }: ProductSchedule,
  { customer }: CustomerDetails,
  today: string,
): boolean {
  const isRecent = endDate !== null && endDate >= getEarliestChangeDate(today);
  return isRecent && customer.active && product.active;
}

export function formatProductNames(schedules: readonly ProductSchedule[]): string {
  return [...new Set(schedules.map(({ product }) => product.name))].join(', ');
}

/** The patterns whose deliveries can be more than a week apart. */
export const LONGER_PATTERNS: readonly Pattern[] = ['interval', 'monthly', 'issue'];

/** True if `pattern` counts its due dates from the date on which it was set. */
export function isCyclicPattern(pattern: Pattern): boolean {
  return pattern === 'alternate' || pattern === 'interval';
}

const MAX_LOOKAHEAD_DAY_COUNT = 366;

export function findNextDueDate(schedule: Schedule, fromDate: string): string | null {
  for (let dayCount = 0; dayCount <= MAX_LOOKAHEAD_DAY_COUNT; dayCount += 1) {
    const date = addDays(fromDate, dayCount);
    if (getExpectedQuantity(schedule, date) > 0) return date;
  }
  return null;
}
