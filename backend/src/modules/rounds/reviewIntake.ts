import { and, eq } from 'drizzle-orm';
import { v5 as createUuidV5 } from 'uuid';
import { isAnyOf, upsertRows } from '../../db/bulk.ts';
import type { MemberRecord, MemberWriteContext, WriteContext } from '../../db/contexts.ts';
import { reviewItems, type ReviewedChange } from '../../db/schema/index.ts';
import { indexById } from '../../domain/collections.ts';
import type { OutboxEntity } from '../../domain/entities.ts';
import type { ReviewReason, ReviewStatus } from '../../domain/enums.ts';
import { HttpError } from '../../domain/httpError.ts';
import type { RouteHistory } from '../../domain/routeHistory.ts';

/**
 * What an entity's handler did with an item. A `ReviewReason` means that it stored the item in
 * Needs review. A handler rejects an item by throwing, which also rolls back its writes.
 */
export type ItemOutcome = 'applied' | 'superseded' | ReviewReason;

export const MAX_PENDING_REVIEWS_PER_MEMBER = 5000;

/** The entities that record goods or money changing hands. The others edit a row. */
export const ENTRY_ENTITIES: readonly OutboxEntity[] = [
  'delivery',
  'payment',
  'returnableTxn',
  'depositEntry',
  'stockMovement',
  'purchase',
];

/**
 * Returns the member with every flag and route that they have ever held. A customer's history omits
 * a route that they left on the day they joined it, so any `customer` who has moved is in scope.
 */
export function restoreFormerAccess(member: MemberRecord, customer?: RouteHistory): MemberRecord {
  const hasMoved = customer !== undefined && customer.formerRoutes.length > 0;
  return {
    ...member,
    perms: [
      ...member.perms,
      ...member.grantedPerms,
      ...(hasMoved ? ['view_all_routes' as const] : []),
    ],
    routeIds: [...member.routeIds, ...member.grantedRouteIds],
  };
}

export type NewReviewItem = Omit<
  typeof reviewItems.$inferInsert,
  'businessId' | 'createdAt' | 'status'
>;

/** An item that exists keeps its status. */
export function createReviewItems(
  { transaction, businessId, now }: WriteContext,
  items: readonly NewReviewItem[],
): Promise<void> {
  return upsertRows(
    transaction,
    reviewItems,
    [
      'id',
      'businessId',
      'customerId',
      'memberId',
      'clientId',
      'deliveryId',
      'reason',
      'change',
      'madeAt',
      'createdAt',
    ],
    [...indexById(items).values()].map((item) => ({ ...item, businessId, createdAt: now })),
    ['id'],
  );
}

export async function setReviewStatus(
  { transaction, businessId }: WriteContext,
  records: readonly { id: string }[],
  status: ReviewStatus,
): Promise<void> {
  const ids = records.map((record) => record.id);
  await transaction
    .update(reviewItems)
    .set({ status })
    .where(and(eq(reviewItems.businessId, businessId), isAnyOf(reviewItems.id, ids)));
}

export interface HeldItem {
  clientId: string;
  customerId: string | null;
  reason: ReviewReason;
  change: ReviewedChange;
  madeAt?: Date;
}

/** An entry or a mark that is sent again under another `clientId` is still reviewed once. */
export function getReviewItemId(
  businessId: string,
  { clientId, change }: Pick<HeldItem, 'clientId' | 'change'>,
): string {
  const hasOwnId =
    change.entity === 'delivery'
      ? change.payload.markId !== undefined
      : ENTRY_ENTITIES.includes(change.entity);
  return createUuidV5(hasOwnId ? JSON.stringify(change) : clientId, businessId);
}

/** Stores the member's outbox items in Needs review instead of applying them. */
export async function holdItems(
  context: MemberWriteContext,
  items: readonly HeldItem[],
): Promise<void> {
  if (items.length === 0) return;
  const { transaction, businessId, member } = context;
  const pendingCount = await transaction.$count(
    reviewItems,
    and(
      eq(reviewItems.businessId, businessId),
      eq(reviewItems.memberId, member.id),
      eq(reviewItems.status, 'pending'),
    ),
  );
  if (pendingCount + items.length > MAX_PENDING_REVIEWS_PER_MEMBER) {
    const message = `member ${member.id} already has ${pendingCount} pending review items`;
    throw new HttpError(429, 'REVIEW_LIMIT_REACHED', message);
  }
  await createReviewItems(
    context,
    items.map((item) => ({
      ...item,
      id: getReviewItemId(businessId, item),
      memberId: member.id,
    })),
  );
}
