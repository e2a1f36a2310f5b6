import { z } from 'zod';
import { idField, nameField, phoneField, signInCodeField } from '../../domain/fields.ts';

export const codeRequestSchema = z.object({ phone: phoneField });
export const codeVerificationSchema = z.object({ phone: phoneField, code: signInCodeField });
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const signInSchema = codeVerificationSchema.extend({
  deviceName: nameField.optional().describe('Shown in the list of signed-in phones.'),
});
export type SignInInput = z.infer<typeof signInSchema>;

export const codeConfirmationSchema = codeVerificationSchema.pick({ code: true });
export const refreshTokenSchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const tokenPairSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'TokenPair' });
export type TokenPair = z.infer<typeof tokenPairSchema>;

const sessionSchema = z
  .object({
    id: z.uuid(),
    deviceName: z.string().nullable(),
    signedInAt: z.iso.datetime().nullable(),
    lastUsedAt: z.iso.datetime().describe('Accurate to the 15 minutes that an access token lasts.'),
    isCurrent: z.boolean(),
  })
  .meta({ id: 'Session' });

export const sessionListSchema = z.object({ items: z.array(sessionSchema) });
export type SessionList = z.infer<typeof sessionListSchema>;

export const memberSessionParamsSchema = z.object({ id: idField, sessionId: idField });
