import { sql, type SQL } from 'drizzle-orm';
import { buildMonthStartDate } from '../../../db/deliveryRange.ts';
import { hasMonthlyRates } from '../../../db/monthlyRates.ts';
import { buildMonthlyPeriods, GST_CHANGE_DATES } from '../../catalogue/index.ts';
import { buildDatedCounts, buildMonthCounts, listDateBuckets } from './deliveryCountQuery.ts';

// The unbilled amounts of one row of `customers`, from `period_start_date` to `period_end_date` of
// one month. They repeat `calculateInvoices` in SQL, so that a pull stays one statement.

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
export function defineMonthlyPeriods(businessId: string | SQL, lastDate: SQL): SQL {
  const periods = buildMonthlyPeriods({
    fromDate: buildMonthStartDate(sql`period_start_date`),
    toDate: sql`period_end_date`,
    splitDate: sql`period_start_date`,
    lastDate,
  });
  return sql`with monthly_periods as materialized (
    select * from (${periods}) as periods where ${hasMonthlyRates(businessId)})`;
}

/**
 * Counts the period's equal deliveries between the dates of the sorted arrays `changeDates`, so a
 * row's `date` stands for all of its deliveries. One branch runs for a customer: the first for a
 * whole month without such a date. `offset 0` keeps the other from starting.
 */
function buildDeliveryCounts(changeDates: readonly SQL[]): SQL {
  const isUniformMonth = sql`(date_part('day', period_start_date) = 1 and date_part('day', period_end_date + 1) = 1
    and (${listDateBuckets(sql`period_start_date`, changeDates)})
      = (${listDateBuckets(sql`period_end_date`, changeDates)}))`;
  return sql`
    ${buildMonthCounts(sql`case when ${isUniformMonth} then period_start_date end`)}
    union all
    select * from (${buildDatedCounts(changeDates)} offset 0) as dated where not ${isUniformMonth}`;
}

const MONTHLY_PERIOD_DATES = sql`array(
  select unnest(array[from_date, to_date + 1]) from monthly_periods
  where (from_date, to_date) <> (period_start_date, period_end_date) order by 1)`;

const EXCESS_THOUSANDTHS = sql`delivered_thousandths - coalesce((
  select (quantity * 1000)::integer from monthly_periods
  where subscription_id = counts.subscription_id and counts.date between from_date and to_date), 0)`;

/**
 * One row per product, daily price and GST rate, without what monthly rates cover. With
 * `includesMonthlyRates` it reads `monthly_periods`.
 */
export function buildLineQuantities(businessId: string | SQL, includesMonthlyRates: boolean): SQL {
  const chargedThousandths = includesMonthlyRates ? EXCESS_THOUSANDTHS : sql`delivered_thousandths`;
  return sql`
    select product_id, unit_price_paise,
      sum(delivery_count::integer * (${chargedThousandths})) * 0.001 as qty,
      ${buildDatedGstRate(sql`gst_dates`, sql`counts.product_id`, sql`counts.date`)} as dated_rate
    from (
      select ${buildGstChangeDates(businessId)} as gst_dates,
        ${includesMonthlyRates ? MONTHLY_PERIOD_DATES : sql`array[]::date[]`} as period_dates
      offset 0) as changes,
      lateral (${buildDeliveryCounts([sql`gst_dates`, sql`period_dates`])}) as counts
    where ${chargedThousandths} > 0
    group by unit_price_paise, product_id, dated_rate`;
}

/** The `amount_paise` of each line of `calculateMonthlyLines`. It reads `monthly_periods`. */
export function buildMonthlyLineAmounts(businessId: string | SQL): SQL {
  const isUnbilled = sql`from_date >= period_start_date`;
  const monthDayCount = sql`date_part('day',
    date_trunc('month', period_start_date::timestamp) + interval '1 month - 1 day')::integer`;
  const roundAmount = (condition: SQL): SQL =>
    sql`coalesce(round(monthly_price_paise * sum(unit_days) filter (where ${condition}) / ${monthDayCount}), 0)`;
  return sql`
    select (${roundAmount(sql`true`)} - ${roundAmount(sql`not ${isUnbilled}`)})::bigint as amount_paise
    from (
      select *, quantity * (to_date - from_date + 1) as unit_days,
        sum(quantity) over (partition by product_id, from_date) as day_qty,
        ${buildDatedGstRate(buildGstChangeDates(businessId), sql`rated.product_id`, sql`rated.from_date`)} as dated_rate
      from monthly_periods as rated) as period
    group by product_id, monthly_price_paise, day_qty, dated_rate
    having bool_or(${isUnbilled})`;
}
