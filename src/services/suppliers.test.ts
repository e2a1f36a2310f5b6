import { buildProduct, TODAY } from '../../test/support/rowFactories';
import { startTestApp } from '../../test/support/testApp';
import { receiveAsOrdered, recordPurchase, reversePurchase } from './suppliers';

const supplier = {
  id: '00000000-0000-4000-8000-0000000000a1',
  name: 'Katraj Dairy',
  phone: null,
  active: true,
};
const product = buildProduct({ supplierId: supplier.id, stockBalance: 0 });
const order = {
  id: '00000000-0000-4000-8000-0000000000a2',
  supplierId: supplier.id,
  date: TODAY,
  lines: [{ productId: product.id, qty: 120 }],
};
const RECEIPT = { orderId: order.id };

function startPhone(supplierOrders = [order]) {
  return startTestApp({ rows: { suppliers: [supplier], products: [product], supplierOrders } });
}

it('receives an order once when it is received twice', async () => {
  const app = await startPhone();

  await Promise.all([app.run(receiveAsOrdered, RECEIPT), app.run(receiveAsOrdered, RECEIPT)]);

  expect(await app.listRows('products')).toMatchObject([{ stockBalance: 120 }]);
});

it("gives an order's receipt the same id on two phones", async () => {
  const ids = [];
  for (const app of [await startPhone(), await startPhone()]) {
    await app.run(receiveAsOrdered, RECEIPT);
    ids.push(...(await app.listRows('purchases')).map(({ id }) => id));
  }

  expect(ids).toEqual([ids[0], ids[0]]);
});

it('does not receive a line again that was already entered by hand', async () => {
  const app = await startPhone();
  const lines = [{ productId: product.id, qty: 96 }];
  await app.run(recordPurchase, { supplierId: supplier.id, type: 'receipt', date: TODAY, lines });

  await app.run(receiveAsOrdered, RECEIPT);

  expect(await app.listRows('products')).toMatchObject([{ stockBalance: 96 }]);
});

it("closes tomorrow's order without stock for a product that was recorded today", async () => {
  const app = await startPhone([{ ...order, date: '2026-11-11' }]);
  const { supplierId, lines } = order;
  await app.run(recordPurchase, { supplierId, type: 'receipt', date: TODAY, lines });

  await app.run(receiveAsOrdered, { ...RECEIPT, recordedProductIds: [product.id] });
  await app.run(receiveAsOrdered, RECEIPT);

  expect(await app.listRows('products')).toMatchObject([{ stockBalance: 120 }]);
});

it('receives an order again after its receipt is reversed', async () => {
  const app = await startPhone();
  await app.run(receiveAsOrdered, RECEIPT);
  await app.run(reversePurchase, (await app.listRows('purchases'))[0]);

  await app.run(receiveAsOrdered, RECEIPT);

  const quantities = (await app.listRows('stockMovements')).map(({ qty }) => qty);
  expect(quantities.sort()).toEqual([-120, 120, 120]);
});

it.each([
  ['2026-11-08', '2026-11-08'],
  ['2026-11-11', TODAY],
])('receives an order for %s on %s', async (date, expectedDate) => {
  const app = await startPhone([{ ...order, date }]);

  await app.run(receiveAsOrdered, RECEIPT);

  expect(await app.listRows('purchases')).toMatchObject([{ date: expectedDate, orderDate: date }]);
});
