import { sql, type SQL } from 'drizzle-orm';
import { getOnlyRow } from '../../../db/businessRows.ts';
import type { ReadContext } from '../../../db/contexts.ts';
import {
  getEarlierDate,
  getMonthEndDate,
  getMonthStartDate,
  type DateRange,
} from '../../../domain/dates.ts';
import { buildCostPaise } from '../../catalogue/index.ts';
import { selectRouteIdOn } from '../../customers/index.ts';
import { isEntryInForce } from '../../ledger/index.ts';
import { buildRoundLosses } from '../../rounds/index.ts';
import { buildGstRatePercent, buildInvoiceCalculation } from '../invoices/calculationQuery.ts';
import { buildMonthlyDays } from '../invoices/monthlyLineQuery.ts';
import { isDateInMonth } from './salesRepository.ts';

/** One product on one route. The amounts are not rounded. */
export type DeliveredGoods = {
  productId: string;
  routeId: string | null;
  routeName: string | null;
  /** The row's value, which gives its share of the product's invoiced sales. */
  weight: number;
  /** `weight` without tax. */
  netWeight: number;
  /** Without tax. Null for a product without a cost. */
  costPaise: number | null;
};

export type LostGoods = {
  id: string;
  name: string;
  hasCost: boolean;
  wastedPaise: number;
  shortPaise: number;
};

/** Joins `cost.cost_paise` and `tax.divisor` to rows named `daily`, with `product_id` and `date`. */
function joinCostAndTax(businessId: string): SQL {
  const [productId, date] = [sql`daily.product_id`, sql`daily.date`];
  return sql`
    left join lateral ${buildCostPaise(productId, date)} as cost on true
    cross join lateral (
      select case when gstin is null then 1 else 1 + ${buildGstRatePercent(productId, date)} / 100 end
        as divisor
      from businesses where id = ${businessId} limit 1) as tax`;
}

/**
 * Sums each customer's deliveries from the index alone, between the dates on which a cost or GST
 * rate changed. The first date of such a period stands for all of it.
 */
function buildDeliveryPeriods(businessId: string, month: string): SQL {
  const changeDates = sql`array(
    select effective_from from cost_versions where business_id = ${businessId}
    union
    select "beforeDate" from products, jsonb_to_recordset(earlier_gst_rates) as rate ("beforeDate" date)
    where business_id = ${businessId} order by 1)`;
  return sql`
    select customers.id as customer_id, period.*
    from (
      select id, former_routes -> -1 ->> 'toDate' >= ${getMonthStartDate(month)} as has_moved
      from customers where business_id = ${businessId}
    ) as customers, lateral (
      select product_id, min(date) as date, sum(delivered_qty) as qty,
        sum(delivered_qty) * unit_price_paise as amount_paise
      from deliveries
      where customer_id = customers.id and delivered_qty > 0 and ${isDateInMonth(sql`date`, month)}
      group by unit_price_paise, product_id, width_bucket(date, ${changeDates}),
        case when has_moved then date end
    ) as period`;
}

export async function sumDeliveredGoods(
  context: ReadContext,
  month: string,
): Promise<DeliveredGoods[]> {
  const { transaction, businessId } = context;
  const { rows } = await transaction.execute<DeliveredGoods>(sql`
    with delivered as (
      ${buildDeliveryPeriods(businessId, month)}
      union all
      select customer_id, product_id, date, delivered_qty - previous_qty, amount_paise
      from delivery_adjustments join adjustments using (id, business_id)
      where business_id = ${businessId} and ${isDateInMonth(sql`date`, month)} and reversed_at is null
      union all
      select customer_id, product_id, date, 0, difference_paise
      from (${buildMonthlyDays(context, month)}) as monthly_days
    ), daily as (
      select ${selectRouteIdOn(sql`delivered.date`)} as route_id, product_id, date, sum(qty) as qty,
        sum(amount_paise) as weight
      from delivered join customers on customers.id = delivered.customer_id
      where customers.business_id = ${businessId}
      group by 1, product_id, date
    )
    select product_id as "productId", routes.id as "routeId", routes.name as "routeName",
      sum(weight) as weight, sum(weight / divisor) as "netWeight",
      sum(qty * cost_paise / divisor) as "costPaise"
    from daily ${joinCostAndTax(businessId)}
    left join routes on routes.id = daily.route_id
    group by product_id, routes.id order by product_id, routes.id`);
  return rows;
}

export async function sumLostGoods(context: ReadContext, range: DateRange): Promise<LostGoods[]> {
  const { transaction, businessId } = context;
  // An adjustment with a `source_id` reverses one of the opposite sign.
  const isWasted = sql`type = 'adjust' and (qty < 0) = (source_id is null)`;
  const { rows } = await transaction.execute<LostGoods>(sql`
    with daily as (
      select product_id, date, sum(-qty) as wasted_qty, 0 as short_qty
      from stock_movements
      where business_id = ${businessId} and date between ${range.fromDate} and ${range.toDate}
        and sync_version is not null and ${isWasted}
      group by product_id, date
      union all
      ${buildRoundLosses(context, range)}
    )
    select products.id, name, count(cost_paise) > 0 as "hasCost",
      coalesce(round(sum(wasted_qty * cost_paise / divisor)), 0) as "wastedPaise",
      coalesce(round(sum(short_qty * cost_paise / divisor)), 0) as "shortPaise"
    from daily ${joinCostAndTax(businessId)}
    join products on products.id = daily.product_id
    where wasted_qty <> 0 or short_qty <> 0
    group by products.id order by name`);
  return rows;
}

export async function sumAdjustments(
  { transaction, businessId }: ReadContext,
  month: string,
): Promise<{ chargedPaise: number; waivedPaise: number }> {
  const { rows } = await transaction.execute<{ chargedPaise: number; waivedPaise: number }>(sql`
    select coalesce(sum(debit_paise), 0) as "chargedPaise", coalesce(sum(credit_paise), 0) as "waivedPaise"
    from ledger_entries
    where business_id = ${businessId} and ${isDateInMonth(sql`date`, month)} and ${isEntryInForce}
      and reason in ('manual_adjustment', 'lost_container', 'round_off')`);
  return getOnlyRow(rows);
}

/** As in `listTaxableLines`, an invoice's delivery charge takes the GST rate of its largest line. */
export async function sumDeliveryChargeTax(context: ReadContext, month: string): Promise<number> {
  const periodEndDate = sql`${getEarlierDate(getMonthEndDate(month), context.today)}::date`;
  const { rows } = await context.transaction.execute<{ taxPaise: number }>(sql`
    select coalesce(sum(round(delivery_charge_paise * rate / (100 + rate))), 0) as "taxPaise"
    from (
      select lines, delivery_charge_paise from invoices
      where business_id = ${context.businessId} and month = ${month} and status = 'final'
      union all
      select lines, delivery_charge_paise
      from (${buildInvoiceCalculation(context, { month }, { periodEndDate })}) as unbilled
    ) as bills, lateral (
      select "gstRatePercent" as rate
      from json_to_recordset(lines) as line ("gstRatePercent" numeric, "amountPaise" bigint)
      order by "amountPaise" desc limit 1
    ) as largest_line
    where delivery_charge_paise > 0`);
  return getOnlyRow(rows).taxPaise;
}

/** The earliest date that can affect a profit, or today. */
export async function getFirstActivityDate({
  transaction,
  businessId,
  today,
}: ReadContext): Promise<string> {
  const { rows } = await transaction.execute<{ date: string }>(sql`
    select least(${today}::date,
      (select min(date) from deliveries where business_id = ${businessId}),
      (select min(date) from stock_movements where business_id = ${businessId}),
      (select min(paid_date) from expenses where business_id = ${businessId}),
      (select min(date) from ledger_entries where business_id = ${businessId})) as date`);
  return getOnlyRow(rows).date;
}
