import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { createOwner } from '../support/accounts.ts';
import { createSubscribedCustomer, markDelivery } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

function runAfterRestore() {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/cli/afterRestore.ts'], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, DATABASE_URL: server.databaseUrl },
  });
}

it('makes a phone with an earlier cursor sync in full', async () => {
  const owner = await createOwner(server);
  const { body: firstPull } = await owner.get('/sync');

  await runAfterRestore();

  const { body } = await owner.get('/sync', { since: firstPull.cursor });
  expect(body.requiresFullSync).toBe(true);
});

it('skips 1,000 invoice numbers, and three more per customer', async () => {
  const owner = await createOwner(server);
  await markDelivery(owner, (await createSubscribedCustomer(owner)).subscription);
  await createSubscribedCustomer(await createOwner(server));
  await owner.post('/invoices/generate', { month: '2026-11' });

  await runAfterRestore();

  await owner.post('/invoices/finalize', { month: '2026-11' });
  const { body } = await owner.get('/invoices', { month: '2026-11' });
  expect(body.items).toMatchObject([{ number: 'GD-2611-1004' }]);
});
