import type { Customer } from '@domain/customer';
import type { LineState } from '@domain/deliveryLines';
import { isLowStock, type Product } from '@domain/product';
import type { RouteHistory } from '@domain/routeHistory';

import type { Reader } from '../database';
import { selectColumns, selectRows } from '../rows';
import { listProducts, listRoutes } from './masterData';
import { sumCashPaise } from './payments';

export interface SetupProgress {
  hasProduct: boolean;
  hasRoute: boolean;
  hasCustomer: boolean;
}

/** Only the columns that the counts need, because this covers every route. */
export interface ProgressRows {
  customers: Pick<Customer, keyof RouteHistory | 'id' | 'active'>[];
  storedLines: (LineState & { id: string })[];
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

export async function getProgressRows(reader: Reader, date: string): Promise<ProgressRows> {
  return {
    customers: await selectColumns(reader, 'customers', [
      'id',
      'routeId',
      'sequence',
      'formerRoutes',
      'active',
    ]),
    storedLines: await selectColumns(
      reader,
      'deliveries',
      ['id', 'customerId', 'subscriptionId', 'shift', 'status', 'expectedQty'],
      'WHERE date = ?',
      [date],
    ),
  };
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
