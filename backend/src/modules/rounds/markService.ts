import type { MemberRecord, MemberWriteContext, WriteContext } from '../../db/contexts.ts';
import {
  planLineChanges,
  setsSalePrice,
  type Delivery,
  type DeliveryPayload,
  type SentMark,
} from '../../domain/delivery.ts';
import { listQuantityChanges } from '../../domain/deliveryEffects.ts';
import type { ReviewReason } from '../../domain/enums.ts';
import { listDisputes } from '../../domain/markRanking.ts';
import { getLineId } from '../../domain/marks.ts';
import {
  canAccessRoute,
  hasPermission,
  requirePermission,
  requireRouteAccess,
} from '../../domain/permissions.ts';
import { countIssuedContainers } from '../../domain/returnableTxn.ts';
import { getRouteIdOn } from '../../domain/routeHistory.ts';
import { listReviewedStops, type DatedStop, type StopPolicy } from './deliveryRepository.ts';
import { agreesWithBill, ignoreLateEdits, keepsShownMark } from './lateMarks.ts';
import { isStopLocked, reconcileLine } from './lineRules.ts';
import { saveLineUpdates, type LineUpdate } from './lineUpdateService.ts';
import { loadMarkInputs, type MarkInputs } from './markInputs.ts';
import { holdItems, restoreFormerAccess, type HeldItem, type ItemOutcome } from './reviewIntake.ts';

export interface DeliveryItem {
  clientId: string;
  payload: DeliveryPayload;
}

/** A phone whose clock is ahead must not win over the marks that others make later. */
export function clampMarkedAt(payload: DeliveryPayload, now: Date): DeliveryPayload {
  const markedAt = new Date(Math.min(Date.parse(payload.markedAt), now.getTime()));
  return { ...payload, markedAt: markedAt.toISOString() };
}

/** Throws if the stop was never in the member's scope, or they could never set a rate. */
function findAccessLoss(
  member: MemberRecord,
  stop: StopPolicy,
  payload: DeliveryPayload,
): ReviewReason | null {
  const formerAccess = restoreFormerAccess(member, stop);
  requireRouteAccess(formerAccess, stop.routeId);
  if (setsSalePrice(payload)) requirePermission(formerAccess, 'manage_catalogue');
  if (member.status === 'removed') return 'MEMBER_REMOVED';
  if (!hasPermission(member, 'mark_deliveries')) return 'FORBIDDEN';
  if (setsSalePrice(payload) && !hasPermission(member, 'manage_catalogue')) return 'FORBIDDEN';
  // A mark is in scope on the route that the customer has now, and on the one of its date.
  const routeIds = [stop.routeId, getRouteIdOn(stop, payload.date)];
  return routeIds.some((id) => canAccessRoute(member, id)) ? null : 'ROUTE_NOT_ASSIGNED';
}

/** For an item in Needs review, where refusing its order would block the stop's other marks. */
function allowInactiveOrders(inputs: MarkInputs): MarkInputs {
  return { ...inputs, allowsInactive: () => true };
}

/** `lines` are the locked lines that `sent` changes. */
function needsLateReview(
  inputs: MarkInputs,
  sent: SentMark,
  lines: readonly Delivery[],
  reviewedStops: readonly DatedStop[],
): boolean {
  const { customerId, date } = sent.payload;
  // A late mark that agrees with the invoice matters only if it corrects an earlier late mark.
  const isReviewed = reviewedStops.some(
    (stop) => stop.customerId === customerId && stop.date === date,
  );
  return !agreesWithBill(inputs, sent, lines) || (isReviewed && lines.length > 0);
}

/** Call before `lines` are stored in `inputs`. */
function classifyStoredMark(
  inputs: MarkInputs,
  sent: SentMark,
  lines: readonly Delivery[],
): ItemOutcome {
  const disputes = lines.flatMap(listDisputes);
  if (disputes.some(({ reason, mark }) => reason === 'DELIVERY_STOPPED' && mark.id === sent.markId))
    return 'DELIVERY_STOPPED';
  if (isStopLocked(inputs.getStop, sent.payload)) return 'superseded';
  const { date, markedAt } = sent.payload;
  const wasAlreadyShown = sent.payload.lines.some((change) => {
    const line = inputs.linesById.get(getLineId(change, date));
    return (
      line?.markedBy === sent.memberId &&
      line.markedAt === markedAt &&
      line.status === change.status
    );
  });
  const takesEffect = lines.some(
    (line) => line.status === 'pending' || !keepsShownMark(inputs, line),
  );
  return takesEffect || wasAlreadyShown ? 'applied' : 'superseded';
}

/** Stores the lines in `inputs`. A locked line keeps a mark that agrees with its bill, for a void. */
function stageLines(
  inputs: MarkInputs,
  lines: readonly Delivery[],
  clientId?: string,
): LineUpdate[] {
  return lines.map((changedLine) => {
    const isLocked = isStopLocked(inputs.getStop, changedLine);
    const line = isLocked ? changedLine : reconcileLine(changedLine, inputs);
    inputs.linesById.set(line.id, line);
    return {
      stored: inputs.storedLinesById.get(line.id),
      line,
      clientId,
      keepsAdjustments: isLocked,
    };
  });
}

function saveLastUpdates(
  context: WriteContext,
  { rows }: MarkInputs,
  updates: readonly LineUpdate[],
): Promise<void> {
  const updatesByLineId = new Map<string, LineUpdate>();
  for (const update of updates) {
    const { id } = update.line;
    updatesByLineId.set(id, { ...update, previous: updatesByLineId.get(id) });
  }
  return saveLineUpdates(context, [...updatesByLineId.values()], rows);
}

/** A past delivery also changes the empties of the assumed days from then on. */
function canLowerHeldCount({ rows, today }: MarkInputs, { stored, line }: LineUpdate): boolean {
  return listQuantityChanges(stored, line).some(
    ({ productId, previousQty, deliveredQty, returnedDifference }) =>
      (line.date < today ||
        countIssuedContainers(deliveredQty) - countIssuedContainers(previousQty) <
          returnedDifference) &&
      !rows.products.some(
        ({ id, returnableType }) => id === productId && returnableType === 'none',
      ),
  );
}

export interface DeliveryOutcomes {
  outcomesByClientId: Map<string, ItemOutcome>;
  /** The customers who have a return in review, or whose held count the items can have lowered. */
  unsettledCustomerIds: string[];
}

/** Applies the items in order in memory, then writes the result with set-based statements. */
export async function applyDeliveryItems(
  context: MemberWriteContext,
  items: readonly DeliveryItem[],
): Promise<DeliveryOutcomes> {
  const { member } = context;
  requirePermission(restoreFormerAccess(member), 'mark_deliveries');
  const payloads = items.map((item) => item.payload);
  const inputs = await loadMarkInputs(context, payloads);
  const lockedStops = payloads.filter((payload) => isStopLocked(inputs.getStop, payload));
  const reviewedStops = await listReviewedStops(context, lockedStops);
  const updates: LineUpdate[] = [];
  const heldItems: HeldItem[] = [];
  const outcomesByClientId = new Map<string, ItemOutcome>();

  for (const { clientId, payload } of items) {
    const { customerId } = payload;
    const sent = { markId: payload.markId ?? clientId, memberId: member.id, payload };
    const accessLoss = findAccessLoss(member, inputs.getStop(customerId), payload);
    const isLocked = isStopLocked(inputs.getStop, payload);
    const rows = isLocked ? ignoreLateEdits(inputs) : inputs;
    const lines = planLineChanges(
      accessLoss ? allowInactiveOrders(rows) : rows,
      sent,
      context.today,
    );
    const isLate = isLocked && needsLateReview(inputs, sent, lines, reviewedStops);
    const reason = accessLoss ?? (isLate ? 'PERIOD_LOCKED' : null);
    outcomesByClientId.set(clientId, reason ?? classifyStoredMark(inputs, sent, lines));
    if (reason) {
      heldItems.push({ clientId, customerId, reason, change: { entity: 'delivery', payload } });
      reviewedStops.push(payload);
    } else {
      updates.push(...stageLines(inputs, lines, clientId));
    }
  }

  await holdItems(context, heldItems);
  await saveLastUpdates(context, inputs, updates);
  const customerIds = payloads.map((payload) => payload.customerId);
  return {
    outcomesByClientId,
    unsettledCustomerIds: [
      ...customerIds.filter((id) => inputs.getStop(id).hasWaitingReturn),
      ...updates
        .filter((update) => canLowerHeldCount(inputs, update))
        .map(({ line }) => line.customerId),
    ],
  };
}

/** Applies marks from Needs review in order. Those on a locked date are checked, and not stored. */
export async function applyAcceptedMarks(
  context: WriteContext,
  marks: readonly SentMark[],
): Promise<void> {
  const inputs = await loadMarkInputs(
    context,
    marks.map((mark) => mark.payload),
  );
  const updates = marks.flatMap((sent) => {
    const lines = planLineChanges(allowInactiveOrders(inputs), sent, context.today);
    return isStopLocked(inputs.getStop, sent.payload) ? [] : stageLines(inputs, lines);
  });
  await saveLastUpdates(context, inputs, updates);
}
