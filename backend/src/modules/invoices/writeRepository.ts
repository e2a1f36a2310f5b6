import { and, eq, lt, type SQL, sql } from 'drizzle-orm';

import { isAnyOf } from '../../db/bulk.ts';
import type { ReadContext, WriteContext } from '../../db/contexts.ts';
import { businesses, customers, invoices } from '../../db/schema/index.ts';
import { buildInvoiceCalculation } from './calculationQuery.ts';
import type { BillingSelection, ChangedTotal, Invoice, InvoiceDetail } from './schemas.ts';

export type FinalizedInvoice = Pick<
  Invoice,
  'id' | 'customerId' | 'periodEndDate' | 'subtotalPaise' | 'totalPaise'
>;

/** The columns that each Generate and Finalize copies from `buildInvoiceCalculation`. */
const CALCULATED_COLUMNS = [
  'period_end_date',
  'seller',
  'buyer',
  'lines',
  'delivery_charge_paise',
  'subtotal_paise',
  'previous_due_paise',
  'deposit_paise',
  'bottle_count',
  'can_count',
  'crate_count',
];
const CALCULATED_COLUMN_LIST = sql.raw(CALCULATED_COLUMNS.join(', '));

function assignCalculatedColumns(source: 'excluded' | 'calculated'): SQL {
  return sql.raw(CALCULATED_COLUMNS.map((name) => `${name} = ${source}.${name}`).join(', '));
}

function isSelectedDraft(
  businessId: string,
  { month, customerIds }: BillingSelection,
): SQL | undefined {
  return and(
    eq(invoices.businessId, businessId),
    eq(invoices.month, month),
    eq(invoices.status, 'draft'),
    customerIds && isAnyOf(invoices.customerId, customerIds),
  );
}

export function findDraftTotals(
  { transaction, businessId }: ReadContext,
  selection: BillingSelection,
): Promise<Omit<ChangedTotal, 'totalPaise'>[]> {
  return transaction
    .select({
      invoiceId: invoices.id,
      customerId: invoices.customerId,
      customerName: sql<string>`${invoices.buyer} ->> 'name'`,
      draftTotalPaise: invoices.totalPaise,
    })
    .from(invoices)
    .where(isSelectedDraft(businessId, selection));
}

/** Returns the number of drafts written. A customer's existing draft keeps its id. */
export async function upsertDrafts(
  context: WriteContext,
  selection: BillingSelection,
  ledgerCutoffNo: number,
): Promise<number> {
  const { rowCount } = await context.transaction.execute(sql`
    insert into invoices (business_id, month, status, created_at, ledger_cutoff_no,
      customer_id, period_start_date, ${CALCULATED_COLUMN_LIST})
    select ${context.businessId}, ${selection.month}, 'draft', ${context.now}, ${ledgerCutoffNo},
      customer_id, period_start_date, ${CALCULATED_COLUMN_LIST}
    from (${buildInvoiceCalculation(context, selection)}) as calculated
    on conflict (period_start_date, customer_id) where status <> 'void'
    do update set ${assignCalculatedColumns('excluded')}, ledger_cutoff_no = ${ledgerCutoffNo}
    where invoices.status = 'draft'`);
  return rowCount ?? 0;
}

/** Recalculates the drafts of `customerIds`, who must each have one, and numbers them. */
export async function markDraftsFinal(
  context: WriteContext,
  selection: Required<BillingSelection>,
  ledgerCutoffNo: number,
): Promise<FinalizedInvoice[]> {
  const { transaction, businessId, today } = context;
  const sequenceNo = sql`(businesses.next_invoice_no + calculated.stop_index)`;
  const { rows } = await transaction.execute<FinalizedInvoice>(sql`
    update invoices
    set ${assignCalculatedColumns('calculated')}, ledger_cutoff_no = ${ledgerCutoffNo},
      status = 'final', issue_date = ${today}, sequence_no = ${sequenceNo},
      number = concat_ws('-', businesses.invoice_prefix,
        to_char(invoices.period_start_date, 'YYMM'), to_char(${sequenceNo}, 'FM9999990000'))
    from (${buildInvoiceCalculation(context, selection)}) as calculated, businesses
    where businesses.id = ${businessId}
      and invoices.customer_id = calculated.customer_id
      and invoices.period_start_date = calculated.period_start_date
      and invoices.status = 'draft'
    returning invoices.id, invoices.customer_id as "customerId",
      invoices.period_end_date as "periodEndDate", invoices.subtotal_paise as "subtotalPaise",
      invoices.total_paise as "totalPaise"`);
  await transaction
    .update(businesses)
    .set({ nextInvoiceNo: sql`${businesses.nextInvoiceNo} + ${rows.length}` })
    .where(eq(businesses.id, businessId));
  return rows;
}

/** With `beforeCutoffNo`, deletes only the drafts that an earlier calculation wrote. */
export async function deleteDrafts(
  { transaction, businessId }: WriteContext,
  selection: BillingSelection,
  beforeCutoffNo?: number,
): Promise<void> {
  const isOutdated = beforeCutoffNo ? lt(invoices.ledgerCutoffNo, beforeCutoffNo) : undefined;
  await transaction.delete(invoices).where(and(isSelectedDraft(businessId, selection), isOutdated));
}

export async function markInvoiceVoid(
  { transaction, businessId }: WriteContext,
  { id, dailyQuantities }: InvoiceDetail,
  voidReason: string,
): Promise<void> {
  await transaction
    .update(invoices)
    .set({ status: 'void', voidReason, dailyQuantities })
    .where(and(eq(invoices.businessId, businessId), eq(invoices.id, id)));
}
