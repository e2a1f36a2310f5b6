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

export interface InvoiceNumber {
  sequenceNo: number;
  number: string;
}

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
    calculatedVersion: bind('syncVersion', 'bigint'),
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

/**
 * Also debits the subtotals and locks the periods of the invoices that `write` finalizes. The debit is
 * written here, not by `postLedgerEntries`, so that each customer is updated once.
 */
function buildFinalization(bind: BindParameter, write: SQL, draftTotalPaise: SQL): SQL {
  return sql`
    with finalized as (
      ${write}
      returning id, customer_id, period_end_date, subtotal_paise, total_paise,
        ${draftTotalPaise} as draft_total_paise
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
    select * from locked where "totalPaise" <> "draftTotalPaise"`;
}

const RECALCULATED_STATEMENT: CachedStatement = {
  key: 'finalize recalculated drafts',
  needsCustomPlan: true,
  build: (bind) =>
    buildFinalization(
      bind,
      buildInvoiceUpsert(bind, bindFinalValues(bind)),
      // A statement does not see its own changes, so `draft` is the row before the upsert.
      sql`(select total_paise from invoices as draft
        where (draft.business_id, draft.id) = (invoices.business_id, invoices.id))`,
    ),
};

const CURRENT_STATEMENT: CachedStatement = {
  key: 'finalize current drafts',
  needsCustomPlan: true,
  build(bind) {
    const ids = bind('ids', 'uuid[]');
    const values = {
      ...bindFinalValues(bind),
      calculatedVersion: bind('syncVersion', 'bigint'),
      sequenceNo: sql`(${bind('sequenceNos', 'integer[]')})[array_position(${ids}, id)]`,
      number: sql`(${bind('numbers', 'text[]')})[array_position(${ids}, id)]`,
    };
    const update = sql`
      update invoices set (${joinIdentifiers(Object.keys(values))}) = (${sql.join(Object.values(values), sql`, `)})
      where business_id = ${bind('businessId', 'uuid')} and ${isAnyOf(invoices.id, ids)}`;
    return buildFinalization(bind, update, sql`total_paise`);
  },
};

/** The caller may calculate the next batch before it awaits the result. */
function startWrite(
  { transaction, pipeline, businessId, syncVersion, today, now }: WriteContext,
  statement: CachedStatement,
  values: object,
): Promise<ChangedTotal[]> {
  const allValues = { businessId, syncVersion, today, now, ...values };
  const result = executeStatement<ChangedTotal>(transaction, statement, allValues);
  pipeline?.addStatement(result);
  return result;
}

/** The parameters of `listRowColumns`. */
function toColumnArrays(rows: readonly Partial<CalculatedInvoice & InvoiceNumber>[]): object {
  const arrays = ROW_KEYS.map((key) => {
    const values = rows.map((row) => row[key]);
    return [key, isJsonKey(key) ? JSON.stringify(values) : values];
  });
  return Object.fromEntries(arrays);
}

export function upsertDrafts(
  context: WriteContext,
  columns: SharedColumns,
  drafts: readonly CalculatedInvoice[],
): Promise<unknown> {
  return startWrite(context, DRAFT_STATEMENT, { ...columns, ...toColumnArrays(drafts) });
}

/** Replaces the customers' drafts with `finalInvoices`. */
export function finalizeRecalculatedDrafts(
  context: WriteContext,
  columns: SharedColumns,
  finalInvoices: readonly (CalculatedInvoice & InvoiceNumber)[],
): Promise<ChangedTotal[]> {
  return startWrite(context, RECALCULATED_STATEMENT, {
    ...columns,
    ...toColumnArrays(finalInvoices),
  });
}

/** Keeps the stored figures, so no total changes. */
export function finalizeCurrentDrafts(
  context: WriteContext,
  drafts: readonly (InvoiceNumber & { id: string })[],
): Promise<ChangedTotal[]> {
  return startWrite(context, CURRENT_STATEMENT, {
    ids: drafts.map((draft) => draft.id),
    sequenceNos: drafts.map((draft) => draft.sequenceNo),
    numbers: drafts.map((draft) => draft.number),
  });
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
