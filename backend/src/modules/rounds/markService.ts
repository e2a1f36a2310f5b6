import type { MemberWriteContext, WriteContext } from '../../db/contexts.ts';
import {
  listQuantityChanges,
  planLineChanges,
  type Delivery,
  type DeliveryPayload,
} from '../../domain/delivery.ts';
import type { Payload } from '../../domain/entities.ts';
import { requirePermission } from '../../domain/permissions.ts';
import { getRouteIdOn } from '../../domain/routeHistory.ts';
import { listReviewedStops, type DatedStop } from './deliveryRepository.ts';
import { isStopLocked, reconcileLine } from './lineRules.ts';
import { saveLineUpdates, type LineUpdate } from './lineUpdateService.ts';
import { loadMarkInputs, type MarkInputs } from './markInputs.ts';
import {
  createReviewItems,
  findAccessLoss,
  type ItemOutcome,
  type NewReviewItem,
} from './reviewIntake.ts';

export interface DeliveryItem {
  clientId: string;
  payload: Payload<'delivery'>;
}

/** A phone whose clock is ahead must not win over the marks that others make later. */
function clampMarkedAt(payload: Payload<'delivery'>, now: Date): Payload<'delivery'> {
  const markedAt = new Date(Math.min(Date.parse(payload.markedAt), now.getTime()));
  return { ...payload, markedAt: markedAt.toISOString() };
}

function computeChangedLines(
  inputs: MarkInputs,
  payload: DeliveryPayload,
  markedBy: string,
): Delivery[] {
  return planLineChanges(inputs, payload, { markedBy, today: inputs.today }).map((line) =>
    reconcileLine(line, inputs),
  );
}

function changesDeliveredGoods({ storedLinesById }: MarkInputs, line: Delivery): boolean {
  return listQuantityChanges(storedLinesById.get(line.id), line).some(
    (change) => change.deliveredQty !== change.previousQty,
  );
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
    changedLines.some((line) => changesDeliveredGoods(inputs, line)) ||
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
    // A mark is in scope on the route that the customer has now, and on the one of its date.
    const routeIds = [stop.routeId, getRouteIdOn(stop, payload.date)];

    const lines = computeChangedLines(inputs, payload, member.id);
    const outcome =
      findAccessLoss(member, routeIds) ?? classifyChange(inputs, payload, lines, reviewedStops);
    if (outcome === 'applied') {
      for (const line of lines) {
        inputs.linesById.set(line.id, line);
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
