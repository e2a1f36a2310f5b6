import { randomUUID } from 'node:crypto';
import { insertRows } from '../../db/bulk.ts';
import type { MemberRecord, WriteContext } from '../../db/contexts.ts';
import { reviewItems } from '../../db/schema/index.ts';
import type { ReviewReason } from '../../domain/enums.ts';
import { canAccessRoute } from '../../domain/permissions.ts';

/**
 * What an entity's handler did with an item. A `ReviewReason` means that it stored the item in
 * Needs review. A handler rejects an item by throwing, which also rolls back its writes.
 */
export type ItemOutcome = 'applied' | 'superseded' | ReviewReason;

/** A member may have lost a route, or been removed, while their marks and cash were still queued. */
export function findAccessLoss(
  member: MemberRecord,
  routeIds: readonly (string | null)[],
): ReviewReason | null {
  if (member.status === 'removed') return 'MEMBER_REMOVED';
  return routeIds.some((id) => canAccessRoute(member, id)) ? null : 'ROUTE_NOT_ASSIGNED';
}

export type NewReviewItem = Pick<typeof reviewItems.$inferSelect, 'memberId' | 'reason' | 'change'>;

/** The caller has checked that every id in each payload belongs to the business. */
export async function createReviewItems(
  { transaction, businessId, now }: WriteContext,
  items: readonly NewReviewItem[],
): Promise<void> {
  await insertRows(
    transaction,
    reviewItems,
    ['id', 'businessId', 'customerId', 'memberId', 'reason', 'change', 'createdAt'],
    items.map((item) => ({
      ...item,
      id: randomUUID(),
      businessId,
      customerId: item.change.payload.customerId,
      createdAt: now,
    })),
  );
}
