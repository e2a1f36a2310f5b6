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
  TRUSTED_PROXY_COUNT: z
    .string()
    .regex(/^\d+$/, 'expected the number of reverse proxies')
    .transform(Number),
  OPERATOR_NAME: z.string(),
  OPERATOR_EMAIL: z.email(),
  OPERATOR_PHONE: z
    .string()
    .regex(/^\+?[\d-]+$/, 'expected a number such as +91-98220-12345')
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  REQUESTS_PER_MINUTE: countSchema.default(600),
  CODE_REQUESTS_PER_PHONE_PER_HOUR: countSchema.default(5),
  CODE_REQUESTS_PER_IP_PER_HOUR: countSchema.default(30),
  CODE_REQUESTS_PER_DAY: countSchema.default(5000),
});

const smsSettingsSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  SMTP_TIMEOUT_MS: countSchema.default(8000),
  SMS_FROM: z.string(),
  SMS_RECIPIENT_TEMPLATE: z.string(),
  SMS_SUBJECT: z.string().default('Pheri'),
  SMS_BODY_TEMPLATE: z
    .string()
    .default('{code} is your Pheri sign-in code. It is valid for 10 minutes.'),
});

/** Gateways differ in which part of the mail carries the number, and which the text. */
function checkSmsPlaceholders(config: SmsConfig, context: z.RefinementCtx): void {
  const content = [config.SMS_SUBJECT, config.SMS_BODY_TEMPLATE];
  if (![config.SMS_RECIPIENT_TEMPLATE, ...content].some((text) => text.includes('{phone}'))) {
    const message = 'expected {phone} here, in SMS_SUBJECT or in SMS_BODY_TEMPLATE';
    context.addIssue({ code: 'custom', path: ['SMS_RECIPIENT_TEMPLATE'], message });
  }
  if (!content.some((text) => text.includes('{code}'))) {
    const message = 'expected {code} here or in SMS_SUBJECT';
    context.addIssue({ code: 'custom', path: ['SMS_BODY_TEMPLATE'], message });
  }
}

export const smsConfigSchema = smsSettingsSchema.superRefine(checkSmsPlaceholders);

export const productionConfigSchema = serverConfigSchema
  .extend({
    ...smsSettingsSchema.shape,
    PUSH_RELAY_URL: httpUrlSchema.optional(),
    PUSH_RELAY_TOKEN: z.string().optional(),
  })
  .superRefine(checkSmsPlaceholders);

export type ServerConfig = z.infer<typeof serverConfigSchema>;
export type SmsConfig = z.infer<typeof smsSettingsSchema>;
export type ProductionConfig = z.infer<typeof productionConfigSchema>;

/** Any other variable counts as unset when it is empty. */
const EMPTY_VALUE_SETTINGS = ['SMS_SUBJECT'];

/** The error names each invalid variable, never its value. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: Record<string, string | undefined>,
): Config {
  const setVariables = Object.entries(environment).filter(
    ([name, value]) => value !== '' || EMPTY_VALUE_SETTINGS.includes(name),
  );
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
