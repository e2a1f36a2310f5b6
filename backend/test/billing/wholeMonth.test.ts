// A whole month without a change is billed without reading any dates. These have one change each.
import { expect, it } from 'vitest';
import { billMonth, createAccount } from '../support/billing.ts';
import { createProduct, markDeliveries, markDelivery } from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { billLines, createReader } from './monthlyReader.ts';

const server = setUpTestServer();

const saveVersion = ({ owner, subscription }, fields) =>
  applyItem(owner, 'subscriptionVersion', { subscriptionId: subscription.id, ...fields });
const saveDates = ({ owner, subscription }, dates) =>
  applyItem(owner, 'subscription', { id: subscription.id, ...dates });
const saveGstRate = ({ owner, product }, gstEffectiveFrom) =>
  applyItem(owner, 'product', { id: product.id, gstRatePercent: 5, gstEffectiveFrom });

async function repriceReplacement(reader, effectiveFrom) {
  const { id: productId } = await createProduct(reader.owner, { name: 'Lokmat' });
  await saveVersion(reader, { effectiveFrom: '2026-11-01', productId });
  await reader.savePrice({ productId, monthlyPricePaise: 15_000 });
  await reader.savePrice({ productId, effectiveFrom, monthlyPricePaise: 18_000 });
}

const NEW_RATE = { effectiveFrom: '2026-11-30', monthlyPricePaise: 21_000 };

it.each([
  ['a start on the 2nd', [29], (reader) => saveDates(reader, { startDate: '2026-11-02' })],
  ['an end on the 29th', [29], (reader) => saveDates(reader, { endDate: '2026-11-29' })],
  ['a pause of the 1st', [29], (reader) => reader.addPause('2026-11-01', '2026-11-01')],
  ['a pause from the 30th', [29], (reader) => reader.addPause('2026-11-30', null)],
  [
    'a new quantity',
    [1, 29],
    (reader) => saveVersion(reader, { effectiveFrom: '2026-11-02', quantity: 2 }),
  ],
  ['a new list rate', [29, 1], (reader) => reader.savePrice(NEW_RATE)],
  ['a new own rate', [29, 1], (reader) => reader.saveOwnPrice(NEW_RATE)],
  ['a new GST rate', [29, 1], (reader) => saveGstRate(reader, '2026-11-30')],
  [
    "a replacement product's new rate",
    [29, 1],
    (reader) => repriceReplacement(reader, '2026-11-30'),
  ],
])(
  'after %s, bills a monthly rate for %j days',
  async (_change, expectedDayCounts, applyChange) => {
    const reader = await createReader(server);
    await applyChange(reader);

    const lines = await billLines(reader.owner);

    expect(lines.map(([dayCount]) => dayCount)).toEqual(expectedDayCounts);
  },
);

it("orders a product's lines by their first date, not by price", async () => {
  const { owner, product, subscription } = await createAccount(server);
  await applyItem(owner, 'priceVersion', {
    productId: product.id,
    effectiveFrom: '2026-11-21',
    pricePaise: 5500,
  });
  server.clock.setDate('2026-12-01');
  await markDeliveries(owner, subscription, '2026-11-01', '2026-11-30');

  expect((await billMonth(owner)).lines).toMatchObject([
    { qty: 20, pricePaise: 6000 },
    { qty: 10, pricePaise: 5500 },
  ]);
});

it('charges each of two equal extras under a monthly rate, and ignores a short delivery', async () => {
  const { owner, subscription } = await createReader(server, { subscription: { quantity: 2 } });
  await markDelivery(owner, subscription, { date: '2026-11-03', extraQty: 1 });
  await markDelivery(owner, subscription, { date: '2026-11-04', extraQty: 1 });
  await markDelivery(owner, subscription, { date: '2026-11-05', extraQty: -1 });

  expect(await billLines(owner)).toEqual([
    [30, 39_800],
    [undefined, 1400],
  ]);
});
