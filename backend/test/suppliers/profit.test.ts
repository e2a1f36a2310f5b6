import { describe, expect, it } from 'vitest';
import { getReport } from '../reports/readers.ts';
import { closeRound, createRound } from '../settlements/rounds.ts';
import { adjustBalance, adjustDelivery, billMonth } from '../support/billing.ts';
import {
  createCustomer,
  createProduct,
  createRoute,
  createSubscription,
  markDelivery,
} from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { downloadRows } from '../support/spreadsheets.ts';
import { setUpTestServer } from '../support/testServer.ts';
import {
  adjustStock,
  buildPurchase,
  createDairy,
  createWorkedMonth,
  deliverDaily,
  type Dairy,
} from './dairy.ts';

const server = setUpTestServer();

async function getProfit({ owner }: Dairy) {
  return (await getReport(owner)).profit;
}

describe('the worked month', () => {
  it('makes ₹12,460', async () => {
    expect(await getProfit(await createWorkedMonth(server))).toMatchObject({
      profitPaise: 1_246_000,
      salesPaise: 18_000_000,
      costPaise: 15_600_000,
      wastedPaise: 104_000,
      expensesPaise: 1_050_000,
      byProduct: [{ name: 'Cow milk', marginPaise: 2_400_000 }],
      byRoute: [
        { name: 'Route A', marginPaise: 1_440_000 },
        { name: 'Route B', marginPaise: 960_000 },
      ],
    });
  });

  it('has the same profit in the export', async () => {
    const { owner } = await createWorkedMonth(server);

    const rows = await downloadRows(owner, '/exports/profit');

    expect(
      rows.filter((row) => row.Amount).map((row) => [row.Name ?? row.Item, row.Amount]),
    ).toEqual([
      ['Sales', 180_000],
      ['Cost of goods', -156_000],
      ['Wasted', -1040],
      ['Salary', -9000],
      ['Fuel', -1500],
      ['Profit', 12_460],
    ]);
  });

  it('has the same profit in the 12-month trend, after it is billed', async () => {
    const { owner } = await createWorkedMonth(server);
    server.clock.setDate('2026-12-01');
    await billMonth(owner);

    const { body } = await owner.get('/reports/profit-trend', { month: '2026-12' });

    expect(body.items).toHaveLength(12);
    expect(body.items.slice(-3)).toEqual([
      { month: '2026-10', profitPaise: 0 },
      { month: '2026-11', profitPaise: 1_246_000 },
      { month: '2026-12', profitPaise: 0 },
    ]);
  });
});

it('costs each delivery on its date, and the first cost also covers earlier dates', async () => {
  const dairy = await createDairy(server, { product: { costEffectiveFrom: '2026-11-02' } });
  await deliverDaily(dairy, { toDate: '2026-11-03' });

  await applyItem(dairy.owner, 'product', { id: dairy.productId, costPaise: 5500 });

  expect(await getProfit(dairy)).toMatchObject({ costPaise: 15_900, profitPaise: 2100 });
  expect(await downloadRows(dairy.owner, '/exports/costs')).toMatchObject([
    { Cost: 52 },
    { Cost: 55 },
  ]);
});

it('names a product without a cost, and leaves its sales out of the profit and its route', async () => {
  const dairy = await createDairy(server);
  const { owner } = dairy;
  const { customerId } = await deliverDaily(dairy);
  const paper = await createProduct(owner, { name: 'Lokmat', pricePaise: 500 });
  await markDelivery(owner, await createSubscription(owner, { customerId, productId: paper.id }));

  expect(await getProfit(dairy)).toMatchObject({
    profitPaise: 800,
    byRoute: [{ salesPaise: 6000, marginPaise: 800 }],
    uncostedProducts: [{ name: 'Lokmat', salesPaise: 500 }],
  });
});

it.each([
  { gstin: '27AAPFU0939F1ZV', salesPaise: 10_000, costPaise: 8000, chargesPaise: 2000 },
  { gstin: null, salesPaise: 10_500, costPaise: 8400, chargesPaise: 2100 },
])(
  'counts sales of $salesPaise at 5% GST with the GSTIN $gstin',
  async ({ gstin, ...expected }) => {
    const product = { pricePaise: 10_500, costPaise: 8400, gstRatePercent: 5 };
    const dairy = await createDairy(server, { business: { gstin }, product });
    const { customerId } = await deliverDaily(dairy);
    await applyItem(dairy.owner, 'customer', { id: customerId, monthlyChargePaise: 2100 });
    await adjustStock(dairy, -1);

    const { salesPaise, costPaise } = expected;
    expect(await getProfit(dairy)).toMatchObject({
      ...expected,
      wastedPaise: costPaise,
      byRoute: [{ salesPaise, costPaise }],
    });
  },
);

it('follows a delivery that is corrected after its bill', async () => {
  const dairy = await createDairy(server);
  const subscription = await deliverDaily(dairy, { toDate: '2026-11-02' });
  await billMonth(dairy.owner);

  await adjustDelivery(dairy.owner, subscription, '2026-11-01', 0);

  expect(await getProfit(dairy)).toMatchObject({
    costPaise: 5200,
    waivedPaise: 0,
    profitPaise: 800,
  });
});

it('counts a monthly rate on days without a delivery, at no cost', async () => {
  const dairy = await createDairy(server);
  const { owner, productId } = dairy;
  await applyItem(owner, 'priceVersion', {
    productId,
    effectiveFrom: '2026-11-01',
    pricePaise: 700,
    monthlyPricePaise: 19_900,
  });
  await createSubscription(owner, { customerId: (await createCustomer(owner)).id, productId });
  server.clock.setDate('2026-12-01');

  expect(await getProfit(dairy)).toMatchObject({
    profitPaise: 19_900,
    byRoute: [{ marginPaise: 19_900 }],
    uncostedProducts: [],
  });
});

it('subtracts an amount waived', async () => {
  const dairy = await createDairy(server);
  const { customerId } = await deliverDaily(dairy);

  await adjustBalance(dairy.owner, customerId, -300);

  expect(await getProfit(dairy)).toMatchObject({ waivedPaise: 300, profitPaise: 500 });
});

it("gives each route the margin of a customer's days on it", async () => {
  const dairy = await createDairy(server);
  const { owner } = dairy;
  const subscription = await deliverDaily(dairy, { toDate: '2026-11-02' });
  const route = await createRoute(owner, { name: 'Route B' });
  server.clock.setDate('2026-11-03');
  await applyItem(owner, 'customer', { id: subscription.customerId, routeId: route.id });
  await markDelivery(owner, subscription);

  expect((await getProfit(dairy))?.byRoute).toMatchObject([
    { name: 'Route A', marginPaise: 1600 },
    { name: 'Route B', marginPaise: 800 },
  ]);
});

it.each([true, false])(
  "counts a round's 2 damaged and 1 short once, with tracksStock %s",
  async (tracksStock) => {
    const round = await createRound(server, { product: { costPaise: 5200, tracksStock } });
    await markDelivery(round.staff, round.subscription);

    await closeRound(round, { line: { returnedQty: 2, damagedQty: 2 } });

    expect((await getReport(round.owner)).profit).toMatchObject({
      wastedPaise: 10_400,
      shortPaise: 5200,
    });
  },
);

describe('waste', () => {
  it('does not include a return to the supplier', async () => {
    const dairy = await createDairy(server);

    await applyItem(dairy.owner, 'purchase', buildPurchase(dairy, 4, { type: 'return' }));

    expect(await getProfit(dairy)).toMatchObject({ wastedPaise: 0, profitPaise: 0 });
  });

  it('is not reduced by a positive adjustment', async () => {
    const dairy = await createDairy(server);
    await adjustStock(dairy, -2);

    await adjustStock(dairy, 50);

    expect(await getProfit(dairy)).toMatchObject({ wastedPaise: 10_400, profitPaise: -10_400 });
  });

  it.each([-2, 2])('is 0 after an adjustment of %d is reversed', async (qty) => {
    const dairy = await createDairy(server);
    const movementId = await adjustStock(dairy, qty);

    await applyItem(dairy.owner, 'stockReversal', { movementId });

    expect(await getProfit(dairy)).toMatchObject({ wastedPaise: 0 });
  });
});
