import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addDays } from '../../src/domain/dates.ts';
import { midnightJob } from '../../src/modules/rounds/index.ts';
import { buildSync, MARK_DATE, SYNC_ORDERS } from '../deliveries/markSyncs.ts';
import { importCustomers } from '../imports/importRequests.ts';
import { createMember, createOwner } from '../support/accounts.ts';
import { buildMark, createProduct } from '../support/factories.ts';
import { applyItem, pushItem, queueItem, queueItems } from '../support/outbox.ts';
import { acceptAllItems, createStaffedStop, fetchReviewItems } from '../support/reviews.ts';
import { buildOrder } from '../support/stops.ts';
import { createReplica, fetchDeliveryDays, pullPage, pullRow, pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

function buildCash(customerId: string) {
  return {
    id: randomUUID(),
    customerId,
    amountPaise: 20_000,
    mode: 'cash',
    date: MARK_DATE,
  } as const;
}

async function createDeletedStop(route = {}) {
  const stop = await createStaffedStop(server, { route });
  await applyItem(stop.owner, 'customer', { id: stop.customerId, isDeleted: true });
  return stop;
}

describe.each(SYNC_ORDERS)('when %s', (_order, arrangeSyncs) => {
  it.each([
    ['payment', ({ customerId }) => buildCash(customerId), { balancePaise: -20_000 }],
    [
      'delivery',
      ({ staff, subscription }) => buildMark(staff, subscription),
      { unbilledPaise: 6000, bottleCount: 1 },
    ],
    [
      'returnableTxn',
      ({ customerId }) =>
        ({ id: randomUUID(), customerId, type: 'can', issued: 2, date: MARK_DATE }) as const,
      { canCount: 2 },
    ],
  ] as const)(
    'a %s keeps a customer whom the owner deleted',
    async (entity, buildPayload, account) => {
      const stop = await createStaffedStop(server);
      const { owner, staff, customerId } = stop;
      const pushDeletion = await queueItem(owner, 'customer', { id: customerId, isDeleted: true });
      const pushEntry = await queueItem(staff, entity, buildPayload(stop));

      for (const sync of arrangeSyncs(pushDeletion, pushEntry)) await sync(stop);

      expect(await pullRows(owner, 'customers')).toMatchObject([
        { name: 'Asha Patil', active: false, ...account },
      ]);
      expect(await fetchReviewItems(owner)).toEqual([]);
    },
  );

  it('Mark the rest on a deleted customer goes to review', async () => {
    const stop = await createStaffedStop(server);
    const { owner, customerId } = stop;
    const pushDeletion = await queueItem(owner, 'customer', { id: customerId, isDeleted: true });
    const pushMark = buildSync('staff', ['05:20', { markSource: 'bulk' }]);

    for (const sync of arrangeSyncs(pushDeletion, pushMark)) await sync(stop);

    expect(await pullRows(owner, 'customers')).toMatchObject([{ unbilledPaise: 0 }]);
    expect(await fetchReviewItems(owner)).toMatchObject([{ reason: 'DELIVERY_STOPPED' }]);
  });

  it('a deletion that arrives on the next day stops the day on which it was made', async () => {
    const stop = await createStaffedStop(server);
    const deletion = { id: stop.customerId, isDeleted: true, actionDate: MARK_DATE } as const;
    const pushDeletion = await queueItem(stop.owner, 'customer', deletion);
    const pushMark = buildSync('staff', ['05:20', { markSource: 'bulk' }]);
    server.clock.setDate(addDays(MARK_DATE, 1));

    for (const sync of arrangeSyncs(pushDeletion, pushMark)) await sync(stop);

    expect(await fetchReviewItems(stop.owner)).toMatchObject([{ reason: 'DELIVERY_STOPPED' }]);
  });

  it('an order that a deactivation cancels does not keep a deleted product', async () => {
    const stop = await createStaffedStop(server);
    const { owner, staff, subscription, customerId } = stop;
    const { id: productId } = await createProduct(owner, { name: 'Curd' });
    const pushOrder = await queueItem(
      staff,
      'delivery',
      buildOrder(staff, subscription, { productId }),
    );
    const pushEdits = await queueItems(owner, [
      { entity: 'customer', payload: { id: customerId, active: false } },
      { entity: 'product', payload: { id: productId, isDeleted: true } },
    ]);

    for (const sync of arrangeSyncs(pushEdits, pushOrder)) await sync(stop);

    expect(await pullRow(owner, 'products', productId)).toBeUndefined();
  });

  it('an order from before its deactivation keeps a product that was then deleted', async () => {
    const stop = await createStaffedStop(server);
    const { owner, staff, subscription } = stop;
    const { id: productId } = await createProduct(owner, { name: 'Curd' });
    const order = buildOrder(staff, subscription, { productId });
    const pushOrder = await queueItem(staff, 'delivery', order);
    const actionDate = addDays(MARK_DATE, 1);
    server.clock.setDate(actionDate);
    const pushEdits = await queueItems(owner, [
      { entity: 'product', payload: { id: productId, active: false, actionDate } },
      { entity: 'product', payload: { id: productId, isDeleted: true } },
    ]);

    for (const sync of arrangeSyncs(pushEdits, pushOrder)) await sync(stop);

    expect(await pullRow(owner, 'products', productId)).toMatchObject({ active: false });
  });

  it('a sale keeps a product that the owner deleted, with its price', async () => {
    const stop = await createStaffedStop(server);
    const { owner, staff, subscription } = stop;
    const { id: productId } = await createProduct(owner, { name: 'Curd', pricePaise: 3500 });
    const sale = buildOrder(staff, subscription, { productId, status: 'delivered' });
    const pushDeletion = await queueItem(owner, 'product', { id: productId, isDeleted: true });

    for (const sync of arrangeSyncs(pushDeletion, await queueItem(staff, 'delivery', sale)))
      await sync(stop);

    expect(await pullRow(owner, 'products', productId)).toMatchObject({ stockBalance: -1 });
    expect(await pullRows(owner, 'customers')).toMatchObject([{ unbilledPaise: 3500 }]);
  });
});

it('sends the restored rows to a phone that had pulled their deletion', async () => {
  const { owner, staff, customerId } = await createDeletedStop();
  const replica = createReplica(owner);
  await replica.pullAllPages();

  await applyItem(staff, 'payment', buildCash(customerId));

  expect(await replica.pullAllPages()).toEqual(await createReplica(owner).pullAllPages());
});

it('has nothing due for a restored customer from the day of the deletion', async () => {
  const { owner, staff, customerId } = await createDeletedStop({ assumeDelivered: true });
  server.clock.setDate('2026-11-04');

  await applyItem(staff, 'payment', buildCash(customerId));

  expect(await fetchDeliveryDays(owner, MARK_DATE, '2026-11-04')).toEqual([]);
});

it('restores a customer whose product and route were deleted after them', async () => {
  const { owner, subscription, productId, routeId } = await createDeletedStop();
  await applyItem(owner, 'product', { id: productId, isDeleted: true });
  await applyItem(owner, 'route', { id: routeId, isDeleted: true });

  await applyItem(owner, 'delivery', buildMark(owner, subscription));

  expect(await pullRows(owner, 'customers')).toMatchObject([
    { routeId: null, unbilledPaise: 6000 },
  ]);
});

it('restores only the marked customer of an undone import, without their opening dues', async () => {
  const owner = await createOwner(server);
  await importCustomers(
    owner,
    'Name,Product,Qty,List price,Due\nLata,Bread,1,40,700\nOmkar,Bread,1,40,200',
  );
  const [subscription] = await pullRows(owner, 'subscriptions');
  const { latest } = (await owner.get('/imports/customers/latest')).body;
  await owner.post('/imports/customers/undo', { importId: latest.id }).expect(204);

  await applyItem(owner, 'delivery', buildMark(owner, subscription));

  expect(await pullRows(owner, 'customers')).toMatchObject([
    { id: subscription.customerId, balancePaise: 0, unbilledPaise: 4000 },
  ]);
});

it('restores nothing for an entry that is refused', async () => {
  const { owner, customerId } = await createDeletedStop();
  const otherStaff = await createMember(owner);

  const result = await pushItem(otherStaff, 'payment', buildCash(customerId));

  expect(result.error?.code).toBe('ROUTE_NOT_ASSIGNED');
  expect(await pullRows(owner, 'customers')).toEqual([]);
});

it("restores a product when the owner accepts a removed member's sale of it", async () => {
  const { owner, staff, subscription } = await createStaffedStop(server);
  const { id: productId } = await createProduct(owner, { name: 'Curd' });
  await applyItem(owner, 'product', { id: productId, isDeleted: true });
  await owner.delete(`/members/${staff.memberId}`).expect(204);
  await pushItem(
    staff,
    'delivery',
    buildOrder(staff, subscription, { productId, status: 'delivered' }),
  );

  await acceptAllItems(owner);

  expect(await pullRow(owner, 'products', productId)).toMatchObject({ stockBalance: -1 });
});

it('erases a deleted customer after 90 days, and then shows their entry to the owner', async () => {
  const { owner, customerId } = await createDeletedStop();
  for (const date of ['2026-12-01', '2027-01-01', '2027-01-31']) {
    server.clock.setDate(date);
    await pullPage(owner);
  }
  await midnightJob.run(server.dependencies, undefined);

  await pushItem(owner, 'payment', buildCash(customerId));

  expect(await fetchReviewItems(owner)).toMatchObject([
    { reason: 'NOT_FOUND', amountPaise: 20_000 },
  ]);
});
