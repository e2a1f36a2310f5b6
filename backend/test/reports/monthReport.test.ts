import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createMember, createOwner } from '../support/accounts.ts';
import { adjustDelivery, billMonth, reversePayment, voidInvoice } from '../support/billing.ts';
import {
  createCustomer,
  createRoute,
  createSubscribedCustomer,
  createSubscription,
  markDeliveries,
  markDelivery,
  recordPayment,
} from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { getReport, sumLedgers } from './readers.ts';

const server = setUpTestServer();

/**
 * On 1 December, with November unbilled: 3 × 0.25 L at ₹60.50 (₹45.38 after rounding) with a ₹10
 * delivery charge on Route A, and 2 papers at ₹5 without a route.
 */
async function createNovemberSales() {
  const owner = await createOwner(server);
  const route = await createRoute(owner);
  const milk = await createSubscribedCustomer(owner, {
    product: { pricePaise: 6050 },
    customer: { routeId: route.id, monthlyChargePaise: 1000 },
    subscription: { quantity: 0.25, endDate: '2026-11-03' },
  });
  const paper = await createSubscribedCustomer(owner, {
    product: { name: 'Lokmat', unit: 'piece', pricePaise: 500 },
    subscription: { startDate: '2026-11-29' },
  });
  server.clock.setDate('2026-12-01');
  await markDeliveries(owner, milk.subscription, '2026-11-01', '2026-11-03');
  await markDeliveries(owner, paper.subscription, '2026-11-29', '2026-12-01');
  return { owner, milk, paper };
}

describe('sales', () => {
  it('are split by day, product and route, and each split adds up to the total', async () => {
    const { owner } = await createNovemberSales();

    const { sales } = await getReport(owner);

    expect(sales).toMatchObject({
      totalPaise: 5538,
      byProduct: [
        { name: 'Cow milk', quantity: 0.75, amountPaise: 4538 },
        { name: 'Lokmat', quantity: 2, amountPaise: 1000 },
      ],
      byRoute: [
        { name: 'Route A', amountPaise: 4538 },
        { name: null, amountPaise: 1000 },
      ],
    });
    expect(sales.byDay.map((day) => day.amountPaise)).toEqual([
      1513,
      1512,
      1513,
      ...Array(25).fill(0),
      500,
      500,
    ]);
  });

  it('show as not yet billed exactly what finalizing then posts to the ledger', async () => {
    const { owner } = await createNovemberSales();
    const before = await getReport(owner);

    await billMonth(owner, '2026-11');

    expect(before.sales).toMatchObject({
      deliveryChargePaise: 1000,
      billedPaise: 0,
      unbilledPaise: 6538,
    });
    expect(await sumLedgers(owner, 'invoice')).toBe(6538);
    expect((await getReport(owner)).sales).toEqual({
      ...before.sales,
      billedPaise: 6538,
      unbilledPaise: 0,
    });
  });

  it("include this morning's delivery while the evening's is pending", async () => {
    const owner = await createOwner(server);
    const { customer, product, subscription } = await createSubscribedCustomer(owner);
    await createSubscription(owner, {
      customerId: customer.id,
      productId: product.id,
      shift: 'evening',
    });

    await markDelivery(owner, subscription);

    expect((await getReport(owner)).sales).toMatchObject({ totalPaise: 6000, unbilledPaise: 6000 });
  });

  it('return to not yet billed when an invoice is voided', async () => {
    const { owner, paper } = await createNovemberSales();
    await billMonth(owner, '2026-11');
    const [invoice] = (await owner.get('/invoices', { customerId: paper.customer.id })).body.items;

    await voidInvoice(owner, invoice.id);

    expect((await getReport(owner)).sales).toMatchObject({
      totalPaise: 5538,
      billedPaise: 5538,
      unbilledPaise: 1000,
    });
    expect(await sumLedgers(owner, 'invoice')).toBe(5538);
  });

  it('include an adjustment to a billed delivery on its day', async () => {
    const { owner, paper } = await createNovemberSales();
    await billMonth(owner, '2026-11');

    await adjustDelivery(owner, paper.subscription, '2026-11-30', 0);

    const { sales } = await getReport(owner);
    expect(sales).toMatchObject({ totalPaise: 5038, billedPaise: 6538, correctionPaise: -500 });
    expect(sales.byDay.at(-1)).toEqual({ date: '2026-11-30', amountPaise: 0 });
    expect(await sumLedgers(owner, 'adjustment')).toBe(-500);
  });
});

it('splits collections by mode and member, without reversed payments', async () => {
  const owner = await createOwner(server);
  const manager = await createMember(owner, { role: 'manager' });
  const { id: customerId } = await createCustomer(owner);
  await recordPayment(owner, { customerId, amountPaise: 50_000, mode: 'upi' });
  await recordPayment(owner, { customerId, amountPaise: 10_000 });
  await recordPayment(manager, { customerId, amountPaise: 20_000 });
  const mistake = await recordPayment(manager, { customerId, amountPaise: 999_000 });
  await reversePayment(owner, mistake.id);

  expect((await getReport(owner)).collections).toMatchObject({
    totalPaise: 80_000,
    byMode: [
      { mode: 'upi', amountPaise: 50_000 },
      { mode: 'cash', amountPaise: 30_000 },
    ],
    byMember: [
      { id: owner.memberId, amountPaise: 60_000 },
      { id: manager.memberId, amountPaise: 20_000 },
    ],
  });
  expect(await sumLedgers(owner, 'payment')).toBe(-80_000);
});

it("opens each month with the previous month's closing balance", async () => {
  const { owner, milk } = await createNovemberSales();
  await createCustomer(owner, { openingBalancePaise: 20_000, actionDate: '2026-11-01' });
  await recordPayment(owner, {
    customerId: milk.customer.id,
    amountPaise: 3000,
    date: '2026-11-30',
  });
  await recordPayment(owner, { customerId: milk.customer.id, amountPaise: 500 });
  await billMonth(owner, '2026-11');

  expect((await getReport(owner, '2026-11')).ledger).toEqual({
    openingPaise: 0,
    invoicedPaise: 0,
    adjustedPaise: 20_000,
    roundOffPaise: 0,
    collectedPaise: 3000,
    closingPaise: 17_000,
  });
  expect((await getReport(owner, '2026-12')).ledger).toEqual({
    openingPaise: 17_000,
    invoicedPaise: 6538,
    adjustedPaise: 0,
    roundOffPaise: 0,
    collectedPaise: 500,
    closingPaise: 23_038,
  });
  expect(await sumLedgers(owner)).toBe(23_038);
});

it("counts the containers held at the month's end, and the month's movements", async () => {
  const owner = await createOwner(server);
  const { customer, subscription } = await createSubscribedCustomer(owner, {
    product: { returnableType: 'can' },
    subscription: { quantity: 9 },
  });
  await markDelivery(owner, subscription);
  await applyItem(owner, 'returnableTxn', {
    id: randomUUID(),
    customerId: customer.id,
    type: 'can',
    returned: 5,
    lost: 1,
    date: '2026-11-01',
  });
  server.clock.setDate('2026-12-01');
  await markDelivery(owner, subscription);

  expect((await getReport(owner)).containers).toEqual([
    { type: 'can', heldCount: 3, issued: 9, returned: 5, lost: 1 },
  ]);
});

it("shows none of another business's figures", async () => {
  const other = await createNovemberSales();
  await billMonth(other.owner, '2026-11');
  await recordPayment(other.owner, {
    customerId: other.milk.customer.id,
    amountPaise: 100,
    date: '2026-11-30',
  });

  expect(await getReport(await createOwner(server))).toMatchObject({
    sales: { totalPaise: 0, billedPaise: 0, byProduct: [], byRoute: [] },
    collections: { totalPaise: 0, byMember: [] },
    ledger: { openingPaise: 0, closingPaise: 0 },
    dues: { totalPaise: 0 },
    containers: [],
  });
});

it.each(['view_billing', 'view_all_routes'] as const)(
  'refuses a member who has only %s',
  async (flag) => {
    const member = await createMember(await createOwner(server), { role: 'staff', perms: [flag] });

    expect((await member.get('/reports/month', { month: '2026-11' })).status).toBe(403);
  },
);
