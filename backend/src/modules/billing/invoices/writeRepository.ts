import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../../db/bulk.ts';
import { getOnlyRow } from '../../../db/businessRows.ts';
import type { WriteContext } from '../../../db/contexts.ts';
import { checkMonthlyRates } from '../../../db/monthlyRates.ts';
import { customers, invoices } from '../../../db/schema/index.ts';
import { getBusiness, updateBusiness } from '../../identity/index.ts';
import { buildInvoiceCalculation } from './calculationQuery.ts';
import { buildDraftEndDate } from './expressions.ts';
import type {
  BillingSelection,
  ChangedTotal,
  FinalizeResult,
  Invoice,
  InvoiceDetail,
} from './schemas.ts';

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

/**
 * Writes the calculated invoices over their drafts, with `values` in the named further columns.
 * An UPDATE would join the drafts, and new rows have no statistics: that join can plan quadratically.
 */
function buildInvoiceUpsert(
  context: WriteContext,
  month: string,
  calculation: SQL,
  values: Record<string, SQL | string | number>,
): SQL {
  const columns = [...CALCULATED_COLUMNS, ...Object.keys(values)];
  const valueList = sql.join(
    Object.values(values).map((value) => sql`${value}`),
    sql`, `,
  );
  return sql`
    insert into invoices (business_id, month, created_at, customer_id, period_start_date,
      ${sql.raw(columns.join())})
    select ${context.businessId}, ${month}, ${context.now}, customer_id, period_start_date,
      ${sql.raw(CALCULATED_COLUMNS.join())}, ${valueList}
    from (${calculation}) as calculated
    on conflict (period_start_date, customer_id) where status <> 'void'
    do update set ${sql.raw(columns.map((name) => `${name} = excluded.${name}`).join())}
    where invoices.status = 'draft'`;
}

/** Returns the number of drafts written. A customer's existing draft keeps its id. */
export async function upsertDrafts(
  context: WriteContext,
  selection: BillingSelection,
  ledgerCutoffNo: number,
  periodEndDate?: SQL,
): Promise<number> {
  const values = { status: 'draft', ledger_cutoff_no: ledgerCutoffNo };
  const calculation = buildInvoiceCalculation(context, selection, {
    periodEndDate,
    includesMonthlyRates: await checkMonthlyRates(context),
  });
  const { rowCount } = await context.transaction.execute(
    buildInvoiceUpsert(context, selection.month, calculation, values),
  );
  return rowCount ?? 0;
}

/**
 * Recalculates and numbers the selected drafts, debits their subtotals and locks their periods.
 * The debit is written here, not by `postLedgerEntries`, so that each customer is updated once.
 */
export async function markDraftsFinal(
  context: WriteContext,
  selection: BillingSelection,
  ledgerCutoffNo: number,
): Promise<FinalizeResult> {
  const { transaction, businessId, syncVersion, today, now } = context;
  const { invoicePrefix, nextInvoiceNo } = await getBusiness(context);
  const numberPrefix = `${invoicePrefix}-${selection.month.slice(2).replace('-', '')}-`;
  const sequenceNo = sql`${nextInvoiceNo} + invoice_index`;
  const calculation = buildInvoiceCalculation(context, selection, {
    requiresDraft: true,
    includesMonthlyRates: await checkMonthlyRates(context),
    periodEndDate: buildDraftEndDate(selection.month, today),
  });
  const upsert = buildInvoiceUpsert(context, selection.month, calculation, {
    status: 'final',
    ledger_cutoff_no: ledgerCutoffNo,
    issue_date: today,
    finalized_version: syncVersion,
    sequence_no: sequenceNo,
    number: sql`${numberPrefix} || to_char(${sequenceNo}, 'FM9999990000')`,
  });
  // A statement does not see its own changes, so `draft` is the row before the upsert.
  const { rows } = await transaction.execute<FinalizeResult>(sql`
    with finalized as (
      ${upsert} returning id, customer_id, period_end_date, subtotal_paise, total_paise,
        (select total_paise from invoices as draft
          where (draft.business_id, draft.id) = (invoices.business_id, invoices.id)) as draft_total_paise
    ), debited as (
      insert into ledger_entries (business_id, customer_id, date, kind, reason,
        debit_paise, credit_paise, ref_id, created_at)
      select ${businessId}, customer_id, ${today}, 'invoice', 'invoice', subtotal_paise, 0, id, ${now}
      from finalized
    ), locked as (
      update customers
      set balance_paise = balance_paise + subtotal_paise, sync_version = ${syncVersion},
        locked_through_dates = locked_through_dates || period_end_date
      from finalized where customers.id = finalized.customer_id
      returning finalized.id as "invoiceId", customer_id as "customerId",
        name as "customerName", draft_total_paise as "draftTotalPaise", total_paise as "totalPaise"
    )
    select count(*) as "finalizedCount", coalesce(sum(subtotal_paise), 0) as "billedPaise",
      array(select to_json(locked) from locked where "totalPaise" <> "draftTotalPaise") as "changedTotals"
    from finalized`);
  const result = getOnlyRow(rows);
  await updateBusiness(context, { nextInvoiceNo: nextInvoiceNo + result.finalizedCount });
  return result;
}

/** With `beforeCutoffNo`, deletes only the drafts that an earlier calculation wrote. */
export function deleteDrafts(
  { transaction, businessId }: WriteContext,
  { month, customerIds }: BillingSelection,
  beforeCutoffNo?: number,
): Promise<ChangedTotal[]> {
  const isOutdated = beforeCutoffNo ? lt(invoices.ledgerCutoffNo, beforeCutoffNo) : undefined;
  return transaction
    .delete(invoices)
    .where(
      and(
        eq(invoices.businessId, businessId),
        eq(invoices.month, month),
        eq(invoices.status, 'draft'),
        customerIds && isAnyOf(invoices.customerId, customerIds),
        isOutdated,
      ),
    )
    .returning({
      invoiceId: invoices.id,
      customerId: invoices.customerId,
      customerName: sql<string>`${invoices.buyer} ->> 'name'`,
      draftTotalPaise: invoices.totalPaise,
      totalPaise: sql<null>`null`,
    });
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

export async function unlockPeriod(
  { transaction, businessId, syncVersion }: WriteContext,
  { customerId, periodEndDate }: Invoice,
): Promise<void> {
  const lockedThroughDates = sql`array_remove(${customers.lockedThroughDates}, ${periodEndDate}::date)`;
  await transaction
    .update(customers)
    .set({ lockedThroughDates, syncVersion })
    .where(and(eq(customers.businessId, businessId), eq(customers.id, customerId)));
}
