import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { billMonth } from '../support/billing.ts';
import { createProduct, markDelivery } from '../support/factories.ts';
import { applyItem, pushItem } from '../support/outbox.ts';
import { buildOrder, createStop, type TestStop } from '../support/stops.ts';
import { fetchDeliveries, pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

/** A 500 ml pouch at ₹30, which replaces the stop's 1 L at ₹60 from 11 November. */
function buildPouch({ productId }: TestStop, scalesQuantities?: boolean) {
  const replaces = { productId, fromDate: '2026-11-11', scalesQuantities };
  return {
    id: randomUUID(),
    name: 'Cow milk',
    unit: 'ml',
    packSize: 500,
    pricePaise: 3000,
    replaces,
  } as const;
}

async function replaceAndBillNovember(stop: TestStop, scalesQuantities?: boolean) {
  server.clock.setDate('2026-11-11');
  await applyItem(stop.owner, 'product', buildPouch(stop, scalesQuantities));
  server.clock.setDate('2026-12-01');
  const { lines } = await billMonth(stop.owner);
  return lines
    .map((line) => `${line.qty} × ${line.packSize} ${line.unit} at ${line.pricePaise}`)
    .sort();
}

function createAssumedStop() {
  return createStop(server, { route: { assumeDelivered: true } });
}

it('bills the earlier days in the old pack, and the later days in the new one', async () => {
  const stop = await createAssumedStop();

  expect(await replaceAndBillNovember(stop)).toEqual(['10 × 1 L at 6000', '20 × 500 ml at 3000']);
});

it.each([{ pricePaise: 5500 }, { discountPaise: 500 }])(
  'scales the own price %o',
  async (price) => {
    const stop = await createAssumedStop();
    const { owner, productId, customerId } = stop;
    await applyItem(owner, 'priceVersion', {
      productId,
      customerId,
      effectiveFrom: '2026-11-01',
      ...price,
    });

    expect(await replaceAndBillNovember(stop)).toEqual(['10 × 1 L at 5500', '20 × 500 ml at 2750']);
  },
);

it('scales a planned rise', async () => {
  const stop = await createAssumedStop();
  const { owner, productId } = stop;
  await applyItem(owner, 'priceVersion', {
    productId,
    effectiveFrom: '2026-11-26',
    pricePaise: 6400,
  });

  expect(await replaceAndBillNovember(stop)).toContain('5 × 500 ml at 3200');
});

it("keeps the old product's planned holiday", async () => {
  const stop = await createAssumedStop();
  const holiday = { id: randomUUID(), fromDate: '2026-11-20', toDate: '2026-11-21' };
  await applyItem(stop.owner, 'holiday', { ...holiday, productId: stop.productId });

  expect(await replaceAndBillNovember(stop)).toContain('18 × 500 ml at 3000');
});

it('moves a pending order', async () => {
  const stop = await createStop(server);
  const { owner, subscription } = stop;
  const pouch = buildPouch(stop);
  await applyItem(owner, 'delivery', buildOrder(owner, subscription, { date: '2026-11-15' }));

  await applyItem(owner, 'product', pouch);

  expect(await fetchDeliveries(owner, '2026-11-15')).toContainEqual(
    expect.objectContaining({ subscriptionId: null, productId: pouch.id }),
  );
});

it('keeps the old pack on a mark from a phone that had not pulled', async () => {
  const stop = await createStop(server);
  server.clock.setDate('2026-11-11');
  await applyItem(stop.owner, 'product', buildPouch(stop));

  await markDelivery(stop.owner, stop.subscription);

  expect(await fetchDeliveries(stop.owner, '2026-11-11')).toMatchObject([
    { productId: stop.productId, unitPricePaise: 6000 },
  ]);
});

it.each([
  ['2026-11-11', 'PRODUCT_INACTIVE'],
  ['2026-11-05', 'PRODUCT_REPLACED'],
])('refuses to replace a product twice on %s with %s', async (today, expectedCode) => {
  const stop = await createStop(server);
  server.clock.setDate(today);
  await applyItem(stop.owner, 'product', buildPouch(stop));

  const result = await pushItem(stop.owner, 'product', buildPouch(stop));

  expect(result.error?.code).toBe(expectedCode);
});

describe('with scalesQuantities', () => {
  it('bills the same litres, after a planned change of quantity too', async () => {
    const stop = await createAssumedStop();
    await applyItem(stop.owner, 'subscriptionVersion', {
      subscriptionId: stop.subscription.id,
      effectiveFrom: '2026-11-21',
      quantity: 1.5,
    });

    // 10 days of 2 pouches, and 10 days of 3.
    expect(await replaceAndBillNovember(stop, true)).toEqual([
      '10 × 1 L at 6000',
      '50 × 500 ml at 3000',
    ]);
  });

  it('keeps the quantity of a planned change to another product', async () => {
    const stop = await createAssumedStop();
    const { id: productId } = await createProduct(stop.owner, {
      name: 'Buffalo milk',
      pricePaise: 7000,
    });
    await applyItem(stop.owner, 'subscriptionVersion', {
      subscriptionId: stop.subscription.id,
      effectiveFrom: '2026-11-21',
      productId,
    });

    expect(await replaceAndBillNovember(stop, true)).toEqual([
      '10 × 1 L at 6000',
      '10 × 1 L at 7000',
      '20 × 500 ml at 3000',
    ]);
  });

  it('scales a pending order', async () => {
    const stop = await createStop(server);
    const { owner, subscription } = stop;
    await applyItem(
      owner,
      'delivery',
      buildOrder(owner, subscription, { date: '2026-11-15', expectedQty: 3 }),
    );

    await applyItem(owner, 'product', buildPouch(stop, true));

    expect(await fetchDeliveries(owner, '2026-11-15')).toContainEqual(
      expect.objectContaining({ subscriptionId: null, expectedQty: 6, extraQty: 0 }),
    );
  });

  it('keeps the number of packs if neither size divides the other', async () => {
    const stop = await createStop(server);

    await applyItem(stop.owner, 'product', { ...buildPouch(stop, true), packSize: 900 });

    expect(await pullRows(stop.owner, 'subscriptionVersions')).toMatchObject([{ quantity: null }]);
  });
});
