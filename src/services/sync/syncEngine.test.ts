import { inspect } from 'node:util';

import { ErrorResponse } from '../../../dev/inMemoryServer';
import { buildCustomer, buildPayment, MEMBER_ID } from '../../../test/support/rowFactories';
import { failStatements } from '../../../test/support/sqlStorage';
import { startTestApp } from '../../../test/support/testApp';
import { listOutboxItems } from '../../db/outbox';
import { saveCustomer } from '../customers';
import { recordPayment } from '../ledger';
import { discardRejectedItems, retryRejectedItem } from './rejectedItems';

const SERVER_BUSY = new ErrorResponse(503, 'SERVER_BUSY');
const REJECTED_AMOUNT_PAISE = 13;

/** One customer who owes 1,000 paise, on a server that applies payments. */
async function startApp() {
  const customer = buildCustomer({ balancePaise: 1000 });
  const app = await startTestApp({ rows: { customers: [customer] } });
  const changeOnServer = (fields) =>
    app.server.sync.putRows({ customers: [{ ...Object.assign(customer, fields) }] });
  app.server.sync.applyItem = ({ entity, payload }) => {
    if (entity !== 'payment') return;
    if (payload.amountPaise === REJECTED_AMOUNT_PAISE) throw new ErrorResponse(403, 'FORBIDDEN');
    changeOnServer({ balancePaise: customer.balancePaise - payload.amountPaise });
    app.server.sync.putRows({ payments: [buildPayment(payload)] });
  };
  return Object.assign(app, {
    customerId: customer.id,
    changeOnServer,
    payCash: (amountPaise) =>
      app.run(recordPayment, {
        customerId: customer.id,
        amountPaise,
        mode: 'cash',
        date: '2026-11-10',
      }),
    attemptSync: () => app.sync().catch(() => undefined),
    getBalancePaise: async () => (await app.listRows('customers'))[0].balancePaise,
    getStatus: async () => (await app.getState()).sync,
    listRejectedItems: () => app.database.read((reader) => listOutboxItems(reader, 'rejected')),
    listBatchSizes: () => app.server.requests.flatMap(({ body }) => body.items?.length ?? []),
    runDuringPull(action) {
      app.server.responses['GET /sync'] = async (request) => {
        await action();
        return app.server.sync.routes['GET /sync'](request);
      };
    },
  });
}

describe('push', () => {
  it('sends items in order, at most 50 at a time', async () => {
    const app = await startApp();
    const amounts = Array.from({ length: 60 }, (_, index) => 100 + index);
    for (const amountPaise of amounts) await app.payCash(amountPaise);

    await app.sync();

    expect(app.listBatchSizes()).toEqual([50, 10]);
    expect(app.server.sync.appliedItems.map(({ payload }) => payload.amountPaise)).toEqual(amounts);
  });

  it("names the database's member in every request", async () => {
    const app = await startApp();
    await app.payCash(100);

    await app.sync();

    expect(app.server.requests.map(({ memberId }) => memberId)).toEqual([MEMBER_ID, MEMBER_ID]);
  });

  it('applies an item once when the first response is lost', async () => {
    const app = await startApp();
    await app.payCash(100);
    app.server.loseNextResponse('POST /outbox');

    await app.attemptSync();
    await app.sync();

    expect(app.listBatchSizes()).toEqual([1, 1]);
    expect(await app.getBalancePaise()).toBe(900);
  });

  it('does not pull while the outcome of an item is unknown', async () => {
    const app = await startApp();
    await app.payCash(100);
    app.server.loseNextResponse('POST /outbox');

    await app.attemptSync();

    expect(app.server.requests.map(({ route }) => route)).toEqual(['POST /outbox']);
  });

  it.each([
    [408, 'INTERNAL_ERROR'],
    [429, 'RATE_LIMITED'],
    [500, 'INTERNAL_ERROR'],
    [503, 'SERVER_BUSY'],
  ])('keeps an item queued after status %i', async (status, code) => {
    const app = await startApp();
    await app.payCash(100);
    app.server.responses['POST /outbox'] = new ErrorResponse(status, code);

    await app.attemptSync();

    expect(await app.listQueuedItems()).toMatchObject([{ attempts: 1 }]);
    expect(await app.getStatus()).toMatchObject({ unsyncedCount: 1, errorCode: code });
  });

  it.each([
    [400, 'VALIDATION_FAILED'],
    [413, 'PAYLOAD_TOO_LARGE'],
  ])('isolates the item that causes status %i for a whole batch', async (status, code) => {
    const app = await startApp();
    for (const amountPaise of [100, 200, 300]) await app.payCash(amountPaise);
    app.server.responses['POST /outbox'] = (request) => {
      if (request.body.items.some(({ payload }) => payload.amountPaise === 200))
        throw new ErrorResponse(status, code);
      return app.server.sync.routes['POST /outbox'](request);
    };

    await app.sync();

    expect(await app.getBalancePaise()).toBe(600);
    expect(await app.listRejectedItems()).toMatchObject([
      { payload: { amountPaise: 200 }, lastError: { code } },
    ]);
  });

  it('sends an item again when its outcome could not be stored', async () => {
    const app = await startApp();
    await app.payCash(100);
    failStatements(app.device.sqlStorage, /UPDATE outbox/);

    await app.attemptSync();

    expect(await app.getStatus()).toMatchObject({ unsyncedCount: 1, errorCode: 'STORAGE_FAILED' });
  });
});

describe('unsynced work', () => {
  it('survives a restart without a connection', async () => {
    const app = await startApp();
    app.server.isReachable = false;
    for (let count = 0; count < 5; count += 1) await app.payCash(100);

    await app.restart();

    expect(await app.getState()).toMatchObject({
      session: { status: 'active' },
      sync: { unsyncedCount: 5 },
    });
    expect(await app.getBalancePaise()).toBe(500);
  });

  it('still counts after it is acknowledged, until a pull succeeds', async () => {
    const app = await startApp();
    await app.payCash(100);
    app.server.responses['GET /sync'] = SERVER_BUSY;

    await app.attemptSync();

    expect(await app.getStatus()).toMatchObject({ unsyncedCount: 0 });
    expect(await app.getBalancePaise()).toBe(900);
  });

  it('counts once when a pull stops after the page with its balance', async () => {
    const app = await startApp();
    await app.payCash(100);
    app.server.sync.pageSize = 1;
    app.runDuringPull(() => (app.server.responses['GET /sync'] = SERVER_BUSY));

    await app.attemptSync();

    expect(await app.getBalancePaise()).toBe(900);
    expect(await app.listRows('payments')).toHaveLength(1);
  });

  it("adds to a balance that another phone's payment changed", async () => {
    const app = await startApp();
    app.changeOnServer({ balancePaise: 700 });
    app.runDuringPull(() => app.payCash(100));

    await app.sync();

    expect(await app.getBalancePaise()).toBe(600);
  });

  it("keeps an edited field when a pull brings another phone's edit", async () => {
    const app = await startApp();
    app.changeOnServer({ landmark: 'Temple' });
    app.runDuringPull(() => app.run(saveCustomer, { id: app.customerId, name: 'Asha Joshi' }));

    await app.sync();

    expect(await app.listRows('customers')).toMatchObject([
      { name: 'Asha Joshi', landmark: 'Temple' },
    ]);
  });

  it('is reverted when the server leaves the row unchanged, as for a superseded item', async () => {
    const app = await startApp();
    await app.run(saveCustomer, { id: app.customerId, name: 'Asha Joshi' });

    await app.sync();

    expect(await app.listRows('customers')).toMatchObject([{ name: 'Asha Patil' }]);
  });
});

describe('a rejected item', () => {
  async function startWithRejectedItem() {
    const app = await startApp();
    await app.payCash(REJECTED_AMOUNT_PAISE);
    await app.payCash(100);
    app.server.responses['GET /sync'] = SERVER_BUSY;
    await app.attemptSync();
    const [{ clientId }] = await app.listRejectedItems();
    return { app, clientId };
  }

  it('loses its effects without a pull, and leaves those of later items', async () => {
    const { app } = await startWithRejectedItem();

    expect(await app.getBalancePaise()).toBe(900);
    expect(await app.listRows('payments')).toMatchObject([{ amountPaise: 100 }]);
  });

  it('counts as an issue and not as unsynced', async () => {
    const { app } = await startWithRejectedItem();

    expect(await app.getStatus()).toMatchObject({ unsyncedCount: 0, rejectedCount: 1 });
  });

  it('is queued once under a new clientId by two taps on Retry', async () => {
    const { app, clientId } = await startWithRejectedItem();

    await Promise.all([app.run(retryRejectedItem, clientId), app.run(retryRejectedItem, clientId)]);

    expect(await app.listQueuedItems()).toMatchObject([
      { clientId: expect.not.stringMatching(clientId) },
    ]);
    expect(await app.getBalancePaise()).toBe(887);
  });

  it('changes no row when it is discarded', async () => {
    const { app, clientId } = await startWithRejectedItem();

    await app.run(discardRejectedItems, [clientId]);

    expect(await app.listRejectedItems()).toEqual([]);
    expect(await app.getBalancePaise()).toBe(900);
  });
});

describe('crash reports', () => {
  it("reports a failed batch without the customer's details", async () => {
    const app = await startApp();
    await app.run(saveCustomer, {
      name: 'Meera Kulkarni',
      phone: '9876543210',
      addressLine: '4 Tilak Road',
    });
    app.server.responses['POST /outbox'] = SERVER_BUSY;

    await app.attemptSync();

    const { calls } = app.device.reportError.mock;
    expect(calls).toEqual([
      [
        expect.any(Error),
        {
          operation: 'push',
          code: 'SERVER_BUSY',
          entities: 'customer',
          itemCount: 1,
          attemptCount: 1,
        },
      ],
    ]);
    expect(inspect(calls, { depth: null, showHidden: true })).not.toMatch(/Meera|9876543210|Tilak/);
  });

  it('does not report being offline', async () => {
    const app = await startApp();
    await app.payCash(100);
    app.server.isReachable = false;

    await app.attemptSync();

    expect(app.device.reportError).not.toHaveBeenCalled();
  });
});
