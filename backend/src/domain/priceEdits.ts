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

export function createPriceVersion(fields: PriceKey & Partial<PriceVersion>): PriceVersion {
  return {
    id: getPriceVersionId(fields),
    productId: fields.productId,
    customerId: fields.customerId,
    effectiveFrom: fields.effectiveFrom,
    pricePaise: fields.pricePaise ?? null,
    weekdayPricesPaise: fields.weekdayPricesPaise ?? null,
    discountPaise: fields.discountPaise ?? null,
    weekdayDiscountsPaise: fields.weekdayDiscountsPaise ?? null,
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

/**
 * Each fixed own price keeps its distance from the list price before `effectiveFrom`. A discount starts
 * by `enteredDate`, so that an own price entered afterwards supersedes it.
 */
export function convertOwnPrices(
  prices: PriceIndex,
  { productId, effectiveFrom }: PriceKey,
  enteredDate: string,
): PriceVersion[] {
  const ownVersions = listOwnPricesInForce(prices, productId, effectiveFrom).filter(isFixedPrice);
  return ownVersions.flatMap((own) => {
    const clampDate = (date: string): string =>
      getLaterDate(own.effectiveFrom, getEarlierDate(enteredDate, date));
    const list = findListVersion(prices, productId, clampDate(addDays(effectiveFrom, -1)));
    if (!isFixedPrice(list)) return [];
    const discountPaise = list.pricePaise - own.pricePaise;
    const weekdayDiscounts = WEEKDAYS.map(
      (weekday) => getWeekdayPricePaise(list, weekday) - getWeekdayPricePaise(own, weekday),
    );
    return createPriceVersion({
      productId,
      customerId: own.customerId,
      effectiveFrom: clampDate(effectiveFrom),
      discountPaise,
      weekdayDiscountsPaise: buildWeekdayAmounts(discountPaise, weekdayDiscounts),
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
