import {
  getEntry,
  isBilled,
  listLines,
  sumValues,
  type Line,
  type Model,
  type Outcome,
} from './state';

// The bottles that a customer holds, and the empties that the server's own marks take back.

function countIssued(model: Model, outcome: Outcome | undefined): number {
  if (outcome?.status !== 'delivered') return 0;
  return getEntry(model.products, outcome.productId).hasBottle ? Math.ceil(outcome.quantity) : 0;
}

export function countReturned(outcome: Outcome | undefined): number {
  return outcome?.status === 'delivered' ? (outcome.returnedCount ?? 0) : 0;
}

export function countHeldBottles(model: Model, customerId: string): number {
  const entries = [...model.entries.values()].filter((entry) => entry.customerId === customerId);
  const bottleOutcomes = listLines(model, customerId)
    .flatMap((line) => line.counted ?? [])
    .filter(({ productId }) => getEntry(model.products, productId).hasBottle);
  return (
    sumValues(entries, (entry) => entry.bottleCount) +
    sumValues(bottleOutcomes, (outcome) => countIssued(model, outcome) - countReturned(outcome))
  );
}

/** What the customer held before the line's visit, less what its other lines took back. */
function countEmpties(model: Model, line: Line, shift: Outcome['shift']): number {
  const visitLines = listLines(model, line.customerId).filter(
    (other) => other.date === line.date && other.counted?.shift === shift,
  );
  const fullCount = sumValues(visitLines, (other) => countIssued(model, other.counted));
  const remainingCount = Math.max(0, countHeldBottles(model, line.customerId) - fullCount);
  return remainingCount + countReturned(line.counted);
}

/** A count that a person chose stays, and any other follows the quantity. */
export function countExchanged(model: Model, line: Line, outcome: Outcome): number | undefined {
  const { hasBottle, exchangeFromDate } = getEntry(model.products, outcome.productId);
  if (!hasBottle) return undefined;
  const emptyCount = countEmpties(model, line, outcome.shift);
  const getDefaultCount = ({ quantity }: Outcome): number =>
    Math.min(Math.ceil(quantity), emptyCount);
  if (outcome.returnedCount !== undefined) return Math.min(outcome.returnedCount, emptyCount);

  const previous = line.counted;
  if (previous?.status === 'delivered' && previous.productId === outcome.productId) {
    const wasDefault = previous.returnedCount === getDefaultCount(previous);
    return wasDefault ? getDefaultCount(outcome) : previous.returnedCount;
  }
  const isOptionOn = exchangeFromDate !== null && line.date >= exchangeFromDate;
  return isOptionOn ? getDefaultCount(outcome) : undefined;
}

/** Oldest visit first. The lines of one visit follow their ids. */
export function sortByVisit(lines: readonly Line[]): Line[] {
  const getKey = ({ date, outcome, id }: Line): string =>
    `${date} ${outcome.shift === 'morning' ? 0 : 1} ${id}`;
  return [...lines].sort((first, second) => (getKey(first) < getKey(second) ? -1 : 1));
}

/** A late quantity keeps the empties of the bill, up to the number that it gives. */
function countBilledEmpties({ outcome, counted }: Line): number | undefined {
  if (outcome.returnedCount !== undefined || counted?.returnedCount === undefined)
    return outcome.returnedCount;
  return Math.min(counted.returnedCount, Math.ceil(outcome.quantity));
}

function isCounted({ counted, outcome }: Line): boolean {
  return (
    counted?.productId === outcome.productId &&
    counted.shift === outcome.shift &&
    counted.quantity === outcome.quantity &&
    counted.plannedCount === outcome.returnedCount
  );
}

/** Whether an assumed line exchanges is decided when it becomes assumed. */
function isExchanged(model: Model, { outcome, counted, date }: Line): boolean {
  const { hasBottle, exchangeFromDate } = getEntry(model.products, outcome.productId);
  if (!hasBottle) return false;
  if (outcome.returnedCount !== undefined) return true;
  if (counted?.productId === outcome.productId && counted.plannedCount === undefined)
    return counted.returnedCount !== undefined;
  return exchangeFromDate !== null && date >= exchangeFromDate;
}

/** What the entries through the line's day and the earlier visits leave, less this visit's empties. */
function countAssumedEmpties(model: Model, line: Line, otherLines: readonly Line[]): number {
  const entries = [...model.entries.values()].filter(
    ({ customerId, date = line.date }) => customerId === line.customerId && date <= line.date,
  );
  const linesChange = sumValues(otherLines, ({ date, counted }) => {
    if (!counted || !getEntry(model.products, counted.productId).hasBottle) return 0;
    const isSameVisit = date === line.date && counted.shift === line.outcome.shift;
    const isEarlier = date === line.date ? counted.shift === 'morning' : date < line.date;
    if (isSameVisit) return -countReturned(counted);
    return isEarlier ? countIssued(model, counted) - countReturned(counted) : 0;
  });
  const emptyCount = Math.max(0, sumValues(entries, (entry) => entry.bottleCount) + linesChange);
  return Math.min(line.outcome.returnedCount ?? Math.ceil(line.outcome.quantity), emptyCount);
}

function setAssumedCount(line: Line, returnedCount: number | undefined): void {
  const plannedCount = line.outcome.returnedCount;
  line.counted = { ...line.outcome, returnedCount, isAssumed: true, plannedCount };
}

/** The empties of an assumed line follow from the other bottles until it is billed. */
export function countBottles(model: Model): void {
  const exchangedLines: Line[] = [];
  for (const line of model.lines.values()) {
    if (!line.isAssumed) {
      line.counted = { ...line.outcome, isAssumed: false };
      continue;
    }
    if (!line.counted?.isAssumed) line.counted = undefined;
    if (isBilled(model, line.customerId, line.date)) {
      if (!isCounted(line)) setAssumedCount(line, countBilledEmpties(line));
      continue;
    }
    if (isExchanged(model, line)) exchangedLines.push(line);
    setAssumedCount(line, undefined);
  }
  for (const line of sortByVisit(exchangedLines))
    setAssumedCount(line, countAssumedEmpties(model, line, listLines(model, line.customerId)));
}
