import { expect, it } from 'vitest';
import { rateLimits, sessions, signInCodes } from '../../src/db/schema/accounts.ts';
import { deleteExpiredCredentialsJob } from '../../src/modules/identity/codeService.ts';
import { generatePhone, requestCode, requestTokens } from '../support/accounts.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

it.each([
  ['codes', signInCodes, () => requestCode(server, generatePhone())],
  ['sessions', sessions, () => requestTokens(server)],
])('deletes only the expired %s', async (_tableName, table, createRow) => {
  await createRow();
  server.clock.setDate('2027-06-01');
  await createRow();

  await deleteExpiredCredentialsJob.run(server.dependencies);

  expect(await server.database.$count(table)).toBe(1);
});

it('deletes only the expired rate limit counters', async () => {
  const nowMs = server.clock.getNow().getTime();
  await server.database.delete(rateLimits);
  await server.database.insert(rateLimits).values([
    { key: 'expired', expire: nowMs - 1 },
    { key: 'current', expire: nowMs + 1 },
  ]);

  await deleteExpiredCredentialsJob.run(server.dependencies);

  expect(await server.database.select().from(rateLimits)).toMatchObject([{ key: 'current' }]);
});
