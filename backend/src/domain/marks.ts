import { NIL as NIL_UUID } from 'uuid';
import { getBusinessDate } from './dates.ts';
import type { Delivery, DeliveryLinePayload } from './delivery.ts';
import { isCancelledLine, replaceProduct } from './deliveryLines.ts';
import { getDeliveryId } from './derivedIds.ts';
import {
  compareMarkTimes,
  isBulkDelivery,
  isQuantityOnly,
  rankMarks,
  type Mark,
} from './markRanking.ts';
import { addQuantities, MAX_LINE_QUANTITY } from './quantities.ts';

/** An Undo names this id to withdraw the assumed mark, which is derived and has none of its own. */
export const ASSUMED_MARK_ID: string = NIL_UUID;
export const MAX_MARKS_PER_LINE = 20;
const MARK_CONTENT_KEYS = [
  'markedBy',
  'markedAt',
  'markSource',
  'status',
  'productId',
  'shift',
  'expectedQty',
  'extraQty',
  'skipReason',
] as const;
const UNKNOWN_TIME = new Date(0).toISOString();

export type MarkOrigin = Pick<Mark, 'id' | 'markSource' | 'markedAt' | 'markedBy'>;

export type LineChange = Pick<DeliveryLinePayload, 'expectedQty' | 'extraQty' | 'skipReason'> &
  Partial<
    Pick<
      DeliveryLinePayload,
      'status' | 'productId' | 'shift' | 'returnedCount' | 'seenMarkId' | 'withdrawnMarkIds'
    >
  >;

export interface MarkRules {
  /** The price that a delivered mark copies. Edits keep it, and a pending line has none. */
  getPricePaise: (line: Delivery, markedAt: string) => number | null;
  /** True if the schedule has nothing due on the line. */
  isStopped?: boolean;
}

export function getLineId(
  line: Pick<DeliveryLinePayload, 'id' | 'subscriptionId'>,
  date: string,
): string {
  return line.subscriptionId === null ? line.id : getDeliveryId(line.subscriptionId, date);
}

/** Expected plus extra, within the limits of a line. */
export function getPlannedQuantity(line: Pick<Delivery, 'expectedQty' | 'extraQty'>): number {
  return Math.min(MAX_LINE_QUANTITY, Math.max(0, addQuantities(line.expectedQty, line.extraQty)));
}

/** Returns the marks that stand on the line. One that was stored without an id takes the line's. */
export function listMarks(line: Delivery): Mark[] {
  if (line.marks) return line.marks;
  const isMarked = line.status !== 'pending' && line.markSource !== 'assumed';
  if (!isMarked && line.extraQty === 0) return [];
  const { productId, shift, expectedQty, extraQty, skipReason, status, markedBy } = line;
  const fields = {
    id: line.markId ?? line.id,
    productId,
    shift,
    expectedQty,
    extraQty,
    returnedCount: isMarked ? (line.returnedCount ?? undefined) : undefined,
    skipReason,
    seenMarkId: null,
  };
  const markSource = line.markSource === 'bulk' ? 'bulk' : 'manual';
  return [
    isMarked
      ? { ...fields, status, markSource, markedBy, markedAt: line.markedAt ?? UNKNOWN_TIME }
      : {
          ...fields,
          status: 'pending',
          markSource: 'manual',
          markedBy: null,
          markedAt: UNKNOWN_TIME,
        },
  ];
}

/** The empties that a person set on a line that nobody has marked. */
export function getPlannedReturnedCount({ marks, date }: Delivery): number | null {
  return rankMarks(marks ?? [], date).find(isQuantityOnly)?.returnedCount ?? null;
}

function setPending(
  line: Delivery,
  {
    expectedQty,
    extraQty,
    returnedCount,
  }: Pick<Mark, 'expectedQty' | 'extraQty' | 'returnedCount'>,
): Delivery {
  return {
    ...line,
    status: 'pending',
    expectedQty,
    extraQty,
    requestedQty: extraQty === 0 ? null : getPlannedQuantity({ expectedQty, extraQty }),
    deliveredQty: 0,
    returnedCount: returnedCount ?? null,
    skipReason: null,
    unitPricePaise: null,
    markSource: null,
    markedBy: null,
    markedAt: null,
  };
}

function setMarked(stored: Delivery, mark: Mark, { getPricePaise }: MarkRules): Delivery {
  const { id: markId, status, shift, skipReason, markSource, markedBy, markedAt } = mark;
  const line = replaceProduct(stored, mark.productId);
  const isDelivered = status === 'delivered';
  return {
    ...setPending(line, mark),
    markId,
    status,
    shift,
    skipReason,
    markSource,
    markedBy,
    markedAt,
    deliveredQty: isDelivered ? getPlannedQuantity(mark) : 0,
    unitPricePaise:
      line.unitPricePaise ??
      (isDelivered ? (line.salePricePaise ?? getPricePaise(line, markedAt)) : null),
  };
}

export function setAssumed(
  line: Delivery,
  { markedAt, unitPricePaise }: Pick<Delivery, 'markedAt' | 'unitPricePaise'>,
): Delivery {
  const deliveredQty = getPlannedQuantity(line);
  return {
    ...line,
    status: 'delivered',
    markSource: 'assumed',
    markedBy: null,
    markedAt,
    deliveredQty,
    unitPricePaise: line.salePricePaise ?? unitPricePaise,
  };
}

function isOrderCancelled(line: Delivery, marks: readonly Mark[]): boolean {
  return line.subscriptionId === null && [line, ...marks].some(isCancelledLine);
}

/** Returns the line as `marks` leave it. It is pending if none of them counts. */
export function resolveMarks(stored: Delivery, marks: Mark[], rules: MarkRules): Delivery {
  const isStopped = rules.isStopped || isOrderCancelled(stored, marks);
  const rankedMarks = rankMarks(marks, stored.date);
  const best = rankedMarks.find((mark) => !(isStopped && isBulkDelivery(mark)));
  if (best && !isQuantityOnly(best)) {
    const fitsInRow = marks.length === 1 && best.seenMarkId === null;
    return { ...setMarked(stored, best, rules), marks: fitsInRow ? null : marks };
  }
  const line = setPending(stored, best ?? { expectedQty: stored.expectedQty, extraQty: 0 });
  return {
    ...line,
    ...(isStopped && { expectedQty: 0, extraQty: line.requestedQty ?? 0 }),
    markId: best?.id ?? null,
    marks: marks.length === 0 ? null : marks,
  };
}

function createMark(line: Delivery, change: LineChange, origin: MarkOrigin): Mark {
  const {
    status = 'pending',
    productId = line.productId,
    shift = line.shift,
    expectedQty,
    extraQty,
  } = change;
  const markSource = status === 'pending' ? 'manual' : origin.markSource;
  // Without `seenMarkId`, the later arrival wins a tie.
  const {
    seenMarkId = rankMarks(listMarks(line), line.date).find(
      (mark) => compareMarkTimes(mark, origin) === 0,
    )?.id,
  } = change;
  // Adding properties after a spread of `origin` is several times slower in V8.
  return {
    id: origin.id,
    markedAt: origin.markedAt,
    markedBy: origin.markedBy,
    status,
    productId,
    shift,
    expectedQty,
    extraQty,
    returnedCount: status === 'skipped' ? undefined : change.returnedCount,
    skipReason: status === 'skipped' ? (change.skipReason ?? 'other') : null,
    markSource,
    seenMarkId: markSource === 'manual' ? (seenMarkId ?? null) : null,
  };
}

function withdrawMarks(line: Delivery, markIds: readonly string[], rules: MarkRules): Delivery {
  const withdrawnIds = [...new Set([...(line.withdrawnMarkIds ?? []), ...markIds])].sort();
  const marks = listMarks(line).filter(({ id }) => !markIds.includes(id));
  return {
    ...resolveMarks(line, marks, rules),
    withdrawnMarkIds: withdrawnIds.length > 0 ? withdrawnIds : null,
  };
}

function addMark(line: Delivery, mark: Mark, rules: MarkRules): Delivery {
  const storedMarks = listMarks(line);
  const knownIds = [...storedMarks.map(({ id }) => id), ...(line.withdrawnMarkIds ?? [])];
  if (knownIds.includes(mark.id)) return line;
  // Each press of a stepper sends a quantity, and withdraws the previous one to save space.
  const previousStep = storedMarks.find(
    (seen) =>
      seen.id === mark.seenMarkId &&
      seen.markedBy === mark.markedBy &&
      [seen, mark].every(isQuantityOnly),
  );
  const base = previousStep ? withdrawMarks(line, [previousStep.id], rules) : line;
  const marks = [
    ...storedMarks.filter((stored) => stored !== previousStep),
    previousStep ? { ...mark, seenMarkId: previousStep.seenMarkId } : mark,
  ].sort((first, second) => compareMarkTimes(first, second) || (first.id < second.id ? -1 : 1));

  const resolved = resolveMarks(base, marks.slice(-MAX_MARKS_PER_LINE), rules);
  const staysAssumed =
    line.markSource === 'assumed' && resolved.status === 'pending' && !isCancelledLine(resolved);
  return staysAssumed ? setAssumed(resolved, line) : resolved;
}

/** An Undo without ids withdraws its sender's earlier marks, or else everyone's, and sets its quantity. */
function applyUnnamedUndo(
  stored: Delivery,
  change: LineChange,
  origin: MarkOrigin,
  rules: MarkRules,
): Delivery {
  const marks = listMarks(stored).filter(
    (mark) =>
      !isQuantityOnly(mark) && (mark.markSource === 'bulk' || compareMarkTimes(mark, origin) <= 0),
  );
  const ownMarks = marks.filter((mark) => mark.markedBy === origin.markedBy);
  const markIds = (ownMarks.length > 0 ? ownMarks : marks).map((mark) => mark.id);
  if (getBusinessDate(origin.markedAt) > stored.date) markIds.push(ASSUMED_MARK_ID);

  const line = withdrawMarks(stored, markIds, rules);
  const setsQuantity =
    line.status === 'pending' &&
    !rules.isStopped &&
    getPlannedQuantity(change) !== getPlannedQuantity(line);
  return setsQuantity ? addMark(line, createMark(line, change, origin), rules) : line;
}

/** Adds a mark or a quantity to the line, or withdraws marks. Returns `line` itself for a repeated mark. */
export function applyLineChange(
  line: Delivery,
  change: LineChange,
  origin: MarkOrigin,
  rules: MarkRules,
): Delivery {
  if (change.status === 'pending') {
    return change.withdrawnMarkIds
      ? withdrawMarks(line, change.withdrawnMarkIds, rules)
      : applyUnnamedUndo(line, change, origin, rules);
  }
  const mark = createMark(line, change, origin);
  // A payload without ids gets another `markId` when it is retried under a new `clientId`.
  const isRetry =
    change.seenMarkId === undefined &&
    line.returnedCount === (mark.returnedCount ?? null) &&
    MARK_CONTENT_KEYS.every((key) => line[key] === mark[key]);
  return isRetry ? line : addMark(line, mark, rules);
}

export function showsSameMark(first: Delivery, second: Delivery): boolean {
  return first.markId === second.markId && first.status === second.status;
}
