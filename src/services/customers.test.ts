import {
  buildCustomer,
  buildProduct,
  buildRoute,
  buildSubscription,
  TODAY,
} from '../../test/support/rowFactories';
import { listDeliveryLines } from '../../test/support/deliveryLines';
import { startTestApp } from '../../test/support/testApp';
import { listRouteCustomers } from '../db/queries/masterData';
import { quickAddCustomer, saveCustomer } from './customers';
import { deleteRoute, reorderStops } from './routes';

const route = buildRoute();
const milk = buildProduct();
const asha = buildCustomer({ name: 'Asha', routeId: route.id, sequence: 1 });
const bala = buildCustomer({ name: 'Bala', routeId: route.id, sequence: 2 });

async function startApp(rows = {}) {
  const app = await startTestApp({
    rows: { routes: [route], products: [milk], customers: [asha, bala], ...rows },
  });
  async function listStopNames(routeId = route.id) {
    const stops = await app.database.read((reader) => listRouteCustomers(reader, routeId));
    return stops.map(({ name }) => name);
  }
  return { app, listStopNames };
}

describe('saveCustomer', () => {
  it('sends only the changed fields', async () => {
    const { app } = await startApp();

    await app.run(saveCustomer, { ...asha, phone: '+91 98765 43210' });

    expect((await app.listQueuedItems())[0].payload).toEqual({
      id: asha.id,
      phone: '9876543210',
      actionDate: TODAY,
    });
  });

  it('queues nothing when no field changed', async () => {
    const { app } = await startApp();

    await app.run(saveCustomer, asha);

    expect(await app.listQueuedItems()).toEqual([]);
  });

  it.each([{ name: '' }, { name: 'A'.repeat(81) }, { name: 'Chitra', phone: '5876543210' }])(
    'refuses %j',
    async (fields) => {
      const { app } = await startApp();

      await expect(app.run(saveCustomer, fields)).rejects.toMatchObject({
        code: 'VALIDATION_FAILED',
      });
    },
  );

  it('shows the opening values of a new customer', async () => {
    const { app } = await startApp({ customers: [] });

    await app.run(saveCustomer, {
      name: 'Chitra',
      openingBalancePaise: -500,
      depositPaise: 300,
      openingContainers: { can: 6 },
    });

    expect(await app.listRows('customers')).toMatchObject([
      { balancePaise: -500, depositPaise: 300, canCount: 6 },
    ]);
  });

  it('ends the subscriptions of a deactivated customer', async () => {
    const { app } = await startApp({
      subscriptions: [buildSubscription({ customerId: asha.id, productId: milk.id })],
    });

    await app.run(saveCustomer, { id: asha.id, active: false });

    expect(await app.listRows('subscriptions')).toMatchObject([{ endDate: '2026-11-09' }]);
  });
});

it("applies the new route's holiday to a moved customer only from the move", async () => {
  const holiday = {
    id: route.id,
    routeId: route.id,
    productId: null,
    note: null,
    fromDate: '2026-11-09',
    toDate: TODAY,
  };
  const subscriptions = [buildSubscription({ customerId: asha.id, productId: milk.id })];
  const { app } = await startApp({
    customers: [{ ...asha, routeId: null }],
    holidays: [holiday],
    subscriptions,
  });

  await app.run(saveCustomer, { id: asha.id, routeId: route.id });

  expect(await app.database.read((reader) => listDeliveryLines(reader, '2026-11-09'))).toHaveLength(
    1,
  );
  expect(await app.database.read((reader) => listDeliveryLines(reader, TODAY))).toEqual([]);
});

describe('quickAddCustomer', () => {
  const subscription = { productId: milk.id, quantity: 1, pattern: 'daily', startDate: TODAY };

  it('queues the customer before the subscription', async () => {
    const { app } = await startApp();

    await app.run(quickAddCustomer, {
      customer: { name: 'Chitra' },
      subscriptions: [subscription],
    });

    expect(await app.listQueuedItems()).toMatchObject([
      { entity: 'customer' },
      { entity: 'subscription' },
    ]);
  });

  it('stores no customer when the subscription is invalid', async () => {
    const { app } = await startApp({ customers: [] });
    const input = {
      customer: { name: 'Chitra' },
      subscriptions: [{ ...subscription, quantity: 0 }],
    };

    await expect(app.run(quickAddCustomer, input)).rejects.toMatchObject({
      code: 'VALIDATION_FAILED',
    });

    expect(await app.listRows('customers')).toEqual([]);
  });
});

describe('stop order', () => {
  it.each([
    ['at the end by default', undefined, ['Asha', 'Bala', 'Chitra']],
    ['first', null, ['Chitra', 'Asha', 'Bala']],
    ['after a neighbour', asha.id, ['Asha', 'Chitra', 'Bala']],
  ])('inserts a new customer %s', async (_, afterCustomerId, expectedNames) => {
    const { app, listStopNames } = await startApp();

    await app.run(saveCustomer, { name: 'Chitra', routeId: route.id, afterCustomerId });

    expect(await listStopNames()).toEqual(expectedNames);
  });

  it('keeps a stop that a reorder does not name after its predecessor', async () => {
    const { app, listStopNames } = await startApp();
    await app.run(saveCustomer, { name: 'Chitra', routeId: route.id });

    await app.run(reorderStops, { routeId: route.id, customerIds: [bala.id, asha.id] });

    expect(await listStopNames()).toEqual(['Bala', 'Chitra', 'Asha']);
  });

  it('leaves the customers of a deleted route without a route', async () => {
    const { app, listStopNames } = await startApp();

    await app.run(deleteRoute, route.id);

    expect(await app.listRows('routes')).toMatchObject([{ deletedDate: '2026-11-10' }]);
    expect(await listStopNames(null)).toEqual(['Asha', 'Bala']);
  });
});
