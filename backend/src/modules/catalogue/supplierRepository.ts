import { sql, type SQL } from 'drizzle-orm';
import type { ReadContext } from '../../db/contexts.ts';
import type { DateRange } from '../../domain/dates.ts';
import type { SupplierBalance, SupplierStatementEntry } from './supplierSchemas.ts';

/** `findCostVersion` in SQL. Null for a product without a cost. Qualify both columns. */
export function buildCostPaise(productId: SQL, date: SQL): SQL {
  return sql`(
    select cost_paise from cost_versions where cost_versions.product_id = ${productId}
    order by effective_from > ${date}, abs(effective_from - ${date}) limit 1)`;
}

/**
 * One row for each purchase line and each supplier entry. `due_paise` is the row's signed share of
 * the supplier's balance: 0 once reversed, and null without a cost.
 */
export function buildSupplierLedger(businessId: string): SQL {
  return sql`(
    select *, case when is_reversed then 0 when type in ('receipt', 'opening_due') then amount_paise
      else -amount_paise end as due_paise
    from (
      select id, supplier_id, type, date, created_at, is_reversed, lines, null as note,
        line."productId" as product_id, line.qty, cost.cost_paise,
        round(line.qty * cost.cost_paise)::bigint as amount_paise
      from purchases
      cross join jsonb_to_recordset(lines) as line ("productId" uuid, qty numeric)
      left join lateral ${buildCostPaise(sql`line."productId"`, sql`purchases.date`)} as cost on true
      where business_id = ${businessId}
      union all
      select id, supplier_id, type, date, created_at, is_reversed, '[]', note, null, null, null, amount_paise
      from supplier_entries where business_id = ${businessId}
    ) as entries)`;
}

export async function sumSupplierBalances({
  transaction,
  businessId,
}: ReadContext): Promise<SupplierBalance[]> {
  const { rows } = await transaction.execute<SupplierBalance>(sql`
    select suppliers.id as "supplierId", coalesce(sum(due_paise), 0) as "balancePaise",
      coalesce(jsonb_agg(distinct product_id) filter (where due_paise is null and qty > 0), '[]')
        as "uncostedProductIds"
    from suppliers
    left join ${buildSupplierLedger(businessId)} as ledger on ledger.supplier_id = suppliers.id
    where suppliers.business_id = ${businessId}
    group by suppliers.id order by suppliers.name, suppliers.id`);
  return rows;
}

/** Newest first. */
export async function selectSupplierStatement(
  { transaction, businessId }: ReadContext,
  supplierId: string,
  { fromDate, toDate }: DateRange,
): Promise<SupplierStatementEntry[]> {
  const { rows } = await transaction.execute<SupplierStatementEntry>(sql`
    select id, type, date, lines, note, sum(amount_paise) as "amountPaise", is_reversed as "isReversed"
    from ${buildSupplierLedger(businessId)} as ledger
    where supplier_id = ${supplierId} and date between ${fromDate} and ${toDate}
    group by id, type, date, lines, note, is_reversed, created_at
    order by date desc, created_at desc, id`);
  return rows;
}
