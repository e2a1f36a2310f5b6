import { randomUUID } from 'node:crypto';
import { updateRows } from '../../db/bulk.ts';
import { findRow, findRows, requireRow } from '../../db/businessRows.ts';
import type { MemberWriteContext, WriteContext } from '../../db/contexts.ts';
import { planServerWrite } from '../../db/rowSource.ts';
import { saveChanges } from '../../db/saveChanges.ts';
import { routes, subscriptions } from '../../db/schema/index.ts';
import { createPutEffect, type Change } from '../../domain/changes.ts';
import { groupBy } from '../../domain/collections.ts';
import { addDays, getEarlierDate } from '../../domain/dates.ts';
import type { Payload, SingleEntity } from '../../domain/entities.ts';
import { getEarliestReconciledDate } from '../../domain/schedule.ts';
import { planCancellation } from '../../domain/subscription.ts';
import { raiseLowStockAlerts } from '../catalogue/index.ts';
import {
  listReplacementChainIds,
  listRouteCustomerIds,
  loadSchedules,
} from '../customers/index.ts';
import {
  invalidateRouteScopes,
  removeRouteFromMembers,
  transferRouteAssignment,
} from '../identity/index.ts';
import { repriceDeliveries } from './priceCorrectionService.ts';
import { reconcileDeliveries } from './reconciliationService.ts';
import type { ItemOutcome } from './reviewIntake.ts';

async function updateRouteAccess(context: WriteContext, change: Change): Promise<void> {
  if (change.kind === 'assignRoute') {
    await transferRouteAssignment(context, change.routeId, change.fromMemberId, change.toMemberId);
  } else if (change.kind === 'resyncRoutes') {
    await invalidateRouteScopes(context, change.routeIds);
  } else if (change.kind === 'delete' && change.table === 'routes') {
    await removeRouteFromMembers(context, change.id);
  }
}

/** Carries out every change of a plan. */
export async function applyChanges(
  context: WriteContext,
  changes: readonly Change[],
): Promise<void> {
  for (const change of changes) await updateRouteAccess(context, change);
  await keepPastRouteHolidays(context, changes);
  await saveChanges(context, changes);
  await raiseLowStockAlerts(context, changes);
  for (const change of changes) {
    if (change.kind === 'reconcile')
      await reconcileDeliveries(context, change.filter, change.range);
  }
}

/** The caller has checked the member's flags. */
export async function applyWrite<Entity extends SingleEntity>(
  context: MemberWriteContext,
  entity: Entity,
  payload: Payload<Entity>,
): Promise<ItemOutcome> {
  const plan = await planServerWrite(context, entity, payload);
  if (plan === 'superseded') return plan;
  await applyChanges(context, plan);
  await repriceDeliveries(context, plan);
  return 'applied';
}

export async function applyRouteWrite(
  context: MemberWriteContext,
  payload: Payload<'route'>,
): Promise<ItemOutcome> {
  const { id, actionDate = context.today } = payload;
  const outcome = await applyWrite(context, 'route', payload);
  const route = await findRow(context, routes, id);
  if (!route || route.assumeDelivered === (route.assumeDeliveredFrom !== null)) return outcome;

  const assumeDeliveredFrom = route.assumeDelivered ? actionDate : null;
  await updateRows(context, routes, ['assumeDeliveredFrom'], [{ id, assumeDeliveredFrom }]);
  // If the flag was turned on offline, days may have ended before this item arrived.
  const customerIds = route.assumeDelivered ? await listRouteCustomerIds(context, id) : [];
  await reconcileDeliveries(context, { customerIds }, { fromDate: actionDate, toDate: null });
  return outcome;
}

/**
 * Two phones can each replace the same subscription while offline. Ending the whole chain of
 * replacements leaves the later arrival as the only one running.
 */
export async function applySubscriptionWrite(
  context: MemberWriteContext,
  payload: Payload<'subscription'>,
): Promise<ItemOutcome> {
  const { id, replacesSubscriptionId, startDate, endDate = null } = payload;
  const isNew = !(await findRow(context, subscriptions, id));
  const outcome = await applyWrite(context, 'subscription', payload);
  if (!isNew || !replacesSubscriptionId || !startDate) return outcome;

  const { customerId, originalSubscriptionId } = await requireRow(
    context,
    subscriptions,
    replacesSubscriptionId,
  );
  const originalId = originalSubscriptionId ?? replacesSubscriptionId;
  const chainIds = await listReplacementChainIds(context, { customerId, originalId }, endDate);
  const chain = await findRows(context, subscriptions, chainIds);
  await applyChanges(context, planCancellation({ subscriptions: chain, orders: [] }, startDate));
  await updateRows(
    context,
    subscriptions,
    ['originalSubscriptionId'],
    [{ id, originalSubscriptionId: originalId }],
  );
  return outcome;
}

/**
 * Call before the customers leave their route on `moveDate`. A schedule includes only the current
 * route's holidays, so the earlier ones become pauses; otherwise those dates would be due again.
 */
async function copyRouteHolidaysToPauses(
  context: WriteContext,
  customerIds: readonly string[],
  moveDate: string,
): Promise<void> {
  const earliestDate = getEarliestReconciledDate(context.today);
  const schedules = await loadSchedules(context, { customerIds }, earliestDate);
  const rows = schedules.flatMap(({ subscription, holidays }) =>
    holidays
      .filter((holiday) => holiday.routeId !== null)
      .map(({ fromDate, toDate }) => ({
        id: randomUUID(),
        subscriptionId: subscription.id,
        fromDate,
        toDate: getEarlierDate(toDate, addDays(moveDate, -1)),
      }))
      .filter(({ fromDate, toDate }) => fromDate <= toDate),
  );
  await saveChanges(
    context,
    rows.map((row) => createPutEffect('pauses', row)),
  );
}

async function keepPastRouteHolidays(
  context: WriteContext,
  changes: readonly Change[],
): Promise<void> {
  const patches = changes.filter((change) => change.kind === 'patch');
  for (const [moveDate, moves] of groupBy(patches, (patch) => patch.fields.routeJoinedDate)) {
    const customerIds = moves.map((move) => move.id);
    if (typeof moveDate === 'string')
      await copyRouteHolidaysToPauses(context, customerIds, moveDate);
  }
}
