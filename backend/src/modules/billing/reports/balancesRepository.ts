import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { getOnlyRow } from '../../../db/businessRows.ts';
import type { ReadContext } from '../../../db/contexts.ts';
import { members, payments } from '../../../db/schema/index.ts';
import type { HeldCounts } from '../../../domain/returnableTxn.ts';
import { buildSettledCharges, isEntryInForce } from '../../ledger/index.ts';
import { isDateInMonth } from './expressions.ts';
import type { MonthReport } from './schemas.ts';

export type BalanceTotals = HeldCounts & {
  duePaise: number;
  advancePaise: number;
  depositPaise: number;
};
type LedgerMovement = Omit<MonthReport['ledger'], 'openingPaise' | 'closingPaise'>;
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

/** Works back from the stored balances, so that it reads no entry up to `asOfDate`. */
function buildBalances(businessId: string, asOfDate: string): SQL {
  return sql`(
    select id, balance_paise - coalesce(later_paise, 0) as balance_paise
    from customers
    left join (
      select customer_id, sum(debit_paise - credit_paise) as later_paise
      from ledger_entries
      where business_id = ${businessId} and date > ${asOfDate} and ${isEntryInForce}
      group by customer_id) as later on customer_id = customers.id
    where business_id = ${businessId})`;
}

/** The totals of all customers at the end of `asOfDate`. */
export async function sumBalances(
  { transaction, businessId }: ReadContext,
  asOfDate: string,
): Promise<BalanceTotals> {
  const { rows } = await transaction.execute<BalanceTotals>(sql`
    select dues.*, stored.deposit_paise - coalesce(deposits.later_paise, 0) as "depositPaise",
      stored.bottle_count - coalesce(containers.bottle_count, 0) as "bottleCount",
      stored.can_count - coalesce(containers.can_count, 0) as "canCount",
      stored.crate_count - coalesce(containers.crate_count, 0) as "crateCount"
    from (
      select coalesce(sum(greatest(balance_paise, 0)), 0) as "duePaise",
        coalesce(sum(greatest(-balance_paise, 0)), 0) as "advancePaise"
      from ${buildBalances(businessId, asOfDate)} as balances
    ) as dues, (
      select coalesce(sum(deposit_paise), 0) as deposit_paise, coalesce(sum(bottle_count), 0) as bottle_count,
        coalesce(sum(can_count), 0) as can_count, coalesce(sum(crate_count), 0) as crate_count
      from customers where business_id = ${businessId}
    ) as stored, (
      select sum(case when kind = 'received' then amount_paise else -amount_paise end) as later_paise
      from deposit_entries where business_id = ${businessId} and date > ${asOfDate}
    ) as deposits, (
      select sum(issued - returned - lost) filter (where type = 'bottle') as bottle_count,
        sum(issued - returned - lost) filter (where type = 'can') as can_count,
        sum(issued - returned - lost) filter (where type = 'crate') as crate_count
      from customers
      join returnable_txns on returnable_txns.customer_id = customers.id
      where customers.business_id = ${businessId} and date > ${asOfDate}
    ) as containers`);
  return getOnlyRow(rows);
}

export async function sumLedgerMovement(
  { transaction, businessId }: ReadContext,
  month: string,
): Promise<LedgerMovement> {
  const { rows } = await transaction.execute<LedgerMovement>(sql`
    select coalesce(sum(debit_paise - credit_paise) filter (where kind = 'invoice'), 0) as "invoicedPaise",
      coalesce(sum(debit_paise - credit_paise) filter (where kind = 'adjustment'), 0) as "adjustedPaise",
      coalesce(sum(credit_paise) filter (where reason = 'round_off'), 0) as "roundOffPaise",
      coalesce(sum(credit_paise) filter (where kind = 'payment'), 0) as "collectedPaise"
    from ledger_entries
    where business_id = ${businessId} and ${isDateInMonth(sql`date`, month)} and ${isEntryInForce}`);
  return getOnlyRow(rows);
}

/** The result is keyed by index into `minAgesDays`, which must be ascending. */
export async function sumDuesByAge(
  { transaction, businessId }: ReadContext,
  asOfDate: string,
  minAgesDays: readonly number[],
): Promise<Map<number, number>> {
  const { rows } = await transaction.execute<{ index: number; amountPaise: number }>(sql`
    select width_bucket(${asOfDate}::date - date, ${sql.param(minAgesDays)}::int[]) - 1 as index,
      sum(unpaid_paise) as "amountPaise"
    from ${buildBalances(businessId, asOfDate)} as customers
    cross join lateral ${buildSettledCharges(asOfDate)} as charges
    where balance_paise > 0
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
