import dayjs from 'dayjs';
import { z } from 'zod';
import type { MemberRecord } from '../../db/contexts.ts';
import {
  INVITATION_LIFETIME_DAYS,
  invitationInputSchema,
  memberSchema,
  type Member,
} from '../../domain/member.ts';
import { PERMISSIONS } from '../../domain/permissions.ts';

export type InvitationInput = z.infer<typeof invitationInputSchema>;

export const memberUpdateSchema = invitationInputSchema
  .omit({ phone: true })
  .extend({
    perms: z
      .array(z.enum(PERMISSIONS))
      .describe("Without it, a new role resets the flags to that role's defaults."),
  })
  .partial();
export type MemberUpdate = z.infer<typeof memberUpdateSchema>;

export const teamMemberSchema = z
  .object({
    ...memberSchema.shape,
    lastSyncedAt: z.iso.datetime().nullable(),
    invitationExpiresAt: z.iso.datetime().nullable().describe('Null unless the status is invited.'),
  })
  .meta({ id: 'TeamMember' });
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const teamSchema = z.object({ items: z.array(teamMemberSchema) });

export function toMember(member: MemberRecord): Member {
  const { id, businessId, name, phone, role, perms, routeIds, status } = member;
  return { id, businessId, name, phone, role, perms, routeIds, status };
}

function getInvitationExpiry({ status, invitedAt }: MemberRecord): Date | null {
  if (status !== 'invited' || !invitedAt) return null;
  return dayjs(invitedAt).add(INVITATION_LIFETIME_DAYS, 'day').toDate();
}

export function isInvitationExpired(member: MemberRecord, now: Date): boolean {
  const expiry = getInvitationExpiry(member);
  return expiry !== null && expiry <= now;
}

export function toTeamMember(member: MemberRecord): TeamMember {
  return {
    ...toMember(member),
    lastSyncedAt: member.lastSyncedAt?.toISOString() ?? null,
    invitationExpiresAt: getInvitationExpiry(member)?.toISOString() ?? null,
  };
}
