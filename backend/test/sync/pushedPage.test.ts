import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import pg from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';
import { businesses, members } from '../../src/db/schema/index.ts';
import { createMember } from '../support/accounts.ts';
import {
  buildMark,
  createCustomer,
  createSubscription,
  markDelivery,
} from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { buildOrder, createStop, getBalances } from '../support/stops.ts';
import { pullPage } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

function buildItem(entity, payload) {
  return { clientId: randomUUID(), entity, payload };
}

async function pushBatch(client, since, items) {
  return (await client.post('/outbox', { since, items }).expect(200)).body;
}

/** The sender has synced, and `item` marks the second stop of the day. */
async function createRound(role = 'staff', product = {}) {
  const { owner, routeId, productId, subscription } = await createStop(server, { product });
  await markDelivery(owner, subscription);
  const { id: customerId } = await createCustomer(owner, { routeId });
  const nextSubscription = await createSubscription(owner, { customerId, productId });
  const sender = role === 'owner' ? owner : await createMember(owner, { routeIds: [routeId] });
  const { cursor } = await pullPage(sender);
  const item = buildItem('delivery', buildMark(sender, nextSubscription));
  return { owner, sender, cursor, item, subscription };
}

it.each(['owner', 'staff'])('takes 8 statements for one mark by the %s', async (role) => {
  const { sender, cursor, item } = await createRound(role);
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());

  const { page } = await pushBatch(sender, cursor, [item]);

  expect(querySpy).toHaveBeenCalledTimes(8);
  expect(page.changes).toMatchObject({
    deliveries: [{ status: 'delivered' }],
    customers: [{ bottleCount: 1 }],
    products: [{ stockBalance: -2 }],
  });
});

it('takes 8 statements for a mark of a product that already has its low-stock alert', async () => {
  const { sender, cursor, item } = await createRound('staff', { lowStockThreshold: 5 });
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());

  const { page } = await pushBatch(sender, cursor, [item]);

  expect(querySpy).toHaveBeenCalledTimes(8);
  expect(page.changes).toMatchObject({ products: [{ stockBalance: -2 }], alerts: [] });
});

it('answers a mark with the low-stock alert that it raises', async () => {
  const { owner, sender, item, subscription } = await createRound();
  await applyItem(owner, 'product', { id: subscription.productId, lowStockThreshold: 5 });
  const { cursor } = await pullPage(sender);

  const { page } = await pushBatch(sender, cursor, [item]);

  expect(page.changes.alerts).toMatchObject([{ productId: subscription.productId }]);
});

it.each(['owner', 'staff'])('answers the %s with the page that a pull returns', async (role) => {
  const { owner, sender, cursor, item } = await createRound(role);
  await createCustomer(owner, { name: 'On no route' });

  const { page } = await pushBatch(sender, cursor, [item]);

  expect(page).toEqual(await pullPage(sender, { since: cursor }));
  expect(page.changes.customers).toHaveLength(role === 'owner' ? 2 : 1);
});

it.each([47, 48, 60])('answers %i marks with all their lines', async (markCount) => {
  const { sender, cursor, subscription } = await createRound();
  const items = Array.from({ length: markCount }, () =>
    buildItem('delivery', buildOrder(sender, subscription, { status: 'delivered' })),
  );
  await pushBatch(sender, undefined, items.slice(0, 30));

  const { page } = await pushBatch(sender, cursor, items.slice(30));

  expect([page.changes.deliveries.length, page.hasMore]).toEqual([markCount, false]);
});

it("leaves another route's mark out of a staff member's page", async () => {
  const { owner, sender, item, subscription } = await createRound();
  const { id: customerId } = await createCustomer(owner, { name: 'On no route' });
  const other = await createSubscription(owner, { customerId, productId: subscription.productId });
  const { cursor } = await pullPage(sender);
  await markDelivery(owner, other);

  const { page } = await pushBatch(sender, cursor, [item]);

  expect(page.changes).toMatchObject({
    customers: [{ id: item.payload.customerId }],
    deliveries: [{ customerId: item.payload.customerId }],
  });
});

it('answers a repeated batch with the same results and rows', async () => {
  const { owner, sender, cursor, item } = await createRound();
  const first = await pushBatch(sender, cursor, [item]);

  const second = await pushBatch(sender, cursor, [item]);

  expect(second).toMatchObject({ results: first.results, page: { changes: first.page.changes } });
  expect(await getBalances(owner)).toEqual({ stockBalance: -2, bottleCount: 1 });
});

it("records the sender's sync", async () => {
  const { sender, cursor, item } = await createRound();
  server.clock.setDate('2026-11-02');

  await pushBatch(sender, cursor, [item]);

  const rows = await server.database.select().from(members).where(eq(members.id, sender.memberId));
  expect(rows).toMatchObject([{ lastSyncedAt: server.clock.getNow() }]);
});

it('sends no page to a removed member', async () => {
  const { owner, sender, cursor, item } = await createRound();
  await owner.delete(`/members/${sender.memberId}`);

  const { results, page } = await pushBatch(sender, cursor, [item]);

  expect([results[0].error.code, page]).toEqual(['MEMBER_REMOVED', undefined]);
});

it.each([
  ['while the team is unconfirmed', { isTeamConfirmed: false }],
  ['for a cursor from before a restore', { syncEpoch: randomUUID() }],
])('sends no page %s', async (_, fields) => {
  const { sender, cursor, item } = await createRound();
  await server.database.update(businesses).set(fields).where(eq(businesses.id, sender.businessId));

  const { results, page } = await pushBatch(sender, cursor, [item]);

  expect([results[0].status, page]).toEqual(['applied', undefined]);
});

it("sends no page if the batch changes the sender's scope", async () => {
  const { owner, routeId, customerId } = await createStop(server);
  const otherRouteId = randomUUID();
  await pushBatch(owner, undefined, [buildItem('route', { id: otherRouteId, name: 'Other' })]);
  const routeIds = [routeId, otherRouteId];
  const sender = await createMember(owner, { routeIds, perms: ['manage_customers'] });
  const { cursor } = await pullPage(sender);
  const move = buildItem('customer', { id: customerId, routeId: otherRouteId });

  const { results, page } = await pushBatch(sender, cursor, [move]);

  expect([results[0].status, page]).toEqual(['applied', undefined]);
});

it.each([undefined, 'malformed'])(
  'applies the items without a page for the cursor %s',
  async (since) => {
    const { sender, item } = await createRound();

    const { results, page } = await pushBatch(sender, since, [item]);

    expect([results[0].status, page]).toEqual(['applied', undefined]);
  },
);
