import type { Customer } from '@domain/customer';
import type { PlannedLine } from '@domain/deliveryLines';
import type { Product } from '@domain/product';
import { getRouteIdOn, type RouteHistory } from '@domain/routeHistory';

import type { Reader } from '../database';
import { selectColumns } from '../rows';
import { listProducts } from './masterData';
import { MAY_BE_ON_ROUTE } from './rounds';

const CUSTOMER_COLUMNS = ['id', 'routeId', 'sequence', 'formerRoutes'] as const;
const LINE_COLUMNS = [
  'id',
  'customerId',
  'subscriptionId',
  'productId',
  'shift',
  'status',
  'expectedQty',
  'extraQty',
  'requestedQty',
] as const;

/** Only the columns that product totals need, because they can cover every route. */
export interface PlannedRows {
  customers: Pick<Customer, keyof RouteHistory | 'id'>[];
  /** Can include lines of other customers. */
  storedLines: (PlannedLine & { id: string })[];
  products: Product[];
}

/** A null `routeId` selects the customers without a route, and an undefined one selects all. */
export async function getPlannedRows(
  reader: Reader,
  date: string,
  routeId: string | null | undefined,
): Promise<PlannedRows> {
  const products = await listProducts(reader);
  if (routeId === undefined) {
    return {
      products,
      customers: await selectColumns(reader, 'customers', CUSTOMER_COLUMNS),
      storedLines: await selectColumns(reader, 'deliveries', LINE_COLUMNS, 'WHERE date = ?', [
        date,
      ]),
    };
  }
  const clause = `WHERE ${MAY_BE_ON_ROUTE}`;
  const candidates = await selectColumns(reader, 'customers', CUSTOMER_COLUMNS, clause, [
    routeId,
    date,
  ]);
  return {
    products,
    customers: candidates.filter((customer) => getRouteIdOn(customer, date) === routeId),
    storedLines: await selectColumns(
      reader,
      'deliveries',
      LINE_COLUMNS,
      `WHERE date = ? AND customerId IN (SELECT id FROM customers ${clause})`,
      [date, routeId, date],
    ),
  };
}
