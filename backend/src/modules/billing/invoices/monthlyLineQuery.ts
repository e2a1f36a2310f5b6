import { sql, type SQL } from 'drizzle-orm';
import type { ReadContext } from '../../../db/contexts.ts';
import { hasMonthlyRates } from '../../../db/monthlyRates.ts';
import { getEarlierDate, getMonthEndDate } from '../../../domain/dates.ts';
import { buildInvoiceCalculation } from './calculationQuery.ts';

/**
 * The month's lines at a monthly rate, as final invoices stored them or as the next invoice would
 * have them with today. Columns: `customer_id` and `line`, an `InvoiceLine`.
 */
export function buildMonthlyLines(context: ReadContext, month: string): SQL {
  const { businessId, today } = context;
  const periodEndDate = sql`${getEarlierDate(getMonthEndDate(month), today)}::date`;
  return sql`
    select customer_id, line
    from (
      select customer_id, lines from invoices
      where business_id = ${businessId} and month = ${month} and status = 'final'
      union all
      select customer_id, lines
      from (${buildInvoiceCalculation(context, { month }, { periodEndDate })}) as unbilled
      where ${hasMonthlyRates(businessId)}) as bills,
      jsonb_path_query(lines::jsonb, '$[*] ? (exists(@.monthly))') as line`;
}

/**
 * One row for each subscription and day of `buildMonthlyLines`. `covered_qty` is what was delivered
 * under the rate. `difference_paise` is the day's share of the line, less that at the daily price.
 */
export function buildMonthlyDays(context: ReadContext, month: string): SQL {
  return sql`
    select billed.customer_id, day.date, coalesce(covered.product_id, rated."productId") as product_id,
      coalesce(covered.qty, 0) as covered_qty,
      "amountPaise" * period.qty / (rated.qty * "dayCount")
        - coalesce(covered.qty * covered.unit_price_paise, 0) as difference_paise
    from (${buildMonthlyLines(context, month)}) as billed,
      jsonb_to_record(line) as rated ("productId" uuid, qty numeric, "amountPaise" bigint, monthly jsonb),
      jsonb_to_record(monthly) as days ("dayCount" integer, periods jsonb),
      jsonb_to_recordset(periods) as period ("subscriptionId" uuid, "fromDate" date, "toDate" date, qty numeric),
      lateral (select "fromDate" + generate_series(0, "toDate" - "fromDate") as date) as day
      left join lateral (
        select product_id, unit_price_paise, least(delivered_qty, period.qty) as qty
        from deliveries
        where customer_id = billed.customer_id and date = day.date and subscription_id = "subscriptionId"
        limit 1) as covered on true`;
}
