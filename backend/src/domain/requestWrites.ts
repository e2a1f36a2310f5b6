import { parse as parseUuid, v4 as createUuidV4, v5 as createUuidV5 } from 'uuid';
import { isDateLocked, type Customer } from './customer.ts';
import type { CustomerRequest } from './customerRequest.ts';
import { listDates } from './dates.ts';
import { planDayChange, type DayWrite, type PlanContext } from './dayChanges.ts';
import { buildDayItems, type DayItem } from './dayItems.ts';
import type { Delivery } from './delivery.ts';
import { isBulkDelivery } from './markRanking.ts';
import type { Product } from './product.ts';
import { MAX_LINE_QUANTITY, subtractQuantities } from './quantities.ts';
import { isRunningOn, type Schedule } from './schedule.ts';
import { getTermsInForce } from './terms.ts';

type RequestContent = Omit<CustomerRequest, 'status' | 'createdAt'>;

export interface RequestRows {
  customer: Pick<Customer, 'active' | 'lockedThroughDates'>;
  product: Pick<Product, 'active'> | null;
  schedules: readonly Schedule[];
  /** The customer's lines on the dates of the request. */
  storedLines: readonly Delivery[];
}

export interface Acceptance {
  /** The ordinary outbox writes to apply, in order. */
  writes: DayWrite[];
  /** The lines that `writes` can change, as they are before. */
  lines: Delivery[];
}

/**
 * Every phone that accepts a request, and the server, give its rows and its mark the same ids. They
 * have version 4, because an order cannot take the version of a subscription line's id.
 */
export function getRequestWriteId(requestId: string, key: string): string {
  return createUuidV4({ random: parseUuid(createUuidV5(key, requestId)) });
}

function isRequestedItem(
  { productId, shift }: RequestContent,
  item: Pick<DayItem, 'productId' | 'shift'>,
): boolean {
  return productId === null || (productId === item.productId && shift === item.shift);
}

/** An assumed mark follows a later pause or quantity, and a pause sends Mark the rest to review. */
function countsAsUnmarked({ action }: RequestContent, line: Delivery): boolean {
  return line.markSource === 'assumed' || (action === 'pause' && isBulkDelivery(line));
}

function listDayItems(request: RequestContent, rows: RequestRows, date: string): DayItem[] {
  const { customerId } = request;
  const storedLines = rows.storedLines
    .filter((line) => line.date === date)
    .map((line): Delivery =>
      countsAsUnmarked(request, line) ? { ...line, status: 'pending' } : line,
    );
  return buildDayItems({ customerId, date, schedules: rows.schedules, storedLines });
}

function listLines(items: readonly DayItem[]): Delivery[] {
  return items.flatMap((item) => item.lines).map(({ line }) => line);
}

function isDelivered(items: readonly DayItem[]): boolean {
  const statuses = listLines(items).map((line) => line.status);
  return statuses.includes('delivered') && !statuses.includes('pending');
}

/** Pauses from the first date that is neither billed nor delivered, and cancels the orders. */
function planPause(
  request: RequestContent,
  rows: RequestRows,
  context: PlanContext,
): Acceptance | null {
  const days = listDates(request.fromDate, request.date)
    .filter((date) => !isDateLocked(rows.customer.lockedThroughDates, date))
    .map((date) => ({
      date,
      items: listDayItems(request, rows, date).filter((item) => isRequestedItem(request, item)),
    }))
    .filter(({ items }) => !isDelivered(items));
  const fromDate = days[0]?.date;
  if (!fromDate) return null;

  const pauses = rows.schedules
    .filter((schedule) => days.some(({ date }) => isRunningOn(schedule, date)))
    .filter((schedule) => isRequestedItem(request, getTermsInForce(schedule, fromDate)))
    .map(({ subscription: { id: subscriptionId } }): DayWrite => {
      const id = getRequestWriteId(request.id, subscriptionId);
      return { entity: 'pause', payload: { id, subscriptionId, fromDate, toDate: request.date } };
    });
  const items = days.flatMap((day) => day.items);
  const cancellations = items
    .flatMap((item) => planDayChange(item, { kind: 'none' }, context))
    .filter(({ entity }) => entity === 'delivery');
  return { writes: [...pauses, ...cancellations], lines: listLines(items) };
}

function planQuantity(
  request: RequestContent,
  rows: RequestRows,
  context: PlanContext,
): Acceptance | null {
  const { action, customerId, date, productId, shift, quantity } = request;
  if (!productId || !shift || !quantity || !rows.product?.active) return null;
  const items = listDayItems(request, rows, date).filter((item) => item.shift === shift);
  const item = items.find((candidate) => candidate.productId === productId) ?? {
    customerId,
    date,
    productId,
    shift,
    schedules: [],
    lines: [],
    quantity: 0,
    regularQty: 0,
    isMarked: false,
  };
  const difference = action === 'order' ? quantity : subtractQuantities(quantity, item.quantity);
  // A mark on any line of the shift shows that the round has passed the stop.
  const isClosed =
    items.some(({ isMarked }) => isMarked) || isDateLocked(rows.customer.lockedThroughDates, date);
  if ((isClosed && difference !== 0) || item.quantity + difference > MAX_LINE_QUANTITY) return null;
  const writes = planDayChange(item, { kind: 'add', quantity: difference }, context);
  return { writes, lines: listLines([item]) };
}

/** Returns null if the request can no longer apply. `now` is an ISO 8601 timestamp. */
export function planAcceptance(
  request: RequestContent,
  rows: RequestRows,
  now: string,
): Acceptance | null {
  if (!rows.customer.active) return null;
  let idCount = 0;
  const createUuid = (): string => getRequestWriteId(request.id, String(idCount++));
  const planAction = request.action === 'pause' ? planPause : planQuantity;
  return planAction(request, rows, { now, createUuid });
}
