import type { MemberReadContext } from '../../db/contexts.ts';
import { applyCorrections } from '../../domain/corrections.ts';
import type { Delivery } from '../../domain/delivery.ts';
import { buildPage, decodeCursor, type Page } from '../../http/pagination.ts';
import {
  listRouteCustomerIds,
  requireCustomerInScope,
  requireRouteInScope,
} from '../customers/index.ts';
import { selectVisibleDeliveries } from './deliveryRepository.ts';
import { deliverySortKeySchema, type DeliveryQuery } from './deliverySchemas.ts';

/** Returns undefined, meaning every customer in scope, when neither filter is given. */
async function resolveCustomerIds(
  context: MemberReadContext,
  { customerId, routeId }: DeliveryQuery,
): Promise<string[] | undefined> {
  if (routeId) await requireRouteInScope(context, routeId);
  if (!customerId) return routeId ? listRouteCustomerIds(context, routeId) : undefined;
  await requireCustomerInScope(context, customerId);
  return [customerId];
}

export async function listDeliveries(
  context: MemberReadContext,
  query: DeliveryQuery,
): Promise<Page<Delivery>> {
  const { fromDate, toDate, cursor, limit } = query;
  const after = cursor ? decodeCursor(deliverySortKeySchema, cursor) : undefined;
  const rows = await selectVisibleDeliveries(
    context,
    { customerIds: await resolveCustomerIds(context, query), routeId: query.routeId },
    { fromDate: after?.date ?? fromDate, toDate },
    { after, limit: limit + 1 },
  );
  return buildPage(rows.map(applyCorrections), limit, ({ date, id }) => ({ date, id }));
}
