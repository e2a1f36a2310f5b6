import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMember } from '../support/accounts.ts';
import {
  buildMark,
  createCustomer,
  createSubscription,
  markDelivery,
} from '../support/factories.ts';
import { applyItem, pushItem } from '../support/outbox.ts';
import { acceptAllItems, fetchReviewItems } from '../support/reviews.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createOffice, FIRST_DATE, getCanCount, listReturnedCounts } from './office.ts';

const server = setUpTestServer();

describe("a person's mark", () => {
  it.each([
    { returnedCount: 6, expected: 6 },
    { returnedCount: 4, expected: 8 },
    { returnedCount: undefined, expected: 12 },
  ])(
    'leaves $expected cans when it takes back $returnedCount',
    async ({ returnedCount, expected }) => {
      const office = await createOffice(server);

      await markDelivery(office.staff, office.subscription, { returnedCount });

      expect(await getCanCount(office)).toBe(expected);
    },
  );

  it('takes back its empties once when it is sent twice', async () => {
    const office = await createOffice(server);
    const mark = buildMark(office.staff, office.subscription, { returnedCount: 4 });

    await pushItem(office.staff, 'delivery', mark);
    await pushItem(office.staff, 'delivery', mark);

    expect(await getCanCount(office)).toBe(8);
  });

  it('is reversed on both sides by Undo', async () => {
    const office = await createOffice(server);
    const markId = randomUUID();
    await markDelivery(office.staff, office.subscription, { markId, returnedCount: 4 });

    await markDelivery(office.staff, office.subscription, {
      status: 'pending',
      withdrawnMarkIds: [markId],
    });

    expect(await getCanCount(office)).toBe(6);
  });

  it('takes back a planned count only once a bulk mark completes it', async () => {
    const office = await createOffice(server);
    await markDelivery(office.staff, office.subscription, { status: undefined, returnedCount: 4 });
    expect(await getCanCount(office)).toBe(6);

    await markDelivery(office.staff, office.subscription, { markSource: 'bulk', returnedCount: 6 });

    expect(await getCanCount(office)).toBe(8);
  });
});

describe.each(['in order', 'reversed'])('two phones that sync %s', (order) => {
  async function runPushes(...pushes: (() => Promise<unknown>)[]) {
    for (const push of order === 'reversed' ? pushes.reverse() : pushes) await push();
  }

  it('show the owner both counts of one delivery, and take the accepted one', async () => {
    const office = await createOffice(server);
    const { owner, staff, subscription } = office;
    const earlier = buildMark(staff, subscription, {
      returnedCount: 4,
      markedAt: `${FIRST_DATE}T00:10:00+05:30`,
    });
    const later = buildMark(owner, subscription, { returnedCount: 6 });

    await runPushes(
      () => pushItem(staff, 'delivery', earlier),
      () => pushItem(owner, 'delivery', later),
    );

    expect(await fetchReviewItems(owner)).toMatchObject([
      { reason: 'MARK_CONFLICT', lines: [{ recordedReturnedCount: 4, previousReturnedCount: 6 }] },
    ]);
    await acceptAllItems(owner);
    expect(await getCanCount(office)).toBe(8);
  });

  it('keep both an exchange and a return of the cans that each saw as held', async () => {
    const office = await createOffice(server);
    const { owner, staff, subscription, customerId } = office;
    const txn = {
      id: randomUUID(),
      customerId,
      type: 'can',
      returned: 6,
      date: FIRST_DATE,
    } as const;

    await runPushes(
      () => markDelivery(staff, subscription, { returnedCount: 6 }),
      () => applyItem(owner, 'returnableTxn', txn),
    );

    expect(await getCanCount(office)).toBe(0);
  });

  it('leave a negative count if together they took back more than was held', async () => {
    const office = await createOffice(server, { heldCount: 20 });
    const { owner, staff, subscription } = office;
    server.clock.setDate('2026-11-29');

    await runPushes(
      () => markDelivery(staff, subscription, { date: FIRST_DATE, returnedCount: 20 }),
      () => markDelivery(owner, subscription, { returnedCount: 20 }),
    );

    expect(await getCanCount(office)).toBe(-8);
  });
});

describe("the server's marks", () => {
  it('take back what was held before each assumed day', async () => {
    const office = await createOffice(server, { heldCount: 2, assumeDelivered: true });

    server.clock.setDate('2026-12-01');

    expect(await getCanCount(office)).toBe(6);
    expect(await listReturnedCounts(office)).toEqual([2, 6, 6]);
  });

  it.each([{ assumeDelivered: true }, { assumeDelivered: false }])(
    'count the morning before the evening (assumeDelivered: $assumeDelivered)',
    async ({ assumeDelivered }) => {
      const office = await createOffice(server, { heldCount: 0, assumeDelivered });
      const { owner, customerId, productId, subscriptionId } = office;
      await applyItem(owner, 'subscription', { id: subscriptionId, shift: 'evening' });
      await createSubscription(owner, { customerId, productId, quantity: 2, shift: 'morning' });
      server.clock.setDate('2026-11-29');

      await owner.post('/deliveries/mark-rest', { month: '2026-11' }).expect(200);

      expect(await getCanCount(office)).toBe(6);
      const { body } = await owner.get('/deliveries', { fromDate: FIRST_DATE, toDate: FIRST_DATE });
      expect(body.items).toContainEqual(
        expect.objectContaining({ shift: 'morning', returnedCount: 0 }),
      );
    },
  );

  it('take back the count that a person planned for an assumed day', async () => {
    const office = await createOffice(server, { assumeDelivered: true });
    await markDelivery(office.staff, office.subscription, { status: undefined, returnedCount: 4 });

    server.clock.setDate('2026-11-29');

    expect(await getCanCount(office)).toBe(8);
  });

  it('do not take the full cans of a door quantity for empties after its shift changed', async () => {
    const office = await createOffice(server);
    const { owner, staff, subscription, customerId, productId } = office;
    await createSubscription(owner, { customerId, productId, quantity: 2, shift: 'evening' });
    const mark = buildMark(staff, subscription, { status: undefined, returnedCount: 6 });
    const lines = mark.lines.map((line) => ({ ...line, shift: 'evening' as const }));
    await applyItem(owner, 'subscription', { id: subscription.id, shift: 'evening' });
    await applyItem(staff, 'delivery', { ...mark, lines });
    await applyItem(owner, 'subscription', { id: subscription.id, shift: 'morning' });
    server.clock.setDate('2026-11-29');

    await owner.post('/deliveries/mark-rest', { month: '2026-11' }).expect(200);

    expect(await getCanCount(office)).toBe(8); // 6 held + 8 given in the evening - 6 returned
  });

  it('lose their exchange when an assumed day is paused afterwards', async () => {
    const office = await createOffice(server, { heldCount: 2, assumeDelivered: true });
    server.clock.setDate('2026-11-29');
    const { owner, subscriptionId } = office;

    await applyItem(owner, 'pause', {
      id: randomUUID(),
      subscriptionId,
      fromDate: FIRST_DATE,
      toDate: FIRST_DATE,
    });

    expect(await getCanCount(office)).toBe(2);
  });

  it('exchange in Mark the rest only from the day that the option was turned on', async () => {
    const office = await createOffice(server, { exchangesContainers: false });
    server.clock.setDate('2026-11-30');
    await applyItem(office.owner, 'product', { id: office.productId, exchangesContainers: true });
    server.clock.setDate('2026-12-01');

    await office.owner.post('/deliveries/mark-rest', { month: '2026-11' }).expect(200);

    expect(await listReturnedCounts(office)).toEqual([null, null, 6]);
  });
});

describe('GET /container-holders', () => {
  it('gives the last movement that was not undone', async () => {
    const { owner, subscription, customerId } = await createOffice(server);
    await createCustomer(owner, { name: 'No cans' });
    server.clock.setDate('2026-11-30');
    await markDelivery(owner, subscription, { date: '2026-11-29', returnedCount: 6 });
    await markDelivery(owner, subscription, { returnedCount: 6 });
    await markDelivery(owner, subscription, { status: 'pending' });

    const { body } = await owner.get('/container-holders').expect(200);

    expect(body.items).toEqual([{ customerId, lastDate: '2026-11-29' }]);
  });

  it("omits the customers outside the member's routes", async () => {
    const member = await createMember((await createOffice(server)).owner, { routeIds: [] });

    expect((await member.get('/container-holders').expect(200)).body.items).toEqual([]);
  });
});
