import { amountPaiseField, dateField, signedAmountPaiseField } from '@domain/fields';
import { getDefaultDailyPricePaise } from '@domain/priceEdits';
import {
  buildWeekdayAmounts,
  findListVersion,
  findPriceVersion,
  followsDailyListPrice,
  listWeekdayOverrides,
  type PriceIndex,
  type PriceQuery,
} from '@domain/prices';
import type { PriceVersion } from '@domain/priceVersion';
import { z } from 'zod';

/** A phone's decimal keypad has no minus sign, so a negative discount is a kind of its own. */
export const PRICE_KINDS = ['fixed', 'below', 'above'] as const;
export type PriceKind = (typeof PRICE_KINDS)[number];

export const priceFormSchema = z
  .object({
    kind: z.enum(PRICE_KINDS),
    /** The daily price, or its distance from the list price. Optional beside a monthly rate. */
    amountPaise: amountPaiseField.nullable(),
    /** The monthly rate, or its distance from the list's. */
    monthlyPaise: amountPaiseField.nullable(),
    /** A null weekday takes `amountPaise`. */
    weekdayOverrides: z.array(signedAmountPaiseField.nullable()),
    effectiveFrom: dateField,
    movesCustomerPrices: z.boolean(),
    carriesWeekdayPrices: z.boolean(),
  })
  .refine(
    ({ amountPaise, monthlyPaise, weekdayOverrides }) =>
      amountPaise !== null ||
      (monthlyPaise !== null && weekdayOverrides.every((override) => override === null)),
    { path: ['amountPaise'], error: 'REQUIRED' },
  )
  .superRefine(({ kind, weekdayOverrides }, context) => {
    const weekday = weekdayOverrides.findIndex((override) => override !== null && override < 0);
    if (kind !== 'fixed' || weekday < 0) return;
    const path = ['weekdayOverrides', weekday];
    context.addIssue({ code: 'custom', path, message: 'NUMBER_NEGATIVE' });
  });
export type PriceFormValues = z.infer<typeof priceFormSchema>;

type AmountValues = Pick<
  PriceFormValues,
  'kind' | 'amountPaise' | 'monthlyPaise' | 'weekdayOverrides'
>;

export function getPriceKind(discountPaise: number | null): PriceKind {
  if (discountPaise === null) return 'fixed';
  return discountPaise < 0 ? 'above' : 'below';
}

/** Whether the daily price is the one that a blank field gives beside a monthly rate. */
function hasDefaultDailyPrice(price: PriceVersion): boolean {
  if (price.monthlyPricePaise === null) return false;
  if (price.customerId !== null) return followsDailyListPrice(price);
  return (
    !price.weekdayPricesPaise &&
    price.pricePaise === getDefaultDailyPricePaise(price.monthlyPricePaise)
  );
}

/** Null unless the customer's price and the list price are both monthly. */
function getMonthlyDiscountPaise(price?: PriceVersion, list?: PriceVersion): number | null {
  if (!price || !list) return null;
  if (price.monthlyDiscountPaise !== null) return price.monthlyDiscountPaise;
  if (price.monthlyPricePaise === null || list.monthlyPricePaise === null) return null;
  return list.monthlyPricePaise - price.monthlyPricePaise;
}

/** Describes the price in force, as it is stored or as `requestedKind`. */
export function getAmountValues(
  prices: PriceIndex,
  query: PriceQuery,
  requestedKind?: PriceKind,
): AmountValues {
  const price = findPriceVersion(prices, query);
  const pricePaise = price?.pricePaise ?? 0;
  const monthlyPaise = price?.monthlyPricePaise ?? null;
  const hasFixedRate = monthlyPaise !== null && price?.monthlyDiscountPaise === null;
  const kind =
    requestedKind ??
    getPriceKind(
      hasFixedRate ? null : price?.monthlyDiscountPaise || (price?.discountPaise ?? null),
    );
  if (kind === 'fixed') {
    const weekdayOverrides = listWeekdayOverrides(pricePaise, price?.weekdayPricesPaise);
    const amountPaise = price && hasDefaultDailyPrice(price) ? null : pricePaise;
    return { kind, amountPaise, monthlyPaise, weekdayOverrides };
  }
  const sign = kind === 'below' ? 1 : -1;
  const list = findListVersion(prices, query.productId, query.date);
  const monthlyDiscountPaise = getMonthlyDiscountPaise(price, list);
  const listPricePaise = list?.pricePaise ?? 0;
  const discountPaise = price?.discountPaise ?? listPricePaise - pricePaise;
  return {
    kind,
    amountPaise: Math.max(0, sign * discountPaise),
    monthlyPaise: monthlyDiscountPaise && Math.max(0, sign * monthlyDiscountPaise),
    weekdayOverrides: listWeekdayOverrides(discountPaise, price?.weekdayDiscountsPaise).map(
      (override) => override && sign * override,
    ),
  };
}

export function toPriceFields({
  kind,
  amountPaise,
  monthlyPaise,
  weekdayOverrides,
}: AmountValues): Partial<PriceVersion> {
  const weekdayAmounts =
    amountPaise === null ? null : buildWeekdayAmounts(amountPaise, weekdayOverrides);
  if (kind === 'fixed')
    return {
      pricePaise: amountPaise,
      weekdayPricesPaise: weekdayAmounts,
      monthlyPricePaise: monthlyPaise,
    };
  const sign = kind === 'below' ? 1 : -1;
  return {
    discountPaise: amountPaise && sign * amountPaise,
    weekdayDiscountsPaise: weekdayAmounts?.map((amount) => sign * amount),
    monthlyDiscountPaise: monthlyPaise && sign * monthlyPaise,
  };
}
