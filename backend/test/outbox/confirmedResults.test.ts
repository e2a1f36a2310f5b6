import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { outboxResults } from '../../src/db/schema/index.ts';
import { createOwner } from '../support/accounts.ts';
import { applyItem, applyItems } from '../support/outbox.ts';
import { pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

async function createAppliedItem() {
  const owner = await createOwner(server);
  const payload = { id: randomUUID(), name: 'First name' };
  const item = { clientId: randomUUID(), entity: 'route', payload };
  await applyItems(owner, [item]);
  return { owner, item };
}

function confirmItem(client, { clientId }) {
  return client.post('/outbox', { items: [], confirmedClientIds: [clientId] }).expect(200);
}

function countResults({ clientId }) {
  return server.database.$count(outboxResults, eq(outboxResults.clientId, clientId));
}

it('deletes a confirmed result', async () => {
  const { owner, item } = await createAppliedItem();
  server.clock.setDate('2026-11-16');

  await confirmItem(owner, item);

  expect(await countResults(item)).toBe(0);
});

it('keeps a result that another business confirms', async () => {
  const { item } = await createAppliedItem();
  server.clock.setDate('2026-11-16');

  await confirmItem(await createOwner(server), item);

  expect(await countResults(item)).toBe(1);
});

it('ignores a delayed duplicate of an item that was confirmed at once', async () => {
  const { owner, item } = await createAppliedItem();
  await confirmItem(owner, item);
  await applyItem(owner, 'route', { id: item.payload.id, name: 'Second name' });

  await applyItems(owner, [item]);

  expect(await pullRows(owner, 'routes')).toMatchObject([{ name: 'Second name' }]);
});
