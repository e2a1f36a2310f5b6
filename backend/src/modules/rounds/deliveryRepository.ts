import { and, eq, isNull, not, or, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../db/bulk.ts';
import { hideAmount, selectIsoTimestamp, selectRowColumns } from '../../db/businessRows.ts';
import type { MemberReadContext, ReadContext } from '../../db/contexts.ts';
import { isDeliveryBetween } from '../../db/deliveryRange.ts';
import { customers, deliveries, reviewItems } from '../../db/schema/index.ts';
import { isCustomerInScope } from '../../db/scope.ts';
import type { Customer } from '../../domain/customer.ts';
import type { DateRange, OpenDateRange } from '../../domain/dates.ts';
import { deliverySchema, type Delivery } from '../../domain/delivery.ts';
import type { RouteHistory } from '../../domain/routeHistory.ts';
import type { LineFilter } from '../../domain/schedule.ts';
import { matchesLineFilter, ROUTE_HISTORY_COLUMNS, selectRouteIdOn } from '../customers/index.ts';
import { isCorrected, selectCorrections } from './adjustmentQuery.ts';
import type { DeliverySortKey } from './deliverySchemas.ts';

export type StoredDelivery = Delivery & {
  firstMarkedAt: string | null;
  clientId: string | null;
  syncVersion: number | null;
};

export type DatedStop = Pick<Delivery, 'customerId' | 'date'>;

/** The facts about a customer that decide how their lines may change. */
export type StopPolicy = Pick<
  Customer,
  keyof RouteHistory | 'id' | 'active' | 'lockedThroughDates'
> & {
  /** True while a return of more containers than they hold waits for review. */
  hasWaitingReturn: boolean;
};

/** A pending row with `expectedQty` 0 is cancelled, and counts nowhere. */
export const isPendingLine = sql`(${deliveries.status} = 'pending' and ${deliveries.expectedQty} > 0)`;
const isCancelled = sql`(${deliveries.status} = 'pending' and ${deliveries.expectedQty} = 0)`;

const HAS_WAITING_RETURN = sql<boolean>`exists (
  select from review_items
  where review_items.business_id = customers.business_id and review_items.customer_id = customers.id
    and review_items.status = 'pending' and review_items.reason = 'RETURN_EXCEEDS_HELD')`;

const DELIVERY_COLUMNS = selectRowColumns(deliveries, deliverySchema);

export const STORED_DELIVERY_COLUMNS = {
  ...DELIVERY_COLUMNS,
  firstMarkedAt: selectIsoTimestamp(deliveries.firstMarkedAt),
  clientId: deliveries.clientId,
  syncVersion: deliveries.syncVersion,
};

export const STOP_POLICY_COLUMNS = {
  ...ROUTE_HISTORY_COLUMNS,
  id: customers.id,
  active: customers.active,
  lockedThroughDates: customers.lockedThroughDates,
  hasWaitingReturn: HAS_WAITING_RETURN,
};

function selectStoredDeliveries(
  { transaction, businessId }: ReadContext,
  condition: SQL | undefined,
): Promise<StoredDelivery[]> {
  return transaction
    .select(STORED_DELIVERY_COLUMNS)
    .from(deliveries)
    .where(and(eq(deliveries.businessId, businessId), condition));
}

function isSelected(filter: LineFilter, { fromDate, toDate }: OpenDateRange): SQL | undefined {
  return and(
    isDeliveryBetween(fromDate, toDate ?? 'infinity'),
    matchesLineFilter(deliveries, filter),
  );
}

export function findDeliveries(
  context: ReadContext,
  ids: readonly string[],
): Promise<StoredDelivery[]> {
  return selectStoredDeliveries(context, isAnyOf(deliveries.id, ids));
}

export function listStoredLines(
  context: ReadContext,
  filter: LineFilter,
  range: OpenDateRange,
): Promise<StoredDelivery[]> {
  return selectStoredDeliveries(context, isSelected(filter, range));
}

/** Most pending lines differ only in their ids, so the fields that they share are read once. */
export async function listPendingLines(
  { transaction, businessId }: ReadContext,
  filter: LineFilter,
  range: OpenDateRange,
): Promise<StoredDelivery[]> {
  const { id, customerId, subscriptionId, corrections, ...sharedColumns } = STORED_DELIVERY_COLUMNS;
  const fields = Object.entries({ ...sharedColumns, corrections }).map(
    ([key, column]) => sql`${key}::text, ${column}`,
  );
  const groups = await transaction
    .select({
      template: sql<StoredDelivery>`json_build_object(
        'id', null, 'customerId', null, 'subscriptionId', null, ${sql.join(fields, sql`, `)})`,
      keys: sql<
        [string, string, string | null][]
      >`json_agg(array[${id}, ${customerId}, ${subscriptionId}])`,
    })
    .from(deliveries)
    .where(and(eq(deliveries.businessId, businessId), isSelected(filter, range), isPendingLine))
    .groupBy(...Object.values(sharedColumns));
  return groups.flatMap(({ template, keys }) =>
    keys.map((key) => ({ ...template, id: key[0], customerId: key[1], subscriptionId: key[2] })),
  );
}

export function listStopPolicies(
  { transaction, businessId }: ReadContext,
  { customerIds }: LineFilter,
): Promise<StopPolicy[]> {
  return transaction
    .select(STOP_POLICY_COLUMNS)
    .from(customers)
    .where(
      and(eq(customers.businessId, businessId), customerIds && isAnyOf(customers.id, customerIds)),
    );
}

/** The dates of `stops`' customers with a review item: the member's own mark, or an accepted one. */
export async function listReviewedStops(
  { transaction, businessId, member }: MemberReadContext,
  stops: readonly DatedStop[],
): Promise<DatedStop[]> {
  if (stops.length === 0) return [];
  const { customerId, change } = reviewItems;
  const customerIds = stops.map((stop) => stop.customerId);
  return transaction
    .select({
      customerId: sql<string>`${customerId}`,
      date: sql<string>`${change} -> 'payload' ->> 'date'`,
    })
    .from(reviewItems)
    .where(
      and(
        eq(reviewItems.businessId, businessId),
        isAnyOf(customerId, customerIds),
        isNull(reviewItems.deliveryId),
        or(eq(reviewItems.memberId, member.id), eq(reviewItems.status, 'accepted')),
        sql`${change} ->> 'entity' = 'delivery'`,
      ),
    );
}

function isOnRoute(routeId: string): SQL {
  return sql`${routeId} = (
    select ${selectRouteIdOn(sql`deliveries.date`)} from customers where customers.id = deliveries.customer_id)`;
}

export function selectVisibleDeliveries(
  { transaction, businessId, member }: MemberReadContext,
  { routeId, ...filter }: LineFilter & { routeId?: string },
  range: DateRange,
  { after, limit }: { after: DeliverySortKey | undefined; limit: number },
): Promise<Delivery[]> {
  const { id, date } = deliveries;
  return transaction
    .select({
      ...DELIVERY_COLUMNS,
      unitPricePaise: hideAmount(member, deliveries.unitPricePaise),
      salePricePaise: hideAmount(member, deliveries.salePricePaise),
      corrections: selectCorrections(member),
    })
    .from(deliveries)
    .where(
      and(
        eq(deliveries.businessId, businessId),
        isCustomerInScope(member, deliveries.customerId),
        isSelected(filter, range),
        routeId ? isOnRoute(routeId) : undefined,
        or(not(isCancelled), isCorrected),
        after && sql`(${date}, ${id}) > (${after.date}, ${after.id})`,
      ),
    )
    .orderBy(date, id)
    .limit(limit);
}

/** `isDateLocked` for a delivery that is joined to its customer. */
export const isDeliveryLocked = sql`(
  daterange(deliveries.date, (date_trunc('month', deliveries.date::timestamp) + interval '1 month')::date)
    @> any(customers.locked_through_dates))`;
