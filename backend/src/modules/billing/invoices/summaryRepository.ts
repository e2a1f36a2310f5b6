import { sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../../db/bulk.ts';
import { getOnlyRow } from '../../../db/businessRows.ts';
import type { MemberReadContext, ReadContext } from '../../../db/contexts.ts';
import { products } from '../../../db/schema/index.ts';
import { sumBy } from '../../../domain/collections.ts';
import {
  addDays,
  addMonths,
  getMonth,
  getMonthEndDate,
  getMonthStartDate,
  listDates,
} from '../../../domain/dates.ts';
import { selectMonthlyRateMonths } from '../../catalogue/index.ts';
import { matchesCustomerFilter } from '../../customers/index.ts';
import { getBusiness } from '../../identity/index.ts';
import { INVOICE_SETTLEMENT } from '../../ledger/index.ts';
import { isDeliveryLocked, isPendingLine } from '../../rounds/index.ts';
import { calculateInvoiceBatches } from './calculateInvoices.ts';
import { findCurrentDrafts, type StoredDraft } from './draftRepository.ts';
import {
  buildDraftEndDate,
  buildPeriodEndDate,
  buildPeriodStartDate,
  hasBillableDays,
  hasDraft,
  type RateOptions,
} from './expressions.ts';
import type { MonthSummary, MonthSummaryQuery } from './schemas.ts';

type DraftFigures = Omit<StoredDraft, 'id'>;
type FinalTotals = Pick<
  MonthSummary,
  'finalCount' | 'billedPaise' | 'collectedPaise' | 'roundOffPaise' | 'outstandingPaise'
>;
type DraftTotals = Pick<
  MonthSummary,
  'draftCount' | 'draftSubtotalPaise' | 'productsWithoutHsnCode'
>;

export async function sumFinalInvoices(
  context: MemberReadContext,
  { month, customerId }: MonthSummaryQuery,
): Promise<FinalTotals> {
  const { rows } = await context.transaction.execute<FinalTotals>(sql`
    select count(*) as "finalCount", coalesce(sum(subtotal_paise), 0) as "billedPaise",
      coalesce(sum(paid_paise), 0) as "collectedPaise",
      coalesce(sum(round_off_paise), 0) as "roundOffPaise",
      coalesce(sum(unpaid_paise), 0) as "outstandingPaise"
    from invoices
    join customers on customers.id = invoices.customer_id
    cross join lateral ${INVOICE_SETTLEMENT} as settlement
    where invoices.business_id = ${context.businessId} and invoices.month = ${month}
      and invoices.status = 'final' and ${matchesCustomerFilter(context, { customerId })}`);
  return getOnlyRow(rows);
}

/** Of the drafts whose buyer and seller both have a GSTIN. */
async function listProductsWithoutHsnCode(
  context: ReadContext,
  drafts: readonly DraftFigures[],
): Promise<DraftTotals['productsWithoutHsnCode']> {
  const productIds = drafts
    .flatMap(({ gstLines }) => gstLines ?? [])
    .filter((line) => line.hsnCode === null)
    .map((line) => line.productId);
  if (productIds.length === 0 || (await getBusiness(context)).gstin === null) return [];
  return context.transaction
    .select({ id: products.id, name: products.name })
    .from(products)
    .where(isAnyOf(products.id, productIds))
    .orderBy(products.name);
}

async function calculateDrafts(
  context: ReadContext,
  month: string,
  condition: SQL,
): Promise<DraftFigures[]> {
  const batches = calculateInvoiceBatches(
    context,
    { month },
    {
      periodEndDate: buildDraftEndDate(month, context.today),
      condition: sql`${hasDraft(context.businessId, month)} and ${condition}`,
    },
  );
  const drafts: DraftFigures[] = [];
  for await (const batch of batches) {
    for (const { subtotalPaise, buyer, lines } of batch)
      drafts.push({ subtotalPaise, gstLines: buyer.gstin === null ? null : lines });
  }
  return drafts;
}

/** Adds up the drafts as Finalize would write them now. */
export async function sumDrafts(
  context: MemberReadContext,
  { month, customerId }: MonthSummaryQuery,
): Promise<DraftTotals> {
  const condition = matchesCustomerFilter(context, { customerId });
  const drafts =
    (await findCurrentDrafts(context, { month, condition })) ??
    (await calculateDrafts(context, month, condition));
  return {
    draftCount: drafts.length,
    draftSubtotalPaise: sumBy(drafts, (draft) => draft.subtotalPaise),
    productsWithoutHsnCode: await listProductsWithoutHsnCode(context, drafts),
  };
}

export async function countUnbilledCustomers(
  context: MemberReadContext,
  { month, customerId }: MonthSummaryQuery,
  options: RateOptions,
): Promise<number> {
  const isUnbilled = hasBillableDays(
    buildPeriodStartDate(month),
    buildPeriodEndDate(month, context.today),
    options,
  );
  const { rows } = await context.transaction.execute<{ customerCount: number }>(sql`
    select count(*) as "customerCount"
    from customers
    where customers.business_id = ${context.businessId}
      and ${matchesCustomerFilter(context, { customerId })}
      and ${getMonthEndDate(month)} <> all(customers.locked_through_dates) and ${isUnbilled}`);
  return getOnlyRow(rows).customerCount;
}

/** Counts the unlocked stops up to `toDate` that have a pending line. */
export async function countUnmarkedStopsByDate(
  context: MemberReadContext,
  { month, customerId }: Partial<MonthSummaryQuery>,
  toDate: string,
): Promise<MonthSummary['unmarkedDates']> {
  const isInMonth = month
    ? sql`deliveries.date between ${getMonthStartDate(month)} and ${getMonthEndDate(month)}`
    : sql`true`;
  const { rows } = await context.transaction.execute<{ date: string; stopCount: number }>(sql`
    select deliveries.date, count(distinct deliveries.customer_id) as "stopCount"
    from deliveries
    join customers on customers.id = deliveries.customer_id
    where deliveries.business_id = ${context.businessId} and deliveries.date <= ${toDate}
      and ${isInMonth} and ${isPendingLine} and not ${isDeliveryLocked}
      and ${matchesCustomerFilter(context, { customerId })}
    group by deliveries.date
    order by deliveries.date`);
  return rows;
}

/** From the 1st of last month to yesterday. Each date's search ends at its first pending line. */
export async function listUnmarkedDates(context: MemberReadContext): Promise<string[]> {
  const { transaction, businessId, today } = context;
  const dates = listDates(getMonthStartDate(addMonths(getMonth(today), -1)), addDays(today, -1));
  const { rows } = await transaction.execute<{ date: string }>(sql`
    select days.date
    from unnest(${sql.param(dates)}::date[]) as days (date)
    cross join lateral (
      select from deliveries
      cross join lateral (select * from customers where id = deliveries.customer_id limit 1) as customers
      where deliveries.business_id = ${businessId} and deliveries.date = days.date
        and ${isPendingLine} and not ${isDeliveryLocked} and ${matchesCustomerFilter(context, {})}
      limit 1) as unmarked
    order by days.date`);
  return rows.map((row) => row.date);
}

/** The months up to `lastMonth` with a delivery row or a possible monthly rate, oldest first. */
export async function listDeliveryMonths(
  { transaction, businessId }: ReadContext,
  lastMonth: string,
): Promise<string[]> {
  // Each step is one index lookup of the first date after a month, so no month's rows are read.
  const { rows } = await transaction.execute<{ month: string }>(sql`
    with recursive first_dates (date) as (
      select min(date) from deliveries where business_id = ${businessId}
      union all
      select (
        select min(date) from deliveries
        where business_id = ${businessId}
          and date >= (date_trunc('month', first_dates.date::timestamp) + interval '1 month')::date)
      from first_dates where date is not null)
    select to_char(date, 'YYYY-MM') as month
    from first_dates where date <= ${getMonthEndDate(lastMonth)}
    union ${selectMonthlyRateMonths(businessId, lastMonth)}
    order by month`);
  return rows.map((row) => row.month);
}
