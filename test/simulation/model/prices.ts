import { getWeekday, isInRange } from './calendar';
import type { Amounts, Model, Price, PriceChange, PriceOwner } from './state';

// What a pack costs a customer on a date.

export interface Purchase extends PriceOwner {
  date: string;
}

export function mapAmounts(
  { basePaise, weekdayPaise }: Amounts,
  convert: (amountPaise: number) => number,
): Amounts {
  return { basePaise: convert(basePaise), weekdayPaise: weekdayPaise.map(convert) };
}

export function subtractAmounts(first: Amounts, second: Amounts): Amounts {
  return {
    basePaise: first.basePaise - second.basePaise,
    weekdayPaise: first.weekdayPaise.map(
      (amountPaise, weekday) => amountPaise - (second.weekdayPaise[weekday] ?? 0),
    ),
  };
}

export function hasOwner(price: PriceOwner, { productId, customerId }: PriceOwner): boolean {
  return price.productId === productId && price.customerId === customerId;
}

/** Oldest first. */
export function listPrices(prices: readonly Price[], owner: PriceOwner): Price[] {
  return prices
    .filter((price) => hasOwner(price, owner))
    .sort((first, second) => (first.fromDate < second.fromDate ? -1 : 1));
}

export function findPriceOn(prices: readonly Price[], purchase: Purchase): Price | undefined {
  return listPrices(prices, purchase).findLast(({ fromDate }) => fromDate <= purchase.date);
}

/** The first list price also covers the dates before it. */
export function findListPrice(prices: readonly Price[], purchase: Purchase): Price | undefined {
  const listPurchase = { ...purchase, customerId: null };
  return findPriceOn(prices, listPurchase) ?? listPrices(prices, listPurchase)[0];
}

/** An own price wins over the list price. */
export function findAmounts(prices: readonly Price[], purchase: Purchase): Amounts | undefined {
  const list = findListPrice(prices, purchase);
  const own = findPriceOn(prices, purchase);
  if (own?.kind === 'fixed') return own;
  if (own?.kind !== 'discount' || !list) return list;
  return mapAmounts(subtractAmounts(list, own), (amountPaise) => Math.max(0, amountPaise));
}

export function findPricePaise(prices: readonly Price[], purchase: Purchase): number | undefined {
  return findAmounts(prices, purchase)?.weekdayPaise[getWeekday(purchase.date)];
}

function isCovered(change: PriceChange, purchase: Purchase): boolean {
  if (change.productId !== purchase.productId || !isInRange(purchase.date, change)) return false;
  if (change.customerId !== null) return change.customerId === purchase.customerId;
  return change.coversAllCustomers || findPriceOn(change.after, purchase)?.kind !== 'fixed';
}

/** A change alters a marked delivery if its author asked for that, or entered it before the mark. */
export function findChangedPricePaise(
  change: PriceChange,
  purchase: Purchase,
  markTime: number,
): number | undefined {
  if (!isCovered(change, purchase)) return undefined;
  const pricePaise = findPricePaise(change.after, purchase);
  const isNew = pricePaise !== findPricePaise(change.before, purchase);
  return change.updatesDeliveries || (isNew && change.time < markTime) ? pricePaise : undefined;
}

/** The price that a mark would have by now if the server had received it at `markTime`. */
export function getMarkPricePaise(model: Model, purchase: Purchase, markTime: number): number {
  const changes = model.priceChanges.filter(({ productId }) => productId === purchase.productId);
  const firstLaterIndex = changes.findIndex(({ time }) => time > markTime);
  const laterChanges = firstLaterIndex < 0 ? [] : changes.slice(firstLaterIndex);
  let pricePaise = findPricePaise(laterChanges[0]?.before ?? model.prices, purchase);
  for (const change of laterChanges) {
    pricePaise = findChangedPricePaise(change, purchase, markTime) ?? pricePaise;
  }
  if (pricePaise === undefined) throw new Error(`productId ${purchase.productId} has no price`);
  return pricePaise;
}

/** Undefined for a customer who pays by the day. */
export function findMonthlyRatePaise(
  prices: readonly Price[],
  purchase: Purchase,
): number | undefined {
  const listPaise = findListPrice(prices, purchase)?.monthlyRate?.amountPaise;
  const own = findPriceOn(prices, purchase);
  if (!own || own.kind === 'list') return listPaise;
  if (own.monthlyRate?.kind !== 'discount') return own.monthlyRate?.amountPaise;
  return listPaise === undefined ? undefined : Math.max(0, listPaise - own.monthlyRate.amountPaise);
}
