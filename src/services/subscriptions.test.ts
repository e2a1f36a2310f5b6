import { listDates } from '@domain/dates';
import { sumQuantities } from '@domain/quantities';
import { getExpectedQuantity } from '@domain/schedule';

import {
  buildCustomer,
  buildPause,
  buildProduct,
  buildRoute,
  buildSubscription,
  TODAY,
} from '../../test/support/rowFactories';
import { startTestApp } from '../../test/support/testApp';
import { listSchedules } from '../db/queries/schedules';
import { saveProduct } from './catalogue';
import { deleteHoliday, saveHoliday } from './routes';
import {
  changeQuantity,
  createSubscription,
  deletePause,
  pauseSubscriptions,
  resumeSubscriptions,
  updateSubscription,
} from './subscriptions';

const route = buildRoute();
const milk = buildProduct();
const customer = buildCustomer({ routeId: route.id });
const subscription = buildSubscription({ customerId: customer.id, productId: milk.id });
const subscriptionId = subscription.id;
const subscriptionIds = [subscriptionId];
const pause = buildPause({ subscriptionId, fromDate: TODAY, toDate: '2026-11-12' });
const holiday = {
  id: route.id,
  fromDate: '2026-11-11',
  toDate: '2026-11-11',
  routeId: route.id,
  productId: null,
  note: null,
};
const replacement = {
  ...subscription,
  quantity: 2,
  startDate: '2026-11-11',
  replacesSubscriptionId: subscriptionId,
};

function startApp(rows = {}) {
  return startTestApp({
    rows: {
      routes: [route],
      products: [milk],
      customers: [customer],
      subscriptions: [subscription],
      ...rows,
    },
  });
}

/** The quantity that is due on each of 10 to 13 November. */
async function listDueQuantities({ database }) {
  const schedules = await database.read((reader) => listSchedules(reader, { routeId: route.id }));
  return listDates(TODAY, '2026-11-13').map((date) =>
    sumQuantities(schedules.map((schedule) => getExpectedQuantity(schedule, date))),
  );
}

it.each([
  {
    name: 'a pause',
    service: pauseSubscriptions,
    input: { subscriptionIds, fromDate: TODAY, toDate: '2026-11-12' },
    expected: [0, 0, 0, 1],
  },
  {
    name: 'an open pause',
    service: pauseSubscriptions,
    input: { subscriptionIds, fromDate: '2026-11-11' },
    expected: [1, 0, 0, 0],
  },
  {
    name: 'a resume',
    rows: { pauses: [pause] },
    service: resumeSubscriptions,
    input: { subscriptionIds, resumeDate: '2026-11-11' },
    expected: [0, 1, 1, 1],
  },
  {
    name: 'a resume on the first day',
    rows: { pauses: [pause] },
    service: resumeSubscriptions,
    input: { subscriptionIds, resumeDate: TODAY },
    expected: [1, 1, 1, 1],
  },
  {
    name: 'a deleted pause',
    rows: { pauses: [pause] },
    service: deletePause,
    input: pause.id,
    expected: [1, 1, 1, 1],
  },
  {
    name: 'a quantity change',
    service: changeQuantity,
    input: { subscriptionId, quantity: 0.5, effectiveFrom: '2026-11-12' },
    expected: [1, 1, 0.5, 0.5],
  },
  {
    name: 'an end date',
    service: updateSubscription,
    input: { id: subscriptionId, endDate: '2026-11-11' },
    expected: [1, 1, 0, 0],
  },
  {
    name: 'a replacement',
    service: createSubscription,
    input: { ...replacement, pattern: 'alternate' },
    expected: [1, 2, 0, 2],
  },
  {
    name: 'a replacement during a pause',
    rows: { pauses: [pause] },
    service: createSubscription,
    input: replacement,
    expected: [0, 0, 0, 2],
  },
  { name: 'a holiday', service: saveHoliday, input: holiday, expected: [1, 0, 1, 1] },
  {
    name: 'a deleted holiday',
    rows: { holidays: [holiday] },
    service: deleteHoliday,
    input: holiday.id,
    expected: [1, 1, 1, 1],
  },
  {
    name: 'a deactivated product',
    service: saveProduct,
    input: { id: milk.id, active: false },
    expected: [0, 0, 0, 0],
  },
])('changes the schedule offline after $name', async ({ rows, service, input, expected }) => {
  const app = await startApp(rows);

  await app.run(service, input);

  expect(await listDueQuantities(app)).toEqual(expected);
});

it.each([
  ['CUSTOMER_INACTIVE', { customers: [{ ...customer, active: false }] }],
  ['PRODUCT_INACTIVE', { products: [{ ...milk, active: false }] }],
  ['NOT_FOUND', { customers: [] }],
])('refuses a new subscription with %s', async (code, rows) => {
  const app = await startApp(rows);

  await expect(app.run(createSubscription, subscription)).rejects.toMatchObject({ code });
});
