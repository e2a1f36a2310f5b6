import { createDeleteEffect, type Change } from './changes.ts';
import { loadCommitments, type Commitments } from './commitments.ts';
import type { Customer } from './customer.ts';
import type { Delivery } from './delivery.ts';
import { HttpError } from './httpError.ts';
import type { Pause } from './pause.ts';
import type { PriceVersion } from './priceVersion.ts';
import type { RowSource } from './writes.ts';

/** The rows of one customer that a deletion checks or removes. */
export interface CustomerContents extends Pick<Commitments, 'subscriptions' | 'versions'> {
  pauses: Pause[];
  prices: PriceVersion[];
  deliveries: Delivery[];
  /** Of payments and container entries. */
  entryCount: number;
}

export function createCustomerInUseError(customerId: string): HttpError {
  return new HttpError(409, 'CUSTOMER_IN_USE', `customer ${customerId} has marks or entries`);
}

export async function loadCustomerContents(
  source: RowSource,
  customerId: string,
): Promise<CustomerContents> {
  const { subscriptions, versions } = await loadCommitments(source, { customerId });
  const pauses: Pause[] = [];
  for (const { id } of subscriptions) {
    pauses.push(...(await source.listRows('pauses', { subscriptionId: id })));
  }
  const payments = await source.listRows('payments', { customerId });
  const containerEntries = await source.listRows('returnableTxns', { customerId });
  return {
    subscriptions,
    versions,
    pauses,
    prices: await source.listRows('priceVersions', { customerId }),
    deliveries: await source.listRows('deliveries', { customerId }),
    entryCount: payments.length + containerEntries.length,
  };
}

/** The phone holds only recent rows, so the server also checks its own books before it deletes. */
export function isCustomerUnused(customer: Customer, deliveries: readonly Delivery[]): boolean {
  const { balancePaise, depositPaise, bottleCount, canCount, crateCount } = customer;
  return (
    ![balancePaise, depositPaise, bottleCount, canCount, crateCount].some(Boolean) &&
    customer.lockedThroughDates.length === 0 &&
    deliveries.every((line) => line.status === 'pending')
  );
}

export function planCustomerDeletion(customer: Customer, contents: CustomerContents): Change[] {
  if (contents.entryCount > 0 || !isCustomerUnused(customer, contents.deliveries)) {
    throw createCustomerInUseError(customer.id);
  }
  return [
    ...contents.deliveries.map(({ id }) => createDeleteEffect('deliveries', id)),
    ...contents.pauses.map(({ id }) => createDeleteEffect('pauses', id)),
    ...contents.versions.map(({ id }) => createDeleteEffect('subscriptionVersions', id)),
    ...contents.subscriptions.map(({ id }) => createDeleteEffect('subscriptions', id)),
    ...contents.prices.map(({ id }) => createDeleteEffect('priceVersions', id)),
    createDeleteEffect('customers', customer.id),
  ];
}
