import { groupBy } from './collections.ts';
import { findVersionInForce, getEarlierDate, getWeekday } from './dates.ts';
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

/** The customer's own version wins. A date before the first list version uses that version. */
export function findPriceVersion(
  index: PriceIndex,
  { productId, customerId, date }: PriceQuery,
): PriceVersion | undefined {
  const ownVersion = findVersionInForce(index.get(getIndexKey(productId, customerId)) ?? [], date);
  return ownVersion && ownVersion.pricePaise !== null
    ? ownVersion
    : findListVersion(index, productId, date);
}

export function getWeekdayPricePaise(version: PriceVersion, weekday: number): number {
  return version.weekdayPricesPaise?.[weekday] ?? version.pricePaise ?? 0;
}

/** Returns null when `index` has no price for the product, as without `view_billing`. */
export function resolveUnitPricePaise(index: PriceIndex, query: PriceQuery): number | null {
  const version = findPriceVersion(index, query);
  if (!version) return null;
  return version.weekdayPricesPaise
    ? getWeekdayPricePaise(version, getWeekday(query.date))
    : version.pricePaise;
}

type OwnPrice = PriceVersion & { customerId: string };

/** Returns the version of each customer who has their own price for the product on `date`. */
export function listOwnPricesInForce(
  index: PriceIndex,
  productId: string,
  date: string,
): OwnPrice[] {
  return [...index.values()]
    .flatMap((versions) => findVersionInForce(versions, date) ?? [])
    .filter((version): version is OwnPrice => version.customerId !== null)
    .filter((version) => version.productId === productId && version.pricePaise !== null);
}
