import { groupBy } from '../../domain/collections.ts';
import {
  getMarkOrigin,
  type Delivery,
  type DeliveryLinePayload,
  type DeliveryPayload,
  type SentMark,
} from '../../domain/delivery.ts';
import { listQuantityChanges, movesGoods } from '../../domain/deliveryEffects.ts';
import { createPendingLine, isCancelledLine } from '../../domain/deliveryLines.ts';
import { getSubstituteLineId } from '../../domain/derivedIds.ts';
import {
  applyLineChange,
  ASSUMED_MARK_ID,
  getLineId,
  getPlannedQuantity,
  listMarks,
  setAssumed,
  showsSameMark,
} from '../../domain/marks.ts';
import { countIssuedContainers } from '../../domain/returnableTxn.ts';
import {
  listNewDisputes,
  previewCorrection,
  type AdjustedLine,
  type AdjustmentPreview,
  type DisputeItem,
  type LineKey,
} from '../rounds/index.ts';
import { isLockedMark, type ReviewGroup } from './reviewGroups.ts';
import type { ReviewItemRecord } from './reviewRepository.ts';

export type AdjustedLineLookup = (key: LineKey) => AdjustedLine;

/** What accepting a review item does to one delivery line. */
export interface ReviewedLine {
  current: AdjustedLine;
  /** The line as the sender's marks alone leave it. */
  recorded: Delivery;
  status: Delivery['status'];
  correction: AdjustmentPreview & Pick<Delivery, 'returnedCount'> & { markedAt: Date };
  /** False if accepting leaves the line as it shows now. */
  isChanged: boolean;
  /** Raised by the item's marks that lose. */
  newDisputes: DisputeItem[];
}

function toLineKey(
  { customerId, date, markedAt }: DeliveryPayload,
  line: DeliveryLinePayload,
): LineKey {
  const { productId, subscriptionId, shift, salePricePaise } = line;
  return {
    id: getLineId(line, date),
    customerId,
    productId,
    subscriptionId,
    date,
    shift,
    // An order or an Undo leaves at most an assumed day, which takes the date's current price.
    markedAt: line.status === 'delivered' || line.status === 'skipped' ? markedAt : undefined,
    orderedQty: subscriptionId === null ? line.expectedQty : undefined,
    salePricePaise,
  };
}

/** A billed line keeps its product, so a late mark of another product corrects a line of its own. */
function toSubstituteKey(key: LineKey): LineKey {
  return { ...key, id: getSubstituteLineId(key.id, key.productId), subscriptionId: null };
}

export function listLineKeys({ change }: ReviewItemRecord): LineKey[] {
  if (change.entity !== 'delivery') return [];
  const keys = change.payload.lines.map((line) => toLineKey(change.payload, line));
  return [...keys, ...keys.map(toSubstituteKey)];
}

/** A disputed mark is already on its line, so accepting it repeats it as a tap over all the others. */
function repeatAsTap(
  payload: DeliveryPayload,
  markId: string,
  getAdjustedLine: AdjustedLineLookup,
): DeliveryPayload {
  const getCurrentLine = (line: DeliveryLinePayload): Delivery =>
    getAdjustedLine(toLineKey(payload, line));
  const marks = [payload, ...payload.lines.map(getCurrentLine).flatMap(listMarks)];
  const latestTime = Math.max(...marks.map((mark) => Date.parse(mark.markedAt)));
  return {
    ...payload,
    markId,
    markSource: 'manual',
    markedAt: new Date(latestTime + 1).toISOString(),
    lines: payload.lines.map((line) => ({ ...line, seenMarkId: getCurrentLine(line).markId })),
  };
}

/** The marks that accepting the records applies, in order. */
export function listAcceptedMarks(
  records: readonly ReviewItemRecord[],
  getAdjustedLine: AdjustedLineLookup,
): SentMark[] {
  return records.flatMap(({ id, clientId, memberId, deliveryId, change }) => {
    if (change.entity !== 'delivery') return [];
    const payload = deliveryId ? repeatAsTap(change.payload, id, getAdjustedLine) : change.payload;
    return { markId: payload.markId ?? clientId ?? id, memberId, payload };
  });
}

interface LineStep {
  key: LineKey;
  change: DeliveryLinePayload;
  sent: SentMark;
}

function applySteps(line: Delivery, steps: readonly LineStep[], isStopped = false): Delivery {
  const rules = { getPricePaise: () => null, isStopped };
  return steps.reduce(
    (result, { change, sent }) => applyLineChange(result, change, getMarkOrigin(sent), rules),
    line,
  );
}

/** A new quantity for an assumed line keeps its empties, up to the number that it now gives. */
function keepAssumedEmpties({ returnedCount }: Delivery, marked: Delivery): Delivery {
  if (marked.markSource !== 'assumed' || marked.returnedCount !== null || returnedCount === null)
    return marked;
  return {
    ...marked,
    returnedCount: Math.min(returnedCount, countIssuedContainers(marked.deliveredQty)),
  };
}

function assumeUnmarkedLine(current: AdjustedLine, marked: Delivery): Delivery {
  const isUnmarked = marked.status === 'pending' && !isCancelledLine(marked);
  const isAssumed = current.isAssumedDay && !marked.withdrawnMarkIds?.includes(ASSUMED_MARK_ID);
  return isUnmarked && isAssumed ? setAssumed(marked, current) : marked;
}

function isMarkedByPerson({ status, markSource }: Delivery): boolean {
  return status !== 'pending' && markSource !== 'assumed';
}

/** A locked line takes only a correction. Any other also takes a mark, a quantity or an order. */
function isLineChanged(current: AdjustedLine, marked: Delivery, isLocked: boolean): boolean {
  if (isLocked)
    return !showsSameMark(current, marked) && listQuantityChanges(current, marked).some(movesGoods);
  if (!current.stored && current.subscriptionId === null) return !isCancelledLine(marked);
  if (current.stored && current.stored.salePricePaise !== current.salePricePaise) return true;
  // After a void, the edit behind a late stop has stopped the line itself.
  const isBulkSkip = marked.status === 'skipped' && marked.markSource === 'bulk';
  if (isBulkSkip && isCancelledLine(current)) return false;
  if (isMarkedByPerson(current) || isMarkedByPerson(marked)) return !showsSameMark(current, marked);
  return (
    current.status !== marked.status ||
    isCancelledLine(current) !== isCancelledLine(marked) ||
    getPlannedQuantity(current) !== getPlannedQuantity(marked) ||
    current.returnedCount !== marked.returnedCount
  );
}

/** Applies the same rules as to marks that arrive in time. */
export function planReviewedLines(
  group: ReviewGroup,
  getAdjustedLine: AdjustedLineLookup,
): ReviewedLine[] {
  const isLocked = isLockedMark(group[0]);
  const allSteps = listAcceptedMarks(group, getAdjustedLine).flatMap((sent) =>
    // A mark is added once, and the last of a payload's entries for one line is the one that counts.
    [
      ...new Map(
        sent.payload.lines.map((change) => [getLineId(change, sent.payload.date), change]),
      ).values(),
    ].map((change) => ({ key: toLineKey(sent.payload, change), change, sent })),
  );
  return [...groupBy(allSteps, (step) => step.key.id).values()].flatMap((steps) => {
    const key = {
      ...steps[0].key,
      markedAt: steps.find((step) => step.key.markedAt)?.key.markedAt,
    };
    const current = getAdjustedLine(key);
    const recorded = applySteps(createPendingLine(current), steps);
    const isStopped = isLocked && isCancelledLine(current);
    const applied = applySteps(current, steps, isStopped);
    const marked = keepAssumedEmpties(current, assumeUnmarkedLine(current, applied));
    const isChanged = isLineChanged(current, marked, isLocked);
    const newDisputes = listNewDisputes(current, marked).filter(({ change: { payload } }) =>
      steps.some(({ sent }) => 'markId' in payload && payload.markId === sent.markId),
    );
    const markedAt = new Date(
      Math.max(...steps.map(({ sent }) => Date.parse(sent.payload.markedAt))),
    );

    function buildReviewedLine(
      line: AdjustedLine,
      {
        status,
        deliveredQty,
        returnedCount,
      }: Pick<Delivery, 'status' | 'deliveredQty' | 'returnedCount'>,
    ): ReviewedLine {
      return {
        current: line,
        recorded,
        status,
        isChanged,
        newDisputes,
        correction: {
          ...previewCorrection(line, deliveredQty),
          returnedCount: status === 'pending' ? null : returnedCount,
          markedAt,
        },
      };
    }

    if (showsSameMark(current, marked)) return buildReviewedLine(current, current);
    if (marked.productId === current.productId) return buildReviewedLine(current, marked);
    const replaced = { status: 'skipped', deliveredQty: 0, returnedCount: null } as const;
    return [
      { ...buildReviewedLine(current, replaced), recorded: { ...current, ...replaced } },
      buildReviewedLine(
        getAdjustedLine(toSubstituteKey({ ...key, productId: marked.productId })),
        marked,
      ),
    ];
  });
}
