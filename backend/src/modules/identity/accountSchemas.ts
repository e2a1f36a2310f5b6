import { z } from 'zod';
import { businessSchema } from '../../domain/business.ts';
import { LANGUAGES, ROLES } from '../../domain/enums.ts';
import { memberSchema } from '../../domain/member.ts';

const userSchema = z
  .object({ id: z.uuid(), phone: z.string(), language: z.enum(LANGUAGES) })
  .meta({ id: 'User' });

const invitationSchema = z
  .object({
    id: z.uuid().describe('The member id to accept.'),
    role: z.enum(ROLES),
    businessName: z.string(),
  })
  .meta({ id: 'Invitation' });

export const accountSchema = z
  .object({
    user: userSchema,
    // `.nullable()` would make the named OpenAPI component itself nullable.
    member: z.union([memberSchema, z.null()]),
    business: z.union([businessSchema, z.null()]),
    invitations: z.array(invitationSchema),
  })
  .meta({ id: 'Account' });
export type Account = z.infer<typeof accountSchema>;

export const accountUpdateSchema = z.object({ language: z.enum(LANGUAGES) });

export const accountStatusSchema = z.object({ isDeleted: z.boolean() });
export type AccountStatus = z.infer<typeof accountStatusSchema>;
