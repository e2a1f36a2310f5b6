import { addDays, getEarlierDate, getLaterDate, WEEKDAYS } from './dates.ts';
import { getPriceVersionId } from './derivedIds.ts';
import {
  buildPriceIndex,
  buildWeekdayAmounts,
  findListVersion,
  findPriceVersion,
  getWeekdayPricePaise,
  isFixedPrice,
  listOwnPricesInForce,
  listWeekdayOverrides,
  type PriceIndex,
} from './prices.ts';
import type { PriceKey, PriceVersion } from './priceVersion.ts';

// The versions that a price write creates or changes.

const AVERAGE_MONTH_DAY_COUNT = 30;

/** The daily price of a list price that states only a monthly rate. */
export function getDefaultDailyPricePaise(monthlyPricePaise: number): number {
  return Math.round(monthlyPricePaise / AVERAGE_MONTH_DAY_COUNT);
}

type PriceFields = PriceKey & Partial<PriceVersion>;

/** A monthly rate always has a daily price, for extras. An own one defaults to the list's. */
function addDailyPrice(fields: PriceFields): PriceFields {
  const monthlyPaise = fields.monthlyPricePaise ?? fields.monthlyDiscountPaise ?? null;
  const dailyPaise = fields.pricePaise ?? fields.discountPaise ?? null;
  if (monthlyPaise === null || dailyPaise !== null) return fields;
  return fields.customerId === null
    ? { ...fields, pricePaise: getDefaultDailyPricePaise(monthlyPaise) }
    : { ...fields, discountPaise: 0 };
}

export function createPriceVersion(statedFields: PriceFields): PriceVersion {
  const fields = addDailyPrice(statedFields);
  return {
    id: getPriceVersionId(fields),
    productId: fields.productId,
    customerId: fields.customerId,
    effectiveFrom: fields.effectiveFrom,
    pricePaise: fields.pricePaise ?? null,
    weekdayPricesPaise: fields.weekdayPricesPaise ?? null,
    discountPaise: fields.discountPaise ?? null,
    weekdayDiscountsPaise: fields.weekdayDiscountsPaise ?? null,
    monthlyPricePaise: fields.monthlyPricePaise ?? null,
    monthlyDiscountPaise: fields.monthlyDiscountPaise ?? null,
  };
}

/** Returns the versions of the same product and customer that start after `key`, oldest first. */
export function listLaterVersions(
  versions: readonly PriceVersion[],
  key: PriceKey,
): PriceVersion[] {
  return versions
    .filter((row) => row.productId === key.productId && row.customerId === key.customerId)
    .filter((row) => row.effectiveFrom > key.effectiveFrom)
    .sort((first, second) => first.effectiveFrom.localeCompare(second.effectiveFrom));
}

function toDailyDiscount(own: PriceVersion, list: PriceVersion): Partial<PriceVersion> | null {
  if (!isFixedPrice(own) || !isFixedPrice(list)) return null;
  const discountPaise = list.pricePaise - own.pricePaise;
  const weekdayDiscounts = WEEKDAYS.map(
    (weekday) => getWeekdayPricePaise(list, weekday) - getWeekdayPricePaise(own, weekday),
  );
  const weekdayDiscountsPaise = buildWeekdayAmounts(discountPaise, weekdayDiscounts);
  return { pricePaise: null, weekdayPricesPaise: null, discountPaise, weekdayDiscountsPaise };
}

function toMonthlyDiscount(own: PriceVersion, list: PriceVersion): Partial<PriceVersion> | null {
  if (own.monthlyPricePaise === null || list.monthlyPricePaise === null) return null;
  const monthlyDiscountPaise = list.monthlyPricePaise - own.monthlyPricePaise;
  return { monthlyPricePaise: null, monthlyDiscountPaise };
}

/**
 * Each fixed own price keeps its distance from the list price before `effectiveFrom`. A discount starts
 * by `enteredDate`, so that an own price entered afterwards supersedes it.
 */
export function convertOwnPrices(
  prices: PriceIndex,
  { productId, effectiveFrom, monthlyPricePaise = null }: PriceFields,
  enteredDate: string,
): PriceVersion[] {
  return listOwnPricesInForce(prices, productId, effectiveFrom).flatMap((own) => {
    const clampDate = (date: string): string =>
      getLaterDate(own.effectiveFrom, getEarlierDate(enteredDate, date));
    const list = findListVersion(prices, productId, clampDate(addDays(effectiveFrom, -1)));
    if (!list) return [];
    const daily = toDailyDiscount(own, list);
    // A list price without a monthly rate would end a rate that follows it.
    const monthly = monthlyPricePaise === null ? null : toMonthlyDiscount(own, list);
    if (!daily && !monthly) return [];
    return createPriceVersion({
      ...own,
      ...daily,
      ...monthly,
      effectiveFrom: clampDate(effectiveFrom),
    });
  });
}

/** Returns the later versions that change if they take the weekday prices that `saved` changes. */
export function carryWeekdayPrices(
  versions: readonly PriceVersion[],
  saved: PriceVersion,
): PriceVersion[] {
  if (!isFixedPrice(saved)) return [];
  const query = { ...saved, date: saved.effectiveFrom };
  const previous = findPriceVersion(buildPriceIndex(versions), query);
  const previousOverrides = listWeekdayOverrides(
    previous?.pricePaise,
    previous?.weekdayPricesPaise,
  );
  const savedOverrides = listWeekdayOverrides(saved.pricePaise, saved.weekdayPricesPaise);
  return listLaterVersions(versions, saved)
    .filter(isFixedPrice)
    .flatMap((later) => {
      const storedOverrides = listWeekdayOverrides(later.pricePaise, later.weekdayPricesPaise);
      const overrides = savedOverrides.map((override, weekday) =>
        override === previousOverrides[weekday] ? (storedOverrides[weekday] ?? null) : override,
      );
      if (overrides.every((override, weekday) => override === storedOverrides[weekday])) return [];
      return { ...later, weekdayPricesPaise: buildWeekdayAmounts(later.pricePaise, overrides) };
    });
}
