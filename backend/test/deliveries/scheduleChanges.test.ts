import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { applyItem, pushItem } from '../support/outbox.ts';
import { billRestOfMonth, buildOrder, createStop } from '../support/stops.ts';
import { fetchDeliveries, fetchDeliveryDays, pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createUnmarkedStop, fetchDays } from './unmarkedStop.ts';

const server = setUpTestServer();

describe('subscriptions', () => {
  it('resizes pending lines from the date of a version', async () => {
    const { owner, subscriptionId } = await createUnmarkedStop(server);

    await applyItem(owner, 'subscriptionVersion', {
      subscriptionId,
      quantity: 2,
      effectiveFrom: '2026-11-04',
    });

    const lines = await fetchDeliveries(owner, '2026-11-03', '2026-11-05');
    expect(lines.map((line) => line.expectedQty)).toEqual([1, 2, 2]);
  });

  it.each([
    ['2026-11-02', [1, 2]],
    ['2026-10-31', []],
    [null, [1, 2, 3, 4, 5]],
  ])('moving the endDate from the 3rd to %s leaves the days %o', async (endDate, expectedDays) => {
    const { owner, subscriptionId } = await createUnmarkedStop(server, {
      subscription: { endDate: '2026-11-03' },
    });

    await applyItem(owner, 'subscription', { id: subscriptionId, endDate });

    expect(await fetchDays(owner)).toEqual(expectedDays);
  });

  it('follows changed custom dates', async () => {
    const { owner, subscriptionId: id } = await createUnmarkedStop(server, {
      subscription: { pattern: 'custom', customDates: ['2026-11-01', '2026-11-02'] },
    });

    await applyItem(owner, 'subscription', { id, customDates: ['2026-11-01', '2026-11-04'] });

    expect(await fetchDays(owner)).toEqual([1, 4]);
  });

  it.each([
    { customerId: randomUUID() },
    { endDate: '2026-10-30' },
    { pattern: 'weekdays' },
  ] as const)('refuses the change %o', async (change) => {
    const { owner, subscriptionId } = await createStop(server);

    const result = await pushItem(owner, 'subscription', { id: subscriptionId, ...change });

    expect(result.error?.code).toBe('VALIDATION_FAILED');
  });

  it.each([
    [{ startDate: '2026-11-03' }, [3, 4, 5]],
    [{ pattern: 'alternate' }, [1, 3, 5]],
  ] as const)(
    'correcting the starting terms by %o leaves the days %o',
    async (change, expectedDays) => {
      const { owner, subscriptionId } = await createUnmarkedStop(server);

      await applyItem(owner, 'subscription', { id: subscriptionId, ...change });

      expect(await fetchDays(owner)).toEqual(expectedDays);
    },
  );
});

describe('backdating', () => {
  it('creates every line of a start 120 days ago', async () => {
    const { owner } = await createStop(server, { subscription: { startDate: '2026-07-04' } });

    expect(await fetchDeliveryDays(owner, '2026-01-01', '2026-07-05')).toEqual([4, 5]);
  });

  it('creates the lines of a start 121 days ago from the 1st of last month', async () => {
    const { owner } = await createStop(server, { subscription: { startDate: '2026-07-03' } });

    expect(await fetchDeliveryDays(owner, '2026-01-01', '2026-10-02')).toEqual([1, 2]);
  });

  it('applies a pause that syncs 150 days late', async () => {
    const { owner, subscriptionId } = await createStop(server);
    server.clock.setDate('2027-03-31');

    await applyItem(owner, 'pause', { id: randomUUID(), subscriptionId, fromDate: '2026-11-02' });

    expect(await fetchDeliveryDays(owner, '2026-11-01', '2027-03-31')).toEqual([1]);
  });

  it('refuses a pause from before the 120 days and a year in an outbox', async () => {
    const { owner, subscriptionId } = await createStop(server);

    const result = await pushItem(owner, 'pause', {
      id: randomUUID(),
      subscriptionId,
      fromDate: '2025-07-03',
    });

    expect(result.error).toMatchObject({
      code: 'DATE_TOO_OLD',
      details: { earliestDate: '2025-07-04' },
    });
  });

  it('ends a pause that began more than 120 days ago', async () => {
    const { owner, subscriptionId } = await createStop(server);
    const id = randomUUID();
    await applyItem(owner, 'pause', { id, subscriptionId, fromDate: '2026-07-04' });
    server.clock.setDate('2026-11-05');

    await applyItem(owner, 'pause', { id, toDate: '2026-11-03' });

    expect(await fetchDays(owner)).toEqual([4, 5]);
  });

  it('bills 21 assumed days of March when a pause from the 22nd arrives on 1 May', async () => {
    server.clock.setDate('2027-03-01');
    const { owner, subscriptionId } = await createStop(server, {
      route: { assumeDelivered: true },
    });
    server.clock.setDate('2027-05-01');

    await applyItem(owner, 'pause', { id: randomUUID(), subscriptionId, fromDate: '2027-03-22' });

    expect(await billRestOfMonth(owner, '2027-03')).toEqual([126_000]);
  });
});

describe.each([
  { entity: 'customer', idKey: 'customerId', code: 'CUSTOMER_INACTIVE' },
  { entity: 'product', idKey: 'productId', code: 'PRODUCT_INACTIVE' },
] as const)('deactivating a $entity', ({ entity, idKey, code }) => {
  async function createDeactivatedStop() {
    const stop = await createUnmarkedStop(server);
    const { owner, subscription } = stop;
    await applyItem(owner, 'delivery', buildOrder(owner, subscription, { date: '2026-11-20' }));
    await applyItem(owner, entity, { id: stop[idKey], active: false, actionDate: '2026-11-04' });
    return stop;
  }

  it('ends subscriptions and cancels orders from actionDate', async () => {
    const { owner } = await createDeactivatedStop();

    expect(await pullRows(owner, 'subscriptions')).toMatchObject([{ endDate: '2026-11-03' }]);
    expect(await fetchDays(owner)).toEqual([1, 2, 3]);
  });

  it('refuses a new subscription', async () => {
    const { owner, subscription } = await createDeactivatedStop();

    const result = await pushItem(owner, 'subscription', { ...subscription, id: randomUUID() });

    expect(result.error?.code).toBe(code);
  });

  it('refuses to extend an ended subscription', async () => {
    const { owner, subscriptionId } = await createDeactivatedStop();

    const result = await pushItem(owner, 'subscription', { id: subscriptionId, endDate: null });

    expect(result.error?.code).toBe(code);
  });
});

it('withdraws an assumed order when a deactivation from before its day syncs late', async () => {
  const stop = await createStop(server, { route: { assumeDelivered: true } });
  const { owner, subscription, customerId } = stop;
  await applyItem(owner, 'delivery', buildOrder(owner, subscription, { date: '2026-11-02' }));
  server.clock.setDate('2026-11-04');

  await applyItem(owner, 'customer', { id: customerId, active: false, actionDate: '2026-11-01' });

  expect(await fetchDeliveryDays(owner, '2026-11-01', '2026-11-04')).toEqual([]);
});
