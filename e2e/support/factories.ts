import { randomUUID } from 'node:crypto';

import { listDates } from '@domain/dates';
import { getDeliveryId } from '@domain/derivedIds';
import type { OutboxEntity, PayloadInput } from '@domain/entities';

import type { TestUser } from './accounts';
import { applyPayloads } from './serverData';

type Overrides<Entity extends OutboxEntity> = Partial<PayloadInput<Entity>>;
type LineOverrides = Partial<PayloadInput<'delivery'>['lines'][number]>;

export interface TestSubscription {
  id: string;
  customerId: string;
  productId: string;
  quantity: number;
}

async function createRow<Fields extends object>(
  user: TestUser,
  entity: OutboxEntity,
  fields: Fields,
) {
  const row = { id: randomUUID() as string, ...fields };
  await applyPayloads(user, entity, [row]);
  return row;
}

export function createProduct(user: TestUser, overrides: Overrides<'product'> = {}) {
  const defaults = { name: 'Cow milk', category: 'Milk', unit: 'L', pricePaise: 6000 };
  return createRow(user, 'product', { ...defaults, ...overrides });
}

export function createRoute(user: TestUser, overrides: Overrides<'route'> = {}) {
  return createRow(user, 'route', { name: 'Route A', ...overrides });
}

export function createCustomer(user: TestUser, overrides: Overrides<'customer'> = {}) {
  const defaults = { name: 'Asha Patil', addressLine: '12 Shanti Nagar' };
  return createRow(user, 'customer', { ...defaults, ...overrides });
}

export function createSubscription(
  user: TestUser,
  overrides: Overrides<'subscription'> & { customerId: string; productId: string },
): Promise<TestSubscription> {
  const defaults = { quantity: 1, pattern: 'daily', startDate: user.server.getToday() };
  return createRow(user, 'subscription', { ...defaults, ...overrides });
}

/** A product, a route, a customer on that route, and their daily subscription from today. */
export async function createStop(
  user: TestUser,
  overrides: {
    [Entity in 'product' | 'route' | 'customer' | 'subscription']?: Overrides<Entity>;
  } = {},
) {
  const product = await createProduct(user, overrides.product);
  const route = await createRoute(user, overrides.route);
  const customer = await createCustomer(user, { routeId: route.id, ...overrides.customer });
  const subscription = await createSubscription(user, {
    ...overrides.subscription,
    customerId: customer.id,
    productId: product.id,
  });
  return { product, route, customer, subscription };
}

/** Adds "Customer 1" to "Customer <stopCount>" to a route, each subscribed daily from today. */
export async function createNumberedStops(
  user: TestUser,
  options: { routeId: string; productId: string; stopCount: number; quantity?: number },
): Promise<TestSubscription[]> {
  const { routeId, productId, stopCount, quantity = 1 } = options;
  const customers = Array.from({ length: stopCount }, (_, index) => ({
    id: randomUUID(),
    name: `Customer ${index + 1}`,
    addressLine: `${index + 1} Shanti Nagar`,
    routeId,
  }));
  const subscriptions = customers.map((customer) => ({
    id: randomUUID(),
    customerId: customer.id,
    productId,
    quantity,
    pattern: 'daily' as const,
    startDate: user.server.getToday(),
  }));
  await applyPayloads(user, 'customer', customers);
  await applyPayloads(user, 'subscription', subscriptions);
  return subscriptions;
}

/** Marks each date of the inclusive range, by default today, as delivered. */
export function markDeliveries(
  user: TestUser,
  subscriptions: TestSubscription | TestSubscription[],
  options: LineOverrides & { fromDate?: string; toDate?: string } = {},
): Promise<void> {
  const { fromDate = user.server.getToday(), toDate = fromDate, ...overrides } = options;
  const markedAt = user.server.getNow().toISOString();
  const payloads = [subscriptions].flat().flatMap(({ id, customerId, productId, quantity }) => {
    const line = {
      subscriptionId: id,
      productId,
      status: 'delivered',
      expectedQty: quantity,
    } as const;
    return listDates(fromDate, toDate).map((date) => ({
      customerId,
      date,
      markedAt,
      lines: [{ id: getDeliveryId(id, date), ...line, ...overrides }],
    }));
  });
  return applyPayloads(user, 'delivery', payloads);
}

export function recordPayment(
  user: TestUser,
  overrides: Overrides<'payment'> & { customerId: string; amountPaise: number },
) {
  return createRow(user, 'payment', { mode: 'cash', date: user.server.getToday(), ...overrides });
}

export function receiveStock(user: TestUser, fields: { productId: string; qty: number }) {
  return createRow(user, 'stockMovement', {
    type: 'inward',
    date: user.server.getToday(),
    ...fields,
  });
}
