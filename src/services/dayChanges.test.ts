import { buildDeliveryLines } from '@domain/deliveryLines';
import { getPlannedQuantity } from '@domain/marks';
import { sumQuantities } from '@domain/quantities';

import {
  buildCustomer,
  buildDelivery,
  buildPause,
  buildProduct,
  buildSubscription,
  TODAY,
} from '../../test/support/rowFactories';
import { startTestApp } from '../../test/support/testApp';
import { listChangedCustomerDays } from '../db/queries/customerDays';
import { listSchedules } from '../db/queries/schedules';
import { changeDayItem } from './dayChanges';

const TOMORROW = '2026-11-11';
const NEXT_DATE = '2026-11-12';
const CHANGES = {
  None: { kind: 'none' },
  '+': { kind: 'add', quantity: 1 },
  '-': { kind: 'add', quantity: -1 },
  Undo: { kind: 'reset' },
};

const milk = buildProduct();
const customer = buildCustomer();
const terms = { customerId: customer.id, productId: milk.id, quantity: 2 };
const subscription = buildSubscription(terms);

function startApp(rows = {}) {
  return startTestApp({
    rows: { products: [milk], customers: [customer], subscriptions: [subscription], ...rows },
  });
}

function buildPauses(...ranges) {
  return ranges.map(([fromDate, toDate]) =>
    buildPause({ subscriptionId: subscription.id, fromDate, toDate }),
  );
}

/** `taps` holds keys of `CHANGES`, separated by spaces. No tap waits for the previous one. */
function applyTaps(app, taps, keyOverrides = {}) {
  const key = { ...terms, date: TOMORROW, shift: 'morning', ...keyOverrides };
  return Promise.all(
    taps.split(' ').map((tap) => app.run(changeDayItem, { key, change: CHANGES[tap] })),
  );
}

async function listRoundLines(app, date = TOMORROW) {
  const schedules = await app.database.read((reader) => listSchedules(reader, customer));
  const storedLines = (await app.listRows('deliveries')).filter((line) => line.date === date);
  return buildDeliveryLines(schedules, storedLines, date);
}

async function getRoundQuantity(app, date = TOMORROW) {
  return sumQuantities((await listRoundLines(app, date)).map(getPlannedQuantity));
}

async function listChanges(app) {
  const days = await app.database.read((reader) => listChangedCustomerDays(reader, TOMORROW));
  return days.flatMap(({ items }) =>
    items.map(({ regularQty, quantity }) => [regularQty, quantity]),
  );
}

describe('a daily subscription of 2', () => {
  it.each([
    ['None', 0],
    ['+ +', 4],
    ['-', 1],
    ['- - -', 0],
    ['None +', 1],
    ['+ + None', 0],
    ['+ + None +', 1],
  ])('after "%s" has %d on the round and in the list of changes', async (taps, expectedQty) => {
    const app = await startApp();

    await applyTaps(app, taps);

    expect(await getRoundQuantity(app)).toBe(expectedQty);
    expect(await listChanges(app)).toEqual([[2, expectedQty]]);
    expect(await getRoundQuantity(app, NEXT_DATE)).toBe(2);
  });

  it.each(['None Undo', '+ Undo', '+ -', 'None + +', '+ None Undo Undo'])(
    'is unchanged after "%s"',
    async (taps) => {
      const app = await startApp();

      await applyTaps(app, taps);

      expect(await getRoundQuantity(app)).toBe(2);
      expect(await listChanges(app)).toEqual([]);
    },
  );

  it('gets one pause from None twice', async () => {
    const app = await startApp();

    await applyTaps(app, 'None None');

    expect(await app.listQueuedItems()).toMatchObject([
      { entity: 'pause', payload: { fromDate: TOMORROW, toDate: TOMORROW } },
    ]);
  });

  it('loses the pauses of two phones with one Undo', async () => {
    const app = await startApp({ pauses: buildPauses([TOMORROW, TOMORROW], [TOMORROW, TOMORROW]) });

    await applyTaps(app, 'Undo');

    expect(await app.listRows('pauses')).toEqual([]);
  });

  it('is not changed once it is marked', async () => {
    const app = await startApp({ deliveries: [buildDelivery(subscription)] });

    await applyTaps(app, 'None +', { date: TODAY });

    expect(await app.listQueuedItems()).toEqual([]);
  });
});

describe('several subscriptions', () => {
  it('keep the other shift after None', async () => {
    const evening = buildSubscription({ ...terms, shift: 'evening' });
    const app = await startApp({ subscriptions: [subscription, evening] });

    await applyTaps(app, 'None', { shift: 'evening' });

    expect(await listRoundLines(app)).toMatchObject([{ shift: 'morning', expectedQty: 2 }]);
  });

  it('of one product and shift are all paused by None', async () => {
    const app = await startApp({ subscriptions: [subscription, buildSubscription(terms)] });

    await applyTaps(app, 'None');

    expect(await listChanges(app)).toEqual([[4, 0]]);
  });
});

describe.each([
  [
    'an alternate off day',
    { subscriptions: [{ ...subscription, pattern: 'alternate', startDate: TODAY }] },
  ],
  ['a day within a longer pause', { pauses: buildPauses([TODAY, null]) }],
])('%s', (_name, rows) => {
  it('gets one order from + twice', async () => {
    const app = await startApp(rows);

    await applyTaps(app, '+ +');

    expect(await listRoundLines(app)).toMatchObject([{ subscriptionId: null, expectedQty: 2 }]);
  });

  it.each([
    ['None', []],
    ['+ + None', []],
    ['+ Undo', []],
    ['+ - +', [[0, 1]]],
  ])('after "%s" lists the changes %j', async (taps, expectedChanges) => {
    const app = await startApp(rows);

    await applyTaps(app, taps);

    expect(await listChanges(app)).toEqual(expectedChanges);
  });
});

describe('a longer pause that starts on the date', () => {
  const pauses = buildPauses([TOMORROW, NEXT_DATE]);

  it('stays whole after +', async () => {
    const app = await startApp({ pauses });

    await applyTaps(app, '+');

    expect(await getRoundQuantity(app)).toBe(1);
    expect(await app.listRows('pauses')).toEqual(pauses);
  });

  it('is deleted by Undo', async () => {
    const app = await startApp({ pauses });

    await applyTaps(app, 'Undo');

    expect(await getRoundQuantity(app, NEXT_DATE)).toBe(2);
  });
});
