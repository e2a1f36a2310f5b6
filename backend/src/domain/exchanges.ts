import { indexById } from './collections.ts';
import type { Delivery } from './delivery.ts';
import { SHIFTS } from './enums.ts';
import type { Product } from './product.ts';
import { countIssuedContainers, getHeldCount, type HeldCounts } from './returnableTxn.ts';
import type { RowLookup } from './writes.ts';

export type ExchangeProduct = Pick<
  Product,
  'id' | 'returnableType' | 'exchangesContainers' | 'exchangesFromDate'
>;

type LineKey = Pick<Delivery, 'id' | 'customerId' | 'productId' | 'date' | 'shift'>;
/** A null `returnedCount` asks for the default. */
type DeliveredLine = LineKey & Pick<Delivery, 'deliveredQty' | 'returnedCount'>;
type TrackedLine = DeliveredLine & Pick<Delivery, 'status'>;

export function isExchangedOn(product: ExchangeProduct, date: string): boolean {
  const { returnableType, exchangesContainers, exchangesFromDate } = product;
  return returnableType !== 'none' && exchangesContainers && date >= (exchangesFromDate ?? date);
}

/** The empties that the line took back. The count of a pending line is only planned. */
export function getReturnedCount(line?: Pick<Delivery, 'status' | 'returnedCount'>): number {
  return !line || line.status === 'pending' ? 0 : (line.returnedCount ?? 0);
}

interface ExchangeState {
  /** The line before this delivery or edit. */
  previous: TrackedLine | undefined;
  product: ExchangeProduct;
  emptyCount: number;
}

/**
 * As many as `line` gives, up to `emptyCount`. An edited delivery keeps a count that a person
 * chose, and stays without an exchange if it had none.
 */
export function getDefaultReturnedCount(
  line: Pick<Delivery, 'productId' | 'date' | 'deliveredQty'>,
  { previous, product, emptyCount }: ExchangeState,
): number | null {
  const countExchanged = (quantity: number): number =>
    Math.min(countIssuedContainers(quantity), emptyCount);
  if (previous?.status !== 'delivered' || previous.productId !== line.productId) {
    return isExchangedOn(product, line.date) ? countExchanged(line.deliveredQty) : null;
  }
  const wasDefault = previous.returnedCount === countExchanged(previous.deliveredQty);
  return wasDefault ? countExchanged(line.deliveredQty) : previous.returnedCount;
}

interface ExchangeRows {
  getProduct: RowLookup<ExchangeProduct>;
  getCustomer: (customerId: string) => HeldCounts;
  /** The customers' stored lines on the dates concerned, which their held counts include. */
  lines: readonly TrackedLine[];
}

/** Follows the held counts through a sequence of line changes that are not stored yet. */
export interface ExchangeTracker {
  /** The most that `line` can take back: what was held, without the full ones of this visit. */
  countEmpties: (line: LineKey) => number;
  /** Records `line` as delivered, and returns its `returnedCount`: null without an exchange. */
  deliverLine: (line: DeliveredLine) => number | null;
  recordLine: (line: TrackedLine) => void;
}

function addCount(counts: Map<string, number>, key: string, count: number): void {
  counts.set(key, (counts.get(key) ?? 0) + count);
}

export function createExchangeTracker(rows: ExchangeRows): ExchangeTracker {
  const linesById = indexById(rows.lines);
  const heldChanges = new Map<string, number>();
  const issuedByVisit = new Map<string, number>();

  const getHolderKey = ({ customerId, productId }: LineKey): string =>
    `${customerId}:${rows.getProduct(productId).returnableType}`;
  const getVisitKey = (line: LineKey): string => `${getHolderKey(line)}:${line.date}:${line.shift}`;
  for (const line of linesById.values()) {
    addCount(issuedByVisit, getVisitKey(line), countIssuedContainers(line.deliveredQty));
  }

  function addLine(line: TrackedLine, sign: 1 | -1): void {
    const issued = countIssuedContainers(line.deliveredQty);
    addCount(issuedByVisit, getVisitKey(line), sign * issued);
    addCount(heldChanges, getHolderKey(line), sign * (issued - getReturnedCount(line)));
  }

  function recordLine(line: TrackedLine): void {
    const previous = linesById.get(line.id);
    if (previous) addLine(previous, -1);
    addLine(line, 1);
    linesById.set(line.id, line);
  }

  function countEmpties(line: LineKey): number {
    const type = rows.getProduct(line.productId).returnableType;
    if (type === 'none') return 0;
    const holderKey = getHolderKey(line);
    const heldCount =
      getHeldCount(rows.getCustomer(line.customerId), type) + (heldChanges.get(holderKey) ?? 0);
    const remainingCount = Math.max(0, heldCount - (issuedByVisit.get(getVisitKey(line)) ?? 0));
    const previous = linesById.get(line.id);
    const hasSameType = previous && getHolderKey(previous) === holderKey;
    return remainingCount + (hasSameType ? getReturnedCount(previous) : 0);
  }

  function deliverLine(line: DeliveredLine): number | null {
    const emptyCount = countEmpties(line);
    const previous = linesById.get(line.id);
    const product = rows.getProduct(line.productId);
    const returnedCount =
      line.returnedCount === null
        ? getDefaultReturnedCount(line, { previous, product, emptyCount })
        : Math.min(line.returnedCount, emptyCount);
    recordLine({ ...line, status: 'delivered', returnedCount });
    return returnedCount;
  }

  return { countEmpties, deliverLine, recordLine };
}

/** Oldest visit first, so that an evening's full ones are never counted as that morning's empties. */
export function compareVisits(first: Delivery, second: Delivery): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  if (first.shift !== second.shift)
    return SHIFTS.indexOf(first.shift) - SHIFTS.indexOf(second.shift);
  return (first.subscriptionId ?? first.id) < (second.subscriptionId ?? second.id) ? -1 : 1;
}
