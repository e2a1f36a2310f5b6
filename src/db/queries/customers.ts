import type { Customer } from '@domain/customer';
import { getLaterDate } from '@domain/dates';
import type { Delivery } from '@domain/delivery';
import type { Product } from '@domain/product';
import type { ReturnableTxn } from '@domain/returnableTxn';
import type { Route } from '@domain/route';
import type { Schedule } from '@domain/schedule';
import { getTermsInForce } from '@domain/terms';

import type { Reader } from '../database';
import { findRow, getRow, selectRows } from '../rows';
import { listCustomers, listRoutes } from './masterData';
import { listSchedules } from './schedules';

export interface CustomerDirectory {
  customers: Customer[];
  routes: Route[];
}

export interface CustomerFormData {
  customer: Customer | undefined;
  routes: Route[];
  products: Product[];
}

export interface ProductSchedule extends Schedule {
  /** The product in force today, or on the start date if that is later. */
  product: Product;
}

export interface CustomerDetails {
  customer: Customer;
  route: Route | null;
  /** Oldest first, with ended subscriptions. */
  schedules: ProductSchedule[];
  products: Product[];
  /** The stored rows, which cover recent and future dates only. */
  deliveries: Delivery[];
  /** Recent rows only. */
  returnableTxns: ReturnableTxn[];
}

/** The most subscribed product comes first, which makes it the default in forms. */
function listProductsByPopularity(reader: Reader): Promise<Product[]> {
  return selectRows(
    reader,
    'products',
    `LEFT JOIN (SELECT productId, count(*) AS subscriptionCount FROM subscriptions GROUP BY productId)
       ON productId = products.id
     ORDER BY subscriptionCount DESC, name COLLATE NOCASE`,
  );
}

export async function getCustomerDirectory(reader: Reader): Promise<CustomerDirectory> {
  return { customers: await listCustomers(reader), routes: await listRoutes(reader) };
}

export async function getCustomerFormData(
  reader: Reader,
  customerId?: string,
): Promise<CustomerFormData> {
  return {
    customer: customerId ? await getRow(reader, 'customers', customerId) : undefined,
    routes: await listRoutes(reader),
    products: await listProductsByPopularity(reader),
  };
}

/** Returns null once the customer has left the member's routes. */
export async function findCustomerDetails(
  reader: Reader,
  customerId: string,
  today: string,
): Promise<CustomerDetails | null> {
  const customer = await findRow(reader, 'customers', customerId);
  if (!customer) return null;

  const schedules: ProductSchedule[] = [];
  for (const schedule of await listSchedules(reader, customer)) {
    const { productId } = getTermsInForce(
      schedule,
      getLaterDate(today, schedule.subscription.startDate),
    );
    schedules.push({ ...schedule, product: await getRow(reader, 'products', productId) });
  }
  return {
    customer,
    route: customer.routeId === null ? null : await findRow(reader, 'routes', customer.routeId),
    schedules,
    products: await listProductsByPopularity(reader),
    deliveries: await selectRows(reader, 'deliveries', 'WHERE customerId = ?', [customerId]),
    returnableTxns: await selectRows(reader, 'returnableTxns', 'WHERE customerId = ?', [
      customerId,
    ]),
  };
}

/** Largest balance first. Includes inactive customers, whose dues remain. */
export function listCustomersWithDues(reader: Reader): Promise<Customer[]> {
  return selectRows(reader, 'customers', 'WHERE balancePaise > 0 ORDER BY balancePaise DESC, name');
}
