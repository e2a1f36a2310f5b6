import { describe, expect, it } from 'vitest';

import { calculateLineAmountPaise } from '../../src/domain/money.ts';
import { createOwner } from '../support/accounts.ts';
import {
  billMonth,
  createAccount,
  createDeliveredAccount,
  generateDrafts,
  NOVEMBER,
  pullAccountRows,
} from '../support/billing.ts';
import { markDeliveries, markDelivery } from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createOrderCustomer } from './factories.ts';

const server = setUpTestServer();

describe('POST /invoices/generate', () => {
  it('totals 30 L at ₹60 and a previous due of ₹200 to ₹2,000', async () => {
    const { owner } = await createDeliveredAccount(server, {
      customer: { openingBalancePaise: 20_000 },
    });

    expect(await generateDrafts(owner)).toMatchObject([
      {
        number: null,
        lines: [{ qty: 30, pricePaise: 6000, amountPaise: 180_000 }],
        subtotalPaise: 180_000,
        previousDuePaise: 20_000,
        totalPaise: 200_000,
      },
    ]);
  });

  it('shows an advance as a negative previous due', async () => {
    const { owner } = await createDeliveredAccount(server, {
      customer: { openingBalancePaise: -200_000 },
    });

    expect(await generateDrafts(owner)).toMatchObject([
      { previousDuePaise: -200_000, totalPaise: -20_000 },
    ]);
  });

  it('leaves the ledger and the period untouched', async () => {
    const { owner } = await createDeliveredAccount(server);

    await generateDrafts(owner);

    expect((await pullAccountRows(owner)).customer).toMatchObject({
      balancePaise: 0,
      lockedThroughDates: [],
    });
  });

  it('writes one line per product and price', async () => {
    const { owner, product, subscription } = await createAccount(server);
    await applyItem(owner, 'priceVersion', {
      productId: product.id,
      effectiveFrom: '2026-11-03',
      pricePaise: 5500,
    });
    server.clock.setDate('2026-11-05');
    await markDeliveries(owner, subscription, '2026-11-01', '2026-11-05');

    const [draft] = await generateDrafts(owner);

    expect(draft?.lines).toMatchObject([
      { qty: 2, pricePaise: 6000, amountPaise: 12_000 },
      { qty: 3, pricePaise: 5500, amountPaise: 16_500 },
    ]);
  });

  it('rounds a line once, not each delivery', async () => {
    const { owner } = await createDeliveredAccount(server, {
      product: { pricePaise: 6250 },
      subscription: { quantity: 0.25 },
    });

    expect(await generateDrafts(owner)).toMatchObject([{ subtotalPaise: 46_875 }]);
  });

  it.each([
    { quantity: 0.5, pricePaise: 1, amountPaise: 1 },
    { quantity: 0.5, pricePaise: 5, amountPaise: 3 },
    { quantity: 0.499, pricePaise: 1, amountPaise: 0 },
    { quantity: 1.005, pricePaise: 100, amountPaise: 101 },
    { quantity: 98.999, pricePaise: 99_999_500, amountPaise: 9_899_850_501 },
  ])(
    'rounds $quantity × $pricePaise paise as calculateLineAmountPaise does',
    async ({ quantity, pricePaise, amountPaise }) => {
      const { owner, subscription } = await createAccount(server, {
        product: { pricePaise },
        subscription: { quantity },
      });
      await markDelivery(owner, subscription);

      expect(await generateDrafts(owner)).toMatchObject([{ lines: [{ amountPaise }] }]);
      expect(calculateLineAmountPaise(quantity, pricePaise)).toBe(amountPaise);
    },
  );

  it('writes no draft for a customer with dues but no deliveries', async () => {
    const { owner, subscription } = await createAccount(server, {
      customer: { openingBalancePaise: 20_000, monthlyChargePaise: 1000 },
    });
    await markDelivery(owner, subscription, { status: 'skipped' });
    server.clock.setDate('2026-12-01');

    expect(await generateDrafts(owner)).toEqual([]);
  });

  it('replaces a draft, keeping its id', async () => {
    const { owner, subscription } = await createDeliveredAccount(server);
    const [draft] = await generateDrafts(owner);
    await markDelivery(owner, subscription, { date: '2026-11-10', extraQty: 1 });

    expect(await generateDrafts(owner)).toMatchObject([{ id: draft?.id, subtotalPaise: 186_000 }]);
  });

  it('deletes a draft whose deliveries were undone', async () => {
    const { owner, subscription } = await createAccount(server);
    await markDelivery(owner, subscription);
    await generateDrafts(owner);
    await markDelivery(owner, subscription, { status: 'pending' });

    expect(await generateDrafts(owner)).toEqual([]);
  });

  it('writes drafts only for customerIds, and keeps the others', async () => {
    const { owner, customer, product } = await createDeliveredAccount(server);
    const second = await createOrderCustomer(owner, product.id);
    await createOrderCustomer(owner, product.id);
    await generateDrafts(owner, NOVEMBER, [customer.id]);

    const drafts = await generateDrafts(owner, NOVEMBER, [second.id]);

    expect(drafts.map((draft) => draft.customerId).sort()).toEqual([customer.id, second.id].sort());
  });

  it.each(['generate', 'finalize'])('refuses to %s a future month', async (action) => {
    const owner = await createOwner(server);

    const { body } = await owner.post(`/invoices/${action}`, { month: '2026-12' }).expect(422);

    expect(body.code).toBe('DATE_IN_FUTURE');
  });
});

describe('the monthly delivery charge', () => {
  it.each([
    { monthlyChargePaise: null, deliveryChargePaise: 1000, subtotalPaise: 181_000 },
    { monthlyChargePaise: 2500, deliveryChargePaise: 2500, subtotalPaise: 182_500 },
    { monthlyChargePaise: 0, deliveryChargePaise: 0, subtotalPaise: 180_000 },
  ])(
    'is $deliveryChargePaise with a default of 1000 and an override of $monthlyChargePaise',
    async ({ monthlyChargePaise, ...expected }) => {
      const { owner } = await createDeliveredAccount(server, {
        business: { monthlyChargePaise: 1000 },
        customer: { monthlyChargePaise },
      });

      expect(await generateDrafts(owner)).toMatchObject([expected]);
    },
  );

  it("is only on the month's first invoice", async () => {
    const { owner, subscription } = await createAccount(server, {
      customer: { monthlyChargePaise: 1000 },
    });
    await markDelivery(owner, subscription);
    const firstInvoice = await billMonth(owner);
    server.clock.setDate('2026-11-02');
    await markDelivery(owner, subscription);

    const secondInvoice = await billMonth(owner);

    expect([firstInvoice.deliveryChargePaise, secondInvoice.deliveryChargePaise]).toEqual([
      1000, 0,
    ]);
  });
});
