import { sql, type SQL } from 'drizzle-orm';

export function buildMonthStartDate(date: string | SQL): SQL {
  return sql`date_trunc('month', (${date})::timestamp)::date`;
}

/** Use this for a customer's deliveries: their index holds the month, and not the date. */
export function isDeliveryBetween(fromDate: string | SQL, toDate: string | SQL): SQL {
  return sql`(deliveries.date between ${fromDate} and ${toDate}
    and deliveries.month_start_date between ${buildMonthStartDate(fromDate)} and ${toDate})`;
}
