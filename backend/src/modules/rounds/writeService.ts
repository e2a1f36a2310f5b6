import type { MemberWriteContext, WriteContext } from '../../db/contexts.ts';
import { planLatestWrite } from '../../db/latestEdits.ts';
import { createRowSource } from '../../db/rowSource.ts';
import { saveChanges } from '../../db/saveChanges.ts';
import type { Change } from '../../domain/changes.ts';
import { isDateInRange } from '../../domain/dates.ts';
import type { Payload, SingleEntity } from '../../domain/entities.ts';
import type { ReturnableTxn } from '../../domain/returnableTxn.ts';
import type { LineFilter } from '../../domain/schedule.ts';
import { planSubscriptionClosure } from '../../domain/subscription.ts';
import { raiseLowStockAlerts } from '../catalogue/index.ts';
import { requireNoEntries } from '../customers/index.ts';
import {
  invalidateRouteScopes,
  removeRouteFromMembers,
  transferRouteAssignment,
} from '../identity/index.ts';
import { saveDeactivatedDate } from './deactivationRepository.ts';
import { copyDeletedRows } from './deletedRowService.ts';
import { recountAssumedEmpties } from './lineUpdateService.ts';
import { repriceDeliveries } from './priceCorrectionService.ts';
import { reconcileDeliveries } from './reconciliationService.ts';
import type { ItemOutcome } from './reviewIntake.ts';
import { trackRoundChanges } from './roundChangeService.ts';
import { refreshChangedSettlements } from './settlementService.ts';

async function updateRouteAccess(context: WriteContext, change: Change): Promise<void> {
  if (change.kind === 'assignRoute') {
    await transferRouteAssignment(context, change.routeId, change.fromMemberId, change.toMemberId);
  } else if (change.kind === 'resyncRoutes') {
    await invalidateRouteScopes(context, change.routeIds);
  } else if (change.kind === 'revokeRoute') {
    await removeRouteFromMembers(context, change.routeId);
  }
}

function listContainerEntries(changes: readonly Change[]): ReturnableTxn[] {
  return changes.flatMap((change) =>
    change.kind === 'put' && change.table === 'returnableTxns' ? (change.row as ReturnableTxn) : [],
  );
}

/** `applyChanges` without its push about today's round. */
export async function writeChanges(
  context: WriteContext,
  changes: readonly Change[],
): Promise<void> {
  for (const change of changes) {
    if (change.kind === 'delete' && change.table === 'customers')
      await requireNoEntries(context, change.id);
    if (change.kind === 'activation') await saveDeactivatedDate(context, change);
    await updateRouteAccess(context, change);
  }
  await copyDeletedRows(context, changes);
  await saveChanges(context, changes);
  await raiseLowStockAlerts(context, changes);
  for (const change of changes) {
    if (change.kind === 'reconcile')
      await reconcileDeliveries(context, change.filter, change.range, change);
  }
  await recountAssumedEmpties(context, listContainerEntries(changes));
  await refreshChangedSettlements(context, changes);
}

/** Selects the lines of `today` that `changes` can alter. Returns null if there is none. */
function getTodayFilter(changes: readonly Change[], today: string): LineFilter | null {
  const idLists = changes
    .filter((change) => change.kind === 'reconcile')
    .filter(({ range }) => isDateInRange(today, range.fromDate, range.toDate))
    .map(({ filter }) => ('routeId' in filter ? undefined : filter.customerIds));
  if (idLists.length === 0) return null;
  return idLists.every((ids) => ids !== undefined) ? { customerIds: idLists.flat() } : {};
}

/** Carries out every change of a plan. */
export function applyChanges(
  context: MemberWriteContext,
  changes: readonly Change[],
): Promise<void> {
  return trackRoundChanges(context, getTodayFilter(changes, context.today), () =>
    writeChanges(context, changes),
  );
}

/** The write counts as made now. The caller has checked the member's flags. */
export async function applyWrite<Entity extends SingleEntity>(
  context: MemberWriteContext,
  entity: Entity,
  payload: Payload<Entity>,
): Promise<ItemOutcome> {
  const plan = await planLatestWrite(context, entity, payload);
  if (plan === 'superseded') return plan;
  await applyChanges(context, plan);
  await repriceDeliveries(context, plan);
  return 'applied';
}

/** Call after the customer's unmarked stops have been skipped. `keptIds` stay as they are. */
export async function closeSubscriptions(
  context: MemberWriteContext,
  customerId: string,
  keptIds: readonly string[],
): Promise<void> {
  const subscriptions = await createRowSource(context).listRows('subscriptions', { customerId });
  const closed = subscriptions.filter(({ id }) => !keptIds.includes(id));
  await saveChanges(context, planSubscriptionClosure(closed, context.today));
}
