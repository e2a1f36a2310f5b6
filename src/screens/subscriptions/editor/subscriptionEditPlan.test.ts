import { listDates } from '@domain/dates';
import { buildVersion } from '@domain/subscriptionVersion';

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
import { applySubscriptionEdit, changeTerms } from '../../../services/subscriptions';
import { createEditBaseline, getValuesOn, planSubscriptionEdit } from './subscriptionEditPlan';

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

async function getBaseline(app, effectiveFrom) {
  const { schedules, deliveries } = await app.database.read((reader) =>
    findCustomerDetails(reader, customer.id, TODAY),
  );
  return createEditBaseline(schedules[0], deliveries, TODAY, effectiveFrom);
}

/** Returns the quantity due on each day from 9 to 14 November, after saving `changes` on the 10th. */
async function saveAndListQuantities(app, changes, effectiveFrom) {
  const baseline = await getBaseline(app, effectiveFrom);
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
    { restartsCycle: true },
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
  await app.run(changeTerms, {
    subscriptionId: subscription.id,
    quantity: 3,
    effectiveFrom: '2026-11-13',
  });

  expect(await saveAndListQuantities(app, { shift: 'evening' })).toEqual([1, 1, 1, 1, 3, 3]);
});

it('keeps a quantity change that takes effect before a later shift change', async () => {
  const app = await startApp();
  await app.run(changeTerms, {
    subscriptionId: subscription.id,
    quantity: 3,
    effectiveFrom: '2026-11-12',
  });
  const values = getValuesOn((await getBaseline(app)).schedule, '2026-11-13');

  expect(await saveAndListQuantities(app, { ...values, shift: 'evening' })).toEqual([
    1, 1, 1, 3, 3, 3,
  ]);
});

it('queues nothing when no value has changed', async () => {
  const app = await startApp({ pattern: 'weekdays', weekdays: [1, 4] });

  await saveAndListQuantities(app, {});

  expect(await app.listQueuedItems()).toEqual([]);
});

it('replaces a planned quantity with the current one', async () => {
  const app = await startApp(
    {},
    { subscriptionVersions: [buildVersion(subscription.id, '2026-11-13', { quantity: 2 })] },
  );

  expect(await saveAndListQuantities(app, { quantity: 1, startDate: '2026-11-13' })).toEqual([
    1, 1, 1, 1, 1, 1,
  ]);
});

it.each([
  ['postpones', { startDate: '2026-11-13' }, [1, 1, 1, 1, 1, 0]],
  ['adds a quantity to', { quantity: 2 }, [1, 1, 2, 0, 2, 0]],
  ['reverts', { pattern: 'daily' }, [1, 1, 1, 1, 1, 1]],
])('%s a planned pattern', async (_name, changes, expected) => {
  const version = buildVersion(subscription.id, '2026-11-11', { pattern: 'alternate' });
  const app = await startApp({}, { subscriptionVersions: [version] });

  expect(await saveAndListQuantities(app, changes, version.effectiveFrom)).toEqual(expected);
});

it('corrects the starting quantity, also over a version of the first day', async () => {
  const version = buildVersion(subscription.id, subscription.startDate, { quantity: 3 });
  const app = await startApp({}, { subscriptionVersions: [version] });

  expect(await saveAndListQuantities(app, { quantity: 2 }, subscription.startDate)).toEqual([
    2, 2, 2, 2, 2, 2,
  ]);
});

it('keeps one line on a marked day when a change is dated before it', async () => {
  const app = await startApp({}, { deliveries: [buildDelivery(subscription)] });
  const changes = { quantity: 2, shift: 'evening', startDate: '2026-11-09' };

  expect(await saveAndListQuantities(app, changes)).toEqual([2, 1, 2, 2, 2, 2]);
});
