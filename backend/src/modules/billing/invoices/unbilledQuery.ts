import { sql, type SQL } from 'drizzle-orm';
import type { Viewer } from '../../../db/contexts.ts';
import { hasMonthlyRates } from '../../../db/monthlyRates.ts';
import type { Customer } from '../../../domain/customer.ts';
import { hasPermission } from '../../../domain/permissions.ts';
import { sumUnbilledMonths } from '../../../domain/unbilled.ts';
import { FIRST_TRACKED_DATE } from '../../catalogue/index.ts';
import {
  buildDeliveryCharge,
  buildLineAmounts,
  buildMonthlyLineAmounts,
  defineMonthlyPeriods,
} from './calculationQuery.ts';
import { isBillable } from './expressions.ts';

/** The date ranges before, between and after the customer's locked periods. Most are empty. */
const UNLOCKED_RANGES = sql`
  select locked_date + 1 as start_date,
    lead(date_trunc('month', locked_date::timestamp)::date, 1, 'infinity') over (order by locked_date) - 1
      as end_date
  from unnest(customers.locked_through_dates || '-infinity'::date) as locked_date`;

/** One period for each month that can have something to bill. No billed delivery is read. */
function buildUnbilledPeriods(businessId: string | SQL, today: SQL): SQL {
  return sql`
    select greatest(month_start::date, start_date) as period_start_date,
      (month_start + interval '1 month')::date - 1 as period_end_date
    from (${UNLOCKED_RANGES}) as unlocked,
      lateral (
        select min(date) as first_date, max(date) as last_date
        from deliveries where ${isBillable(sql`start_date`, sql`end_date`)}) as delivered,
      lateral (
        select min(greatest(${FIRST_TRACKED_DATE}, unlocked.start_date)) as first_date,
          max(least(subscriptions.end_date, unlocked.end_date, ${today})) as last_date
        from subscriptions
        where customer_id = customers.id and ${hasMonthlyRates(businessId)}) as subscribed,
      generate_series(
        date_trunc('month', least(delivered.first_date, subscribed.first_date)::timestamp),
        greatest(delivered.last_date, subscribed.last_date)::timestamp, '1 month') as month_start
    where start_date <= end_date`;
}

/** `unbilledMonths` for a row of the unaliased `customers` table. */
export function selectUnbilledMonths(member: Viewer): SQL<Customer['unbilledMonths']> {
  if (!hasPermission(member, 'view_billing')) return sql`null`;
  const { businessId } = member;
  // A pull first moves this date to today, which also resyncs the monthly amounts.
  const today = sql`(select generated_through_date from businesses where id = ${businessId})`;
  return sql`to_json(array(
    select json_strip_nulls(json_build_object('month', to_char(period_start_date, 'YYYY-MM'),
      'chargePaise', ${buildDeliveryCharge(businessId)}, 'lines', coalesce(lines, '[]'),
      'monthlyPaise', monthly_paise))
    from (${buildUnbilledPeriods(businessId, today)}) as periods,
      lateral (
        ${defineMonthlyPeriods(businessId, today)}
        select json_agg(
          json_build_object('productId', product_id, 'pricePaise', unit_price_paise, 'qty', qty,
            'gstRatePercent',
            coalesce(dated_rate, (select gst_rate_percent from products where id = product_id)))
          order by product_id, unit_price_paise, dated_rate) as lines,
          (select sum(amount_paise) from (${buildMonthlyLineAmounts()}) as rated) as monthly_paise
        from (${buildLineAmounts(businessId)}) as line
        offset 0) as unbilled
    where lines is not null or monthly_paise is not null
    order by period_start_date))`;
}

export function addUnbilledPaise(customer: Customer): Customer {
  const { unbilledMonths } = customer;
  return { ...customer, unbilledPaise: unbilledMonths && sumUnbilledMonths(unbilledMonths) };
}
