import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished, vi } from 'vitest';
import { spawnTestServer } from '../../dev/serverProcess.ts';
import { createOwner } from '../support/accounts.ts';
import { createApiClient } from '../support/apiClient.ts';
import { createRoute } from '../support/factories.ts';
import { pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const POOL_SIZE = 4;
const server = setUpTestServer({ environment: { DATABASE_POOL_SIZE: String(POOL_SIZE) } });

async function waitForSessions(condition, sessionCount) {
  const countSessions = () =>
    server.database.$count(
      sql`pg_stat_activity`,
      sql`datname = current_database() and ${condition}`,
    );
  await vi.waitUntil(async () => (await countSessions()) >= sessionCount, { timeout: 30_000 });
}

/** Stops a second server while it holds the lock of each owner's business. */
async function freezeDuringWrites(owners) {
  await server.database.execute(sql`
    create function delay_insert() returns trigger language plpgsql
      as 'begin perform pg_sleep(2); return new; end';
    create trigger delay_insert before insert on routes
      for each row when (new.name = 'Frozen') execute function delay_insert()`);
  const frozenServer = await spawnTestServer(server.databaseUrl, { DATABASE_POOL_SIZE: '10' });
  onTestFinished(() => frozenServer.stop('SIGKILL'));
  await frozenServer.setDate('2026-11-01');
  const responses = Promise.allSettled(
    owners.map((owner) => {
      const payload = { id: randomUUID(), name: 'Frozen' };
      const items = [{ clientId: randomUUID(), entity: 'route', payload }];
      return createApiClient(frozenServer, owner.accessToken).post('/outbox', { items });
    }),
  );
  await waitForSessions(sql`wait_event = 'PgSleep'`, owners.length);
  frozenServer.sendSignal('SIGSTOP');
  return { frozenServer, responses };
}

it("serves other businesses during a server's freeze, and then the ones that it had locked", async () => {
  const otherOwner = await createOwner(server);
  const owners = await Promise.all(Array.from({ length: POOL_SIZE }, () => createOwner(server)));
  const { frozenServer, responses } = await freezeDuringWrites(owners);

  const onWritten = vi.fn();
  const writes = owners.map((owner) => createRoute(owner, { name: 'Served' }).then(onWritten));
  await waitForSessions(sql`wait_event_type = 'Lock'`, 1);
  await createRoute(otherOwner);
  await createApiClient(server).get('/health/ready').expect(200);
  expect(onWritten).not.toHaveBeenCalled();

  await Promise.all(writes);
  frozenServer.sendSignal('SIGCONT');
  expect(await responses).toMatchObject(owners.map(() => ({ value: { status: 503 } })));
  expect(await pullRows(owners[0], 'routes')).toMatchObject([{ name: 'Served' }]);
  await createApiClient(frozenServer).get('/health/ready').expect(200);
});
