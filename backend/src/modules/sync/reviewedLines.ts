import type { Delivery, DeliveryLinePayload } from '../../domain/delivery.ts';
import { getSubstituteLineId } from '../../domain/derivedIds.ts';
import type { Payload } from '../../domain/entities.ts';
import { applyLineChange, getLineId, isChangeSuperseded } from '../../domain/marks.ts';
import {
  previewCorrection,
  type AdjustedLine,
  type AdjustmentPreview,
  type LineKey,
} from '../rounds/index.ts';
import type { ReviewItemRecord } from './reviewRepository.ts';

/** What accepting a review item does to one delivery line. */
export interface ReviewedLine {
  current: AdjustedLine;
  status: Delivery['status'];
  correction: AdjustmentPreview & { markedAt: Date };
}

function toLineKey({ customerId, date }: Payload<'delivery'>, line: DeliveryLinePayload): LineKey {
  const { productId, subscriptionId } = line;
  return { id: getLineId(line, date), customerId, productId, subscriptionId, date };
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

/** Applies the same conflict rule as a mark that arrives in time. */
export function planReviewedLines(
  { change, memberId }: ReviewItemRecord,
  getAdjustedLine: (key: LineKey) => AdjustedLine,
): ReviewedLine[] {
  if (change.entity !== 'delivery') return [];
  const { markSource, markedAt } = change.payload;
  const origin = { markSource, markedAt, markedBy: memberId };

  function buildReviewedLine(
    current: AdjustedLine,
    { status, deliveredQty }: Pick<Delivery, 'status' | 'deliveredQty'>,
  ): ReviewedLine {
    const correction = {
      ...previewCorrection(current, deliveredQty),
      markedAt: new Date(markedAt),
    };
    return { current, status, correction };
  }

  return change.payload.lines.flatMap((line) => {
    const key = toLineKey(change.payload, line);
    const current = getAdjustedLine(key);
    if (isChangeSuperseded(current, line.status, origin))
      return buildReviewedLine(current, current);
    const marked = applyLineChange(current, line, origin, current.unitPricePaise);
    if (line.productId === current.productId) return buildReviewedLine(current, marked);
    return [
      buildReviewedLine(current, { status: 'skipped', deliveredQty: 0 }),
      buildReviewedLine(getAdjustedLine(toSubstituteKey(key)), marked),
    ];
  });
}
