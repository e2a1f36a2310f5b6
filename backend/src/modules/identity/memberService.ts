import type {
  MemberRecord,
  MemberWriteContext,
  ReadContext,
  WriteContext,
} from '../../db/contexts.ts';
import { addPrerequisites, DEFAULT_PERMISSIONS } from '../../domain/permissions.ts';
import { HttpError } from '../../domain/httpError.ts';
import { deleteMemberDevices } from './deviceRepository.ts';
import { claimUnassignedRoutes, countRoutes, releaseRoutes } from './assignmentRepository.ts';
import {
  findMember,
  insertMember,
  listCurrentMembers,
  listMembersByPhone,
  updateMember,
} from './memberRepository.ts';
import {
  toTeamMember,
  type InvitationInput,
  type MemberUpdate,
  type TeamMember,
} from './memberSchemas.ts';
import { changeMember, collectGrants, getCurrentMember, getCurrentOwner } from './scopeService.ts';
import { revokeBusinessAccess } from './sessionRepository.ts';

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

/** Inviting a phone again renews its invitation. A blank name or an empty route list changes nothing. */
export async function inviteMember(
  context: WriteContext,
  { phone, role, name, routeIds }: InvitationInput,
): Promise<TeamMember> {
  const members = await listCurrentMembers(context);
  const existingMember = members.find((member) => member.phone === phone);
  if (existingMember?.status === 'active') {
    throw new HttpError(409, 'ALREADY_MEMBER', `phone belongs to member ${existingMember.id}`);
  }
  const member =
    existingMember ??
    (await insertMember(context, {
      phone,
      role,
      perms: [...DEFAULT_PERMISSIONS[role]],
      status: 'invited',
      ...collectGrants(await listMembersByPhone(context, phone)),
    }));
  await updateMember(context, member.id, { invitedAt: context.now });
  return editMember(context, member.id, {
    role,
    name: name ?? member.name,
    routeIds: routeIds?.length ? routeIds : member.routeIds,
  });
}

/** The previous owner stays in the team, as a manager. */
export async function transferOwnership(
  context: MemberWriteContext,
  memberId: string,
): Promise<void> {
  const owner = await getCurrentOwner(context);
  const successor = await getCurrentMember(context, memberId);
  if (successor.id === owner.id) return;
  if (successor.status !== 'active') {
    throw new HttpError(
      422,
      'VALIDATION_FAILED',
      `member ${memberId} has not accepted the invitation`,
    );
  }
  await changeMember(context, owner, { role: 'manager', perms: [...DEFAULT_PERMISSIONS.manager] });
  await changeMember(context, successor, { role: 'owner', perms: [...DEFAULT_PERMISSIONS.owner] });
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
  if (member.userId)
    await revokeBusinessAccess(context.transaction, member.userId, context.businessId);
}

/** Withdraws the business's invitation to `phone`, if any, since that person is already a member. */
export async function changeMemberPhone(
  context: WriteContext,
  memberId: string,
  phone: string,
): Promise<void> {
  const members = await listCurrentMembers(context);
  const invitation = members.find(
    (member) => member.phone === phone && member.status === 'invited',
  );
  if (invitation) await removeMember(context, invitation.id);
  await updateMember(context, memberId, { phone });
}

/** Erases the phone number of a deleted account. The name is the owner's own label and stays. */
export async function anonymizeMember(context: WriteContext, memberId: string): Promise<void> {
  await removeMember(context, memberId);
  await updateMember(context, memberId, { phone: '', userId: null });
}
