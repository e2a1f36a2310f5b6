import { groupBy } from '@domain/collections';
import type { Customer } from '@domain/customer';
import type { LineState } from '@domain/deliveryLines';
import { isLowStock, type Product } from '@domain/product';
import type { RouteHistory } from '@domain/routeHistory';

import { partitionStops } from '../changeLog';
import type { Reader } from '../database';
import { JSON_LIST, selectColumns, selectRows } from '../rows';
import { listProducts, listRoutes } from './masterData';
import { sumCashPaise } from './payments';

export interface SetupProgress {
  hasProduct: boolean;
  hasRoute: boolean;
  hasCustomer: boolean;
}

/** Only the columns that the counts need, because every route is counted. */
export interface ProgressStop {
  customer: Pick<Customer, keyof RouteHistory | 'id' | 'active'>;
  storedLines: (LineState & { id: string })[];
}

export interface ProgressRows {
  date: string;
  /** One entry for each customer. */
  stopRows: ProgressStop[];
  /** The version of the change log at which the rows were read. */
  logVersion: number;
}

export interface CollectionTotals {
  /** The sum of the balances that are due. An advance does not offset another customer's due. */
  pendingPaise: number;
  cashPaise: number;
}

export interface LowStockWarning {
  product: Product;
  /** Null until the server has raised today's alert. */
  alertId: string | null;
}

export async function getSetupProgress(reader: Reader): Promise<SetupProgress> {
  const hasRow = async (table: 'products' | 'customers'): Promise<boolean> =>
    (await selectRows(reader, table, 'LIMIT 1')).length > 0;
  return {
    hasProduct: await hasRow('products'),
    hasRoute: (await listRoutes(reader)).length > 0,
    hasCustomer: await hasRow('customers'),
  };
}

/** A null `ids` selects every customer. */
async function listProgressCustomers(
  reader: Reader,
  ids: readonly string[] | null,
): Promise<ProgressStop['customer'][]> {
  const columns = ['id', 'routeId', 'sequence', 'formerRoutes', 'active'] as const;
  if (!ids) return selectColumns(reader, 'customers', columns);
  if (ids.length === 0) return [];
  return selectColumns(reader, 'customers', columns, `WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(ids),
  ]);
}

async function attachStoredLines(
  reader: Reader,
  date: string,
  customers: readonly ProgressStop['customer'][],
  isEveryCustomer: boolean,
): Promise<ProgressStop[]> {
  const lines = await selectColumns(
    reader,
    'deliveries',
    ['id', 'customerId', 'subscriptionId', 'shift', 'status', 'expectedQty'],
    isEveryCustomer ? 'WHERE date = ?' : `WHERE date = ? AND customerId IN ${JSON_LIST}`,
    isEveryCustomer ? [date] : [date, JSON.stringify(customers.map(({ id }) => id))],
  );
  const linesByCustomerId = groupBy(lines, (line) => line.customerId);
  return customers.map((customer) => ({
    customer,
    storedLines: linesByCustomerId.get(customer.id) ?? [],
  }));
}

/**
 * With `previous`, reads only the customers that have changed. If it is a result for the same
 * `date`, the other customers keep their entries.
 */
export async function getProgressRows(
  reader: Reader,
  date: string,
  previous?: ProgressRows,
): Promise<ProgressRows> {
  const { changeLog } = reader;
  const { unchangedStops, changedIds } = partitionStops(
    changeLog,
    previous,
    (stop) => stop.storedLines,
  );
  const changedCustomers = await listProgressCustomers(reader, changedIds);
  const logVersion = changeLog.getVersion();
  if (changedIds && previous?.date === date) {
    const changedStops = await attachStoredLines(reader, date, changedCustomers, false);
    return { date, stopRows: [...unchangedStops, ...changedStops], logVersion };
  }
  const customers = [...unchangedStops.map(({ customer }) => customer), ...changedCustomers];
  return { date, stopRows: await attachStoredLines(reader, date, customers, true), logVersion };
}

export async function getCollectionTotals(reader: Reader, date: string): Promise<CollectionTotals> {
  const [dues] = await reader.getAll<{ pendingPaise: number | null }>(
    'SELECT sum(balancePaise) AS pendingPaise FROM customers WHERE balancePaise > 0',
  );
  return { pendingPaise: dues?.pendingPaise ?? 0, cashPaise: await sumCashPaise(reader, date) };
}

export async function countUnbilledCustomers(reader: Reader, month: string): Promise<number> {
  const [row] = await reader.getAll<{ customerCount: number }>(
    `SELECT count(*) AS customerCount FROM customers, json_each(unbilledMonths)
     WHERE value ->> 'month' = ?`,
    [month],
  );
  return row?.customerCount ?? 0;
}

/** Follows the balance on the phone, so a warning appears offline and ends with a stock inward. */
export async function listLowStockWarnings(
  reader: Reader,
  memberId: string,
  today: string,
): Promise<LowStockWarning[]> {
  const alerts = await selectRows(reader, 'alerts', 'WHERE date = ?', [today]);
  const products = await listProducts(reader);
  return products.filter(isLowStock).flatMap((product) => {
    const currentAlert = alerts.find((alert) => alert.productId === product.id);
    if (currentAlert?.readBy.includes(memberId)) return [];
    return { product, alertId: currentAlert?.id ?? null };
  });
}
