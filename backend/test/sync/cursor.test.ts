import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import pg from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createApp } from '../../src/app.ts';
import { businesses } from '../../src/db/schema/index.ts';
import { createWriteQueue } from '../../src/db/writeQueue.ts';
import { startHttpServer } from '../../src/server.ts';
import { createMember, createOwner, type MemberClient } from '../support/accounts.ts';
import { createApiClient } from '../support/apiClient.ts';
import {
  createCustomer,
  createProduct,
  createRoute,
  createSubscribedCustomer,
  markDeliveries,
} from '../support/factories.ts';
import { applyItem, applyItems } from '../support/outbox.ts';
import { createReplica, pullPage, pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

/** The new server shares only the database, so its writes contend for the business's row lock. */
async function connectToNewServer(client: MemberClient): Promise<MemberClient> {
  const dependencies = { ...server.dependencies, writeQueue: createWriteQueue() };
  const { port, stop } = await startHttpServer(createApp(dependencies), dependencies.config);
  onTestFinished(stop);
  return { ...client, ...createApiClient({ url: `http://127.0.0.1:${port}` }, client.accessToken) };
}

function countRows(rowsByKey: Map<string, unknown>, table: string): number {
  return [...rowsByKey.keys()].filter((key) => key.startsWith(`${table}:`)).length;
}

it.each([1, 2, 7])('returns the same rows in pages of %i as in one page', async (limit) => {
  const owner = await createOwner(server);
  const { subscription } = await createSubscribedCustomer(owner, {
    product: { lowStockThreshold: 0 },
  });
  server.clock.setDate('2026-11-05');
  await markDeliveries(owner, subscription, '2026-11-01', '2026-11-05');

  const pagedRows = await createReplica(owner, limit).pullAllPages();

  expect(pagedRows.size).toBe(12);
  expect(pagedRows).toEqual(await createReplica(owner).pullAllPages());
});

it('misses no row while several servers write concurrently', async () => {
  const owner = await createOwner(server);
  const writers = await Promise.all([1, 2, 3].map(() => connectToNewServer(owner)));
  const replica = createReplica(owner, 3);
  let isWriting = true;

  const writes = Promise.all(
    writers.flatMap((writer) => Array.from({ length: 40 }, () => createCustomer(writer))),
  ).finally(() => (isWriting = false));
  while (isWriting) await replica.pullNextPage();
  await writes;

  expect(countRows(await replica.pullAllPages(), 'customers')).toBe(120);
});

it('runs only the authentication query when nothing changed', async () => {
  const owner = await createOwner(server);
  const { cursor } = await pullPage(owner);
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());

  const page = await pullPage(owner, { since: cursor });

  expect(querySpy).toHaveBeenCalledTimes(1);
  expect(page).toMatchObject({ cursor, hasMore: false, requiresFullSync: false });
});

it('sends a tombstone for a deleted row', async () => {
  const owner = await createOwner(server);
  const { id } = await createCustomer(owner);
  const { cursor } = await pullPage(owner);

  await applyItem(owner, 'customer', { id, isDeleted: true });

  expect((await pullPage(owner, { since: cursor })).tombstones).toEqual([
    { table: 'customers', id },
  ]);
});

it('omits earlier tombstones from a full sync', async () => {
  const owner = await createOwner(server);
  await applyItem(owner, 'customer', { id: (await createCustomer(owner)).id, isDeleted: true });

  expect((await pullPage(owner)).tombstones).toEqual([]);
});

it('removes a row that is deleted between two pages of a full sync', async () => {
  const owner = await createOwner(server);
  const { id } = await createCustomer(owner);
  await createProduct(owner);
  const replica = createReplica(owner, 2);
  expect((await replica.pullNextPage()).changes.customers).toHaveLength(1);

  await applyItem(owner, 'customer', { id, isDeleted: true });

  expect(countRows(await replica.pullAllPages(), 'customers')).toBe(0);
});

it('keeps a price version that one batch deletes and creates again', async () => {
  const owner = await createOwner(server);
  const price = {
    productId: (await createProduct(owner)).id,
    effectiveFrom: '2026-11-16',
    pricePaise: 6200,
  };
  await applyItem(owner, 'priceVersion', price);
  const replica = createReplica(owner, 1);
  await replica.pullAllPages();

  await applyItems(owner, [
    { entity: 'priceVersion', payload: { ...price, isDeleted: true } },
    { entity: 'priceVersion', payload: price },
  ]);

  expect(countRows(await replica.pullAllPages(), 'priceVersions')).toBe(2);
});

it('sends deliveries from seven days ago onward', async () => {
  const owner = await createOwner(server);
  const { subscription } = await createSubscribedCustomer(owner);
  server.clock.setDate('2026-11-10');
  await markDeliveries(owner, subscription, '2026-11-02', '2026-11-03');

  expect(await pullRows(owner, 'deliveries')).toMatchObject([{ date: '2026-11-03' }]);
});

it.each([
  ['the epoch was replaced', { syncEpoch: randomUUID() }],
  ['the version went backwards', { syncVersion: 0 }],
])('requires a full sync after a restore where %s', async (_description, restoredValues) => {
  const owner = await createOwner(server);
  await createRoute(owner);
  const { cursor } = await pullPage(owner);

  await server.database
    .update(businesses)
    .set(restoredValues)
    .where(eq(businesses.id, owner.businessId));

  expect((await pullPage(owner, { since: cursor })).requiresFullSync).toBe(true);
});

it("requires a full sync for another member's cursor", async () => {
  const owner = await createOwner(server);
  const { cursor } = await pullPage(await createMember(owner));

  expect((await pullPage(owner, { since: cursor })).requiresFullSync).toBe(true);
});

it.each([{ since: 'not-a-cursor' }, { limit: 2001 }])('refuses the query %o', async (query) => {
  const owner = await createOwner(server);

  expect((await owner.get('/sync', query)).body.code).toBe('VALIDATION_FAILED');
});
