import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { ReadContext, WriteContext } from '../../../db/contexts.ts';
import { isDeliveryBetween } from '../../../db/deliveryRange.ts';
import { accountClosures } from '../../../db/schema/index.ts';
import { addDays, getEarlierDate, getMonthEndDate } from '../../../domain/dates.ts';
import { buildMonthlyPeriods } from '../../catalogue/index.ts';
import { calculateInvoices } from '../invoices/calculateInvoices.ts';
import type { ClosureResult } from './schemas.ts';

export type ClosureRecord = typeof accountClosures.$inferSelect;

/** Not filtered by business, so that the caller can refuse an id that another business uses. */
export async function findClosure(
  { transaction }: ReadContext,
  id: string,
): Promise<ClosureRecord | undefined> {
  const [closure] = await transaction
    .select()
    .from(accountClosures)
    .where(eq(accountClosures.id, id));
  return closure;
}

export async function findLastClosure(
  { transaction, businessId }: ReadContext,
  customerId: string,
): Promise<ClosureRecord | undefined> {
  const [closure] = await transaction
    .select()
    .from(accountClosures)
    .where(
      and(eq(accountClosures.businessId, businessId), eq(accountClosures.customerId, customerId)),
    )
    .orderBy(desc(accountClosures.createdAt))
    .limit(1);
  return closure;
}

export async function insertClosure(
  { transaction, businessId, now }: WriteContext,
  closure: ClosureResult & { id: string; customerId: string },
): Promise<void> {
  await transaction.insert(accountClosures).values({ ...closure, businessId, createdAt: now });
}

/** Closing ends a row of `subscriptions` yesterday, or today if today's delivery was made. */
function buildClosingDate(today: string): SQL {
  return sql`coalesce(
    (select date from deliveries
      where customer_id = subscriptions.customer_id and ${isDeliveryBetween(today, today)}
        and subscription_id = subscriptions.id and delivered_qty > 0),
    ${addDays(today, -1)})`;
}

/** By subscription id, the last day at a monthly rate that closing the account now leaves. */
export async function findLastMonthlyDates(
  { transaction, businessId, today }: ReadContext,
  customerId: string,
): Promise<Map<string, string>> {
  const periods = buildMonthlyPeriods({
    fromDate: sql`'-infinity'::date`,
    toDate: sql`${today}::date`,
    lastDate: buildClosingDate(today),
  });
  const { rows } = await transaction.execute<{ id: string; date: string }>(sql`
    select subscription_id as id, max(to_date) as date
    from customers, lateral (${periods}) as periods
    where customers.business_id = ${businessId} and customers.id = ${customerId}
    group by subscription_id`);
  return new Map(rows.map(({ id, date }) => [id, date]));
}

/** The sum of the invoices for `months` that closing the account now would issue. */
export async function sumClosingPaise(
  context: ReadContext,
  customerId: string,
  months: readonly string[],
): Promise<number> {
  const { today } = context;
  const lastMonthlyDates = await findLastMonthlyDates(context, customerId);
  let totalPaise = 0;
  for (const month of months) {
    const [invoice] = await calculateInvoices(
      context,
      { month, customerIds: [customerId] },
      {
        periodEndDate: sql`${getEarlierDate(getMonthEndDate(month), today)}::date`,
        getLastMonthlyDate: (id) => lastMonthlyDates.get(id) ?? addDays(today, -1),
      },
    );
    totalPaise += invoice?.subtotalPaise ?? 0;
  }
  return totalPaise;
}
