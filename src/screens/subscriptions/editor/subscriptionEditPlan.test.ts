import { listDates } from '@domain/dates';

import { listDeliveryLines } from '../../../../test/support/deliveryLines';
import {
  buildCustomer,
  buildDelivery,
  buildPause,
  buildProduct,
  buildSubscription,
  TODAY,
} from '../../../../test/support/rowFactories';
import { startTestApp } from '../../../../test/support/testApp';
import { findCustomerDetails } from '../../../db/queries/customers';
import { applySubscriptionEdit, changeQuantity } from '../../../services/subscriptions';
import { createEditBaseline, planSubscriptionEdit } from './subscriptionEditPlan';

const customer = buildCustomer();
const product = buildProduct();
const subscription = buildSubscription({
  customerId: customer.id,
  productId: product.id,
  startDate: '2026-11-01',
});

function startApp(overrides = {}, rows = {}) {
  return startTestApp({
    rows: {
      customers: [customer],
      products: [product],
      subscriptions: [{ ...subscription, ...overrides }],
      ...rows,
    },
  });
}

async function getBaseline(app) {
  const { schedules, deliveries } = await app.database.read((reader) =>
    findCustomerDetails(reader, customer.id),
  );
  return createEditBaseline(schedules[0], deliveries, TODAY);
}

/** Returns the quantity due on each day from 9 to 14 November, after saving `changes` on the 10th. */
async function saveAndListQuantities(app, changes) {
  const baseline = await getBaseline(app);
  await app.run(
    applySubscriptionEdit,
    planSubscriptionEdit(baseline, { ...baseline.values, ...changes }),
  );
  const days = await Promise.all(
    listDates('2026-11-09', '2026-11-14').map((date) =>
      app.database.read((reader) => listDeliveryLines(reader, date)),
    ),
  );
  return days.map((lines) => lines.reduce((total, line) => total + line.expectedQty, 0));
}

it.each([
  ['changes the quantity from tomorrow', {}, { quantity: 2 }, [1, 1, 2, 2, 2, 2]],
  ['changes the pattern from tomorrow', {}, { pattern: 'alternate' }, [1, 1, 1, 0, 1, 0]],
  ['ends on the last day', {}, { endDate: '2026-11-12' }, [1, 1, 1, 1, 0, 0]],
  [
    'keeps alternate days through a shift change',
    { pattern: 'alternate', startDate: '2026-11-02' },
    { shift: 'evening' },
    [0, 1, 0, 1, 0, 1],
  ],
  [
    'swaps alternate days on request',
    { pattern: 'alternate', startDate: '2026-11-02' },
    { swapsAlternateDays: true },
    [0, 1, 1, 0, 1, 0],
  ],
  [
    'postpones a subscription that has not started',
    { startDate: TODAY },
    { startDate: '2026-11-13' },
    [0, 0, 0, 0, 1, 1],
  ],
  [
    'adds a custom date',
    { pattern: 'custom', customDates: ['2026-11-09'] },
    { customDates: ['2026-11-09', '2026-11-14'] },
    [1, 0, 0, 0, 0, 1],
  ],
])('%s', async (_name, stored, changes, expected) => {
  expect(await saveAndListQuantities(await startApp(stored), changes)).toEqual(expected);
});

it('keeps a pause through a shift change', async () => {
  const pause = buildPause({
    subscriptionId: subscription.id,
    fromDate: TODAY,
    toDate: '2026-11-12',
  });
  const app = await startApp({}, { pauses: [pause] });

  expect(await saveAndListQuantities(app, { shift: 'evening' })).toEqual([1, 0, 0, 0, 1, 1]);
});

it('keeps a later quantity change through a shift change', async () => {
  const app = await startApp();
  await app.run(changeQuantity, {
    subscriptionId: subscription.id,
    quantity: 3,
    effectiveFrom: '2026-11-13',
  });

  expect(await saveAndListQuantities(app, { shift: 'evening' })).toEqual([1, 1, 1, 1, 3, 3]);
});

it('keeps a quantity change that takes effect before a later shift change', async () => {
  const app = await startApp();
  await app.run(changeQuantity, {
    subscriptionId: subscription.id,
    quantity: 3,
    effectiveFrom: '2026-11-12',
  });

  expect(await saveAndListQuantities(app, { shift: 'evening', startDate: '2026-11-13' })).toEqual([
    1, 1, 1, 3, 3, 3,
  ]);
});

it('queues nothing when no value has changed', async () => {
  const app = await startApp({ pattern: 'weekdays', weekdays: [1, 4] });

  await saveAndListQuantities(app, {});

  expect(await app.listQueuedItems()).toEqual([]);
});

it('allows no change on or before the latest mark', async () => {
  const app = await startApp(
    {},
    { deliveries: [buildDelivery(subscription, { date: '2026-11-08' })] },
  );

  expect((await getBaseline(app)).earliestChangeDate).toBe('2026-11-09');
});
