import { groupBy } from './collections.ts';
import { findVersionInForce, getEarlierDate, getWeekday, WEEKDAYS } from './dates.ts';
import type { PriceVersion } from './priceVersion.ts';

/** Price versions grouped by product and customer. */
export type PriceIndex = ReadonlyMap<string, readonly PriceVersion[]>;

export interface PriceQuery {
  productId: string;
  /** Null asks for the list price. */
  customerId: string | null;
  date: string;
}

function getIndexKey(productId: string, customerId: string | null): string {
  return customerId === null ? productId : `${productId}:${customerId}`;
}

export function buildPriceIndex(versions: readonly PriceVersion[]): PriceIndex {
  return groupBy(versions, (version) => getIndexKey(version.productId, version.customerId));
}

/** The dates from which the product's list prices and the customer's own prices apply. */
export function listPriceDates(index: PriceIndex, productId: string, customerId: string): string[] {
  const listVersions = index.get(getIndexKey(productId, null)) ?? [];
  const ownVersions = index.get(getIndexKey(productId, customerId)) ?? [];
  return [...listVersions, ...ownVersions].map((version) => version.effectiveFrom);
}

export function findListVersion(
  index: PriceIndex,
  productId: string,
  date: string,
): PriceVersion | undefined {
  const versions = index.get(getIndexKey(productId, null));
  if (!versions) return undefined;
  const firstDate = versions.map((version) => version.effectiveFrom).reduce(getEarlierDate);
  return findVersionInForce(versions, date < firstDate ? firstDate : date);
}

/** Whether the version states a price, unlike a discount or the end of an own price. */
export function isFixedPrice<Version extends PriceVersion>(
  version: Version | undefined,
): version is Version & { pricePaise: number } {
  return version !== undefined && version.pricePaise !== null && version.discountPaise === null;
}

/** Whether an own version leaves the daily price as the list has it. */
export function followsDailyListPrice({
  discountPaise,
  weekdayDiscountsPaise,
}: Partial<PriceVersion>): boolean {
  return discountPaise === 0 && !weekdayDiscountsPaise;
}

type OwnPrice = PriceVersion & { customerId: string };

function isOwnPrice(version: PriceVersion): version is OwnPrice {
  return version.customerId !== null && (version.pricePaise ?? version.discountPaise) !== null;
}

export function findOwnVersion(
  index: PriceIndex,
  { productId, customerId, date }: PriceQuery,
): PriceVersion | undefined {
  const version = findVersionInForce(index.get(getIndexKey(productId, customerId)) ?? [], date);
  return version && isOwnPrice(version) ? version : undefined;
}

export function getWeekdayPricePaise(version: PriceVersion, weekday: number): number {
  return version.weekdayPricesPaise?.[weekday] ?? version.pricePaise ?? 0;
}

/** Returns seven amounts, Sunday first, with null where the amount is `basePaise`. */
export function listWeekdayOverrides(
  basePaise?: number | null,
  weekdayAmountsPaise?: readonly number[] | null,
): (number | null)[] {
  return WEEKDAYS.map((weekday) => {
    const amountPaise = weekdayAmountsPaise?.[weekday] ?? null;
    return amountPaise === basePaise ? null : amountPaise;
  });
}

/** The inverse of `listWeekdayOverrides`. Returns null if every amount is `basePaise`. */
export function buildWeekdayAmounts(
  basePaise: number,
  overrides: readonly (number | null)[],
): number[] | null {
  const amounts = overrides.map((override) => override ?? basePaise);
  return amounts.every((amountPaise) => amountPaise === basePaise) ? null : amounts;
}

function applyDailyDiscount(own: PriceVersion, list: PriceVersion): PriceVersion {
  if (own.discountPaise === null || !isFixedPrice(list)) return own;
  const { discountPaise, weekdayDiscountsPaise } = own;
  const pricePaise = Math.max(0, list.pricePaise - discountPaise);
  const weekdayPrices = WEEKDAYS.map((weekday) => {
    const weekdayDiscountPaise = weekdayDiscountsPaise?.[weekday] ?? discountPaise;
    return Math.max(0, getWeekdayPricePaise(list, weekday) - weekdayDiscountPaise);
  });
  return { ...own, pricePaise, weekdayPricesPaise: buildWeekdayAmounts(pricePaise, weekdayPrices) };
}

function applyMonthlyDiscount(own: PriceVersion, list: PriceVersion): PriceVersion {
  if (own.monthlyDiscountPaise === null || list.monthlyPricePaise === null) return own;
  return {
    ...own,
    monthlyPricePaise: Math.max(0, list.monthlyPricePaise - own.monthlyDiscountPaise),
  };
}

/**
 * The customer's own version wins, and a discount is returned with the prices that it gives. A date
 * before the first list version uses that version.
 */
export function findPriceVersion(index: PriceIndex, query: PriceQuery): PriceVersion | undefined {
  const own = findOwnVersion(index, query);
  const list = findListVersion(index, query.productId, query.date);
  return own && list ? applyMonthlyDiscount(applyDailyDiscount(own, list), list) : (own ?? list);
}

/** Returns null where each delivery costs the daily price. */
export function resolveMonthlyPricePaise(index: PriceIndex, query: PriceQuery): number | null {
  return findPriceVersion(index, query)?.monthlyPricePaise ?? null;
}

/** Returns null when `index` has no price for the product, as without `view_billing`. */
export function resolveUnitPricePaise(index: PriceIndex, query: PriceQuery): number | null {
  const version = findPriceVersion(index, query);
  if (!version) return null;
  return version.weekdayPricesPaise
    ? getWeekdayPricePaise(version, getWeekday(query.date))
    : version.pricePaise;
}

/** Returns the version of each customer who has their own price for the product on `date`. */
export function listOwnPricesInForce(
  index: PriceIndex,
  productId: string,
  date: string,
): OwnPrice[] {
  return [...index.values()]
    .flatMap((versions) => findVersionInForce(versions, date) ?? [])
    .filter(isOwnPrice)
    .filter((version) => version.productId === productId);
}
