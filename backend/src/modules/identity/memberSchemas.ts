import { z } from 'zod';
import type { MemberRecord } from '../../db/contexts.ts';
import { invitationInputSchema, memberSchema, type Member } from '../../domain/member.ts';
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
  .object({ ...memberSchema.shape, lastSyncedAt: z.iso.datetime().nullable() })
  .meta({ id: 'TeamMember' });
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const teamSchema = z.object({ items: z.array(teamMemberSchema) });

export function toMember(member: MemberRecord): Member {
  const { id, businessId, name, phone, role, perms, routeIds, status } = member;
  return { id, businessId, name, phone, role, perms, routeIds, status };
}

export function toTeamMember(member: MemberRecord): TeamMember {
  return { ...toMember(member), lastSyncedAt: member.lastSyncedAt?.toISOString() ?? null };
}
