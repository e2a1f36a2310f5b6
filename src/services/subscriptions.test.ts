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
  changeTerms,
  createSubscription,
  deletePause,
  endSubscriptions,
  pauseSubscriptions,
  resumeSubscriptions,
  updatePause,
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
const patternChange = {
  subscriptionId,
  quantity: 2,
  pattern: 'alternate',
  effectiveFrom: '2026-11-11',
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
  const schedules = await database.read((reader) => listSchedules(reader, customer));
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
    name: 'a deleted pause that two phones entered',
    rows: { pauses: [pause, { ...pause, id: route.id }] },
    service: deletePause,
    input: pause.id,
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
    service: changeTerms,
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
    name: 'a pattern change',
    service: changeTerms,
    input: patternChange,
    expected: [1, 2, 0, 2],
  },
  {
    name: 'a pattern change during a pause',
    rows: { pauses: [pause] },
    service: changeTerms,
    input: patternChange,
    expected: [0, 0, 0, 2],
  },
  {
    name: 'an extended pause',
    rows: { pauses: [{ ...pause, fromDate: '2026-11-08', toDate: TODAY }] },
    service: updatePause,
    input: { id: pause.id, fromDate: '2026-11-08', toDate: '2026-11-12' },
    expected: [0, 0, 0, 1],
  },
  {
    name: 'a postponed end',
    rows: { subscriptions: [{ ...subscription, endDate: TODAY }] },
    service: endSubscriptions,
    input: { subscriptionIds, stopDate: '2026-11-13' },
    expected: [1, 1, 1, 0],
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
  ['2026-11-11', [1, 0, 0, 0]],
  ['2026-11-13', [1, 1, 2, 0]],
])('ends a subscription and its continuation from %s', async (stopDate, expected) => {
  const next = buildSubscription({
    customerId: customer.id,
    productId: milk.id,
    quantity: 2,
    startDate: '2026-11-12',
  });
  const app = await startApp({ subscriptions: [{ ...subscription, endDate: '2026-11-11' }, next] });

  await app.run(endSubscriptions, { subscriptionIds: [subscriptionId, next.id], stopDate });

  expect(await listDueQuantities(app)).toEqual(expected);
});

it('queues a moved change as its terms on the new date and a deletion on the old one', async () => {
  const app = await startApp();
  await app.run(changeTerms, { subscriptionId, effectiveFrom: '2026-11-11', quantity: 2 });

  await app.run(changeTerms, {
    subscriptionId,
    previousEffectiveFrom: '2026-11-11',
    effectiveFrom: '2026-11-13',
  });

  expect((await app.listQueuedItems()).slice(1).map((item) => item.payload)).toEqual([
    { subscriptionId, effectiveFrom: '2026-11-13', quantity: 2 },
    { subscriptionId, effectiveFrom: '2026-11-11', isDeleted: true },
  ]);
});

it.each([
  ['CUSTOMER_INACTIVE', { customers: [{ ...customer, active: false }] }],
  ['PRODUCT_INACTIVE', { products: [{ ...milk, active: false }] }],
  ['NOT_FOUND', { customers: [] }],
])('refuses a new subscription with %s', async (code, rows) => {
  const app = await startApp(rows);
  const { trackedFromDate, ...input } = subscription;

  await expect(app.run(createSubscription, input)).rejects.toMatchObject({ code });
});
