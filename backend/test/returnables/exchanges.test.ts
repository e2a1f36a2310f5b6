import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMember } from '../support/accounts.ts';
import { adjustDelivery, billMonth, voidInvoice } from '../support/billing.ts';
import {
  buildMark,
  createCustomer,
  createSubscription,
  markDelivery,
} from '../support/factories.ts';
import { applyItem, pushItem } from '../support/outbox.ts';
import {
  acceptAllItems,
  createStaffedStop,
  fetchReviewItems,
  type StaffedStop,
} from '../support/reviews.ts';
import { pullPage } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const FIRST_DATE = '2026-11-28';

/** An office that takes 6 cans a day from `FIRST_DATE`. */
function createOffice({ heldCount = 6, exchangesContainers = true, assumeDelivered = false } = {}) {
  server.clock.setDate(FIRST_DATE);
  return createStaffedStop(server, {
    product: { returnableType: 'can', exchangesContainers },
    route: { assumeDelivered },
    customer: { openingContainers: { can: heldCount } },
    subscription: { quantity: 6 },
  });
}

async function getCanCount({ owner }: StaffedStop) {
  return (await pullPage(owner)).changes.customers[0]?.canCount;
}

async function listReturnedCounts({ owner }: StaffedStop) {
  const { body } = await owner
    .get('/deliveries', { fromDate: FIRST_DATE, toDate: '2026-11-30' })
    .expect(200);
  return body.items.map((line: { returnedCount: number | null }) => line.returnedCount);
}

describe("a person's mark", () => {
  it.each([
    { returnedCount: 6, expected: 6 },
    { returnedCount: 4, expected: 8 },
    { returnedCount: undefined, expected: 12 },
  ])(
    'leaves $expected cans when it takes back $returnedCount',
    async ({ returnedCount, expected }) => {
      const office = await createOffice();

      await markDelivery(office.staff, office.subscription, { returnedCount });

      expect(await getCanCount(office)).toBe(expected);
    },
  );

  it('takes back its empties once when it is sent twice', async () => {
    const office = await createOffice();
    const mark = buildMark(office.staff, office.subscription, { returnedCount: 4 });

    await pushItem(office.staff, 'delivery', mark);
    await pushItem(office.staff, 'delivery', mark);

    expect(await getCanCount(office)).toBe(8);
  });

  it('is reversed on both sides by Undo', async () => {
    const office = await createOffice();
    const markId = randomUUID();
    await markDelivery(office.staff, office.subscription, { markId, returnedCount: 4 });

    await markDelivery(office.staff, office.subscription, {
      status: 'pending',
      withdrawnMarkIds: [markId],
    });

    expect(await getCanCount(office)).toBe(6);
  });

  it('takes back a planned count only once a bulk mark completes it', async () => {
    const office = await createOffice();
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
    const office = await createOffice();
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
    const office = await createOffice();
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
    const office = await createOffice({ heldCount: 20 });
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
    const office = await createOffice({ heldCount: 2, assumeDelivered: true });

    server.clock.setDate('2026-12-01');

    expect(await getCanCount(office)).toBe(6);
    expect(await listReturnedCounts(office)).toEqual([2, 6, 6]);
  });

  it.each([{ assumeDelivered: true }, { assumeDelivered: false }])(
    'count the morning before the evening (assumeDelivered: $assumeDelivered)',
    async ({ assumeDelivered }) => {
      const office = await createOffice({ heldCount: 0, assumeDelivered });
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
    const office = await createOffice({ assumeDelivered: true });
    await markDelivery(office.staff, office.subscription, { status: undefined, returnedCount: 4 });

    server.clock.setDate('2026-11-29');

    expect(await getCanCount(office)).toBe(8);
  });

  it('do not take the full cans of a door quantity for empties after its shift changed', async () => {
    const office = await createOffice();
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
    const office = await createOffice({ heldCount: 2, assumeDelivered: true });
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
    const office = await createOffice({ exchangesContainers: false });
    server.clock.setDate('2026-11-30');
    await applyItem(office.owner, 'product', { id: office.productId, exchangesContainers: true });
    server.clock.setDate('2026-12-01');

    await office.owner.post('/deliveries/mark-rest', { month: '2026-11' }).expect(200);

    expect(await listReturnedCounts(office)).toEqual([null, null, 6]);
  });
});

describe('after the bill', () => {
  async function createBilledOffice() {
    const office = await createOffice({ assumeDelivered: true });
    server.clock.setDate('2026-12-01');
    return { ...office, invoice: await billMonth(office.owner) };
  }

  it('the invoice shows the cans that the customer really has', async () => {
    expect((await createBilledOffice()).invoice.canCount).toBe(6);
  });

  it.each([
    { deliveredQty: 0, returnedCount: null, canCount: 6 },
    { deliveredQty: 4, returnedCount: 4, canCount: 6 },
    { deliveredQty: 8, returnedCount: 6, canCount: 8 },
  ])(
    'a correction to $deliveredQty takes back $returnedCount',
    async ({ deliveredQty, returnedCount, canCount }) => {
      const office = await createBilledOffice();

      await adjustDelivery(office.owner, office.subscription, FIRST_DATE, deliveredQty);

      expect(await listReturnedCounts(office)).toEqual([returnedCount, 6, 6]);
      expect(await getCanCount(office)).toBe(canCount);
    },
  );

  it.each([
    { extraQty: 2, canCount: 8 },
    { extraQty: -2, canCount: 6 },
  ])("a late extra of $extraQty keeps an assumed day's empties", async ({ extraQty, canCount }) => {
    const office = await createBilledOffice();
    const extra = { date: FIRST_DATE, status: undefined, extraQty };
    await pushItem(office.staff, 'delivery', buildMark(office.staff, office.subscription, extra));

    await acceptAllItems(office.owner);

    expect(await getCanCount(office)).toBe(canCount);
  });

  it('reviews empties that were set for an assumed day without a tap', async () => {
    const office = await createBilledOffice();
    const count = { date: FIRST_DATE, status: undefined, returnedCount: 4 };
    await pushItem(office.staff, 'delivery', buildMark(office.staff, office.subscription, count));

    await acceptAllItems(office.owner);

    expect(await getCanCount(office)).toBe(8);
  });

  async function acceptLateSale(
    { owner, staff, subscription, productId }: StaffedStop,
    shift: 'morning' | 'evening',
    markSource: 'manual' | 'bulk' = 'manual',
  ) {
    await pushItem(staff, 'delivery', {
      ...buildMark(staff, subscription, { date: FIRST_DATE }),
      markSource,
      lines: [{ id: randomUUID(), productId, shift, status: 'delivered', expectedQty: 2 }],
    });
    await acceptAllItems(owner);
  }

  it("a correction does not take a late sale's full cans for empties", async () => {
    const office = await createBilledOffice();
    await acceptLateSale(office, 'morning');

    await adjustDelivery(office.owner, office.subscription, FIRST_DATE, 8);

    expect(await getCanCount(office)).toBe(10);
  });

  it('a late order that Mark the rest delivered counts once it is accepted', async () => {
    const office = await createBilledOffice();

    await acceptLateSale(office, 'morning', 'bulk');

    expect(await getCanCount(office)).toBe(8);
  });

  it('a late sale keeps its shift', async () => {
    const office = await createBilledOffice();

    await acceptLateSale(office, 'evening');

    const { body } = await office.owner.get('/deliveries', {
      fromDate: FIRST_DATE,
      toDate: FIRST_DATE,
    });
    expect(body.items).toContainEqual(
      expect.objectContaining({ shift: 'evening', deliveredQty: 2 }),
    );
  });

  it('a late count of empties is reviewed, and counts once through a void', async () => {
    const office = await createBilledOffice();
    const { owner, staff, subscription } = office;
    await pushItem(
      staff,
      'delivery',
      buildMark(staff, subscription, { date: FIRST_DATE, returnedCount: 4 }),
    );
    expect(await getCanCount(office)).toBe(6);

    await acceptAllItems(owner);
    expect(await getCanCount(office)).toBe(8);

    await voidInvoice(owner, office.invoice.id);
    expect(await listReturnedCounts(office)).toEqual([4, 6, 6]);
    expect(await getCanCount(office)).toBe(8);
  });
});

describe('GET /container-holders', () => {
  it('gives the last movement that was not undone', async () => {
    const { owner, subscription, customerId } = await createOffice();
    await createCustomer(owner, { name: 'No cans' });
    server.clock.setDate('2026-11-30');
    await markDelivery(owner, subscription, { date: '2026-11-29', returnedCount: 6 });
    await markDelivery(owner, subscription, { returnedCount: 6 });
    await markDelivery(owner, subscription, { status: 'pending' });

    const { body } = await owner.get('/container-holders').expect(200);

    expect(body.items).toEqual([{ customerId, lastDate: '2026-11-29' }]);
  });

  it("omits the customers outside the member's routes", async () => {
    const member = await createMember((await createOffice()).owner, { routeIds: [] });

    expect((await member.get('/container-holders').expect(200)).body.items).toEqual([]);
  });
});
