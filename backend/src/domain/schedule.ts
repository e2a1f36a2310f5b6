import { groupBy } from './collections.ts';
import { countDaysBetween, getWeekday, isDateInRange } from './dates.ts';
import type { Holiday } from './holiday.ts';
import type { Pause } from './pause.ts';
import { getRouteIdOn, type RouteHistory } from './routeHistory.ts';
import { getFirstTrackedDate, type Subscription } from './subscription.ts';
import type { SubscriptionVersion } from './subscriptionVersion.ts';
import { getTermsInForce, type Terms, type TermsInForce } from './terms.ts';

/** One subscription with everything that decides when it is due, and for how much. */
export interface Schedule {
  subscription: Subscription;
  versions: readonly SubscriptionVersion[];
  pauses: readonly Pause[];
  /** May include holidays of other routes and products. */
  holidays: readonly Holiday[];
  customer: RouteHistory;
}

export interface ScheduleRows {
  subscribers: readonly Pick<Schedule, 'subscription' | 'customer'>[];
  versions: readonly SubscriptionVersion[];
  pauses: readonly Pause[];
  holidays: readonly Holiday[];
}

export type SubscriptionStatus = 'active' | 'paused' | 'ended';

export function buildSchedules(rows: ScheduleRows): Schedule[] {
  const versionsBySubscriptionId = groupBy(rows.versions, (version) => version.subscriptionId);
  const pausesBySubscriptionId = groupBy(rows.pauses, (pause) => pause.subscriptionId);
  return rows.subscribers.map(({ subscription, customer }) => ({
    subscription,
    customer,
    versions: versionsBySubscriptionId.get(subscription.id) ?? [],
    pauses: pausesBySubscriptionId.get(subscription.id) ?? [],
    holidays: rows.holidays,
  }));
}

export function matchesPattern(terms: TermsInForce, date: string): boolean {
  switch (terms.pattern) {
    case 'daily':
      return true;
    case 'alternate':
      return countDaysBetween(terms.patternStartDate, date) % 2 === 0;
    case 'weekdays':
      return terms.weekdays?.includes(getWeekday(date)) ?? false;
    case 'custom':
      return terms.customDates?.includes(date) ?? false;
  }
}

export function isRunningOn({ subscription }: Schedule, date: string): boolean {
  return isDateInRange(date, getFirstTrackedDate(subscription), subscription.endDate);
}

export function isPausedOn({ pauses }: Schedule, date: string): boolean {
  return pauses.some((pause) => isDateInRange(date, pause.fromDate, pause.toDate));
}

/** Includes the holidays of single products. */
export function listRouteHolidays(
  holidays: readonly Holiday[],
  routeId: string | null,
  date: string,
): Holiday[] {
  return holidays.filter(
    (holiday) =>
      isDateInRange(date, holiday.fromDate, holiday.toDate) &&
      (holiday.routeId === null || holiday.routeId === routeId),
  );
}

export function findHolidayOn(schedule: Schedule, date: string): Holiday | undefined {
  return listRouteHolidays(schedule.holidays, getRouteIdOn(schedule.customer, date), date).find(
    ({ productId }) =>
      productId === null || productId === getTermsInForce(schedule, date).productId,
  );
}

/** The fields of a pending line that its subscription decides. */
export interface ScheduledFields extends Pick<Terms, 'productId' | 'shift'> {
  /** 0 when nothing is due. */
  expectedQty: number;
}

export function getScheduledFields(schedule: Schedule, date: string): ScheduledFields {
  const terms = getTermsInForce(schedule, date);
  const isDue =
    isRunningOn(schedule, date) &&
    !isPausedOn(schedule, date) &&
    !findHolidayOn(schedule, date) &&
    matchesPattern(terms, date);
  return {
    productId: terms.productId,
    shift: terms.shift,
    expectedQty: isDue ? terms.quantity : 0,
  };
}

/** Returns 0 when nothing is due on `date`. */
export function getExpectedQuantity(schedule: Schedule, date: string): number {
  return getScheduledFields(schedule, date).expectedQty;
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
}
