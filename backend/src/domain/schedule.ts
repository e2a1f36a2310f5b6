import { groupBy } from './collections.ts';
import {
  addDays,
  countDaysBetween,
  getMonth,
  getMonthDay,
  getMonthEndDate,
  getWeekday,
  isDateInRange,
} from './dates.ts';
import type { Holiday } from './holiday.ts';
import type { Pause } from './pause.ts';
import type { ProductIssue } from './productIssue.ts';
import { getRouteIdOn, type RouteHistory } from './routeHistory.ts';
import { getFirstTrackedDate, type Subscription } from './subscription.ts';
import type { SubscriptionVersion } from './subscriptionVersion.ts';
import {
  getTermsInForce,
  isIssuePattern,
  type Terms,
  type TermsHistory,
  type TermsInForce,
} from './terms.ts';

/** One subscription with everything that decides when it is due, and for how much. */
export interface Schedule {
  subscription: Subscription;
  versions: readonly SubscriptionVersion[];
  pauses: readonly Pause[];
  /** May include holidays of other routes and products. */
  holidays: readonly Holiday[];
  /** May include issues of other products. */
  issues: readonly ProductIssue[];
  customer: RouteHistory;
}

export interface ScheduleRows {
  subscribers: readonly Pick<Schedule, 'subscription' | 'customer'>[];
  versions: readonly SubscriptionVersion[];
  pauses: readonly Pause[];
  holidays: readonly Holiday[];
  productIssues: readonly ProductIssue[];
}

export type SubscriptionStatus = 'active' | 'paused' | 'ended';

/** Returns the issues that can make a subscription due. */
export function filterSubscribedIssues(
  { subscription, versions }: TermsHistory,
  issues: readonly ProductIssue[],
): ProductIssue[] {
  const allTerms = [subscription, ...versions];
  if (!allTerms.some(isIssuePattern)) return [];
  return issues.filter((issue) => allTerms.some(({ productId }) => productId === issue.productId));
}

export function buildSchedules(rows: ScheduleRows): Schedule[] {
  const versionsBySubscriptionId = groupBy(rows.versions, (version) => version.subscriptionId);
  const pausesBySubscriptionId = groupBy(rows.pauses, (pause) => pause.subscriptionId);
  return rows.subscribers.map(({ subscription, customer }) => {
    const versions = versionsBySubscriptionId.get(subscription.id) ?? [];
    return {
      subscription,
      customer,
      versions,
      pauses: pausesBySubscriptionId.get(subscription.id) ?? [],
      holidays: rows.holidays,
      issues: filterSubscribedIssues({ subscription, versions }, rows.productIssues),
    };
  });
}

/** Returns 0 for a pattern that does not count from `patternStartDate`. */
function countDaysToNextCycle(terms: TermsInForce, date: string): number {
  const intervalDays = terms.pattern === 'interval' ? terms.intervalDays : null;
  const cycleLength = terms.pattern === 'alternate' ? 2 : (intervalDays ?? 1);
  const elapsedDayCount = countDaysBetween(terms.patternStartDate, date) % cycleLength;
  return (cycleLength - elapsedDayCount) % cycleLength;
}

/** The first date from `date` on at which `terms` could restart without shifting their due dates. */
export function getNextCycleDate(terms: TermsInForce, date: string): string {
  return addDays(date, countDaysToNextCycle(terms, date));
}

const MIN_MONTH_LENGTH = 28;

function matchesMonthDays(monthDays: readonly number[], date: string): boolean {
  const day = getMonthDay(date);
  const isLastDay = day >= MIN_MONTH_LENGTH && date === getMonthEndDate(getMonth(date));
  return monthDays.some((monthDay) => monthDay === day || (isLastDay && monthDay > day));
}

export function matchesPattern(
  terms: TermsInForce,
  date: string,
  issues: readonly ProductIssue[],
): boolean {
  switch (terms.pattern) {
    case 'daily':
      return true;
    case 'alternate':
    case 'interval':
      return countDaysToNextCycle(terms, date) === 0;
    case 'weekdays':
      return terms.weekdays?.includes(getWeekday(date)) ?? false;
    case 'custom':
      return terms.customDates?.includes(date) ?? false;
    case 'monthly':
      return matchesMonthDays(terms.monthDays ?? [], date);
    case 'issue':
      return issues.some(
        (issue) => issue.deliveryDate === date && issue.productId === terms.productId,
      );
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
    matchesPattern(terms, date, schedule.issues);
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
