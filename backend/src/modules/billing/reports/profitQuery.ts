import { sql, type SQL } from 'drizzle-orm';
import { selectRouteIdOn } from '../../customers/index.ts';
import { hasMovedSince, isDeliveryInMonth, joinCostAndTax } from './expressions.ts';

// Subqueries of `sumSales`. They read its `bills`, `corrections` and `monthly_days`.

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

/**
 * Sums each customer's deliveries between the dates on which a cost or GST rate changed.
 * The first date of such a period stands for all of it.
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
      select id, ${hasMovedSince(month)} as has_moved
      from customers where business_id = ${businessId}
    ) as customers, lateral (
      select product_id, min(date) as date, sum(delivered_qty) as qty,
        sum(delivered_qty) * unit_price_paise as amount_paise
      from deliveries
      where customer_id = customers.id and delivered_qty > 0 and ${isDeliveryInMonth(month)}
      group by unit_price_paise, product_id, width_bucket(date, ${changeDates}),
        case when has_moved then date end
    ) as period`;
}

/** Selects `DeliveredGoods` rows. */
export function buildDeliveredGoods(businessId: string, month: string): SQL {
  return sql`
    with delivered as (
      ${buildDeliveryPeriods(businessId, month)}
      union all
      select customer_id, product_id, date, qty, amount_paise from corrections
    ), daily as (
      select ${selectRouteIdOn(sql`delivered.date`)} as route_id, product_id, date, sum(qty) as qty,
        sum(amount_paise) as weight
      from delivered join customers on customers.id = delivered.customer_id
      where customers.business_id = ${businessId}
      group by 1, product_id, date
      union all
      select route_id, product_id, date, 0, sum(difference_paise) from monthly_days
      group by route_id, product_id, date
    )
    select product_id as "productId", routes.id as "routeId", routes.name as "routeName",
      sum(weight) as weight, sum(weight / divisor) as "netWeight",
      sum(qty * cost_paise / divisor) as "costPaise"
    from daily ${joinCostAndTax(businessId)}
    left join routes on routes.id = daily.route_id
    group by product_id, routes.id`;
}

/** As in `listTaxableLines`, an invoice's delivery charge takes the GST rate of its largest line. */
export const DELIVERY_CHARGE_TAX = sql`
  select coalesce(sum(round(delivery_charge_paise * rate / (100 + rate))), 0)
  from bills, lateral (
    select "gstRatePercent" as rate
    from json_to_recordset(lines) as line ("gstRatePercent" numeric, "amountPaise" bigint)
    order by "amountPaise" desc limit 1
  ) as largest_line
  where delivery_charge_paise > 0`;
