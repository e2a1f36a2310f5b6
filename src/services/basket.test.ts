import { randomUUID } from 'node:crypto';

import { listDeliveryLines } from '../../test/support/deliveryLines';
import { buildRoundRows } from '../../test/support/roundRows';
import {
  buildDelivery,
  buildPriceVersion,
  buildProduct,
  TODAY,
} from '../../test/support/rowFactories';
import { startTestApp } from '../../test/support/testApp';
import { getBasketProducts } from '../db/queries/doorSales';
import { calculateBasketPaise, findUndoPayment, sellBasket } from './basket';
import { undoStop } from './deliveries';
import { enqueueWrite } from './serviceContext';

const round = buildRoundRows();
const [milk] = round.products;
const paneer = buildProduct({ name: 'Paneer' });
const customerId = round.customers[0].id;
const rows = {
  ...round,
  products: [milk, paneer],
  priceVersions: [
    buildPriceVersion({ productId: milk.id, pricePaise: 6000 }),
    buildPriceVersion({ productId: paneer.id, pricePaise: 9000 }),
  ],
};
const item = { productId: paneer.id, quantity: 1 };
const sale = { customerId, date: TODAY, shift: 'morning', items: [item] };
const discountedSale = { ...sale, items: [{ ...item, salePricePaise: 8000 }] };

async function startRound(options = {}) {
  const app = await startTestApp({ rows, ...options });
  return { app, listLines: () => app.database.read((reader) => listDeliveryLines(reader, TODAY)) };
}

it('stores no item when the payment is refused', async () => {
  const { app } = await startRound({ member: { role: 'staff' } });

  const result = app.run(sellBasket, { ...sale, payment: { mode: 'upi', amountPaise: 9000 } });

  await expect(result).rejects.toMatchObject({ code: 'FORBIDDEN' });
  expect(await app.listQueuedItems()).toEqual([]);
});

it('refuses a rate without manage_catalogue', async () => {
  const { app } = await startRound({ member: { role: 'manager' } });

  await expect(app.run(sellBasket, discountedSale)).rejects.toMatchObject({ code: 'FORBIDDEN' });
});

it('keeps the rate of a sale when the price changes', async () => {
  const { app } = await startRound();
  await app.run(sellBasket, discountedSale);
  const price = {
    productId: paneer.id,
    effectiveFrom: TODAY,
    pricePaise: 9500,
    updatesDeliveries: true,
  };

  await app.run((context) => enqueueWrite(context, 'priceVersion', price), undefined);

  expect(await app.listRows('deliveries')).toMatchObject([{ unitPricePaise: 8000 }]);
});

describe("a paid sale with the stop's milk", () => {
  async function startPaidSale() {
    const { app, listLines } = await startRound();
    const payment = { mode: 'cash', amountPaise: 15_000 };
    await app.run(sellBasket, { ...sale, pendingLines: await listLines(), payment });
    return { app, listLines, lines: await listLines() };
  }

  it('names its payment before Undo', async () => {
    const { app, lines } = await startPaidSale();

    expect(await app.run(findUndoPayment, { lines })).toMatchObject({ amountPaise: 15_000 });
  });

  it('leaves only the milk pending after Undo', async () => {
    const { app, lines, listLines } = await startPaidSale();

    await app.run(undoStop, { lines });

    expect(await listLines()).toMatchObject([{ productId: milk.id, status: 'pending' }]);
  });
});

it("warns staff of a possible payment before they undo another member's sale", async () => {
  const saleId = randomUUID();
  const order = { id: randomUUID(), subscriptionId: null, markedBy: randomUUID() };
  const line = buildDelivery(round.subscriptions[0], { ...order, saleId, markId: saleId });
  const { app } = await startRound({
    rows: { ...rows, deliveries: [line] },
    member: { role: 'staff' },
  });

  expect(await app.run(findUndoPayment, { lines: [line] })).toBe('unknown');
});

it('lists a recently sold product first', async () => {
  const { app } = await startRound();
  await app.run(sellBasket, sale);

  const { products } = await app.database.read((reader) => getBasketProducts(reader, customerId));

  expect(products.map((product) => product.id)).toEqual([paneer.id, milk.id]);
});

it('rounds the total as the bill does', () => {
  const half = { productId: milk.id, pricePaise: 2725, gstRatePercent: 0, qty: 0.5 };
  const customer = { unbilledMonths: [{ month: '2026-11', chargePaise: 0, lines: [half] }] };

  const totalPaise = calculateBasketPaise(customer, TODAY, [
    { product: milk, quantity: 0.5, pricePaise: 2725 },
  ]);

  expect(totalPaise).toBe(1362); // 2,725 for the litre - 1,363 for the first half
});
