import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { calculateTaxBreakdowns } from '../../src/domain/gst.ts';
import { createOwner } from '../support/accounts.ts';
import {
  billMonth,
  createAccount,
  getBalancePaise,
  listInvoices,
  NOVEMBER,
  pullAccountRows,
  reversePayment,
} from '../support/billing.ts';
import {
  createCustomer,
  createProduct,
  createRoute,
  createSubscription,
  markDeliveries,
  markDelivery,
  recordPayment,
} from '../support/factories.ts';
import { applyItem, applyItems } from '../support/outbox.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { deliverOrder } from './factories.ts';

const server = setUpTestServer();

describe('a milk round', () => {
  async function createMilkAccount() {
    const {
      owner,
      customer,
      product,
      subscription: morning,
    } = await createAccount(server, {
      product: { pricePaise: 7000, quantityStep: 0.25 },
      customer: { openingBalancePaise: 150_000 },
    });
    const ids = { customerId: customer.id, productId: product.id };
    const evening = await createSubscription(owner, { ...ids, quantity: 0.5, shift: 'evening' });
    await applyItem(owner, 'priceVersion', {
      ...ids,
      effectiveFrom: '2026-11-01',
      pricePaise: 6800,
    });
    const pouch = await createProduct(owner, {
      name: 'Pouch',
      unit: 'ml',
      packSize: 500,
      pricePaise: 2900,
    });
    return { owner, ...ids, morning, evening, pouch };
  }

  async function runMilkMonth() {
    const { owner, customerId, productId, morning, evening, pouch } = await createMilkAccount();
    const markRounds = async (fromDate: string, toDate: string) => {
      server.clock.setDate(toDate, '20:00');
      await markDeliveries(owner, morning, fromDate, toDate);
      await markDeliveries(owner, evening, fromDate, toDate);
    };

    await markRounds('2026-11-01', '2026-11-05');
    await reversePayment(
      owner,
      (await recordPayment(owner, { customerId, amountPaise: 1_000_000 })).id,
    );
    await recordPayment(owner, { customerId, amountPaise: 100_000 });

    await markRounds('2026-11-06', '2026-11-09');
    await markDelivery(owner, morning, { date: '2026-11-08', extraQty: 0.25 });

    server.clock.setDate('2026-11-10', '05:00');
    for (const { id: subscriptionId } of [morning, evening]) {
      await applyItem(owner, 'pause', {
        id: randomUUID(),
        subscriptionId,
        fromDate: '2026-11-10',
        toDate: '2026-11-12',
      });
    }
    await markRounds('2026-11-13', '2026-11-13');

    server.clock.setDate('2026-11-15');
    await applyItem(owner, 'priceVersion', {
      productId,
      effectiveFrom: '2026-11-16',
      pricePaise: 7200,
      movesCustomerPrices: true,
    });
    await markRounds('2026-11-16', '2026-11-17');
    await owner.post('/deliveries/mark-rest', { month: NOVEMBER }).expect(200);

    await markRounds('2026-11-18', '2026-11-22');
    await markDelivery(owner, morning, { date: '2026-11-20', extraQty: -0.5 });
    await deliverOrder(owner, { customerId, productId: pouch.id, date: '2026-11-22', quantity: 2 });

    await markRounds('2026-11-23', '2026-11-30');
    server.clock.setDate('2026-12-01');
    return { owner, customerId };
  }

  it('bills ₹2,839 on a previous due of ₹500', async () => {
    const { owner, customerId } = await runMilkMonth();

    expect(await billMonth(owner)).toMatchObject({
      lines: [
        { qty: 18.25, pricePaise: 6800, amountPaise: 124_100 },
        { qty: 22, pricePaise: 7000, amountPaise: 154_000 },
        { qty: 2, pricePaise: 2900, amountPaise: 5800 },
      ],
      subtotalPaise: 283_900,
      previousDuePaise: 50_000,
      totalPaise: 333_900,
    });
    expect(await getBalancePaise(owner, customerId)).toBe(333_900);
  });
});

describe('a water supplier', () => {
  async function createWaterAccount(overrides: Parameters<typeof createCustomer>[1]) {
    const owner = await createOwner(server, { gstin: '27AAPFU0939F1ZV' });
    const can = await createProduct(owner, {
      name: 'Water can',
      packSize: 20,
      pricePaise: 3500,
      gstRatePercent: 5,
      returnableType: 'can',
    });
    const { id: customerId } = await createCustomer(owner, overrides);
    const exchangeCans = async (date: string, quantity: number, returned: number) => {
      server.clock.setDate(date);
      await deliverOrder(owner, { customerId, productId: can.id, date, quantity });
      await applyItem(owner, 'returnableTxn', {
        id: randomUUID(),
        customerId,
        type: 'can',
        returned,
        date,
      });
    };
    return { owner, customerId, exchangeCans };
  }

  it('leaves an office that held 6 cans with 4, after delivering 4 and collecting 6', async () => {
    const { owner, exchangeCans } = await createWaterAccount({ openingContainers: { can: 6 } });

    await exchangeCans('2026-11-02', 4, 6);

    expect((await pullAccountRows(owner)).customer.canCount).toBe(4);
  });

  it("bills the office's 40 cans at ₹1,400, including GST", async () => {
    const { owner, exchangeCans } = await createWaterAccount({ openingContainers: { can: 6 } });
    await exchangeCans('2026-11-02', 4, 6);
    await exchangeCans('2026-11-20', 36, 36);
    server.clock.setDate('2026-12-01');

    const invoice = await billMonth(owner);

    expect(invoice).toMatchObject({ totalPaise: 140_000, canCount: 4 });
    expect(calculateTaxBreakdowns(invoice.lines)).toMatchObject([
      { taxablePaise: 133_333, cgstPaise: 3333, sgstPaise: 3333, roundOffPaise: 1 },
    ]);
  });

  it('closes a home that lost a can with ₹165 to collect, no can and no deposit', async () => {
    const { owner, customerId, exchangeCans } = await createWaterAccount({ depositPaise: 30_000 });
    await exchangeCans('2026-11-05', 5, 3);
    await exchangeCans('2026-11-18', 4, 4);
    server.clock.setDate('2026-11-25');

    await owner
      .post(`/customers/${customerId}/close`, {
        id: randomUUID(),
        containers: [{ type: 'can', returned: 1, lost: 1, chargePaise: 15_000 }],
        depositAction: 'apply',
      })
      .expect(200);

    expect((await pullAccountRows(owner)).customer).toMatchObject({
      balancePaise: 16_500,
      canCount: 0,
      depositPaise: 0,
    });
    expect(await listInvoices(owner)).toMatchObject([
      { subtotalPaise: 31_500, totalPaise: 16_500 },
    ]);
  });
});

describe('a newspaper agent', () => {
  async function runNewspaperMonth(homeCount: number) {
    const owner = await createOwner(server, { monthlyChargePaise: 1000 });
    const { id: routeId } = await createRoute(owner, { assumeDelivered: true });
    const { id: productId } = await createProduct(owner, {
      name: 'Paper',
      unit: 'piece',
      pricePaise: 450,
      tracksStock: false,
    });
    await applyItem(owner, 'priceVersion', {
      productId,
      effectiveFrom: '2026-11-01',
      pricePaise: 450,
      weekdayPricesPaise: [500, 450, 450, 450, 450, 500, 500],
    });
    await applyItem(owner, 'holiday', {
      id: randomUUID(),
      fromDate: '2026-11-09',
      toDate: '2026-11-09',
    });

    const schedule = { productId, quantity: 1, pattern: 'daily', startDate: '2026-11-01' };
    const homeItems = Array.from({ length: homeCount }, () => randomUUID()).flatMap(
      (customerId) => [
        { entity: 'customer', payload: { id: customerId, name: 'Reader', routeId } },
        { entity: 'subscription', payload: { id: randomUUID(), customerId, ...schedule } },
      ],
    );
    await applyItems(owner, homeItems);

    const pausedHome = await createCustomer(owner, { routeId, openingBalancePaise: 29_400 });
    const subscription = await createSubscription(owner, { customerId: pausedHome.id, productId });
    await applyItem(owner, 'pause', {
      id: randomUUID(),
      subscriptionId: subscription.id,
      fromDate: '2026-11-01',
    });

    server.clock.setDate('2026-12-01');
    return { owner, pausedHome, invoice: await billMonth(owner) };
  }

  it('bills each of 600 homes ₹147 without a single mark', async () => {
    const { owner, invoice } = await runNewspaperMonth(600);

    const { body: firstPage } = await owner.get('/invoices', { limit: 500 }).expect(200);
    const invoices = [
      ...firstPage.items,
      ...(await listInvoices(owner, { cursor: firstPage.nextCursor })),
    ];

    expect(invoice).toMatchObject({
      lines: [
        { qty: 13, pricePaise: 500 },
        { qty: 16, pricePaise: 450 },
      ],
      deliveryChargePaise: 1000,
    });
    expect(invoices.map(({ totalPaise }) => totalPaise)).toEqual(Array(600).fill(14_700));
  });

  it('raises no stock alert', async () => {
    const { owner } = await runNewspaperMonth(1);

    const { body } = await owner.get('/sync').expect(200);

    expect(body.changes.alerts).toEqual([]);
  });

  it('lists a home that was paused all month under dues, without an invoice', async () => {
    const { owner, pausedHome } = await runNewspaperMonth(1);

    const { body } = await owner.get('/dues').expect(200);

    expect(body.items[0]).toMatchObject({ customerId: pausedHome.id, balancePaise: 29_400 });
    expect(await listInvoices(owner, { customerId: pausedHome.id })).toEqual([]);
  });
});
