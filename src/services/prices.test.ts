import {
  buildCustomer,
  buildDelivery,
  buildPriceVersion,
  buildProduct,
  buildSubscription,
  NOW,
  TODAY,
} from '../../test/support/rowFactories';
import { startTestApp } from '../../test/support/testApp';
import { deletePrice, endOwnPrice, previewPrice, savePrice, saveProduct } from './catalogue';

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

it('drops a planned own price when the customer goes back to the list price', async () => {
  const { app } = await startApp();
  const key = { productId: milk.id, customerId: customer.id };
  await app.run(savePrice, { ...key, effectiveFrom: '2027-02-01', pricePaise: 6900 });

  await app.run(endOwnPrice, { ...key, effectiveFrom: TODAY });

  const versions = await app.listRows('priceVersions');
  expect(versions.map((version) => version.pricePaise)).toEqual([7000, 6800, null]);
});

describe('₹72 from 1 November, with a billed and an unbilled delivery of 2 L at ₹70', () => {
  const price = { productId: milk.id, effectiveFrom: '2026-11-01', pricePaise: 7200 };

  function startDeliveredApp(firstDeliveryDate = '2026-11-08') {
    const subscription = buildSubscription({
      customerId: customer.id,
      productId: milk.id,
      quantity: 2,
    });
    return startTestApp({
      rows: {
        products: [{ ...milk, firstDeliveryDate }],
        customers: [{ ...customer, lockedThroughDates: ['2026-11-08'] }],
        priceVersions: [listPrice],
        subscriptions: [subscription],
        deliveries: ['2026-11-08', '2026-11-09'].map((date) =>
          buildDelivery(subscription, { date, unitPricePaise: 7000 }),
        ),
      },
    });
  }

  it.each([
    ['2026-11-08', true],
    ['2026-10-01', false],
  ])(
    'is previewed offline; with deliveries since %s, isComplete is %s',
    async (date, isComplete) => {
      const app = await startDeliveredApp(date);

      expect(await app.run(previewPrice, price)).toMatchObject({
        deliveryCount: 1,
        differencePaise: 400,
        lockedDeliveryCount: 1,
        isComplete,
      });
    },
  );

  it.each([
    [true, [7000, 7200]],
    [false, [7000, 7000]],
  ])('queues the answer %s with the price, and shows %j', async (updatesDeliveries, expected) => {
    const app = await startDeliveredApp();

    await app.run(savePrice, { ...price, updatesDeliveries });

    expect(await app.listQueuedItems()).toMatchObject([
      { payload: { updatesDeliveries, enteredAt: NOW } },
    ]);
    expect((await app.listRows('deliveries')).map((row) => row.unitPricePaise)).toEqual(expected);
  });
});
