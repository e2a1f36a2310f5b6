import { loadRowLookup } from '../../db/businessRows.ts';
import type { ReadContext } from '../../db/contexts.ts';
import { subscriptions } from '../../db/schema/index.ts';
import { indexById } from '../../domain/collections.ts';
import { getEarlierDate } from '../../domain/dates.ts';
import {
  isMark,
  type Delivery,
  type DeliveryPayload,
  type DeliveryRows,
} from '../../domain/delivery.ts';
import { createSubscriptionLine, isCancelledLine } from '../../domain/deliveryLines.ts';
import { isBulkDelivery } from '../../domain/markRanking.ts';
import { getLineId } from '../../domain/marks.ts';
import type { PriceHistory } from '../../domain/repricing.ts';
import { createRowLookup } from '../../domain/writes.ts';
import { completePriceHistory, loadPriceHistory } from '../catalogue/index.ts';
import { loadSchedules } from '../customers/index.ts';
import { loadDeactivationChecks } from './deactivationRepository.ts';
import type { StoredDelivery } from './deliveryRepository.ts';
import { listAssumedRoutes } from './generationRepository.ts';
import { indexSchedules, isUnscheduled, listMarkTimes, type LineRules } from './lineRules.ts';
import { readMarkRows, type MarkRows } from './markRepository.ts';

/** Every row that a list of delivery payloads refers to. */
export interface MarkInputs extends LineRules, Omit<DeliveryRows, 'getStop'> {
  rows: MarkRows;
  storedLinesById: ReadonlyMap<string, StoredDelivery>;
  /** The caller keeps these current as it applies the payloads. */
  linesById: Map<string, Delivery>;
}

/** Mark the rest or an Undo can make a stored mark count, which then takes the price of its own, earlier time. */
function loadMarkPrices(
  context: ReadContext,
  payloads: readonly DeliveryPayload[],
  rows: MarkRows,
): Promise<PriceHistory> {
  const storedTimes = listMarkTimes(
    rows.storedLines.filter((line) => line.unitPricePaise === null),
  );
  const canPromote = payloads.some(
    ({ markSource, lines }) =>
      markSource === 'bulk' || lines.some((line) => line.status === 'pending'),
  );
  if (!canPromote || storedTimes.length === 0) return completePriceHistory(context, rows);
  return loadPriceHistory(
    context,
    payloads.map((payload) => payload.customerId),
    [...storedTimes, ...payloads.map((payload) => payload.markedAt)],
  );
}

/** Runs the same number of queries for any number of payloads. */
export async function loadMarkInputs(
  context: ReadContext,
  payloads: readonly DeliveryPayload[],
): Promise<MarkInputs> {
  const { now, today } = context;
  const fromDate = payloads.map((payload) => payload.date).reduce(getEarlierDate, today);
  const lines = payloads.flatMap(({ lines, date, markSource }) =>
    lines.map((line) => ({ ...line, date, markSource, id: getLineId(line, date) })),
  );
  const rows = await readMarkRows(context, payloads);
  const { storedLines } = rows;
  const storedLinesById = indexById(storedLines);

  const newLines = lines.filter((line) => !storedLinesById.has(line.id));
  const newSubscriptionIds = newLines.flatMap((line) => line.subscriptionId ?? []);
  const getSubscription = await loadRowLookup(context, subscriptions, newSubscriptionIds);
  const scheduledLines = newLines.flatMap(({ subscriptionId, date, expectedQty }) =>
    subscriptionId
      ? createSubscriptionLine(getSubscription(subscriptionId), date, {
          ...getSubscription(subscriptionId),
          expectedQty,
        })
      : [],
  );
  // A mark keeps what the phone sent. Only the other lines follow the schedule, or are assumed.
  const unmarkedLines = lines.filter((line) => !isMark(line));
  // A stored line that is pending with a quantity is known to be due.
  const uncertainBulkLines = lines.filter(isBulkDelivery).filter(({ id }) => {
    const stored = storedLinesById.get(id);
    return stored?.status !== 'pending' || isCancelledLine(stored);
  });
  const subscriptionIds = [...unmarkedLines, ...uncertainBulkLines].flatMap(
    (line) => line.subscriptionId ?? [],
  );
  const schedulesById = indexSchedules(await loadSchedules(context, { subscriptionIds }, fromDate));
  const { isCancelled, wasActive } = await loadDeactivationChecks(
    context,
    rows.stops,
    rows.products,
  );
  const canBeAssumed = unmarkedLines.some((line) => line.date < today);

  return {
    now,
    today,
    rows,
    storedLinesById,
    linesById: indexById<Delivery>([...storedLines, ...scheduledLines]),
    getStop: createRowLookup('customers', rows.stops),
    getProduct: createRowLookup('products', rows.products),
    schedulesById,
    isLineStopped: (line) =>
      line.subscriptionId === null
        ? isCancelled(line)
        : subscriptionIds.includes(line.subscriptionId) && isUnscheduled(line, schedulesById),
    allowsInactive: wasActive,
    assumedRoutesById: indexById(canBeAssumed ? await listAssumedRoutes(context) : []),
    ...(await loadMarkPrices(context, payloads, rows)),
  };
}
