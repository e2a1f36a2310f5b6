import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  buildSync,
  fetchDeliveredQuantities,
  runSyncs,
  SYNC_ORDERS,
} from '../deliveries/markSyncs.ts';
import { createMember } from '../support/accounts.ts';
import { buildMark } from '../support/factories.ts';
import { applyItem, pushItem, pushItems } from '../support/outbox.ts';
import {
  acceptAllItems,
  createStaffedStop,
  decideItems,
  fetchReviewItems,
  type StaffedStop,
} from '../support/reviews.ts';
import { getBalances } from '../support/stops.ts';
import { pullRow } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { buildCash, ENTRY_DATE, removeStaff } from './lostAccessSteps.ts';

const server = setUpTestServer();

function buildReturn(customerId: string, returned: number) {
  return { id: randomUUID(), customerId, type: 'bottle', returned, date: ENTRY_DATE } as const;
}

const changeStaff = ({ owner, staff }: StaffedStop, changes: object) =>
  owner.patch(`/members/${staff.memberId}`, changes).expect(200);

describe.each([
  ['ROUTE_NOT_ASSIGNED', (stop: StaffedStop) => changeStaff(stop, { routeIds: [] })],
  ['FORBIDDEN', (stop: StaffedStop) => changeStaff(stop, { perms: [] })],
  ['MEMBER_REMOVED', removeStaff],
])('a round that arrives after its access is gone (%s)', (reason, revokeAccess) => {
  it('reviews the returned bottles with the deliveries', async () => {
    const stop = await createStaffedStop(server);
    const { owner, staff, subscription, customerId } = stop;
    await revokeAccess(stop);
    await pushItem(staff, 'delivery', buildMark(staff, subscription, { extraQty: 2 }));
    await pushItem(staff, 'returnableTxn', buildReturn(customerId, 2));

    const items = await fetchReviewItems(owner);
    await acceptAllItems(owner);

    expect(items).toMatchObject([
      { reason, entity: 'delivery' },
      { reason, subject: { type: 'bottle', returned: 2 } },
    ]);
    expect(await getBalances(owner)).toEqual({ stockBalance: -3, bottleCount: 1 });
  });
});

it('reviews ₹378 from staff who lost Collect cash and were then removed', async () => {
  const stop = await createStaffedStop(server);
  await changeStaff(stop, { perms: ['mark_deliveries'] });
  await removeStaff(stop);

  await pushItem(stop.staff, 'payment', buildCash(stop.customerId, 37_800));

  expect(await fetchReviewItems(stop.owner)).toMatchObject([
    { reason: 'MEMBER_REMOVED', amountPaise: 37_800 },
  ]);
});

it('reviews ₹15,000 that a removed member sends 8 days later', async () => {
  const stop = await createStaffedStop(server);
  await removeStaff(stop);
  server.clock.setDate('2026-11-09');

  await pushItem(stop.staff, 'payment', buildCash(stop.customerId, 1_500_000));

  expect(await fetchReviewItems(stop.owner)).toMatchObject([
    { date: ENTRY_DATE, amountPaise: 1_500_000 },
  ]);
});

it("reviews cash for a customer who has moved off the member's route", async () => {
  const { owner, staff, customerId } = await createStaffedStop(server);
  await applyItem(owner, 'customer', { id: customerId, routeId: null });

  await pushItem(staff, 'payment', buildCash(customerId, 500));

  expect(await acceptAllItems(owner)).toMatchObject([{ status: 'accepted' }]);
});

describe('a removed manager who added a customer, delivered to them and took ₹1,000', () => {
  async function sendManagerQueue() {
    const { owner, routeId, productId } = await createStaffedStop(server);
    const manager = await createMember(owner, { role: 'manager' });
    await owner.delete(`/members/${manager.memberId}`).expect(204);
    const customerId = randomUUID();
    const subscription = { id: randomUUID(), customerId, productId, quantity: 2 };
    await pushItems(manager, [
      { entity: 'customer', payload: { id: customerId, name: 'Meera Iyer', routeId } },
      {
        entity: 'subscription',
        payload: { ...subscription, pattern: 'daily', startDate: ENTRY_DATE },
      },
      { entity: 'delivery', payload: buildMark(manager, subscription) },
      { entity: 'payment', payload: buildCash(customerId, 100_000) },
    ]);
    return { owner, customerId, items: await fetchReviewItems(owner) };
  }

  it("has every item listed under the new customer's name", async () => {
    const { items } = await sendManagerQueue();

    expect(items).toMatchObject(
      ['customer', 'subscription', 'delivery', 'payment'].map((entity) => ({
        entity,
        reason: 'MEMBER_REMOVED',
        customerName: 'Meera Iyer',
      })),
    );
  });

  it('has all of it booked by Accept all', async () => {
    const { owner, customerId } = await sendManagerQueue();

    await acceptAllItems(owner);

    expect(await pullRow(owner, 'customers', customerId)).toMatchObject({
      balancePaise: -100_000,
      bottleCount: 2,
    });
  });

  it.each([
    ['payment', ['subscription', 'delivery']],
    ['delivery', ['payment']],
  ])(
    'has the rows of the %s accepted with it, and no others',
    async (entity, remainingEntities) => {
      const { owner, items } = await sendManagerQueue();

      await decideItems(
        owner,
        items.filter((item) => item.entity === entity),
        'accept',
      );

      expect((await fetchReviewItems(owner)).map((item) => item.entity)).toEqual(remainingEntities);
    },
  );
});

describe('what a member was never allowed', () => {
  it.each([
    ['ROUTE_NOT_ASSIGNED', { routeIds: [] }],
    ['FORBIDDEN', { perms: [] }],
  ])('is refused with %s and no review', async (code, access) => {
    const { owner, routeId, subscription, customerId } = await createStaffedStop(server);
    const member = await createMember(owner, { routeIds: [routeId], ...access });

    const results = await pushItems(member, [
      { entity: 'delivery', payload: buildMark(member, subscription) },
      { entity: 'payment', payload: buildCash(customerId, 500) },
    ]);

    expect(results.map((result) => result.error?.code)).toEqual([code, code]);
    expect(await fetchReviewItems(owner)).toEqual([]);
  });

  it('stays refused after their removal', async () => {
    const stop = await createStaffedStop(server);
    await removeStaff(stop);

    await pushItem(stop.staff, 'product', { id: stop.productId, pricePaise: 1 });

    expect(await fetchReviewItems(stop.owner)).toEqual([]);
  });
});

describe('a manager', () => {
  it('cannot accept their own item after losing its flag', async () => {
    const { owner, subscription } = await createStaffedStop(server);
    const manager = await createMember(owner, { role: 'manager' });
    await owner
      .patch(`/members/${manager.memberId}`, { perms: ['manage_payments', 'view_all_routes'] })
      .expect(200);
    await pushItem(manager, 'delivery', buildMark(manager, subscription));
    const [item] = await fetchReviewItems(owner);

    const response = await manager.post(`/reviews/${item?.id}/accept`);

    expect(response.status).toBe(404);
  });

  it('is not shown a price change that they could not make', async () => {
    const stop = await createStaffedStop(server);
    const manager = await createMember(stop.owner, { role: 'manager' });
    await changeStaff(stop, { perms: ['manage_catalogue'] });
    await removeStaff(stop);

    await pushItem(stop.staff, 'product', { id: stop.productId, pricePaise: 100 });

    expect(await fetchReviewItems(stop.owner)).toMatchObject([
      { customerId: null, subject: { pricePaise: 100 } },
    ]);
    expect(await fetchReviewItems(manager)).toEqual([]);
  });
});

it.each(SYNC_ORDERS)(
  "books a removed member's delivered order for a deactivated customer when %s",
  async (_order, arrangeSyncs) => {
    const order = { id: randomUUID(), subscriptionId: null };
    const { owner } = await runSyncs(server, [
      removeStaff,
      ...arrangeSyncs(
        ({ owner, customerId }) => applyItem(owner, 'customer', { id: customerId, active: false }),
        buildSync('staff', ['05:10', { ...order, status: undefined }], ['05:20', order]),
      ),
    ]);

    await acceptAllItems(owner);

    expect(await fetchDeliveredQuantities(owner)).toEqual([1]);
  },
);

it.each(SYNC_ORDERS)(
  "reviews a removed manager's deletion of a marked customer when %s",
  async (_order, arrangeSyncs) => {
    const stop = await createStaffedStop(server);
    const { owner, customerId } = stop;
    const manager = await createMember(owner, { role: 'manager' });
    await owner.delete(`/members/${manager.memberId}`).expect(204);
    const pushDeletion = () => pushItem(manager, 'customer', { id: customerId, isDeleted: true });

    for (const sync of arrangeSyncs(buildSync('owner', ['05:10', {}]), pushDeletion))
      await sync(stop);

    expect(await fetchReviewItems(owner)).toMatchObject([{ reason: 'MEMBER_REMOVED' }]);
  },
);

it('tells the sender, and nobody else, what became of an item', async () => {
  const stop = await createStaffedStop(server);
  const { owner, staff, customerId } = stop;
  await changeStaff(stop, { routeIds: [] });
  const { clientId } = await pushItem(staff, 'payment', buildCash(customerId, 500));

  await decideItems(owner, await fetchReviewItems(owner), 'dismiss');

  expect((await staff.get('/reviews/outcomes')).body).toEqual({
    items: [{ clientId, status: 'dismissed' }],
  });
  expect((await owner.get('/reviews/outcomes')).body).toEqual({ items: [] });
});
