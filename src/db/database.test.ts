import { SYNCED_TABLES } from '@domain/syncProtocol';

import { buildCustomer, buildRoute } from '../../test/support/rowFactories';
import { createSqlStorage, failStatements } from '../../test/support/sqlStorage';
import { prepareDatabase } from './migrate';
import { selectRows, selectTables, upsertRows } from './rows';
import { listColumnNames } from './tables';

async function openTestDatabase() {
  const storage = createSqlStorage();
  const database = await prepareDatabase(await storage.openDatabase('test.db'));
  const listRows = (table) => database.read((reader) => selectRows(reader, table));
  return { storage, database, listRows };
}

async function writeRouteThenFail(transaction) {
  await upsertRows(transaction, 'routes', [buildRoute()]);
  throw new Error('A rule failed');
}

describe('transactions', () => {
  it('hides an unfinished transaction from a concurrent read', async () => {
    const { database, listRows } = await openTestDatabase();

    const [, read] = await Promise.allSettled([
      database.write(writeRouteThenFail),
      listRows('routes'),
    ]);

    expect(read).toEqual({ status: 'fulfilled', value: [] });
  });

  it('keeps a write that was started during one that fails', async () => {
    const { database, listRows } = await openTestDatabase();
    const route = buildRoute();

    await Promise.allSettled([
      database.write(writeRouteThenFail),
      database.write((transaction) => upsertRows(transaction, 'routes', [route])),
    ]);

    expect(await listRows('routes')).toEqual([route]);
  });

  it('rolls back and reports STORAGE_FAILED when COMMIT fails', async () => {
    const { storage, database, listRows } = await openTestDatabase();
    failStatements(storage, /COMMIT/);

    const write = database.write((transaction) =>
      upsertRows(transaction, 'routes', [buildRoute()]),
    );

    await expect(write).rejects.toMatchObject({ code: 'STORAGE_FAILED' });
    expect(await listRows('routes')).toEqual([]);
  });

  it('notifies listeners of committed tables only', async () => {
    const { database } = await openTestDatabase();
    const listener = jest.fn();
    database.addCommitListener(listener);

    await database.write(writeRouteThenFail).catch(() => undefined);
    await database.write((transaction) => upsertRows(transaction, 'customers', [buildCustomer()]));

    expect(listener.mock.calls).toEqual([[new Set(['customers'])]]);
  });
});

describe('rows', () => {
  it('returns rows in the order of the clause', async () => {
    const { database } = await openTestDatabase();
    const routes = ['B', 'C', 'A'].map((name) => buildRoute({ name }));
    await database.write((transaction) => upsertRows(transaction, 'routes', routes));

    const rows = await database.read((reader) => selectRows(reader, 'routes', 'ORDER BY name'));

    expect(rows.map(({ name }) => name)).toEqual(['A', 'B', 'C']);
  });

  it('gives each table of one statement its own clause and parameters', async () => {
    const { database } = await openTestDatabase();
    await database.write(async (transaction) => {
      await upsertRows(
        transaction,
        'routes',
        ['B', 'C', 'A'].map((name) => buildRoute({ name })),
      );
      await upsertRows(
        transaction,
        'customers',
        ['Asha', 'Ravi'].map((name) => buildCustomer({ name })),
      );
    });

    const rows = await database.read((reader) =>
      selectTables(reader, {
        routes: ['WHERE name IN (?, ?) ORDER BY name', 'C', 'A'],
        products: [],
        customers: ['WHERE name = ?', 'Ravi'],
      }),
    );

    expect(rows).toMatchObject({
      routes: [{ name: 'A' }, { name: 'C' }],
      products: [],
      customers: [{ name: 'Ravi' }],
    });
  });

  it.each([
    { active: false },
    { lockedThroughDates: ['2026-10-31'] },
    { balancePaise: null },
    { balancePaise: -5_000_000_000 },
    { name: 'सिद्धार्थ कऱ्हाडे' },
    { name: `D'Souza"); DROP TABLE customers; --` },
    { name: '007', notes: '["not a list"]', landmark: 'null' },
  ])('reads back %j as it was stored', async (fields) => {
    const { database, listRows } = await openTestDatabase();
    const customer = buildCustomer(fields);

    await database.write((transaction) => upsertRows(transaction, 'customers', [customer]));

    expect(await listRows('customers')).toEqual([customer]);
  });
});

describe('migrations', () => {
  it.each(SYNCED_TABLES)('gives %s a column for each field of its row schema', async (table) => {
    const { database } = await openTestDatabase();

    const columns = await database.read((reader) => reader.getAll(`PRAGMA table_info(${table})`));

    expect(columns.map(({ name }) => name).sort()).toEqual(listColumnNames(table).sort());
  });
});
