import { listDates } from '@domain/dates';

import { listDeliveryLines } from '../../test/support/deliveryLines';
import {
  buildCustomer,
  buildDelivery,
  buildPriceVersion,
  buildProduct,
  buildSubscription,
  TODAY,
} from '../../test/support/rowFactories';
import { startTestApp } from '../../test/support/testApp';
import { rejectOutboxItem } from '../db/outbox';
import { storeServerRows } from '../db/serverRows';
import { savePrice } from './catalogue';
import { saveCustomer } from './customers';
import { markRestDelivered, markStop } from './deliveries';

const milk = buildProduct();
const customer = buildCustomer();
const subscription = buildSubscription({
  customerId: customer.id,
  productId: milk.id,
  quantity: 0.5,
});

/** Half a litre costs ₹31.125, and the monthly charge is ₹10. */
async function startApp(customerOverrides = {}) {
  const app = await startTestApp({
    business: { monthlyChargePaise: 1000 },
    rows: {
      products: [milk],
      customers: [{ ...customer, ...customerOverrides }],
      subscriptions: [subscription],
      priceVersions: [buildPriceVersion({ productId: milk.id, pricePaise: 6225 })],
    },
  });
  const listLines = (date) => app.database.read((reader) => listDeliveryLines(reader, date));
  return {
    app,
    listLines,
    getUnbilledPaise: async () => (await app.listRows('customers'))[0].unbilledPaise,
    async deliverFrom(fromDate) {
      const lines = (await Promise.all(listDates(fromDate, TODAY).map(listLines))).flat();
      await app.run(markRestDelivered, { lines });
    },
  };
}

it('rounds unsynced marks together, and adds the monthly charge once', async () => {
  const { deliverFrom, getUnbilledPaise } = await startApp();

  await deliverFrom('2026-11-08');

  expect(await getUnbilledPaise()).toBe(9338 + 1000);
});

it("drops the monthly charge with the month's only delivery", async () => {
  const { app, deliverFrom, listLines, getUnbilledPaise } = await startApp();
  await deliverFrom(TODAY);

  await app.run(markStop, { lines: await listLines(TODAY), status: 'skipped' });

  expect(await getUnbilledPaise()).toBe(0);
});

it('keeps the monthly charge when the first of two marks is rejected', async () => {
  const { app, deliverFrom, getUnbilledPaise } = await startApp();
  await deliverFrom('2026-11-09');
  const [{ clientId }] = await app.listQueuedItems();

  await app.database.write((transaction) =>
    rejectOutboxItem(transaction, clientId, { code: 'FORBIDDEN' }),
  );

  expect(await getUnbilledPaise()).toBe(3113 + 1000);
});

it('stops counting an unsynced mark once its day is billed', async () => {
  const { app, deliverFrom, getUnbilledPaise } = await startApp();
  await deliverFrom('2026-11-09');
  const row = { ...customer, lockedThroughDates: ['2026-11-09'] };

  await app.database.write((transaction) =>
    storeServerRows(transaction, 'customers', [{ id: row.id, row }]),
  );

  expect(await getUnbilledPaise()).toBe(3113);
});

it('subtracts a skipped delivery that is too old for the phone to store', async () => {
  const lines = [{ productId: milk.id, pricePaise: 6000, gstRatePercent: 0, qty: 2 }];
  const { app, getUnbilledPaise } = await startApp({
    unbilledPaise: 13_000,
    unbilledMonths: [{ month: '2026-11', chargePaise: 1000, lines }],
  });
  const oldLine = buildDelivery(subscription, { date: '2026-11-01', unitPricePaise: 6000 });

  await app.run(markStop, { lines: [oldLine], status: 'skipped' });

  expect(await getUnbilledPaise()).toBe(10_000);
});

it('follows an unsynced price', async () => {
  const { app, deliverFrom, getUnbilledPaise } = await startApp();
  await deliverFrom(TODAY);

  await app.run(savePrice, {
    productId: milk.id,
    effectiveFrom: TODAY,
    pricePaise: 7000,
    updatesDeliveries: true,
  });

  expect(await getUnbilledPaise()).toBe(3500 + 1000);
});

it("follows the customer's unsynced monthly charge", async () => {
  const { app, deliverFrom, getUnbilledPaise } = await startApp();
  await deliverFrom(TODAY);

  await app.run(saveCustomer, { id: customer.id, monthlyChargePaise: 0 });

  expect(await getUnbilledPaise()).toBe(3113);
});
