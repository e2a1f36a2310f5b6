import { and, between, desc, eq, not, sql, sum, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../db/bulk.ts';
import { getOnlyRow, selectRowColumns } from '../../db/businessRows.ts';
import type { ReadContext, WriteContext } from '../../db/contexts.ts';
import { businesses, customers, deliveries, expenses, settlements } from '../../db/schema/index.ts';
import type { CarriedLine } from '../../domain/carriedGoods.ts';
import { applyCorrections } from '../../domain/corrections.ts';
import type { DateRange } from '../../domain/dates.ts';
import type { Expense } from '../../domain/expense.ts';
import { settlementSchema, type Settlement } from '../../domain/settlement.ts';
import { RETAINED_DAY_COUNT } from '../../domain/syncProtocol.ts';
import { selectRouteIdOn } from '../customers/index.ts';
import { selectCorrections } from './adjustmentQuery.ts';

/** Returns the business's new `lastSettlementDate`. */
export async function advanceLastSettlementDate(
  { transaction, businessId }: WriteContext,
  date: string,
): Promise<string | null> {
  const rows = await transaction
    .update(businesses)
    .set({ lastSettlementDate: sql`greatest(${businesses.lastSettlementDate}, ${date})` })
    .where(eq(businesses.id, businessId))
    .returning({ date: businesses.lastSettlementDate });
  return getOnlyRow(rows).date;
}

export function listActiveSettlements(
  { transaction, businessId }: ReadContext,
  { fromDate, toDate }: DateRange,
): Promise<Settlement[]> {
  return transaction
    .select(selectRowColumns(settlements, settlementSchema))
    .from(settlements)
    .where(
      and(
        eq(settlements.businessId, businessId),
        between(settlements.date, fromDate, toDate),
        not(settlements.isReversed),
      ),
    );
}

/** The lines of `date` that can count for one of `carriers`, with their corrections applied. */
export async function listCarriedLines(
  { transaction, businessId }: ReadContext,
  date: string,
  carriers: readonly Settlement[],
): Promise<CarriedLine[]> {
  const {
    productId,
    shift,
    status,
    expectedQty,
    extraQty,
    deliveredQty,
    markedBy,
    withdrawnMarkIds,
  } = deliveries;
  // `getCarriedRouteId` in SQL.
  const routeId = sql<string | null>`coalesce(
    ${selectRouteIdOn(sql`deliveries.date - 1`)}, ${selectRouteIdOn(deliveries.date)})`;
  const routeIds = sql.param(carriers.flatMap((carrier) => carrier.routeIds));
  const memberIds = carriers.map((carrier) => carrier.memberId);
  // Unlike `= any`, array_position matches NULL.
  const isCarried = sql`(${isAnyOf(markedBy, memberIds)} or array_position(${routeIds}::uuid[], ${routeId}) > 0)`;
  const lines = await transaction
    .select({
      productId,
      shift,
      status,
      expectedQty,
      extraQty,
      deliveredQty,
      markedBy,
      withdrawnMarkIds,
      routeId,
      date: deliveries.date,
      corrections: selectCorrections(),
    })
    .from(deliveries)
    .innerJoin(customers, eq(customers.id, deliveries.customerId))
    .where(and(eq(deliveries.businessId, businessId), eq(deliveries.date, date), isCarried));
  return lines.map(applyCorrections);
}

/** One row for each product of the unreversed settlements in the range. `short_qty` is signed. */
export function buildSettlementLines(
  { businessId }: ReadContext,
  { fromDate, toDate }: DateRange,
): SQL {
  return sql`
    select member_id, date, shift, "productId" as product_id, "loadedQty" as loaded_qty,
      "deliveredQty" as delivered_qty, "returnedQty" as returned_qty, "damagedQty" as damaged_qty,
      "loadedQty" - "deliveredQty" - "returnedQty" - "damagedQty" as short_qty
    from settlements, jsonb_to_recordset(lines) as line (
      "productId" uuid, "loadedQty" numeric, "deliveredQty" numeric, "returnedQty" numeric, "damagedQty" numeric)
    where business_id = ${businessId} and date between ${fromDate} and ${toDate} and not is_reversed`;
}

/** Unlike stock movements, these rows include the products whose stock is not counted. */
export function buildRoundLosses(context: ReadContext, range: DateRange): SQL {
  return sql`
    select product_id, date, damaged_qty as wasted_qty, greatest(short_qty, 0) as short_qty
    from (${buildSettlementLines(context, range)}) as lines
    where damaged_qty > 0 or short_qty > 0`;
}

/** One row for each date with an entry, from the member's first unreversed settlement. */
export function buildDailyCash(businessId: SQL, memberId: SQL): SQL {
  return sql`
    select date, sum(collected)::bigint as collected_paise, sum(spent)::bigint as expense_paise,
      sum(handed_over)::bigint as handed_over_paise,
      (sum(sum(collected - spent - handed_over)) over (order by date))::bigint as carried_paise
    from (
      select business_id, recorded_by, date, amount_paise::bigint, 0, 0
      from payments where mode = 'cash' and reversal_reason is null
      union all
      select business_id, recorded_by, date, amount_paise, 0, 0 from deposit_entries where mode = 'cash'
      union all
      select business_id, member_id, paid_date, 0::bigint, amount_paise, 0
      from expenses where category <> 'salary' and not is_reversed
      union all
      select business_id, member_id, date, 0::bigint, 0, handed_over_paise from settlements where not is_reversed
    ) as entries (business_id, member_id, date, collected, spent, handed_over)
    where entries.business_id = ${businessId} and entries.member_id = ${memberId}
      and date >= (select min(date) from settlements where member_id = ${memberId} and not is_reversed)
    group by date`;
}

/** Today, the retained dates before it, and one earlier balance to which a phone adds its own rows. */
const DAILY_BALANCE_COUNT = RETAINED_DAY_COUNT + 2;

/** The `dailyBalances` of a row of `cash_balances`. */
export function selectDailyBalances(): SQL {
  return sql`(
    select coalesce(json_agg(json_build_object('date', date, 'carriedPaise', carried_paise) order by date), '[]')
    from (
      ${buildDailyCash(sql`cash_balances.business_id`, sql`cash_balances.id`)}
      order by date desc limit ${DAILY_BALANCE_COUNT}) as days)`;
}

/** Largest first. */
export function sumExpensesByCategory(
  { transaction, businessId }: ReadContext,
  { fromDate, toDate }: DateRange,
): Promise<Pick<Expense, 'category' | 'amountPaise'>[]> {
  const amountPaise = sum(expenses.amountPaise).mapWith(Number);
  return transaction
    .select({ category: expenses.category, amountPaise })
    .from(expenses)
    .where(
      and(
        eq(expenses.businessId, businessId),
        between(expenses.paidDate, fromDate, toDate),
        not(expenses.isReversed),
      ),
    )
    .groupBy(expenses.category)
    .orderBy(desc(amountPaise), expenses.category);
}
