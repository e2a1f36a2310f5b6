import { and, count, eq, getTableColumns, gt, type SQL } from 'drizzle-orm';
import type { MemberReadContext, WriteContext } from '../../db/contexts.ts';
import { customers, members, reviewItems } from '../../db/schema/index.ts';
import { isCustomerInScope } from '../../db/scope.ts';
import type { ReviewStatus } from '../../domain/enums.ts';
import { memberDisplayName } from '../ledger/index.ts';

export type ReviewItemRecord = typeof reviewItems.$inferSelect & {
  customerName: string;
  lockedThroughDates: string[];
  memberName: string;
};

function isItemVisible({ businessId, member }: MemberReadContext): SQL | undefined {
  return and(
    eq(reviewItems.businessId, businessId),
    isCustomerInScope(member, reviewItems.customerId),
  );
}

/** Oldest first. */
export function selectReviewItems(
  context: MemberReadContext,
  {
    id,
    status,
    afterEntryNo,
    limit,
  }: { id?: string; status?: ReviewStatus; afterEntryNo?: number; limit: number },
): Promise<ReviewItemRecord[]> {
  return context.transaction
    .select({
      ...getTableColumns(reviewItems),
      customerName: customers.name,
      lockedThroughDates: customers.lockedThroughDates,
      memberName: memberDisplayName,
    })
    .from(reviewItems)
    .innerJoin(customers, eq(customers.id, reviewItems.customerId))
    .innerJoin(members, eq(members.id, reviewItems.memberId))
    .where(
      and(
        isItemVisible(context),
        id ? eq(reviewItems.id, id) : undefined,
        status ? eq(reviewItems.status, status) : undefined,
        afterEntryNo ? gt(reviewItems.entryNo, afterEntryNo) : undefined,
      ),
    )
    .orderBy(reviewItems.entryNo)
    .limit(limit);
}

export async function countPendingItems(context: MemberReadContext): Promise<number> {
  const [row] = await context.transaction
    .select({ itemCount: count() })
    .from(reviewItems)
    .where(and(isItemVisible(context), eq(reviewItems.status, 'pending')));
  return row?.itemCount ?? 0;
}

export async function setReviewStatus(
  { transaction, businessId }: WriteContext,
  id: string,
  status: ReviewStatus,
): Promise<void> {
  await transaction
    .update(reviewItems)
    .set({ status })
    .where(and(eq(reviewItems.businessId, businessId), eq(reviewItems.id, id)));
}
