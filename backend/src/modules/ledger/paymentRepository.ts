import { and, count, desc, eq, gte, isNull, lte, or, sql, sum, type SQL } from 'drizzle-orm';
import { selectRowColumns } from '../../db/businessRows.ts';
import type { MemberReadContext } from '../../db/contexts.ts';
import { customers, members, payments } from '../../db/schema/index.ts';
import { isCustomerInScope, isRouteInScope } from '../../db/scope.ts';
import { paymentSchema } from '../../domain/payment.ts';
import { hasPermission } from '../../domain/permissions.ts';
import type { EntrySortKey } from '../../http/pagination.ts';
import type { CashCollection, PaymentDetail, PaymentListQuery } from './paymentSchemas.ts';

export const memberDisplayName = sql<string>`coalesce(${members.name}, ${members.phone})`;

/** Without `view_billing`, a member sees only the payments that they recorded. */
function isPaymentVisible({ businessId, member }: MemberReadContext): SQL | undefined {
  const isInScope = hasPermission(member, 'view_billing')
    ? isCustomerInScope(member, payments.customerId)
    : undefined;
  return and(
    eq(payments.businessId, businessId),
    or(eq(payments.recordedBy, member.id), isInScope),
  );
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
        isPaymentVisible(context),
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

export function sumCashByMember(
  context: MemberReadContext,
  date: string,
): Promise<CashCollection[]> {
  return context.transaction
    .select({
      memberId: members.id,
      memberName: memberDisplayName,
      amountPaise: sum(payments.amountPaise).mapWith(Number),
      paymentCount: count(),
    })
    .from(payments)
    .innerJoin(members, eq(members.id, payments.recordedBy))
    .where(
      and(
        isPaymentVisible(context),
        eq(payments.date, date),
        eq(payments.mode, 'cash'),
        isNull(payments.reversalReason),
      ),
    )
    .groupBy(members.id)
    .orderBy(({ amountPaise }) => [desc(amountPaise), members.id]);
}
