import { and, eq, gte, lte, not, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../db/bulk.ts';
import { hideAmount, selectRowColumns } from '../../db/businessRows.ts';
import type { MemberReadContext, ReadContext } from '../../db/contexts.ts';
import { customers, deliveries, reviewItems, routes } from '../../db/schema/index.ts';
import { isCustomerInScope } from '../../db/scope.ts';
import type { Customer } from '../../domain/customer.ts';
import type { DateRange, OpenDateRange } from '../../domain/dates.ts';
import { deliverySchema, type Delivery } from '../../domain/delivery.ts';
import type { LineFilter } from '../../domain/schedule.ts';
import { matchesLineFilter } from '../customers/index.ts';
import type { DeliverySortKey } from './deliverySchemas.ts';

export type StoredDelivery = Delivery & {
  firstMarkedAt: Date | null;
  clientId: string | null;
  syncVersion: number | null;
};

export type DatedStop = Pick<Delivery, 'customerId' | 'date'>;

/** The facts about a customer that decide how their lines may change. */
export type StopPolicy = Pick<
  Customer,
  'id' | 'routeId' | 'routeJoinedDate' | 'active' | 'lockedThroughDates'
> & {
  assumeDeliveredFrom: string | null;
  /** The date of the last Close account. No earlier day becomes due again. */
  closedDate: string | null;
};

/** A pending row with `expectedQty` 0 is cancelled, and counts nowhere. */
export const isPendingLine = sql`(${deliveries.status} = 'pending' and ${deliveries.expectedQty} > 0)`;
const isCancelled = sql`(${deliveries.status} = 'pending' and ${deliveries.expectedQty} = 0)`;

const CLOSED_DATE = sql<string | null>`(
  select (max(created_at) at time zone 'Asia/Kolkata')::date
  from account_closures where account_closures.customer_id = customers.id)`;

const DELIVERY_COLUMNS = selectRowColumns(deliveries, deliverySchema);

function selectStoredDeliveries(
  { transaction, businessId }: ReadContext,
  condition: SQL | undefined,
): Promise<StoredDelivery[]> {
  const { firstMarkedAt, clientId, syncVersion } = deliveries;
  return transaction
    .select({ ...DELIVERY_COLUMNS, firstMarkedAt, clientId, syncVersion })
    .from(deliveries)
    .where(and(eq(deliveries.businessId, businessId), condition));
}

function isSelected(filter: LineFilter, { fromDate, toDate }: OpenDateRange): SQL | undefined {
  return and(
    gte(deliveries.date, fromDate),
    toDate ? lte(deliveries.date, toDate) : undefined,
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
  range: DateRange,
): Promise<StoredDelivery[]> {
  return selectStoredDeliveries(context, isSelected(filter, range));
}

export function listPendingLines(
  context: ReadContext,
  filter: LineFilter,
  range: OpenDateRange,
): Promise<StoredDelivery[]> {
  return selectStoredDeliveries(context, and(isSelected(filter, range), isPendingLine));
}

export function listStopPolicies(
  { transaction, businessId }: ReadContext,
  { customerIds }: LineFilter,
): Promise<StopPolicy[]> {
  const { id, routeId, routeJoinedDate, active, lockedThroughDates } = customers;
  const { assumeDeliveredFrom } = routes;
  return transaction
    .select({
      id,
      routeId,
      routeJoinedDate,
      active,
      lockedThroughDates,
      assumeDeliveredFrom,
      closedDate: CLOSED_DATE,
    })
    .from(customers)
    .leftJoin(routes, eq(routes.id, routeId))
    .where(and(eq(customers.businessId, businessId), customerIds && isAnyOf(id, customerIds)));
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
    .select({ customerId, date: sql<string>`${change} -> 'payload' ->> 'date'` })
    .from(reviewItems)
    .where(
      and(
        eq(reviewItems.businessId, businessId),
        isAnyOf(customerId, customerIds),
        sql`${change} ->> 'entity' = 'delivery'`,
      ),
    );
}

export function selectVisibleDeliveries(
  { transaction, businessId, member }: MemberReadContext,
  filter: LineFilter,
  range: DateRange,
  { after, limit }: { after: DeliverySortKey | undefined; limit: number },
): Promise<Delivery[]> {
  const { id, date } = deliveries;
  return transaction
    .select({ ...DELIVERY_COLUMNS, unitPricePaise: hideAmount(member, deliveries.unitPricePaise) })
    .from(deliveries)
    .where(
      and(
        eq(deliveries.businessId, businessId),
        isCustomerInScope(member, deliveries.customerId),
        isSelected(filter, range),
        not(isCancelled),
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
