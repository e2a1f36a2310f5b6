import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import { buildAssignments, isAnyOf, joinIdentifiers } from '../../../db/bulk.ts';
import {
  executeStatement,
  type BindParameter,
  type CachedStatement,
} from '../../../db/cachedStatements.ts';
import type { WriteContext } from '../../../db/contexts.ts';
import { customers, invoices } from '../../../db/schema/index.ts';
import type { InvoiceSeller } from '../../../domain/invoiceSnapshot.ts';
import type { CalculatedInvoice } from './calculateInvoices.ts';
import type { BillingSelection, ChangedTotal, Invoice, InvoiceDetail } from './schemas.ts';

/** What the invoices of one Generate or Finalize share. */
export interface SharedColumns {
  month: string;
  seller: InvoiceSeller;
  ledgerCutoffNo: number;
}

export type NumberedInvoice = CalculatedInvoice & { sequenceNo: number; number: string };

const ROW_KEYS = [
  'customerId',
  'periodStartDate',
  'periodEndDate',
  'buyer',
  'lines',
  'deliveryChargePaise',
  'subtotalPaise',
  'previousDuePaise',
  'depositPaise',
  'bottleCount',
  'canCount',
  'crateCount',
  'sequenceNo',
  'number',
] as const;

function isJsonKey(key: (typeof ROW_KEYS)[number]): boolean {
  return invoices[key].dataType === 'json';
}

/** Each column is one array parameter: `json_to_recordset` takes twice as long for nested JSON. */
function listRowColumns(bind: BindParameter): SQL {
  const columns = ROW_KEYS.map((key) =>
    isJsonKey(key)
      ? sql`json_array_elements(${bind(key, 'json')})`
      : sql`unnest(${bind(key, `${invoices[key].getSQLType()}[]`)})`,
  );
  return sql.join(columns, sql`, `);
}

/**
 * Writes the rows over their drafts, which keep their ids. An UPDATE would join the
 * drafts, and new rows have no statistics: that join can plan quadratically.
 */
function buildInvoiceUpsert(bind: BindParameter, statusValues: Record<string, SQL>): SQL {
  const values = {
    seller: bind('seller', 'json'),
    ledgerCutoffNo: bind('ledgerCutoffNo', 'bigint'),
    ...statusValues,
  };
  const replacedKeys = [...Object.keys(values), ...ROW_KEYS];
  return sql`
    insert into invoices (business_id, month, created_at, ${joinIdentifiers(replacedKeys)})
    select ${bind('businessId', 'uuid')}, ${bind('month', 'text')}, ${bind('now', 'timestamptz')},
      ${sql.join(Object.values(values), sql`, `)}, ${listRowColumns(bind)}
    on conflict (period_start_date, customer_id) where status <> 'void'
    do update set ${buildAssignments(replacedKeys, sql`excluded`)}
    where invoices.status = 'draft'`;
}

const DRAFT_STATEMENT: CachedStatement = {
  key: 'upsert drafts',
  build: (bind) => buildInvoiceUpsert(bind, { status: sql`'draft'` }),
};

function bindFinalValues(bind: BindParameter): Record<string, SQL> {
  return {
    status: sql`'final'`,
    issueDate: bind('today', 'date'),
    finalizedVersion: bind('syncVersion', 'bigint'),
  };
}

/** The debit is written here, not by `postLedgerEntries`, so that each customer is updated once. */
const FINALIZE_STATEMENT: CachedStatement = {
  key: 'finalize drafts',
  needsCustomPlan: true,
  // A statement does not see its own changes, so `draft` is the row before the upsert.
  build: (bind) => sql`
    with finalized as (
      ${buildInvoiceUpsert(bind, bindFinalValues(bind))}
      returning id, customer_id, period_end_date, subtotal_paise, total_paise,
        (select total_paise from invoices as draft
          where (draft.business_id, draft.id) = (invoices.business_id, invoices.id)) as draft_total_paise
    ), debited as (
      insert into ledger_entries (business_id, customer_id, date, kind, reason,
        debit_paise, credit_paise, ref_id, created_at)
      select ${bind('businessId', 'uuid')}, customer_id, ${bind('today', 'date')}, 'invoice', 'invoice',
        subtotal_paise, 0, id, ${bind('now', 'timestamptz')}
      from finalized
    ), locked as (
      update customers
      set balance_paise = balance_paise + subtotal_paise, sync_version = ${bind('syncVersion', 'bigint')},
        locked_through_dates = locked_through_dates || period_end_date
      from finalized where customers.id = finalized.customer_id
      returning finalized.id as "invoiceId", customer_id as "customerId",
        name as "customerName", draft_total_paise as "draftTotalPaise", total_paise as "totalPaise"
    )
    select * from locked where "totalPaise" <> "draftTotalPaise"`,
};

function writeInvoices<Row>(
  { transaction, businessId, syncVersion, today, now }: WriteContext,
  statement: CachedStatement,
  columns: SharedColumns,
  rows: readonly Partial<NumberedInvoice>[],
): Promise<Row[]> {
  const arrays = ROW_KEYS.map((key) => {
    const values = rows.map((row) => row[key]);
    return [key, isJsonKey(key) ? JSON.stringify(values) : values];
  });
  const values = { businessId, syncVersion, today, now, ...columns, ...Object.fromEntries(arrays) };
  return executeStatement(transaction, statement, values);
}

export async function upsertDrafts(
  context: WriteContext,
  columns: SharedColumns,
  drafts: readonly CalculatedInvoice[],
): Promise<void> {
  await writeInvoices(context, DRAFT_STATEMENT, columns, drafts);
}

/** Replaces the customers' drafts, debits the subtotals and locks the periods. */
export function markDraftsFinal(
  context: WriteContext,
  columns: SharedColumns,
  finalInvoices: readonly NumberedInvoice[],
): Promise<ChangedTotal[]> {
  return writeInvoices(context, FINALIZE_STATEMENT, columns, finalInvoices);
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
