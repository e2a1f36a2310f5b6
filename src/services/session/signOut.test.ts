import { ErrorResponse } from '../../../dev/inMemoryServer';
import {
  getSession,
  revokeSession,
  signInAgain,
  startWithQueuedItems,
} from '../../../test/support/sessions';
import { buildAccount, startTestApp } from '../../../test/support/testApp';
import { eraseAccount, pushBeforeLeaving, signOut } from './signOut';

describe('an account that was deleted elsewhere', () => {
  const STATUS_ROUTE = 'GET /users/user-1/status';

  it('is erased from the phone, with a notice', async () => {
    const app = await startWithQueuedItems(1, {
      responses: { [STATUS_ROUTE]: { isDeleted: true } },
    });

    await revokeSession(app);

    expect(await getSession(app)).toMatchObject({ status: 'signedOut', notice: 'accountDeleted' });
    expect(app.device.sqlStorage.listDatabaseNames()).toEqual([]);
  });

  it('is erased at the next sign-in if the phone was signed out before', async () => {
    const app = await startWithQueuedItems(1, {
      responses: { [STATUS_ROUTE]: { isDeleted: false } },
    });
    await revokeSession(app);
    expect(app.device.sqlStorage.listDatabaseNames()).toHaveLength(1);
    app.server.responses[STATUS_ROUTE] = { isDeleted: true };
    app.server.responses['GET /me'] = buildAccount({ user: { id: 'user-2' } });

    await signInAgain(app);

    expect(app.device.sqlStorage.listDatabaseNames()).toEqual([]);
  });
});

describe('sign-out', () => {
  it('deletes a database that is fully synced', async () => {
    const app = await startTestApp();

    await signOut(app.runtime);

    expect(app.device.sqlStorage.listDatabaseNames()).toEqual([]);
  });

  it('revokes the refresh token', async () => {
    const { runtime, server } = await startTestApp();
    const { refreshToken } = runtime.sessionStorage.getTokens();
    const request = new Promise((resolve) => (server.responses['POST /auth/signout'] = resolve));

    await signOut(runtime);

    expect(await request).toMatchObject({ body: { refreshToken } });
  });

  it('works offline and lasts across a restart', async () => {
    const app = await startTestApp();
    app.server.isReachable = false;

    await signOut(app.runtime);
    await app.restart();

    expect(await getSession(app)).toMatchObject({ status: 'signedOut' });
  });

  it('keeps unsynced items for the next sign-in', async () => {
    const app = await startWithQueuedItems(3);

    await signOut(app.runtime);
    await signInAgain(app);

    expect(await app.listQueuedItems()).toHaveLength(3);
  });

  it('deletes unsynced items with a deleted account', async () => {
    const app = await startWithQueuedItems(1, { responses: { 'DELETE /me': {} } });

    await eraseAccount(app.runtime);

    expect(app.device.sqlStorage.listDatabaseNames()).toEqual([]);
  });
});

describe('the push before an account is deleted', () => {
  it('fails when the server cannot take the queue', async () => {
    const app = await startWithQueuedItems(1);
    app.server.responses['POST /outbox'] = new ErrorResponse(503, 'SERVER_BUSY');

    await expect(pushBeforeLeaving(app.runtime)).rejects.toMatchObject({ code: 'SERVER_BUSY' });
  });

  it('fails when the server refuses an item', async () => {
    const app = await startWithQueuedItems(1);
    app.server.sync.applyItem = () => {
      throw new ErrorResponse(403, 'FORBIDDEN');
    };

    await expect(pushBeforeLeaving(app.runtime)).rejects.toMatchObject({ code: 'FORBIDDEN' });
  });
});
