import { and, desc, eq, getTableColumns, isNotNull, ne, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../db/bulk.ts';
import type { MemberReadContext, ReadContext } from '../../db/contexts.ts';
import { customers, members, reviewItems } from '../../db/schema/index.ts';
import { isCustomerInScope } from '../../db/scope.ts';
import type { ReviewStatus } from '../../domain/enums.ts';
import { memberDisplayName } from '../ledger/index.ts';
import { MAX_PENDING_REVIEWS_PER_MEMBER } from '../rounds/index.ts';
import type { ReviewOutcome } from './reviewSchemas.ts';

export type ReviewItemRecord = typeof reviewItems.$inferSelect & {
  /** The `id` of the payload. */
  rowId: string | null;
  /** Null if the customer does not exist, like `lockedThroughDates`. */
  customerName: string | null;
  lockedThroughDates: string[] | null;
};

const ROW_ID = sql<string | null>`${reviewItems.change} -> 'payload' ->> 'id'`;

/** Oldest first. */
function selectReviewItems(
  { transaction, businessId }: ReadContext,
  ...conditions: SQL[]
): Promise<ReviewItemRecord[]> {
  return transaction
    .select({
      ...getTableColumns(reviewItems),
      rowId: ROW_ID,
      customerName: customers.name,
      lockedThroughDates: customers.lockedThroughDates,
    })
    .from(reviewItems)
    .leftJoin(
      customers,
      and(eq(customers.businessId, businessId), eq(customers.id, reviewItems.customerId)),
    )
    .where(and(eq(reviewItems.businessId, businessId), ...conditions))
    .orderBy(reviewItems.entryNo);
}

export function listItemsInScope(
  context: MemberReadContext,
  filter: { status: ReviewStatus } | { ids: readonly string[] },
): Promise<ReviewItemRecord[]> {
  return selectReviewItems(
    context,
    isCustomerInScope(context.member, reviewItems.customerId),
    'ids' in filter ? isAnyOf(reviewItems.id, filter.ids) : eq(reviewItems.status, filter.status),
  );
}

export function listOwnPendingItems(context: MemberReadContext): Promise<ReviewItemRecord[]> {
  const { memberId, status } = reviewItems;
  return selectReviewItems(context, eq(memberId, context.member.id), eq(status, 'pending'));
}

/** The pending and dismissed items that write one of the rows `rowIds`. */
export function listUnacceptedWrites(
  context: ReadContext,
  rowIds: readonly string[],
): Promise<ReviewItemRecord[]> {
  return selectReviewItems(context, ne(reviewItems.status, 'accepted'), isAnyOf(ROW_ID, rowIds));
}

export async function loadMemberNames({
  transaction,
  businessId,
}: ReadContext): Promise<Map<string | null, string>> {
  const rows = await transaction
    .select({ id: members.id, name: memberDisplayName })
    .from(members)
    .where(eq(members.businessId, businessId));
  return new Map(rows.map(({ id, name }) => [id, name]));
}

/** Newest first. */
export function listOwnOutcomes({
  transaction,
  businessId,
  member,
}: MemberReadContext): Promise<ReviewOutcome[]> {
  const { clientId, status, memberId, entryNo } = reviewItems;
  return transaction
    .select({ clientId: sql<string>`${clientId}`, status })
    .from(reviewItems)
    .where(
      and(eq(reviewItems.businessId, businessId), eq(memberId, member.id), isNotNull(clientId)),
    )
    .orderBy(desc(entryNo))
    .limit(MAX_PENDING_REVIEWS_PER_MEMBER);
}
