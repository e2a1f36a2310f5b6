import { sql, type SQL } from 'drizzle-orm';
import type { ReadContext } from '../../../db/contexts.ts';
import { hasMonthlyRates } from '../../../db/monthlyRates.ts';
import { getEarlierDate, getMonthEndDate } from '../../../domain/dates.ts';
import { buildInvoiceCalculation } from './calculationQuery.ts';

/**
 * The month's final invoices, and the next invoices as they would be with today. Columns:
 * `is_final`, `customer_id`, `lines`, `delivery_charge_paise` and `subtotal_paise`.
 */
export function buildMonthBills(
  context: ReadContext,
  month: string,
  includesUnbilled = sql`true`,
): SQL {
  const periodEndDate = sql`${getEarlierDate(getMonthEndDate(month), context.today)}::date`;
  return sql`
    select true as is_final, customer_id, lines, delivery_charge_paise, subtotal_paise
    from invoices
    where business_id = ${context.businessId} and month = ${month} and status = 'final'
    union all
    select false, customer_id, lines, delivery_charge_paise, subtotal_paise
    from (${buildInvoiceCalculation(context, { month }, { periodEndDate })}) as unbilled
    where ${includesUnbilled}`;
}

/** The lines of `buildMonthBills` at a monthly rate. Columns: `customer_id` and `line`, an `InvoiceLine`. */
export function buildMonthlyLines(context: ReadContext, month: string): SQL {
  return sql`
    select customer_id, line
    from (${buildMonthBills(context, month, hasMonthlyRates(context.businessId))}) as bills,
      jsonb_path_query(lines::jsonb, '$[*] ? (exists(@.monthly))') as line`;
}
