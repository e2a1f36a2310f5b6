import {
  buildCustomer,
  buildDelivery,
  buildProduct,
  buildSubscription,
  TODAY,
} from '../../test/support/rowFactories';
import { startTestApp } from '../../test/support/testApp';
import { listCustomerDays } from '../db/queries/customerDays';
import { decideRequests } from './customerRequests';

const milk = buildProduct();
const customer = buildCustomer();
const key = { customerId: customer.id, productId: milk.id };
const subscription = buildSubscription({ ...key, quantity: 1 });
const order = {
  ...key,
  id: '5b0f6c1e-3f0a-5c57-9d55-0d5a4f1f7a10',
  action: 'order',
  fromDate: TODAY,
  date: TODAY,
  shift: 'morning',
  quantity: 2,
  createdAt: '2026-11-09T15:00:00.000Z',
  status: 'pending',
};
const ACCEPTANCE = { requests: [order], status: 'accepted' };

function startApp(request = order, deliveries = []) {
  const rows = { products: [milk], customers: [customer], subscriptions: [subscription] };
  return startTestApp({ rows: { ...rows, deliveries, customerRequests: [request] } });
}

async function getRoundQuantity(app) {
  const [day] = await app.database.read((reader) => listCustomerDays(reader, TODAY, [customer.id]));
  return day.items[0].quantity;
}

it.each([
  [{ action: 'order' }, 3],
  [{ action: 'quantity' }, 2],
  [{ action: 'pause', quantity: null }, 0],
])('shows an accepted %j on the round before it syncs', async (overrides, expectedQty) => {
  const app = await startApp({ ...order, ...overrides });

  await app.run(decideRequests, ACCEPTANCE);

  expect(await getRoundQuantity(app)).toBe(expectedQty);
});

it('queues one item for a double tap', async () => {
  const app = await startApp();

  await Promise.all([app.run(decideRequests, ACCEPTANCE), app.run(decideRequests, ACCEPTANCE)]);

  expect(await app.listQueuedItems()).toMatchObject([{ entity: 'requestDecision' }]);
});

it('leaves the round alone for a declined request', async () => {
  const app = await startApp();

  await app.run(decideRequests, { requests: [order], status: 'declined' });

  expect(await getRoundQuantity(app)).toBe(1);
});

it('counts a request for a marked stop as expired', async () => {
  const app = await startApp(order, [buildDelivery(subscription)]);

  expect(await app.run(decideRequests, ACCEPTANCE)).toBe(1);
});

it('queues only the first answer to a request that the phone does not hold', async () => {
  const app = await startTestApp({ rows: { products: [milk], customers: [customer] } });
  await app.run(decideRequests, ACCEPTANCE);

  await app.run(decideRequests, { requests: [order], status: 'declined' });

  expect(await app.listQueuedItems()).toMatchObject([{ payload: { status: 'accepted' } }]);
});
