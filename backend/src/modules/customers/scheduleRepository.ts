import { and, eq, gte, inArray, isNull, or, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { isAnyOf } from '../../db/bulk.ts';
import { selectRowColumns } from '../../db/businessRows.ts';
import type { ReadContext } from '../../db/contexts.ts';
import {
  customers,
  holidays,
  pauses,
  productIssues,
  subscriptions,
  subscriptionVersions,
} from '../../db/schema/index.ts';
import { holidaySchema } from '../../domain/holiday.ts';
import { pauseSchema } from '../../domain/pause.ts';
import { productIssueSchema, type ProductIssue } from '../../domain/productIssue.ts';
import {
  buildSchedules,
  type LineFilter,
  type Schedule,
  type ScheduleRows,
} from '../../domain/schedule.ts';
import { subscriptionSchema } from '../../domain/subscription.ts';
import { subscriptionVersionSchema } from '../../domain/subscriptionVersion.ts';
import { isIssuePattern } from '../../domain/terms.ts';
import { ROUTE_HISTORY_COLUMNS } from './customerRepository.ts';

export function matchesLineFilter(
  columns: Record<'subscriptionId' | 'customerId', PgColumn>,
  { subscriptionIds, customerIds }: LineFilter,
): SQL | undefined {
  return and(
    subscriptionIds && isAnyOf(columns.subscriptionId, subscriptionIds),
    customerIds && isAnyOf(columns.customerId, customerIds),
  );
}

function isOpenOrOnOrAfter(endDateColumn: PgColumn, date: string): SQL | undefined {
  return or(isNull(endDateColumn), gte(endDateColumn, date));
}

function isRunning(businessId: string, filter: LineFilter, fromDate: string): SQL | undefined {
  const { id: subscriptionId, customerId } = subscriptions;
  return and(
    eq(subscriptions.businessId, businessId),
    matchesLineFilter({ subscriptionId, customerId }, filter),
    isOpenOrOnOrAfter(subscriptions.endDate, fromDate),
  );
}

/** Lists the subscriptions that have not ended before `fromDate`. */
function listRunningSubscribers(
  { transaction, businessId }: ReadContext,
  filter: LineFilter,
  fromDate: string,
): Promise<ScheduleRows['subscribers']> {
  return transaction
    .select({
      subscription: selectRowColumns(subscriptions, subscriptionSchema),
      customer: ROUTE_HISTORY_COLUMNS,
    })
    .from(subscriptions)
    .innerJoin(customers, eq(customers.id, subscriptions.customerId))
    .where(isRunning(businessId, filter, fromDate));
}

function listProductIssues(
  { transaction, businessId }: ReadContext,
  fromDate: string,
): Promise<ProductIssue[]> {
  return transaction
    .select(selectRowColumns(productIssues, productIssueSchema))
    .from(productIssues)
    .where(
      and(eq(productIssues.businessId, businessId), gte(productIssues.deliveryDate, fromDate)),
    );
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
  const [subscribers, versions, pauseRows, holidayRows] = await Promise.all([
    listRunningSubscribers(context, filter, fromDate),
    transaction
      .select(selectRowColumns(subscriptionVersions, subscriptionVersionSchema))
      .from(subscriptionVersions)
      .where(
        and(
          eq(subscriptionVersions.businessId, businessId),
          inArray(subscriptionVersions.subscriptionId, subscriptionIds),
        ),
      ),
    transaction
      .select(selectRowColumns(pauses, pauseSchema))
      .from(pauses)
      .where(
        and(
          eq(pauses.businessId, businessId),
          inArray(pauses.subscriptionId, subscriptionIds),
          isOpenOrOnOrAfter(pauses.toDate, fromDate),
        ),
      ),
    transaction
      .select(selectRowColumns(holidays, holidaySchema))
      .from(holidays)
      .where(and(eq(holidays.businessId, businessId), gte(holidays.toDate, fromDate))),
  ]);
  const needsIssues =
    subscribers.some(({ subscription }) => isIssuePattern(subscription)) ||
    versions.some(isIssuePattern);
  return buildSchedules({
    subscribers,
    versions,
    productIssues: needsIssues ? await listProductIssues(context, fromDate) : [],
    pauses: pauseRows,
    holidays: holidayRows,
  });
}
