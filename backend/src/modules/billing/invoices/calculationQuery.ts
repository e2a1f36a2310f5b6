import { sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../../db/bulk.ts';
import type { ReadContext } from '../../../db/contexts.ts';
import { hasMonthlyRates } from '../../../db/monthlyRates.ts';
import { mayChangeInMonth } from '../../catalogue/index.ts';
import {
  buildPeriodEndDate,
  buildPeriodStartDate,
  CUSTOMER_ADDRESS,
  STOP_ORDER,
} from './expressions.ts';
import { buildLineAmounts, buildMonthlyLineAmounts, defineMonthlyPeriods } from './lineQuery.ts';
import type { BillingSelection } from './schemas.ts';

export interface CalculationOptions {
  periodEndDate?: SQL;
  /** The last date on which a row of `subscriptions` pays a monthly rate, if before the period's end. */
  lastMonthlyDate?: SQL;
  /** Selects only the customers who have a draft for the month. */
  requiresDraft?: boolean;
  /** False gives a business without monthly rates the same result from a smaller plan. */
  includesMonthlyRates?: boolean;
}

/**
 * One row, or none for a customer without a line, who therefore gets no invoice. `limit 1`
 * makes the product a key lookup; a plain join builds a hash table for every customer.
 */
function buildCustomerLines(businessId: string, monthlyPeriods: SQL | undefined): SQL {
  const monthlyLines =
    monthlyPeriods &&
    sql`union all select * from (${buildMonthlyLineAmounts(businessId)}) as rated where ${hasMonthlyRates(businessId)}`;
  return sql`
    ${monthlyPeriods}
    select sum(line.amount_paise) as amount_paise,
      json_agg(
        case when line.monthly is null then to_json(printed) else to_json(printed_monthly) end
        order by printed.name, line.product_id, line.monthly is null, line.first_date, line.unit_price_paise)
        as lines
    from (
      select *, null as monthly from (${buildLineAmounts(businessId, monthlyPeriods !== undefined)}) as daily
      ${monthlyLines}) as line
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
  return sql`(case when date_part('day', period_start_date) > 1 then 0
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
    includesMonthlyRates = true,
  }: CalculationOptions = {},
): SQL {
  const mayChange =
    includesMonthlyRates && !customerIds
      ? sql`${hasMonthlyRates(businessId)} and ${mayChangeInMonth(businessId, month)}`
      : sql`true`;
  const selectedCustomers = sql`
    select customers.*, row_number() over (order by ${STOP_ORDER}) as stop_no,
      ${buildPeriodStartDate(month)} as period_start_date, ${periodEndDate} as period_end_date,
      ${mayChange} as may_change
    from customers
    left join routes on routes.id = customers.route_id
    where customers.business_id = ${businessId}
      and ${customerIds ? isAnyOf(sql`customers.id`, customerIds) : sql`true`}
      and ${requiresDraft ? hasDraft(businessId, month) : sql`true`}
    order by stop_no`;
  const deliveryChargePaise = buildDeliveryCharge(businessId);
  const monthlyPeriods = includesMonthlyRates
    ? defineMonthlyPeriods(businessId, { lastDate: lastMonthlyDate, mayChange: sql`may_change` })
    : undefined;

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
    cross join lateral (${buildCustomerLines(businessId, monthlyPeriods)}) as billed
    where period_start_date <= period_end_date`;
}
