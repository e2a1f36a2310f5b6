import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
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

it("moves a customer's own price with a list price rise", async () => {
  const stop = await createStop(server);
  const { owner, productId, customerId } = stop;
  await applyItem(owner, 'priceVersion', {
    productId,
    customerId,
    effectiveFrom: '2026-11-01',
    pricePaise: 5800,
  });

  await applyItem(owner, 'priceVersion', {
    productId,
    effectiveFrom: '2026-11-03',
    pricePaise: 6200,
    movesCustomerPrices: true,
  });

  expect(await deliverThreeDays(stop)).toEqual([5800, 5800, 6000]);
});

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
