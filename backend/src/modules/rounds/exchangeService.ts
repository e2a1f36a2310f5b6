import { loadRowLookup } from '../../db/businessRows.ts';
import type { ReadContext } from '../../db/contexts.ts';
import { listSyncedRows } from '../../db/rowSource.ts';
import { customers } from '../../db/schema/index.ts';
import { getEarlierDate, getLaterDate } from '../../domain/dates.ts';
import type { Delivery } from '../../domain/delivery.ts';
import {
  createExchangeTracker,
  isExchangedOn,
  type ExchangeTracker,
} from '../../domain/exchanges.ts';
import { createRowLookup } from '../../domain/writes.ts';
import { listStoredLines } from './deliveryRepository.ts';

// A phone states the empties of each mark that it makes. These are for Mark the rest and corrections.

/**
 * Returns null if none of `lines` exchanges containers. `lines` are in their current state, and
 * replace their stored rows.
 */
export async function loadExchangeTracker(
  context: ReadContext,
  lines: readonly Delivery[],
): Promise<ExchangeTracker | null> {
  const products = await listSyncedRows(context, 'products');
  const dates = lines.map((line) => line.date);
  const range = { fromDate: dates.reduce(getEarlierDate), toDate: dates.reduce(getLaterDate) };
  const hasExchange =
    products.some((product) => isExchangedOn(product, range.toDate)) ||
    lines.some((line) => line.returnedCount !== null);
  if (!hasExchange) return null;

  const customerIds = [...new Set(lines.map((line) => line.customerId))];
  return createExchangeTracker({
    getProduct: createRowLookup('products', products),
    getCustomer: await loadRowLookup(context, customers, customerIds),
    lines: [...(await listStoredLines(context, { customerIds }, range)), ...lines],
  });
}
