import { z } from 'zod';

const countSchema = z.coerce.number().int().positive();
const httpUrlSchema = z.url({ protocol: /^https?$/ });

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
});

/** The settings that every entry point needs. `.env.example` documents each one. */
export const serverConfigSchema = databaseConfigSchema.extend({
  AUTH_SECRET: z.string().min(32),
  PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/$/, '')),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  DATABASE_POOL_SIZE: countSchema.min(4).default(10),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  REQUESTS_PER_MINUTE: countSchema.default(600),
  CODE_REQUESTS_PER_PHONE_PER_HOUR: countSchema.default(5),
  CODE_REQUESTS_PER_IP_PER_HOUR: countSchema.default(200),
});

export const smsConfigSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  SMTP_TIMEOUT_MS: countSchema.default(8000),
  SMS_FROM: z.string(),
  SMS_RECIPIENT_TEMPLATE: z.string().includes('{phone}'),
  SMS_SUBJECT: z.string().default('Pheri'),
  SMS_BODY_TEMPLATE: z
    .string()
    .includes('{code}')
    .default('{code} is your Pheri sign-in code. It is valid for 10 minutes.'),
});

export const productionConfigSchema = serverConfigSchema.extend({
  ...smsConfigSchema.shape,
  PUSH_RELAY_URL: httpUrlSchema.optional(),
  PUSH_RELAY_TOKEN: z.string().optional(),
});

export type ServerConfig = z.infer<typeof serverConfigSchema>;
export type SmsConfig = z.infer<typeof smsConfigSchema>;
export type ProductionConfig = z.infer<typeof productionConfigSchema>;

/** An empty variable counts as unset. The error names each invalid variable, never its value. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: Record<string, string | undefined>,
): Config {
  const setVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(setVariables), {
    error: ({ input }) => (input === undefined ? 'not set' : undefined),
  });
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `${path.join('.')}: ${message}`,
    );
    throw new Error(`Invalid configuration. ${problems.join('; ')}`);
  }
  return result.data;
}
