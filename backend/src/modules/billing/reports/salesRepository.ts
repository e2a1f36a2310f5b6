import { sql, type SQL } from 'drizzle-orm';
import { getOnlyRow } from '../../../db/businessRows.ts';
import type { ReadContext } from '../../../db/contexts.ts';
import { isDeliveryBetween } from '../../../db/deliveryRange.ts';
import { getEarlierDate, getMonthEndDate } from '../../../domain/dates.ts';
import { selectRouteIdOn } from '../../customers/index.ts';
import { prepareMonthBills } from '../invoices/monthlyLineQuery.ts';
import { hasMovedSince, isDateInMonth, isDeliveryInMonth } from './expressions.ts';
import { buildDeliveredGoods, DELIVERY_CHARGE_TAX, type DeliveredGoods } from './profitQuery.ts';
import type { MonthReport } from './schemas.ts';

export type MonthSales = {
  totals: Omit<MonthReport['sales'], 'byDay'>;
  /** May hold fractions of a paisa. Empty without the option `includesDays`. */
  unroundedByDay: MonthReport['sales']['byDay'];
  deliveredGoods: DeliveredGoods[];
  /** The tax within `totals.deliveryChargePaise`, if the business has a GSTIN. */
  deliveryChargeTaxPaise: number;
};

function buildCorrections({ businessId }: ReadContext, month: string): SQL {
  return sql`
    select adjustments.customer_id, product_id, date, delivered_qty - previous_qty as qty, amount_paise
    from delivery_adjustments
    join adjustments on adjustments.id = delivery_adjustments.id
    where delivery_adjustments.business_id = ${businessId} and reversed_at is null
      and ${isDateInMonth(sql`date`, month)}`;
}

/**
 * The days at a monthly rate in `bills`, by route, product and date, and by customer for one who has
 * moved. `covered_qty` is what was delivered under the rates. `difference_paise` is the days' share
 * of their lines, less that quantity at the daily price.
 */
function buildMonthlyDays(month: string): SQL {
  return sql`
    with periods as (
      select customer_id, customer.*, "productId", period.*,
        "amountPaise" * period.qty / (rated.qty * "dayCount") as share_paise
      from bills,
        json_to_recordset(lines) as rated ("productId" uuid, qty numeric, "amountPaise" bigint, monthly json),
        json_to_record(monthly) as days ("dayCount" integer, periods json),
        json_to_recordset(periods) as period ("subscriptionId" uuid, "fromDate" date, "toDate" date, qty numeric),
        lateral (
          select route_id, case when ${hasMovedSince(month)} then id end as moved_customer_id
          from customers where id = customer_id and monthly is not null limit 1) as customer
      where monthly is not null
    ), days as (
      select route_id, moved_customer_id, "productId" as product_id,
        "fromDate" + generate_series(0, "toDate" - "fromDate") as date,
        0 as covered_qty, sum(share_paise) as difference_paise
      from periods group by route_id, moved_customer_id, "productId", "fromDate", "toDate"
      union all
      select route_id, moved_customer_id, product_id, date, sum(covered_qty), -sum(covered_qty) * unit_price_paise
      from periods, lateral (
        select product_id, date, unit_price_paise, least(delivered_qty, qty) as covered_qty from deliveries
        where customer_id = periods.customer_id and ${isDeliveryBetween(sql`"fromDate"`, sql`"toDate"`)}
          and subscription_id = "subscriptionId" and delivered_thousandths > 0
        offset 0) as covered
      group by route_id, moved_customer_id, product_id, date, unit_price_paise
    )
    select moved_customer_id, product_id, date, covered_qty, difference_paise,
      case when moved_customer_id is null then route_id
        else (select ${selectRouteIdOn(sql`days.date`)} from customers where id = moved_customer_id)
        end as route_id
    from days`;
}

/**
 * An invoice line has no dates, so `sumSales` counts it on its customer's route at the month's end.
 * These rows move the amounts of the days before a move from that route to the one of their date.
 */
function buildRouteTransfers(context: ReadContext, month: string, lastRouteId: SQL): SQL {
  const movedCustomers = sql`
    select id from customers where business_id = ${context.businessId} and ${hasMovedSince(month)}`;
  // `is true` keeps this a hashed subquery, so `corrections` is scanned once, not once per customer.
  const hasMoved = sql`(customer_id in (${movedCustomers})) is true`;
  return sql`
    select transfer.route_id, round(sum(transfer.sign * dated.amount_paise))::bigint as amount_paise
    from (
      select customer_id, date, product_id, unit_price_paise, delivered_qty * unit_price_paise as amount_paise
      from deliveries
      where customer_id = any(array(${movedCustomers}))
        and delivered_qty > 0 and ${isDeliveryInMonth(month)}
      union all
      select customer_id, date, product_id, null, amount_paise from corrections where ${hasMoved}
      union all
      select moved_customer_id, date, product_id, null, difference_paise from monthly_days
    ) as dated
    join customers on customers.id = dated.customer_id
    cross join lateral (values (${selectRouteIdOn(sql`dated.date`)}, 1), (${lastRouteId}, -1))
      as transfer (route_id, sign)
    group by customers.id, dated.product_id, dated.unit_price_paise, transfer.route_id`;
}

function buildUnroundedSalesByDay({ businessId }: ReadContext, month: string): SQL {
  return sql`
    select date, sum(amount_paise) as "amountPaise"
    from (
      select date, delivered_qty * unit_price_paise as amount_paise
      from deliveries
      where business_id = ${businessId} and delivered_qty > 0 and ${isDateInMonth(sql`date`, month)}
      union all
      select date, amount_paise from corrections
      union all
      select date, difference_paise from monthly_days
    ) as dated
    group by date`;
}

/**
 * Adds up invoice lines, stored or as Finalize would write them, so it rounds as the ledger does.
 * Every sum that reads `bills` is in this one statement, which calculates the invoices once.
 */
export async function sumSales(
  context: ReadContext,
  month: string,
  { includesDays = false } = {},
): Promise<MonthSales> {
  const periodEndDate = sql`${getEarlierDate(getMonthEndDate(month), context.today)}::date`;
  const lastRouteId = selectRouteIdOn(periodEndDate);
  const { rows } = await context.transaction.execute<MonthSales>(sql`
    with bills as (
      ${await prepareMonthBills(context, month)}
    ), corrections as (
      ${buildCorrections(context, month)}
    ), monthly_days as (
      ${buildMonthlyDays(month)}
    ), sales as (
      select customer_id, "productId" as product_id, case when monthly is null then qty else 0 end as qty,
        "amountPaise" as amount_paise
      from bills,
        json_to_recordset(lines) as line ("productId" uuid, qty numeric, "amountPaise" bigint, monthly json)
      union all
      select null, product_id, sum(covered_qty), 0 from monthly_days group by product_id
      union all
      select customer_id, product_id, qty, amount_paise from corrections
    ), by_product as (
      select products.id, name, unit, pack_size as "packSize", sum(qty) as quantity,
        sum(amount_paise) as "amountPaise"
      from sales join products on products.id = sales.product_id
      group by products.id
    ), by_route as (
      select routes.id, routes.name, sum(amount_paise) as "amountPaise"
      from (
        select ${lastRouteId} as route_id, amount_paise
        from sales join customers on customers.id = sales.customer_id
        union all
        ${buildRouteTransfers(context, month, lastRouteId)}
      ) as routed
      left join routes on routes.id = routed.route_id
      group by routes.id having sum(amount_paise) <> 0
    ), totals as (
      select coalesce(sum(delivery_charge_paise), 0) as "deliveryChargePaise",
        coalesce(sum(subtotal_paise) filter (where is_final), 0) as "billedPaise",
        coalesce(sum(subtotal_paise) filter (where not is_final), 0) as "unbilledPaise",
        (select coalesce(sum(amount_paise), 0) from corrections) as "correctionPaise",
        (select coalesce(sum(amount_paise), 0) from sales) as "totalPaise",
        array(select to_json(by_product) from by_product order by "amountPaise" desc, name) as "byProduct",
        array(select to_json(by_route) from by_route order by "amountPaise" desc, name) as "byRoute"
      from bills
    ), by_day as (
      ${buildUnroundedSalesByDay(context, month)}
    ), goods as (
      ${buildDeliveredGoods(context.businessId, month)}
    )
    select to_json(totals) as totals,
      array(select to_json(by_day) from by_day where ${includesDays} order by date) as "unroundedByDay",
      array(select to_json(goods) from goods order by "productId", "routeId") as "deliveredGoods",
      (${DELIVERY_CHARGE_TAX}) as "deliveryChargeTaxPaise"
    from totals`);
  return getOnlyRow(rows);
}
