import { randomUUID } from 'node:crypto';
import { getBusinessDate, listDates } from '../../src/domain/dates.ts';
import { getDeliveryId } from '../../src/domain/derivedIds.ts';
import type { OutboxEntity, PayloadInput } from '../../src/domain/entities.ts';
import type { UserClient } from './accounts.ts';
import { applyItem, applyItems } from './outbox.ts';

type Overrides<Entity extends OutboxEntity> = Partial<PayloadInput<Entity>>;
type MarkOverrides = Omit<Overrides<'delivery'>, 'lines' | 'customerId'> &
  Partial<PayloadInput<'delivery'>['lines'][number]>;

export interface TestSubscription {
  id: string;
  customerId: string;
  productId: string;
  quantity: number;
}

function getToday(client: UserClient): string {
  return getBusinessDate(client.server.clock.getNow());
}

async function createRow<Fields extends object>(
  client: UserClient,
  entity: OutboxEntity,
  fields: Fields,
): Promise<Omit<Fields, 'id'> & { id: string }> {
  const payload = { id: randomUUID(), ...fields };
  await applyItems(client, [{ entity, payload }]);
  return payload;
}

export function createProduct(client: UserClient, overrides: Overrides<'product'> = {}) {
  return createRow(client, 'product', {
    name: 'Cow milk',
    category: 'Milk',
    unit: 'L',
    packSize: 1,
    pricePaise: 6000,
    ...overrides,
  });
}

export function createRoute(client: UserClient, overrides: Overrides<'route'> = {}) {
  return createRow(client, 'route', { name: 'Route A', ...overrides });
}

export function createCustomer(client: UserClient, overrides: Overrides<'customer'> = {}) {
  return createRow(client, 'customer', {
    name: 'Asha Patil',
    addressLine: '12 Shanti Nagar',
    ...overrides,
  });
}

export function createSubscription(
  client: UserClient,
  overrides: Overrides<'subscription'> & { customerId: string; productId: string },
) {
  return createRow(client, 'subscription', {
    quantity: 1,
    pattern: 'daily',
    startDate: getToday(client),
    ...overrides,
  });
}

/** A new product, a new customer and a subscription that joins them. */
export async function createSubscribedCustomer(
  client: UserClient,
  overrides: {
    product?: Overrides<'product'>;
    customer?: Overrides<'customer'>;
    subscription?: Overrides<'subscription'>;
  } = {},
) {
  const product = await createProduct(client, overrides.product);
  const customer = await createCustomer(client, overrides.customer);
  const subscription = await createSubscription(client, {
    customerId: customer.id,
    productId: product.id,
    ...overrides.subscription,
  });
  return { product, customer, subscription };
}

/** By default, marks today's line of the subscription as delivered. */
export function buildMark(
  client: UserClient,
  subscription: TestSubscription,
  overrides: MarkOverrides = {},
): PayloadInput<'delivery'> {
  const {
    date = getToday(client),
    markedAt = client.server.clock.getNow().toISOString(),
    markSource,
    markId,
    ...lineOverrides
  } = overrides;
  const line = {
    id: getDeliveryId(subscription.id, date),
    subscriptionId: subscription.id,
    productId: subscription.productId,
    status: 'delivered' as const,
    expectedQty: subscription.quantity,
    ...lineOverrides,
  };
  return { customerId: subscription.customerId, date, markedAt, markSource, markId, lines: [line] };
}

export function markDelivery(
  client: UserClient,
  subscription: TestSubscription,
  overrides: MarkOverrides = {},
): Promise<void> {
  return applyItem(client, 'delivery', buildMark(client, subscription, overrides));
}

/** Marks every date in the inclusive range as delivered. The clock must be past `toDate`'s start. */
export function markDeliveries(
  client: UserClient,
  subscription: TestSubscription,
  fromDate: string,
  toDate: string,
): Promise<void> {
  const payloads = listDates(fromDate, toDate).map((date) =>
    buildMark(client, subscription, { date }),
  );
  return applyItems(
    client,
    payloads.map((payload) => ({ entity: 'delivery', payload })),
  );
}

export function recordPayment(
  client: UserClient,
  overrides: Overrides<'payment'> & { customerId: string; amountPaise: number },
) {
  return createRow(client, 'payment', { mode: 'cash', date: getToday(client), ...overrides });
}
