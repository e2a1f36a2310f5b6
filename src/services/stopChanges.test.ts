import { buildDeliveryLines } from '@domain/deliveryLines';
import { UNCHANGED_TERMS } from '@domain/terms';

import { buildCustomer, buildSubscription } from '../../test/support/rowFactories';
import { listStopChanges } from './stopChanges';

/** A Tuesday. */
const DATE = '2026-11-10';

/** By default, 3 of "milk" every morning since 2 November. */
function buildSchedule({
  subscription = {},
  version,
  pause,
  holiday,
  issueDates = [],
  customer = {},
} = {}) {
  return {
    subscription: buildSubscription({
      customerId: 'asha',
      productId: 'milk',
      quantity: 3,
      startDate: '2026-11-02',
      ...subscription,
    }),
    versions: version ? [{ ...UNCHANGED_TERMS, effectiveFrom: DATE, ...version }] : [],
    pauses: pause ? [pause] : [],
    holidays: holiday ? [{ routeId: null, productId: null, ...holiday }] : [],
    issues: issueDates.map((deliveryDate) => ({ productId: 'milk', deliveryDate })),
    customer: buildCustomer({ routeId: 'routeA', ...customer }),
  };
}

function describeChanges(schedules, { line = {}, ...scope } = {}) {
  const lines = buildDeliveryLines(schedules, [], DATE)
    .filter(({ shift }) => shift === 'morning')
    .map((scheduledLine) => ({ ...scheduledLine, ...line }));
  return listStopChanges(schedules, lines, {
    date: DATE,
    shift: 'morning',
    isFirstRound: false,
    ...scope,
  }).map(
    ({ kind, productId, previousQty, quantity }) =>
      `${kind} ${productId} ${previousQty}>${quantity}`,
  );
}

const alternate = { pattern: 'alternate' };
const fortnightly = { pattern: 'interval', intervalDays: 14, startDate: '2026-10-27' };
const monthly = { pattern: 'monthly', monthDays: [10], startDate: '2026-08-01' };
const byIssue = { pattern: 'issue', startDate: '2026-08-01' };
const today = { fromDate: DATE, toDate: DATE };
const yesterday = { fromDate: '2026-11-09', toDate: '2026-11-09' };

it.each([
  ['a daily home', {}],
  ['an alternate-day home on its day', { subscription: alternate }],
  [
    'an alternate-day home on its off day',
    { subscription: { ...alternate, startDate: '2026-11-01' } },
  ],
  ['a weekly home', { subscription: { pattern: 'weekdays', weekdays: [2] } }],
  ['a fortnightly home', { subscription: fortnightly }],
  [
    'a home with a 45-day interval',
    { subscription: { pattern: 'interval', intervalDays: 45, startDate: '2026-09-26' } },
  ],
  ['a monthly home', { subscription: monthly }],
  [
    'a monthly home whose previous date was a holiday',
    { subscription: monthly, holiday: { fromDate: '2026-10-10', toDate: '2026-10-10' } },
  ],
  ['a quarterly issue', { subscription: byIssue, issueDates: ['2026-08-10', DATE] }],
  ['the day after an issue', { subscription: byIssue, issueDates: ['2026-11-09'] }],
  ['a pause that covers only an off day', { subscription: alternate, pause: yesterday }],
  ['a quantity that changed yesterday', { version: { quantity: 5, effectiveFrom: '2026-11-09' } }],
  ['a holiday', { holiday: today }],
  ['the day after a holiday', { holiday: yesterday }],
  ['a subscription that ended two days ago', { subscription: { endDate: '2026-11-08' } }],
  ['a pause in the other shift', { subscription: { shift: 'evening' }, pause: today }],
])('reports no change for %s', (_name, facts) => {
  expect(describeChanges([buildSchedule(facts)])).toEqual([]);
});

it.each([
  [
    'a quantity that changed between two fortnightly dates',
    { subscription: fortnightly, version: { quantity: 5, effectiveFrom: '2026-11-01' } },
    ['quantity milk 3>5'],
  ],
  [
    'a pause on the date of an issue',
    { subscription: byIssue, issueDates: ['2026-08-10', DATE], pause: today },
    ['stopped milk 3>0'],
  ],
  ['a new quantity', { version: { quantity: 5 } }, ['quantity milk 3>5']],
  [
    'a quantity that changed on an off day',
    { subscription: alternate, version: { quantity: 5, effectiveFrom: '2026-11-09' } },
    ['quantity milk 3>5'],
  ],
  [
    'a quantity that changed on a holiday',
    { holiday: yesterday, version: { quantity: 5, effectiveFrom: '2026-11-09' } },
    ['quantity milk 3>5'],
  ],
  ['the first day of a pause', { pause: today }, ['stopped milk 3>0']],
  ['a later day of a pause', { pause: { ...yesterday, toDate: null } }, ['paused milk 3>0']],
  [
    'a pause that began on an off day',
    { subscription: alternate, pause: { ...yesterday, toDate: null } },
    ['stopped milk 3>0'],
  ],
  ['the day after a pause', { pause: yesterday }, ['resumed milk 3>3']],
  ['the day after the last', { subscription: { endDate: '2026-11-09' } }, ['stopped milk 3>0']],
  ['a first day', { subscription: { startDate: DATE } }, ['new milk 3>3']],
  ['another product', { version: { productId: 'curd' } }, ['new curd 3>3', 'stopped milk 3>0']],
  ['a move to the evening', { version: { shift: 'evening' } }, ['stopped milk 3>0']],
  [
    'a pattern that drops the day',
    { version: { pattern: 'weekdays', weekdays: [5] } },
    ['stopped milk 3>0'],
  ],
  [
    'a move from another route',
    { customer: { formerRoutes: [{ routeId: 'routeB', sequence: 1, toDate: '2026-11-09' }] } },
    ['new milk 3>3'],
  ],
])('reports %s', (_name, facts, expected) => {
  expect(describeChanges([buildSchedule(facts)])).toEqual(expected);
});

it('reports an extra for one day', () => {
  expect(describeChanges([buildSchedule()], { line: { extraQty: 2 } })).toEqual([
    'quantity milk 3>5',
  ]);
});

it('reports a one-off order', () => {
  expect(describeChanges([buildSchedule()], { line: { subscriptionId: null } })).toEqual([
    'order milk 3>3',
  ]);
});

it('reports no change for a sale at the door', () => {
  const line = { subscriptionId: null, saleId: 'sale', status: 'delivered' };

  expect(describeChanges([buildSchedule()], { line })).toEqual([]);
});

it.each([
  ['ravi', '2026-11-10T06:00:00+05:30', []],
  ['ravi', '2026-11-09T21:00:00+05:30', ['quantity milk 3>5']],
  ['owner', '2026-11-10T05:00:00+05:30', ['quantity milk 3>5']],
])(
  'reports an extra that %s set at %s, once ravi delivers it, as %j',
  (markedBy, markedAt, expectedChanges) => {
    const marks = [{ status: 'pending', markedBy, markedAt }];
    const line = { status: 'delivered', markedBy: 'ravi', extraQty: 2, marks };

    expect(describeChanges([buildSchedule()], { line })).toEqual(expectedChanges);
  },
);

it("reports no new stop on a route's first round", () => {
  const schedule = buildSchedule({ subscription: { startDate: DATE } });

  expect(describeChanges([schedule], { isFirstRound: true })).toEqual([]);
});

it('does not stop a product that a second subscription continues', () => {
  const ended = buildSchedule({ subscription: { endDate: '2026-11-09' } });
  const successor = buildSchedule({ subscription: { startDate: DATE } });

  expect(describeChanges([ended, successor])).toEqual(['new milk 3>3']);
});
