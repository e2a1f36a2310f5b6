import { findValueOn, getDay, getMonth, getMonthEndDate, isInRange, listDates } from './calendar';
import { findMonthlyRatePaise } from './prices';
import { getTermsOn, isPaused } from './schedule';
import { sumValues, type Bill, type BillLine, type Model, type Subscription } from './state';

/** The quantity subscribed on a day that is charged at a monthly rate, and otherwise 0. */
export function getCoveredQuantity(model: Model, subscription: Subscription, date: string): number {
  const { id, customerId, startDate, closedDate, endDate } = subscription;
  if (
    !isInRange(date, { fromDate: closedDate ?? startDate, toDate: endDate }) ||
    isPaused(model, id, date)
  )
    return 0;
  const { productId, quantity } = getTermsOn(subscription, date);
  return findMonthlyRatePaise(model.prices, { productId, customerId, date }) === undefined
    ? 0
    : quantity;
}

type MonthlyDay = Omit<BillLine, 'amountPaise'>;

/** A day's subscriptions to one product add up. */
function listMonthlyDays(model: Model, customerId: string, date: string): MonthlyDay[] {
  const subscriptions = [...model.subscriptions.values()].filter(
    (other) => other.customerId === customerId,
  );
  return [...model.products].flatMap(([productId, { packSize, gstRates }]) => {
    const qty = sumValues(
      subscriptions.filter(
        (subscription) => getTermsOn(subscription, date).productId === productId,
      ),
      (subscription) => getCoveredQuantity(model, subscription, date),
    );
    if (qty === 0) return [];
    const pricePaise = findMonthlyRatePaise(model.prices, { productId, customerId, date }) ?? 0;
    return {
      productId,
      packSize,
      qty,
      pricePaise,
      gstRatePercent: findValueOn(gstRates, date) ?? 0,
    };
  });
}

/** Each is the rounded amount from the 1st to `toDate`, less that of the days before `fromDate`. */
export function buildMonthlyLines(
  model: Model,
  { customerId, fromDate, toDate }: Pick<Bill, 'customerId' | 'fromDate' | 'toDate'>,
): BillLine[] {
  const month = getMonth(toDate);
  const groups = new Map<string, { day: MonthlyDay; dates: string[] }>();
  for (const date of listDates(`${month}-01`, toDate)) {
    for (const day of listMonthlyDays(model, customerId, date)) {
      const key = JSON.stringify(day);
      groups.set(key, { day, dates: [...(groups.get(key)?.dates ?? []), date] });
    }
  }
  return [...groups.values()].flatMap(({ day, dates }) => {
    const calculatePaise = (count: number): number =>
      Math.round((day.pricePaise * day.qty * count) / getDay(getMonthEndDate(month)));
    const dayCount = dates.filter((date) => date >= fromDate).length;
    const amountPaise = calculatePaise(dates.length) - calculatePaise(dates.length - dayCount);
    return dayCount > 0 ? { ...day, amountPaise, monthly: { dayCount } } : [];
  });
}
