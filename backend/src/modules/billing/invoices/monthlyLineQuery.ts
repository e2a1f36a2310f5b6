import { sql, type SQL } from 'drizzle-orm';
import type { ReadContext } from '../../../db/contexts.ts';
import { isDeliveryBetween } from '../../../db/deliveryRange.ts';
import { hasMonthlyRates } from '../../../db/monthlyRates.ts';
import { getEarlierDate, getMonthEndDate } from '../../../domain/dates.ts';
import { buildInvoiceCalculation } from './calculationQuery.ts';

/**
 * The month's final invoices, and the next invoices as they would be with today. Columns:
 * `is_final`, `customer_id`, `lines`, `delivery_charge_paise` and `subtotal_paise`.
 */
export function buildMonthBills(
  context: ReadContext,
  month: string,
  includesUnbilled = sql`true`,
): SQL {
  const periodEndDate = sql`${getEarlierDate(getMonthEndDate(month), context.today)}::date`;
  return sql`
    select true as is_final, customer_id, lines, delivery_charge_paise, subtotal_paise
    from invoices
    where business_id = ${context.businessId} and month = ${month} and status = 'final'
    union all
    select false, customer_id, lines, delivery_charge_paise, subtotal_paise
    from (${buildInvoiceCalculation(context, { month }, { periodEndDate })}) as unbilled
    where ${includesUnbilled}`;
}

/** The lines of `buildMonthBills` at a monthly rate. Columns: `customer_id` and `line`, an `InvoiceLine`. */
export function buildMonthlyLines(context: ReadContext, month: string): SQL {
  return sql`
    select customer_id, line
    from (${buildMonthBills(context, month, hasMonthlyRates(context.businessId))}) as bills,
      jsonb_path_query(lines::jsonb, '$[*] ? (exists(@.monthly))') as line`;
}

/**
 * One row for each subscription and day at a monthly rate in `bills`, which holds the rows of
 * `buildMonthBills`. `covered_qty` is what was delivered under the rate. `difference_paise` is the
 * day's share of the line, less that at the daily price.
 */
export function buildMonthlyDays(bills: SQL): SQL {
  return sql`
    select billed.customer_id, day.date, coalesce(covered.product_id, rated."productId") as product_id,
      coalesce(covered.qty, 0) as covered_qty,
      day.share_paise - coalesce(covered.qty * covered.unit_price_paise, 0) as difference_paise
    from ${bills} as billed,
      json_to_recordset(lines) as rated ("productId" uuid, qty numeric, "amountPaise" bigint, monthly json),
      json_to_record(monthly) as days ("dayCount" integer, periods json),
      json_to_recordset(periods) as period ("subscriptionId" uuid, "fromDate" date, "toDate" date, qty numeric),
      lateral (
        select "fromDate" + generate_series(0, "toDate" - "fromDate") as date,
          "amountPaise" * period.qty / (rated.qty * "dayCount") as share_paise) as day
      left join lateral (
        select product_id, unit_price_paise, least(delivered_qty, period.qty) as qty
        from deliveries
        where customer_id = billed.customer_id and ${isDeliveryBetween(sql`day.date`, sql`day.date`)}
          and subscription_id = "subscriptionId"
        limit 1) as covered on true
    where monthly is not null`;
}
