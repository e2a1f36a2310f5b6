import { randomUUID } from 'node:crypto';
import type { PayloadInput } from '../../src/domain/entities.ts';
import type { UserClient } from '../support/accounts.ts';
import { createCustomer } from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';

interface Order {
  customerId: string;
  productId: string;
  date: string;
  quantity: number;
}

/** A one-off order that is marked as delivered. */
export function buildDeliveredOrder(
  client: UserClient,
  { customerId, productId, date, quantity }: Order,
): PayloadInput<'delivery'> {
  return {
    customerId,
    date,
    markedAt: client.server.clock.getNow().toISOString(),
    lines: [{ id: randomUUID(), productId, expectedQty: quantity, status: 'delivered' }],
  };
}

export function deliverOrder(client: UserClient, order: Order): Promise<void> {
  return applyItem(client, 'delivery', buildDeliveredOrder(client, order));
}

/** A customer without a subscription, who took one pack on 1 November. */
export async function createOrderCustomer(
  client: UserClient,
  productId: string,
  overrides: Partial<PayloadInput<'customer'>> = {},
) {
  const customer = await createCustomer(client, overrides);
  await deliverOrder(client, {
    customerId: customer.id,
    productId,
    date: '2026-11-01',
    quantity: 1,
  });
  return customer;
}
