import { groupBy, sumBy } from '../../../domain/collections.ts';
import {
  addDays,
  getEarlierDate,
  getMonthDay,
  isDateInRange,
  type DateRange,
} from '../../../domain/dates.ts';
import { getGstRatePercent } from '../../../domain/gst.ts';
import type { InvoiceLine, MonthlyDays } from '../../../domain/invoiceSnapshot.ts';
import { calculateLineAmountPaise } from '../../../domain/money.ts';
import {
  getChargedQuantity,
  type LineAmount,
  type MonthlyLine,
} from '../../../domain/monthlyRates.ts';
import type { Product } from '../../../domain/product.ts';
import { toThousandths } from '../../../domain/quantities.ts';
import type { RowLookup } from '../../../domain/writes.ts';

export type BilledProduct = Pick<
  Product,
  'id' | 'name' | 'unit' | 'packSize' | 'hsnCode' | 'gstRatePercent' | 'earlierGstRates'
> & {
  /** The product's position in the database's order of names. */
  sortNo: number;
};

/** Equal deliveries, which all have the GST rate and the covered quantity of `date`. */
export interface DeliveryCount {
  productId: string;
  subscriptionId: string | null;
  pricePaise: number;
  deliveredThousandths: number;
  deliveryCount: number;
  date: string;
}

export type DailyLine = LineAmount & { firstDate: string };

/** The days on which a monthly rate pays for `qty` of a subscription's delivery. */
export type CoveredPeriod = MonthlyDays['periods'][number];

function countDays({ fromDate, toDate }: DateRange): number {
  return getMonthDay(toDate) - getMonthDay(fromDate) + 1;
}

/** The dates in `range` on which a covered quantity may change. Empty if none changes. */
export function listCoverageChangeDates(
  coveredPeriods: readonly CoveredPeriod[],
  range: DateRange,
): string[] {
  return [...groupBy(coveredPeriods, (period) => period.subscriptionId).values()]
    .filter(
      (periods) =>
        sumBy(periods, countDays) < countDays(range) ||
        periods.some(({ qty }) => qty !== periods[0].qty),
    )
    .flatMap((periods) =>
      periods.flatMap(({ fromDate, toDate }) => [fromDate, addDays(toDate, 1)]),
    );
}

/** One line for each product, daily price and GST rate, without what monthly rates cover. */
export function calculateDailyLines(
  counts: readonly DeliveryCount[],
  coveredPeriods: readonly CoveredPeriod[],
  getProduct: RowLookup<BilledProduct>,
): DailyLine[] {
  const charges = counts
    .map(({ productId, subscriptionId, pricePaise, deliveredThousandths, deliveryCount, date }) => {
      const coveredQty = coveredPeriods.find(
        (period) =>
          period.subscriptionId === subscriptionId &&
          isDateInRange(date, period.fromDate, period.toDate),
      )?.qty;
      const chargedQty = getChargedQuantity(deliveredThousandths / 1000, coveredQty ?? 0);
      const gstRatePercent = getGstRatePercent(getProduct(productId), date);
      const thousandths = deliveryCount * toThousandths(chargedQty);
      return { productId, pricePaise, gstRatePercent, thousandths, date };
    })
    .filter(({ thousandths }) => thousandths > 0);
  const groups = groupBy(
    charges,
    ({ productId, pricePaise, gstRatePercent }) => `${productId}:${pricePaise}:${gstRatePercent}`,
  );
  return [...groups.values()].map((group) => {
    const [{ productId, pricePaise, gstRatePercent }] = group;
    const qty = sumBy(group, (charge) => charge.thousandths) / 1000;
    const amountPaise = calculateLineAmountPaise(qty, pricePaise);
    const firstDate = group.map((charge) => charge.date).reduce(getEarlierDate);
    return { productId, gstRatePercent, qty, pricePaise, amountPaise, firstDate };
  });
}

/** Whether the order of `lines` depends on their first dates. */
export function hasRepeatedProduct(lines: readonly DailyLine[]): boolean {
  return new Set(lines.map((line) => line.productId)).size < lines.length;
}

function compareDates(first = '', second = ''): number {
  return Number(first > second) - Number(first < second);
}

/** In the order of product names. A product's monthly lines come first, then by date and price. */
export function buildInvoiceLines(
  monthlyLines: readonly MonthlyLine[],
  dailyLines: readonly DailyLine[],
  getProduct: RowLookup<BilledProduct>,
): InvoiceLine[] {
  const lines: (LineAmount & Partial<MonthlyLine & DailyLine>)[] = [...monthlyLines, ...dailyLines];
  return lines
    .sort(
      (first, second) =>
        getProduct(first.productId).sortNo - getProduct(second.productId).sortNo ||
        compareDates(first.firstDate, second.firstDate) ||
        compareDates(first.monthly?.periods[0]?.fromDate, second.monthly?.periods[0]?.fromDate) ||
        first.pricePaise - second.pricePaise,
    )
    .map(({ productId, gstRatePercent, qty, pricePaise, amountPaise, monthly }) => {
      const { name, unit, packSize, hsnCode } = getProduct(productId);
      return {
        productId,
        name,
        unit,
        packSize,
        hsnCode,
        gstRatePercent,
        qty,
        pricePaise,
        amountPaise,
        monthly,
      };
    });
}
