import { SYNCED_ROW_SCHEMAS } from '@domain/syncProtocol';
import { z } from 'zod';

import { ErrorResponse } from '../../../dev/inMemoryServer';
import { buildCustomer, buildProduct } from '../../../test/support/rowFactories';
import { startTestApp } from '../../../test/support/testApp';
import { migrateDatabase, MIGRATIONS } from '../../db/migrate';
import { listOutboxItems } from '../../db/outbox';
import { saveCustomer } from '../customers';
import { addOrder } from '../deliveries';
import { recordPayment } from '../ledger';
import { retryRejectedItem } from './rejectedItems';

const TODAY = '2026-11-10';
const asha = buildCustomer({ name: 'Asha', balancePaise: 1000 });

afterEach(() => jest.restoreAllMocks());

function payCash(app) {
  return app.run(recordPayment, {
    customerId: asha.id,
    amountPaise: 300,
    mode: 'cash',
    date: TODAY,
  });
}

function rejectItem() {
  throw new ErrorResponse(403, 'FORBIDDEN');
}

it.each([
  ['a tombstone of an unknown table', (page) => page.tombstones.push({ table: 'vans', id: 'v' })],
  ['rows of an unknown table', (page) => (page.changes.vans = [{ id: 'v' }])],
  ['no entry for a known table', (page) => delete page.changes.routes],
])('stores a page that has %s', async (_, changePage) => {
  const app = await startTestApp();
  app.server.sync.putRows({ customers: [asha] });
  app.server.responses['GET /sync'] = (request) => {
    const page = app.server.sync.routes['GET /sync'](request);
    changePage(page);
    return page;
  };

  await app.sync();

  expect(await app.listRows('customers')).toEqual([asha]);
});

describe('after an upgrade that adds NOT NULL columns', () => {
  const DEFAULTS = { visitCount: 0, hasDog: true, tags: [] };

  async function upgradeApp(app) {
    const fields = { visitCount: z.int(), hasDog: z.boolean(), tags: z.array(z.string()) };
    const schema = SYNCED_ROW_SCHEMAS.customers.extend(fields);
    jest.replaceProperty(SYNCED_ROW_SCHEMAS, 'customers', schema);
    const sql = `
      ALTER TABLE customers ADD COLUMN visitCount INTEGER NOT NULL DEFAULT 0;
      ALTER TABLE customers ADD COLUMN hasDog INTEGER NOT NULL DEFAULT TRUE;
      ALTER TABLE customers ADD COLUMN tags TEXT NOT NULL DEFAULT '[]'`;
    await migrateDatabase(app.database, [...MIGRATIONS, { sql }]);
    await app.restart();
  }

  it('fetches a field that arrived before the upgrade', async () => {
    const app = await startTestApp({
      rows: { customers: [{ ...asha, ...DEFAULTS, visitCount: 7 }] },
    });
    await upgradeApp(app);

    await app.sync();

    expect(await app.listRows('customers')).toMatchObject([{ visitCount: 7 }]);
  });

  it('stays usable offline, with the defaults in stored and queued rows', async () => {
    const app = await startTestApp({ rows: { customers: [asha] } });
    await payCash(app);
    await app.run(saveCustomer, { name: 'Bala' });
    app.server.isReachable = false;

    await upgradeApp(app);

    expect((await app.getState()).session.status).toBe('active');
    expect(await app.listRows('customers')).toMatchObject([
      { name: 'Asha', balancePaise: 700, ...DEFAULTS },
      { name: 'Bala', ...DEFAULTS },
    ]);
  });

  it('reverts an older queued payment that the server rejects', async () => {
    const app = await startTestApp({ rows: { customers: [asha] } });
    await payCash(app);
    await upgradeApp(app);
    app.server.sync.applyItem = rejectItem;

    await app.runtime.workspace.syncEngine.push();

    expect(await app.listQueuedItems()).toEqual([]);
    expect(await app.listRows('customers')).toEqual([{ ...asha, ...DEFAULTS }]);
  });

  it('retries a new customer who was rejected before the upgrade', async () => {
    const app = await startTestApp();
    app.server.sync.applyItem = rejectItem;
    await app.run(saveCustomer, { name: 'Bala' });
    await app.sync();
    await upgradeApp(app);
    const [{ clientId }] = await app.database.read((reader) => listOutboxItems(reader, 'rejected'));

    await app.run(retryRejectedItem, clientId);

    expect(await app.listRows('customers')).toMatchObject([{ name: 'Bala', ...DEFAULTS }]);
  });
});

describe.each([
  [426, 'APP_UPDATE_REQUIRED'],
  [503, 'SERVER_UPDATE_REQUIRED'],
])('when the server answers %i %s', (status, code) => {
  const milk = buildProduct();

  async function startRefusedApp() {
    const app = await startTestApp({ rows: { customers: [asha], products: [milk] } });
    const refusal = new ErrorResponse(status, code);
    app.server.responses = { 'POST /outbox': refusal, 'GET /sync': refusal };
    await payCash(app);
    await expect(app.sync()).rejects.toMatchObject({ code });
    return app;
  }

  it('has the code in its sync status, and keeps its queue and session', async () => {
    const app = await startRefusedApp();

    expect(await app.getState()).toMatchObject({
      sync: { errorCode: code, unsyncedCount: 1, rejectedCount: 0 },
      session: { status: 'active' },
    });
  });

  it('reports no crash', async () => {
    const app = await startRefusedApp();

    expect(app.device.reportError).not.toHaveBeenCalled();
  });

  it('still marks a delivery', async () => {
    const app = await startRefusedApp();
    const order = { customerId: asha.id, productId: milk.id, date: TODAY, quantity: 1 };

    await app.run(addOrder, { ...order, isDelivered: true });

    expect(await app.listRows('deliveries')).toMatchObject([{ status: 'delivered' }]);
  });

  it('sends its queue once the versions match', async () => {
    const app = await startRefusedApp();
    app.server.responses = {};

    await app.sync();

    expect(app.server.sync.appliedItems).toMatchObject([{ payload: { amountPaise: 300 } }]);
    expect((await app.getState()).sync.errorCode).toBeNull();
  });
});
