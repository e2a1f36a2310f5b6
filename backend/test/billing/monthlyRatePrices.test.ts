import { describe, expect, it } from 'vitest';
import { billMonth } from '../support/billing.ts';
import { markDeliveries, markDelivery } from '../support/factories.ts';
import { applyItem, pushItem } from '../support/outbox.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { billLines, createReader } from './monthlyReader.ts';

const server = setUpTestServer();

describe('prices', () => {
  it.each([
    ['a daily price', { pricePaise: 600 }, 31 * 600],
    ['a daily amount below the list', { discountPaise: 50 }, 31 * 650],
    ['a monthly rate', { monthlyPricePaise: 18_000 }, 18_700],
    ['a monthly amount below the list', { monthlyDiscountPaise: 2000 }, 18_600],
    ['a monthly discount above the rate', { monthlyDiscountPaise: 20_000 }, 700],
  ])('bills 30 copies and an extra at %s of their own', async (_name, fields, expectedPaise) => {
    const { owner, subscription, saveOwnPrice } = await createReader(server);
    await saveOwnPrice(fields);
    await markDeliveries(owner, subscription, '2026-11-01', '2026-11-29');
    await markDelivery(owner, subscription, { date: '2026-11-30', extraQty: 1 });

    expect((await billMonth(owner)).subtotalPaise).toBe(expectedPaise);
  });

  it('bills an own monthly rate over a daily list price', async () => {
    const { owner, subscription, savePrice, saveOwnPrice } = await createReader(server);
    await savePrice({ pricePaise: 700 });
    await markDeliveries(owner, subscription, '2026-11-01', '2026-11-30');
    await saveOwnPrice({ monthlyPricePaise: 18_000 });

    expect(await billLines(owner)).toEqual([[30, 18_000]]);
  });

  it('charges ₹6.63 for an extra when no daily price is given', async () => {
    const { owner, subscription, savePrice } = await createReader(server);
    await savePrice({ monthlyPricePaise: 19_900 });
    await markDelivery(owner, subscription, { date: '2026-11-03', extraQty: 1 });

    expect((await billMonth(owner)).subtotalPaise).toBe(19_900 + 663);
  });

  it("keeps the rate when the product's daily price is edited", async () => {
    const { owner, product } = await createReader(server);
    await applyItem(owner, 'product', {
      id: product.id,
      pricePaise: 800,
      priceEffectiveFrom: '2026-11-10',
    });

    expect(await billLines(owner)).toEqual([[30, 19_900]]);
  });

  it('moves an own rate with the list rate', async () => {
    const { owner, savePrice, saveOwnPrice } = await createReader(server);
    await saveOwnPrice({ monthlyPricePaise: 18_000 });
    await savePrice({
      effectiveFrom: '2026-12-01',
      monthlyPricePaise: 21_000,
      movesCustomerPrices: true,
    });

    expect(await billLines(owner, '2026-12')).toEqual([[31, 19_100]]);
  });

  it('counts only the extras when a daily price is corrected', async () => {
    const { owner, product, subscription } = await createReader(server);
    await markDeliveries(owner, subscription, '2026-11-01', '2026-11-05');
    await markDelivery(owner, subscription, { date: '2026-11-06', extraQty: 2 });
    const price = {
      productId: product.id,
      effectiveFrom: '2026-11-01',
      pricePaise: 800,
      monthlyPricePaise: 19_900,
    };

    const { body } = await owner.post('/price-corrections/preview', {
      productId: product.id,
      fromDate: '2026-11-01',
      toDate: '2026-11-30',
      price,
    });

    expect(body).toMatchObject({ deliveryCount: 1, differencePaise: 200 });
  });

  it('refuses a monthly discount on a list price', async () => {
    const { owner, product } = await createReader(server);

    const result = await pushItem(owner, 'priceVersion', {
      productId: product.id,
      effectiveFrom: '2026-11-01',
      pricePaise: 700,
      monthlyDiscountPaise: 100,
    });

    expect(result.error?.code).toBe('VALIDATION_FAILED');
  });
});
