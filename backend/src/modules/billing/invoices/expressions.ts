import { sql, type SQL } from 'drizzle-orm';
import {
  addDays,
  getEarlierDate,
  getMonthEndDate,
  getMonthStartDate,
} from '../../../domain/dates.ts';
import { isCharge } from '../../ledger/index.ts';
import { isPendingLine } from '../../rounds/index.ts';

// SQL expressions over the tables `customers`, `deliveries`, `invoices` and `routes`, unaliased.

/** Customers without a route come last. */
export const STOP_ORDER = sql`routes.name, routes.id, customers.sequence, customers.id`;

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

/** For a final invoice: the customer's balance without the charges that came after it. */
export const OUTSTANDING_PAISE = sql`greatest(0, customers.balance_paise - (
  select coalesce(sum(ledger_entries.debit_paise), 0)
  from ledger_entries
  where ledger_entries.customer_id = invoices.customer_id
    and ledger_entries.entry_no > invoices.ledger_cutoff_no
    and ledger_entries.ref_id <> invoices.id
    and ${isCharge}))`;
