import type { MemberReadContext } from '../../db/contexts.ts';
import type { Delivery } from '../../domain/rows.ts';
import { buildPage, decodeCursor, type Page } from '../../http/pagination.ts';
import { requireCustomerInScope } from '../customers/access.ts';
import { requireRouteInScope } from '../routes/access.ts';
import { selectVisibleDeliveries } from './repository.ts';
import { deliverySortKeySchema, type DeliveryQuery } from './schemas.ts';

export async function listDeliveries(
  context: MemberReadContext,
  { customerId, routeId, fromDate, toDate, cursor, limit }: DeliveryQuery,
): Promise<Page<Delivery>> {
  if (customerId) await requireCustomerInScope(context, customerId);
  if (routeId) await requireRouteInScope(context, routeId);
  const after = cursor ? decodeCursor(deliverySortKeySchema, cursor) : undefined;
  const rows = await selectVisibleDeliveries(
    context,
    {
      customerIds: customerId ? [customerId] : undefined,
      routeIds: routeId ? [routeId] : undefined,
    },
    { fromDate: after?.date ?? fromDate, toDate },
    { after, limit: limit + 1 },
  );
  return buildPage(rows, limit, ({ date, id }) => ({ date, id }));
}
