import { randomUUID } from 'node:crypto';
import { eq, getTableName, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { members } from '../../src/db/schema/index.ts';
import { MARK_SOURCE_NAMES } from '../../src/modules/sync/changeQuery.ts';
import { getVersionStartPosition } from '../../src/modules/sync/cursor.ts';
import { readMarkSnapshot } from '../../src/modules/sync/pullRepository.ts';
import { listSyncSources } from '../../src/modules/sync/sources.ts';
import { markDelivery } from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { createStop } from '../support/stops.ts';
import { pullPage } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

it('has a trigger on every synced table that a mark does not change', async () => {
  const expectedNames = listSyncSources({ role: 'owner', perms: [], routeIds: [] })
    .filter(({ name }) => !MARK_SOURCE_NAMES.includes(name))
    .map(({ table }) => getTableName(table));

  const { rows } = await server.database.execute(
    sql`select tgrelid::regclass::text as name from pg_trigger where tgname = 'record_non_mark_version'`,
  );

  expect(rows.map(({ name }) => name).sort()).toEqual(expectedNames.sort());
});

it.each([
  ['an insert', (owner) => applyItem(owner, 'route', { id: randomUUID(), name: 'New' })],
  ['an update', (owner, routeId) => applyItem(owner, 'route', { id: routeId, name: 'Renamed' })],
])('reads no page of marks after %s in another table during the request', async (_, write) => {
  const { owner, routeId, subscription } = await createStop(server);
  const { syncVersion } = await pullPage(owner);
  await markDelivery(owner, subscription);
  await write(owner, routeId);
  const { database } = server;
  const [member] = await database.select().from(members).where(eq(members.id, owner.memberId));
  const context = { database, member, today: '2026-11-01', nonMarkVersion: syncVersion };

  const snapshot = await readMarkSnapshot(context, getVersionStartPosition(syncVersion + 1), 100);

  expect(snapshot).toBeNull();
});
