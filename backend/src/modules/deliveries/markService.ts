import type { MemberRecord, MemberWriteContext, WriteContext } from '../../db/contexts.ts';
import type { ReviewReason } from '../../domain/billingEnums.ts';
import { applyLineChange, isChangeSuperseded, type MarkOrigin } from '../../domain/marks.ts';
import type { Payload } from '../../domain/payloads.ts';
import { isDateLocked } from '../../domain/periodLocks.ts';
import { resolveUnitPricePaise } from '../../domain/prices.ts';
import type { Delivery } from '../../domain/rows.ts';
import { requirePermission } from '../../http/authorization.ts';
import { requireDateNotInFuture } from '../outbox/checks.ts';
import { findAccessLoss, type ItemOutcome } from '../outbox/outcomes.ts';
import { createReviewItems, type NewReviewItem } from '../reviews/intakeService.ts';
import { reconcileLine } from './lineRules.ts';
import { saveLineUpdates, type LineUpdate } from './lineUpdateService.ts';
import { isMark, loadMarkInputs, resolveLine, type MarkInputs } from './markResolution.ts';
import type { StopPolicy } from './repository.ts';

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
    const resolved = resolveLine(inputs, payload, change);
    const current = earlierUpdates?.get(resolved.id)?.line ?? resolved;
    if (isChangeSuperseded(current, change.status, origin)) continue;
    const pricePaise = resolveUnitPricePaise(inputs.prices, current);
    const changed = applyLineChange(current, change, origin, pricePaise);
    changedLinesById.set(changed.id, reconcileLine(changed, inputs));
  }
  return [...changedLinesById.values()];
}

function findReviewReason(
  member: MemberRecord,
  stop: StopPolicy,
  changedLines: readonly Delivery[],
): ReviewReason | null {
  const isLocked = changedLines.some((line) => isDateLocked(stop.lockedThroughDates, line.date));
  return findAccessLoss(member, stop.routeId) ?? (isLocked ? 'PERIOD_LOCKED' : null);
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
  const updatesById = new Map<string, LineUpdate>();
  const reviewItems: NewReviewItem[] = [];
  const outcomesByClientId = new Map<string, ItemOutcome>();

  for (const { clientId, payload: sentPayload } of items) {
    const payload = clampMarkedAt(sentPayload, context.now);
    const stop = inputs.getStop(payload.customerId);
    if (payload.lines.some(isMark)) requireDateNotInFuture(context, payload.date);
    const lines = computeChangedLines(inputs, payload, member.id, updatesById);
    const reason = findReviewReason(member, stop, lines);
    if (reason) {
      reviewItems.push({ memberId: member.id, reason, change: { entity: 'delivery', payload } });
    } else {
      for (const line of lines) {
        updatesById.set(line.id, { stored: inputs.storedLinesById.get(line.id), line, clientId });
      }
    }
    outcomesByClientId.set(clientId, reason ?? (lines.length > 0 ? 'applied' : 'superseded'));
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
