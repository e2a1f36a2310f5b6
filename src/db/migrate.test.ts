import { SYNCED_TABLES } from '@domain/syncProtocol';

import { openReleaseDatabase } from '../../test/releases/restore';
import { migrateDatabase, MIGRATIONS } from './migrate';

/** Runs every released migration, then `migrations`, on a phone's file from release 1.0. */
async function migrateReleaseFile(name, ...migrations) {
  const database = await openReleaseDatabase('1.0', name);
  await migrateDatabase(database, [...MIGRATIONS, ...migrations]);
  return database;
}

function selectAll(database, sql) {
  return database.read((reader) => reader.getAll(sql));
}

async function readTables(database) {
  const queries = [
    ...SYNCED_TABLES.map((table) => `SELECT * FROM ${table} ORDER BY id`),
    'SELECT clientId, entity, payload, state, attempts, lastError, createdAt FROM outbox',
    'SELECT clientId, tableName, id, effect FROM outboxEffects ORDER BY sequence',
    'SELECT tableName, id, content IS NULL FROM serverRows ORDER BY tableName, id',
  ];
  return Promise.all(queries.map((sql) => selectAll(database, sql)));
}

function listPaymentItems(database) {
  return selectAll(
    database,
    `SELECT clientId, state, payload ->> 'amountPaise' AS amountPaise,
       payload ->> 'reference' AS reference
     FROM outbox WHERE entity = 'payment' ORDER BY sequence`,
  );
}

it.each(['owner', 'staff'])(
  "keeps the %s's rows and outbox through a migration that changes neither",
  async (name) => {
    const migration = { sql: 'CREATE TABLE unused (id TEXT)', rewriteItem: (item) => [item] };

    const database = await migrateReleaseFile(name, migration);

    expect(await readTables(database)).toEqual(await readTables(await migrateReleaseFile(name)));
  },
);

it('runs each migration once', async () => {
  const migration = { sql: "UPDATE businesses SET name = name || '!'" };
  const database = await migrateReleaseFile('owner', migration);

  await migrateDatabase(database, [...MIGRATIONS, migration]);

  expect(await selectAll(database, 'SELECT name FROM businesses')).toEqual([
    { name: 'Gokul Dairy!' },
  ]);
});

it('keeps the cursor when no migration is pending', async () => {
  const database = await migrateReleaseFile('owner');
  await database.write((transaction) => transaction.run("UPDATE syncState SET cursor = 'next'"));

  await migrateDatabase(database, MIGRATIONS);

  expect(await selectAll(database, 'SELECT cursor FROM syncState')).toEqual([{ cursor: 'next' }]);
});

it('changes nothing when a migration fails', async () => {
  const database = await migrateReleaseFile('owner');
  const tablesBefore = await readTables(database);
  const migration = { sql: 'DELETE FROM customers; invalid SQL', rewriteItem: () => [] };

  await expect(migrateDatabase(database, [...MIGRATIONS, migration])).rejects.toMatchObject({
    code: 'STORAGE_FAILED',
  });

  expect(await readTables(database)).toEqual(tablesBefore);
});

it("runs its SQL on the server's copy of a row, and then applies the row's effects", async () => {
  const sql = 'UPDATE customers SET balancePaise = balancePaise * 2';

  const database = await migrateReleaseFile('owner', { sql });

  // The server's copy holds 28,000 paise, and a payment of 15,000 is queued.
  expect(
    await selectAll(database, "SELECT balancePaise FROM customers WHERE name = 'Asha'"),
  ).toEqual([{ balancePaise: 41_000 }]);
});

describe('rewriteItem', () => {
  function rewritePayments(name, rewritePayment, sql = 'SELECT 1') {
    return migrateReleaseFile(name, {
      sql,
      rewriteItem: (item, context) =>
        item.entity === 'payment' ? rewritePayment(item, context) : [item],
    });
  }

  function splitPayment(item) {
    return [item, { entity: 'payment', payload: { amountPaise: 1 }, effects: [] }];
  }

  it('gives the parts of a split item its position and state', async () => {
    const items = await listPaymentItems(await rewritePayments('staff', splitPayment));

    expect(items.map(({ state, amountPaise }) => `${state} ${amountPaise}`)).toEqual([
      ...['rejected 2000', 'rejected 1', 'rejected 1500', 'rejected 1'],
      ...['acknowledged 1000', 'acknowledged 1', 'queued 4000', 'queued 1'],
    ]);
  });

  it('keeps the clientId for the first part only', async () => {
    const [{ clientId }] = await listPaymentItems(await migrateReleaseFile('staff'));

    const [first, second] = await listPaymentItems(await rewritePayments('staff', splitPayment));

    expect(first.clientId).toBe(clientId);
    expect(second.clientId).not.toBe(clientId);
  });

  it('rebuilds the rows from the rewritten effects', async () => {
    const database = await rewritePayments('owner', (item) => {
      const effect = { kind: 'increment', table: 'customers', field: 'balancePaise', amount: -1 };
      return [{ ...item, effects: [{ ...effect, id: item.payload.customerId }] }];
    });

    expect(
      await selectAll(database, "SELECT balancePaise FROM customers WHERE name = 'Asha'"),
    ).toEqual([{ balancePaise: 27_999 }]);
  });

  it("reads the tables as they were before the migration's SQL", async () => {
    async function addBusinessName(item, { getAll }) {
      const [{ name }] = await getAll('SELECT name FROM businesses');
      return [{ ...item, payload: { ...item.payload, reference: name } }];
    }

    const database = await rewritePayments('owner', addBusinessName, 'DELETE FROM businesses');

    expect((await listPaymentItems(database))[0].reference).toBe('Gokul Dairy');
  });
});
