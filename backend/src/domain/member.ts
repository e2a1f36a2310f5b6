import { z } from 'zod';
import { MEMBER_STATUSES, ROLES } from './enums.ts';
import { idField, nameField, phoneField } from './fields.ts';
import { PERMISSIONS } from './permissions.ts';

export const memberSchema = z
  .object({
    id: idField,
    businessId: idField,
    name: z.string().nullable(),
    phone: z.string(),
    role: z.enum(ROLES),
    perms: z.array(z.enum(PERMISSIONS)),
    routeIds: z.array(idField),
    status: z.enum(MEMBER_STATUSES),
  })
  .meta({ id: 'Member' });
export type Member = z.infer<typeof memberSchema>;

export const INVITATION_LIFETIME_DAYS = 7;

export const invitationInputSchema = z.object({
  phone: phoneField,
  role: z.enum(['manager', 'staff']),
  name: nameField.nullish(),
  routeIds: z.array(idField).max(500).optional(),
});
