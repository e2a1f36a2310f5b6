import { randomUUID } from 'node:crypto';
import type { PayloadInput } from '../../src/domain/entities.ts';
import { createOwner } from '../support/accounts.ts';
import {
  createCustomer,
  createProduct,
  createRoute,
  createSubscription,
  markDeliveries,
} from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { pullRow } from '../support/sync.ts';
import type { TestServer } from '../support/testServer.ts';

export const FIRST_DATE = '2026-11-01';

/** Milk that sells for ₹60 and costs ₹52, from Katraj Dairy. */
export async function createDairy(
  server: TestServer,
  overrides: {
    business?: Parameters<typeof createOwner>[1];
    product?: Partial<PayloadInput<'product'>>;
  } = {},
) {
  const owner = await createOwner(server, overrides.business);
  const supplierId = randomUUID();
  await applyItem(owner, 'supplier', { id: supplierId, name: 'Katraj Dairy' });
  const product = await createProduct(owner, { supplierId, costPaise: 5200, ...overrides.product });
  return { owner, supplierId, productId: product.id };
}

export type Dairy = Awaited<ReturnType<typeof createDairy>>;

export function buildPurchase(
  { supplierId, productId }: Dairy,
  qty: number,
  overrides: Partial<PayloadInput<'purchase'>> = {},
): PayloadInput<'purchase'> {
  const lines = [{ productId, qty }];
  return { id: randomUUID(), supplierId, type: 'receipt', date: FIRST_DATE, lines, ...overrides };
}

export function buildPayment(
  { supplierId }: Dairy,
  amountPaise: number,
): PayloadInput<'supplierEntry'> {
  return { id: randomUUID(), supplierId, type: 'payment', amountPaise, date: FIRST_DATE };
}

export function recordExpense(
  { owner }: Dairy,
  category: PayloadInput<'expense'>['category'],
  amountPaise: number,
): Promise<void> {
  return applyItem(owner, 'expense', { id: randomUUID(), category, amountPaise, date: FIRST_DATE });
}

export async function adjustStock({ owner, productId }: Dairy, qty: number): Promise<string> {
  const id = randomUUID();
  await applyItem(owner, 'stockMovement', { id, productId, type: 'adjust', qty, date: FIRST_DATE });
  return id;
}

/** Delivers to a new customer on a new route, daily from `FIRST_DATE`. Moves the clock to `toDate`. */
export async function deliverDaily(
  { owner, productId }: Dairy,
  { quantity = 1, toDate = FIRST_DATE, routeName = 'Route A' } = {},
) {
  const route = await createRoute(owner, { name: routeName });
  const customer = await createCustomer(owner, { routeId: route.id });
  const fields = { customerId: customer.id, productId, quantity, startDate: FIRST_DATE };
  const subscription = await createSubscription(owner, fields);
  if (toDate > FIRST_DATE) owner.server.clock.setDate(toDate);
  await markDeliveries(owner, subscription, FIRST_DATE, toDate);
  return subscription;
}

/** In November 3,030 L are received, 3,000 L sold and 20 L wasted, and ₹1,50,000 is paid. Expenses are ₹10,500. */
export async function createWorkedMonth(server: TestServer): Promise<Dairy> {
  const dairy = await createDairy(server);
  const toDate = '2026-11-30';
  await applyItem(dairy.owner, 'purchase', buildPurchase(dairy, 3030));
  await adjustStock(dairy, -20);
  await deliverDaily(dairy, { quantity: 60, toDate });
  await deliverDaily(dairy, { quantity: 40, toDate, routeName: 'Route B' });
  await applyItem(dairy.owner, 'supplierEntry', {
    ...buildPayment(dairy, 15_000_000),
    date: toDate,
  });
  await recordExpense(dairy, 'salary', 900_000);
  await recordExpense(dairy, 'fuel', 150_000);
  return dairy;
}

export async function getOwedPaise({
  owner,
  supplierId,
}: Pick<Dairy, 'owner' | 'supplierId'>): Promise<number> {
  const { body } = await owner.get('/suppliers/balances').expect(200);
  return body.items.find((item: { supplierId: string }) => item.supplierId === supplierId)
    .balancePaise;
}

export async function getStockBalance({ owner, productId }: Dairy): Promise<number | undefined> {
  return (await pullRow(owner, 'products', productId))?.stockBalance;
}
