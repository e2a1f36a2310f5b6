import { findRow, updateSyncedRows } from '../../db/businessRows.ts';
import type { MemberWriteContext, ReadContext, WriteContext } from '../../db/contexts.ts';
import { customers } from '../../db/schema/index.ts';
import { getEarlierDate } from '../../domain/dates.ts';
import { newCustomerSchema } from '../../domain/newRows.ts';
import type { Payload } from '../../domain/payloads.ts';
import { moveStopAfter } from '../../domain/stopOrder.ts';
import { requirePermission } from '../../http/authorization.ts';
import { parseInput } from '../../http/httpError.ts';
import { cancelDeliveries } from '../deliveries/pendingLineService.ts';
import { reconcileDeliveries } from '../deliveries/reconciliationService.ts';
import { copyRouteHolidaysToPauses } from '../holidays/routeMoveService.ts';
import { invalidateRouteScopes } from '../members/scopeService.ts';
import type { ItemOutcome } from '../outbox/outcomes.ts';
import { requireRouteAccess, requireRouteInScope } from '../routes/access.ts';
import { reorderStops } from '../routes/stopOrderService.ts';
import { hasTombstone } from '../sync/tombstoneRepository.ts';
import { requireCustomerInScope, requireMonthlyChargeAccess } from './access.ts';
import { createCustomers } from './creationService.ts';
import { getLastSequence, type CustomerRecord } from './repository.ts';

/** Nothing is due from `stopDate` on. History and dues stay. */
export async function deactivateCustomer(
  context: WriteContext,
  id: string,
  stopDate: string,
): Promise<void> {
  await updateSyncedRows(context, customers, [{ id, active: false }]);
  await cancelDeliveries(context, { customerIds: [id] }, stopDate);
}

async function moveCustomer(
  context: MemberWriteContext,
  { id, routeId: previousRouteId }: CustomerRecord,
  routeId: string | null,
  actionDate: string,
): Promise<void> {
  await requireRouteInScope(context, routeId);
  const sequence = (await getLastSequence(context, routeId)) + 1;
  const fromDate = getEarlierDate(actionDate, context.today);
  await copyRouteHolidaysToPauses(context, [id], fromDate);
  await updateSyncedRows(context, customers, [
    { id, routeId, routeJoinedDate: fromDate, sequence },
  ]);
  await invalidateRouteScopes(context, [previousRouteId, routeId]);
  // The two routes can differ in their holidays and in `assumeDelivered`.
  await reconcileDeliveries(context, { customerIds: [id] }, { fromDate, toDate: null });
}

async function updateCustomer(
  context: MemberWriteContext,
  stored: CustomerRecord,
  payload: Payload<'customer'>,
): Promise<void> {
  // `depositPaise` is an opening value. The column of that name changes only through entries.
  const { routeId, actionDate = context.today, depositPaise, ...fields } = payload;
  requireRouteAccess(context.member, stored.routeId);
  if (fields.monthlyChargePaise !== undefined) requireMonthlyChargeAccess(context.member);
  await updateSyncedRows(context, customers, [fields]);
  if (routeId !== undefined && routeId !== stored.routeId) {
    await moveCustomer(context, stored, routeId, actionDate);
  }
  if (fields.active === false) await deactivateCustomer(context, stored.id, actionDate);
}

/** A route deleted while the phone was offline leaves the customer without one, like its others. */
async function clearDeletedRoute(
  context: ReadContext,
  payload: Payload<'customer'>,
): Promise<Payload<'customer'>> {
  const isDeleted = payload.routeId && (await hasTombstone(context, 'routes', payload.routeId));
  return isDeleted ? { ...payload, routeId: null } : payload;
}

export async function saveCustomer(
  context: MemberWriteContext,
  sentPayload: Payload<'customer'>,
): Promise<ItemOutcome> {
  requirePermission(context.member, 'manage_customers');
  const payload = await clearDeletedRoute(context, sentPayload);
  const stored = await findRow(context, customers, payload.id);
  if (stored) await updateCustomer(context, stored, payload);
  else await createCustomers(context, [parseInput(newCustomerSchema, payload)]);

  const { id, afterCustomerId, routeId = stored?.routeId ?? null } = payload;
  if (afterCustomerId) await requireCustomerInScope(context, afterCustomerId);
  if (afterCustomerId !== undefined) {
    await reorderStops(context, routeId, (ids) => moveStopAfter(ids, id, afterCustomerId));
  }
  return 'applied';
}
