import { describe, expect, it } from 'vitest';

import {
  billMonth,
  createDeliveredAccount,
  generateDrafts,
  getMonthSummary,
  listInvoices,
} from '../support/billing.ts';
import { markDelivery } from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createOrderCustomer } from './factories.ts';

const server = setUpTestServer();

/** November delivered at a mistyped ₹600. `savePrice` corrects the list price to ₹60. */
async function createMispricedAccount() {
  const account = await createDeliveredAccount(server, { product: { pricePaise: 60_000 } });
  const productId = account.product.id;
  const request = { productId, fromDate: '2026-11-01', toDate: '2026-11-30' };
  const savePrice = (price: object = {}) =>
    applyItem(account.owner, 'priceVersion', {
      productId,
      effectiveFrom: '2026-11-01',
      pricePaise: 6000,
      ...price,
    });
  return { ...account, request, savePrice };
}

describe('POST /price-corrections/preview', () => {
  it('gives the count and the difference, and changes nothing', async () => {
    const { owner, request, savePrice } = await createMispricedAccount();
    await savePrice();

    const { body } = await owner.post('/price-corrections/preview', request).expect(200);

    expect(body).toEqual({
      deliveryCount: 30,
      differencePaise: -1_620_000,
      lockedDeliveryCount: 0,
    });
    expect(await generateDrafts(owner)).toMatchObject([{ subtotalPaise: 1_800_000 }]);
  });

  it('refuses a reversed date range', async () => {
    const { owner, request } = await createMispricedAccount();

    const { body } = await owner
      .post('/price-corrections/preview', { ...request, toDate: '2026-10-31' })
      .expect(400);

    expect(body.details.issues).toEqual([{ path: 'toDate', message: 'END_BEFORE_START' }]);
  });
});

describe('POST /price-corrections', () => {
  it('changes only the deliveries in the date range', async () => {
    const { owner, request, savePrice } = await createMispricedAccount();
    await savePrice();

    await owner
      .post('/price-corrections', { ...request, fromDate: '2026-11-02', toDate: '2026-11-29' })
      .expect(200);

    expect((await billMonth(owner)).lines).toMatchObject([
      { qty: 2, pricePaise: 60_000 },
      { qty: 28, pricePaise: 6000 },
    ]);
  });

  it('finds nothing to change when it is repeated', async () => {
    const { owner, request, savePrice } = await createMispricedAccount();
    await savePrice();
    await owner.post('/price-corrections', request).expect(200);

    const { body } = await owner.post('/price-corrections', request).expect(200);

    expect(body).toEqual({ deliveryCount: 0, differencePaise: 0, lockedDeliveryCount: 0 });
  });

  it("uses a customer's own weekday prices, and the list price for the others", async () => {
    const { owner, customer, product, request, savePrice } = await createMispricedAccount();
    const other = await createOrderCustomer(owner, product.id);
    await savePrice();
    await savePrice({
      customerId: customer.id,
      weekdayPricesPaise: [7000, 5000, 5000, 5000, 5000, 5000, 5000],
    });

    await owner.post('/price-corrections', request).expect(200);

    await generateDrafts(owner);
    expect(await listInvoices(owner, { customerId: customer.id })).toMatchObject([
      {
        lines: [
          { qty: 5, pricePaise: 7000 },
          { qty: 25, pricePaise: 5000 },
        ],
      },
    ]);
    expect(await listInvoices(owner, { customerId: other.id })).toMatchObject([
      { subtotalPaise: 6000 },
    ]);
  });

  it('changes only customerId', async () => {
    const { owner, product, request, savePrice } = await createMispricedAccount();
    const other = await createOrderCustomer(owner, product.id);
    await savePrice();

    await owner.post('/price-corrections', { ...request, customerId: other.id }).expect(200);

    await generateDrafts(owner);
    expect((await getMonthSummary(owner)).draftSubtotalPaise).toBe(1_806_000);
  });

  it('leaves locked deliveries as they were billed', async () => {
    const { owner, customer, product, request, savePrice } = await createMispricedAccount();
    await billMonth(owner);
    await createOrderCustomer(owner, product.id);
    await savePrice();

    const { body: result } = await owner.post('/price-corrections', request).expect(200);

    const { body: page } = await owner
      .get('/deliveries', { customerId: customer.id, fromDate: '2026-11-01', toDate: '2026-11-01' })
      .expect(200);
    expect(result).toEqual({ deliveryCount: 1, differencePaise: -54_000, lockedDeliveryCount: 30 });
    expect(page.items).toMatchObject([{ unitPricePaise: 60_000 }]);
  });

  it('also corrects the price that a skipped line has kept', async () => {
    const { owner, subscription, request, savePrice } = await createMispricedAccount();
    await markDelivery(owner, subscription, { date: '2026-11-10', status: 'skipped' });
    await savePrice();
    await owner.post('/price-corrections', request).expect(200);

    await markDelivery(owner, subscription, { date: '2026-11-10' });

    expect((await billMonth(owner)).lines).toMatchObject([{ qty: 30, pricePaise: 6000 }]);
  });

  it('sends the corrected deliveries to phones', async () => {
    const { owner, request, savePrice } = await createMispricedAccount();
    await savePrice();
    const { cursor } = (await owner.get('/sync').expect(200)).body;

    await owner.post('/price-corrections', { ...request, fromDate: '2026-11-30' }).expect(200);

    const { body } = await owner.get('/sync', { since: cursor }).expect(200);
    expect(body.changes.deliveries).toMatchObject([{ date: '2026-11-30', unitPricePaise: 6000 }]);
  });
});
