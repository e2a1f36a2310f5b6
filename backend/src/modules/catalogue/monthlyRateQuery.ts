import { or, sql, type SQL } from 'drizzle-orm';
import { hasMonthlyRates } from '../../db/monthlyRates.ts';
import { getMonthEndDate, getMonthStartDate } from '../../domain/dates.ts';

// The server's definition of the days at a monthly rate. The phone's is `domain/monthlyRates.ts`.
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

/**
 * False only if none of the customer's `CHANGE_DATES` is in `month`, after its 1st. It reads each
 * table once for the whole business: `or` and `is true` keep the subqueries hashed.
 */
export function mayChangeInMonth(businessId: string, month: string): SQL {
  const isInMonth = (date: SQL): SQL =>
    sql`daterange(${getMonthStartDate(month)}, ${getMonthEndDate(month)}, '(]') @> ${date}`;
  const selectIds = (column: string, table: string, ...conditions: SQL[]): SQL =>
    sql`select ${sql.identifier(column)} from ${sql.identifier(table)}
      where business_id = ${businessId} and ${or(...conditions)}`;
  const startsInMonth = isInMonth(sql`effective_from`);
  return sql`(customers.id in (${selectIds(
    'customer_id',
    'subscriptions',
    isInMonth(sql`any(array[${FIRST_TRACKED_DATE}, end_date + 1])`),
    sql`id in (
      ${selectIds('subscription_id', 'pauses', isInMonth(sql`any(array[from_date, to_date + 1])`))}
      union all
      ${selectIds('subscription_id', 'subscription_versions', startsInMonth, sql`product_id is not null`)})`,
    sql`customer_id in (${selectIds('customer_id', 'price_versions', startsInMonth)})`,
    sql`product_id in (
      ${selectIds('product_id', 'price_versions', startsInMonth)} and customer_id is null
      union all
      ${selectIds('id', 'products', isInMonth(sql`any(array(select ${GST_CHANGE_DATES}))`))})`,
  )})) is true`;
}

export interface MonthlyRange {
  fromDate: SQL;
  toDate: SQL;
  /** No period runs from before this date into it. */
  splitDate?: SQL;
  /** Each subscription's last date to count. */
  lastDate?: SQL;
  /** If this is false, the customer's change dates are not looked up. */
  mayChange?: SQL;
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
  mayChange = sql`true`,
}: MonthlyRange): SQL {
  const date = sql`span.from_date`;
  const isSplit = sql`(${mayChange} or ${splitDate} > ${fromDate})`;
  return sql`
    select subscribed.*, rate.monthly_price_paise
    from (
      select ${fromDate} as from_date, ${toDate} as to_date where not ${isSplit} and ${fromDate} <= ${toDate}
      union all
      select change_date, lead(change_date, 1, ${toDate} + 1) over (order by change_date) - 1
      from subscriptions, unnest(array[${fromDate}, ${splitDate}] || ${CHANGE_DATES}) as change_date
      where ${isSplit} and subscriptions.customer_id = customers.id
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
