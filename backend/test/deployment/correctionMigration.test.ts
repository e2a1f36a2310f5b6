import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../dev/temporaryDatabase.ts';
import { getDeliveryId } from '../../src/domain/derivedIds.ts';

const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url);

/** The id of the only row of each table. */
const ID = randomUUID();
const DELIVERY_ID = getDeliveryId(ID, '2026-11-05');

const RELEASE_1_0_ROWS = `
  insert into businesses (id, name, language, invoice_prefix, generated_through_date, sync_version)
    values ('${ID}', 'Gokul Dairy', 'en', 'GD', '2026-11-08', 7);
  insert into members (id, business_id, sync_version, phone, role, perms, status)
    values ('${ID}', '${ID}', 1, '9000000001', 'owner', '{}', 'active');
  insert into products (id, business_id, sync_version, name, category, unit, pack_size, quantity_step,
      returnable_type, low_stock_threshold, tracks_stock, gst_rate_percent, active)
    values ('${ID}', '${ID}', 1, 'Milk', '', 'L', 1, 1, 'none', 0, true, 0, true);
  insert into customers (id, business_id, sync_version, name, address_line, sequence)
    values ('${ID}', '${ID}', 1, 'Asha', '', 1);
  insert into subscriptions (id, business_id, sync_version, customer_id, product_id, quantity, pattern, shift, start_date)
    values ('${ID}', '${ID}', 1, '${ID}', '${ID}', 1, 'daily', 'evening', '2026-11-01');
  insert into adjustments (id, business_id, customer_id, amount_paise, created_by, created_at)
    values ('${ID}', '${ID}', '${ID}', 6000, '${ID}', now());
  insert into delivery_adjustments (id, business_id, delivery_id, product_id, date, previous_qty, delivered_qty, unit_price_paise, marked_at)
    values ('${ID}', '${ID}', '${DELIVERY_ID}', '${ID}', '2026-11-05', 0, 1, 6000, now())`;

it('gives a line that only a correction added a synced row of its subscription', async () => {
  const database = await createTemporaryDatabase({ templateName: 'template0' });
  const client = new pg.Client(database.url);
  onTestFinished(() => client.end().then(database.drop));
  await client.connect();

  for (const name of readdirSync(MIGRATIONS_DIRECTORY)
    .filter((entry) => entry.endsWith('.sql'))
    .sort()) {
    await client.query(readFileSync(new URL(name, MIGRATIONS_DIRECTORY), 'utf8'));
    if (name.startsWith('0000')) await client.query(RELEASE_1_0_ROWS);
  }

  const { rows } = await client.query(
    'select id, subscription_id, shift, sync_version::int from deliveries',
  );
  expect(rows).toEqual([
    { id: DELIVERY_ID, subscription_id: ID, shift: 'evening', sync_version: 7 },
  ]);
});
