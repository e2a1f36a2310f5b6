import { requireRow, updateSyncedRows } from '../../db/businessRows.ts';
import type { MemberWriteContext, WriteContext } from '../../db/contexts.ts';
import { customers, routes } from '../../db/schema/index.ts';
import { indexById } from '../../domain/collections.ts';
import type { Payload } from '../../domain/payloads.ts';
import { mergeStopOrder } from '../../domain/stopOrder.ts';
import { requirePermission } from '../../http/authorization.ts';
import { listRouteStops } from '../customers/repository.ts';
import type { ItemOutcome } from '../outbox/outcomes.ts';
import { hasTombstone } from '../sync/tombstoneRepository.ts';

/** Writes only the customers whose `sequence` changes, so that phones receive only those. */
export async function reorderStops(
  context: WriteContext,
  routeId: string | null,
  reorderIds: (customerIds: string[]) => string[],
): Promise<void> {
  const stopsById = indexById(await listRouteStops(context, routeId));
  const movedStops = reorderIds([...stopsById.keys()])
    .map((id, index) => ({ id, sequence: index + 1 }))
    .filter(({ id, sequence }) => sequence !== stopsById.get(id)?.sequence);
  await updateSyncedRows(context, customers, movedStops);
}

export async function saveStopOrder(
  context: MemberWriteContext,
  { routeId, customerIds }: Payload<'stopOrder'>,
): Promise<ItemOutcome> {
  requirePermission(context.member, 'manage_routes');
  if (await hasTombstone(context, 'routes', routeId)) return 'superseded';
  await requireRow(context, routes, routeId);
  await reorderStops(context, routeId, (currentIds) => mergeStopOrder(currentIds, customerIds));
  return 'applied';
}
