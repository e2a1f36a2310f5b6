import { addDays, getBusinessDate } from '@domain/dates';
import type { Delivery } from '@domain/delivery';
import type { Shift } from '@domain/enums';
import { isQuantityOnly } from '@domain/markRanking';
import { getPlannedQuantity, listMarks } from '@domain/marks';
import { getRouteIdOn } from '@domain/routeHistory';
import {
  findHolidayOn,
  isPausedOn,
  isRunningOn,
  matchesPattern,
  type Schedule,
} from '@domain/schedule';
import { getTermsInForce, type TermsInForce } from '@domain/terms';
import { weakMapMemoize } from '@reduxjs/toolkit';

const MAX_MONTH_LENGTH = 31;
/** More than one, because a holiday can cover a cycle's only date. */
const LOOKBACK_CYCLE_COUNT = 3;

/** One way in which a stop differs from its previous scheduled date. */
export interface StopChange {
  /** `stopped` is the first scheduled date without a delivery, and `paused` is each later one. */
  kind: 'new' | 'resumed' | 'order' | 'quantity' | 'stopped' | 'paused';
  productId: string;
  /** Null for `stopped` and `paused`. */
  lineId: string | null;
  previousQty: number;
  quantity: number;
}

export interface ChangeScope {
  date: string;
  /** Undefined selects both shifts. */
  shift?: Shift;
  /** No stop is `new` on a route's first round, because all of them would be. */
  isFirstRound: boolean;
}

interface ScheduledDay extends TermsInForce {
  date: string;
}

/** A subscription with no scheduled date in this many days counts as new. */
function getLookbackDayCount({ pattern, intervalDays }: TermsInForce): number {
  const cycleLength = pattern === 'monthly' ? MAX_MONTH_LENGTH : (intervalDays ?? 1);
  return Math.max(MAX_MONTH_LENGTH, cycleLength * LOOKBACK_CYCLE_COUNT);
}

/** Every subscription of a round asks for the same few dates. */
const addDaysCached = weakMapMemoize(addDays);

/** Yields the dates before `date` on which `schedule` may have been due, latest first. */
function* iterateEarlierDates(schedule: Schedule, date: string): Generator<string> {
  const terms = getTermsInForce(schedule, date);
  let endDate = date;
  if (terms.pattern === 'issue') {
    yield* schedule.issues
      .map((issue) => issue.deliveryDate)
      .filter((issueDate) => issueDate >= terms.patternStartDate && issueDate < date)
      .sort()
      .reverse();
    endDate = terms.patternStartDate;
  }
  const lookbackDayCount = getLookbackDayCount(terms);
  for (let dayCount = 1; dayCount <= lookbackDayCount; dayCount += 1)
    yield addDaysCached(endDate, -dayCount);
}

/** Skips holidays and the pattern's off days, so that neither makes the next date a change. */
function findPreviousDay(schedule: Schedule, date: string): ScheduledDay | undefined {
  for (const previousDate of iterateEarlierDates(schedule, date)) {
    if (previousDate < schedule.subscription.startDate) break;
    const terms = getTermsInForce(schedule, previousDate);
    if (
      matchesPattern(terms, previousDate, schedule.issues) &&
      !findHolidayOn(schedule, previousDate)
    )
      return { ...terms, date: previousDate };
  }
  return undefined;
}

function isSameRoundAndProduct({ customer }: Schedule, day: ScheduledDay, line: Delivery): boolean {
  return (
    day.productId === line.productId &&
    day.shift === line.shift &&
    getRouteIdOn(customer, day.date) === getRouteIdOn(customer, line.date)
  );
}

/** Leaves out a quantity that the member who marked `line` set that day, as +Extra at the door does. */
function getOrderedQuantity(line: Delivery): number {
  const wasOrdered =
    line.status === 'pending' ||
    listMarks(line)
      .filter(isQuantityOnly)
      .some(
        ({ markedBy, markedAt }) =>
          markedBy !== line.markedBy || getBusinessDate(markedAt) < line.date,
      );
  return wasOrdered ? getPlannedQuantity(line) : line.expectedQty;
}

/** `schedule` is undefined for a one-off order. */
function findLineChange(
  line: Delivery,
  schedule: Schedule | undefined,
  isFirstRound: boolean,
): StopChange | null {
  // A sale at the door leaves nothing to deliver.
  if (!schedule && line.saleId && line.status !== 'pending') return null;
  const quantity = getPlannedQuantity(line);
  const fields = { productId: line.productId, lineId: line.id, quantity };
  if (!schedule) return { ...fields, kind: 'order', previousQty: line.expectedQty };

  const previous = findPreviousDay(schedule, line.date);
  const isRecurring = previous !== undefined && isSameRoundAndProduct(schedule, previous, line);
  const previousQty = isRecurring ? previous.quantity : line.expectedQty;
  if (!isRecurring && !isFirstRound) return { ...fields, kind: 'new', previousQty };
  if (isRecurring && isPausedOn(schedule, previous.date))
    return { ...fields, kind: 'resumed', previousQty };
  const isUnchanged = [quantity, getOrderedQuantity(line)].includes(previousQty);
  return isUnchanged ? null : { ...fields, kind: 'quantity', previousQty };
}

/** Returns what `schedule` would usually deliver, as a change for a stop that lacks that product. */
function findOmission(schedule: Schedule, { date, shift }: ChangeScope): StopChange | null {
  if (findHolidayOn(schedule, date)) return null;
  const isInRound = (terms: TermsInForce): boolean =>
    matchesPattern(terms, date, schedule.issues) && (!shift || terms.shift === shift);
  const createOmission = (kind: StopChange['kind'], terms: TermsInForce): StopChange => ({
    kind,
    productId: terms.productId,
    lineId: null,
    previousQty: terms.quantity,
    quantity: 0,
  });

  const previous = findPreviousDay(schedule, date);
  const wasDue =
    previous && isRunningOn(schedule, previous.date) && !isPausedOn(schedule, previous.date);
  if (wasDue && isInRound(previous)) return createOmission('stopped', previous);
  const terms = getTermsInForce(schedule, date);
  const isPaused = isRunningOn(schedule, date) && isPausedOn(schedule, date);
  return isPaused && isInRound(terms) ? createOmission('paused', terms) : null;
}

/** `schedules` are one customer's, and `lines` are that customer's lines within `scope`. */
export function listStopChanges(
  schedules: readonly Schedule[],
  lines: readonly Delivery[],
  scope: ChangeScope,
): StopChange[] {
  const lineChanges = lines.flatMap((line) => {
    const schedule = schedules.find(({ subscription }) => subscription.id === line.subscriptionId);
    return findLineChange(line, schedule, scope.isFirstRound) ?? [];
  });
  const omissions = schedules
    .flatMap((schedule) => findOmission(schedule, scope) ?? [])
    .filter(({ productId }) => !lines.some((line) => line.productId === productId));
  return [...lineChanges, ...omissions];
}

/** A pause counts on its first date only, so that a long one does not hide the day's changes. */
export function isChangedStop({ changes }: { changes: readonly StopChange[] }): boolean {
  return changes.some(({ kind }) => kind !== 'paused');
}
