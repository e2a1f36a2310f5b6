import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { getOnlyRow } from '../../../db/businessRows.ts';
import type { ReadContext } from '../../../db/contexts.ts';
import { members, payments } from '../../../db/schema/index.ts';
import { getMonthEndDate, getMonthStartDate } from '../../../domain/dates.ts';
import type { HeldCounts } from '../../../domain/returnableTxn.ts';
import { isCharge, isEntryInForce } from '../../ledger/index.ts';
import { isDateInMonth } from './salesRepository.ts';
import type { MonthReport } from './schemas.ts';

export type StoredTotals = HeldCounts & {
  duePaise: number;
  advancePaise: number;
  depositPaise: number;
};
type LedgerMovement = Omit<MonthReport['ledger'], 'openingPaise' | 'closingPaise'> & {
  laterPaise: number;
};
type ContainerMovement = Omit<MonthReport['containers'][number], 'heldCount'>;

const COLLECTED_PAISE = sql<number>`sum(${payments.amountPaise})`;

function isCollectedInMonth({ businessId }: ReadContext, month: string): SQL | undefined {
  return and(
    eq(payments.businessId, businessId),
    isDateInMonth(sql`payments.date`, month),
    isNull(payments.reversalReason),
  );
}

export function sumPaymentsByMode(
  context: ReadContext,
  month: string,
): Promise<MonthReport['collections']['byMode']> {
  return context.transaction
    .select({ mode: payments.mode, amountPaise: COLLECTED_PAISE })
    .from(payments)
    .where(isCollectedInMonth(context, month))
    .groupBy(payments.mode)
    .orderBy(desc(COLLECTED_PAISE), payments.mode);
}

export function sumPaymentsByMember(
  context: ReadContext,
  month: string,
): Promise<MonthReport['collections']['byMember']> {
  const { id, name, phone, role } = members;
  return context.transaction
    .select({ id, name, phone, role, amountPaise: COLLECTED_PAISE })
    .from(payments)
    .innerJoin(members, eq(id, payments.recordedBy))
    .where(isCollectedInMonth(context, month))
    .groupBy(id)
    .orderBy(desc(COLLECTED_PAISE), id);
}

export async function sumStoredTotals({
  transaction,
  businessId,
}: ReadContext): Promise<StoredTotals> {
  const { rows } = await transaction.execute<StoredTotals>(sql`
    select coalesce(sum(greatest(balance_paise, 0)), 0) as "duePaise",
      coalesce(sum(greatest(-balance_paise, 0)), 0) as "advancePaise",
      coalesce(sum(deposit_paise), 0) as "depositPaise",
      coalesce(sum(bottle_count), 0) as "bottleCount",
      coalesce(sum(can_count), 0) as "canCount",
      coalesce(sum(crate_count), 0) as "crateCount"
    from customers where business_id = ${businessId}`);
  return getOnlyRow(rows);
}

/** `laterPaise` is the net change of all balances since the month ended. */
export async function sumLedgerMovement(
  { transaction, businessId }: ReadContext,
  month: string,
): Promise<LedgerMovement> {
  const { rows } = await transaction.execute<LedgerMovement>(sql`
    select coalesce(sum(net_paise) filter (where is_in_month and kind = 'invoice'), 0) as "invoicedPaise",
      coalesce(sum(net_paise) filter (where is_in_month and kind = 'adjustment'), 0) as "adjustedPaise",
      coalesce(-sum(net_paise) filter (where is_in_month and kind = 'payment'), 0) as "collectedPaise",
      coalesce(sum(net_paise) filter (where not is_in_month), 0) as "laterPaise"
    from (
      select kind, debit_paise - credit_paise as net_paise, date <= ${getMonthEndDate(month)} as is_in_month
      from ledger_entries
      where business_id = ${businessId} and date >= ${getMonthStartDate(month)} and ${isEntryInForce}
    ) as entries`);
  return getOnlyRow(rows);
}

/**
 * Payments settle the oldest charges first, so each balance is spread over its customer's charges
 * from the newest. The result is keyed by index into `minAgesDays`, which must be ascending.
 */
export async function sumDuesByAge(
  { transaction, businessId, today }: ReadContext,
  minAgesDays: readonly number[],
): Promise<Map<number, number>> {
  const { rows } = await transaction.execute<{ index: number; amountPaise: number }>(sql`
    select width_bucket(greatest(${today}::date - date, 0), ${sql.param(minAgesDays)}::int[]) - 1 as index,
      sum(least(debit_paise, balance_paise - newer_paise)) as "amountPaise"
    from customers
    cross join lateral (
      select date, debit_paise, sum(debit_paise) over (order by entry_no desc) - debit_paise as newer_paise
      from ledger_entries
      where customer_id = customers.id and ${isCharge}
    ) as charges
    where business_id = ${businessId} and balance_paise > 0 and newer_paise < balance_paise
    group by index`);
  return new Map(rows.map((row) => [row.index, row.amountPaise]));
}

export async function sumContainerMovements(
  { transaction, businessId }: ReadContext,
  month: string,
): Promise<ContainerMovement[]> {
  const { rows } = await transaction.execute<ContainerMovement>(sql`
    select type, sum(issued) as issued, sum(returned) as returned, sum(lost) as lost
    from customers
    join returnable_txns on returnable_txns.customer_id = customers.id
    where customers.business_id = ${businessId} and ${isDateInMonth(sql`date`, month)}
    group by type`);
  return rows;
}
