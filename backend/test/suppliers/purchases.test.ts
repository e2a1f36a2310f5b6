import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getNextReceiptId } from '../../src/domain/purchase.ts';
import { calculateOrderQuantity } from '../../src/domain/supplierOrder.ts';
import { applyItem, pushItem } from '../support/outbox.ts';
import { downloadRows } from '../support/spreadsheets.ts';
import { pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';
import {
  buildPayment,
  buildPurchase,
  createDairy,
  createWorkedMonth,
  FIRST_DATE,
  getOwedPaise,
  getStockBalance,
} from './dairy.ts';

const server = setUpTestServer();

it.each([
  { neededQty: 130, stockQty: 12, packsPerCrate: 24, expectedQty: 5 * 24 },
  { neededQty: 132, stockQty: 12, packsPerCrate: 24, expectedQty: 120 },
  { neededQty: 133, stockQty: 12, packsPerCrate: 24, expectedQty: 144 },
  { neededQty: 10, stockQty: 12, packsPerCrate: 24, expectedQty: 0 },
  { neededQty: 24, stockQty: -500, packsPerCrate: 24, expectedQty: 24 },
  { neededQty: 40.25, stockQty: 0, packsPerCrate: null, expectedQty: 41 },
])(
  'orders $expectedQty for a need of $neededQty, stock of $stockQty and crates of $packsPerCrate',
  ({ neededQty, stockQty, packsPerCrate, expectedQty }) => {
    expect(calculateOrderQuantity(neededQty, stockQty, packsPerCrate)).toBe(expectedQty);
  },
);

describe('an order that two phones receive', () => {
  async function receiveOnFirstPhone() {
    const dairy = await createDairy(server);
    const id = getNextReceiptId([], { supplierId: dairy.supplierId, date: FIRST_DATE });
    await applyItem(dairy.owner, 'purchase', buildPurchase(dairy, 120, { id }));
    return { dairy, id };
  }

  it('counts once', async () => {
    const { dairy, id } = await receiveOnFirstPhone();

    await applyItem(dairy.owner, 'purchase', buildPurchase(dairy, 120, { id }));

    expect([await getStockBalance(dairy), await getOwedPaise(dairy)]).toEqual([120, 624_000]);
  });

  it('is refused on the second phone if the quantities differ', async () => {
    const { dairy, id } = await receiveOnFirstPhone();

    const result = await pushItem(dairy.owner, 'purchase', buildPurchase(dairy, 96, { id }));

    expect([result.error?.code, await getStockBalance(dairy)]).toEqual(['ALREADY_RECEIVED', 120]);
  });
});

describe("a supplier's balance", () => {
  it('is ₹7,560 after 3,030 L at ₹52 and a payment of ₹1,50,000, in the export too', async () => {
    const dairy = await createWorkedMonth(server);

    expect(await getOwedPaise(dairy)).toBe(756_000);
    expect(await downloadRows(dairy.owner, '/exports/suppliers')).toMatchObject([
      { Entry: 'Goods received', Quantity: 3030, Cost: 52, Amount: 157_560, Balance: 157_560 },
      { Entry: 'Paid', Amount: -150_000, Balance: 7560 },
    ]);
    expect(await downloadRows(dairy.owner, '/exports/suppliers?fromDate=2026-11-02')).toMatchObject(
      [
        { Entry: 'Brought forward', Balance: 157_560 },
        { Entry: 'Paid', Balance: 7560 },
      ],
    );
  });

  it('falls with a return, like the stock', async () => {
    const dairy = await createDairy(server);
    await applyItem(dairy.owner, 'purchase', buildPurchase(dairy, 10));

    await applyItem(dairy.owner, 'purchase', buildPurchase(dairy, 4, { type: 'return' }));

    expect([await getStockBalance(dairy), await getOwedPaise(dairy)]).toEqual([6, 31_200]);
  });

  it('includes old dues', async () => {
    const dairy = await createDairy(server);

    await applyItem(dairy.owner, 'supplierEntry', {
      ...buildPayment(dairy, 900),
      type: 'opening_due',
    });

    expect(await getOwedPaise(dairy)).toBe(900);
  });

  it('includes goods whose stock is not counted', async () => {
    const dairy = await createDairy(server, { product: { tracksStock: false } });

    await applyItem(dairy.owner, 'purchase', buildPurchase(dairy, 10));

    expect([await getStockBalance(dairy), await getOwedPaise(dairy)]).toEqual([0, 52_000]);
  });

  it('follows a cost that is corrected from an earlier date', async () => {
    const dairy = await createDairy(server);
    const { owner, productId } = dairy;
    server.clock.setDate('2026-11-20');
    await applyItem(owner, 'purchase', buildPurchase(dairy, 10));
    await applyItem(owner, 'purchase', buildPurchase(dairy, 10, { date: '2026-11-10' }));

    await applyItem(owner, 'costVersion', {
      productId,
      effectiveFrom: '2026-11-10',
      costPaise: 5400,
    });

    expect(await getOwedPaise(dairy)).toBe(52_000 + 54_000);
  });

  it('names the products that have no cost', async () => {
    const dairy = await createDairy(server, { product: { costPaise: undefined } });
    await applyItem(dairy.owner, 'purchase', buildPurchase(dairy, 10));

    const { body } = await dairy.owner.get('/suppliers/balances');

    expect(body.items).toMatchObject([{ balancePaise: 0, uncostedProductIds: [dairy.productId] }]);
  });

  it('keeps its goods when the product changes supplier', async () => {
    const dairy = await createDairy(server);
    const { owner, productId } = dairy;
    const supplierId = randomUUID();
    await applyItem(owner, 'purchase', buildPurchase(dairy, 10));
    await applyItem(owner, 'supplier', { id: supplierId, name: 'Gokul' });

    await applyItem(owner, 'product', { id: productId, supplierId });

    expect([await getOwedPaise(dairy), await getOwedPaise({ owner, supplierId })]).toEqual([
      52_000, 0,
    ]);
  });
});

describe('a reversal', () => {
  it.each(['receipt', 'return'] as const)(
    'undoes a %s once, however often it is sent',
    async (type) => {
      const dairy = await createDairy(server);
      const purchase = buildPurchase(dairy, 10, { type });

      for (const isReversed of [false, true, true, false]) {
        await applyItem(dairy.owner, 'purchase', { ...purchase, isReversed });
      }

      expect([await getStockBalance(dairy), await getOwedPaise(dairy)]).toEqual([0, 0]);
    },
  );

  it('undoes a payment, which stays on the statement', async () => {
    const dairy = await createDairy(server);
    const payment = buildPayment(dairy, 5000);
    await applyItem(dairy.owner, 'supplierEntry', payment);

    await applyItem(dairy.owner, 'supplierEntry', { ...payment, isReversed: true });

    const { body } = await dairy.owner.get(`/suppliers/${dairy.supplierId}/statement`, {
      month: '2026-11',
    });
    expect(body.items).toMatchObject([{ type: 'payment', amountPaise: 5000, isReversed: true }]);
    expect(await getOwedPaise(dairy)).toBe(0);
  });

  it("is refused for a purchase's stock movement alone", async () => {
    const dairy = await createDairy(server);
    await applyItem(dairy.owner, 'purchase', buildPurchase(dairy, 10));
    const [movement] = await pullRows(dairy.owner, 'stockMovements');

    const result = await pushItem(dairy.owner, 'stockReversal', { movementId: movement?.id ?? '' });

    expect(result.error?.message).toContain('is not a manual movement');
  });
});

it('keeps a purchased product from being deleted, even if its stock is not counted', async () => {
  const dairy = await createDairy(server, { product: { tracksStock: false } });
  await applyItem(dairy.owner, 'purchase', buildPurchase(dairy, 10));

  const result = await pushItem(dairy.owner, 'product', { id: dairy.productId, isDeleted: true });

  expect(result.error?.code).toBe('PRODUCT_IN_USE');
});
