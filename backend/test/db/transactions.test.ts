import { EventEmitter, once } from 'node:events';
import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { runBusinessRead, runBusinessTransaction } from '../../src/db/transactions.ts';
import { getBusiness } from '../../src/modules/identity/businessRepository.ts';
import { createOwner } from '../support/accounts.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

function runWrite({ businessId }, callback) {
  return runBusinessTransaction(server.dependencies, businessId, callback);
}

function renameBusiness(owner) {
  return owner.patch(`/businesses/${owner.businessId}`, { name: 'Renamed' });
}

/** Starts `writeCount` transactions that do not finish until the test does. */
function startBlockedWrites(owner, writeCount) {
  const emitter = new EventEmitter();
  const released = once(emitter, 'release');
  const writes = Array.from({ length: writeCount }, () => runWrite(owner, () => released));
  onTestFinished(async () => {
    emitter.emit('release');
    await Promise.all(writes);
  });
}

it('gives concurrent writes consecutive versions', async () => {
  const owner = await createOwner(server);

  const versions = await Promise.all(
    [1, 2, 3].map(() => runWrite(owner, async ({ syncVersion }) => syncVersion)),
  );

  expect(versions).toEqual([2, 3, 4]);
});

it('takes the business date from the time in India', async () => {
  const owner = await createOwner(server);
  server.clock.setNow('2026-11-30T23:30Z');

  expect(await runWrite(owner, async ({ today }) => today)).toBe('2026-12-01');
});

it('serves other businesses while one has more queued writes than the pool has connections', async () => {
  const [busyOwner, otherOwner] = [await createOwner(server), await createOwner(server)];

  startBlockedWrites(busyOwner, 50);

  await renameBusiness(otherOwner).expect(200);
});

it('refuses a write when the business has 100 queued', async () => {
  const owner = await createOwner(server);
  startBlockedWrites(owner, 100);

  const { body } = await renameBusiness(owner);

  expect(body).toMatchObject({ status: 503, code: 'SERVER_BUSY' });
});

it('reads from one snapshot while a write commits', async () => {
  const owner = await createOwner(server);

  const business = await runBusinessRead(server.dependencies, owner.businessId, async (context) => {
    await context.transaction.execute(sql`select 1`);
    await renameBusiness(owner).expect(200);
    return getBusiness(context);
  });

  expect(business.name).toBe('Gokul Dairy');
});
