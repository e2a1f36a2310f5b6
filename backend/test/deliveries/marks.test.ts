import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getDeliveryId } from '../../src/domain/derivedIds.ts';
import { buildMark, createSubscribedCustomer, markDelivery } from '../support/factories.ts';
import { applyItem, pushItem, pushItems } from '../support/outbox.ts';
import { fetchDeliveries, pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { buildOrder, createStop, getBalances } from '../support/stops.ts';

const server = setUpTestServer();
const today = '2026-11-01';

it('delivers expected plus extra, and posts it to stock and containers', async () => {
  const { owner, subscription } = await createStop(server);

  await markDelivery(owner, subscription, { extraQty: 2 });

  expect(await fetchDeliveries(owner, today)).toMatchObject([
    { status: 'delivered', deliveredQty: 3, unitPricePaise: 6000, markedBy: owner.memberId },
  ]);
  expect(await getBalances(owner)).toEqual({ stockBalance: -3, bottleCount: 3 });
});

describe.each([
  { correction: { extraQty: 1 }, expected: { stockBalance: -2, bottleCount: 2 } },
  { correction: { extraQty: -0.5 }, expected: { stockBalance: -0.5, bottleCount: 1 } },
  { correction: { status: 'skipped' }, expected: { stockBalance: 0, bottleCount: 0 } },
  { correction: { status: 'pending' }, expected: { stockBalance: 0, bottleCount: 0 } },
] as const)('the correction $correction', ({ correction, expected }) => {
  it('posts the difference', async () => {
    const { owner, subscription } = await createStop(server);
    await markDelivery(owner, subscription);

    await markDelivery(owner, subscription, correction);

    expect(await getBalances(owner)).toEqual(expected);
  });

  it('gives the same balances in one batch with the mark', async () => {
    const { owner, subscription } = await createStop(server);

    await pushItems(owner, [
      { entity: 'delivery', payload: buildMark(owner, subscription) },
      { entity: 'delivery', payload: buildMark(owner, subscription, correction) },
    ]);

    expect(await getBalances(owner)).toEqual(expected);
  });
});

describe('conflicts', () => {
  const earlySkip = { status: 'skipped', markedAt: '2026-11-01T05:00:00+05:30' } as const;
  const lateMark = { status: 'delivered', markedAt: '2026-11-01T05:30:00+05:30' } as const;
  const lateBulkMark = { ...lateMark, markSource: 'bulk' } as const;
  const futureSkip = { status: 'skipped', markedAt: '2027-01-01T00:00:00Z' } as const;
  const extraAhead = { status: undefined, extraQty: 2 };

  it.each([
    ['the later mark wins when it arrives last', earlySkip, lateMark, 'applied', 1],
    ['the later mark wins when it arrives first', lateMark, earlySkip, 'superseded', 1],
    ['a skip wins over a bulk mark that arrives first', lateBulkMark, earlySkip, 'applied', 0],
    ['a skip wins over a bulk mark that arrives last', earlySkip, lateBulkMark, 'superseded', 0],
    [
      'a future markedAt is clamped, and the later arrival wins the tie',
      futureSkip,
      {},
      'applied',
      1,
    ],
    ['an extra entered ahead does not change a mark', lateMark, extraAhead, 'superseded', 1],
  ])('%s', async (_title, first, second, expectedStatus, deliveredQty) => {
    const { owner, subscription } = await createStop(server);
    await markDelivery(owner, subscription, first);

    const result = await pushItem(owner, 'delivery', buildMark(owner, subscription, second));

    expect(result.status).toBe(expectedStatus);
    expect(await fetchDeliveries(owner, today)).toMatchObject([{ deliveredQty }]);
  });
});

describe('on a date that was paused first', () => {
  async function markPausedStop() {
    const { owner, subscription, subscriptionId } = await createStop(server);
    await applyItem(owner, 'pause', { id: randomUUID(), subscriptionId, fromDate: today });
    await markDelivery(owner, subscription);
    return { owner, subscription };
  }

  it('accepts the quantity that the phone sent', async () => {
    const { owner } = await markPausedStop();

    expect(await fetchDeliveries(owner, today)).toMatchObject([{ deliveredQty: 1 }]);
  });

  it('syncs Undo as a cancelled line', async () => {
    const { owner, subscription } = await markPausedStop();

    await markDelivery(owner, subscription, { status: 'pending' });

    expect(await pullRows(owner, 'deliveries')).toMatchObject([
      { status: 'pending', expectedQty: 0 },
    ]);
  });
});

describe('prices', () => {
  it("copies the customer's price in force on the delivery's date", async () => {
    const { owner, subscription, productId, customerId } = await createStop(server);
    const key = { productId, customerId };
    await applyItem(owner, 'priceVersion', { ...key, effectiveFrom: today, pricePaise: 5800 });
    await applyItem(owner, 'priceVersion', {
      ...key,
      effectiveFrom: '2026-11-02',
      pricePaise: 7000,
    });
    server.clock.setDate('2026-11-02');

    await markDelivery(owner, subscription, { date: today });

    expect(await fetchDeliveries(owner, today)).toMatchObject([{ unitPricePaise: 5800 }]);
  });

  it('keeps the copied price through a price change and an edit', async () => {
    const { owner, subscription, productId } = await createStop(server);
    await markDelivery(owner, subscription);
    await applyItem(owner, 'product', { id: productId, pricePaise: 7000 });

    await markDelivery(owner, subscription, { extraQty: 1 });

    expect(await fetchDeliveries(owner, today)).toMatchObject([{ unitPricePaise: 6000 }]);
  });
});

describe('one-off orders', () => {
  it('stores two orders for one future day as two synced rows', async () => {
    const { owner, subscription } = await createStop(server);

    await applyItem(owner, 'delivery', buildOrder(owner, subscription, { date: '2026-11-22' }));
    await applyItem(owner, 'delivery', buildOrder(owner, subscription, { date: '2026-11-22' }));

    const order = { date: '2026-11-22', status: 'pending', subscriptionId: null, expectedQty: 1 };
    expect(await pullRows(owner, 'deliveries')).toMatchObject([order, order]);
  });

  it('refuses a new order for an inactive customer', async () => {
    const { owner, subscription, customerId } = await createStop(server);
    await applyItem(owner, 'customer', { id: customerId, active: false });

    const result = await pushItem(owner, 'delivery', buildOrder(owner, subscription));

    expect(result.error?.code).toBe('CUSTOMER_INACTIVE');
  });

  it('refuses the id of a subscription line that is not generated yet', async () => {
    const { owner, subscription } = await createStop(server);
    const id = getDeliveryId(subscription.id, '2026-11-02');

    const result = await pushItem(owner, 'delivery', buildOrder(owner, subscription, { id }));

    expect(result.error?.code).toBe('ID_CONFLICT');
  });

  it('refuses a mark that reuses the id of an order for another date in the same batch', async () => {
    const { owner, subscription } = await createStop(server);
    const id = randomUUID();

    const [, markResult] = await pushItems(owner, [
      { entity: 'delivery', payload: buildOrder(owner, subscription, { id, date: '2026-11-22' }) },
      { entity: 'delivery', payload: buildOrder(owner, subscription, { id, status: 'delivered' }) },
    ]);

    expect(markResult?.error?.code).toBe('NOT_FOUND');
  });

  it("does not overwrite another business's order with the same id", async () => {
    const [first, second] = [await createStop(server), await createStop(server)];
    const id = randomUUID();
    await applyItem(first.owner, 'delivery', buildOrder(first.owner, first.subscription, { id }));

    const order = buildOrder(second.owner, second.subscription, { id, status: 'delivered' });

    expect((await pushItem(second.owner, 'delivery', order)).error?.code).toBe('ID_CONFLICT');
    expect(await pullRows(first.owner, 'deliveries')).toMatchObject([{ status: 'pending' }]);
  });
});

it("refuses a line whose customerId is not its subscription's", async () => {
  const { owner, subscription } = await createStop(server);
  const { customerId } = (await createSubscribedCustomer(owner)).subscription;

  const mark = buildMark(owner, { ...subscription, customerId });

  expect((await pushItem(owner, 'delivery', mark)).error?.code).toBe('NOT_FOUND');
});

it("refuses a line with another business's productId", async () => {
  const { owner, subscription } = await createStop(server);
  const { productId } = await createStop(server);

  const mark = buildMark(owner, { ...subscription, productId });

  expect((await pushItem(owner, 'delivery', mark)).error?.code).toBe('NOT_FOUND');
});
