import { beforeAll, expect, it } from 'vitest';
import { SEED_LOGINS } from '../../dev/seed/logins.ts';
import { seedDairyIfMissing } from '../../dev/seed/seedDairy.ts';
import { businesses } from '../../src/db/schema/accounts.ts';
import { signIn } from '../support/accounts.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

beforeAll(() => seedDairyIfMissing(server.dependencies));

it.each([
  ['owner', 40],
  ['manager', 40],
  ['staff', 20],
])('gives the %s login %i customers', async (role, expectedCount) => {
  const member = await signIn(server, SEED_LOGINS[role].phone);

  const { body } = await member.get('/sync');

  expect(body.changes.customers).toHaveLength(expectedCount);
});

it('leaves last month ready to bill', async () => {
  const owner = await signIn(server, SEED_LOGINS.owner.phone);

  await owner.post('/invoices/generate', { month: '2026-10' }).expect(200);

  expect((await owner.get('/invoices', { month: '2026-10' })).body.items).toHaveLength(40);
});

it('seeds a database once', async () => {
  await seedDairyIfMissing(server.dependencies);

  expect(await server.database.$count(businesses)).toBe(1);
});
