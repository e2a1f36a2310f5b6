import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../dev/temporaryDatabase.ts';

const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url);

/** The id of the business, its member and its customer. */
const ID = randomUUID();

const RELEASE_1_0_ROWS = `
  insert into businesses (id, name, language, invoice_prefix, generated_through_date)
    values ('${ID}', 'Gokul Dairy', 'en', 'GD', '2026-12-01');
  insert into members (id, business_id, sync_version, phone, role, perms, status)
    values ('${ID}', '${ID}', 1, '9000000001', 'owner', '{}', 'active');
  insert into customers (id, business_id, sync_version, name, address_line, sequence)
    values ('${ID}', '${ID}', 1, 'Asha', '', 1);
  insert into payments (id, business_id, sync_version, customer_id, date, amount_paise, mode, recorded_by, created_at, reference)
    select gen_random_uuid(), '${ID}', 1, '${ID}', '2026-11-05', 500, 'upi', '${ID}', now(),
      unnest(array['UPI/4123 4567 8901/AMIT', 'chq no: 000123', 'चेक नं. १२४', 'GPay', null])`;

it('gives the references of stored payments their keys', async () => {
  const database = await createTemporaryDatabase({ templateName: 'template0' });
  const client = new pg.Client(database.url);
  onTestFinished(() => client.end().then(database.drop));
  await client.connect();
  const fileNames = readdirSync(MIGRATIONS_DIRECTORY).filter((name) => name.endsWith('.sql'));

  for (const name of fileNames.sort()) {
    await client.query(readFileSync(new URL(name, MIGRATIONS_DIRECTORY), 'utf8'));
    if (name.startsWith('0000')) await client.query(RELEASE_1_0_ROWS);
  }

  const { rows } = await client.query('select reference_key from payments order by entry_no');
  expect(rows.map((row) => row.reference_key)).toEqual(['412345678901', '123', '124', null, null]);
});
