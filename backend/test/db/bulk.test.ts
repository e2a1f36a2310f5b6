import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { insertRows, planIncrement, updateRows, upsertRows } from '../../src/db/bulk.ts';
import { customers, routes } from '../../src/db/schema/customers.ts';
import { indexById } from '../../src/domain/collections.ts';
import { createOwner } from '../support/accounts.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

const KEYS = ['id', 'businessId', 'syncVersion', 'name'];

async function insertRoutes(names) {
  const { businessId } = await createOwner(server);
  const rows = names.map((name) => ({ id: randomUUID(), businessId, syncVersion: 1, name }));
  await insertRows(server.database, routes, KEYS, rows);
  return { businessId, rows };
}

async function listRouteNames(businessId) {
  const rows = await server.database.select().from(routes).where(eq(routes.businessId, businessId));
  return rows.map(({ name }) => name).sort();
}

const OVERWRITES = [
  ['upsertRows', (row) => upsertRows(server.database, routes, KEYS, [row], ['id'])],
  [
    'updateRows',
    (row) =>
      updateRows(
        { transaction: server.database, businessId: row.businessId },
        routes,
        ['name'],
        [row],
      ),
  ],
];

it('inserts more values than a statement may have parameters', async () => {
  const { businessId } = await insertRoutes(Array(17_000).fill('Route'));

  expect(await listRouteNames(businessId)).toHaveLength(17_000);
});

it('stores quotes, backslashes and Devanagari unchanged', async () => {
  const { businessId } = await insertRoutes([`D'Souza "श्री" \\ $1`]);

  expect(await listRouteNames(businessId)).toEqual([`D'Souza "श्री" \\ $1`]);
});

it.each(OVERWRITES)('%s changes the row with the same id', async (_functionName, overwriteRow) => {
  const { businessId, rows } = await insertRoutes(['A', 'B']);

  await overwriteRow({ ...rows[0], name: 'Renamed' });

  expect(await listRouteNames(businessId)).toEqual(['B', 'Renamed']);
});

it.each(OVERWRITES)(
  "%s leaves another business's row unchanged",
  async (_functionName, overwriteRow) => {
    const { businessId, rows } = await insertRoutes(['A']);
    const otherOwner = await createOwner(server);

    await Promise.allSettled([
      overwriteRow({ ...rows[0], businessId: otherOwner.businessId, name: 'Renamed' }),
    ]);

    expect(await listRouteNames(businessId)).toEqual(['A']);
  },
);

it('refuses an update that would set an omitted column to NULL', async () => {
  const { businessId, rows } = await insertRoutes(['A', 'B']);
  const changes = [{ id: rows[0].id, name: 'Renamed' }, { id: rows[1].id }];

  await expect(
    updateRows({ transaction: server.database, businessId }, routes, ['name'], changes),
  ).rejects.toThrow('only some rows define name');
});

it.each(OVERWRITES)(
  '%s writes no column that was not named',
  async (_functionName, overwriteRow) => {
    const { rows } = await insertRoutes(['A']);

    await overwriteRow({ ...rows[0], assumeDelivered: true });

    const [route] = await server.database.select().from(routes).where(eq(routes.id, rows[0].id));
    expect(route.assumeDelivered).toBe(false);
  },
);

it('gives each of 900 rows its own values, shared or not', async () => {
  const { businessId, rows } = await insertRoutes(Array(900).fill('Route'));
  const changes = rows.map(({ id }, index) => ({
    id,
    name: `Route ${index % 3}`,
    syncVersion: Math.min(index, 5),
  }));

  await updateRows(
    { transaction: server.database, businessId },
    routes,
    ['name', 'syncVersion'],
    changes,
  );

  const { id, name, syncVersion } = routes;
  const storedRows = await server.database
    .select({ id, name, syncVersion })
    .from(routes)
    .where(eq(routes.businessId, businessId));
  expect(indexById(storedRows)).toEqual(indexById(changes));
});

it('leaves 900 rows of another business unchanged', async () => {
  const { businessId, rows } = await insertRoutes(Array(900).fill('Route'));
  const otherOwner = await createOwner(server);
  const changes = rows.map(({ id }) => ({ id, name: 'Renamed' }));

  await updateRows(
    { transaction: server.database, businessId: otherOwner.businessId },
    routes,
    ['name'],
    changes,
  );

  expect(await listRouteNames(businessId)).not.toContain('Renamed');
});

it('sums the increments of each row by column', () => {
  const { rows } = planIncrement(customers, [
    { id: 'first', syncVersion: 7, bottleCount: 2 },
    { id: 'second', syncVersion: 7, bottleCount: 1 },
    { id: 'first', syncVersion: 7, balancePaise: -500 },
    { id: 'first', syncVersion: 7, bottleCount: 3 },
    { id: 'first', syncVersion: 7 },
  ]);

  expect(rows).toEqual([
    { id: 'first', syncVersion: 7, bottleCount: 5, balancePaise: -500 },
    { id: 'second', syncVersion: 7, bottleCount: 1 },
  ]);
});
