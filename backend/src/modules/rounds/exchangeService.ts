import { loadRowLookup } from '../../db/businessRows.ts';
import type { ReadContext } from '../../db/contexts.ts';
import { listSyncedRows } from '../../db/rowSource.ts';
import { customers } from '../../db/schema/index.ts';
import { getEarlierDate, getLaterDate } from '../../domain/dates.ts';
import type { Delivery } from '../../domain/delivery.ts';
import { createPendingLine } from '../../domain/deliveryLines.ts';
import {
  compareVisits,
  createExchangeTracker,
  isExchangedOn,
  type ExchangeTracker,
} from '../../domain/exchanges.ts';
import { getPlannedReturnedCount } from '../../domain/marks.ts';
import { createRowLookup } from '../../domain/writes.ts';
import { listStoredLines } from './deliveryRepository.ts';

// A phone states the empties of each mark that it makes. These are for the server's own marks.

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

function isAssumed(line: Delivery | undefined): boolean {
  return line?.markSource === 'assumed';
}

/** Sets `returnedCount` on the assumed lines. Runs no statement unless there are any. */
export async function addAssumedExchanges<
  Update extends { stored: Delivery | undefined; line: Delivery },
>(context: ReadContext, updates: readonly Update[]): Promise<readonly Update[]> {
  const assumedLines = updates.map(({ line }) => line).filter(isAssumed);
  if (assumedLines.length === 0) return updates;
  const currentLines = updates.map(({ stored, line }) => stored ?? createPendingLine(line));
  const tracker = await loadExchangeTracker(context, currentLines);
  if (!tracker) return updates;

  for (const { stored, line } of updates) {
    if (!isAssumed(line)) tracker.recordLine(line);
    // The empties of a withdrawn mark must not pass to the assumed mark that replaces it.
    else if (!isAssumed(stored)) tracker.recordLine(createPendingLine(line));
  }
  const countsByLineId = new Map<string, number | null>();
  for (const line of assumedLines.sort(compareVisits)) {
    const returnedCount = getPlannedReturnedCount(line);
    countsByLineId.set(line.id, tracker.deliverLine({ ...line, returnedCount }));
  }
  return updates.map((update) => {
    const returnedCount = countsByLineId.get(update.line.id);
    return returnedCount === undefined
      ? update
      : { ...update, line: { ...update.line, returnedCount } };
  });
}
