import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { spawnTestServer } from '../../dev/serverProcess.ts';
import { createOwner } from '../support/accounts.ts';
import { createApiClient } from '../support/apiClient.ts';
import { blockWrites } from '../support/databaseFaults.ts';
import {
  buildMark,
  createCustomer,
  createProduct,
  createSubscription,
} from '../support/factories.ts';
import { applyItems } from '../support/outbox.ts';
import { setUpTestServer } from '../support/testServer.ts';

// `server` stays up. Each test that needs another process spawns it on the same database.
const server = setUpTestServer();
const NOVEMBER = { month: '2026-11' };

/** Five customers who take 1 L a day at ₹60, and an unsent mark for each. */
async function createRound() {
  const owner = await createOwner(server);
  const product = await createProduct(owner);
  const items = [];
  for (let index = 0; index < 5; index += 1) {
    const customer = await createCustomer(owner);
    const subscription = await createSubscription(owner, {
      customerId: customer.id,
      productId: product.id,
    });
    items.push({
      clientId: randomUUID(),
      entity: 'delivery',
      payload: buildMark(owner, subscription),
    });
  }
  return { owner, items };
}

async function createDrafts() {
  const { owner, items } = await createRound();
  await applyItems(owner, items);
  await owner.post('/invoices/generate', NOVEMBER).expect(200);
  return owner;
}

async function spawnSecondServer(owner) {
  const serverProcess = await spawnTestServer(server.databaseUrl);
  onTestFinished(() => serverProcess.stop());
  await serverProcess.setDate('2026-11-01');
  return { ...serverProcess, client: createApiClient(serverProcess, owner.accessToken) };
}

async function killDuringWrite(owner, tableName, sendRequest) {
  const secondServer = await spawnSecondServer(owner);
  const block = await blockWrites(server, tableName);
  const failure = expect(sendRequest(secondServer.client)).rejects.toMatchObject({
    code: 'ECONNRESET',
  });
  await block.waitForWriter();
  await secondServer.stop('SIGKILL');
  await failure;
  await block.release();
}

async function dropConnectionsDuringWrite(owner, tableName, sendRequest) {
  const block = await blockWrites(server, tableName);
  await Promise.all([
    sendRequest(owner).expect(503),
    block.waitForWriter().then(block.dropConnections),
  ]);
  await block.release();
}

async function getTotals({ businessId }) {
  const isOwn = sql`business_id = ${businessId}`;
  const { rows } = await server.database.execute(sql`select
    (select count(*) from deliveries where ${isOwn} and status = 'pending') as "pendingCount",
    (select count(*) from deliveries where ${isOwn} and status = 'delivered') as "deliveredCount",
    (select sum(qty) from stock_movements where ${isOwn}) as "movedQty",
    (select sum(stock_balance) from products where ${isOwn}) as "stockBalance",
    (select array_agg(sequence_no order by sequence_no) from invoices where ${isOwn}) as "invoiceNumbers",
    (select sum(debit_paise) from ledger_entries where ${isOwn}) as "debitPaise",
    (select sum(balance_paise) from customers where ${isOwn}) as "balancePaise"`);
  return rows[0];
}

// Each blocked table is among the last that its transaction writes.
describe.each([
  ['the server is killed', killDuringWrite],
  ['its database connections are dropped', dropConnectionsDuringWrite],
])('when %s', (_fault, interruptWrite) => {
  it('mid-batch, the retried batch is applied once', async () => {
    const { owner, items } = await createRound();
    await interruptWrite(owner, 'outbox_results', (client) => client.post('/outbox', { items }));

    await applyItems(owner, items);

    expect(await getTotals(owner)).toMatchObject({
      deliveredCount: 5,
      movedQty: -5,
      stockBalance: -5,
    });
  });

  it('mid-finalize, the retry issues each number and debit once', async () => {
    const owner = await createDrafts();
    await interruptWrite(owner, 'ledger_entries', (client) =>
      client.post('/invoices/finalize', NOVEMBER),
    );

    await owner.post('/invoices/finalize', NOVEMBER).expect(200);

    expect(await getTotals(owner)).toMatchObject({
      invoiceNumbers: [1, 2, 3, 4, 5],
      debitPaise: 30_000,
      balancePaise: 30_000,
    });
  });
});

it('keeps a batch that was acknowledged just before the server was killed', async () => {
  const { owner, items } = await createRound();
  const secondServer = await spawnSecondServer(owner);
  await applyItems(secondServer.client, items);

  await secondServer.stop('SIGKILL');

  expect(await getTotals(owner)).toMatchObject({ deliveredCount: 5, stockBalance: -5 });
});

it('keeps serving after more dropped connections than its pool holds', async () => {
  const { owner, items } = await createRound();
  const { client } = await spawnSecondServer(owner);
  for (let dropCount = 0; dropCount < 7; dropCount += 1) {
    const block = await blockWrites(server, 'outbox_results');
    await Promise.all([
      client.post('/outbox', { items }),
      block.dropConnections().then(block.release),
    ]);
  }

  await expect.poll(async () => (await client.post('/outbox', { items })).status).toBe(200);

  expect(await getTotals(owner)).toMatchObject({ deliveredCount: 5, stockBalance: -5 });
});

describe('with two servers', () => {
  it("creates each of the next day's deliveries once across midnight", async () => {
    const { owner, items } = await createRound();
    const secondServer = await spawnSecondServer(owner);
    const servers = [secondServer, await spawnSecondServer(owner)];
    await Promise.all(servers.map(({ setDate }) => setDate('2026-11-02', '00:00')));

    await Promise.all(
      servers.flatMap(({ runJob, client }) => [
        runJob('midnight'),
        client.get('/sync').expect(200),
        applyItems(client, items),
      ]),
    );

    expect(await getTotals(owner)).toMatchObject({
      pendingCount: 5,
      deliveredCount: 5,
      stockBalance: -5,
    });
  });

  it("creates the new day's delivery for a subscription saved by the server whose clock is behind", async () => {
    const owner = await createOwner(server);
    const [customer, product] = [await createCustomer(owner), await createProduct(owner)];
    const secondServer = await spawnSecondServer(owner);
    await secondServer.setDate('2026-11-02', '00:00');
    await secondServer.runJob('midnight');
    server.clock.setDate('2026-11-01', '23:59');

    await createSubscription(owner, {
      customerId: customer.id,
      productId: product.id,
      startDate: '2026-11-02',
    });

    expect(await getTotals(owner)).toMatchObject({ pendingCount: 1 });
  });

  it('issues each number and debit once when both finalize', async () => {
    const owner = await createDrafts();
    const secondServer = await spawnSecondServer(owner);

    await Promise.all(
      [owner, secondServer.client].map((client) =>
        client.post('/invoices/finalize', NOVEMBER).expect(200),
      ),
    );

    expect(await getTotals(owner)).toMatchObject({
      invoiceNumbers: [1, 2, 3, 4, 5],
      debitPaise: 30_000,
    });
  });
});
