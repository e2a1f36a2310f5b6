import { readdirSync, readFileSync } from 'node:fs';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../dev/temporaryDatabase.ts';

const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url);

/** Each product has one stock movement, whose type is the product's category. */
const RELEASE_1_0_ROWS = `
  insert into businesses (id, name, language, invoice_prefix, generated_through_date)
    values (md5('dairy')::uuid, 'Gokul Dairy', 'en', 'GD', '2026-11-20');
  insert into products (id, business_id, sync_version, name, category, unit, pack_size, quantity_step,
      returnable_type, low_stock_threshold, tracks_stock, gst_rate_percent, active)
    select md5(name)::uuid, md5('dairy')::uuid, 1, name, category, 'L', 1, 1, 'none', threshold, true, 0, true
    from (values ('Butter', 'delivered', 0), ('Curd', 'delivered', 5), ('Milk', 'inward', 0))
      as input (name, category, threshold);
  insert into stock_movements (id, business_id, created_at, date, product_id, type, qty)
    select id, business_id, now(), '2026-11-01', id, category, 1 from products`;

it('blanks a threshold of 0 only for a product that never had stock entered', async () => {
  const database = await createTemporaryDatabase({ templateName: 'template0' });
  const client = new pg.Client(database.url);
  onTestFinished(() => client.end().then(database.drop));
  await client.connect();
  const [initialSchema, ...migrations] = readdirSync(MIGRATIONS_DIRECTORY)
    .filter((name) => name.endsWith('.sql'))
    .sort()
    .map((name) => readFileSync(new URL(name, MIGRATIONS_DIRECTORY), 'utf8'));

  for (const sql of [initialSchema, RELEASE_1_0_ROWS, ...migrations]) await client.query(sql);

  const { rows } = await client.query(
    'select name, low_stock_threshold::int as threshold from products order by name',
  );
  expect(rows).toEqual([
    { name: 'Butter', threshold: null },
    { name: 'Curd', threshold: 5 },
    { name: 'Milk', threshold: 0 },
  ]);
});
