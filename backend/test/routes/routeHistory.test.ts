import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMember } from '../support/accounts.ts';
import { buildMark, createRoute, markDeliveries } from '../support/factories.ts';
import { applyItem, pushItem } from '../support/outbox.ts';
import { billRestOfMonth, createStop } from '../support/stops.ts';
import { fetchDeliveries, pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const dates = { fromDate: '2026-11-01', toDate: '2026-11-05' };

/** The stop has been on Route A from the 1st through today, the 5th. */
async function createTwoRoutes(overrides?: Parameters<typeof createStop>[1]) {
  const stop = await createStop(server, overrides);
  const { id: otherRouteId } = await createRoute(stop.owner, { name: 'Route B' });
  server.clock.setDate(dates.toDate);
  return { ...stop, otherRouteId };
}
type Fixture = Awaited<ReturnType<typeof createTwoRoutes>>;

function moveCustomer(
  { owner, customerId }: Fixture,
  routeId: string | null,
  actionDate = '2026-11-03',
) {
  return applyItem(owner, 'customer', { id: customerId, routeId, actionDate });
}

function editRoute({ owner, routeId }: Fixture, fields: object, actionDate = '2026-11-03') {
  return applyItem(owner, 'route', { ...fields, id: routeId, actionDate });
}

async function fetchRouteDays({ owner }: Fixture, routeId: string): Promise<number[]> {
  const { items } = (await owner.get('/deliveries', { ...dates, routeId }).expect(200)).body;
  return items.map((line: { date: string }) => Number(line.date.slice(8)));
}

async function fetchSalesByRoute({ owner }: Fixture) {
  return (await owner.get('/reports/month', { month: '2026-11' }).expect(200)).body.sales.byRoute;
}

describe('after a move to Route B on the 3rd', () => {
  async function createMovedStop() {
    const fixture = await createTwoRoutes();
    await moveCustomer(fixture, fixture.otherRouteId);
    return fixture;
  }

  it('lists each delivery under the route of its date', async () => {
    const fixture = await createMovedStop();

    expect(await fetchRouteDays(fixture, fixture.routeId)).toEqual([1, 2]);
    expect(await fetchRouteDays(fixture, fixture.otherRouteId)).toEqual([3, 4, 5]);
  });

  it('counts each sale on the route of its date', async () => {
    const fixture = await createMovedStop();

    await markDeliveries(fixture.owner, fixture.subscription, dates.fromDate, dates.toDate);

    expect(await fetchSalesByRoute(fixture)).toMatchObject([
      { name: 'Route B', amountPaise: 18_000 },
      { name: 'Route A', amountPaise: 12_000 },
    ]);
  });

  it('applies a holiday added to Route A later only to the days before the move', async () => {
    const { owner, routeId } = await createMovedStop();

    await applyItem(owner, 'holiday', { id: randomUUID(), routeId, ...dates });

    expect(await billRestOfMonth(owner, '2026-11')).toEqual([12_000]);
  });

  it('keeps Route B when a move dated the 2nd arrives', async () => {
    const fixture = await createMovedStop();

    await moveCustomer(fixture, null, '2026-11-02');

    expect(await fetchRouteDays(fixture, fixture.routeId)).toEqual([1]);
    expect(await fetchRouteDays(fixture, fixture.otherRouteId)).toEqual([3, 4, 5]);
  });

  it.each([
    ['2026-11-02', 'applied'],
    ['2026-11-03', 'rejected'],
  ])("a mark of %s by Route A's staff is %s", async (date, status) => {
    const { owner, routeId, subscription } = await createMovedStop();
    const staff = await createMember(owner, { routeIds: [routeId] });

    const result = await pushItem(staff, 'delivery', buildMark(staff, subscription, { date }));

    expect(result.status).toBe(status);
  });

  it("sends Route A's staff nothing of the customer", async () => {
    const { owner, routeId } = await createMovedStop();
    const staff = await createMember(owner, { routeIds: [routeId] });

    expect(await pullRows(staff, 'customers')).toEqual([]);
    expect((await staff.get('/deliveries', { ...dates, routeId })).body.items).toEqual([]);
  });
});

it("keeps a deleted route's name on its sales", async () => {
  const fixture = await createTwoRoutes();
  await markDeliveries(fixture.owner, fixture.subscription, '2026-11-01', '2026-11-02');

  await editRoute(fixture, { isDeleted: true });

  expect(await fetchSalesByRoute(fixture)).toMatchObject([
    { name: 'Route A', amountPaise: 12_000 },
  ]);
});

it('keeps a move on the 2nd that syncs after the old route was deleted on the 3rd', async () => {
  const fixture = await createTwoRoutes();
  await editRoute(fixture, { isDeleted: true });

  await moveCustomer(fixture, fixture.otherRouteId, '2026-11-02');

  expect(await fetchRouteDays(fixture, fixture.otherRouteId)).toEqual([2, 3, 4, 5]);
});

describe.each<[string, (fixture: Fixture) => Promise<void>]>([
  ['a move', (fixture) => moveCustomer(fixture, fixture.otherRouteId)],
  ['a deletion', (fixture) => editRoute(fixture, { isDeleted: true })],
  ['turning the flag off', (fixture) => editRoute(fixture, { assumeDelivered: false })],
])('%s on the 3rd that reaches an assumed route on the 5th', (_title, applyChange) => {
  async function createChangedStop() {
    const fixture = await createTwoRoutes({ route: { assumeDelivered: true } });
    await applyChange(fixture);
    return fixture;
  }

  async function fetchQuantities({ owner }: Fixture): Promise<number[]> {
    return (await fetchDeliveries(owner, dates.fromDate, dates.toDate)).map(
      (line) => line.deliveredQty,
    );
  }

  it('leaves only the earlier days assumed', async () => {
    expect(await fetchQuantities(await createChangedStop())).toEqual([1, 1, 0, 0, 0]);
  });

  it('assumes the earlier days again after a pause is added and deleted', async () => {
    const fixture = await createChangedStop();
    const pause = { id: randomUUID(), subscriptionId: fixture.subscriptionId, ...dates };
    await applyItem(fixture.owner, 'pause', pause);

    await applyItem(fixture.owner, 'pause', { id: pause.id, isDeleted: true });

    expect(await fetchQuantities(fixture)).toEqual([1, 1, 0, 0, 0]);
  });
});
