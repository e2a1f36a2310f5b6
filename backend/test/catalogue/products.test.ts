import { describe, expect, it } from 'vitest';
import { createOwner } from '../support/accounts.ts';
import { billMonth, createDeliveredAccount } from '../support/billing.ts';
import { createCustomer, createProduct } from '../support/factories.ts';
import { applyItem, pushItem } from '../support/outbox.ts';
import { buildOrder, createStop } from '../support/stops.ts';
import { pullPage, pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const POUCH = { unit: 'ml', packSize: 500 } as const;

describe('November delivered at 12% GST', () => {
  it.each([
    ['keeps 12% when 5% is set in December', [{ gstRatePercent: 5 }], [[12, 30]]],
    [
      'has a line for each rate',
      [{ gstRatePercent: 5, gstEffectiveFrom: '2026-11-21' }],
      [
        [12, 20],
        [5, 10],
      ],
    ],
    [
      'has one line for a rate that returns',
      [
        { gstRatePercent: 5, gstEffectiveFrom: '2026-11-11' },
        { gstRatePercent: 12, gstEffectiveFrom: '2026-11-16' },
      ],
      [
        [12, 25],
        [5, 5],
      ],
    ],
    [
      'drops a mistyped rate that is corrected from the same date',
      [
        { gstRatePercent: 50, gstEffectiveFrom: '2026-11-21' },
        { gstRatePercent: 5, gstEffectiveFrom: '2026-11-21' },
      ],
      [
        [12, 20],
        [5, 10],
      ],
    ],
  ])('%s', async (_, edits, expected) => {
    const { owner, product } = await createDeliveredAccount(server, {
      product: { gstRatePercent: 12 },
    });

    for (const edit of edits) await applyItem(owner, 'product', { id: product.id, ...edit });

    const { lines } = await billMonth(owner);
    expect(lines.map((line) => [line.gstRatePercent, line.qty])).toEqual(expected);
  });
});

describe('a change of packaging', () => {
  it.each([POUCH, { returnableType: 'can' }] as const)(
    'to %o is refused after a one-off sale',
    async (fields) => {
      const { owner, subscription } = await createStop(server);
      const { id } = await createProduct(owner, { tracksStock: false });
      const sale = buildOrder(owner, subscription, { productId: id, status: 'delivered' });
      await applyItem(owner, 'delivery', sale);

      const result = await pushItem(owner, 'product', { id, ...fields });

      expect(result.error?.code).toBe('PRODUCT_IN_USE');
    },
  );

  it('is refused while another phone may hold a mark of a due line', async () => {
    const { owner, productId } = await createStop(server);

    const result = await pushItem(owner, 'product', { id: productId, ...POUCH });

    expect(result.error?.code).toBe('PRODUCT_IN_USE');
  });

  it('applies to an unused product', async () => {
    const owner = await createOwner(server);
    const { id } = await createProduct(owner);

    await applyItem(owner, 'product', { id, ...POUCH });

    expect((await pullPage(owner)).changes.products).toMatchObject([POUCH]);
  });

  it('applies to past deliveries with correctsPackaging', async () => {
    const { owner, product } = await createDeliveredAccount(server);

    await applyItem(owner, 'product', { id: product.id, ...POUCH, correctsPackaging: true });

    expect((await billMonth(owner)).lines).toMatchObject([{ ...POUCH, qty: 30 }]);
  });
});

describe('deleting a product', () => {
  it('removes an unused one, with its prices, from phones', async () => {
    const owner = await createOwner(server);
    const { id } = await createProduct(owner);
    const { id: customerId } = await createCustomer(owner);
    const ownPrice = { productId: id, customerId, effectiveFrom: '2026-11-01', pricePaise: 5500 };
    await applyItem(owner, 'priceVersion', ownPrice);
    const { cursor } = await pullPage(owner);

    await applyItem(owner, 'product', { id, isDeleted: true });

    const { tombstones } = await pullPage(owner, { since: cursor });
    expect(tombstones.map(({ table }) => table).sort()).toEqual([
      'priceVersions',
      'priceVersions',
      'products',
    ]);
  });

  it('is not undone by an edit that arrives afterwards', async () => {
    const owner = await createOwner(server);
    const { id } = await createProduct(owner);
    await applyItem(owner, 'product', { id, isDeleted: true });

    await applyItem(owner, 'product', { id, name: 'Curd' });

    expect(await pullRows(owner, 'products')).toEqual([]);
  });

  it('is refused once it has a subscription', async () => {
    const { owner, productId } = await createStop(server, {
      subscription: { startDate: '2026-11-20' },
    });

    const result = await pushItem(owner, 'product', { id: productId, isDeleted: true });

    expect(result.error?.code).toBe('PRODUCT_IN_USE');
  });
});
