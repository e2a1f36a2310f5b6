import { indexById } from '@domain/collections';
import type { Customer } from '@domain/customer';
import type { CustomerRequest } from '@domain/customerRequest';
import type { Product } from '@domain/product';
import type { RequestRows } from '@domain/requestWrites';

import type { Reader } from '../database';
import { findRow, getRow, selectRows, selectRowsByIds } from '../rows';
import { listProducts } from './masterData';
import { listSchedules } from './schedules';

export interface PendingRequest extends CustomerRequest {
  customer: Customer;
  product: Product | undefined;
}

/** Omits a request whose customer or product was deleted, or has not been pulled yet. */
export async function joinRequests(
  reader: Reader,
  requests: readonly CustomerRequest[],
): Promise<PendingRequest[]> {
  if (requests.length === 0) return [];
  const customerIds = requests.map(({ customerId }) => customerId);
  const customersById = indexById(await selectRowsByIds(reader, 'customers', customerIds));
  const productsById = indexById(await listProducts(reader));
  return requests.flatMap((request) => {
    const customer = customersById.get(request.customerId);
    const product = productsById.get(request.productId ?? '');
    return customer && (product || !request.productId) ? { ...request, customer, product } : [];
  });
}

/** Oldest first. */
export async function listPendingRequests(reader: Reader): Promise<PendingRequest[]> {
  const clause = `WHERE status = 'pending' ORDER BY createdAt`;
  return joinRequests(reader, await selectRows(reader, 'customerRequests', clause));
}

/** The requests whose answer is in the outbox, including those that have no row on the phone. */
export async function listAnsweredRequestIds(reader: Reader): Promise<string[]> {
  const rows = await reader.getAll<{ id: string }>(
    `SELECT payload ->> 'id' AS id FROM outbox WHERE entity = 'requestDecision' AND state <> 'rejected'`,
  );
  return rows.map(({ id }) => id);
}

export interface LocalRequestRows extends RequestRows {
  customer: Customer;
  product: Product | null;
}

export async function getRequestRows(
  reader: Reader,
  { customerId, productId, fromDate, date }: CustomerRequest,
): Promise<LocalRequestRows> {
  const customer = await getRow(reader, 'customers', customerId);
  const lineClause = 'WHERE customerId = ? AND date BETWEEN ? AND ?';
  return {
    customer,
    product: productId ? await findRow(reader, 'products', productId) : null,
    schedules: await listSchedules(reader, customer),
    storedLines: await selectRows(reader, 'deliveries', lineClause, [customerId, fromDate, date]),
  };
}
