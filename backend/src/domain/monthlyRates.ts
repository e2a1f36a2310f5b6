import { groupBy, sumBy } from './collections.ts';
import {
  addDays,
  addMonths,
  getEarlierDate,
  getLaterDate,
  getMonth,
  getMonthDay,
  getMonthEndDate,
  getMonthStartDate,
  isDateInRange,
  type DateRange,
} from './dates.ts';
import { getGstRatePercent, type GstRates } from './gst.ts';
import type { InvoiceLine, MonthlyDays } from './invoiceSnapshot.ts';
import { listPriceDates, resolveMonthlyPricePaise, type PriceIndex } from './prices.ts';
import { subtractQuantities, sumQuantities, toThousandths } from './quantities.ts';
import type { Schedule } from './schedule.ts';
import { getFirstTrackedDate } from './subscription.ts';
import { getTermsInForce } from './terms.ts';

// Invoices and the phone use these rules. The pull repeats them in `catalogue/monthlyRateQuery.ts`.

/** Holidays and the pattern do not affect a monthly rate. */
export type RatedSchedule = Pick<Schedule, 'subscription' | 'versions' | 'pauses'>;

/** One customer's rows. */
export interface MonthlyRateRows {
  schedules: readonly RatedSchedule[];
  prices: PriceIndex;
  productsById: ReadonlyMap<string, GstRates>;
}

interface MonthlyDay {
  productId: string;
  quantity: number;
  monthlyPricePaise: number;
}

/** A subscription's days at a monthly rate on which nothing changes. */
type MonthlyPeriod = MonthlyDay & DateRange & { subscriptionId: string };

/** The days of one month that an invoice covers. */
export interface BillingPeriod extends DateRange {
  monthDayCount: number;
}

export type LineAmount = Pick<
  InvoiceLine,
  'productId' | 'gstRatePercent' | 'qty' | 'pricePaise' | 'amountPaise'
>;
export type MonthlyLine = LineAmount & { monthly: MonthlyDays };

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
  return monthlyPricePaise === null ? null : { productId, quantity, monthlyPricePaise };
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

/** Each date on which the terms, a price or a GST rate of one of the subscriptions may change. */
function listStartDates({ schedules, prices, productsById }: MonthlyRateRows): string[] {
  const dates: string[] = [];
  for (const { subscription, versions, pauses } of schedules) {
    dates.push(getFirstTrackedDate(subscription));
    for (const { fromDate } of pauses) dates.push(fromDate);
    for (const { effectiveFrom } of versions) dates.push(effectiveFrom);
    for (const { productId } of [subscription, ...versions]) {
      if (productId === null) continue;
      dates.push(...listPriceDates(prices, productId, subscription.customerId));
      for (const { beforeDate } of productsById.get(productId)?.earlierGstRates ?? [])
        dates.push(beforeDate);
    }
  }
  return dates;
}

/** Splits the month's days through `toDate` at `fromDate`, and wherever anything may change. */
function listUniformRanges(rows: MonthlyRateRows, { fromDate, toDate }: DateRange): DateRange[] {
  // Days of the month, because parsing dates would take most of a month close.
  const month = getMonth(toDate);
  const startDays = new Set([1, getMonthDay(fromDate)]);
  for (const date of listStartDates(rows)) {
    if (date.startsWith(month)) startDays.add(getMonthDay(date));
  }
  for (const { subscription, pauses } of rows.schedules) {
    for (const endDate of [subscription.endDate, ...pauses.map((pause) => pause.toDate)])
      if (endDate?.startsWith(month)) startDays.add(getMonthDay(endDate) + 1);
  }
  const lastDay = getMonthDay(toDate);
  const formatDay = (day: number): string => `${month}-${String(day).padStart(2, '0')}`;
  return [...startDays]
    .filter((day) => day <= lastDay)
    .sort((first, second) => first - second)
    .map((day, index, days) => ({
      fromDate: formatDay(day),
      toDate: formatDay((days[index + 1] ?? lastDay + 1) - 1),
    }));
}

function listMonthlyPeriods(rows: MonthlyRateRows, range: DateRange): MonthlyPeriod[] {
  const periods: MonthlyPeriod[] = [];
  for (const { fromDate, toDate } of listUniformRanges(rows, range)) {
    for (const schedule of rows.schedules) {
      const day = findMonthlyDay(schedule, rows.prices, fromDate);
      if (day) periods.push({ subscriptionId: schedule.subscription.id, fromDate, toDate, ...day });
    }
  }
  return periods;
}

/** The sum of each day's quantity, in thousandths. */
function sumDayThousandths(periods: readonly MonthlyPeriod[]): number {
  return sumBy(
    periods,
    ({ quantity, fromDate, toDate }) =>
      toThousandths(quantity) * (getMonthDay(toDate) - getMonthDay(fromDate) + 1),
  );
}

/**
 * One line for each product, rate, quantity and GST rate. An amount is the difference of two sums
 * from the 1st, each rounded half up, so a month's bills add up to its single bill.
 */
export function calculateMonthlyLines(
  rows: MonthlyRateRows,
  billingPeriod: BillingPeriod,
): MonthlyLine[] {
  const { fromDate: startDate, monthDayCount } = billingPeriod;
  const periods = listMonthlyPeriods(rows, billingPeriod);
  const entries = periods.map((period) => {
    const { productId, fromDate } = period;
    const product = rows.productsById.get(productId);
    const concurrentPeriods = periods.filter(
      (other) => other.fromDate === fromDate && other.productId === productId,
    );
    return {
      period,
      qty: sumQuantities(concurrentPeriods.map(({ quantity }) => quantity)),
      gstRatePercent: product ? getGstRatePercent(product, fromDate) : 0,
    };
  });
  const groups = groupBy(
    entries,
    ({ period, qty, gstRatePercent }) =>
      `${period.productId}:${period.monthlyPricePaise}:${qty}:${gstRatePercent}`,
  );

  const lines: MonthlyLine[] = [];
  for (const group of groups.values()) {
    const [{ period, qty, gstRatePercent }] = group;
    const { productId, monthlyPricePaise: pricePaise } = period;
    const linePeriods = group.map((entry) => entry.period);
    const unbilledPeriods = linePeriods.filter(({ fromDate }) => fromDate >= startDate);
    if (unbilledPeriods.length === 0) continue;
    const totalThousandths = sumDayThousandths(linePeriods);
    const unbilledThousandths = sumDayThousandths(unbilledPeriods);
    const roundAmount = (dayThousandths: number): number =>
      Math.round((dayThousandths * pricePaise) / toThousandths(monthDayCount));
    lines.push({
      productId,
      gstRatePercent,
      qty,
      pricePaise,
      amountPaise:
        roundAmount(totalThousandths) - roundAmount(totalThousandths - unbilledThousandths),
      monthly: {
        dayCount: unbilledThousandths / toThousandths(qty),
        monthDayCount,
        periods: unbilledPeriods.map(({ subscriptionId, fromDate, toDate, quantity }) => ({
          subscriptionId,
          fromDate,
          toDate,
          qty: quantity,
        })),
      },
    });
  }
  return lines;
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

/** What monthly rates add for the unlocked days of `month` through `today`, or null without such a day. */
export function calculateUnbilledMonthlyPaise(
  rows: MonthlyRateRows,
  month: string,
  { lockedThroughDates, today }: { lockedThroughDates: readonly string[]; today: string },
): number | null {
  const monthEndDate = getMonthEndDate(month);
  const toDate = getEarlierDate(monthEndDate, today);
  const fromDate = lockedThroughDates
    .filter((date) => getMonth(date) === month)
    .map((date) => addDays(date, 1))
    .reduce(getLaterDate, getMonthStartDate(month));
  if (fromDate > toDate) return null;
  const monthDayCount = getMonthDay(monthEndDate);
  const lines = calculateMonthlyLines(rows, { fromDate, toDate, monthDayCount });
  return lines.length > 0 ? sumBy(lines, (line) => line.amountPaise) : null;
}
