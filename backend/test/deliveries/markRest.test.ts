import { expect, it } from 'vitest';
import {
  createCustomer,
  createSubscribedCustomer,
  createSubscription,
  markDelivery,
} from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { fetchDeliveries } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { billRestOfMonth, createStop, getBalances, type TestStop } from '../support/stops.ts';

const server = setUpTestServer();
const month = '2026-11';

async function markRest(owner: TestStop['owner'], customerIds?: string[]): Promise<number> {
  const { body } = await owner.post('/deliveries/mark-rest', { month, customerIds }).expect(200);
  return body.markedStopCount;
}

it("fills the pending lines of ended days, and keeps marks and today's line", async () => {
  const { owner, subscription } = await createStop(server);
  await markDelivery(owner, subscription, { status: 'skipped' });
  server.clock.setDate('2026-11-03');

  await markRest(owner);

  expect(await fetchDeliveries(owner, '2026-11-01', '2026-11-03')).toMatchObject([
    { status: 'skipped' },
    { status: 'delivered', markSource: 'bulk', markedBy: owner.memberId, unitPricePaise: 6000 },
    { status: 'pending' },
  ]);
});

it("posts only that month's stock and containers, once when repeated", async () => {
  const { owner } = await createStop(server, { subscription: { startDate: '2026-10-30' } });
  server.clock.setDate('2026-12-03');

  expect([await markRest(owner), await markRest(owner)]).toEqual([30, 0]);
  expect(await getBalances(owner)).toEqual({ stockBalance: -30, bottleCount: 30 });
});

it('fills only the given customers', async () => {
  const { owner, customerId } = await createStop(server);
  await createSubscribedCustomer(owner);
  server.clock.setDate('2026-11-03');

  expect(await markRest(owner, [customerId])).toBe(2);
});

it('leaves a locked period unchanged', async () => {
  const { owner, subscription } = await createStop(server);
  await markDelivery(owner, subscription);
  server.clock.setDate('2026-11-04');
  await owner.post('/invoices/generate', { month }).expect(200);
  await owner.post('/invoices/finalize', { month }).expect(200);

  expect(await markRest(owner)).toBe(0);
});

it("refuses another business's customer", async () => {
  const { owner } = await createStop(server);
  const { customerId } = await createStop(server);

  const { body } = await owner.post('/deliveries/mark-rest', { month, customerIds: [customerId] });

  expect(body.code).toBe('NOT_FOUND');
});

it('gives equal lines the price of their own customer and date', async () => {
  const { owner, customerId, productId } = await createStop(server);
  const otherCustomer = await createCustomer(owner);
  await createSubscription(owner, { customerId: otherCustomer.id, productId });
  const ownPrice = { productId, customerId, effectiveFrom: '2026-11-02', pricePaise: 5500 };
  await applyItem(owner, 'priceVersion', ownPrice);
  server.clock.setDate('2026-11-04');

  expect(await billRestOfMonth(owner, month)).toEqual([17_000, 18_000]);
});
