import { readFileSync } from 'node:fs';
import pg from 'pg';
import { beforeAll, expect, it } from 'vitest';
import { createTemporaryDatabase } from '../../dev/temporaryDatabase.ts';

const BUSINESS_ID = '00000000-0000-4000-8000-000000000001';

/** Each user's phone column holds a description of their history. */
const RELEASE_1_0_ROWS = `
  insert into businesses (id, name, language, invoice_prefix, generated_through_date)
    values ('${BUSINESS_ID}', 'Gokul Dairy', 'en', 'GD', '2026-11-01');
  insert into users (phone) values ('active'), ('rejoined'), ('removed');
  insert into sessions (user_id, refresh_token_hash, expires_at) select id, phone, now() from users;
  insert into sign_in_codes (phone, code_hash, expires_at) values ('invited', 'hash', now());
  insert into members (business_id, user_id, phone, role, perms, status, removed_at, sync_version)
    select '${BUSINESS_ID}', users.id, phone, 'staff', '{}', status, case status when 'removed' then now() end, 1
    from (values ('active', 'active'), ('rejoined', 'removed'), ('rejoined', 'active'),
      ('removed', 'removed'), ('invited', 'invited')) as history (phone, status)
    left join users using (phone)`;

let client;

function readMigration(name) {
  return readFileSync(new URL(`../../migrations/${name}.sql`, import.meta.url), 'utf8');
}

beforeAll(async () => {
  const database = await createTemporaryDatabase({ templateName: 'template0' });
  client = new pg.Client(database.url);
  await client.connect();
  await client.query(readMigration('0000_initial_schema'));
  await client.query(RELEASE_1_0_ROWS);
  await client.query(readMigration('0001_sessions_and_invitations'));
  return async () => {
    await client.end();
    await database.drop();
  };
});

it("keeps every session, and revokes only a removed member's access", async () => {
  const { rows } = await client.query(
    'select refresh_token_hash as history, revoked_business_ids as revoked from sessions order by 1',
  );

  expect(rows).toEqual([
    { history: 'active', revoked: [] },
    { history: 'rejoined', revoked: [] },
    { history: 'removed', revoked: [BUSINESS_ID] },
  ]);
});

it("starts a pending invitation's lifetime", async () => {
  const { rows } = await client.query('select phone from members where invited_at is not null');

  expect(rows).toEqual([{ phone: 'invited' }]);
});
