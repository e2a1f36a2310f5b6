import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { RequestClient } from '../support/apiClient.ts';
import {
  adjustDelivery,
  billMonth,
  buildCorrection,
  createAccount,
  createBilledAccount,
  createDeliveredAccount,
  getBalancePaise,
  listLedgerEntries,
  NOVEMBER,
  pullAccountRows,
  repriceNovember,
  voidInvoice,
} from '../support/billing.ts';
import { markDelivery } from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createOrderCustomer } from './factories.ts';

const server = setUpTestServer();

/** November billed at ₹1,800, with 30 bottles held and a stock of -30. */
function createBottledAccount() {
  return createBilledAccount(server, { product: { returnableType: 'bottle' } });
}

async function getStoredBalances(client: RequestClient) {
  const { customer, product } = await pullAccountRows(client);
  return {
    balancePaise: customer.balancePaise,
    bottleCount: customer.bottleCount,
    stockBalance: product.stockBalance,
  };
}

describe('a plain adjustment', () => {
  it.each([5000, -5000])(
    'changes the balance by %i once, however often it is sent',
    async (amountPaise) => {
      const { owner, customer } = await createAccount(server);
      const request = { id: randomUUID(), customerId: customer.id, amountPaise, note: 'Agreed' };

      await owner.post('/adjustments', request).expect(200, request);
      await owner.post('/adjustments', request).expect(200, request);

      expect(await listLedgerEntries(owner, customer.id)).toMatchObject([
        { reason: 'manual_adjustment', balancePaise: amountPaise, note: 'Agreed' },
      ]);
    },
  );

  it.each([0, undefined])('is refused with an amount of %s', async (amountPaise) => {
    const { owner, customer } = await createAccount(server);

    const { body } = await owner
      .post('/adjustments', { id: randomUUID(), customerId: customer.id, amountPaise })
      .expect(400);

    expect(body.details.issues).toEqual([{ path: 'amountPaise', message: 'AMOUNT_INVALID' }]);
  });
});

describe('POST /adjustments/preview', () => {
  it('prices the difference at the billed price', async () => {
    const { owner, product, subscription } = await createBilledAccount(server);
    await applyItem(owner, 'priceVersion', {
      productId: product.id,
      effectiveFrom: '2026-11-01',
      pricePaise: 9900,
    });

    const { body } = await owner
      .post('/adjustments/preview', buildCorrection(subscription, '2026-11-10', 0.25))
      .expect(200);

    expect(body).toEqual({
      billedQty: 1,
      coveredQty: 0,
      previousQty: 1,
      deliveredQty: 0.25,
      unitPricePaise: 6000,
      amountPaise: -4500,
    });
  });

  it('prices an unmarked line at the price in force on its date', async () => {
    const { owner, product, subscription } = await createAccount(server);
    await markDelivery(owner, subscription);
    await applyItem(owner, 'priceVersion', {
      productId: product.id,
      effectiveFrom: '2026-11-11',
      pricePaise: 9900,
    });
    server.clock.setDate('2026-12-01');
    await billMonth(owner);

    const { body } = await owner
      .post('/adjustments/preview', buildCorrection(subscription, '2026-11-10', 2))
      .expect(200);

    expect(body).toMatchObject({ previousQty: 0, amountPaise: 12_000 });
  });

  it('starts from the quantity of an earlier adjustment', async () => {
    const { owner, subscription } = await createBilledAccount(server);
    await adjustDelivery(owner, subscription, '2026-11-10', 3);

    const { body } = await owner
      .post('/adjustments/preview', buildCorrection(subscription, '2026-11-10', 2))
      .expect(200);

    expect(body).toMatchObject({ previousQty: 3, amountPaise: -6000 });
  });
});

describe('a delivery adjustment', () => {
  it('posts the money, stock and container differences', async () => {
    const { owner, subscription } = await createBottledAccount();

    await adjustDelivery(owner, subscription, '2026-11-10', 2.5);

    expect(await getStoredBalances(owner)).toEqual({
      balancePaise: 189_000,
      bottleCount: 32,
      stockBalance: -31.5,
    });
  });

  it('posts once when two people make the same correction', async () => {
    const { owner, customer, subscription } = await createBottledAccount();

    await adjustDelivery(owner, subscription, '2026-11-10', 0);
    await adjustDelivery(owner, subscription, '2026-11-10', 0);

    expect(await listLedgerEntries(owner, customer.id)).toMatchObject([
      { creditPaise: 6000, delivery: { date: '2026-11-10', previousQty: 1, deliveredQty: 0 } },
      { reason: 'invoice' },
    ]);
  });

  it('is not posted again when its request is repeated after a later one', async () => {
    const { owner, customer, subscription } = await createBilledAccount(server);
    const request = { id: randomUUID(), ...buildCorrection(subscription, '2026-11-10', 3) };
    await owner.post('/adjustments', request).expect(200);
    await adjustDelivery(owner, subscription, '2026-11-10', 2);

    const { body } = await owner.post('/adjustments', request).expect(200);

    expect(body.amountPaise).toBe(12_000);
    expect(await getBalancePaise(owner, customer.id)).toBe(186_000);
  });

  it('uses amountPaise in place of the calculated amount', async () => {
    const { owner, subscription } = await createBottledAccount();

    await owner
      .post('/adjustments', {
        id: randomUUID(),
        ...buildCorrection(subscription, '2026-11-10', 2),
        amountPaise: 0,
      })
      .expect(200);

    expect(await getStoredBalances(owner)).toEqual({
      balancePaise: 180_000,
      bottleCount: 31,
      stockBalance: -31,
    });
  });

  it('is refused on an unlocked date', async () => {
    const { owner, subscription } = await createBilledAccount(server);

    const { body } = await owner
      .post('/adjustments', { id: randomUUID(), ...buildCorrection(subscription, '2026-12-01', 2) })
      .expect(409);

    expect(body.code).toBe('PERIOD_NOT_LOCKED');
  });

  it.each([
    { reference: 'subscriptionId', overrides: {}, code: 'NOT_FOUND' },
    { reference: 'id', overrides: { subscriptionId: null }, code: 'ID_CONFLICT' },
  ])("is refused with another customer's $reference", async ({ overrides, code }) => {
    const { owner, product, subscription } = await createDeliveredAccount(server);
    const other = await createOrderCustomer(owner, product.id);
    await billMonth(owner);
    const delivery = { ...buildCorrection(subscription, '2026-11-10', 0).delivery, ...overrides };

    const { body } = await owner.post('/adjustments', {
      id: randomUUID(),
      customerId: other.id,
      delivery,
    });

    expect(body.code).toBe(code);
  });
});

describe('a delivery adjustment after a void', () => {
  it('still counts once in the new total', async () => {
    const { owner, subscription, invoice } = await createBilledAccount(server);
    await adjustDelivery(owner, subscription, '2026-11-10', 3);

    await voidInvoice(owner, invoice.id);

    expect(await billMonth(owner)).toMatchObject({
      subtotalPaise: 192_000,
      previousDuePaise: 0,
      totalPaise: 192_000,
    });
  });

  it('costs nothing for days corrected to 0, whatever price is billed next', async () => {
    const { owner, product, subscription, invoice } = await createBilledAccount(server, {
      product: { pricePaise: 5500, returnableType: 'bottle' },
    });
    await adjustDelivery(owner, subscription, '2026-11-10', 0);
    await adjustDelivery(owner, subscription, '2026-11-11', 0);

    await voidInvoice(owner, invoice.id);
    await repriceNovember(owner, product.id, 6000);

    expect(await billMonth(owner)).toMatchObject({ lines: [{ qty: 28 }], previousDueEntries: [] });
    expect(await getStoredBalances(owner)).toEqual({
      balancePaise: 168_000,
      bottleCount: 28,
      stockBalance: -28,
    });
  });

  it('keeps a litre free that was given free', async () => {
    const { owner, subscription, invoice } = await createBilledAccount(server);
    const correction = buildCorrection(subscription, '2026-11-10', 2);
    await owner
      .post('/adjustments', { ...correction, id: randomUUID(), amountPaise: 0 })
      .expect(200);

    await voidInvoice(owner, invoice.id);

    expect(await billMonth(owner)).toMatchObject({ subtotalPaise: 186_000, totalPaise: 180_000 });
  });

  it('bills a delivery that it added on a day with nothing due', async () => {
    const { owner, subscription } = await createAccount(server, {
      subscription: { pattern: 'alternate' },
    });
    await markDelivery(owner, subscription);
    server.clock.setDate('2026-12-01');
    const invoice = await billMonth(owner);
    await adjustDelivery(owner, subscription, '2026-11-02', 2);

    await voidInvoice(owner, invoice.id);

    expect(await billMonth(owner)).toMatchObject({ subtotalPaise: 18_000, totalPaise: 18_000 });
  });

  it('is reversed once when its delivery is edited', async () => {
    const { owner, subscription, invoice } = await createBottledAccount();
    await adjustDelivery(owner, subscription, '2026-11-10', 2);
    await adjustDelivery(owner, subscription, '2026-11-10', 3);
    await voidInvoice(owner, invoice.id);

    await markDelivery(owner, subscription, { date: '2026-11-10', extraQty: 1 });
    await markDelivery(owner, subscription, { date: '2026-11-10', extraQty: 2 });

    expect(await billMonth(owner)).toMatchObject({ subtotalPaise: 192_000, previousDuePaise: 0 });
    expect(await getStoredBalances(owner)).toEqual({
      balancePaise: 192_000,
      bottleCount: 32,
      stockBalance: -32,
    });
  });

  it('is reversed when the rest of the month is marked delivered', async () => {
    const { owner, subscription } = await createAccount(server);
    await markDelivery(owner, subscription);
    server.clock.setDate('2026-12-01');
    const invoice = await billMonth(owner);
    await adjustDelivery(owner, subscription, '2026-11-10', 1);
    await voidInvoice(owner, invoice.id);

    await owner.post('/deliveries/mark-rest', { month: NOVEMBER }).expect(200);

    expect(await billMonth(owner)).toMatchObject({ subtotalPaise: 180_000, totalPaise: 180_000 });
  });
});
