import {
  countDays,
  findValueOn,
  getDay,
  getMonth,
  getMonthEndDate,
  getWeekday,
  isInRange,
  listEntries,
} from './calendar';
import { getEntry, type Goods, type Model, type Subscription, type Terms } from './state';

// What is due on a date, and on which route.

interface TermsOnDate extends Terms {
  /** The date on which the pattern was set. */
  patternDate: string;
}

type PatternRule = (terms: TermsOnDate, date: string, model: Model) => boolean;

const PATTERN_RULES: Record<Terms['pattern'], PatternRule> = {
  daily: () => true,
  alternate: ({ patternDate }, date) => countDays(patternDate, date) % 2 === 0,
  weekdays: ({ weekdays }, date) => weekdays?.includes(getWeekday(date)) ?? false,
  custom: ({ customDates }, date) => customDates?.includes(date) ?? false,
  interval: ({ patternDate, intervalDays }, date) =>
    countDays(patternDate, date) % (intervalDays ?? 1) === 0,
  monthly({ monthDays }, date) {
    const lastDay = getDay(getMonthEndDate(getMonth(date)));
    return monthDays?.some((day) => Math.min(day, lastDay) === getDay(date)) ?? false;
  },
  issue: ({ productId }, date, model) => getEntry(model.products, productId).issueDates.has(date),
};

export function getTermsOn(subscription: Subscription, date: string): TermsOnDate {
  let terms: TermsOnDate = { ...subscription, patternDate: subscription.startDate };
  for (const [fromDate, change] of listEntries(subscription.changes)) {
    if (fromDate > date) break;
    terms = { ...terms, ...change, patternDate: change.pattern ? fromDate : terms.patternDate };
  }
  return terms;
}

export function getRouteIdOn(model: Model, customerId: string, date: string): string | null {
  const routeId = findValueOn(getEntry(model.customers, customerId).routeIds, date);
  if (!routeId) return null;
  const { deletedDate } = getEntry(model.routes, routeId);
  return deletedDate !== null && deletedDate <= date ? null : routeId;
}

export function isAssumedRoute(model: Model, routeId: string | null, date: string): boolean {
  return routeId !== null && findValueOn(getEntry(model.routes, routeId).isAssumed, date) === true;
}

export function isPaused(model: Model, subscriptionId: string, date: string): boolean {
  return [...model.pauses.values()].some(
    (pause) => pause.subscriptionId === subscriptionId && isInRange(date, pause),
  );
}

function isHoliday(model: Model, customerId: string, productId: string, date: string): boolean {
  return [...model.holidays.values()].some(
    (holiday) =>
      isInRange(date, holiday) &&
      [null, productId].includes(holiday.productId) &&
      [null, getRouteIdOn(model, customerId, date)].includes(holiday.routeId),
  );
}

/** The quantity is 0 when nothing is due. */
export function getScheduledGoods(model: Model, subscriptionId: string, date: string): Goods {
  const subscription = getEntry(model.subscriptions, subscriptionId);
  const { customerId, startDate, endDate, closedDate } = subscription;
  const terms = getTermsOn(subscription, date);
  const isDue =
    isInRange(date, { fromDate: closedDate ?? startDate, toDate: endDate }) &&
    PATTERN_RULES[terms.pattern](terms, date, model) &&
    !isPaused(model, subscriptionId, date) &&
    !isHoliday(model, customerId, terms.productId, date);
  return { productId: terms.productId, shift: terms.shift, quantity: isDue ? terms.quantity : 0 };
}
