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
import {
  getEntry,
  type Goods,
  type Holiday,
  type Model,
  type Subscription,
  type Terms,
} from './state';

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

function listHolidays(
  model: Model,
  customerId: string,
  productId: string,
  date: string,
): Holiday[] {
  return [...model.holidays.values()].filter(
    (holiday) =>
      isInRange(date, holiday) &&
      [null, productId].includes(holiday.productId) &&
      [null, getRouteIdOn(model, customerId, date)].includes(holiday.routeId),
  );
}

export type Obstacle = 'period' | 'pattern' | 'pause' | 'holiday' | 'route holiday';

/** The reasons for which nothing is due. */
export function listObstacles(model: Model, subscriptionId: string, date: string): Obstacle[] {
  const subscription = getEntry(model.subscriptions, subscriptionId);
  const { customerId, startDate, endDate, closedDate } = subscription;
  const terms = getTermsOn(subscription, date);
  const obstacles = listHolidays(model, customerId, terms.productId, date).map(
    ({ routeId }): Obstacle => (routeId ? 'route holiday' : 'holiday'),
  );
  if (!isInRange(date, { fromDate: closedDate ?? startDate, toDate: endDate }))
    obstacles.push('period');
  if (!PATTERN_RULES[terms.pattern](terms, date, model)) obstacles.push('pattern');
  if (isPaused(model, subscriptionId, date)) obstacles.push('pause');
  return obstacles;
}

/** The quantity is 0 when nothing is due. */
export function getScheduledGoods(model: Model, subscriptionId: string, date: string): Goods {
  const terms = getTermsOn(getEntry(model.subscriptions, subscriptionId), date);
  const isDue = listObstacles(model, subscriptionId, date).length === 0;
  return { productId: terms.productId, shift: terms.shift, quantity: isDue ? terms.quantity : 0 };
}
