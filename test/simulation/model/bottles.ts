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
  const isExchanged = exchangeFromDate !== null && line.date >= exchangeFromDate;
  return isExchanged ? getDefaultCount(outcome) : undefined;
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

/** An assumed line is counted when it is made or changed, after the marks that people made. */
export function countBottles(model: Model): void {
  const lines = [...model.lines.values()];
  for (const line of lines) {
    if (!line.isAssumed) line.counted = { ...line.outcome, isAssumed: false };
    else if (!line.counted?.isAssumed) line.counted = undefined;
  }
  for (const line of sortByVisit(lines.filter((other) => other.isAssumed && !isCounted(other)))) {
    const returnedCount = isBilled(model, line.customerId, line.date)
      ? countBilledEmpties(line)
      : countExchanged(model, line, line.outcome);
    line.counted = {
      ...line.outcome,
      returnedCount,
      isAssumed: true,
      plannedCount: line.outcome.returnedCount,
    };
  }
}
