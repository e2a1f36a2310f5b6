import { ErrorResponse } from '../../../dev/inMemoryServer';
import { NOW } from '../../../test/support/rowFactories';
import { failStatements } from '../../../test/support/sqlStorage';
import { startTestApp } from '../../../test/support/testApp';
import { listOutboxItems } from '../../db/outbox';
import { saveCustomer } from '../customers';
import { discardRejectedItems, retryAllRejectedItems } from './rejectedItems';

async function startWithQueuedItems(itemCount) {
  const app = await startTestApp();
  for (let index = 0; index < itemCount; index += 1)
    await app.run(saveCustomer, { name: `Customer ${index}` });
  return app;
}

describe('an item that fails on the server', () => {
  async function startFailingApp(syncCount) {
    const app = await startWithQueuedItems(3);
    const { server } = app;
    server.sync.applyItem = ({ payload }) => {
      if (payload.name === 'Customer 0')
        throw new ErrorResponse(500, 'INTERNAL_ERROR', { isRetryable: true });
    };
    for (let index = 0; index < syncCount; index += 1) await app.sync().catch(() => undefined);
    server.sync.applyItem = () => undefined;
    return app;
  }

  it('keeps the queue in order through one failure', async () => {
    const app = await startFailingApp(1);

    expect((await app.getState()).sync).toMatchObject({ unsyncedCount: 3, rejectedCount: 0 });
  });

  it('stops blocking the queue after three failures', async () => {
    const app = await startFailingApp(4);

    expect((await app.getState()).sync).toMatchObject({
      unsyncedCount: 0,
      rejectedCount: 1,
      errorCode: null,
    });
  });

  it('is applied without Retry once the server recovers', async () => {
    const app = await startFailingApp(4);

    await app.sync();

    expect(app.server.sync.appliedItems).toHaveLength(3);
    expect((await app.getState()).sync.rejectedCount).toBe(0);
  });

  it('is not doubled by Retry after a lost response', async () => {
    const app = await startFailingApp(4);
    app.server.loseNextResponse('POST /outbox');
    await expect(app.sync()).rejects.toMatchObject({ code: 'OFFLINE' });

    await app.run(retryAllRejectedItems);
    await app.sync();

    expect(app.server.sync.appliedItems).toHaveLength(3);
  });
});

describe('on a full disk', () => {
  it('sends every batch', async () => {
    const app = await startWithQueuedItems(120);
    failStatements(app.device.sqlStorage, /INSERT|UPDATE|DELETE/);

    await expect(app.sync()).rejects.toMatchObject({ code: 'STORAGE_FAILED' });

    expect(app.server.sync.appliedItems).toHaveLength(120);
  });

  it('sends the queue although refreshed tokens cannot be stored', async () => {
    const app = await startWithQueuedItems(1);
    app.server.auth.expireAccessTokens();
    jest.spyOn(app.device.secureStore, 'setItem').mockRejectedValue(new Error('disk is full'));

    await app.sync();

    expect(app.server.sync.appliedItems).toHaveLength(1);
  });
});

describe('retained items', () => {
  it.each([
    [14, 1],
    [15, 0],
  ])('after %i days, replays %i of one item', async (dayCount, expectedCount) => {
    const app = await startWithQueuedItems(1);
    await app.sync();
    app.device.getNow.mockReturnValue(new Date(Date.parse(NOW) + dayCount * 86_400_000));
    await app.sync();

    app.server.sync.restore();
    await app.sync();

    expect(app.server.sync.appliedItems).toHaveLength(expectedCount);
  });

  it('include a reviewed item that was cleared from Sync issues', async () => {
    const app = await startWithQueuedItems(1);
    app.server.sync.applyItem = jest.fn().mockImplementationOnce(() => {
      throw new ErrorResponse(403, 'FORBIDDEN', { isSentForReview: true });
    });
    await app.sync();
    const [{ clientId }] = await app.database.read((reader) => listOutboxItems(reader, 'rejected'));
    await app.run(discardRejectedItems, [clientId]);

    app.server.sync.restore();
    await app.sync();

    expect(app.server.sync.appliedItems).toMatchObject([{ clientId }]);
  });

  it('are not scanned by a write or its sync', async () => {
    const app = await startTestApp();
    const statements = new Set();
    app.device.sqlStorage.onStatement = (sql) => statements.add(sql);
    await app.run(saveCustomer, { name: 'Asha' });
    await app.sync();

    const outboxStatements = [...statements].filter((sql) => /\boutbox\b/.test(sql));
    const plans = await app.database.read((reader) =>
      Promise.all(outboxStatements.map((sql) => reader.getAll(`EXPLAIN QUERY PLAN ${sql}`))),
    );

    const steps = plans.flat().map(({ detail }) => detail);
    expect(steps).toContainEqual(
      expect.stringContaining('outboxByRetainedDate (state=? AND retainedDate=?)'),
    );
    expect(steps).toContainEqual(
      expect.stringContaining('outboxByRetainedDate (state=? AND retainedDate<?)'),
    );
    expect(steps.filter((step) => /^SCAN outbox\b/.test(step))).toEqual([]);
  });
});
