import type { Delivery, DeliveryLinePayload } from '../../domain/delivery.ts';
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

export function listLineKeys({ change }: ReviewItemRecord): LineKey[] {
  if (change.entity !== 'delivery') return [];
  return change.payload.lines.map((line) => toLineKey(change.payload, line));
}

/** Applies the same conflict rule as a mark that arrives in time. */
export function planReviewedLines(
  { change, memberId }: ReviewItemRecord,
  getAdjustedLine: (key: LineKey) => AdjustedLine,
): ReviewedLine[] {
  if (change.entity !== 'delivery') return [];
  const { markSource, markedAt } = change.payload;
  const origin = { markSource, markedAt, markedBy: memberId };
  return change.payload.lines.map((line) => {
    const current = getAdjustedLine(toLineKey(change.payload, line));
    const { status, deliveredQty } = isChangeSuperseded(current, line.status, origin)
      ? current
      : applyLineChange(current, line, origin, current.unitPricePaise);
    const correction = {
      ...previewCorrection(current, deliveredQty),
      markedAt: new Date(markedAt),
    };
    return { current, status, correction };
  });
}
