import { sql } from 'drizzle-orm';
import { getOnlyRow } from '../../../db/businessRows.ts';
import type { ReadContext } from '../../../db/contexts.ts';
import type { DateRange } from '../../../domain/dates.ts';
import { isEntryInForce } from '../../ledger/index.ts';
import { buildRoundLosses } from '../../rounds/index.ts';
import { isDateInMonth, joinCostAndTax } from './expressions.ts';

export type LostGoods = {
  id: string;
  name: string;
  hasCost: boolean;
  wastedPaise: number;
  shortPaise: number;
};

export async function sumLostGoods(context: ReadContext, range: DateRange): Promise<LostGoods[]> {
  const { transaction, businessId } = context;
  // An adjustment with a `source_id` reverses one of the opposite sign.
  const isWasted = sql`type = 'adjust' and (qty < 0) = (source_id is null)`;
  const { rows } = await transaction.execute<LostGoods>(sql`
    with daily as (
      select product_id, date, sum(-qty) as wasted_qty, 0 as short_qty
      from stock_movements
      where business_id = ${businessId} and date between ${range.fromDate} and ${range.toDate}
        and sync_version is not null and ${isWasted}
      group by product_id, date
      union all
      ${buildRoundLosses(context, range)}
    )
    select products.id, name, count(cost_paise) > 0 as "hasCost",
      coalesce(round(sum(wasted_qty * cost_paise / divisor)), 0) as "wastedPaise",
      coalesce(round(sum(short_qty * cost_paise / divisor)), 0) as "shortPaise"
    from daily ${joinCostAndTax(businessId)}
    join products on products.id = daily.product_id
    where wasted_qty <> 0 or short_qty <> 0
    group by products.id order by name`);
  return rows;
}

export async function sumAdjustments(
  { transaction, businessId }: ReadContext,
  month: string,
): Promise<{ chargedPaise: number; waivedPaise: number }> {
  const { rows } = await transaction.execute<{ chargedPaise: number; waivedPaise: number }>(sql`
    select coalesce(sum(debit_paise), 0) as "chargedPaise", coalesce(sum(credit_paise), 0) as "waivedPaise"
    from ledger_entries
    where business_id = ${businessId} and ${isDateInMonth(sql`date`, month)} and ${isEntryInForce}
      and reason in ('manual_adjustment', 'lost_container', 'round_off')`);
  return getOnlyRow(rows);
}

/** The earliest date that can affect a profit, or today. */
export async function getFirstActivityDate({
  transaction,
  businessId,
  today,
}: ReadContext): Promise<string> {
  const { rows } = await transaction.execute<{ date: string }>(sql`
    select least(${today}::date,
      (select min(date) from deliveries where business_id = ${businessId}),
      (select min(date) from stock_movements where business_id = ${businessId}),
      (select min(paid_date) from expenses where business_id = ${businessId}),
      (select min(date) from ledger_entries where business_id = ${businessId})) as date`);
  return getOnlyRow(rows).date;
}
