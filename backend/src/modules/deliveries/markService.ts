import type { MemberWriteContext, WriteContext } from '../../db/contexts.ts';
import {
  applyLineChange,
  getLineId,
  isChangeSuperseded,
  type MarkOrigin,
} from '../../domain/marks.ts';
import type { Payload } from '../../domain/payloads.ts';
import { resolveUnitPricePaise } from '../../domain/prices.ts';
import type { Delivery } from '../../domain/rows.ts';
import { requirePermission } from '../../http/authorization.ts';
import { requireDateNotInFuture } from '../outbox/checks.ts';
import { findAccessLoss, type ItemOutcome } from '../outbox/outcomes.ts';
import { createReviewItems, type NewReviewItem } from '../reviews/intakeService.ts';
import { isStopLocked, reconcileLine } from './lineRules.ts';
import { saveLineUpdates, type LineUpdate } from './lineUpdateService.ts';
import { isMark, loadMarkInputs, resolveLine, type MarkInputs } from './markResolution.ts';
import { listReviewedStops, type DatedStop } from './repository.ts';

export interface DeliveryItem {
  clientId: string;
  payload: Payload<'delivery'>;
}

/** A phone whose clock is ahead must not win over the marks that others make later. */
function clampMarkedAt(payload: Payload<'delivery'>, now: Date): Payload<'delivery'> {
  const markedAt = new Date(Math.min(Date.parse(payload.markedAt), now.getTime()));
  return { ...payload, markedAt: markedAt.toISOString() };
}

/**
 * Returns the lines as `payload` leaves them, without those where it is superseded.
 * `earlierUpdates` holds the unsaved results of the preceding items, by line id.
 */
function computeChangedLines(
  inputs: MarkInputs,
  payload: Payload<'delivery'>,
  markedBy: string,
  earlierUpdates?: ReadonlyMap<string, LineUpdate>,
): Delivery[] {
  const origin: MarkOrigin = {
    markSource: payload.markSource,
    markedAt: payload.markedAt,
    markedBy,
  };
  const changedLinesById = new Map<string, Delivery>();
  for (const change of payload.lines) {
    const id = getLineId(change, payload.date);
    const existingLine = earlierUpdates?.get(id)?.line ?? inputs.storedLinesById.get(id);
    const current = resolveLine(inputs, payload, change, existingLine);
    if (isChangeSuperseded(current, change.status, origin)) continue;
    const pricePaise = resolveUnitPricePaise(inputs.prices, current);
    const changed = applyLineChange(current, change, origin, pricePaise);
    changedLinesById.set(id, reconcileLine(changed, inputs));
  }
  return [...changedLinesById.values()];
}

function changesDeliveredQuantity({ storedLinesById }: MarkInputs, line: Delivery): boolean {
  return line.deliveredQty !== (storedLinesById.get(line.id)?.deliveredQty ?? 0);
}

function classifyChange(
  inputs: MarkInputs,
  { customerId, date }: Payload<'delivery'>,
  changedLines: readonly Delivery[],
  reviewedStops: readonly DatedStop[],
): ItemOutcome {
  if (changedLines.length === 0) return 'superseded';
  if (!isStopLocked(inputs.getStop, { customerId, date })) return 'applied';
  // A late mark that agrees with the invoice matters only if it corrects an earlier late mark.
  const needsReview =
    changedLines.some((line) => changesDeliveredQuantity(inputs, line)) ||
    reviewedStops.some((stop) => stop.customerId === customerId && stop.date === date);
  return needsReview ? 'PERIOD_LOCKED' : 'superseded';
}

/** Applies the items in order in memory, then writes the result with set-based statements. */
export async function applyDeliveryItems(
  context: MemberWriteContext,
  items: readonly DeliveryItem[],
): Promise<Map<string, ItemOutcome>> {
  const { member } = context;
  requirePermission(member, 'mark_deliveries');
  const payloads = items.map((item) => item.payload);
  const inputs = await loadMarkInputs(context, payloads);
  const lockedStops = payloads.filter((payload) => isStopLocked(inputs.getStop, payload));
  const reviewedStops = await listReviewedStops(context, lockedStops);
  const updatesById = new Map<string, LineUpdate>();
  const reviewItems: NewReviewItem[] = [];
  const outcomesByClientId = new Map<string, ItemOutcome>();

  for (const { clientId, payload: sentPayload } of items) {
    const payload = clampMarkedAt(sentPayload, context.now);
    const stop = inputs.getStop(payload.customerId);
    if (payload.lines.some(isMark)) requireDateNotInFuture(context, payload.date);
    const lines = computeChangedLines(inputs, payload, member.id, updatesById);
    const outcome =
      findAccessLoss(member, stop.routeId) ?? classifyChange(inputs, payload, lines, reviewedStops);
    if (outcome === 'applied') {
      for (const line of lines) {
        updatesById.set(line.id, { stored: inputs.storedLinesById.get(line.id), line, clientId });
      }
    } else if (outcome !== 'superseded') {
      const change = { entity: 'delivery', payload } as const;
      reviewItems.push({ memberId: member.id, reason: outcome, change });
      reviewedStops.push(payload);
    }
    outcomesByClientId.set(clientId, outcome);
  }

  await saveLineUpdates(context, [...updatesById.values()]);
  await createReviewItems(context, reviewItems);
  return outcomesByClientId;
}

/** Applies a payload from Needs review. The caller has checked that its date is not locked. */
export async function applyAcceptedMark(
  context: WriteContext,
  payload: Payload<'delivery'>,
  markedBy: string,
): Promise<void> {
  const inputs = await loadMarkInputs(context, [payload]);
  const updates = computeChangedLines(inputs, payload, markedBy).map((line) => ({
    stored: inputs.storedLinesById.get(line.id),
    line,
  }));
  await saveLineUpdates(context, updates);
}
