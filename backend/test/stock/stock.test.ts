import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createStop } from '../support/stops.ts';
import { createMember } from '../support/accounts.ts';
import { createProduct, createSubscription, markDelivery } from '../support/factories.ts';
import { applyItem, pushItem } from '../support/outbox.ts';
import { pullPage, pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

function buildMovement(productId: string, qty: number) {
  const type = qty > 0 ? 'inward' : 'adjust';
  return { id: randomUUID(), productId, type, qty, date: '2026-11-01' } as const;
}

/** The balance is 12, the threshold is 10, and each of the two subscriptions takes 3. */
async function createStockedStop() {
  const stop = await createStop(server, {
    product: { lowStockThreshold: 10 },
    subscription: { quantity: 3 },
  });
  const { owner, customerId, productId } = stop;
  const eveningSubscription = await createSubscription(owner, {
    customerId,
    productId,
    quantity: 3,
    shift: 'evening',
  });
  await applyItem(owner, 'stockMovement', buildMovement(productId, 12));
  return { ...stop, eveningSubscription };
}

describe('low-stock alerts', () => {
  it.each([
    [-1.999, 0],
    [-2, 1],
  ])('an adjustment of %d from 12 raises %i at a threshold of 10', async (qty, alertCount) => {
    const { owner, productId } = await createStockedStop();

    await applyItem(owner, 'stockMovement', buildMovement(productId, qty));

    expect(await pullRows(owner, 'alerts')).toHaveLength(alertCount);
  });

  it.each([
    [null, 0],
    [0, 1],
  ])('a negative balance at a threshold of %s raises %i', async (lowStockThreshold, alertCount) => {
    const { owner, productId } = await createStop(server, { product: { lowStockThreshold } });

    await applyItem(owner, 'stockMovement', buildMovement(productId, -1));

    expect(await pullRows(owner, 'alerts')).toHaveLength(alertCount);
  });

  it('raises none when stock rises but stays low', async () => {
    const { owner, productId } = await createStop(server, { product: { lowStockThreshold: 10 } });

    await applyItem(owner, 'stockMovement', buildMovement(productId, 5));

    expect(await pullRows(owner, 'alerts')).toEqual([]);
  });

  it('pushes once a day, to the owner and managers, each in their language', async () => {
    const { owner, subscription, eveningSubscription } = await createStockedStop();
    const staff = await createMember(owner);
    const manager = await createMember(owner, { role: 'manager' });
    await manager.patch('/me', { language: 'mr' }).expect(200);

    await markDelivery(owner, subscription);
    await markDelivery(owner, eveningSubscription);
    await server.runJobs();

    const messagesByMember = [owner, manager, staff].map(({ memberId }) =>
      server.pushGateway.messages.filter((message) => message.memberIds.includes(memberId)),
    );
    expect(messagesByMember).toMatchObject([
      [{ title: 'Low stock: Cow milk', body: 'Stock left: 9 L' }],
      [{ title: 'स्टॉक कमी आहे: Cow milk', body: 'शिल्लक स्टॉक: 9 लिटर' }],
      [],
    ]);
  });

  it('raises one when two phones cross the threshold together', async () => {
    const { owner, routeId, subscription, eveningSubscription } = await createStockedStop();
    const staff = await createMember(owner, { routeIds: [routeId] });

    await Promise.all([
      markDelivery(owner, subscription),
      markDelivery(staff, eveningSubscription),
    ]);

    expect((await pullPage(owner)).changes).toMatchObject({
      alerts: [{ kind: 'low_stock', date: '2026-11-01' }],
      products: [{ stockBalance: 6 }],
    });
  });

  it('raises another on the next business date', async () => {
    const { owner, subscription } = await createStockedStop();
    await markDelivery(owner, subscription);
    server.clock.setDate('2026-11-02', '00:01');

    await markDelivery(owner, subscription);

    expect(await pullRows(owner, 'alerts')).toHaveLength(2);
  });
});

it('posts no movement or alert for a product that does not track stock', async () => {
  const { owner, subscription, productId } = await createStop(server, {
    product: { tracksStock: false },
  });

  await markDelivery(owner, subscription);
  await pushItem(owner, 'stockMovement', buildMovement(productId, -5));

  expect((await owner.get('/stock-movements')).body.items).toEqual([]);
  expect((await pullPage(owner)).changes).toMatchObject({
    alerts: [],
    products: [{ stockBalance: 0 }],
  });
});

describe('GET /stock-movements', () => {
  async function createHistory() {
    const stop = await createStockedStop();
    await markDelivery(stop.owner, stop.subscription);
    await markDelivery(stop.owner, stop.eveningSubscription);
    server.clock.setDate('2026-11-02');
    await markDelivery(stop.owner, stop.subscription);
    return stop;
  }

  it('lists newest first, with deliveries summed per product and day', async () => {
    const { owner } = await createHistory();

    expect((await owner.get('/stock-movements')).body.items).toMatchObject([
      { date: '2026-11-02', type: 'delivered', qty: -3 },
      { date: '2026-11-01', type: 'delivered', qty: -6 },
      { date: '2026-11-01', type: 'inward', qty: 12 },
    ]);
  });

  it('continues from nextCursor in the middle of a date', async () => {
    const { owner } = await createHistory();
    const { nextCursor } = (await owner.get('/stock-movements', { limit: 2 })).body;

    const { body } = await owner.get('/stock-movements', { cursor: nextCursor });

    expect(body).toMatchObject({ items: [{ type: 'inward' }], nextCursor: null });
  });

  it('filters by productId', async () => {
    const { owner } = await createHistory();
    const { id: productId } = await createProduct(owner);
    await applyItem(owner, 'stockMovement', buildMovement(productId, 7));

    const { body } = await owner.get('/stock-movements', { productId });

    expect(body.items).toMatchObject([{ productId, qty: 7 }]);
  });
});
