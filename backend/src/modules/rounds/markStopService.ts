import type { MemberWriteContext } from '../../db/contexts.ts';
import type { ReviewedChange } from '../../db/schema/index.ts';
import type { Delivery } from '../../domain/delivery.ts';
import { listMarks, resolveMarks } from '../../domain/marks.ts';
import { getScheduledFields, type Schedule } from '../../domain/schedule.ts';
import { loadSchedules } from '../customers/index.ts';
import type { StoredDelivery } from './deliveryRepository.ts';
import { indexSchedules } from './lineRules.ts';
import { saveLineUpdates } from './lineUpdateService.ts';
import { listBulkLines } from './markStopRepository.ts';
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
): Promise<StoredDelivery[]> {
  if (scope.coversSeenMarks) return listBulkLines(context, scope, 0);
  const { member, pulledVersion = context.syncVersion } = context;
  const changedLines = await listBulkLines(context, scope, pulledVersion);
  return changedLines.filter((line) => !isMarkedOnlyBy(member.id, line));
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
  const updates = lines
    .filter((line) => isStoppedIn(scope, line, schedulesById.get(line.subscriptionId ?? '')))
    .map((stored) => ({ stored, line: resolveMarks(stored, listMarks(stored), rules) }));
  await saveLineUpdates(context, updates);
}
