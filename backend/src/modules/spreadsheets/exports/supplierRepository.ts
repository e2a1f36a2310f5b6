import { sql } from 'drizzle-orm';
import type { ReadContext } from '../../../db/contexts.ts';
import type { PurchaseType } from '../../../domain/purchase.ts';
import type { SupplierEntryType } from '../../../domain/supplierEntry.ts';
import { buildSupplierLedger } from '../../catalogue/index.ts';
import { streamRows } from './cursor.ts';
import type { ExportOptions } from './schemas.ts';

export interface SupplierLedgerRecord {
  supplierName: string;
  date: string;
  type: PurchaseType | SupplierEntryType | 'brought_forward';
  productName: string | null;
  qty: number | null;
  costPaise: number | null;
  amountPaise: number | null;
  duePaise: number | null;
  balancePaise: number | null;
  isReversed: boolean;
  note: string | null;
}

/** Each supplier's rows start with the sum of those before `fromDate`, unless it is 0. */
export function streamSupplierLedger(
  context: ReadContext,
  { fromDate, toDate, maxRowCount }: ExportOptions,
): AsyncGenerator<SupplierLedgerRecord> {
  const entryOrder = sql`entries.date, entries.created_at nulls first, entries.id, products.name, products.id`;
  const selection = sql`
    with ledger as ${buildSupplierLedger(context.businessId)}
    select suppliers.name as "supplierName", entries.date, type, products.name as "productName", qty,
      cost_paise as "costPaise", amount_paise as "amountPaise", due_paise as "duePaise",
      sum(due_paise) over (partition by suppliers.id order by ${entryOrder}) as "balancePaise",
      is_reversed as "isReversed", note
    from (
      select supplier_id, date, type, is_reversed, due_paise,
        id, created_at, product_id, qty, cost_paise, amount_paise, note
      from ledger where date between ${fromDate} and ${toDate} and qty is distinct from 0
      union all
      select supplier_id, ${fromDate}::date, 'brought_forward', false, sum(due_paise),
        null, null, null, null, null, null, null
      from ledger where date < ${fromDate} group by supplier_id having sum(due_paise) <> 0
    ) as entries
    join suppliers on suppliers.id = entries.supplier_id
    left join products on products.id = entries.product_id`;
  return streamRows(
    context,
    selection,
    sql`suppliers.name, suppliers.id, ${entryOrder}`,
    maxRowCount,
  );
}

export interface CostRecord {
  productName: string;
  costPaise: number;
  date: string;
}

export function streamCosts(
  context: ReadContext,
  { maxRowCount }: ExportOptions,
): AsyncGenerator<CostRecord> {
  const selection = sql`
    select name as "productName", cost_paise as "costPaise", effective_from as date
    from cost_versions join products on products.id = product_id
    where cost_versions.business_id = ${context.businessId}`;
  return streamRows(context, selection, sql`name, product_id, effective_from`, maxRowCount);
}
