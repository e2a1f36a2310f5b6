import { sql, type SQL } from 'drizzle-orm';
import {
  addDays,
  getEarlierDate,
  getMonth,
  getMonthEndDate,
  getMonthStartDate,
} from '../../../domain/dates.ts';
import { isPendingLine } from '../../rounds/index.ts';

// SQL expressions over the tables `customers`, `deliveries`, `invoices` and `routes`, unaliased.

/** Customers without a route come last. */
export const STOP_ORDER = sql`routes.name, routes.id, customers.sequence, customers.id`;

export const CUSTOMER_ADDRESS = sql`concat_ws(', ',
  nullif(customers.flat, ''), nullif(customers.building, ''), nullif(customers.address_line, ''))`;

/** The first date of `month` that no final invoice of the customer covers. */
export function buildPeriodStartDate(month: string): SQL {
  const startDate = getMonthStartDate(month);
  return sql`(
    select coalesce(max(end_date) + 1, ${startDate}::date)
    from unnest(customers.locked_through_dates) as end_date
    where end_date between ${startDate} and ${getMonthEndDate(month)})`;
}

/** The month's end or today, but yesterday while the customer has a pending line today. */
export function buildPeriodEndDate(month: string, today: string): SQL {
  const endDate = getEarlierDate(getMonthEndDate(month), today);
  if (endDate !== today) return sql`${endDate}::date`;
  return sql`(
    select case when count(*) > 0 then ${addDays(today, -1)}::date else ${today}::date end
    from deliveries
    where deliveries.customer_id = customers.id and deliveries.date = ${today} and ${isPendingLine})`;
}

/** The customer's deliveries that an invoice for this period bills. */
export function isBillable(startDate: SQL, endDate: SQL): SQL {
  return sql`(deliveries.customer_id = customers.id
    and deliveries.date between ${startDate} and ${endDate}
    and deliveries.delivered_qty > 0)`;
}

/** False for a draft whose deliveries were all undone: it is hidden until Generate or Finalize deletes it. */
export function hasInvoiceContent(today: string): SQL {
  const currentMonth = getMonth(today);
  const endDate = sql`case when invoices.month = ${currentMonth}
    then ${buildPeriodEndDate(currentMonth, today)}
    else (to_date(invoices.month, 'YYYY-MM') + interval '1 month')::date - 1 end`;
  return sql`(invoices.status <> 'draft'
    or exists (select from deliveries where ${isBillable(sql`invoices.period_start_date`, endDate)}))`;
}
