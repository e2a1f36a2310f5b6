import type { Customer } from '@domain/customer';
import type { Delivery } from '@domain/delivery';
import { SHIFTS } from '@domain/enums';
import { amountPaiseField, dateField, idField, positiveLineQuantityField } from '@domain/fields';
import { getPlannedQuantity } from '@domain/marks';
import { getChargedQuantity } from '@domain/monthlyRates';
import { resolveMonthlyPricePaise, resolveUnitPricePaise, type PriceIndex } from '@domain/prices';
import type { Product } from '@domain/product';
import type { RowLookup } from '@domain/writes';
import { z } from 'zod';

import { calculateBasketPaise, type Basket } from '../../services/basket';

const itemSchema = z.object({
  productId: idField,
  quantity: positiveLineQuantityField,
  /** Null for the usual price. */
  salePricePaise: amountPaiseField.nullable(),
});

export const basketFormSchema = z.object({
  items: z.array(itemSchema),
  date: dateField,
  shift: z.enum(SHIFTS),
  isDelivered: z.boolean(),
  includesStop: z.boolean(),
});
export type BasketValues = z.infer<typeof basketFormSchema>;

export interface BasketSources {
  customer: Customer;
  today: string;
  getProduct: RowLookup<Product>;
  prices: PriceIndex;
  /** The customer's lines on the round that opened the basket. */
  stopLines: readonly Delivery[];
}

export function isSale({ isDelivered, date }: BasketValues, { today }: BasketSources): boolean {
  return isDelivered && date <= today;
}

/** The stop's own lines that can be handed over together with the items. */
export function listDueLines(values: BasketValues, sources: BasketSources): Delivery[] {
  if (!isSale(values, sources)) return [];
  return sources.stopLines.filter((line) => line.status === 'pending' && line.date === values.date);
}

export function listIncludedLines(values: BasketValues, sources: BasketSources): Delivery[] {
  return values.includesStop ? listDueLines(values, sources) : [];
}

/** Null for a member without `view_billing`. */
export function getUsualPricePaise(
  { prices, customer }: BasketSources,
  productId: string,
  date: string,
): number | null {
  return resolveUnitPricePaise(prices, { productId, customerId: customer.id, date });
}

/** A monthly rate already pays for what its subscription has due. */
function getPayableQuantity(line: Delivery, { prices }: BasketSources): number {
  const isCovered = line.subscriptionId !== null && resolveMonthlyPricePaise(prices, line) !== null;
  return getChargedQuantity(getPlannedQuantity(line), isCovered ? line.expectedQty : 0);
}

/** Null while a quantity or rate is invalid, or a price is unknown. */
export function getTotalPaise(values: BasketValues, sources: BasketSources): number | null {
  if (!basketFormSchema.safeParse(values).success) return null;
  const items = [
    ...values.items,
    ...listIncludedLines(values, sources).map((line) => ({
      ...line,
      quantity: getPayableQuantity(line, sources),
    })),
  ];
  const pricedItems = items.flatMap(({ productId, quantity, salePricePaise }) => {
    const pricePaise = salePricePaise ?? getUsualPricePaise(sources, productId, values.date);
    return pricePaise === null
      ? []
      : { product: sources.getProduct(productId), quantity, pricePaise };
  });
  if (pricedItems.length < items.length) return null;
  return calculateBasketPaise(sources.customer, values.date, pricedItems);
}

export function toBasket({ items, date, shift }: BasketValues, customerId: string): Basket {
  return {
    customerId,
    date,
    shift,
    items: items.map((item) => ({ ...item, salePricePaise: item.salePricePaise ?? undefined })),
  };
}
