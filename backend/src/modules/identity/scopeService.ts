import type {
  MemberRecord,
  MemberWriteContext,
  ReadContext,
  WriteContext,
} from '../../db/contexts.ts';
import { hasPermission, type MemberAccess } from '../../domain/permissions.ts';
import { HttpError } from '../../domain/httpError.ts';
import type { MemberRequestContext } from '../../http/requestContext.ts';
import {
  findMember,
  listCurrentMembers,
  setLastSyncedAt,
  updateMember,
} from './memberRepository.ts';

const LAST_SYNC_RESOLUTION_MS = 5 * 60_000;

/** Throws 404 NOT_FOUND unless the member is invited to, or active in, the business. */
export async function getCurrentMember(
  context: ReadContext,
  memberId: string,
): Promise<MemberRecord> {
  const member = await findMember(context, memberId);
  if (!member || member.status === 'removed') {
    throw new HttpError(404, 'NOT_FOUND', `member ${memberId} does not exist`);
  }
  return member;
}

/** Reads the caller again under the business's lock, in case ownership changed while they waited. */
export async function getCurrentOwner(context: MemberWriteContext): Promise<MemberRecord> {
  const member = await getCurrentMember(context, context.member.id);
  if (member.role !== 'owner')
    throw new HttpError(403, 'FORBIDDEN', `member ${member.id} is no longer the owner`);
  return member;
}

/** Two members with the same key may read the same rows. */
function getScopeKey(member: MemberAccess): string {
  const routeIds = hasPermission(member, 'view_all_routes') ? [] : member.routeIds;
  return [member.role, ...member.perms.toSorted(), ...routeIds.toSorted()].join();
}

/** Work that was queued under a flag or route which has since gone is received for review. */
export function collectGrants(
  members: readonly MemberRecord[],
): Pick<MemberRecord, 'grantedPerms' | 'grantedRouteIds'> {
  // An invitation that was never accepted granted nothing of its own.
  const joined = members.filter((member) => member.userId !== null);
  return {
    grantedPerms: [
      ...new Set([
        ...members.flatMap((row) => row.grantedPerms),
        ...joined.flatMap((row) => row.perms),
      ]),
    ],
    grantedRouteIds: [
      ...new Set([
        ...members.flatMap((row) => row.grantedRouteIds),
        ...joined.flatMap((row) => row.routeIds),
      ]),
    ],
  };
}

/** Saves the changes. If they alter what the member may read, their phone makes a full sync. */
export function changeMember(
  context: WriteContext,
  member: MemberRecord,
  changes: Partial<Pick<MemberRecord, 'name' | 'role' | 'perms' | 'routeIds'>>,
): Promise<MemberRecord> {
  const isScopeChanged = getScopeKey(member) !== getScopeKey({ ...member, ...changes });
  const scopeVersion = member.scopeVersion + (isScopeChanged ? 1 : 0);
  return updateMember(context, member.id, { ...changes, ...collectGrants([member]), scopeVersion });
}

async function revokeRoute(
  context: WriteContext,
  member: MemberRecord,
  routeId: string,
): Promise<void> {
  if (!member.routeIds.includes(routeId)) return;
  await changeMember(context, member, { routeIds: member.routeIds.filter((id) => id !== routeId) });
}

/** Gives the route's new assignee access to it, and takes it from the previous one. */
export async function transferRouteAssignment(
  context: WriteContext,
  routeId: string,
  previousMemberId: string | null,
  nextMemberId: string | null,
): Promise<void> {
  if (previousMemberId === nextMemberId) return;
  if (nextMemberId) {
    const member = await getCurrentMember(context, nextMemberId);
    await changeMember(context, member, { routeIds: [...new Set([...member.routeIds, routeId])] });
  }
  if (previousMemberId) {
    await revokeRoute(context, await getCurrentMember(context, previousMemberId), routeId);
  }
}

export async function removeRouteFromMembers(
  context: WriteContext,
  routeId: string,
): Promise<void> {
  for (const member of await listCurrentMembers(context)) {
    await revokeRoute(context, member, routeId);
  }
}

/** Forces a full sync for the members whose scope a customer enters or leaves on these routes. */
export async function invalidateRouteScopes(
  context: WriteContext,
  routeIds: readonly (string | null)[],
): Promise<void> {
  for (const member of await listCurrentMembers(context)) {
    if (
      !hasPermission(member, 'view_all_routes') &&
      member.routeIds.some((id) => routeIds.includes(id))
    ) {
      await updateMember(context, member.id, { scopeVersion: member.scopeVersion + 1 });
    }
  }
}

/** Phones pull every 30 seconds, so most pulls skip this write. */
export async function recordMemberSync({
  database,
  clock,
  member,
}: MemberRequestContext): Promise<void> {
  const now = clock.getNow();
  const elapsedMs = now.getTime() - (member.lastSyncedAt?.getTime() ?? 0);
  if (elapsedMs >= LAST_SYNC_RESOLUTION_MS) await setLastSyncedAt(database, member.id, now);
}
