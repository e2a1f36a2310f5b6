import { groupBy } from './collections.ts';
import type { Customer } from './customer.ts';
import {
  addMonths,
  countDaysBetween,
  findVersionInForce,
  getLaterDate,
  getMonth,
  getMonthStartDate,
  getWeekday,
  isDateInRange,
} from './dates.ts';
import type { Holiday } from './holiday.ts';
import type { Pause } from './pause.ts';
import type { Subscription } from './subscription.ts';
import type { SubscriptionVersion } from './subscriptionVersion.ts';

/** One subscription with everything that decides when it is due, and for how much. */
export interface Schedule {
  subscription: Subscription;
  versions: readonly SubscriptionVersion[];
  pauses: readonly Pause[];
  /** Only the holidays that apply to this subscription's product and route. */
  holidays: readonly Holiday[];
}

/** A subscription with the current route of its customer. */
export type RoutedSubscription = Subscription & Pick<Customer, 'routeId' | 'routeJoinedDate'>;

export interface ScheduleRows {
  subscriptions: readonly RoutedSubscription[];
  versions: readonly SubscriptionVersion[];
  pauses: readonly Pause[];
  holidays: readonly Holiday[];
}

export type SubscriptionStatus = 'active' | 'paused' | 'ended';

/** A route's holiday starts, for a customer, no earlier than the day on which they joined it. */
function listApplicableHolidays(
  { productId, routeId, routeJoinedDate }: RoutedSubscription,
  holidays: readonly Holiday[],
): Holiday[] {
  return holidays
    .filter((holiday) => holiday.productId === null || holiday.productId === productId)
    .filter((holiday) => holiday.routeId === null || holiday.routeId === routeId)
    .map((holiday) =>
      holiday.routeId && routeJoinedDate
        ? { ...holiday, fromDate: getLaterDate(holiday.fromDate, routeJoinedDate) }
        : holiday,
    );
}

export function buildSchedules(rows: ScheduleRows): Schedule[] {
  const versionsBySubscriptionId = groupBy(rows.versions, (version) => version.subscriptionId);
  const pausesBySubscriptionId = groupBy(rows.pauses, (pause) => pause.subscriptionId);
  return rows.subscriptions.map((subscription) => ({
    subscription,
    versions: versionsBySubscriptionId.get(subscription.id) ?? [],
    pauses: pausesBySubscriptionId.get(subscription.id) ?? [],
    holidays: listApplicableHolidays(subscription, rows.holidays),
  }));
}

function matchesPattern(subscription: Subscription, date: string): boolean {
  switch (subscription.pattern) {
    case 'daily':
      return true;
    case 'alternate':
      return countDaysBetween(subscription.startDate, date) % 2 === 0;
    case 'weekdays':
      return subscription.weekdays?.includes(getWeekday(date)) ?? false;
    case 'custom':
      return subscription.customDates?.includes(date) ?? false;
  }
}

export function isPausedOn({ pauses }: Schedule, date: string): boolean {
  return pauses.some((pause) => isDateInRange(date, pause.fromDate, pause.toDate));
}

export function isHolidayOn({ holidays }: Schedule, date: string): boolean {
  return holidays.some((holiday) => isDateInRange(date, holiday.fromDate, holiday.toDate));
}

export function isDueOn(schedule: Schedule, date: string): boolean {
  const { subscription } = schedule;
  return (
    isDateInRange(date, subscription.startDate, subscription.endDate) &&
    !isPausedOn(schedule, date) &&
    !isHolidayOn(schedule, date) &&
    matchesPattern(subscription, date)
  );
}

/** The subscribed quantity in force on `date`, whether or not a delivery is due. */
export function getQuantityInForce({ subscription, versions }: Schedule, date: string): number {
  return findVersionInForce(versions, date)?.quantity ?? subscription.quantity;
}

/** Returns 0 when nothing is due on `date`. */
export function getExpectedQuantity(schedule: Schedule, date: string): number {
  return isDueOn(schedule, date) ? getQuantityInForce(schedule, date) : 0;
}

export function getSubscriptionStatus(schedule: Schedule, today: string): SubscriptionStatus {
  const { startDate, endDate } = schedule.subscription;
  if (endDate !== null && (endDate < today || endDate < startDate)) return 'ended';
  return isPausedOn(schedule, today) ? 'paused' : 'active';
}

/** Selects subscriptions and their delivery lines. The empty filter selects the whole business. */
export interface LineFilter {
  subscriptionIds?: readonly string[];
  customerIds?: readonly string[];
  productId?: string;
}

/** A schedule change rewrites pending and assumed rows back to the first of last month at most. */
export function getEarliestReconciledDate(today: string): string {
  return getMonthStartDate(addMonths(getMonth(today), -1));
}
