import dayjs from 'dayjs';
import type { MemberRecord } from '../db/contexts.ts';
import { HttpError } from '../domain/httpError.ts';
import { requirePermission } from '../domain/permissions.ts';
import type { Endpoint } from './defineEndpoint.ts';

/** How long a removed member's phone may still send the marks and cash that it had queued. */
export const REMOVED_MEMBER_GRACE_DAYS = 7;

export function authorizeMember(
  { access, permission }: Endpoint,
  member: MemberRecord | null,
  now: Date,
): void {
  if (!member)
    throw new HttpError(403, 'MEMBERSHIP_REQUIRED', 'user is not a member of a business');
  if (member.status === 'removed') {
    const isInGracePeriod = dayjs(now).diff(member.removedAt, 'day') < REMOVED_MEMBER_GRACE_DAYS;
    if (access !== 'memberOrRecentlyRemoved' || !isInGracePeriod) {
      throw new HttpError(403, 'MEMBER_REMOVED', `member ${member.id} was removed`);
    }
  }
  if (access === 'owner' && member.role !== 'owner') {
    throw new HttpError(403, 'FORBIDDEN', `operation requires role owner, not ${member.role}`);
  }
  if (permission) requirePermission(member, permission);
}
