import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { prepareRestoredBusinesses } from '../../src/modules/sync/restoreRepository.ts';
import { createOwner } from '../support/accounts.ts';
import { pushItems } from '../support/outbox.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

it('answers applied for a replayed item that a later item of its own batch releases', async () => {
  const owner = await createOwner(server);
  await prepareRestoredBusinesses(server.database, 0, server.clock.getNow());
  const customerId = randomUUID();
  const cash = {
    id: randomUUID(),
    customerId,
    amountPaise: 5000,
    mode: 'cash',
    date: '2026-11-01',
  };

  const results = await pushItems(owner, [
    { entity: 'payment', payload: cash, replayVersion: 6 },
    { entity: 'customer', payload: { id: customerId, name: 'Asha Patil' }, replayVersion: 5 },
  ]);

  expect(results).toMatchObject([{ status: 'applied' }, { status: 'applied' }]);
});
