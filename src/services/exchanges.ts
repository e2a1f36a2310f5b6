import type { Customer } from '@domain/customer';
import { getLaterDate } from '@domain/dates';
import {
  getMarkOrigin,
  type Delivery,
  type DeliveryLinePayload,
  type SentMark,
} from '@domain/delivery';
import { createPendingLine } from '@domain/deliveryLines';
import { createExchangeTracker, type ExchangeTracker } from '@domain/exchanges';
import { applyLineChange, getPlannedQuantity } from '@domain/marks';
import type { Product } from '@domain/product';
import type { RowLookup } from '@domain/writes';

import { AppError } from '../api/appError';
import type { Reader } from '../db/database';
import { listAssumedGains, subtractAssumedGains } from '../db/queries/assumedGains';
import { JSON_LIST, selectRows } from '../db/rows';

interface StopRows {
  linesById: ReadonlyMap<string, Delivery>;
  getStop: RowLookup<Customer>;
  getProduct: RowLookup<Product>;
}

function addReturnedCount(
  tracker: ExchangeTracker,
  rows: StopRows,
  sent: SentMark,
  change: DeliveryLinePayload,
): DeliveryLinePayload {
  const { customerId, date, markSource } = sent.payload;
  const line =
    rows.linesById.get(change.id) ??
    createPendingLine({ ...change, customerId, date, shift: change.shift ?? 'morning' });
  if (change.status === 'pending' || change.status === 'skipped') {
    tracker.recordLine(createPendingLine(line));
    return change;
  }
  const heldCount = tracker.countEmpties(line);
  if ((change.returnedCount ?? 0) > heldCount) {
    const message = `returnedCount (${change.returnedCount}) exceeds heldCount (${heldCount})`;
    const type = rows.getProduct(line.productId).returnableType;
    throw new AppError('RETURN_EXCEEDS_HELD', message, { details: { heldCount, type } });
  }
  const chosenCount =
    change.returnedCount ?? (line.status === 'pending' ? line.returnedCount : null);
  const deliveredQty = getPlannedQuantity(change);
  const returnedCount = change.status
    ? tracker.deliverLine({ ...line, deliveredQty, returnedCount: chosenCount })
    : chosenCount;
  const countedChange = returnedCount === null ? change : { ...change, returnedCount };
  // A completed door quantity can have another product, shift or quantity than `line`.
  if (markSource === 'bulk' && line.marks) {
    const rules = { getPricePaise: (): null => null };
    tracker.recordLine(applyLineChange(line, countedChange, getMarkOrigin(sent), rules));
  }
  return countedChange;
}

/**
 * States in each mark the empties that this phone shows for it, so that the books do not depend on
 * when it syncs. Runs no query unless a line exchanges containers.
 */
export async function addExchanges(
  reader: Reader,
  rows: StopRows,
  sentMarks: readonly SentMark[],
): Promise<readonly SentMark[]> {
  const payloads = sentMarks.map((sent) => sent.payload);
  const currentLines = [...rows.linesById.values()];
  const hasExchange =
    currentLines.some((line) => line.returnedCount !== null) ||
    payloads.some(({ lines }) =>
      lines.some((line) => rows.getProduct(line.productId).exchangesContainers),
    );
  if (!hasExchange) return sentMarks;

  const customerIds = payloads.map((payload) => payload.customerId);
  const storedLines = await selectRows(
    reader,
    'deliveries',
    `WHERE date IN ${JSON_LIST} AND customerId IN ${JSON_LIST}`,
    [JSON.stringify(payloads.map((payload) => payload.date)), JSON.stringify(customerIds)],
  );
  const lastDate = payloads.map((payload) => payload.date).reduce(getLaterDate, '');
  const gains = await listAssumedGains(reader, customerIds, lastDate);
  const tracker = createExchangeTracker({
    getProduct: rows.getProduct,
    getCustomer: (id) => subtractAssumedGains(rows.getStop(id), gains),
    lines: [...storedLines, ...currentLines],
  });
  return sentMarks.map((sent) => {
    const lines = sent.payload.lines.map((change) => addReturnedCount(tracker, rows, sent, change));
    return { ...sent, payload: { ...sent.payload, lines } };
  });
}
