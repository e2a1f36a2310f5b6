import { groupBy } from '@domain/collections';
import type { Customer } from '@domain/customer';
import type { Delivery } from '@domain/delivery';
import type { Holiday } from '@domain/holiday';
import type { Pause } from '@domain/pause';
import type { Product } from '@domain/product';
import type { Subscription } from '@domain/subscription';
import type { SubscriptionVersion } from '@domain/subscriptionVersion';

import type { Reader } from '../database';
import { selectRows } from '../rows';
import { listHolidays, listRouteCustomers } from './masterData';
import { listStoredDeliveries } from './schedules';

/** Omits `stockBalance`, which every mark changes and which would re-render every stop. */
export type ProductSummary = Pick<
  Product,
  'id' | 'name' | 'category' | 'unit' | 'packSize' | 'quantityStep'
>;

/** The rows of one customer's stop that a mark can change. */
export interface StopRows {
  customer: Customer;
  storedLines: Delivery[];
}

export interface RoundRows {
  products: ProductSummary[];
  /** One entry for each customer, in stop order, whether or not anything is due. */
  stopRows: StopRows[];
}

function listProductSummaries(reader: Reader): Promise<ProductSummary[]> {
  return reader.getAll(
    'SELECT id, name, category, unit, packSize, quantityStep FROM products ORDER BY id',
  );
}

/** A null `routeId` selects the customers without a route, and an undefined one selects all. */
export async function getRoundRows(
  reader: Reader,
  date: string,
  routeId: string | null | undefined,
): Promise<RoundRows> {
  const customers = await (routeId === undefined
    ? selectRows(reader, 'customers')
    : listRouteCustomers(reader, routeId));
  const storedLines = await listStoredDeliveries(reader, date, { routeId });
  const linesByCustomerId = groupBy(storedLines, (line) => line.customerId);
  return {
    products: await listProductSummaries(reader),
    stopRows: customers.map((customer) => ({
      customer,
      storedLines: linesByCustomerId.get(customer.id) ?? [],
    })),
  };
}

export interface SubscriptionRows {
  subscription: Subscription;
  versions: SubscriptionVersion[];
  pauses: Pause[];
}

export interface RoundSchedules {
  rowsByCustomerId: Record<string, SubscriptionRows[]>;
  holidays: Holiday[];
}

export const SCHEDULE_TABLES = [
  'subscriptions',
  'subscriptionVersions',
  'pauses',
  'holidays',
] as const;

/** Reads only `SCHEDULE_TABLES`, which no mark changes, so one cached result serves every round. */
export async function getRoundSchedules(reader: Reader): Promise<RoundSchedules> {
  const versions = groupBy(
    await selectRows(reader, 'subscriptionVersions'),
    (row) => row.subscriptionId,
  );
  const pauses = groupBy(await selectRows(reader, 'pauses'), (row) => row.subscriptionId);
  const subscriptionRows = (await selectRows(reader, 'subscriptions')).map((subscription) => ({
    subscription,
    versions: versions.get(subscription.id) ?? [],
    pauses: pauses.get(subscription.id) ?? [],
  }));
  return {
    rowsByCustomerId: Object.fromEntries(
      groupBy(subscriptionRows, (rows) => rows.subscription.customerId),
    ),
    holidays: await listHolidays(reader),
  };
}
