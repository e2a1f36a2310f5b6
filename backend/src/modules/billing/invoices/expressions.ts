import { sql, type SQL } from 'drizzle-orm';
import type { ReadContext } from '../../../db/contexts.ts';
import { isDeliveryBetween } from '../../../db/deliveryRange.ts';
import { BILLING_CYCLES, getLastCycleEndDate } from '../../../domain/billingCycles.ts';
import {
  addDays,
  getEarlierDate,
  getMonth,
  getMonthEndDate,
  getMonthStartDate,
} from '../../../domain/dates.ts';
import { hasMonthlyDays } from '../../catalogue/index.ts';
import { isPendingLine } from '../../rounds/index.ts';

// SQL expressions over the tables `customers`, `deliveries`, `invoices` and `routes`, unaliased.

/** Customers without a route come last. */
export const STOP_ORDER = sql`routes.name, routes.id, customers.sequence, customers.id`;

export const CUSTOMER_ADDRESS = sql`concat_ws(', ',
  nullif(customers.flat, ''), nullif(customers.building, ''), nullif(customers.address_line, ''))`;

export const isBilledMonthly = sql`(customers.billing_cycle = 'monthly')`;

/** The first date of `month` that no final invoice of the customer covers. */
export function buildPeriodStartDate(month: string): SQL {
  const startDate = getMonthStartDate(month);
  return sql`(
    select coalesce(max(end_date) + 1, ${startDate}::date)
    from unnest(customers.locked_through_dates) as end_date
    where end_date between ${startDate} and ${getMonthEndDate(month)})`;
}

/** The monthly charge is on the month's first invoice. */
export function buildDeliveryCharge(businessId: string | SQL): SQL {
  return sql`(case when date_part('day', period_start_date) > 1 then 0
    else coalesce(customers.monthly_charge_paise,
      (select monthly_charge_paise from businesses where id = ${businessId})) end)`;
}

/**
 * Whether a row of `invoices` was calculated today, at `version` of its business. Every input of an
 * invoice changes only under the business's lock, which increments `sync_version`.
 */
export function isCalculationCurrent(
  { businessId, today }: ReadContext,
  version = sql`sync_version`,
): SQL<boolean> {
  return sql`coalesce(invoices.calculated_version = (
    select ${version} from businesses where id = ${businessId} and generated_through_date = ${today}), false)`;
}

export function hasDraft(businessId: string, month: string): SQL {
  // `is true` keeps this a hashed subquery. As a join, its plan would depend on statistics.
  return sql`(customers.id in (
    select customer_id from invoices
    where business_id = ${businessId} and month = ${month} and status = 'draft')) is true`;
}

/** The customer's pending lines. The quantity rules out the delivered ones within the index. */
export function isUnmarked(startDate: string | SQL, endDate: string | SQL): SQL {
  return sql`(deliveries.customer_id = customers.id and ${isDeliveryBetween(startDate, endDate)}
    and deliveries.delivered_thousandths = 0 and ${isPendingLine})`;
}

/** The month's end or today, but yesterday while the customer has a pending line today. */
export function buildPeriodEndDate(month: string, today: string): SQL {
  const endDate = getEarlierDate(getMonthEndDate(month), today);
  if (endDate !== today) return sql`${endDate}::date`;
  return sql`(
    select case when count(*) > 0 then ${addDays(today, -1)}::date else ${today}::date end
    from deliveries where ${isUnmarked(today, today)})`;
}

/** The customer's deliveries that an invoice for this period bills. */
export function isBillable(startDate: SQL, endDate: SQL): SQL {
  return sql`(deliveries.customer_id = customers.id and ${isDeliveryBetween(startDate, endDate)}
    and deliveries.delivered_thousandths > 0)`;
}

export interface RateOptions {
  /** False gives a business without monthly rates the same result from a much smaller plan. */
  includesMonthlyRates?: boolean;
}

/** Whether an invoice for this period would have a line. */
export function hasBillableDays(
  startDate: SQL,
  endDate: SQL,
  { includesMonthlyRates = true }: RateOptions = {},
): SQL {
  return sql`(exists (select from deliveries where ${isBillable(startDate, endDate)})
    or ${includesMonthlyRates ? hasMonthlyDays(startDate, endDate) : sql`false`})`;
}

function buildLastCycleEndDate(date: string): SQL {
  const branches = BILLING_CYCLES.map(
    (cycle) => sql`when ${cycle} then ${getLastCycleEndDate(cycle, date)}::date`,
  );
  return sql`case customers.billing_cycle ${sql.join(branches, sql` `)} end`;
}

/** The last cycle end on or before `buildPeriodEndDate`. It precedes `month` until a cycle ends in it. */
export function buildCycleEndDate(month: string, today: string): SQL {
  if (month < getMonth(today)) return buildPeriodEndDate(month, today);
  return sql`(case when ${buildPeriodEndDate(month, today)} = ${today}
    then ${buildLastCycleEndDate(today)} else ${buildLastCycleEndDate(addDays(today, -1))} end)`;
}

/** `buildCycleEndDate` for a customer with a due cycle, and otherwise `buildPeriodEndDate`. */
export function buildNewDraftEndDate(month: string, today: string): SQL {
  if (month < getMonth(today)) return buildPeriodEndDate(month, today);
  const cycleEndDate = buildCycleEndDate(month, today);
  return sql`(case when not ${isBilledMonthly} and ${hasBillableDays(buildPeriodStartDate(month), cycleEndDate)}
    then ${cycleEndDate} else ${buildPeriodEndDate(month, today)} end)`;
}

/** A monthly customer's draft grows to `periodEndDate`. Any other draft keeps its stored end. */
function limitDraftEndDate(periodEndDate: SQL, storedEndDate: SQL): SQL {
  return sql`least(${periodEndDate}, case when not ${isBilledMonthly} then ${storedEndDate} end)`;
}

/** The end of the customer's existing draft, as Finalize would write it now. */
export function buildDraftEndDate(month: string, today: string): SQL {
  const storedEndDate = sql`(
    select draft.period_end_date from invoices as draft
    where draft.customer_id = customers.id and draft.status = 'draft'
      and draft.period_start_date = ${buildPeriodStartDate(month)})`;
  return limitDraftEndDate(buildPeriodEndDate(month, today), storedEndDate);
}

/** False for a draft whose deliveries were all undone: it is hidden until Generate or Finalize deletes it. */
export function hasInvoiceContent(context: ReadContext, options?: RateOptions): SQL {
  const { today } = context;
  const currentMonth = getMonth(today);
  const periodEndDate = sql`case when invoices.month = ${currentMonth}
    then ${buildPeriodEndDate(currentMonth, today)}
    else (to_date(invoices.month, 'YYYY-MM') + interval '1 month')::date - 1 end`;
  const endDate = limitDraftEndDate(periodEndDate, sql`invoices.period_end_date`);
  return sql`(invoices.status <> 'draft' or ${isCalculationCurrent(context)}
    or ${hasBillableDays(sql`invoices.period_start_date`, endDate, options)})`;
}
