import { ErrorResponse } from '../../../dev/inMemoryServer';
import {
  buildCustomer,
  buildMember,
  buildPayment,
  buildRoute,
  MEMBER_ID,
  TODAY,
} from '../../../test/support/rowFactories';
import { failStatements } from '../../../test/support/sqlStorage';
import { startTestApp } from '../../../test/support/testApp';
import { listOutboxItems } from '../../db/outbox';
import { saveCustomer } from '../customers';
import { recordReturnables } from '../ledger';

const asha = buildCustomer({ name: 'Asha' });
const bala = buildCustomer({ name: 'Bala' });

function startApp() {
  return startTestApp({ rows: { customers: [asha, bala] } });
}

async function listNames(app) {
  return (await app.listRows('customers')).map(({ name }) => name).sort();
}

it('follows the cursor through every page', async () => {
  const app = await startTestApp();
  app.server.sync.putRows({ customers: [asha, bala] });
  app.server.sync.pageSize = 1;

  await app.sync();

  expect(await listNames(app)).toEqual(['Asha', 'Bala']);
});

it('pulls once for sync calls made together', async () => {
  const app = await startApp();

  await Promise.all([app.sync(), app.sync(), app.sync()]);

  expect(app.server.requests).toHaveLength(1);
});

it('lists an accepted return in Sync issues once the server moves it to review', async () => {
  const customer = buildCustomer({ canCount: 3 });
  const app = await startTestApp({ rows: { customers: [customer] } });
  await app.run(recordReturnables, [
    { customerId: customer.id, type: 'can', returned: 3, date: TODAY },
  ]);
  await app.sync();
  app.server.sync.deleteRow('returnableTxns', app.server.sync.appliedItems[0].payload.id);

  await app.sync();

  expect(await app.database.read((reader) => listOutboxItems(reader, 'rejected'))).toMatchObject([
    { lastError: { code: 'RETURN_EXCEEDS_HELD', details: { isSentForReview: true } } },
  ]);
});

it('deletes the row of a tombstone', async () => {
  const route = buildRoute();
  const app = await startTestApp({ rows: { routes: [route] } });
  app.server.sync.deleteRow('routes', route.id);

  await app.sync();

  expect(await app.listRows('routes')).toEqual([]);
});

it('requests a page again when storing it failed', async () => {
  const app = await startTestApp();
  app.server.sync.putRows({ customers: [asha] });
  failStatements(app.device.sqlStorage, /INSERT INTO customers/);
  await expect(app.sync()).rejects.toMatchObject({ code: 'STORAGE_FAILED' });

  app.device.sqlStorage.onStatement = () => undefined;
  await app.sync();

  expect(await listNames(app)).toEqual(['Asha']);
});

it("keeps seven days of history by the server's date, whatever the phone's clock says", async () => {
  const payments = ['2026-11-02', '2026-11-03'].map((date) =>
    buildPayment({ customerId: asha.id, date }),
  );
  const app = await startTestApp({ rows: { payments } });
  app.setClockError(50 * 86_400_000);

  await app.sync();

  expect(await app.listRows('payments')).toMatchObject([{ date: '2026-11-03' }]);
});

it.each([
  [5, false],
  [6, true],
  [-6, true],
])('with the clock off by %i minutes, sets isClockSkewed to %s', async (minutes, expected) => {
  const app = await startTestApp();
  app.setClockError(minutes * 60_000);

  await app.sync();

  expect((await app.getState()).sync.isClockSkewed).toBe(expected);
});

it("puts the member's new flags in the session", async () => {
  const app = await startTestApp({ member: { role: 'staff' } });
  app.server.sync.putRows({
    members: [buildMember({ id: MEMBER_ID, role: 'staff', perms: ['view_billing'] })],
  });

  await app.sync();

  expect((await app.getState()).session.membership.member.perms).toEqual(['view_billing']);
});

it('keeps the identity of the session when a pull does not change it', async () => {
  const app = await startTestApp();
  const { session } = await app.getState();

  await app.sync();

  expect((await app.getState()).session).toBe(session);
});

describe('a full sync', () => {
  it('removes the rows that left the scope', async () => {
    const app = await startApp();
    app.server.sync.removeFromScope(bala.id);
    app.server.sync.pageSize = 1;

    await app.sync();

    expect(await listNames(app)).toEqual(['Asha']);
  });

  async function interruptFullSync(app) {
    app.server.sync.removeFromScope(bala.id);
    app.server.sync.pageSize = 1;
    app.server.responses['GET /sync'] = (request) => {
      app.server.responses['GET /sync'] = new ErrorResponse(503, 'SERVER_BUSY');
      return app.server.sync.routes['GET /sync'](request);
    };
    await expect(app.sync()).rejects.toMatchObject({ code: 'SERVER_BUSY' });
    delete app.server.responses['GET /sync'];
    await app.restart();
  }

  it('leaves the app usable when it stops halfway', async () => {
    const app = await startApp();

    await interruptFullSync(app);

    expect((await app.getState()).session.status).toBe('active');
    expect(await listNames(app)).toEqual(['Asha', 'Bala']);
  });

  it('finishes after an interruption and a restart', async () => {
    const app = await startApp();
    await interruptFullSync(app);

    await app.sync();

    expect(await listNames(app)).toEqual(['Asha']);
  });

  it('keeps a customer who was added while it ran', async () => {
    const app = await startApp();
    app.server.sync.removeFromScope(bala.id);
    app.server.responses['GET /sync'] = async (request) => {
      await app.run(saveCustomer, { name: 'Chitra' });
      return app.server.sync.routes['GET /sync'](request);
    };

    await app.sync();

    expect(await listNames(app)).toEqual(['Asha', 'Chitra']);
    expect(await app.listQueuedItems()).toHaveLength(1);
  });
});

it.each([
  ['2026-10-27', 0],
  ['2026-10-26', 1],
])('confirms an item retained since %s %i times', async (retainedDate, expectedCount) => {
  const app = await startTestApp();
  await app.run(saveCustomer, { name: 'Chitra' });
  await app.sync();
  const [{ clientId }] = app.server.sync.appliedItems;
  await app.database.write((transaction) =>
    transaction.run('UPDATE outbox SET retainedDate = ?', [retainedDate]),
  );

  await app.sync();
  await app.sync();

  const confirmedIds = app.server.requests.flatMap(({ body }) => body.confirmedClientIds ?? []);
  expect(confirmedIds).toEqual(Array(expectedCount).fill(clientId));
});
