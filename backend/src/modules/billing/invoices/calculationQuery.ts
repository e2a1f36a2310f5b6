import { sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../../db/bulk.ts';
import type { ReadContext } from '../../../db/contexts.ts';
import { getMonthStartDate } from '../../../domain/dates.ts';
import {
  buildPeriodEndDate,
  buildPeriodStartDate,
  CUSTOMER_ADDRESS,
  isBillable,
  STOP_ORDER,
} from './expressions.ts';
import type { BillingSelection } from './schemas.ts';

export interface CalculationOptions {
  periodEndDate?: SQL;
  /** Selects only the customers who have a draft for the month. */
  requiresDraft?: boolean;
}

/** `getGstRatePercent` in SQL. */
export function buildGstRatePercent(productId: SQL, date: SQL): SQL {
  return sql`(
    select coalesce(
      jsonb_path_query_first(earlier_gst_rates, '$[*] ? ($date < @.beforeDate).gstRatePercent',
        jsonb_build_object('date', ${date}))::numeric,
      gst_rate_percent)
    from products where id = ${productId})`;
}

/**
 * One row per product, price and GST rate. Deliveries are first summed between the dates on which
 * any rate changed, so a rate is not looked up for each of them. `dated_rate` is null if no rate has
 * changed since `fromDate`. `round` on numeric equals `calculateLineAmountPaise`.
 */
export function buildLineAmounts(businessId: string, fromDate = '-infinity'): SQL {
  const rateChangeDates = sql`array(
    select distinct "beforeDate"
    from products, jsonb_to_recordset(earlier_gst_rates) as rate ("beforeDate" date)
    where business_id = ${businessId} and "beforeDate" > ${fromDate} order by 1)`;
  return sql`
    select product_id, unit_price_paise, min(first_date) as first_date, sum(qty) as qty,
      case when cardinality(${rateChangeDates}) > 0
        then ${buildGstRatePercent(sql`period.product_id`, sql`period.first_date`)} end as dated_rate,
      round(sum(qty) * unit_price_paise)::bigint as amount_paise
    from (
      select product_id, unit_price_paise, min(date) as first_date, sum(delivered_qty) as qty
      from deliveries
      where ${isBillable(sql`period_start_date`, sql`period_end_date`)}
      group by unit_price_paise, product_id, width_bucket(date, ${rateChangeDates})) as period
    group by unit_price_paise, product_id, dated_rate`;
}

/**
 * One row, or none for a customer without deliveries, who therefore gets no invoice. `limit 1`
 * makes the product a key lookup; a plain join builds a hash table for every customer.
 */
function buildCustomerLines(businessId: string, month: string): SQL {
  return sql`
    select sum(line.amount_paise) as amount_paise,
      json_agg(printed order by printed.name, line.product_id, line.first_date, line.unit_price_paise)
        as lines
    from (${buildLineAmounts(businessId, getMonthStartDate(month))}) as line
    cross join lateral (
      select id as "productId", name, unit, pack_size as "packSize", hsn_code as "hsnCode",
        coalesce(line.dated_rate, gst_rate_percent) as "gstRatePercent", line.qty,
        line.unit_price_paise as "pricePaise", line.amount_paise as "amountPaise"
      from products where id = line.product_id limit 1) as printed
    having count(*) > 0`;
}

/** The monthly charge is on the month's first invoice. */
export function buildDeliveryCharge(businessId: string): SQL {
  return sql`(case when extract(day from period_start_date) > 1 then 0
    else coalesce(customers.monthly_charge_paise,
      (select monthly_charge_paise from businesses where id = ${businessId})) end)`;
}

function hasDraft(businessId: string, month: string): SQL {
  // `is true` keeps this a hashed subquery. As a join, its plan would depend on statistics.
  return sql`(customers.id in (
    select customer_id from invoices
    where business_id = ${businessId} and month = ${month} and status = 'draft')) is true`;
}

/**
 * Selects the next invoice of each customer who has unbilled deliveries in the month. It stays in
 * SQL so that a month close neither moves its rows through Node nor blocks the event loop. Each
 * customer's deliveries are one index range, so the plan does not depend on fresh statistics.
 */
export function buildInvoiceCalculation(
  { businessId, today }: ReadContext,
  { month, customerIds }: BillingSelection,
  {
    periodEndDate = buildPeriodEndDate(month, today),
    requiresDraft = false,
  }: CalculationOptions = {},
): SQL {
  const selectedCustomers = sql`
    select customers.*, row_number() over (order by ${STOP_ORDER}) as stop_no,
      ${buildPeriodStartDate(month)} as period_start_date, ${periodEndDate} as period_end_date
    from customers
    left join routes on routes.id = customers.route_id
    where customers.business_id = ${businessId}
      and ${customerIds ? isAnyOf(sql`customers.id`, customerIds) : sql`true`}
      and ${requiresDraft ? hasDraft(businessId, month) : sql`true`}
    order by stop_no`;
  const deliveryChargePaise = buildDeliveryCharge(businessId);

  return sql`
    select customers.id as customer_id, period_start_date, period_end_date,
      row_number() over (order by stop_no) - 1 as invoice_index,
      (select json_build_object(
        'name', name, 'address', address, 'phone', phone, 'gstin', gstin, 'upiId', upi_id)
        from businesses where id = ${businessId}) as seller,
      json_build_object('name', name, 'addressLine', ${CUSTOMER_ADDRESS}, 'landmark', landmark,
        'phone', phone, 'gstin', gstin) as buyer,
      billed.lines,
      ${deliveryChargePaise} as delivery_charge_paise,
      billed.amount_paise + ${deliveryChargePaise} as subtotal_paise,
      balance_paise as previous_due_paise, deposit_paise, bottle_count, can_count, crate_count
    from (${selectedCustomers}) as customers
    cross join lateral (${buildCustomerLines(businessId, month)}) as billed`;
}
