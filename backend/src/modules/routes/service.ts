import { findRow, insertSyncedRows, updateSyncedRows } from '../../db/businessRows.ts';
import type { MemberWriteContext, WriteContext } from '../../db/contexts.ts';
import { customers, routes } from '../../db/schema/index.ts';
import { newRouteSchema, ROUTE_DEFAULTS } from '../../domain/newRows.ts';
import type { Payload } from '../../domain/payloads.ts';
import { requirePermission } from '../../http/authorization.ts';
import { parseInput } from '../../http/httpError.ts';
import { getLastSequence, listRouteCustomerIds } from '../customers/repository.ts';
import { reconcileDeliveries } from '../deliveries/reconciliationService.ts';
import { copyRouteHolidaysToPauses } from '../holidays/routeMoveService.ts';
import { removeRouteFromMembers, transferRouteAssignment } from '../members/scopeService.ts';
import type { ItemOutcome } from '../outbox/outcomes.ts';
import { deleteSyncedRows, hasTombstone } from '../sync/tombstoneRepository.ts';
import { listRouteHolidayIds } from './repository.ts';

/** The route's customers stay, in the same order, after the others that have no route. */
async function deleteRoute(context: WriteContext, id: string, actionDate: string): Promise<void> {
  const customerIds = await listRouteCustomerIds(context, id);
  const firstSequence = (await getLastSequence(context, null)) + 1;
  await copyRouteHolidaysToPauses(context, customerIds, actionDate);
  await updateSyncedRows(
    context,
    customers,
    customerIds.map((customerId, index) => ({
      id: customerId,
      routeId: null,
      routeJoinedDate: actionDate,
      sequence: firstSequence + index,
    })),
  );
  await removeRouteFromMembers(context, id);
  await deleteSyncedRows(context, 'holidays', await listRouteHolidayIds(context, id));
  await deleteSyncedRows(context, 'routes', [id]);
  await reconcileDeliveries(context, { customerIds }, { fromDate: actionDate, toDate: null });
}

export async function saveRoute(
  context: MemberWriteContext,
  payload: Payload<'route'>,
): Promise<ItemOutcome> {
  requirePermission(context.member, 'manage_routes');
  const { id, actionDate = context.today } = payload;
  const stored = await findRow(context, routes, id);
  if (!stored && (await hasTombstone(context, 'routes', id))) return 'superseded';
  const values = { ...ROUTE_DEFAULTS, ...parseInput(newRouteSchema, { ...stored, ...payload }) };
  if (values.isDeleted) {
    if (stored) await deleteRoute(context, id, actionDate);
    return 'applied';
  }

  const { name, assigneeMemberId, assumeDelivered } = values;
  await transferRouteAssignment(context, id, stored?.assigneeMemberId ?? null, assigneeMemberId);
  const assumeDeliveredFrom = assumeDelivered ? (stored?.assumeDeliveredFrom ?? actionDate) : null;
  const route = { id, name, assigneeMemberId, assumeDelivered, assumeDeliveredFrom };
  if (stored) await updateSyncedRows(context, routes, [route]);
  else await insertSyncedRows(context, routes, [route]);

  // If the flag was turned on offline, days may have ended before this item arrived.
  if (assumeDelivered && stored?.assumeDelivered === false) {
    const customerIds = await listRouteCustomerIds(context, id);
    await reconcileDeliveries(context, { customerIds }, { fromDate: actionDate, toDate: null });
  }
  return 'applied';
}
