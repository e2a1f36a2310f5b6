import type { MemberRecord, MemberWriteContext, ReadContext } from '../../db/contexts.ts';
import { getEarlierDate } from '../../domain/dates.ts';
import { listMarks, resolveMarks } from '../../domain/marks.ts';
import { hasPermission, type Permission } from '../../domain/permissions.ts';
import { createRowLookup } from '../../domain/writes.ts';
import { loadSchedules } from '../customers/index.ts';
import { listBulkLinesAfter, listStopPolicies, type StoredDelivery } from './deliveryRepository.ts';
import { indexSchedules, isStopLocked, isUnscheduled } from './lineRules.ts';
import { saveLineUpdates } from './lineUpdateService.ts';

/** The entities that can stop deliveries, and the flag that each needs. */
const STOP_PERMISSIONS = new Map<string, Permission>([
  ['pause', 'manage_subscriptions'],
  ['holiday', 'manage_subscriptions'],
  ['productIssue', 'manage_subscriptions'],
  ['subscription', 'manage_subscriptions'],
  ['subscriptionVersion', 'manage_subscriptions'],
  ['customer', 'manage_customers'],
  ['product', 'manage_catalogue'],
]);

function canStopDeliveries(member: MemberRecord, entity: string): boolean {
  const permission = STOP_PERMISSIONS.get(entity);
  return permission !== undefined && hasPermission(member, permission);
}

/** Returns the unlocked `lines` on which nothing is due. */
async function filterStoppedLines(
  context: ReadContext,
  lines: readonly StoredDelivery[],
): Promise<StoredDelivery[]> {
  if (lines.length === 0) return [];
  const filter = { customerIds: lines.map((line) => line.customerId) };
  const fromDate = lines.map((line) => line.date).reduce(getEarlierDate);
  const schedulesById = indexSchedules(await loadSchedules(context, filter, fromDate));
  const getStop = createRowLookup('customers', await listStopPolicies(context, filter));
  // Deactivating a customer cancels their orders too.
  const isStopped = (line: StoredDelivery): boolean =>
    line.subscriptionId === null
      ? !getStop(line.customerId).active
      : isUnscheduled(line, schedulesById);
  return lines.filter((line) => isStopped(line) && !isStopLocked(getStop, line));
}

/**
 * Runs `applyItems` for a phone that had pulled up to `pulledVersion`. A bulk mark that the items
 * stop, and that their sender had not seen, goes to Needs review as if it had arrived after them.
 * A batch of marks or cash costs no further statement.
 */
export async function runWithUnseenMarkReview<Result>(
  context: MemberWriteContext,
  { items, pulledVersion }: { items: readonly { entity: string }[]; pulledVersion?: number },
  applyItems: () => Promise<Result>,
): Promise<Result> {
  const canStop = items.some(({ entity }) => canStopDeliveries(context.member, entity));
  if (!canStop || pulledVersion === undefined) return applyItems();
  const unseenLines = await listBulkLinesAfter(context, pulledVersion);
  if (unseenLines.length === 0) return applyItems();

  const alreadyStoppedIds = new Set(
    (await filterStoppedLines(context, unseenLines)).map((line) => line.id),
  );
  const result = await applyItems();
  const stoppedLines = await filterStoppedLines(
    context,
    await listBulkLinesAfter(context, pulledVersion),
  );
  const rules = { getPricePaise: () => null, isStopped: true };
  await saveLineUpdates(
    context,
    stoppedLines
      .filter((line) => !alreadyStoppedIds.has(line.id))
      .map((stored) => ({ stored, line: resolveMarks(stored, listMarks(stored), rules) })),
  );
  return result;
}
