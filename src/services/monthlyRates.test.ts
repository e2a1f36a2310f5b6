import { listDeliveryLines } from '../../test/support/deliveryLines';
import {
  buildCustomer,
  buildPriceVersion,
  buildProduct,
  buildSubscription,
  TODAY,
} from '../../test/support/rowFactories';
import { startTestApp } from '../../test/support/testApp';
import { previewPrice, savePrice } from './catalogue';
import { editLines } from './deliveries';
import { enqueueWrite } from './serviceContext';

const paper = buildProduct();
const customer = buildCustomer();
const subscription = buildSubscription({
  customerId: customer.id,
  productId: paper.id,
  quantity: 1,
  startDate: '2026-11-01',
});
const dailyPrice = { productId: paper.id, effectiveFrom: '2026-11-01', pricePaise: 700 };
const monthlyPrice = { ...dailyPrice, monthlyPricePaise: 19_900 };

/** Offline on 10 November, so ₹199 a month has reached ₹66.33. */
async function startApp() {
  const app = await startTestApp({
    business: { monthlyChargePaise: 0 },
    rows: {
      products: [paper],
      customers: [customer],
      subscriptions: [subscription],
      priceVersions: [buildPriceVersion(dailyPrice)],
    },
  });
  return {
    app,
    getUnbilledPaise: async () => (await app.listRows('customers'))[0].unbilledPaise,
    async deliverToday(extraQty) {
      const [line] = await app.database.read((reader) => listDeliveryLines(reader, TODAY));
      await app.run(editLines, [{ line, status: 'delivered', extraQty }]);
    },
  };
}

it('replaces the daily price of a marked delivery', async () => {
  const { app, deliverToday, getUnbilledPaise } = await startApp();
  await deliverToday(0);

  await app.run(savePrice, monthlyPrice);

  expect(await getUnbilledPaise()).toBe(6633);
});

it('adds only the extra of a mark', async () => {
  const { app, deliverToday, getUnbilledPaise } = await startApp();
  await app.run(savePrice, monthlyPrice);

  await deliverToday(1);

  expect(await getUnbilledPaise()).toBe(6633 + 700);
});

it('takes off a pause', async () => {
  const { app, getUnbilledPaise } = await startApp();
  await app.run(savePrice, monthlyPrice);

  await app.run(
    (context, dates) =>
      enqueueWrite(context, 'pause', {
        ...dates,
        id: context.createUuid(),
        subscriptionId: subscription.id,
      }),
    { fromDate: '2026-11-02', toDate: '2026-11-05' },
  );

  expect(await getUnbilledPaise()).toBe(3980);
});

it('goes back to a new daily price', async () => {
  const { app, deliverToday, getUnbilledPaise } = await startApp();
  await app.run(savePrice, monthlyPrice);
  await deliverToday(1);

  await app.run(savePrice, { ...dailyPrice, pricePaise: 800, updatesDeliveries: true });

  expect(await getUnbilledPaise()).toBe(1600);
});

it('counts only the extras for a changed daily price', async () => {
  const { app, deliverToday } = await startApp();
  await deliverToday(2);

  const preview = await app.run(previewPrice, { ...monthlyPrice, pricePaise: 800 });

  expect(preview).toMatchObject({ deliveryCount: 1, differencePaise: 200 });
});
