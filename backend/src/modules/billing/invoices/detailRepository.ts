import { sql } from 'drizzle-orm';
import { isAnyOf } from '../../../db/bulk.ts';
import type { ReadContext } from '../../../db/contexts.ts';
import type { DailyCorrection } from '../../../domain/invoiceDays.ts';
import type { DailyQuantity } from '../../../domain/invoiceSnapshot.ts';
import { isBillable } from './expressions.ts';
import type { Invoice, PreviousDueEntry } from './schemas.ts';

// These figures are read, not copied into each invoice: locked deliveries and ledger entries
// cannot change.

type OfInvoice<Row> = Row & { invoiceId: string };
export type PreviousDueRow = OfInvoice<PreviousDueEntry> & { refId: string };

export async function findDailyQuantities(
  { transaction, businessId }: ReadContext,
  invoices: readonly Pick<Invoice, 'id' | 'customerId' | 'periodStartDate' | 'periodEndDate'>[],
): Promise<OfInvoice<DailyQuantity>[]> {
  const periods = JSON.stringify(invoices, [
    'id',
    'customerId',
    'periodStartDate',
    'periodEndDate',
  ]);
  const { rows } = await transaction.execute<OfInvoice<DailyQuantity>>(sql`
    select periods.id as "invoiceId", daily.*
    from json_to_recordset(${periods}::json)
      as periods (id uuid, "customerId" uuid, "periodStartDate" date, "periodEndDate" date)
    join customers on customers.id = "customerId"
    cross join lateral (
      select product_id as "productId", date, sum(delivered_qty) as qty
      from deliveries
      where ${isBillable(sql`"periodStartDate"`, sql`"periodEndDate"`)}
      group by date, product_id) as daily
    where customers.business_id = ${businessId}
    order by daily.date, daily."productId"`);
  return rows;
}

export async function findDailyCorrections(
  { transaction, businessId }: ReadContext,
  invoiceIds: readonly string[],
): Promise<OfInvoice<DailyCorrection>[]> {
  const { rows } = await transaction.execute<OfInvoice<DailyCorrection>>(sql`
    select invoices.id as "invoiceId", products.id as "productId", name, unit, pack_size as "packSize",
      corrected.date, sum(delivered_qty - previous_qty) as "changeQty", sum(amount_paise) as "amountPaise"
    from invoices
    join adjustments using (business_id, customer_id)
    join delivery_adjustments as corrected on corrected.id = adjustments.id and reversed_at is null
      and corrected.date between period_start_date and period_end_date
    join products on products.id = corrected.product_id
    where invoices.business_id = ${businessId} and ${isAnyOf(sql`invoices.id`, invoiceIds)}
      and invoices.status = 'final'
    group by invoices.id, products.id, corrected.date
    having sum(delivered_qty - previous_qty) <> 0 or sum(amount_paise) <> 0
    order by corrected.date, name`);
  return rows;
}

/** A draft's previous due is the balance now, so it counts every entry. */
const CUTOFF_NO = sql`(case when invoices.status = 'draft' then ${Number.MAX_SAFE_INTEGER}
  else invoices.ledger_cutoff_no end)`;

/** The `entry_no` of the last invoice that was final when `invoices` was calculated, or 0. */
const LAST_INVOICE_ENTRY_NO = sql`(
  select coalesce(max(entry_no), 0) from (
    select min(entry_no) as entry_no
    from ledger_entries
    where customer_id = invoices.customer_id and entry_no < ${CUTOFF_NO} and kind = 'invoice'
    group by ref_id
    having every(reason <> 'invoice_void')) as unvoided)`;

/** Each invoice's preceding invoice with its total, and every ledger entry between the two. */
export async function findPreviousDueRows(
  { transaction, businessId }: ReadContext,
  invoiceIds: readonly string[],
): Promise<PreviousDueRow[]> {
  const { rows } = await transaction.execute<PreviousDueRow>(sql`
    select invoices.id as "invoiceId", entry.ref_id as "refId", entry.date, entry.reason, entry.note,
      case when entry.reason = 'invoice' then referenced.total_paise
        else entry.debit_paise - entry.credit_paise end as "amountPaise",
      referenced.number as "invoiceNumber",
      payments.mode as "paymentMode",
      adjusted.date as "deliveryDate"
    from invoices
    join ledger_entries as entry on entry.customer_id = invoices.customer_id
      and entry.entry_no between ${LAST_INVOICE_ENTRY_NO} and ${CUTOFF_NO}
    left join invoices as referenced
      on (referenced.business_id, referenced.id) = (entry.business_id, entry.ref_id)
    left join payments on entry.kind = 'payment'
      and (payments.customer_id, payments.id) = (entry.customer_id, entry.ref_id)
    left join delivery_adjustments as adjusted
      on (adjusted.business_id, adjusted.id) = (entry.business_id, entry.ref_id)
    where invoices.business_id = ${businessId} and ${isAnyOf(sql`invoices.id`, invoiceIds)}
    order by entry.reason <> 'invoice', entry.date, entry.entry_no`);
  return rows;
}
