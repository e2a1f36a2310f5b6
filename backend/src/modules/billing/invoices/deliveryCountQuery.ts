import { sql, type SQL } from 'drizzle-orm';
import { isBillable } from './expressions.ts';

// These count the equal deliveries of one row of `customers`, from `period_start_date` to
// `period_end_date` of one month. Columns: those of `DELIVERY_KEY`, `delivery_count` and `date`.

const DELIVERY_KEY = sql`product_id, unit_price_paise, subscription_id, delivered_thousandths`;

/** An index-only scan. The index has no dates, so `date` is the period's first. */
export function buildMonthCounts(monthStartDate: SQL): SQL {
  return sql`
    select ${DELIVERY_KEY}, count(*) as delivery_count, period_start_date as date
    from deliveries
    where customer_id = customers.id and delivered_thousandths > 0
      and month_start_date = ${monthStartDate}
    group by ${DELIVERY_KEY}`;
}

/** For each of the sorted arrays `changeDates`, the number of its dates through `date`. */
export function listDateBuckets(date: SQL, changeDates: readonly SQL[]): SQL {
  const buckets = changeDates.map((dates) => sql`width_bucket(${date}, ${dates})`);
  return sql.join(buckets, sql`, `);
}

/** Counts separately between the dates of `changeDates`. `date` is that of a row's first delivery. */
export function buildDatedCounts(changeDates: readonly SQL[]): SQL {
  return sql`
    select ${DELIVERY_KEY}, count(*) as delivery_count, min(date) as date
    from deliveries where ${isBillable(sql`period_start_date`, sql`period_end_date`)}
    group by ${DELIVERY_KEY}, ${listDateBuckets(sql`date`, changeDates)}`;
}
