import { and, desc, eq, gte, lte, or, sql, type SQL } from 'drizzle-orm';
import { selectRowColumns } from '../../db/businessRows.ts';
import type { MemberReadContext, MemberRecord } from '../../db/contexts.ts';
import { customers, depositEntries, members, payments } from '../../db/schema/index.ts';
import { isCustomerInScope, isRouteInScope } from '../../db/scope.ts';
import { paymentSchema } from '../../domain/payment.ts';
import { hasPermission } from '../../domain/permissions.ts';
import type { EntrySortKey } from '../../http/pagination.ts';
import type { CashCollection, PaymentDetail, PaymentListQuery } from './paymentSchemas.ts';

export const memberDisplayName = sql<string>`coalesce(${members.name}, ${members.phone})`;

type ReceiptTable = typeof payments | typeof depositEntries;

/** Without `view_billing`, a member sees only the money that they recorded. */
export function isReceiptVisible(member: MemberRecord, table: ReceiptTable): SQL | undefined {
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

/** Newest first. */
export function selectPayments(
  context: MemberReadContext,
  filter: Omit<PaymentListQuery, 'cursor'> & { id?: string; before?: EntrySortKey },
): Promise<(PaymentDetail & EntrySortKey)[]> {
  const { id, customerId, recordedBy, mode, fromDate, toDate, before } = filter;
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
    .where(
      and(
        isEntryVisible(context, payments),
        id ? eq(payments.id, id) : undefined,
        customerId ? eq(payments.customerId, customerId) : undefined,
        recordedBy ? eq(payments.recordedBy, recordedBy) : undefined,
        mode ? eq(payments.mode, mode) : undefined,
        fromDate ? gte(payments.date, fromDate) : undefined,
        toDate ? lte(payments.date, toDate) : undefined,
        before &&
          sql`(${payments.date}, ${payments.entryNo}) < (${before.date}, ${before.entryNo})`,
      ),
    )
    .orderBy(desc(payments.date), desc(payments.entryNo))
    .limit(filter.limit);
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
