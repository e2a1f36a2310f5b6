import { sql, type SQL } from 'drizzle-orm';
import type { MemberRecord } from '../../../db/contexts.ts';
import type { Customer } from '../../../domain/customer.ts';
import { hasPermission } from '../../../domain/permissions.ts';
import { sumUnbilledMonths } from '../../../domain/unbilled.ts';
import { buildDeliveryCharge, buildLineAmounts } from './calculationQuery.ts';
import { isBillable } from './expressions.ts';

/** The date ranges before, between and after the customer's locked periods. Most are empty. */
const UNLOCKED_RANGES = sql`
  select locked_date + 1 as start_date,
    lead(date_trunc('month', locked_date::timestamp)::date, 1, 'infinity') over (order by locked_date) - 1
      as end_date
  from unnest(customers.locked_through_dates || '-infinity'::date) as locked_date`;

/** One period for each month that can have unbilled deliveries. No billed delivery is read. */
const UNBILLED_PERIODS = sql`
  select greatest(month_start::date, start_date) as period_start_date,
    (month_start + interval '1 month')::date - 1 as period_end_date
  from (${UNLOCKED_RANGES}) as unlocked,
    lateral (
      select min(date)::timestamp as first_date, max(date)::timestamp as last_date
      from deliveries where ${isBillable(sql`start_date`, sql`end_date`)}) as delivered,
    generate_series(date_trunc('month', first_date), last_date, '1 month') as month_start
  where start_date <= end_date`;

/** `unbilledMonths` for a row of the unaliased `customers` table. */
export function selectUnbilledMonths(member: MemberRecord): SQL<Customer['unbilledMonths']> {
  if (!hasPermission(member, 'view_billing')) return sql`null`;
  const { businessId } = member;
  return sql`to_json(array(
    select json_build_object('month', to_char(period_start_date, 'YYYY-MM'),
      'chargePaise', ${buildDeliveryCharge(businessId)}, 'lines', lines)
    from (${UNBILLED_PERIODS}) as periods,
      lateral (
        select json_agg(
          json_build_object('productId', product_id, 'pricePaise', unit_price_paise, 'qty', qty,
            'gstRatePercent',
            coalesce(dated_rate, (select gst_rate_percent from products where id = product_id)))
          order by product_id, unit_price_paise, dated_rate) as lines
        from (${buildLineAmounts(businessId)}) as line
        having count(*) > 0) as unbilled
    order by period_start_date))`;
}

export function addUnbilledPaise(customer: Customer): Customer {
  const { unbilledMonths } = customer;
  return { ...customer, unbilledPaise: unbilledMonths && sumUnbilledMonths(unbilledMonths) };
}
