import { and, eq, gt, isNull, ne, not, or, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../db/bulk.ts';
import {
  getOnlyRow,
  hideAmount,
  selectIsoTimestamp,
  selectJsonRows,
  selectRowColumns,
} from '../../db/businessRows.ts';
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

/** Reads JSON, which parses faster than Drizzle maps the same rows. */
export async function listPendingLines(
  { transaction, businessId }: ReadContext,
  filter: LineFilter,
  range: OpenDateRange,
): Promise<StoredDelivery[]> {
  const isMatch = and(eq(deliveries.businessId, businessId), isSelected(filter, range));
  const lines = selectJsonRows(STORED_DELIVERY_COLUMNS, deliveries, and(isMatch, isPendingLine));
  const { rows } = await transaction.execute<{ lines: StoredDelivery[] }>(
    sql`select ${lines} as lines`,
  );
  return getOnlyRow(rows).lines;
}

/** The lines that other members delivered in bulk after `syncVersion`. */
export function listBulkLinesAfter(
  context: MemberReadContext,
  syncVersion: number,
): Promise<StoredDelivery[]> {
  return selectStoredDeliveries(
    context,
    and(gt(deliveries.bulkMarkVersion, syncVersion), ne(deliveries.markedBy, context.member.id)),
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

/** Lists every date on which a customer of `stops` has had a delivery sent to Needs review. */
export async function listReviewedStops(
  { transaction, businessId }: ReadContext,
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
