// Nobody saw an assumed delivery, so its empties follow from the customer's other containers. They
// are counted again whenever those change, until the day is billed.
import { loadRowLookup } from '../../db/businessRows.ts';
import type { ReadContext } from '../../db/contexts.ts';
import { listSyncedRows } from '../../db/rowSource.ts';
import { customers } from '../../db/schema/index.ts';
import { groupBy, sumBy } from '../../domain/collections.ts';
import { getEarlierDate } from '../../domain/dates.ts';
import type { Delivery } from '../../domain/delivery.ts';
import type { ContainerType } from '../../domain/enums.ts';
import { getReturnedCount, isExchangedOn, type ExchangeProduct } from '../../domain/exchanges.ts';
import { getPlannedReturnedCount } from '../../domain/marks.ts';
import { countIssuedContainers, getHeldCount } from '../../domain/returnableTxn.ts';
import { createRowLookup, type RowLookup } from '../../domain/writes.ts';
import { replayHistory, type ContainerHistory } from './containerHistory.ts';
import {
  listAssumedExchanges,
  listMovements,
  type CustomerMovement,
} from './containerHistoryRepository.ts';
import type { DatedStop, StoredDelivery } from './deliveryRepository.ts';

interface LineStates {
  stored: StoredDelivery | undefined;
  line: Delivery;
  keepsAdjustments?: boolean;
}

type ProductLookup = RowLookup<ExchangeProduct>;

export function getHistoryKey(holder: { customerId: string; type: ContainerType }): string {
  return `${holder.customerId}:${holder.type}`;
}

function isAssumedExchange(line: Delivery): boolean {
  return line.markSource === 'assumed' && line.returnedCount !== null;
}

function toMovements(line: Delivery, getProduct: ProductLookup): CustomerMovement[] {
  const { id, customerId, date, shift, subscriptionId } = line;
  const type = getProduct(line.productId).returnableType;
  if (type === 'none') return [];
  const issued = countIssuedContainers(line.deliveredQty);
  const movement = { id, customerId, type, date, shift, issued, returned: getReturnedCount(line) };
  if (!isAssumedExchange(line)) return [movement];
  const returned = getPlannedReturnedCount(line) ?? issued;
  return [{ ...movement, returned, assumedSortKey: subscriptionId ?? id }];
}

interface LoadedHistories {
  /** Only of the customers who have an assumed exchange. */
  historiesByKey: Map<string, ContainerHistory>;
  /** The stored assumed exchanges that are not among `changedLines`. */
  otherLines: StoredDelivery[];
}

/** The histories from the earliest of `stops`, with `changedLines` in place of their stored rows. */
export async function loadContainerHistories(
  context: ReadContext,
  stops: readonly DatedStop[],
  changedLines: readonly Delivery[] = [],
): Promise<LoadedHistories> {
  const listCustomerIds = (rows: readonly DatedStop[]): string[] => [
    ...new Set(rows.map((row) => row.customerId)),
  ];
  const fromDate = stops.map((stop) => stop.date).reduce(getEarlierDate, context.today);
  const changedIds = new Set(changedLines.map((line) => line.id));
  const storedLines =
    fromDate < context.today
      ? await listAssumedExchanges(context, listCustomerIds(stops), fromDate)
      : [];
  const otherLines = storedLines.filter((line) => !changedIds.has(line.id));
  const customerIds = listCustomerIds([...otherLines, ...changedLines.filter(isAssumedExchange)]);
  const historiesByKey = new Map<string, ContainerHistory>();
  if (customerIds.length === 0) return { historiesByKey, otherLines };

  const getProduct = createRowLookup('products', await listSyncedRows(context, 'products'));
  const getCustomer = await loadRowLookup(context, customers, customerIds);
  const storedMovements = await listMovements(context, customerIds, fromDate);
  const storedMovementsByKey = groupBy(storedMovements, getHistoryKey);
  const lines = [...changedLines, ...otherLines];
  const lineIds = new Set(lines.map((line) => line.id));
  const currentMovements = [
    ...storedMovements.filter(({ id }) => !lineIds.has(id)),
    ...lines.flatMap((line) => toMovements(line, getProduct)),
  ];
  for (const [key, movements] of groupBy(currentMovements, getHistoryKey)) {
    if (!movements.some((movement) => movement.assumedSortKey)) continue;
    const [{ customerId, type }] = movements;
    const storedChange = sumBy(
      storedMovementsByKey.get(key) ?? [],
      ({ issued, returned }) => issued - returned,
    );
    const initialCount = getHeldCount(getCustomer(customerId), type) - storedChange;
    historiesByKey.set(key, { initialCount, movements });
  }
  return { historiesByKey, otherLines };
}

/** Returns `updates` with their empties, followed by the other assumed lines whose empties change. */
export async function planRecount<Update extends LineStates>(
  context: ReadContext,
  stops: readonly DatedStop[],
  updates: readonly Update[] = [],
): Promise<(Update | LineStates)[]> {
  const changedLines = updates.filter((update) => !update.keepsAdjustments).map(({ line }) => line);
  const { historiesByKey, otherLines } = await loadContainerHistories(context, stops, changedLines);
  const countsById = new Map(
    [...historiesByKey.values()].flatMap((history) => [
      ...replayHistory(history).returnedCountsById,
    ]),
  );
  const setCount = <Item extends LineStates>(update: Item): Item => {
    const returnedCount = countsById.get(update.line.id);
    return returnedCount === undefined
      ? update
      : { ...update, line: { ...update.line, returnedCount } };
  };
  return [
    ...updates.map(setCount),
    ...otherLines
      .filter((line) => line.returnedCount !== countsById.get(line.id))
      .map((stored) => setCount({ stored, line: stored })),
  ];
}

/** A line that stays assumed keeps its exchange, or its lack of one, when the product's option changes. */
function exchangesContainers({ stored, line }: LineStates, product: ExchangeProduct): boolean {
  if (product.returnableType === 'none') return false;
  if (getPlannedReturnedCount(line) !== null) return true;
  const wasDecided =
    stored?.markSource === 'assumed' &&
    stored.productId === line.productId &&
    getPlannedReturnedCount(stored) === null;
  return wasDecided ? stored.returnedCount !== null : isExchangedOn(product, line.date);
}

/** `planRecount` for the dates of `updates`. Runs no statement unless one is a past delivery. */
export async function addAssumedEmpties<Update extends LineStates>(
  context: ReadContext,
  updates: readonly Update[],
): Promise<readonly (Update | LineStates)[]> {
  const pastDeliveries = updates
    .filter(({ line, keepsAdjustments }) => line.date < context.today && !keepsAdjustments)
    .flatMap(({ stored, line }) => (stored ? [stored, line] : [line]))
    .filter((line) => line.status === 'delivered');
  if (pastDeliveries.length === 0) return updates;

  const getProduct = createRowLookup('products', await listSyncedRows(context, 'products'));
  const uncountedUpdates = updates.map((update) => {
    const { line, keepsAdjustments } = update;
    if (line.markSource !== 'assumed' || keepsAdjustments) return update;
    const returnedCount = exchangesContainers(update, getProduct(line.productId)) ? 0 : null;
    return { ...update, line: { ...line, returnedCount } };
  });
  const stops = pastDeliveries.filter(
    (line) => getProduct(line.productId).returnableType !== 'none',
  );
  return planRecount(context, stops, uncountedUpdates);
}
