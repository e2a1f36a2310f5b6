import { and, desc, eq, gte, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import { selectRowColumns } from '../../db/businessRows.ts';
import type { MemberReadContext, Viewer } from '../../db/contexts.ts';
import { customers, depositEntries, members, payments } from '../../db/schema/index.ts';
import { isCustomerInScope, isRouteInScope } from '../../db/scope.ts';
import { MAX_DISTINCT_PAYMENT_COUNT, paymentSchema } from '../../domain/payment.ts';
import type { PaymentIdentity } from '../../domain/paymentDuplicates.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { isEntryBefore, type EntrySortKey } from '../../http/pagination.ts';
import type { CashCollection, PaymentDetail, PaymentListQuery } from './paymentSchemas.ts';

export const memberDisplayName = sql<string>`coalesce(${members.name}, ${members.phone})`;

type ReceiptTable = typeof payments | typeof depositEntries;

/** Without `view_billing`, a member sees only the money that they recorded. */
export function isReceiptVisible(member: Viewer, table: ReceiptTable): SQL | undefined {
  const isInScope = hasPermission(member, 'view_billing')
    ? isCustomerInScope(member, table.customerId)
    : undefined;
  return or(eq(table.recordedBy, member.id), isInScope);
}

function isEntryVisible(
  { businessId, member }: MemberReadContext,
  table: ReceiptTable,
): SQL | undefined {
  return and(eq(table.businessId, businessId), isReceiptVisible(member, table));
}

type PaymentRecord = PaymentDetail & EntrySortKey;

const MAX_REPEATED_PAYMENT_COUNT = 2000;

/** Newest first. */
function selectVisiblePayments(
  context: MemberReadContext,
  condition: SQL | undefined,
  limit: number,
): Promise<PaymentRecord[]> {
  return context.transaction
    .select({
      ...selectRowColumns(payments, paymentSchema),
      entryNo: payments.entryNo,
      customerName: customers.name,
      recordedByName: memberDisplayName,
    })
    .from(payments)
    .innerJoin(members, eq(members.id, payments.recordedBy))
    .leftJoin(
      customers,
      and(eq(customers.id, payments.customerId), isRouteInScope(context.member, customers.routeId)),
    )
    .where(and(isEntryVisible(context, payments), condition))
    .orderBy(desc(payments.date), desc(payments.entryNo))
    .limit(limit);
}

export function toPaymentDetail({ entryNo, ...payment }: PaymentRecord): PaymentDetail {
  return payment;
}

/** Newest first. */
export function selectPayments(
  context: MemberReadContext,
  filter: Omit<PaymentListQuery, 'cursor'> & { id?: string; before?: EntrySortKey },
): Promise<PaymentRecord[]> {
  const { id, customerId, recordedBy, mode, fromDate, toDate, before } = filter;
  const condition = and(
    id ? eq(payments.id, id) : undefined,
    customerId ? eq(payments.customerId, customerId) : undefined,
    recordedBy ? eq(payments.recordedBy, recordedBy) : undefined,
    mode ? eq(payments.mode, mode) : undefined,
    fromDate ? gte(payments.date, fromDate) : undefined,
    toDate ? lte(payments.date, toDate) : undefined,
    isEntryBefore(payments, before),
  );
  return selectVisiblePayments(context, condition, filter.limit);
}

/** The unreversed payments with this reference, or with this customer, amount and date. */
export async function selectSimilarPayments(
  context: MemberReadContext,
  { customerId, amountPaise, date, referenceKey }: PaymentIdentity,
): Promise<PaymentDetail[]> {
  const isSimilar = or(
    and(
      eq(payments.customerId, customerId),
      eq(payments.date, date),
      eq(payments.amountPaise, amountPaise),
    ),
    referenceKey ? eq(payments.referenceKey, referenceKey) : undefined,
  );
  const condition = and(isNull(payments.reversalReason), isSimilar);
  const records = await selectVisiblePayments(context, condition, MAX_DISTINCT_PAYMENT_COUNT);
  return records.map(toPaymentDetail);
}

/** The unreversed payments from `fromDate` that are similar to another one, oldest first. */
export async function selectRepeatedPayments(
  context: MemberReadContext,
  fromDate: string,
): Promise<PaymentDetail[]> {
  const isRepeated = sql`${payments.id} = any(array(
    select id from (
      select id, count(*) over (partition by customer_id, date, amount_paise) as same_day_count,
        count(reference_key) over (partition by reference_key) as same_reference_count
      from payments
      where business_id = ${context.businessId} and date >= ${fromDate} and reversal_reason is null
    ) as counted
    where same_day_count > 1 or same_reference_count > 1))`;
  const records = await selectVisiblePayments(context, isRepeated, MAX_REPEATED_PAYMENT_COUNT);
  return records.map(toPaymentDetail).reverse();
}

export async function sumCashByMember(
  context: MemberReadContext,
  date: string,
): Promise<CashCollection[]> {
  const { rows } = await context.transaction.execute<CashCollection>(sql`
    select members.id as "memberId", ${memberDisplayName} as "memberName",
      sum(amount_paise) as "amountPaise",
      coalesce(sum(amount_paise) filter (where is_deposit), 0) as "depositPaise",
      count(*) filter (where not is_deposit) as "paymentCount"
    from (
      select recorded_by, date, mode, amount_paise, false as is_deposit
      from payments where ${isEntryVisible(context, payments)} and reversal_reason is null
      union all
      select recorded_by, date, mode, amount_paise, true
      from deposit_entries where ${isEntryVisible(context, depositEntries)}) as receipts
    join members on members.id = recorded_by
    where date = ${date} and mode = 'cash'
    group by members.id
    order by "amountPaise" desc, members.id`);
  return rows;
}
