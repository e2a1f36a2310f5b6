import { ErrorResponse } from '../../../dev/inMemoryServer';
import { buildMember } from '../../../test/support/rowFactories';
import { getSession, startWithQueuedItems } from '../../../test/support/sessions';
import { buildAccount } from '../../../test/support/testApp';
import { connectSession } from './signIn';

const MEMBER_REMOVED = new ErrorResponse(403, 'MEMBER_REMOVED');

describe('a removed member', () => {
  async function startRemovedMember() {
    const app = await startWithQueuedItems(1, { member: { role: 'manager' } });
    app.server.responses['GET /sync'] = MEMBER_REMOVED;
    return app;
  }

  it('sends the outbox, then deletes the database', async () => {
    const app = await startRemovedMember();

    await app.sync();

    expect(app.server.sync.appliedItems).toHaveLength(1);
    expect(app.device.sqlStorage.listDatabaseNames()).toEqual([]);
  });

  it('keeps the outbox while the server cannot receive it', async () => {
    const app = await startRemovedMember();
    app.server.responses['POST /outbox'] = new ErrorResponse(503, 'SERVER_BUSY');

    await expect(app.sync()).rejects.toMatchObject({ status: 503 });

    expect(await app.listQueuedItems()).toHaveLength(1);
  });

  it('sends an item that was rejected before the removal', async () => {
    const app = await startWithQueuedItems(1, { member: { role: 'manager' } });
    app.server.sync.applyItem = jest.fn().mockImplementationOnce(() => {
      throw new ErrorResponse(403, 'FORBIDDEN');
    });
    await app.sync();
    app.server.responses['GET /sync'] = MEMBER_REMOVED;

    await app.sync();

    expect(app.server.sync.appliedItems).toHaveLength(1);
  });

  it.each([
    new ErrorResponse(429, 'REVIEW_LIMIT_REACHED'),
    new ErrorResponse(500, 'INTERNAL_ERROR', { isRetryable: true }),
  ])('keeps the database while an item is refused with $code', async (error) => {
    const app = await startRemovedMember();
    app.server.sync.applyItem = () => {
      throw error;
    };
    for (let index = 0; index < 3; index += 1) await app.sync().catch(() => undefined);

    await expect(app.sync()).rejects.toMatchObject({ code: 'MEMBER_REMOVED' });

    expect((await app.getState()).sync.rejectedCount).toBe(1);
  });

  it('deletes the database of a business that was deleted', async () => {
    const app = await startRemovedMember();
    const { businessId } = buildMember();
    app.server.responses['POST /outbox'] = new ErrorResponse(403, 'MEMBERSHIP_REQUIRED');
    app.server.responses[`GET /businesses/${businessId}/status`] = { wasRestored: false };

    await app.sync();

    expect(app.device.sqlStorage.listDatabaseNames()).toEqual([]);
  });

  it('is told, and can set up a business', async () => {
    const app = await startRemovedMember();
    app.server.responses['GET /me'] = buildAccount();

    await app.sync();
    await connectSession(app.runtime);

    expect(await getSession(app)).toMatchObject({
      status: 'needsBusiness',
      notice: 'membershipEnded',
    });
  });
});
