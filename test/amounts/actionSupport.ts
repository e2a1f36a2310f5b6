import assert from 'node:assert/strict';

import { getMonth } from '@domain/dates';
import type { Delivery } from '@domain/delivery';

import { MONTHS, type Account, type ModelLine } from './model';
import { readCalendar, type ModelProduct, type Scenario } from './scenario';

/**
 * Changes the real business and the model. One that works offline also checks the customer's
 * amounts before the phone syncs.
 */
export type Action = (scenario: Scenario, account: Account) => Promise<void>;

export const QUANTITIES = [0, 0, 0.25, 0.5, 1, 1.5, 2.75];

export function pickMonth({ random, today }: Scenario): string {
  return random.pickItem(MONTHS.filter((month) => month <= getMonth(today)));
}

export function getProduct({ products }: Scenario, { productName }: ModelLine): ModelProduct {
  const product = products.find(({ name }) => name === productName);
  assert(product);
  return product;
}

export function getListPricePaise(scenario: Scenario, line: ModelLine): number {
  return getProduct(scenario, line).pricesByMonth.get(getMonth(line.date)) ?? NaN;
}

export async function findDelivery(
  scenario: Scenario,
  account: Account,
  line: ModelLine,
): Promise<Delivery> {
  const deliveries = await readCalendar(scenario, account, getMonth(line.date));
  const productId = getProduct(scenario, line).id;
  const delivery = deliveries.find((row) => row.date === line.date && row.productId === productId);
  assert(delivery, `the calendar has no ${line.productName} on ${line.date}`);
  return delivery;
}

export function setMarkedQuantity(line: ModelLine, qty: number, pricePaise: number): void {
  line.markedQty = qty;
  if (qty > 0) line.pricePaise ??= pricePaise;
}
