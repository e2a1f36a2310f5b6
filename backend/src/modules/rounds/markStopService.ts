import { v5 as createUuidV5 } from 'uuid';
import type { MemberWriteContext, ReadContext } from '../../db/contexts.ts';
import type { ReviewedChange } from '../../db/schema/index.ts';
import {
  deliveryPayloadSchema,
  type Delivery,
  type DeliveryPayload,
} from '../../domain/delivery.ts';
import { isBulkDelivery } from '../../domain/markRanking.ts';
import { listMarks, resolveMarks } from '../../domain/marks.ts';
import { getScheduledFields, type Schedule } from '../../domain/schedule.ts';
import { loadSchedules } from '../customers/index.ts';
import type { StoredDelivery } from './deliveryRepository.ts';
import { indexSchedules } from './lineRules.ts';
import { saveLineUpdates } from './lineUpdateService.ts';
import { listBulkLines, listNewlyBilledLines } from './markStopRepository.ts';
import { createReviewItems, type NewReviewItem } from './reviewIntake.ts';
import { findStopScope, hasStopCause, type StopScope } from './stopScopes.ts';

/** Loads the schedules of ended subscriptions too. */
const MIN_DATE = '1970-01-01';

/** The author of an Undo is not stored, so a line with one may hold another member's change. */
function isMarkedOnlyBy(memberId: string, line: Delivery): boolean {
  return (
    line.withdrawnMarkIds === null && listMarks(line).every((mark) => mark.markedBy === memberId)
  );
}

async function listStoppableLines(
  context: MemberWriteContext,
  scope: StopScope,
): Promise<StoredDelivery[]> {
  const { member, pulledVersion = context.syncVersion } = context;
  const lines = await listBulkLines(context, scope, scope.coversSeenMarks ? 0 : pulledVersion);
  return lines.filter((line) => scope.coversSeenMarks || !isMarkedOnlyBy(member.id, line));
}

/** The lines that were billed, unseen by the sender, as assumed or with Mark the rest. */
async function listCreditableLines(
  context: MemberWriteContext,
  scope: StopScope,
): Promise<StoredDelivery[]> {
  // Without a version, every bill of the past would count as unseen.
  if (!context.pulledVersion) return [];
  const lines = await listNewlyBilledLines(context, scope, context.pulledVersion);
  return lines.filter(
    (line) => line.markSource === 'assumed' || listMarks(line).some(isBulkDelivery),
  );
}

/**
 * A billed line keeps its mark, so its first stop is reviewed as that sender's late skip. The skip
 * is `bulk`, so that a tap still wins.
 */
function buildLateSkip({ member, now }: MemberWriteContext, line: Delivery): NewReviewItem {
  const { id, subscriptionId, productId, shift, expectedQty, customerId, date } = line;
  const markId = createUuidV5('late stop', id);
  const payload = deliveryPayloadSchema.parse({
    customerId,
    date,
    markId,
    markSource: 'bulk',
    markedAt: now.toISOString(),
    lines: [
      { id, subscriptionId, productId, shift, expectedQty, status: 'skipped', seenMarkId: null },
    ],
  });
  const change = { entity: 'delivery', payload } as const;
  return { id: markId, customerId, memberId: member.id, reason: 'PERIOD_LOCKED', change };
}

/** Close account leaves nothing due before it, which stops none of the days that it billed. */
function ignoreClosure(schedule: Schedule): Schedule {
  return { ...schedule, subscription: { ...schedule.subscription, trackedFromDate: null } };
}

/** `schedule` is undefined for a one-off order. */
function isStoppedIn(scope: StopScope, line: Delivery, schedule: Schedule | undefined): boolean {
  const { productId, expectedQty } = schedule ? getScheduledFields(schedule, line.date) : line;
  if (scope.productId && scope.productId !== productId) return false;
  if (!schedule) return scope.cancelsOrders === true;
  const isCause = scope.causes?.some((cause) => hasStopCause(cause, line, schedule)) ?? true;
  return expectedQty === 0 && isCause;
}

function listStoppedLines(
  scope: StopScope,
  lines: readonly StoredDelivery[],
  schedules: readonly Schedule[],
): StoredDelivery[] {
  const schedulesById = indexSchedules(schedules);
  return lines.filter((line) =>
    isStoppedIn(scope, line, schedulesById.get(line.subscriptionId ?? '')),
  );
}

/** Returns the late skips whose subscription line is due again. */
export async function listResumedSkips(
  context: ReadContext,
  skips: readonly DeliveryPayload[],
): Promise<DeliveryPayload[]> {
  if (skips.length === 0) return [];
  const filter = { customerIds: skips.map((skip) => skip.customerId) };
  const schedules = await loadSchedules(context, filter, MIN_DATE);
  const schedulesById = indexSchedules(schedules.map(ignoreClosure));
  return skips.filter(({ date, lines }) =>
    lines.some(({ subscriptionId }) => {
      const schedule = schedulesById.get(subscriptionId ?? '');
      return schedule && getScheduledFields(schedule, date).expectedQty > 0;
    }),
  );
}

/**
 * Call once `change` is applied. A bulk mark that it stops, and that its sender had not seen, goes
 * to Needs review as if it had arrived after `change`. A billed day that it stops is offered as a credit.
 */
export async function reviewStoppedMarks(
  context: MemberWriteContext,
  change: ReviewedChange,
): Promise<void> {
  const scope = await findStopScope(context, change);
  if (!scope) return;
  const unbilledLines = await listStoppableLines(context, scope);
  const billedLines = await listCreditableLines(context, scope);
  const customerIds = [...unbilledLines, ...billedLines].map((line) => line.customerId);
  if (customerIds.length === 0) return;

  const schedules = await loadSchedules(context, { customerIds }, MIN_DATE);
  const rules = { getPricePaise: () => null, isStopped: true };
  const updates = listStoppedLines(scope, unbilledLines, schedules).map((stored) => ({
    stored,
    line: resolveMarks(stored, listMarks(stored), rules),
  }));
  await saveLineUpdates(context, updates);
  const lateSkips = listStoppedLines(scope, billedLines, schedules.map(ignoreClosure)).map((line) =>
    buildLateSkip(context, line),
  );
  await createReviewItems(context, lateSkips);
}
