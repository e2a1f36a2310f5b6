import { and, eq, gte, inArray, isNull, lte, or, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { isAnyOf } from '../../db/bulk.ts';
import { selectRowColumns } from '../../db/businessRows.ts';
import type { ReadContext } from '../../db/contexts.ts';
import {
  customers,
  holidays,
  pauses,
  subscriptions,
  subscriptionVersions,
} from '../../db/schema/index.ts';
import { holidaySchema } from '../../domain/holiday.ts';
import { pauseSchema } from '../../domain/pause.ts';
import {
  buildSchedules,
  type LineFilter,
  type RoutedSubscription,
  type Schedule,
} from '../../domain/schedule.ts';
import { subscriptionSchema } from '../../domain/subscription.ts';
import { subscriptionVersionSchema } from '../../domain/subscriptionVersion.ts';

export type SubscriptionRecord = typeof subscriptions.$inferSelect;

export function matchesLineFilter(
  columns: Record<'subscriptionId' | 'customerId' | 'productId', PgColumn>,
  { subscriptionIds, customerIds, productId }: LineFilter,
): SQL | undefined {
  return and(
    subscriptionIds && isAnyOf(columns.subscriptionId, subscriptionIds),
    customerIds && isAnyOf(columns.customerId, customerIds),
    productId ? eq(columns.productId, productId) : undefined,
  );
}

function isOpenOrOnOrAfter(endDateColumn: PgColumn, date: string): SQL | undefined {
  return or(isNull(endDateColumn), gte(endDateColumn, date));
}

function isRunning(businessId: string, filter: LineFilter, fromDate: string): SQL | undefined {
  const { id: subscriptionId, customerId, productId } = subscriptions;
  return and(
    eq(subscriptions.businessId, businessId),
    matchesLineFilter({ subscriptionId, customerId, productId }, filter),
    isOpenOrOnOrAfter(subscriptions.endDate, fromDate),
  );
}

/** Lists the subscriptions that have not ended before `fromDate`. */
function listRunningSubscriptions(
  { transaction, businessId }: ReadContext,
  filter: LineFilter,
  fromDate: string,
): Promise<RoutedSubscription[]> {
  return transaction
    .select({
      ...selectRowColumns(subscriptions, subscriptionSchema),
      routeId: customers.routeId,
      routeJoinedDate: customers.routeJoinedDate,
    })
    .from(subscriptions)
    .innerJoin(customers, eq(customers.id, subscriptions.customerId))
    .where(isRunning(businessId, filter, fromDate));
}

/** Lists the subscription `originalId` and its replacements, of those that start by `lastDate`. */
export async function listReplacementChainIds(
  { transaction, businessId }: ReadContext,
  { customerId, originalId }: { customerId: string; originalId: string },
  lastDate: string | null,
): Promise<string[]> {
  const rows = await transaction
    .select({ id: subscriptions.id })
    .from(subscriptions)
    .where(
      and(
        eq(subscriptions.businessId, businessId),
        eq(subscriptions.customerId, customerId),
        or(eq(subscriptions.id, originalId), eq(subscriptions.originalSubscriptionId, originalId)),
        lastDate ? lte(subscriptions.startDate, lastDate) : undefined,
      ),
    );
  return rows.map((row) => row.id);
}

/** The schedules are complete for `fromDate` and later. Nothing else is due on those dates. */
export async function loadSchedules(
  context: ReadContext,
  filter: LineFilter,
  fromDate: string,
): Promise<Schedule[]> {
  if (filter.subscriptionIds?.length === 0) return [];
  const { transaction, businessId } = context;
  const subscriptionIds = transaction
    .select({ id: subscriptions.id })
    .from(subscriptions)
    .where(isRunning(businessId, filter, fromDate));
  return buildSchedules({
    subscriptions: await listRunningSubscriptions(context, filter, fromDate),
    versions: await transaction
      .select(selectRowColumns(subscriptionVersions, subscriptionVersionSchema))
      .from(subscriptionVersions)
      .where(
        and(
          eq(subscriptionVersions.businessId, businessId),
          inArray(subscriptionVersions.subscriptionId, subscriptionIds),
        ),
      ),
    pauses: await transaction
      .select(selectRowColumns(pauses, pauseSchema))
      .from(pauses)
      .where(
        and(
          eq(pauses.businessId, businessId),
          inArray(pauses.subscriptionId, subscriptionIds),
          isOpenOrOnOrAfter(pauses.toDate, fromDate),
        ),
      ),
    holidays: await transaction
      .select(selectRowColumns(holidays, holidaySchema))
      .from(holidays)
      .where(and(eq(holidays.businessId, businessId), gte(holidays.toDate, fromDate))),
  });
}
