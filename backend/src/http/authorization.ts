import type { MemberRecord } from '../db/contexts.ts';
import { HttpError } from '../domain/httpError.ts';
import { requirePermission } from '../domain/permissions.ts';
import type { Endpoint } from './defineEndpoint.ts';
import type { BusinessSyncState } from './requestContext.ts';

function requireReadAccess(member: MemberRecord, business: BusinessSyncState): void {
  if (member.status === 'removed') {
    throw new HttpError(403, 'MEMBER_REMOVED', `member ${member.id} was removed`);
  }
  if (!business.isTeamConfirmed && member.role !== 'owner') {
    throw new HttpError(
      403,
      'TEAM_UNCONFIRMED',
      'owner has not confirmed the team since the restore',
    );
  }
}

export function authorizeMember(
  { access, permission }: Endpoint,
  member: MemberRecord | null,
  business: BusinessSyncState | null,
): void {
  if (!member || !business)
    throw new HttpError(403, 'MEMBERSHIP_REQUIRED', 'user is not a member of a business');
  if (access !== 'memberOrRemoved') requireReadAccess(member, business);
  if (access === 'owner' && member.role !== 'owner') {
    throw new HttpError(403, 'FORBIDDEN', `operation requires role owner, not ${member.role}`);
  }
  if (permission) requirePermission(member, permission);
}
