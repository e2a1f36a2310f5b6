import { z } from 'zod';
import { phoneField, signInCodeField } from '../../domain/fields.ts';

export const codeRequestSchema = z.object({ phone: phoneField });
export const codeVerificationSchema = z.object({ phone: phoneField, code: signInCodeField });
export const refreshTokenSchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const tokenPairSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'TokenPair' });
export type TokenPair = z.infer<typeof tokenPairSchema>;
