import { sql, type SQL } from 'drizzle-orm';
import { getOnlyRow } from '../../../db/businessRows.ts';
import type { ReadContext } from '../../../db/contexts.ts';
import { getEarlierDate, getMonthEndDate, getMonthStartDate } from '../../../domain/dates.ts';
import { selectRouteIdOn } from '../../customers/index.ts';
import { buildInvoiceCalculation } from '../invoices/calculationQuery.ts';
import { buildMonthlyDays } from '../invoices/monthlyLineQuery.ts';
import type { MonthReport } from './schemas.ts';

type Sales = MonthReport['sales'];
type SalesTotals = Omit<Sales, 'byDay'>;

export function isDateInMonth(dateColumn: SQL, month: string): SQL {
  return sql`${dateColumn} between ${getMonthStartDate(month)} and ${getMonthEndDate(month)}`;
}

function buildCorrections({ businessId }: ReadContext, month: string): SQL {
  return sql`
    select adjustments.customer_id, product_id, date, delivered_qty - previous_qty as qty, amount_paise
    from delivery_adjustments
    join adjustments on adjustments.id = delivery_adjustments.id
    where delivery_adjustments.business_id = ${businessId} and reversed_at is null
      and ${isDateInMonth(sql`date`, month)}`;
}

/**
 * An invoice line has no dates, so `sumSales` counts it on its customer's route at the month's end.
 * These rows move the amounts of the days before a move from that route to the one of their date.
 */
function buildRouteTransfers(context: ReadContext, month: string, lastRouteId: SQL): SQL {
  const firstDate = getMonthStartDate(month);
  return sql`
    select transfer.route_id, round(sum(transfer.sign * dated.amount_paise))::bigint as amount_paise
    from customers,
      lateral (
        select date, product_id, unit_price_paise, delivered_qty * unit_price_paise as amount_paise
        from deliveries
        where customer_id = customers.id and delivered_qty > 0 and ${isDateInMonth(sql`date`, month)}
        union all
        select date, product_id, null, amount_paise from corrections where customer_id = customers.id
        union all
        select date, product_id, null, difference_paise from monthly_days where customer_id = customers.id
      ) as dated,
      lateral (values (${selectRouteIdOn(sql`dated.date`)}, 1), (${lastRouteId}, -1)) as transfer (route_id, sign)
    where customers.business_id = ${context.businessId}
      and customers.former_routes -> -1 ->> 'toDate' >= ${firstDate}
    group by customers.id, dated.product_id, dated.unit_price_paise, transfer.route_id`;
}

/** Adds up invoice lines, stored or as Finalize would write them, so it rounds as the ledger does. */
export async function sumSales(context: ReadContext, month: string): Promise<SalesTotals> {
  const periodEndDate = sql`${getEarlierDate(getMonthEndDate(month), context.today)}::date`;
  const lastRouteId = selectRouteIdOn(periodEndDate);
  const { rows } = await context.transaction.execute<SalesTotals>(sql`
    with bills as (
      select true as is_final, customer_id, lines, delivery_charge_paise, subtotal_paise
      from invoices
      where business_id = ${context.businessId} and month = ${month} and status = 'final'
      union all
      select false, customer_id, lines, delivery_charge_paise, subtotal_paise
      from (${buildInvoiceCalculation(context, { month }, { periodEndDate })}) as unbilled
    ), corrections as (
      ${buildCorrections(context, month)}
    ), monthly_days as (
      ${buildMonthlyDays(context, month)}
    ), sales as (
      select customer_id, "productId" as product_id, case when monthly is null then qty else 0 end as qty,
        "amountPaise" as amount_paise
      from bills,
        json_to_recordset(lines) as line ("productId" uuid, qty numeric, "amountPaise" bigint, monthly json)
      union all
      select customer_id, product_id, sum(covered_qty), 0 from monthly_days group by customer_id, product_id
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
    )
    select coalesce(sum(delivery_charge_paise), 0) as "deliveryChargePaise",
      coalesce(sum(subtotal_paise) filter (where is_final), 0) as "billedPaise",
      coalesce(sum(subtotal_paise) filter (where not is_final), 0) as "unbilledPaise",
      (select coalesce(sum(amount_paise), 0) from corrections) as "correctionPaise",
      (select coalesce(sum(amount_paise), 0) from sales) as "totalPaise",
      array(select to_json(by_product) from by_product order by "amountPaise" desc, name) as "byProduct",
      array(select to_json(by_route) from by_route order by "amountPaise" desc, name) as "byRoute"
    from bills`);
  return getOnlyRow(rows);
}

/** The amounts are not rounded, so they may hold fractions of a paisa. */
export async function sumUnroundedSalesByDate(
  context: ReadContext,
  month: string,
): Promise<Map<string, number>> {
  const { rows } = await context.transaction.execute<Sales['byDay'][number]>(sql`
    select date, sum(amount_paise) as "amountPaise"
    from (
      select date, delivered_qty * unit_price_paise as amount_paise
      from deliveries
      where business_id = ${context.businessId} and delivered_qty > 0
        and ${isDateInMonth(sql`date`, month)}
      union all
      select date, amount_paise from (${buildCorrections(context, month)}) as corrections
      union all
      select date, difference_paise from (${buildMonthlyDays(context, month)}) as monthly_days
    ) as sales
    group by date`);
  return new Map(rows.map((row) => [row.date, row.amountPaise]));
}
