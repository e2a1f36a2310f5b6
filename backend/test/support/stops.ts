import { randomUUID } from 'node:crypto';
import type { PayloadInput } from '../../src/domain/entities.ts';
import { createOwner, type MemberClient } from './accounts.ts';
import {
  buildMark,
  createRoute,
  createSubscribedCustomer,
  type TestSubscription,
} from './factories.ts';
import { pullPage } from './sync.ts';
import type { TestServer } from './testServer.ts';

type StopOverrides = Parameters<typeof createSubscribedCustomer>[1] & {
  route?: Partial<PayloadInput<'route'>>;
};

/** A new business with one route and one customer, who takes one bottle a day at ₹60 from today. */
export async function createStop(server: TestServer, overrides: StopOverrides = {}) {
  const owner = await createOwner(server);
  const { id: routeId } = await createRoute(owner, overrides.route);
  const { subscription } = await createSubscribedCustomer(owner, {
    product: { returnableType: 'bottle', ...overrides.product },
    customer: { routeId, ...overrides.customer },
    subscription: overrides.subscription,
  });
  const { id: subscriptionId, customerId, productId } = subscription;
  return { owner, routeId, subscription, subscriptionId, customerId, productId };
}

export type TestStop = Awaited<ReturnType<typeof createStop>>;

/** A one-off order of the subscription's product, entered ahead unless `status` is given. */
export function buildOrder(
  client: MemberClient,
  subscription: TestSubscription,
  overrides: Parameters<typeof buildMark>[2] = {},
): PayloadInput<'delivery'> {
  const order = { id: randomUUID(), subscriptionId: null, status: undefined };
  return buildMark(client, subscription, { ...order, ...overrides });
}

/** For a business with one product and one customer. */
export async function getBalances(owner: MemberClient) {
  const { products, customers } = (await pullPage(owner)).changes;
  return { stockBalance: products[0]?.stockBalance, bottleCount: customers[0]?.bottleCount };
}

/** Marks the month's pending lines as delivered, and returns the subtotal of each draft. */
export async function billRestOfMonth(owner: MemberClient, month: string): Promise<number[]> {
  await owner.post('/deliveries/mark-rest', { month }).expect(200);
  await owner.post('/invoices/generate', { month }).expect(200);
  const { items } = (await owner.get('/invoices', { month, status: 'draft' }).expect(200)).body;
  return items.map((invoice: { subtotalPaise: number }) => invoice.subtotalPaise);
}
