import {
  buildCustomer,
  buildPriceVersion,
  buildProduct,
  TODAY,
} from '../../test/support/rowFactories';
import { startTestApp } from '../../test/support/testApp';
import { deletePrice, savePrice, saveProduct } from './catalogue';

const milk = buildProduct();
const customer = buildCustomer();
const listPrice = buildPriceVersion({ productId: milk.id, pricePaise: 7000 });
const ownPrice = buildPriceVersion({
  productId: milk.id,
  customerId: customer.id,
  pricePaise: 6800,
});

async function startApp() {
  const app = await startTestApp({
    rows: { products: [milk], customers: [customer], priceVersions: [listPrice, ownPrice] },
  });
  const listPricesFromToday = async () =>
    (await app.listRows('priceVersions')).filter(({ effectiveFrom }) => effectiveFrom === TODAY);
  return { app, listPricesFromToday };
}

it('gives a new product a list price from today', async () => {
  const { app, listPricesFromToday } = await startApp();

  const productId = await app.run(saveProduct, { name: 'Curd', unit: 'kg', pricePaise: 9000 });

  expect(await listPricesFromToday()).toMatchObject([
    { productId, customerId: null, pricePaise: 9000 },
  ]);
});

it.each([
  [7000, []],
  [7200, [{ pricePaise: 7200 }]],
])(
  'adds a version only if the saved price (%i) differs from the list price',
  async (pricePaise, expected) => {
    const { app, listPricesFromToday } = await startApp();

    await app.run(saveProduct, { id: milk.id, name: 'Toned milk', pricePaise });

    expect(await listPricesFromToday()).toMatchObject(expected);
  },
);

it("moves customers' own prices with the list price", async () => {
  const { app, listPricesFromToday } = await startApp();

  await app.run(savePrice, {
    productId: milk.id,
    effectiveFrom: TODAY,
    pricePaise: 7200,
    movesCustomerPrices: true,
  });

  expect(await listPricesFromToday()).toMatchObject([
    { customerId: null, pricePaise: 7200 },
    { customerId: customer.id, discountPaise: 200 },
  ]);
});

it("deletes a customer's own price", async () => {
  const { app } = await startApp();

  await app.run(deletePrice, ownPrice);

  expect(await app.listRows('priceVersions')).toEqual([listPrice]);
});

it('refuses to delete the only list price', async () => {
  const { app } = await startApp();

  await expect(app.run(deletePrice, listPrice)).rejects.toMatchObject({ code: 'PRICE_REQUIRED' });
});
