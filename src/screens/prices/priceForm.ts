import { amountPaiseField, dateField, signedAmountPaiseField } from '@domain/fields';
import {
  buildWeekdayAmounts,
  findListVersion,
  findPriceVersion,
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
    /** The price, or its distance from the list price. */
    amountPaise: amountPaiseField,
    /** A null weekday takes `amountPaise`. */
    weekdayOverrides: z.array(signedAmountPaiseField.nullable()),
    effectiveFrom: dateField,
    movesCustomerPrices: z.boolean(),
    carriesWeekdayPrices: z.boolean(),
  })
  .superRefine(({ kind, weekdayOverrides }, context) => {
    const weekday = weekdayOverrides.findIndex((override) => override !== null && override < 0);
    if (kind !== 'fixed' || weekday < 0) return;
    const path = ['weekdayOverrides', weekday];
    context.addIssue({ code: 'custom', path, message: 'NUMBER_NEGATIVE' });
  });
export type PriceFormValues = z.infer<typeof priceFormSchema>;

type AmountValues = Pick<PriceFormValues, 'kind' | 'amountPaise' | 'weekdayOverrides'>;

export function getPriceKind(discountPaise: number | null): PriceKind {
  if (discountPaise === null) return 'fixed';
  return discountPaise < 0 ? 'above' : 'below';
}

/** Describes the price in force, as it is stored or as `requestedKind`. */
export function getAmountValues(
  prices: PriceIndex,
  query: PriceQuery,
  requestedKind?: PriceKind,
): AmountValues {
  const price = findPriceVersion(prices, query);
  const pricePaise = price?.pricePaise ?? 0;
  const kind = requestedKind ?? getPriceKind(price?.discountPaise ?? null);
  if (kind === 'fixed') {
    const weekdayOverrides = listWeekdayOverrides(pricePaise, price?.weekdayPricesPaise);
    return { kind, amountPaise: pricePaise, weekdayOverrides };
  }
  const sign = kind === 'below' ? 1 : -1;
  const listPricePaise = findListVersion(prices, query.productId, query.date)?.pricePaise ?? 0;
  const discountPaise = price?.discountPaise ?? listPricePaise - pricePaise;
  return {
    kind,
    amountPaise: Math.max(0, sign * discountPaise),
    weekdayOverrides: listWeekdayOverrides(discountPaise, price?.weekdayDiscountsPaise).map(
      (override) => override && sign * override,
    ),
  };
}

export function toPriceFields({
  kind,
  amountPaise,
  weekdayOverrides,
}: AmountValues): Partial<PriceVersion> {
  const weekdayAmounts = buildWeekdayAmounts(amountPaise, weekdayOverrides);
  if (kind === 'fixed') return { pricePaise: amountPaise, weekdayPricesPaise: weekdayAmounts };
  const sign = kind === 'below' ? 1 : -1;
  return {
    discountPaise: sign * amountPaise,
    weekdayDiscountsPaise: weekdayAmounts?.map((amount) => sign * amount),
  };
}
