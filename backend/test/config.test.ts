import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, it } from 'vitest';
import { parseConfig, productionConfigSchema } from '../src/platform/config.ts';

const exampleText = readFileSync(new URL('../.env.example', import.meta.url), 'utf8');

function parseExample(overrides) {
  return parseConfig(productionConfigSchema, {
    ...parseEnv(exampleText),
    AUTH_SECRET: 'x'.repeat(32),
    OPERATOR_NAME: 'Pheri Services',
    OPERATOR_EMAIL: 'help@pheri.example',
    ...overrides,
  });
}

it('accepts .env.example once its empty settings are filled in', () => {
  expect(parseExample({})).toMatchObject({ PORT: 3000, TRUSTED_PROXY_COUNT: 1 });
});

it('documents every setting in .env.example', () => {
  const settingNames = Object.keys(productionConfigSchema.shape);

  expect(settingNames.filter((name) => !exampleText.includes(`${name}=`))).toEqual([]);
});

it.each([
  ['AUTH_SECRET', ''],
  ['AUTH_SECRET', 'short'],
  ['DATABASE_URL', 'mysql://localhost/pheri'],
  ['SMTP_URL', undefined],
  ['PUBLIC_URL', 'pheri.example.com'],
  ['SMS_RECIPIENT_TEMPLATE', 'gateway@sms.example.com'],
  ['SMS_BODY_TEMPLATE', 'Your code'],
  ['PORT', 'http'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['OPERATOR_EMAIL', 'help'],
  ['OPERATOR_PHONE', 'call us'],
])('refuses %s=%s and names it', (name, value) => {
  expect(() => parseExample({ [name]: value })).toThrow(`Invalid configuration. ${name}:`);
});

it.each(['TRUSTED_PROXY_COUNT', 'OPERATOR_NAME', 'OPERATOR_EMAIL'])('requires %s', (name) => {
  expect(() => parseExample({ [name]: '' })).toThrow(`${name}: not set`);
});
