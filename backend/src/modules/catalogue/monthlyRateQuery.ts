import { sql, type SQL } from 'drizzle-orm';
import { hasMonthlyRates } from '../../db/monthlyRates.ts';
import { getMonthStartDate } from '../../domain/dates.ts';

// The days at a monthly rate of `domain/monthlyRates.ts`, for the pull and for filters in SQL.
// The expressions are over the unaliased tables `customers` and `subscriptions`.

export const FIRST_TRACKED_DATE = sql`coalesce(subscriptions.tracked_from_date, subscriptions.start_date)`;

/** `getTermsInForce` in SQL. */
export function selectTermOn(term: 'product_id' | 'quantity', date: SQL): SQL {
  const column = sql.identifier(term);
  return sql`coalesce(
    (select ${column} from subscription_versions
      where subscription_id = subscriptions.id and effective_from <= ${date} and ${column} is not null
      order by effective_from desc limit 1),
    subscriptions.${column})`;
}

export function isSubscribedOn(date: SQL): SQL {
  return sql`(${date} between ${FIRST_TRACKED_DATE} and coalesce(subscriptions.end_date, 'infinity')
    and (select true from pauses
      where subscription_id = subscriptions.id
        and ${date} between pauses.from_date and coalesce(pauses.to_date, 'infinity') limit 1) is null)`;
}

/** `resolveMonthlyPricePaise` as a query with one row. */
function buildMonthlyPrice(productId: SQL, date: SQL): SQL {
  return sql`
    select case
      when coalesce(own.price_paise, own.discount_paise) is null then list.monthly_price_paise
      when own.monthly_discount_paise > list.monthly_price_paise then 0
      else coalesce(own.monthly_price_paise, list.monthly_price_paise - own.monthly_discount_paise)
      end as monthly_price_paise
    from (
      select monthly_price_paise from price_versions
      where product_id = ${productId} and customer_id is null
      order by effective_from > ${date}, abs(effective_from - ${date}) limit 1) as list
    left join (
      select * from price_versions
      where product_id = ${productId} and customer_id = customers.id and effective_from <= ${date}
      order by effective_from desc limit 1) as own on true`;
}

/** A set-returning expression over a row of `products`. */
export const GST_CHANGE_DATES = sql`(jsonb_array_elements(earlier_gst_rates) ->> 'beforeDate')::date`;

/** Each date on which the subscription's terms, pauses, prices or GST rate change. */
const CHANGE_DATES = sql`array[${FIRST_TRACKED_DATE}, subscriptions.end_date + 1]
  || array(select unnest(array[from_date, to_date + 1]) from pauses where subscription_id = subscriptions.id)
  || array(
    select unnest(array[terms.effective_from]
      || array(select effective_from from price_versions
        where product_id = terms.product_id and customer_id is null)
      || array(select effective_from from price_versions
        where product_id = terms.product_id and customer_id = customers.id)
      || array(select ${GST_CHANGE_DATES} from products where id = terms.product_id))
    from (
      select subscriptions.product_id, null as effective_from
      union all
      select product_id, effective_from from subscription_versions
      where subscription_id = subscriptions.id) as terms)`;

interface MonthlyRange {
  fromDate: SQL;
  toDate: SQL;
  /** No period runs from before this date into it. */
  splitDate?: SQL;
  /** Each subscription's last date to count. */
  lastDate?: SQL;
}

/**
 * The customer's days at a monthly rate, as periods in which nothing changes. All subscriptions are
 * split on the same dates. Columns: `subscription_id`, `product_id`, `quantity`,
 * `monthly_price_paise`, `from_date` and `to_date`. `offset 0` keeps each step a key lookup.
 */
export function buildMonthlyPeriods({
  fromDate,
  toDate,
  splitDate = fromDate,
  lastDate = toDate,
}: MonthlyRange): SQL {
  const date = sql`span.from_date`;
  return sql`
    select subscribed.*, rate.monthly_price_paise
    from (
      select change_date as from_date,
        lead(change_date, 1, ${toDate} + 1) over (order by change_date) - 1 as to_date
      from subscriptions, unnest(array[${fromDate}, ${splitDate}] || ${CHANGE_DATES}) as change_date
      where subscriptions.customer_id = customers.id
        and change_date between ${fromDate} and ${toDate}
      group by change_date) as span
    cross join lateral (
      select subscriptions.id as subscription_id, ${selectTermOn('product_id', date)} as product_id,
        ${selectTermOn('quantity', date)} as quantity,
        span.from_date, least(span.to_date, ${lastDate}) as to_date
      from subscriptions
      where subscriptions.customer_id = customers.id and ${date} <= ${lastDate} and ${isSubscribedOn(date)}
      offset 0) as subscribed
    cross join lateral (${buildMonthlyPrice(sql`subscribed.product_id`, date)}) as rate
    where rate.monthly_price_paise is not null`;
}

/** Whether the customer has a day at a monthly rate between two dates. */
export function hasMonthlyDays(fromDate: SQL, toDate: SQL): SQL {
  return sql`(case when ${hasMonthlyRates(sql`customers.business_id`)}
    then exists (${buildMonthlyPeriods({ fromDate, toDate })}) else false end)`;
}

/** A query of each `month` through `lastMonth` that can have a day at a monthly rate. */
export function selectMonthlyRateMonths(businessId: string, lastMonth: string): SQL {
  return sql`
    select to_char(month_start, 'YYYY-MM') as month
    from generate_series(
      (select date_trunc('month', min(${FIRST_TRACKED_DATE})::timestamp) from subscriptions
        where business_id = ${businessId} and ${hasMonthlyRates(businessId)}),
      ${getMonthStartDate(lastMonth)}::timestamp, '1 month') as month_start`;
}
