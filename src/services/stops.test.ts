import { indexById } from '@domain/collections';

import { buildRoundRows } from '../../test/support/roundRows';
import { buildProduct, buildRoute, TODAY } from '../../test/support/rowFactories';
import { startTestApp } from '../../test/support/testApp';
import { listAllRoutes } from '../db/queries/masterData';
import { getRoundRows, getRoundSchedules } from '../db/queries/rounds';
import { getProgressRows } from '../db/queries/today';
import { deleteCustomer, saveCustomer } from './customers';
import { addExtra, markStop } from './deliveries';
import { deleteRoute, saveHoliday } from './routes';
import { buildStop, createRouteSummarizer } from './stops';
import { changeTerms } from './subscriptions';

const YESTERDAY = '2026-11-09';
const rows = buildRoundRows([{ name: 'Asha' }, { name: 'Bala' }, { name: 'Chitra' }]);
const routeId = rows.routes[0].id;
const otherRoute = buildRoute({ name: 'Route B' });
const balaId = rows.customers[1].id;
const subscriptionId = rows.subscriptions[0].id;

function startApp(overrides = {}) {
  return startTestApp({ rows: { ...rows, routes: [...rows.routes, otherRoute], ...overrides } });
}

async function listStops({ database }, date, id = routeId) {
  const { products, stopRows } = await database.read((reader) => getRoundRows(reader, date, id));
  const { rowsByCustomerId, holidays } = await database.read(getRoundSchedules);
  const options = { date, holidays, productsById: indexById(products), serverLines: [] };
  return stopRows.flatMap(
    (row) => buildStop(row, rowsByCustomerId[row.customer.id], options) ?? [],
  );
}

async function listStopLabels(app, date, id) {
  return (await listStops(app, date, id)).map((stop) => `${stop.stopNumber} ${stop.customer.name}`);
}

async function getFirstLine(app) {
  return (await listStops(app, TODAY))[0].lines[0];
}

async function countStopsByRoute({ database }, date) {
  const sources = {
    schedules: await database.read(getRoundSchedules),
    serverLines: [],
  };
  const { stopRows } = await database.read((reader) => getProgressRows(reader, date));
  const summaries = createRouteSummarizer(
    await database.read(listAllRoutes),
    sources,
    date,
  )(stopRows);
  return Object.fromEntries(summaries.map(({ route, total }) => [route?.name ?? 'none', total]));
}

describe.each([
  ['a move', saveCustomer, { id: balaId, routeId: otherRoute.id }, { 'Route A': 2, 'Route B': 1 }],
  ['deleting the route', deleteRoute, routeId, { 'Route B': 0, none: 3 }],
])('%s', (_name, service, input, expectedCounts) => {
  it("keeps yesterday's round in its order", async () => {
    const app = await startApp();

    await app.run(service, input);

    expect(await listStopLabels(app, YESTERDAY)).toEqual(['1 Asha', '2 Bala', '3 Chitra']);
  });

  it("changes only today's counts", async () => {
    const app = await startApp();

    await app.run(service, input);

    expect(await countStopsByRoute(app, YESTERDAY)).toEqual({ 'Route A': 3, 'Route B': 0 });
    expect(await countStopsByRoute(app, TODAY)).toEqual(expectedCounts);
  });

  it("leaves nothing due on yesterday's route holiday", async () => {
    const app = await startApp();
    await app.run(saveHoliday, { routeId, fromDate: YESTERDAY, toDate: YESTERDAY });

    await app.run(service, input);

    expect(await countStopsByRoute(app, YESTERDAY)).toEqual({ 'Route A': 0, 'Route B': 0 });
  });
});

it.each([
  ['a move', saveCustomer, { id: balaId, routeId: null }],
  ['a deactivation', saveCustomer, { id: balaId, active: false }],
  ['a deletion', deleteCustomer, balaId],
])('leaves no gap in the stop numbers after %s', async (_name, service, input) => {
  const app = await startApp();

  await app.run(service, input);

  expect(await listStopLabels(app, TODAY)).toEqual(['1 Asha', '2 Chitra']);
});

it.each([{ pattern: 'alternate' }, { quantity: 4 }, { quantity: 0.5 }])(
  'delivers the 4 L set for a day after the change %o',
  async (terms) => {
    const app = await startApp();
    await app.run(addExtra, { line: await getFirstLine(app), quantity: 3 });
    await app.run(changeTerms, { ...terms, subscriptionId, effectiveFrom: TODAY });

    await app.run(markStop, { lines: [await getFirstLine(app)], status: 'delivered' });

    expect(await getFirstLine(app)).toMatchObject({ deliveredQty: 4 });
  },
);

it('delivers the product in force on a line that was stored before the change', async () => {
  const curd = buildProduct({ name: 'Curd' });
  const app = await startApp({ products: [...rows.products, curd] });
  await app.run(addExtra, { line: await getFirstLine(app), quantity: 1 });
  await app.run(changeTerms, { subscriptionId, productId: curd.id, effectiveFrom: TODAY });

  await app.run(markStop, { lines: [await getFirstLine(app)], status: 'delivered' });

  expect(await getFirstLine(app)).toMatchObject({ productId: curd.id, deliveredQty: 2 });
});
