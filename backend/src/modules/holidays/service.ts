import { findRow, insertSyncedRows, requireRow, updateSyncedRows } from '../../db/businessRows.ts';
import type { MemberWriteContext, WriteContext } from '../../db/contexts.ts';
import { holidays, products } from '../../db/schema/index.ts';
import { newHolidaySchema } from '../../domain/newRows.ts';
import type { Payload } from '../../domain/payloads.ts';
import type { Holiday } from '../../domain/rows.ts';
import { requirePermission } from '../../http/authorization.ts';
import { parseInput } from '../../http/httpError.ts';
import { listRouteCustomerIds } from '../customers/repository.ts';
import { reconcileDeliveries } from '../deliveries/reconciliationService.ts';
import type { ItemOutcome } from '../outbox/outcomes.ts';
import { requireRouteAccess, requireRouteInScope } from '../routes/access.ts';
import { deleteSyncedRows, hasTombstone } from '../sync/tombstoneRepository.ts';

async function reconcileHoliday(context: WriteContext, holiday: Holiday): Promise<void> {
  const { routeId, productId } = holiday;
  const customerIds = routeId ? await listRouteCustomerIds(context, routeId) : undefined;
  await reconcileDeliveries(context, { customerIds, productId: productId ?? undefined }, holiday);
}

export async function saveHoliday(
  context: MemberWriteContext,
  payload: Payload<'holiday'>,
): Promise<ItemOutcome> {
  const { member } = context;
  requirePermission(member, 'manage_subscriptions');
  const stored = await findRow(context, holidays, payload.id);
  if (!stored && (await hasTombstone(context, 'holidays', payload.id))) return 'superseded';
  if (stored) requireRouteAccess(member, stored.routeId);
  const { isDeleted, ...values } = parseInput(newHolidaySchema, { ...stored, ...payload });
  const holiday = { routeId: null, productId: null, note: null, ...values };
  await requireRouteInScope(context, holiday.routeId);
  if (holiday.productId) await requireRow(context, products, holiday.productId);

  if (isDeleted) await deleteSyncedRows(context, 'holidays', [holiday.id]);
  else if (stored) await updateSyncedRows(context, holidays, [holiday]);
  else await insertSyncedRows(context, holidays, [holiday]);

  if (stored) await reconcileHoliday(context, stored);
  if (!isDeleted) await reconcileHoliday(context, holiday);
  return 'applied';
}
