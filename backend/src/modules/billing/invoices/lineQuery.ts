import { sql, type SQL } from 'drizzle-orm';
import { buildMonthStartDate } from '../../../db/deliveryRange.ts';
import { hasMonthlyRates } from '../../../db/monthlyRates.ts';
import { buildMonthlyPeriods, GST_CHANGE_DATES, type MonthlyRange } from '../../catalogue/index.ts';
import { isBillable } from './expressions.ts';

// The lines of one row of `customers`, from `period_start_date` to `period_end_date` of one month.

/** `getGstRatePercent` in SQL. */
export function buildGstRatePercent(productId: SQL, date: SQL): SQL {
  return sql`(
    select coalesce(
      jsonb_path_query_first(earlier_gst_rates, '$[*] ? ($date < @.beforeDate).gstRatePercent',
        jsonb_build_object('date', ${date}))::numeric,
      gst_rate_percent)
    from products where id = ${productId})`;
}

function buildGstChangeDates(businessId: string | SQL): SQL {
  return sql`array(select ${GST_CHANGE_DATES} from products where business_id = ${businessId} order by 1)`;
}

/** Null, without a lookup, if no rate has changed since the 1st, from which monthly rates are rounded. */
function buildDatedGstRate(changeDates: SQL, productId: SQL, date: SQL): SQL {
  const monthStartDate = buildMonthStartDate(sql`period_start_date`);
  return sql`case when ${monthStartDate} < any(${changeDates}) then ${buildGstRatePercent(productId, date)} end`;
}

/** The `with` clause that the line amounts read. It starts on the 1st, for the rounding. */
export function defineMonthlyPeriods(
  businessId: string | SQL,
  options: Pick<MonthlyRange, 'lastDate' | 'mayChange'>,
): SQL {
  const periods = buildMonthlyPeriods({
    fromDate: buildMonthStartDate(sql`period_start_date`),
    toDate: sql`period_end_date`,
    splitDate: sql`period_start_date`,
    ...options,
  });
  return sql`with monthly_periods as materialized (
    select * from (${periods}) as periods where ${hasMonthlyRates(businessId)})`;
}

const DELIVERY_KEY = sql`product_id, unit_price_paise, subscription_id, delivered_thousandths`;

/**
 * Counts the period's equal deliveries between the dates of the sorted arrays `changeDates`, so a
 * row's `date` stands for all of its deliveries. One branch runs for a customer. The first is an
 * index-only scan, for a whole month without such a date. `offset 0` keeps the other from starting.
 */
function buildDeliveryCounts(changeDates: readonly SQL[]): SQL {
  const listBuckets = (date: SQL): SQL =>
    sql.join(
      changeDates.map((dates) => sql`width_bucket(${date}, ${dates})`),
      sql`, `,
    );
  const isUniformMonth = sql`(date_part('day', period_start_date) = 1 and date_part('day', period_end_date + 1) = 1
    and (${listBuckets(sql`period_start_date`)}) = (${listBuckets(sql`period_end_date`)}))`;
  return sql`
    select ${DELIVERY_KEY}, count(*) as delivery_count, period_start_date as date,
      min(unit_price_paise) over product < max(unit_price_paise) over product as needs_first_date
    from deliveries
    where customer_id = customers.id and delivered_thousandths > 0
      and month_start_date = case when ${isUniformMonth} then period_start_date end
    group by ${DELIVERY_KEY} window product as (partition by product_id)
    union all
    select * from (
      select ${DELIVERY_KEY}, count(*), min(date), false
      from deliveries where ${isBillable(sql`period_start_date`, sql`period_end_date`)}
      group by ${DELIVERY_KEY}, ${listBuckets(sql`date`)} offset 0) as dated
    where not ${isUniformMonth}`;
}

/** Orders the lines of a product with several prices. Only then are its rows read for their dates. */
const FIRST_DATE = sql`case when not needs_first_date then counts.date else (
  select min(date) from deliveries
  where customer_id = customers.id and month_start_date = period_start_date
    and (product_id, unit_price_paise, delivered_thousandths)
      = (counts.product_id, counts.unit_price_paise, counts.delivered_thousandths)
    and subscription_id is not distinct from counts.subscription_id) end`;

const MONTHLY_PERIOD_DATES = sql`array(
  select unnest(array[from_date, to_date + 1]) from monthly_periods
  where (from_date, to_date) <> (period_start_date, period_end_date) order by 1)`;

const EXCESS_THOUSANDTHS = sql`delivered_thousandths - coalesce((
  select (quantity * 1000)::integer from monthly_periods
  where subscription_id = counts.subscription_id and counts.date between from_date and to_date), 0)`;

/**
 * One row per product, daily price and GST rate, without what monthly rates cover. With
 * `includesMonthlyRates` it reads `monthly_periods`. `round` on numeric equals `calculateLineAmountPaise`.
 */
export function buildLineAmounts(businessId: string | SQL, includesMonthlyRates: boolean): SQL {
  const chargedThousandths = includesMonthlyRates ? EXCESS_THOUSANDTHS : sql`delivered_thousandths`;
  const qty = sql`sum(delivery_count::integer * (${chargedThousandths})) * 0.001`;
  return sql`
    select product_id, unit_price_paise, min(${FIRST_DATE}) as first_date, ${qty} as qty,
      ${buildDatedGstRate(sql`gst_dates`, sql`counts.product_id`, sql`counts.date`)} as dated_rate,
      round(${qty} * unit_price_paise)::bigint as amount_paise
    from (
      select ${buildGstChangeDates(businessId)} as gst_dates,
        ${includesMonthlyRates ? MONTHLY_PERIOD_DATES : sql`array[]::date[]`} as period_dates
      offset 0) as changes,
      lateral (${buildDeliveryCounts([sql`gst_dates`, sql`period_dates`])}) as counts
    where ${chargedThousandths} > 0
    group by unit_price_paise, product_id, dated_rate`;
}

/**
 * One row per product, monthly rate, quantity and GST rate, with the columns of `buildLineAmounts`
 * and `monthly`. It rounds as `calculateUnbilledMonthlyPaise` does.
 */
export function buildMonthlyLineAmounts(businessId: string | SQL): SQL {
  const isUnbilled = sql`from_date >= period_start_date`;
  const monthDayCount = sql`date_part('day',
    date_trunc('month', period_start_date::timestamp) + interval '1 month - 1 day')::integer`;
  const roundAmount = (condition: SQL): SQL =>
    sql`coalesce(round(monthly_price_paise * sum(unit_days) filter (where ${condition}) / ${monthDayCount}), 0)`;
  return sql`
    select product_id, monthly_price_paise, min(from_date) filter (where ${isUnbilled}), day_qty, dated_rate,
      (${roundAmount(sql`true`)} - ${roundAmount(sql`not ${isUnbilled}`)})::bigint as amount_paise,
      json_build_object('monthDayCount', ${monthDayCount},
        'dayCount', (sum(unit_days) filter (where ${isUnbilled}) / day_qty)::integer,
        'periods', json_agg(printed order by from_date, subscription_id) filter (where ${isUnbilled})) as monthly
    from (
      select *, quantity * (to_date - from_date + 1) as unit_days,
        sum(quantity) over (partition by product_id, from_date) as day_qty,
        ${buildDatedGstRate(buildGstChangeDates(businessId), sql`rated.product_id`, sql`rated.from_date`)} as dated_rate
      from monthly_periods as rated) as period,
      lateral (
        select subscription_id as "subscriptionId", from_date as "fromDate", to_date as "toDate",
          quantity as qty) as printed
    group by product_id, monthly_price_paise, day_qty, dated_rate
    having bool_or(${isUnbilled})`;
}
