import { groupBy } from '@domain/collections';
import type { Customer, Delivery, Product } from '@domain/rows';
import type { Schedule } from '@domain/schedule';

import type { Reader } from '../database';
import { selectRows } from '../rows';
import { listRouteCustomers } from './masterData';
import { listSchedules, listStoredDeliveries } from './schedules';

/** Omits `stockBalance`, which every mark changes and which would re-render every stop. */
export type ProductSummary = Pick<
  Product,
  'id' | 'name' | 'category' | 'unit' | 'packSize' | 'quantityStep'
>;

/** The rows from which one customer's stop on one date is computed. */
export interface StopRows {
  customer: Customer;
  schedules: Schedule[];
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
  const schedules = await listSchedules(reader, { routeId });
  const storedLines = await listStoredDeliveries(reader, date, { routeId });
  const schedulesByCustomerId = groupBy(schedules, ({ subscription }) => subscription.customerId);
  const linesByCustomerId = groupBy(storedLines, (line) => line.customerId);
  return {
    products: await listProductSummaries(reader),
    stopRows: customers.map((customer) => ({
      customer,
      schedules: schedulesByCustomerId.get(customer.id) ?? [],
      storedLines: linesByCustomerId.get(customer.id) ?? [],
    })),
  };
}
