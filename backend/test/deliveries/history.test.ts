import { expect, it } from 'vitest';
import { createMember } from '../support/accounts.ts';
import { createSubscribedCustomer, markDelivery } from '../support/factories.ts';
import { fetchDeliveries } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createStop } from '../support/stops.ts';

const server = setUpTestServer();
const range = { fromDate: '2026-11-01', toDate: '2026-11-30' };

async function createTwoStops() {
  const stop = await createStop(server);
  const { customer: unroutedCustomer } = await createSubscribedCustomer(stop.owner);
  return { ...stop, unroutedCustomer };
}

it.each(['customerId', 'routeId'] as const)('filters by %s', async (key) => {
  const stop = await createTwoStops();

  const { body } = await stop.owner.get('/deliveries', { ...range, [key]: stop[key] });

  expect(body.items).toMatchObject([{ customerId: stop.customerId, status: 'pending' }]);
});

it('continues from nextCursor in the middle of a date', async () => {
  const { owner } = await createTwoStops();
  server.clock.setDate('2026-11-02');

  const { body: first } = await owner.get('/deliveries', { ...range, limit: 3 });
  const { body: second } = await owner.get('/deliveries', { ...range, cursor: first.nextCursor });

  expect([...first.items, ...second.items]).toEqual(
    await fetchDeliveries(owner, range.fromDate, range.toDate),
  );
  expect(second).toMatchObject({ items: [{ date: '2026-11-02' }], nextCursor: null });
});

it("lists only staff's own route, without prices", async () => {
  const { owner, routeId, subscription, customerId } = await createTwoStops();
  const staff = await createMember(owner, { routeIds: [routeId] });
  await markDelivery(owner, subscription);

  expect(await fetchDeliveries(staff, '2026-11-01')).toMatchObject([
    { customerId, status: 'delivered', unitPricePaise: null },
  ]);
});

it("refuses a customer outside staff's routes", async () => {
  const { owner, routeId, unroutedCustomer } = await createTwoStops();
  const staff = await createMember(owner, { routeIds: [routeId] });

  const { body } = await staff.get('/deliveries', { ...range, customerId: unroutedCustomer.id });

  expect(body.code).toBe('ROUTE_NOT_ASSIGNED');
});

it('refuses a range that ends before it starts', async () => {
  const { owner } = await createStop(server);

  const { body } = await owner.get('/deliveries', { ...range, toDate: '2026-10-31' });

  expect(body.details.issues).toEqual([{ path: 'toDate', message: 'END_BEFORE_START' }]);
});
