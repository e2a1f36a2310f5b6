import { and, eq, gt, not, sql, type SQL } from 'drizzle-orm';
import type { ReadContext } from '../../db/contexts.ts';
import { isDeliveryBetween } from '../../db/deliveryRange.ts';
import { customers, deliveries } from '../../db/schema/index.ts';
import { selectRouteIdOn } from '../customers/index.ts';
import { isCorrected } from './adjustmentQuery.ts';
import {
  isDeliveryLocked,
  STORED_DELIVERY_COLUMNS,
  type StoredDelivery,
} from './deliveryRepository.ts';
import type { StopScope } from './stopScopes.ts';

/** Names the customer too, because no index starts with `subscriptionId`. */
function isLineOf(subscriptionId: string): SQL | undefined {
  return and(
    eq(deliveries.subscriptionId, subscriptionId),
    eq(
      deliveries.customerId,
      sql`(select customer_id from subscriptions where id = ${subscriptionId})`,
    ),
  );
}

export type BulkLine = StoredDelivery & { isLocked: boolean };

/** The uncorrected lines in `scope` that Mark the rest delivered, and whose marks changed after `syncVersion`. */
export function listBulkLines(
  { transaction, businessId }: ReadContext,
  { fromDate, toDate, subscriptionId, customerId, routeId }: Omit<StopScope, 'productId'>,
  syncVersion: number,
): Promise<BulkLine[]> {
  return transaction
    .select({ ...STORED_DELIVERY_COLUMNS, isLocked: sql<boolean>`${isDeliveryLocked}` })
    .from(deliveries)
    .innerJoin(customers, eq(customers.id, deliveries.customerId))
    .where(
      and(
        eq(deliveries.businessId, businessId),
        gt(deliveries.bulkMarkVersion, syncVersion),
        not(isCorrected),
        isDeliveryBetween(fromDate ?? '-infinity', toDate ?? 'infinity'),
        subscriptionId ? isLineOf(subscriptionId) : undefined,
        customerId ? eq(deliveries.customerId, customerId) : undefined,
        routeId ? eq(selectRouteIdOn(sql`deliveries.date`), routeId) : undefined,
      ),
    );
}
