import { randomUUID } from 'node:crypto';

import {
  buildCustomer,
  buildDelivery,
  buildPause,
  buildSubscription,
  TODAY,
} from '../../../../test/support/rowFactories';
import { buildLinesByDate } from '../../../services/stops';
import { summarizeDay } from './deliveryCalendar';

const subscription = buildSubscription({
  customerId: randomUUID(),
  productId: randomUUID(),
  endDate: '2026-11-25',
});
const pause = buildPause({ subscriptionId: subscription.id, fromDate: '2026-11-20' });
const holiday = { fromDate: '2026-11-15', toDate: '2026-11-15', routeId: null, productId: null };
const schedules = [
  { subscription, customer: buildCustomer(), versions: [], pauses: [pause], holidays: [holiday] },
];

function buildMonth(rows) {
  return buildLinesByDate({
    month: '2026-11',
    today: TODAY,
    schedules,
    localRows: [],
    serverRows: [],
    isRouteInScope: () => true,
    ...rows,
  });
}

it.each([
  ['2026-11-01', { state: 'delivered', quantity: 1 }],
  ['2026-11-02', null],
  ['2026-11-07', { state: 'delivered', quantity: 1.5 }],
  ['2026-11-08', { state: 'skipped', quantity: 0 }],
  ['2026-11-09', { state: 'unmarked', quantity: 1 }],
  ['2026-11-10', { state: 'scheduled', quantity: 1 }],
  ['2026-11-15', { state: 'holiday', quantity: 0 }],
  ['2026-11-20', { state: 'paused', quantity: 0 }],
  ['2026-11-26', null],
])('summarizes %s as %j', (date, expected) => {
  const linesByDate = buildMonth({
    serverRows: [buildDelivery(subscription, { date: '2026-11-01' })],
    localRows: [
      buildDelivery(subscription, { date: '2026-11-07', extraQty: 0.5 }),
      buildDelivery(subscription, { date: '2026-11-08', status: 'skipped' }),
    ],
  });

  expect(summarizeDay(linesByDate.get(date), { schedules, date, today: TODAY })).toEqual(expected);
});

it('omits the dates before the retained week until the server rows load', () => {
  const [firstDate] = buildMonth({ serverRows: undefined }).keys();

  expect(firstDate).toBe('2026-11-03');
});

it("shows no pending line on the dates of a route outside the member's scope", () => {
  const linesByDate = buildMonth({ isRouteInScope: (date) => date >= TODAY });

  expect(linesByDate.get('2026-11-09')).toEqual([]);
});

it('prefers an unsynced edit to the server row', () => {
  const linesByDate = buildMonth({
    serverRows: [buildDelivery(subscription, { date: '2026-11-01' })],
    localRows: [buildDelivery(subscription, { date: '2026-11-01', status: 'skipped' })],
  });

  expect(linesByDate.get('2026-11-01')).toMatchObject([{ status: 'skipped' }]);
});
