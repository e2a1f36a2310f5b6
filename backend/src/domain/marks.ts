import type { Delivery, DeliveryLinePayload } from './delivery.ts';
import { getDeliveryId } from './derivedIds.ts';
import type { DeliveryLineStatus, MarkSource } from './enums.ts';
import { addQuantities, MAX_LINE_QUANTITY } from './quantities.ts';

export interface MarkOrigin {
  markSource: MarkSource;
  /** An ISO 8601 timestamp. */
  markedAt: string;
  markedBy: string | null;
}

export type LineChange = Pick<
  DeliveryLinePayload,
  'status' | 'expectedQty' | 'extraQty' | 'skipReason'
>;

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

/** Decides whether the stored line wins over an incoming change with `status` and `origin`. */
export function isChangeSuperseded(
  stored: Pick<Delivery, 'status' | 'markSource' | 'markedAt'>,
  status: DeliveryLineStatus | undefined,
  origin: MarkOrigin,
): boolean {
  const isMarked = stored.status !== 'pending';
  // The person at the door did not see this extra, so it was not handed over and is not billed.
  if (status === undefined) return isMarked && stored.markSource !== 'assumed';
  if (origin.markSource !== 'manual') return isMarked;
  return (
    stored.markSource === 'manual' &&
    stored.markedAt !== null &&
    Date.parse(stored.markedAt) > Date.parse(origin.markedAt)
  );
}

/**
 * Returns `stored` after a change that is not superseded. `priceInForcePaise` is the price on the
 * delivery's date: it is copied at the first delivered mark, kept by edits and cleared by Undo.
 */
export function applyLineChange(
  stored: Delivery,
  change: LineChange,
  origin: MarkOrigin,
  priceInForcePaise: number | null,
): Delivery {
  const status = change.status ?? stored.status;
  const { markSource, markedAt, markedBy } = change.status === undefined ? stored : origin;
  const unitPricePaiseByStatus = {
    pending: null,
    skipped: stored.unitPricePaise,
    delivered: stored.unitPricePaise ?? priceInForcePaise,
  };
  const plannedQty = getPlannedQuantity(change);
  const isRequested = change.extraQty !== 0 || plannedQty === stored.requestedQty;
  return {
    ...stored,
    status,
    expectedQty: change.expectedQty,
    extraQty: change.extraQty,
    requestedQty: isRequested ? plannedQty : null,
    deliveredQty: status === 'delivered' ? plannedQty : 0,
    skipReason: status === 'skipped' ? (change.skipReason ?? 'other') : null,
    unitPricePaise: unitPricePaiseByStatus[status],
    markSource,
    markedAt,
    markedBy,
  };
}
