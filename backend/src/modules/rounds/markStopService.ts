import { v5 as createUuidV5 } from 'uuid';
import type { MemberWriteContext } from '../../db/contexts.ts';
import type { ReviewedChange } from '../../db/schema/index.ts';
import { deliveryPayloadSchema, type Delivery } from '../../domain/delivery.ts';
import { listMarks, resolveMarks } from '../../domain/marks.ts';
import { getScheduledFields, type Schedule } from '../../domain/schedule.ts';
import { loadSchedules } from '../customers/index.ts';
import { indexSchedules } from './lineRules.ts';
import { saveLineUpdates } from './lineUpdateService.ts';
import { listBulkLines, type BulkLine } from './markStopRepository.ts';
import { createReviewItems, type NewReviewItem } from './reviewIntake.ts';
import { findStopScope, type StopScope } from './stopScopes.ts';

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
): Promise<BulkLine[]> {
  const { member, pulledVersion = context.syncVersion } = context;
  const seenVersion = scope.coversSeenMarks ? 0 : pulledVersion;
  return (
    (await listBulkLines(context, scope, seenVersion))
      .filter((line) => scope.coversSeenMarks || !isMarkedOnlyBy(member.id, line))
      // Without a version, every bill of the past would count as unseen.
      .filter((line) => !line.isLocked || seenVersion > 0)
  );
}

/** A billed line keeps its mark, so the stop is reviewed as its sender's late skip. */
function buildLateSkip(
  { member, now, syncVersion }: MemberWriteContext,
  line: Delivery,
): NewReviewItem {
  const { id, subscriptionId, productId, shift, expectedQty, customerId, date } = line;
  const markId = createUuidV5(`late stop:${syncVersion}`, id);
  const payload = deliveryPayloadSchema.parse({
    customerId,
    date,
    markId,
    markedAt: now.toISOString(),
    lines: [
      { id, subscriptionId, productId, shift, expectedQty, status: 'skipped', seenMarkId: null },
    ],
  });
  const change = { entity: 'delivery', payload } as const;
  return { id: markId, customerId, memberId: member.id, reason: 'PERIOD_LOCKED', change };
}

/** `schedule` is undefined for a one-off order. */
function isStoppedIn(scope: StopScope, line: Delivery, schedule: Schedule | undefined): boolean {
  const { productId, expectedQty } = schedule ? getScheduledFields(schedule, line.date) : line;
  if (scope.productId && scope.productId !== productId) return false;
  return schedule ? expectedQty === 0 : scope.cancelsOrders === true;
}

/**
 * Call once `change` is applied. A bulk mark that it stops, and that its sender had not seen, goes
 * to Needs review as if it had arrived after `change`.
 */
export async function reviewStoppedMarks(
  context: MemberWriteContext,
  change: ReviewedChange,
): Promise<void> {
  const scope = await findStopScope(context, change);
  const lines = scope ? await listStoppableLines(context, scope) : [];
  if (!scope || lines.length === 0) return;

  const filter = { customerIds: lines.map((line) => line.customerId) };
  const schedulesById = indexSchedules(await loadSchedules(context, filter, MIN_DATE));
  const rules = { getPricePaise: () => null, isStopped: true };
  const stoppedLines = lines.filter((line) =>
    isStoppedIn(scope, line, schedulesById.get(line.subscriptionId ?? '')),
  );
  const updates = stoppedLines
    .filter((line) => !line.isLocked)
    .map((stored) => ({ stored, line: resolveMarks(stored, listMarks(stored), rules) }));
  await saveLineUpdates(context, updates);
  const lateSkips = stoppedLines
    .filter((line) => line.isLocked)
    .map((line) => buildLateSkip(context, line));
  await createReviewItems(context, lateSkips);
}
