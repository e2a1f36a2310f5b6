import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createStop, type TestStop } from '../support/stops.ts';
import { createOwner } from '../support/accounts.ts';
import { markDeliveries } from '../support/factories.ts';
import { applyItem, pushItem } from '../support/outbox.ts';
import { fetchDeliveries } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

/** Delivers from Sunday the 1st through Tuesday the 3rd, and returns the copied prices. */
async function deliverThreeDays({ owner, subscription }: TestStop) {
  server.clock.setDate('2026-11-03');
  await markDeliveries(owner, subscription, '2026-11-01', '2026-11-03');
  const lines = await fetchDeliveries(owner, '2026-11-01', '2026-11-03');
  return lines.map((line) => line.unitPricePaise);
}

/** Saves each price in turn, as a list price from the 1st unless it says otherwise. */
async function savePrices({ owner, productId }: TestStop, ...prices: object[]) {
  for (const price of prices) {
    await applyItem(owner, 'priceVersion', { productId, effectiveFrom: '2026-11-01', ...price });
  }
}

it("starts a product's new price on its actionDate", async () => {
  const stop = await createStop(server);
  server.clock.setDate('2026-11-03');

  await applyItem(stop.owner, 'product', {
    id: stop.productId,
    pricePaise: 6200,
    actionDate: '2026-11-02',
  });

  expect(await deliverThreeDays(stop)).toEqual([6000, 6200, 6200]);
});

describe('an own price of ₹55, with a list price of ₹60 that rises on the 3rd', () => {
  const RISE = { effectiveFrom: '2026-11-03', pricePaise: 6200, movesCustomerPrices: true };

  async function createOwnPriceStop(ownPrice = {}) {
    const stop = await createStop(server);
    await savePrices(stop, { customerId: stop.customerId, pricePaise: 5500, ...ownPrice });
    return stop;
  }

  it.each([
    ['moves with the rise', [RISE], 5700],
    ['stays without movesCustomerPrices', [{ ...RISE, movesCustomerPrices: false }], 5500],
    ['moves once when the rise is saved twice', [RISE, RISE], 5700],
    [
      'moves when the saved rise is edited to say so',
      [{ ...RISE, movesCustomerPrices: false }, RISE],
      5700,
    ],
    ['returns when the rise is deleted', [RISE, { ...RISE, isDeleted: true }], 5500],
    [
      'keeps nothing of a mistyped rise',
      [{ ...RISE, pricePaise: 62_000 }, { ...RISE, isDeleted: true }, RISE],
      5700,
    ],
  ])('%s', async (_, prices, expected) => {
    const stop = await createOwnPriceStop();

    await savePrices(stop, ...prices);

    expect(await deliverThreeDays(stop)).toEqual([5500, 5500, expected]);
  });

  it.each([
    ['before', [0, 1]],
    ['after', [1, 0]],
  ])('does not return if it is ended %s the rise is entered', async (_, order) => {
    const stop = await createOwnPriceStop();
    const prices = [{ customerId: stop.customerId, effectiveFrom: '2026-11-02' }, RISE];
    server.clock.setDate('2026-11-02');

    await savePrices(stop, ...order.flatMap((index) => prices[index] ?? []));

    expect(await deliverThreeDays(stop)).toEqual([5500, 6000, 6200]);
  });

  it('does not return after a rise from a phone whose clock is ahead', async () => {
    const stop = await createOwnPriceStop();

    await savePrices(
      stop,
      { ...RISE, enteredAt: '2026-11-20T06:00:00Z' },
      { customerId: stop.customerId, effectiveFrom: '2026-11-02' },
    );

    expect(await deliverThreeDays(stop)).toEqual([5500, 6000, 6200]);
  });

  it('moves each of its weekday prices by the same amount', async () => {
    const stop = await createOwnPriceStop({
      weekdayPricesPaise: [5000, 5500, 5800, 5500, 5500, 5500, 5500],
    });

    await savePrices(stop, RISE);

    expect(await deliverThreeDays(stop)).toEqual([5000, 5500, 6000]);
  });
});

it.each([
  [true, 7000],
  [false, 6400],
])(
  'with carriesWeekdayPrices %s, a new Tuesday price is %i after a planned rise',
  async (carriesWeekdayPrices, expected) => {
    const stop = await createStop(server);
    await savePrices(stop, { effectiveFrom: '2026-11-02', pricePaise: 6400 });

    await savePrices(stop, {
      pricePaise: 6000,
      weekdayPricesPaise: [6000, 6000, 7000, 6000, 6000, 6000, 6000],
      carriesWeekdayPrices,
    });

    expect(await deliverThreeDays(stop)).toEqual([6000, 6400, expected]);
  },
);

it('stores a price per weekday', async () => {
  const stop = await createStop(server);

  await applyItem(stop.owner, 'priceVersion', {
    productId: stop.productId,
    effectiveFrom: '2026-11-01',
    pricePaise: 450,
    weekdayPricesPaise: [500, 450, 450, 450, 450, 500, 500],
  });

  expect(await deliverThreeDays(stop)).toEqual([500, 450, 450]);
});

it("refuses to delete a product's last list price", async () => {
  const { owner, productId } = await createStop(server);

  const result = await pushItem(owner, 'priceVersion', {
    productId,
    effectiveFrom: '2026-11-01',
    isDeleted: true,
  });

  expect(result.error?.code).toBe('PRICE_REQUIRED');
});

it('refuses a new product without a price', async () => {
  const owner = await createOwner(server);

  const result = await pushItem(owner, 'product', { id: randomUUID(), name: 'Curd', unit: 'kg' });

  expect(result.error?.details).toMatchObject({ issues: [{ path: 'pricePaise' }] });
});
