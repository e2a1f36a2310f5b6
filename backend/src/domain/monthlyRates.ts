import { groupBy, sumBy } from './collections.ts';
import { isDateLocked } from './customer.ts';
import {
  addMonths,
  getEarlierDate,
  getLaterDate,
  getMonth,
  getMonthEndDate,
  isDateInRange,
} from './dates.ts';
import { getGstRatePercent, type GstRates } from './gst.ts';
import { resolveMonthlyPricePaise, type PriceIndex } from './prices.ts';
import { subtractQuantities, sumQuantities, toThousandths } from './quantities.ts';
import type { Schedule } from './schedule.ts';
import { getFirstTrackedDate } from './subscription.ts';
import { getTermsInForce } from './terms.ts';

// The phone's definition of monthly rates. The server's is `catalogue/monthlyRateQuery.ts`.

/** Holidays and the pattern do not affect a monthly rate. */
export type RatedSchedule = Pick<Schedule, 'subscription' | 'versions' | 'pauses'>;

/** One customer's rows. */
export interface MonthlyRateRows {
  schedules: readonly RatedSchedule[];
  prices: PriceIndex;
  productsById: ReadonlyMap<string, GstRates>;
}

interface MonthlyDay {
  date: string;
  productId: string;
  quantity: number;
  monthlyPricePaise: number;
}

/** Returns null unless `date` is subscribed, not paused and has a monthly rate. */
function findMonthlyDay(
  schedule: RatedSchedule,
  prices: PriceIndex,
  date: string,
): MonthlyDay | null {
  const { subscription, pauses } = schedule;
  if (!isDateInRange(date, getFirstTrackedDate(subscription), subscription.endDate)) return null;
  if (pauses.some((pause) => isDateInRange(date, pause.fromDate, pause.toDate))) return null;
  const { productId, quantity } = getTermsInForce(schedule, date);
  const { customerId } = subscription;
  const monthlyPricePaise = resolveMonthlyPricePaise(prices, { productId, customerId, date });
  return monthlyPricePaise === null ? null : { date, productId, quantity, monthlyPricePaise };
}

/** The quantity of the subscription's line on `date` that a monthly rate pays for. */
export function getCoveredQuantity(
  schedule: RatedSchedule | undefined,
  prices: PriceIndex,
  date: string,
): number {
  return (schedule && findMonthlyDay(schedule, prices, date)?.quantity) ?? 0;
}

/** The part of a delivery that costs the daily price. */
export function getChargedQuantity(deliveredQty: number, coveredQty: number): number {
  return Math.max(0, subtractQuantities(deliveredQty, coveredQty));
}

/** One entry for each product and date from the 1st through `toDate`. */
function listMonthlyDays({ schedules, prices }: MonthlyRateRows, toDate: string): MonthlyDay[] {
  // Each mark runs this, and `listDates` parses every date.
  const dates = Array.from(
    { length: getDayOfMonth(toDate) },
    (_, index) => `${getMonth(toDate)}-${String(index + 1).padStart(2, '0')}`,
  );
  const days = schedules.flatMap((schedule) =>
    dates.flatMap((date) => findMonthlyDay(schedule, prices, date) ?? []),
  );
  return [...groupBy(days, (day) => `${day.productId}:${day.date}`).values()].map((group) => ({
    ...group[0],
    quantity: sumQuantities(group.map((day) => day.quantity)),
  }));
}

function getDayOfMonth(date: string): number {
  return Number(date.slice(-2));
}

/** Rounds each product, rate, quantity and GST rate once, half up. */
function sumMonthlyDays(
  { productsById }: MonthlyRateRows,
  days: readonly MonthlyDay[],
  monthDayCount: number,
): number {
  const lines = groupBy(days, ({ productId, monthlyPricePaise, quantity, date }) => {
    const product = productsById.get(productId);
    return [
      productId,
      monthlyPricePaise,
      quantity,
      product && getGstRatePercent(product, date),
    ].join();
  });
  return sumBy([...lines.values()], (lineDays) => {
    const [{ quantity, monthlyPricePaise }] = lineDays;
    const scaledPaise = toThousandths(quantity) * monthlyPricePaise * lineDays.length;
    return Math.round(scaledPaise / toThousandths(monthDayCount));
  });
}

/** The months through `today` in which one of `schedules` can have a day, oldest first. */
export function listSubscribedMonths(schedules: readonly RatedSchedule[], today: string): string[] {
  if (schedules.length === 0) return [];
  const subscriptions = schedules.map(({ subscription }) => subscription);
  const firstDate = subscriptions.map(getFirstTrackedDate).reduce(getEarlierDate);
  const lastDate = subscriptions.map(({ endDate }) => endDate ?? today).reduce(getLaterDate);
  const lastMonth = getMonth(getEarlierDate(lastDate, today));
  const months: string[] = [];
  for (let month = getMonth(firstDate); month <= lastMonth; month = addMonths(month, 1))
    months.push(month);
  return months;
}

/**
 * What monthly rates add for the unlocked days of `month` through `today`, or null without such a
 * day. As a difference of two rounded sums from the 1st, a month's bills add up to its single bill.
 */
export function calculateUnbilledMonthlyPaise(
  rows: MonthlyRateRows,
  month: string,
  { lockedThroughDates, today }: { lockedThroughDates: readonly string[]; today: string },
): number | null {
  const monthEndDate = getMonthEndDate(month);
  if (month > getMonth(today) || lockedThroughDates.includes(monthEndDate)) return null;
  const days = listMonthlyDays(rows, getEarlierDate(monthEndDate, today));
  const lockedDays = days.filter(({ date }) => isDateLocked(lockedThroughDates, date));
  if (lockedDays.length === days.length) return null;
  const monthDayCount = getDayOfMonth(monthEndDate);
  return (
    sumMonthlyDays(rows, days, monthDayCount) - sumMonthlyDays(rows, lockedDays, monthDayCount)
  );
}
