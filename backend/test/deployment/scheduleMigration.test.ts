import { readdirSync, readFileSync } from 'node:fs';
import pg from 'pg';
import { beforeAll, expect, it } from 'vitest';
import { createTemporaryDatabase } from '../../dev/temporaryDatabase.ts';

const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url);

/** Each id is the MD5 of a name, and each customer's name describes their history. */
const RELEASE_1_0_ROWS = `
  insert into businesses (id, name, language, invoice_prefix, generated_through_date)
    values (md5('dairy')::uuid, 'Gokul Dairy', 'en', 'GD', '2026-11-20');
  insert into products (id, business_id, sync_version, name, category, unit, pack_size, quantity_step,
      returnable_type, low_stock_threshold, tracks_stock, gst_rate_percent, active)
    values (md5('milk')::uuid, md5('dairy')::uuid, 1, 'Milk', '', 'L', 1, 1, 'none', 0, true, 0, true);
  insert into routes (id, business_id, sync_version, name, assume_delivered, assume_delivered_from)
    select md5(name)::uuid, md5('dairy')::uuid, 1, name, from_date is not null, from_date
    from (values ('assumed', date '2026-11-05'), ('holiday', null), ('plain', null)) as input (name, from_date);
  insert into holidays (id, business_id, sync_version, route_id, from_date, to_date)
    values (md5('diwali')::uuid, md5('dairy')::uuid, 1, md5('holiday')::uuid, '2026-11-08', '2026-11-08');
  insert into customers (id, business_id, sync_version, name, address_line, sequence, route_id, route_joined_date)
    select id, business_id, 1, 'joined ' || name, '', 1, id, '2026-11-10' from routes;
  insert into subscriptions (id, business_id, sync_version, customer_id, product_id, quantity, pattern, shift, start_date)
    select md5(name)::uuid, md5('dairy')::uuid, 1, md5('plain')::uuid, md5('milk')::uuid, 1, 'daily', 'morning', '2026-09-15'
    from unnest(array['imported', 'generated']) as name;
  insert into deliveries (id, business_id, customer_id, product_id, subscription_id, date, shift, expected_qty)
    select md5(name)::uuid, md5('dairy')::uuid, md5('plain')::uuid, md5('milk')::uuid, md5(name)::uuid, date, 'morning', 1
    from (values ('imported', date '2026-10-01'), ('generated', '2026-09-15')) as input (name, date)`;

let client;

beforeAll(async () => {
  const database = await createTemporaryDatabase({ templateName: 'template0' });
  client = new pg.Client(database.url);
  await client.connect();
  const [initialSchema, ...migrations] = readdirSync(MIGRATIONS_DIRECTORY)
    .filter((name) => name.endsWith('.sql'))
    .sort()
    .map((name) => readFileSync(new URL(name, MIGRATIONS_DIRECTORY), 'utf8'));
  for (const sql of [initialSchema, RELEASE_1_0_ROWS, ...migrations]) await client.query(sql);
  return async () => {
    await client.end();
    await database.drop();
  };
});

async function selectValue(expression, table, name) {
  const sql = `select ${expression} as value from ${table} where id = md5($1)::uuid`;
  return (await client.query(sql, [name])).rows[0].value;
}

it('dates assumeDelivered from the day on which it was turned on', async () => {
  expect(await selectValue('assume_delivered_versions', 'routes', 'assumed')).toEqual([
    { effectiveFrom: '2026-11-05', assumeDelivered: true },
  ]);
});

it.each(['assumed', 'holiday'])('keeps the days before a move off the %s route', async (name) => {
  expect(await selectValue('former_routes', 'customers', name)).toEqual([
    { routeId: null, sequence: 1, toDate: '2026-11-09' },
  ]);
});

it('leaves the days before a move on a route that changes none of them', async () => {
  expect(await selectValue('former_routes', 'customers', 'plain')).toEqual([]);
});

it.each([
  ['imported', '2026-10-01'],
  ['generated', null],
])('gives the %s subscription the trackedFromDate %s', async (name, expectedDate) => {
  expect(await selectValue('tracked_from_date::text', 'subscriptions', name)).toBe(expectedDate);
});
