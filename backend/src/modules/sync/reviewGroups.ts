import type { MemberRecord } from '../../db/contexts.ts';
import { groupBy } from '../../domain/collections.ts';
import { isDateLocked } from '../../domain/customer.ts';
import { setsSalePrice } from '../../domain/delivery.ts';
import { isWriteAuthorized } from '../../domain/entities.ts';
import { ACCESS_LOSS_REASONS } from '../../domain/enums.ts';
import { hasPermission } from '../../domain/permissions.ts';
import type { ReviewItemRecord } from './reviewRepository.ts';

/** The records that are listed and decided as one item, oldest first. It has the id of the first. */
export type ReviewGroup = [ReviewItemRecord, ...ReviewItemRecord[]];

/** The server's skip of a billed line that an edit stopped. Only it has the id of its mark. */
export function isLateStop({ id, change }: ReviewItemRecord): boolean {
  return change.entity === 'delivery' && change.payload.markId === id;
}

/** A member's marks for one stop form a group. Their disputes there form one for each reason. */
function getGroupKey(record: ReviewItemRecord): string {
  const { id, memberId, deliveryId, reason, change } = record;
  if (change.entity !== 'delivery' || isLateStop(record)) return id;
  return [memberId, change.payload.customerId, change.payload.date, deliveryId && reason].join();
}

export function groupRecords(records: readonly ReviewItemRecord[]): ReviewGroup[] {
  return [...groupBy(records, getGroupKey).values()];
}

/** Accepting must not let a member make a write that their own flags refuse. */
export function canDecide(
  member: MemberRecord,
  { memberId, reason, change }: ReviewItemRecord,
): boolean {
  if (member.role === 'owner') return true;
  if (memberId === member.id && ACCESS_LOSS_REASONS.some((code) => code === reason)) return false;
  if (change.entity !== 'delivery') return isWriteAuthorized(member, change.entity, change.payload);
  return !setsSalePrice(change.payload) || hasPermission(member, 'manage_catalogue');
}

/** Checked now, not on arrival: the period may have been locked or unlocked since. */
export function isLockedMark({ change, lockedThroughDates }: ReviewItemRecord): boolean {
  return (
    change.entity === 'delivery' && isDateLocked(lockedThroughDates ?? [], change.payload.date)
  );
}
