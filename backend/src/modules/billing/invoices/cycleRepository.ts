import { sql } from 'drizzle-orm';
import type { MemberReadContext, ReadContext } from '../../../db/contexts.ts';
import { matchesCustomerFilter } from '../../customers/index.ts';
import { calculateInvoices } from './calculateInvoices.ts';
import {
  buildCycleEndDate,
  buildPeriodStartDate,
  hasBillableDays,
  isUnmarked,
  isBilledMonthly,
  STOP_ORDER,
} from './expressions.ts';
import type { BillingSelection, DueCycle } from './schemas.ts';

type DuePeriod = Omit<DueCycle, 'subtotalPaise'>;

/** The month's ended cycles that have something to bill or an unmarked stop, in stop order. */
export async function findDuePeriods(
  context: MemberReadContext,
  { month, customerIds }: BillingSelection,
): Promise<DuePeriod[]> {
  const { rows } = await context.transaction.execute<DuePeriod>(sql`
    with periods as materialized (
      select customers.*, ${buildPeriodStartDate(month)} as period_start_date,
        ${buildCycleEndDate(month, context.today)} as period_end_date
      from customers
      where customers.business_id = ${context.businessId} and not ${isBilledMonthly}
        and ${matchesCustomerFilter(context, { customerIds })})
    select customers.id as "customerId", customers.name as "customerName",
      billing_cycle as "billingCycle", ${month}::text as month, period_start_date as "periodStartDate",
      period_end_date as "periodEndDate", coalesce(unmarked.dates, '[]') as "unmarkedDates"
    from periods as customers
    left join routes on routes.id = customers.route_id
    cross join lateral (
      select json_agg(distinct date order by date) as dates
      from deliveries
      where ${isUnmarked(sql`period_start_date`, sql`period_end_date`)}) as unmarked
    where period_start_date <= period_end_date and (unmarked.dates is not null
      or ${hasBillableDays(sql`customers.period_start_date`, sql`customers.period_end_date`)})
    order by ${STOP_ORDER}`);
  return rows;
}

/** The subtotal through each customer's last cycle end, by customer id. */
export async function findCycleSubtotals(
  context: ReadContext,
  selection: BillingSelection,
): Promise<Map<string, number>> {
  const periodEndDate = buildCycleEndDate(selection.month, context.today);
  const invoices = await calculateInvoices(context, selection, { periodEndDate });
  return new Map(invoices.map(({ customerId, subtotalPaise }) => [customerId, subtotalPaise]));
}
