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

type LineScope = Omit<StopScope, 'productId'>;

function listUncorrectedLines(
  { transaction, businessId }: ReadContext,
  { fromDate, toDate, subscriptionId, customerId, routeId }: LineScope,
  ...conditions: SQL[]
): Promise<StoredDelivery[]> {
  return transaction
    .select(STORED_DELIVERY_COLUMNS)
    .from(deliveries)
    .innerJoin(customers, eq(customers.id, deliveries.customerId))
    .where(
      and(
        eq(deliveries.businessId, businessId),
        ...conditions,
        not(isCorrected),
        isDeliveryBetween(fromDate ?? '-infinity', toDate ?? 'infinity'),
        subscriptionId ? isLineOf(subscriptionId) : undefined,
        customerId ? eq(deliveries.customerId, customerId) : undefined,
        routeId ? eq(selectRouteIdOn(sql`deliveries.date`), routeId) : undefined,
      ),
    );
}

/** The unbilled lines in `scope` that Mark the rest delivered, and whose marks changed after `syncVersion`. */
export function listBulkLines(
  context: ReadContext,
  scope: LineScope,
  syncVersion: number,
): Promise<StoredDelivery[]> {
  const isUnseen = gt(deliveries.bulkMarkVersion, syncVersion);
  return listUncorrectedLines(context, scope, isUnseen, not(isDeliveryLocked));
}

/** The delivered lines in `scope` whose bill was finalized after `syncVersion`. */
export function listNewlyBilledLines(
  context: ReadContext,
  scope: LineScope,
  syncVersion: number,
): Promise<StoredDelivery[]> {
  const isNewlyBilled = sql`exists (
    select from invoices
    where invoices.business_id = deliveries.business_id and invoices.customer_id = deliveries.customer_id
      and invoices.status = 'final' and invoices.finalized_version > ${syncVersion}
      and deliveries.date between invoices.period_start_date and invoices.period_end_date)`;
  return listUncorrectedLines(context, scope, eq(deliveries.status, 'delivered'), isNewlyBilled);
}
