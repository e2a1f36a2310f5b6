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
import { hasMonthlyRates } from '../../../db/monthlyRates.ts';
import { buildMonthlyPeriods } from '../../catalogue/index.ts';

export interface CalculationOptions {
  periodEndDate?: SQL;
  /** The last date on which a row of `subscriptions` pays a monthly rate, if before the period's end. */
  lastMonthlyDate?: SQL;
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

/** The `with` clause that the line amounts read. It starts on the 1st, for the rounding. */
export function defineMonthlyPeriods(businessId: string | SQL, lastDate?: SQL): SQL {
  const periods = buildMonthlyPeriods({
    fromDate: sql`date_trunc('month', period_start_date::timestamp)::date`,
    toDate: sql`period_end_date`,
    splitDate: sql`period_start_date`,
    lastDate,
  });
  return sql`with monthly_periods as materialized (
    select * from (${periods}) as periods where ${hasMonthlyRates(businessId)})`;
}

/** The sorted dates after `fromDate` on which a GST rate of the business changed. */
function buildRateChangeDates(businessId: string | SQL, fromDate: string): SQL {
  return sql`array(
    select distinct "beforeDate"
    from products, jsonb_to_recordset(earlier_gst_rates) as rate ("beforeDate" date)
    where business_id = ${businessId} and "beforeDate" > ${fromDate} order by 1)`;
}

const DELIVERY_KEY = sql`product_id, unit_price_paise, subscription_id, delivered_thousandths`;

/**
 * Counts the period's equal deliveries between the dates on which a GST rate or a monthly period
 * changes, so any `date` of a row stands for all of them. One branch runs for a customer. The
 * first is an index-only scan, for a whole month without such a change.
 */
function buildDeliveryCounts(rateChangeDates: SQL): SQL {
  const isUniformMonth = sql`(change_dates = '{}'
    and extract(day from period_start_date) = 1 and extract(day from period_end_date + 1) = 1)`;
  return sql`
    select counts.*
    from (
      select array(
        select change_date
        from unnest(${rateChangeDates} || array(select unnest(array[from_date, to_date + 1]) from monthly_periods))
          as change_date
        where change_date > period_start_date and change_date <= period_end_date order by 1) as change_dates
      offset 0) as changes,
      lateral (
        select ${DELIVERY_KEY}, count(*) as delivery_count, period_start_date as date,
          min(unit_price_paise) over product < max(unit_price_paise) over product as needs_first_date
        from deliveries
        where ${isUniformMonth} and customer_id = customers.id and month_start_date = period_start_date
          and delivered_thousandths > 0
        group by ${DELIVERY_KEY} window product as (partition by product_id)
        union all
        select ${DELIVERY_KEY}, count(*), min(date), false
        from deliveries
        where not ${isUniformMonth} and ${isBillable(sql`period_start_date`, sql`period_end_date`)}
        group by ${DELIVERY_KEY}, width_bucket(date, change_dates)) as counts`;
}

/** Orders the lines of a product with several prices. Only then are its rows read for their dates. */
const FIRST_DATE = sql`case when not needs_first_date then counts.date else (
  select min(date) from deliveries
  where customer_id = customers.id and month_start_date = period_start_date
    and (product_id, unit_price_paise, delivered_thousandths)
      = (counts.product_id, counts.unit_price_paise, counts.delivered_thousandths)
    and subscription_id is not distinct from counts.subscription_id) end`;

/**
 * One row per product, daily price and GST rate, without what monthly rates cover. `dated_rate` is
 * null if no rate has changed since `fromDate`. `round` on numeric equals `calculateLineAmountPaise`.
 */
export function buildLineAmounts(businessId: string | SQL, fromDate = '-infinity'): SQL {
  const rateChangeDates = buildRateChangeDates(businessId, fromDate);
  const qty = sql`sum(delivery_count * (delivered_thousandths * 0.001 - coalesce(covered.quantity, 0)))`;
  return sql`
    select counts.product_id, unit_price_paise, min(${FIRST_DATE}) as first_date, ${qty} as qty,
      case when cardinality(${rateChangeDates}) > 0
        then ${buildGstRatePercent(sql`counts.product_id`, sql`counts.date`)} end as dated_rate,
      round(${qty} * unit_price_paise)::bigint as amount_paise
    from (${buildDeliveryCounts(rateChangeDates)}) as counts
    left join monthly_periods as covered
      on covered.subscription_id = counts.subscription_id and counts.date between from_date and to_date
    where delivered_thousandths > coalesce(covered.quantity, 0) * 1000
    group by unit_price_paise, counts.product_id, dated_rate`;
}

/**
 * One row per product, monthly rate, quantity and GST rate, with the columns of `buildLineAmounts`
 * and `monthly`. It rounds as `calculateUnbilledMonthlyPaise` does.
 */
export function buildMonthlyLineAmounts(): SQL {
  const isUnbilled = sql`from_date >= period_start_date`;
  const monthDayCount = sql`extract(day from
    date_trunc('month', period_start_date::timestamp) + interval '1 month - 1 day')::integer`;
  const roundAmount = (condition: SQL): SQL =>
    sql`round(monthly_price_paise * coalesce(sum(unit_days) filter (where ${condition}), 0) / ${monthDayCount})`;
  return sql`
    select product_id, monthly_price_paise, min(from_date) filter (where ${isUnbilled}), day_qty, dated_rate,
      (${roundAmount(sql`true`)} - ${roundAmount(sql`not ${isUnbilled}`)})::bigint as amount_paise,
      json_build_object('monthDayCount', ${monthDayCount},
        'dayCount', (sum(unit_days) filter (where ${isUnbilled}) / day_qty)::integer,
        'periods', json_agg(
          json_build_object('subscriptionId', subscription_id, 'fromDate', from_date, 'toDate', to_date,
            'qty', quantity)
          order by from_date, subscription_id) filter (where ${isUnbilled})) as monthly
    from (
      select *, quantity * (to_date - from_date + 1) as unit_days,
        sum(quantity) over (partition by product_id, from_date) as day_qty,
        ${buildGstRatePercent(sql`rated.product_id`, sql`rated.from_date`)} as dated_rate
      from monthly_periods as rated) as period
    group by product_id, monthly_price_paise, day_qty, dated_rate
    having bool_or(${isUnbilled})`;
}

/**
 * One row, or none for a customer without a line, who therefore gets no invoice. `limit 1`
 * makes the product a key lookup; a plain join builds a hash table for every customer.
 */
function buildCustomerLines(businessId: string, month: string, lastMonthlyDate?: SQL): SQL {
  return sql`
    ${defineMonthlyPeriods(businessId, lastMonthlyDate)}
    select sum(line.amount_paise) as amount_paise,
      json_agg(
        case when line.monthly is null then to_json(printed) else to_json(printed_monthly) end
        order by printed.name, line.product_id, line.monthly is null, line.first_date, line.unit_price_paise)
        as lines
    from (
      select *, null as monthly from (${buildLineAmounts(businessId, getMonthStartDate(month))}) as daily
      union all
      select * from (${buildMonthlyLineAmounts()}) as rated where ${hasMonthlyRates(businessId)}) as line
    cross join lateral (
      select id as "productId", name, unit, pack_size as "packSize", hsn_code as "hsnCode",
        coalesce(line.dated_rate, gst_rate_percent) as "gstRatePercent", line.qty,
        line.unit_price_paise as "pricePaise", line.amount_paise as "amountPaise"
      from products where id = line.product_id limit 1) as printed
    cross join lateral (select printed.*, line.monthly) as printed_monthly
    having count(*) > 0`;
}

/** The monthly charge is on the month's first invoice. */
export function buildDeliveryCharge(businessId: string | SQL): SQL {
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
 * Selects the next invoice of each customer who has something to bill in the month. It stays in
 * SQL so that a month close neither moves its rows through Node nor blocks the event loop. Each
 * customer's deliveries are one index range, so the plan does not depend on fresh statistics.
 */
export function buildInvoiceCalculation(
  { businessId, today }: ReadContext,
  { month, customerIds }: BillingSelection,
  {
    periodEndDate = buildPeriodEndDate(month, today),
    lastMonthlyDate,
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
    cross join lateral (${buildCustomerLines(businessId, month, lastMonthlyDate)}) as billed
    where period_start_date <= period_end_date`;
}
