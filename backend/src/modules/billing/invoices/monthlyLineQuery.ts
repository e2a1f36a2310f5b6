import { sql, type SQL } from 'drizzle-orm';
import type { ReadContext } from '../../../db/contexts.ts';
import { checkMonthlyRates } from '../../../db/monthlyRates.ts';
import { getEarlierDate, getMonthEndDate } from '../../../domain/dates.ts';
import { calculateInvoiceBatches } from './calculateInvoices.ts';

/** A JSON array. Each batch is serialized at once, so that its objects are not retained. */
async function serializeNextInvoices(context: ReadContext, month: string): Promise<string> {
  const periodEndDate = sql`${getEarlierDate(getMonthEndDate(month), context.today)}::date`;
  const elements: string[] = [];
  for await (const batch of calculateInvoiceBatches(context, { month }, { periodEndDate })) {
    for (const { customerId, lines, deliveryChargePaise, subtotalPaise } of batch) {
      elements.push(JSON.stringify({ customerId, lines, deliveryChargePaise, subtotalPaise }));
    }
  }
  return `[${elements.join()}]`;
}

/**
 * A query of the month's final invoices, and of the next invoices as they would be with today.
 * Columns: `is_final`, `customer_id`, `lines`, `delivery_charge_paise` and `subtotal_paise`.
 */
export async function prepareMonthBills(
  context: ReadContext,
  month: string,
  { includesUnbilled = true } = {},
): Promise<SQL> {
  const unbilled = includesUnbilled ? await serializeNextInvoices(context, month) : '[]';
  return sql`
    select true as is_final, customer_id, lines, delivery_charge_paise, subtotal_paise
    from invoices
    where business_id = ${context.businessId} and month = ${month} and status = 'final'
    union all
    select false, * from json_to_recordset(${unbilled}::json)
      as unbilled ("customerId" uuid, lines json, "deliveryChargePaise" integer, "subtotalPaise" bigint)`;
}

/** The lines of `prepareMonthBills` at a monthly rate. Columns: `customer_id` and `line`, an `InvoiceLine`. */
export async function prepareMonthlyLines(context: ReadContext, month: string): Promise<SQL> {
  const includesUnbilled = await checkMonthlyRates(context);
  return sql`
    select customer_id, line
    from (${await prepareMonthBills(context, month, { includesUnbilled })}) as bills,
      jsonb_path_query(lines::jsonb, '$[*] ? (exists(@.monthly))') as line`;
}
