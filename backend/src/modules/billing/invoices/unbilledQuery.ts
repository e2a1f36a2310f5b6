import { sql, type SQL } from 'drizzle-orm';
import type { Viewer } from '../../../db/contexts.ts';
import { buildMonthStartDate } from '../../../db/deliveryRange.ts';
import { hasMonthlyRates } from '../../../db/monthlyRates.ts';
import type { Customer } from '../../../domain/customer.ts';
import { hasPermission } from '../../../domain/permissions.ts';
import { sumUnbilledMonths } from '../../../domain/unbilled.ts';
import { FIRST_TRACKED_DATE } from '../../catalogue/index.ts';
import { buildDeliveryCharge } from './expressions.ts';
import { buildLineQuantities, buildMonthlyLineAmounts, defineMonthlyPeriods } from './lineQuery.ts';

/** The date ranges before, between and after the customer's locked periods. Most are empty. */
const UNLOCKED_RANGES = sql`
  select locked_date + 1 as start_date,
    lead(date_trunc('month', locked_date::timestamp)::date, 1, 'infinity') over (order by locked_date) - 1
      as end_date
  from unnest(customers.locked_through_dates || '-infinity'::date) as locked_date`;

/** The months of a range in `unlocked` with a delivery, from the index alone. */
const DELIVERED_MONTHS = sql`
  select distinct month_start_date from deliveries
  where customer_id = customers.id and delivered_thousandths > 0
    and month_start_date between ${buildMonthStartDate(sql`start_date`)} and end_date`;

/** The months of a range in `unlocked` that can have a day at a monthly rate. */
function buildSubscribedMonths(businessId: string | SQL, today: SQL): SQL {
  return sql`
    select generate_series(
      date_trunc('month', min(greatest(${FIRST_TRACKED_DATE}, unlocked.start_date))::timestamp),
      max(least(subscriptions.end_date, unlocked.end_date, ${today}))::timestamp, '1 month')::date
    from subscriptions where customer_id = customers.id and ${hasMonthlyRates(businessId)}`;
}

/** One period for each of `months` in each unlocked range. No billed delivery is read. */
function buildUnbilledPeriods(months: SQL): SQL {
  return sql`
    select greatest(month_start_date, start_date) as period_start_date,
      (month_start_date + interval '1 month')::date - 1 as period_end_date
    from (${UNLOCKED_RANGES}) as unlocked, lateral (${months}) as months
    where start_date <= end_date`;
}

/**
 * `unbilledMonths` for a row of the unaliased `customers` table. For a business without monthly
 * rates, `includesMonthlyRates: false` gives the same result from a much smaller plan.
 */
export function selectUnbilledMonths(
  member: Viewer,
  { includesMonthlyRates = true } = {},
): SQL<Customer['unbilledMonths']> {
  if (!hasPermission(member, 'view_billing')) return sql`null`;
  const { businessId } = member;
  // A pull first moves this date to today, which also resyncs the monthly amounts.
  const today = sql`(select generated_through_date from businesses where id = ${businessId})`;
  const { months, withClause, monthlyPaise } = includesMonthlyRates
    ? {
        months: sql`${DELIVERED_MONTHS} union ${buildSubscribedMonths(businessId, today)}`,
        withClause: defineMonthlyPeriods(businessId, today),
        monthlyPaise: sql`(select sum(amount_paise) from (${buildMonthlyLineAmounts(businessId)}) as rated)`,
      }
    : { months: DELIVERED_MONTHS, withClause: sql``, monthlyPaise: sql`null::bigint` };
  return sql`to_json(array(
    select json_strip_nulls(json_build_object('month', to_char(period_start_date, 'YYYY-MM'),
      'chargePaise', ${buildDeliveryCharge(businessId)}, 'lines', coalesce(lines, '[]'),
      'monthlyPaise', monthly_paise))
    from (${buildUnbilledPeriods(months)} offset 0) as periods,
      lateral (
        ${withClause}
        select json_agg(
          json_build_object('productId', product_id, 'pricePaise', unit_price_paise, 'qty', qty,
            'gstRatePercent',
            coalesce(dated_rate, (select gst_rate_percent from products where id = product_id)))
          order by product_id, unit_price_paise, dated_rate) as lines,
          ${monthlyPaise} as monthly_paise
        from (${buildLineQuantities(businessId, includesMonthlyRates)}) as line
        offset 0) as unbilled
    where lines is not null or monthly_paise is not null
    order by period_start_date))`;
}

export function addUnbilledPaise(customer: Customer): Customer {
  const { unbilledMonths } = customer;
  return { ...customer, unbilledPaise: unbilledMonths && sumUnbilledMonths(unbilledMonths) };
}
