import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../dev/temporaryDatabase.ts';
import { listMigrations } from '../../src/db/migrate.ts';

/** The id of the business, its product and its customer. */
const ID = randomUUID();

const RELEASE_1_0_ROWS = `
  insert into businesses (id, name, language, invoice_prefix, generated_through_date)
    values ('${ID}', 'Gokul Dairy', 'en', 'GD', '2026-12-08');
  insert into products (id, business_id, sync_version, name, category, unit, pack_size, quantity_step,
      returnable_type, low_stock_threshold, tracks_stock, gst_rate_percent, active)
    values ('${ID}', '${ID}', 1, 'Milk', '', 'L', 1, 0.5, 'none', 0, true, 0, true);
  insert into customers (id, business_id, sync_version, name, address_line, sequence)
    values ('${ID}', '${ID}', 1, 'Asha', '', 1);
  insert into deliveries (id, business_id, customer_id, product_id, shift, status, unit_price_paise,
      client_id, expected_qty, date, delivered_qty, mark_source, sync_version)
    select gen_random_uuid(), '${ID}', '${ID}', '${ID}', 'morning', 'delivered', 6000, '${ID}', 1, *
    from (values (date '2026-11-30', 0.125, 'bulk', 4), ('2026-12-01', 99, 'manual', 5)) as lines`;

async function selectMigratedLines(columns) {
  const database = await createTemporaryDatabase({ templateName: 'template0' });
  const client = new pg.Client(database.url);
  onTestFinished(() => client.end().then(database.drop));
  await client.connect();
  const [initialSchema, ...migrations] = listMigrations().map(({ sql }) => sql.join(''));
  for (const script of [initialSchema, RELEASE_1_0_ROWS, ...migrations]) await client.query(script);
  const text = `select ${columns} from deliveries order by date`;
  return (await client.query({ text, rowMode: 'array' })).rows;
}

it('gives stored lines the columns that an invoice reads', async () => {
  expect(
    await selectMigratedLines('month_start_date::text, delivered_thousandths, unit_price_paise'),
  ).toEqual([
    ['2026-11-01', 125, 6000],
    ['2026-12-01', 99_000, 6000],
  ]);
});

it('keeps the sync version of only the lines that phones retain', async () => {
  expect(await selectMigratedLines('date::text, sync_version::integer')).toEqual([
    ['2026-11-30', null],
    ['2026-12-01', 5],
  ]);
});

it('keeps the version of an old bulk mark, which a late pause is compared with', async () => {
  expect(await selectMigratedLines('bulk_mark_version::integer')).toEqual([[4], [null]]);
});

it('keeps the clientId of each line', async () => {
  expect(await selectMigratedLines('client_id')).toEqual([[ID], [ID]]);
});
