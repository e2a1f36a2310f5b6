import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildMark, createRoute, markDelivery } from '../support/factories.ts';
import { applyItem, applyItems, type TestItem } from '../support/outbox.ts';
import { fetchDeliveries, pullPage } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { buildOrder, createStop, getBalances, type TestStop } from '../support/stops.ts';

const server = setUpTestServer();
const date = '2026-11-01';
const markedAt = '2026-11-01T05:00:00+05:30';

function createAssumedStop(): Promise<TestStop> {
  return createStop(server, { route: { assumeDelivered: true } });
}

async function fetchStatuses({ owner }: TestStop): Promise<string[]> {
  const lines = await fetchDeliveries(owner, '2026-10-01', '2026-11-30');
  return lines.map((line) => line.status);
}

it('fills each day when it ends, and leaves today pending', async () => {
  const stop = await createAssumedStop();
  server.clock.setDate('2026-11-03');

  expect(await fetchStatuses(stop)).toEqual(['delivered', 'delivered', 'pending']);
});

it('sends the assumed mark in the first pull after midnight', async () => {
  const { owner } = await createAssumedStop();
  const { cursor } = await pullPage(owner);
  server.clock.setDate('2026-11-02');

  expect((await pullPage(owner, { since: cursor })).changes.deliveries).toMatchObject([
    { date, deliveredQty: 1, unitPricePaise: 6000, markSource: 'assumed', markedBy: null },
  ]);
});

it('fills days only from the date on which the flag was turned on', async () => {
  const stop = await createStop(server);
  server.clock.setDate('2026-11-03');

  await applyItem(stop.owner, 'route', {
    id: stop.routeId,
    assumeDelivered: true,
    actionDate: '2026-11-02',
  });

  expect(await fetchStatuses(stop)).toEqual(['pending', 'delivered', 'pending']);
});

it('stops filling days when the flag is turned off', async () => {
  const stop = await createAssumedStop();
  server.clock.setDate('2026-11-02');

  await applyItem(stop.owner, 'route', { id: stop.routeId, assumeDelivered: false });

  server.clock.setDate('2026-11-03');
  expect(await fetchStatuses(stop)).toEqual(['delivered', 'pending', 'pending']);
});

it('fills the ended days of a back-dated subscription', async () => {
  const stop = await createStop(server, {
    route: { assumeDelivered: true, actionDate: '2026-10-31' },
    subscription: { startDate: '2026-10-30' },
  });

  expect(await fetchStatuses(stop)).toEqual(['pending', 'delivered', 'pending']);
});

it('leaves a line pending when its assumed mark is undone', async () => {
  const stop = await createAssumedStop();
  server.clock.setDate('2026-11-02');

  await markDelivery(stop.owner, stop.subscription, { date, status: 'pending' });

  expect(await fetchStatuses(stop)).toEqual(['pending', 'pending']);
});

it('keeps an assumed mark in a locked period until the invoice is voided', async () => {
  const stop = await createAssumedStop();
  const { owner, subscriptionId } = stop;
  server.clock.setDate('2026-11-02');
  await owner.post('/invoices/generate', { month: '2026-11' }).expect(200);
  await owner.post('/invoices/finalize', { month: '2026-11' }).expect(200);
  const [invoice] = (await owner.get('/invoices', { month: '2026-11' })).body.items;

  await applyItem(owner, 'pause', { id: randomUUID(), subscriptionId, fromDate: date });
  expect(await fetchStatuses(stop)).toEqual(['delivered']);

  await owner.post('/invoices/void', { invoiceId: invoice.id, reason: 'Paused' }).expect(200);
  expect(await fetchStatuses(stop)).toEqual([]);
});

describe('after a customer moves to another route on the 3rd', () => {
  async function moveToAssumedRoute({ owner, customerId }: TestStop): Promise<string> {
    const { id: routeId } = await createRoute(owner, { assumeDelivered: true });
    server.clock.setDate('2026-11-03');
    await applyItem(owner, 'customer', { id: customerId, routeId });
    server.clock.setDate('2026-11-04');
    return routeId;
  }

  it('a back-dated change assumes no earlier day', async () => {
    const stop = await createStop(server);
    const { owner, subscriptionId } = stop;
    await moveToAssumedRoute(stop);

    await applyItem(owner, 'subscriptionVersion', {
      subscriptionId,
      quantity: 2,
      effectiveFrom: date,
    });

    expect(await fetchStatuses(stop)).toEqual(['pending', 'pending', 'delivered', 'pending']);
  });

  it('a holiday of the new route undoes no earlier day', async () => {
    const stop = await createAssumedStop();
    const routeId = await moveToAssumedRoute(stop);

    await applyItem(stop.owner, 'holiday', {
      id: randomUUID(),
      routeId,
      fromDate: date,
      toDate: '2026-11-04',
    });

    expect(await fetchStatuses(stop)).toEqual(['delivered', 'delivered']);
  });
});

function buildMarkItem(
  { owner, subscription }: TestStop,
  overrides: Parameters<typeof buildMark>[2],
): TestItem {
  return {
    entity: 'delivery',
    payload: buildMark(owner, subscription, { date, markedAt, ...overrides }),
  };
}

const OFFLINE_CHANGES: [string, number, (stop: TestStop) => TestItem][] = [
  ['a skip', 0, (stop) => buildMarkItem(stop, { status: 'skipped' })],
  ['an extra', 3, (stop) => buildMarkItem(stop, { status: undefined, extraQty: 2 })],
  ['an Undo', 1, (stop) => buildMarkItem(stop, { status: 'pending' })],
  [
    'an order',
    2,
    ({ owner, subscription }) => ({
      entity: 'delivery',
      payload: buildOrder(owner, subscription, { date, markedAt }),
    }),
  ],
  [
    'a pause',
    0,
    ({ subscriptionId }) => ({
      entity: 'pause',
      payload: { id: randomUUID(), subscriptionId, fromDate: date },
    }),
  ],
  [
    'a holiday',
    0,
    () => ({ entity: 'holiday', payload: { id: randomUUID(), fromDate: date, toDate: date } }),
  ],
  [
    'a quantity change',
    2,
    ({ subscriptionId }) => ({
      entity: 'subscriptionVersion',
      payload: { subscriptionId, quantity: 2, effectiveFrom: date },
    }),
  ],
  [
    'a deactivation',
    0,
    ({ customerId }) => ({
      entity: 'customer',
      payload: { id: customerId, active: false, actionDate: date },
    }),
  ],
];

describe.each([
  ['before', '2026-11-01'],
  ['after', '2026-11-02'],
])('a change that reaches the server %s midnight', (_order, arrivalDate) => {
  it.each(OFFLINE_CHANGES)('%s leaves %i delivered', async (_description, quantity, buildItem) => {
    const stop = await createAssumedStop();
    server.clock.setDate(arrivalDate);

    await applyItems(stop.owner, [buildItem(stop)]);

    server.clock.setDate('2026-11-02');
    expect(await getBalances(stop.owner)).toEqual({
      stockBalance: 0 - quantity,
      bottleCount: quantity,
    });
  });
});
