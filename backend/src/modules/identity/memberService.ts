import type { MemberRecord, ReadContext, WriteContext } from '../../db/contexts.ts';
import { addPrerequisites, DEFAULT_PERMISSIONS } from '../../domain/permissions.ts';
import { HttpError } from '../../domain/httpError.ts';
import { deleteMemberDevices } from './deviceRepository.ts';
import { claimUnassignedRoutes, countRoutes, releaseRoutes } from './assignmentRepository.ts';
import { findMember, insertMember, listCurrentMembers, updateMember } from './memberRepository.ts';
import {
  toTeamMember,
  type InvitationInput,
  type MemberUpdate,
  type TeamMember,
} from './memberSchemas.ts';
import { changeMember, getCurrentMember } from './scopeService.ts';

export async function listTeam(context: ReadContext): Promise<{ items: TeamMember[] }> {
  const members = await listCurrentMembers(context);
  return { items: members.map(toTeamMember) };
}

/** The first member given a route becomes its assignee. A later one is a substitute. */
async function updateRouteAssignees(
  context: WriteContext,
  member: MemberRecord,
  routeIds: string[],
): Promise<void> {
  const addedRouteIds = routeIds.filter((routeId) => !member.routeIds.includes(routeId));
  if ((await countRoutes(context, addedRouteIds)) < addedRouteIds.length) {
    throw new HttpError(404, 'NOT_FOUND', 'routeIds holds a route that does not exist');
  }
  await claimUnassignedRoutes(context, member.id, addedRouteIds);
  await releaseRoutes(context, member.id, { keptRouteIds: routeIds });
}

export async function editMember(
  context: WriteContext,
  memberId: string,
  update: MemberUpdate,
): Promise<TeamMember> {
  const member = await getCurrentMember(context, memberId);
  if (member.role === 'owner' && (update.role || update.perms)) {
    throw new HttpError(409, 'OWNER_IMMUTABLE', "the owner's role and perms cannot be changed");
  }
  const { name = member.name, role = member.role } = update;
  const perms = addPrerequisites(
    update.perms ?? (role === member.role ? member.perms : DEFAULT_PERMISSIONS[role]),
  );
  const routeIds = [...new Set(update.routeIds ?? member.routeIds)];
  await updateRouteAssignees(context, member, routeIds);
  return toTeamMember(await changeMember(context, member, { name, role, perms, routeIds }));
}

/** Inviting a phone again updates its pending invitation, so the request is safe to repeat. */
export async function inviteMember(
  context: WriteContext,
  { phone, ...update }: InvitationInput,
): Promise<TeamMember> {
  const members = await listCurrentMembers(context);
  const existingMember = members.find((member) => member.phone === phone);
  if (existingMember?.status === 'active') {
    throw new HttpError(409, 'ALREADY_MEMBER', `phone belongs to member ${existingMember.id}`);
  }
  const { role } = update;
  const member =
    existingMember ??
    (await insertMember(context, {
      phone,
      role,
      perms: [...DEFAULT_PERMISSIONS[role]],
      status: 'invited',
    }));
  return editMember(context, member.id, update);
}

/** The row stays, because marks and payments refer to it. Safe to repeat. */
export async function removeMember(context: WriteContext, memberId: string): Promise<void> {
  const member = await findMember(context, memberId);
  if (!member) throw new HttpError(404, 'NOT_FOUND', `member ${memberId} does not exist`);
  if (member.role === 'owner')
    throw new HttpError(409, 'OWNER_IMMUTABLE', 'the owner cannot be removed');
  if (member.status === 'removed') return;
  await updateMember(context, memberId, { status: 'removed', removedAt: context.now });
  await releaseRoutes(context, memberId, { keptRouteIds: [] });
  await deleteMemberDevices(context.transaction, memberId);
}

/** Erases the phone number of a deleted account. The name is the owner's own label and stays. */
export async function anonymizeMember(context: WriteContext, memberId: string): Promise<void> {
  await removeMember(context, memberId);
  await updateMember(context, memberId, { phone: '', userId: null });
}
