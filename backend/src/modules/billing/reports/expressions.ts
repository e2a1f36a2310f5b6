import { sql, type SQL } from 'drizzle-orm';
import { isDeliveryBetween } from '../../../db/deliveryRange.ts';
import { getMonthEndDate, getMonthStartDate } from '../../../domain/dates.ts';
import { buildCostPaise } from '../../catalogue/index.ts';
import { buildGstRatePercent } from '../invoices/lineQuery.ts';

export function isDateInMonth(dateColumn: SQL, month: string): SQL {
  return sql`${dateColumn} between ${getMonthStartDate(month)} and ${getMonthEndDate(month)}`;
}

export function isDeliveryInMonth(month: string): SQL {
  return isDeliveryBetween(getMonthStartDate(month), getMonthEndDate(month));
}

/** False if the row of `customers` has been on its present route since before `month`. */
export function hasMovedSince(month: string): SQL {
  return sql`(former_routes -> -1 ->> 'toDate' >= ${getMonthStartDate(month)})`;
}

/** Joins `cost.cost_paise` and `tax.divisor` to rows named `daily`, with `product_id` and `date`. */
export function joinCostAndTax(businessId: string): SQL {
  const [productId, date] = [sql`daily.product_id`, sql`daily.date`];
  return sql`
    left join lateral ${buildCostPaise(productId, date)} as cost on true
    cross join lateral (
      select case when gstin is null then 1 else 1 + ${buildGstRatePercent(productId, date)} / 100 end
        as divisor
      from businesses where id = ${businessId} limit 1) as tax`;
}
