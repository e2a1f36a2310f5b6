import { sql } from 'drizzle-orm';
import type { ReadContext } from '../../../db/contexts.ts';
import type { Shift } from '../../../domain/enums.ts';
import type { Expense } from '../../../domain/expense.ts';
import { memberDisplayName } from '../../ledger/index.ts';
import { buildDailyCash, buildSettlementLines } from '../../rounds/index.ts';
import { streamRows } from './cursor.ts';
import type { ExportOptions } from './schemas.ts';

export interface MemberEntry {
  date: string;
  memberName: string | null;
}

export type ExpenseRecord = MemberEntry &
  Pick<Expense, 'category' | 'amountPaise' | 'note' | 'isReversed'>;

export interface RoundGoodsRecord extends MemberEntry {
  shift: Shift;
  productName: string;
  loadedQty: number;
  deliveredQty: number;
  returnedQty: number;
  damagedQty: number;
  shortQty: number;
}

export interface RoundCashRecord extends MemberEntry {
  collectedPaise: number;
  expensePaise: number;
  handedOverPaise: number;
  carriedPaise: number;
}

export function streamExpenses(
  context: ReadContext,
  { fromDate, toDate, maxRowCount }: ExportOptions,
): AsyncGenerator<ExpenseRecord> {
  const selection = sql`
    select paid_date as date, ${memberDisplayName} as "memberName", category,
      amount_paise as "amountPaise", note, is_reversed as "isReversed"
    from expenses left join members on members.id = expenses.member_id
    where expenses.business_id = ${context.businessId} and paid_date between ${fromDate} and ${toDate}`;
  return streamRows(
    context,
    selection,
    sql`paid_date, expenses.created_at, category, expenses.id`,
    maxRowCount,
  );
}

export function streamRoundGoods(
  context: ReadContext,
  options: ExportOptions,
): AsyncGenerator<RoundGoodsRecord> {
  const selection = sql`
    select date, ${memberDisplayName} as "memberName", shift, products.name as "productName",
      loaded_qty::float as "loadedQty", delivered_qty::float as "deliveredQty",
      returned_qty::float as "returnedQty", damaged_qty::float as "damagedQty", short_qty::float as "shortQty"
    from (${buildSettlementLines(context, options)}) as lines
    join members on members.id = lines.member_id
    join products on products.id = lines.product_id`;
  return streamRows(
    context,
    selection,
    sql`date, "memberName", shift desc, "productName"`,
    options.maxRowCount,
  );
}

export function streamRoundCash(
  context: ReadContext,
  { fromDate, toDate, maxRowCount }: ExportOptions,
): AsyncGenerator<RoundCashRecord> {
  const selection = sql`
    select date, ${memberDisplayName} as "memberName", collected_paise as "collectedPaise",
      expense_paise as "expensePaise", handed_over_paise as "handedOverPaise", carried_paise as "carriedPaise"
    from members, lateral (${buildDailyCash(sql`members.business_id`, sql`members.id`)}) as days
    where members.business_id = ${context.businessId} and date between ${fromDate} and ${toDate}`;
  return streamRows(context, selection, sql`date, "memberName"`, maxRowCount);
}
