import { type SQL, sql } from 'drizzle-orm';

import { isAnyOf } from '../../db/bulk.ts';
import type { ReadContext } from '../../db/contexts.ts';
import { buildPeriodEndDate, buildPeriodStartDate, isBillable, STOP_ORDER } from './expressions.ts';
import type { BillingSelection } from './schemas.ts';

/** One row per product and price. `round` on numeric equals `calculateLineAmountPaise`. */
const LINE_AMOUNTS = sql`
  select product_id, unit_price_paise, min(date) as first_date, sum(delivered_qty) as qty,
    round(sum(delivered_qty) * unit_price_paise) as amount_paise
  from deliveries
  where ${isBillable(sql`period.start_date`, sql`period.end_date`)}
  group by product_id, unit_price_paise`;

/** One row, or none for a customer without deliveries, who therefore gets no invoice. */
const CUSTOMER_LINES = sql`
  select sum(line.amount_paise) as amount_paise,
    json_agg(json_build_object(
      'productId', products.id, 'name', products.name, 'unit', products.unit,
      'packSize', products.pack_size, 'hsnCode', products.hsn_code,
      'gstRatePercent', products.gst_rate_percent, 'qty', line.qty,
      'pricePaise', line.unit_price_paise, 'amountPaise', line.amount_paise
    ) order by products.name, products.id, line.first_date, line.unit_price_paise) as lines
  from (${LINE_AMOUNTS}) as line
  join products on products.id = line.product_id
  having count(*) > 0`;

/**
 * Selects the next invoice of each customer who has unbilled deliveries in the month. It stays in
 * SQL so that a month close neither moves its rows through Node nor blocks the event loop.
 */
export function buildInvoiceCalculation(
  { businessId, today }: ReadContext,
  { month, customerIds }: BillingSelection,
  periodEndDate = buildPeriodEndDate(month, today),
): SQL {
  return sql`
    select customers.id as customer_id,
      row_number() over (order by ${STOP_ORDER}) - 1 as stop_index,
      period.start_date as period_start_date,
      period.end_date as period_end_date,
      json_build_object(
        'name', businesses.name, 'address', businesses.address, 'phone', businesses.phone,
        'gstin', businesses.gstin, 'upiId', businesses.upi_id) as seller,
      json_build_object(
        'name', customers.name, 'addressLine', customers.address_line,
        'landmark', customers.landmark, 'phone', customers.phone, 'gstin', customers.gstin) as buyer,
      billed.lines,
      charge.amount_paise as delivery_charge_paise,
      billed.amount_paise + charge.amount_paise as subtotal_paise,
      customers.balance_paise as previous_due_paise,
      customers.deposit_paise, customers.bottle_count, customers.can_count, customers.crate_count
    from customers
    join businesses on businesses.id = customers.business_id
    left join routes on routes.id = customers.route_id
    cross join lateral (
      select ${buildPeriodStartDate(month)} as start_date, ${periodEndDate} as end_date) as period
    cross join lateral (${CUSTOMER_LINES}) as billed
    cross join lateral (
      select case when extract(day from period.start_date) = 1
        then coalesce(customers.monthly_charge_paise, businesses.monthly_charge_paise)
        else 0 end as amount_paise) as charge
    where customers.business_id = ${businessId}
      and ${customerIds ? isAnyOf(sql`customers.id`, customerIds) : sql`true`}`;
}
