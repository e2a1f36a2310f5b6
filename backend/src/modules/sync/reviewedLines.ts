import { groupBy } from '../../domain/collections.ts';
import {
  getMarkOrigin,
  type Delivery,
  type DeliveryLinePayload,
  type DeliveryPayload,
  type SentMark,
} from '../../domain/delivery.ts';
import { createPendingLine } from '../../domain/deliveryLines.ts';
import { getSubstituteLineId } from '../../domain/derivedIds.ts';
import { applyLineChange, getLineId, listMarks, showsSameMark } from '../../domain/marks.ts';
import { countIssuedContainers } from '../../domain/returnableTxn.ts';
import {
  previewCorrection,
  type AdjustedLine,
  type AdjustmentPreview,
  type LineKey,
} from '../rounds/index.ts';
import type { ReviewGroup } from './reviewGroups.ts';
import type { ReviewItemRecord } from './reviewRepository.ts';

export type AdjustedLineLookup = (key: LineKey) => AdjustedLine;

/** What accepting a review item does to one delivery line. */
export interface ReviewedLine {
  current: AdjustedLine;
  /** The line as the sender's marks alone leave it. */
  recorded: Delivery;
  status: Delivery['status'];
  correction: AdjustmentPreview & Pick<Delivery, 'returnedCount'> & { markedAt: Date };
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
    markedAt,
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

function applySteps(line: Delivery, steps: readonly LineStep[]): Delivery {
  const rules = { getPricePaise: () => null };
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

/** Applies the same rules as to marks that arrive in time. */
export function planReviewedLines(
  group: ReviewGroup,
  getAdjustedLine: AdjustedLineLookup,
): ReviewedLine[] {
  const allSteps = listAcceptedMarks(group, getAdjustedLine).flatMap((sent) =>
    // A mark is added once, and the last of a payload's entries for one line is the one that counts.
    [
      ...new Map(
        sent.payload.lines.map((change) => [getLineId(change, sent.payload.date), change]),
      ).values(),
    ].map((change) => ({ key: toLineKey(sent.payload, change), change, sent })),
  );
  return [...groupBy(allSteps, (step) => step.key.id).values()].flatMap((steps) => {
    const { key } = steps[0];
    const current = getAdjustedLine(key);
    const recorded = applySteps(createPendingLine(current), steps);
    const marked = keepAssumedEmpties(current, applySteps(current, steps));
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
