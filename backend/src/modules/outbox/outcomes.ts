import type { MemberRecord } from '../../db/contexts.ts';
import type { ReviewReason } from '../../domain/billingEnums.ts';
import { canAccessRoute } from '../../domain/permissions.ts';

/**
 * What an entity's handler did with an item. A `ReviewReason` means that it stored the item in
 * Needs review. A handler rejects an item by throwing, which also rolls back its writes.
 */
export type ItemOutcome = 'applied' | 'superseded' | ReviewReason;

/** A member may have lost a route, or been removed, while their marks and cash were still queued. */
export function findAccessLoss(member: MemberRecord, routeId: string | null): ReviewReason | null {
  if (member.status === 'removed') return 'MEMBER_REMOVED';
  return canAccessRoute(member, routeId) ? null : 'ROUTE_NOT_ASSIGNED';
}
