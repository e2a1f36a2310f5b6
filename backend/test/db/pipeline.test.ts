import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { runBusinessTransaction, runInSavepoint } from '../../src/db/transactions.ts';
import { findStoredResults, insertResults } from '../../src/modules/sync/outboxRepository.ts';
import { createOwner } from '../support/accounts.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const UNIQUE_VIOLATION = { code: '23505' };
const [FIRST_ID, SECOND_ID] = [randomUUID(), randomUUID()];

function runPipelined({ businessId }, callback) {
  return runBusinessTransaction(server.dependencies, businessId, (context) =>
    callback({ ...context, pipelinesWrites: true }),
  );
}

async function insertIds(context, clientIds) {
  for (const clientId of clientIds)
    await insertResults(context, [{ clientId, status: 'applied', syncVersion: 1 }]);
}

async function listStoredIds(owner) {
  const rows = await runPipelined(owner, (context) =>
    findStoredResults(context, [FIRST_ID, SECOND_ID]),
  );
  return rows.map((row) => row.clientId);
}

it('lets a later read see a pipelined write', async () => {
  const rows = await runPipelined(await createOwner(server), async (context) => {
    await insertIds(context, [FIRST_ID]);
    return findStoredResults(context, [FIRST_ID]);
  });

  expect(rows).toMatchObject([{ clientId: FIRST_ID }]);
});

it('returns a prefetched read only once', async () => {
  const { businessId } = await createOwner(server);

  const results = await runBusinessTransaction(
    server.dependencies,
    businessId,
    async ({ pipeline }) => [await pipeline.takePrefetch('key'), pipeline.takePrefetch('key')],
    ({ transaction }, pipeline) =>
      pipeline.addPrefetch('key', transaction.$client.query('select 7 as value')),
  );

  expect(results).toMatchObject([{ rows: [{ value: 7 }] }, undefined]);
});

it('rolls everything back when the last pipelined write fails', async () => {
  const owner = await createOwner(server);

  const write = runPipelined(owner, (context) => insertIds(context, [FIRST_ID, FIRST_ID]));

  await expect(write).rejects.toMatchObject(UNIQUE_VIOLATION);
  expect(await listStoredIds(owner)).toEqual([]);
});

it('reports the failed write, not the statement that it aborted', async () => {
  const write = runPipelined(await createOwner(server), async (context) => {
    await insertIds(context, [FIRST_ID, FIRST_ID]);
    await findStoredResults(context, [FIRST_ID]);
  });

  await expect(write).rejects.toMatchObject(UNIQUE_VIOLATION);
});

it('fails a transaction whose callback ignores a failed statement', async () => {
  const write = runPipelined(await createOwner(server), ({ transaction }) =>
    transaction.execute(sql`select 1 / 0`).catch(() => undefined),
  );

  await expect(write).rejects.toThrow('COMMIT ended with ROLLBACK');
});

it('rolls back only the savepoint in which a write fails', async () => {
  const owner = await createOwner(server);

  await runPipelined(owner, async (context) => {
    await insertIds(context, [FIRST_ID]);
    const write = runInSavepoint(context, (inner) => insertIds(inner, [SECOND_ID, SECOND_ID]));
    await expect(write).rejects.toMatchObject(UNIQUE_VIOLATION);
  });

  expect(await listStoredIds(owner)).toEqual([FIRST_ID]);
});

it('rolls back a whole savepoint after one inside it has failed', async () => {
  const owner = await createOwner(server);

  await runPipelined(owner, async (context) => {
    const write = runInSavepoint(context, async (outer) => {
      await insertIds(outer, [FIRST_ID]);
      await runInSavepoint(outer, (inner) => insertIds(inner, [FIRST_ID]));
    });
    await expect(write).rejects.toMatchObject(UNIQUE_VIOLATION);
  });

  expect(await listStoredIds(owner)).toEqual([]);
});
