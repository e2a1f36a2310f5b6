import { ErrorResponse } from '../../../dev/inMemoryServer';
import { buildMember, MEMBER_ID } from '../../../test/support/rowFactories';
import {
  getSession,
  revokeSession,
  signInAgain,
  startWithQueuedItems,
} from '../../../test/support/sessions';
import { buildAccount, startTestApp } from '../../../test/support/testApp';
import { getAccount } from '../../api/onboarding';
import { signOut } from './signOut';

describe('token refresh', () => {
  it('refreshes once for concurrent requests', async () => {
    const { runtime, server } = await startTestApp();
    server.auth.expireAccessTokens();

    await Promise.all([getAccount(runtime.api), getAccount(runtime.api), getAccount(runtime.api)]);

    expect(server.requests.filter(({ route }) => route === 'POST /auth/refresh')).toHaveLength(1);
  });

  it('stays signed in and stores 5 items once when a refresh response is lost', async () => {
    const app = await startWithQueuedItems(5);
    app.server.auth.expireAccessTokens();
    app.server.loseNextResponse('POST /auth/refresh');

    await expect(app.sync()).rejects.toMatchObject({ code: 'OFFLINE' });
    await app.sync();

    expect(await getSession(app)).toMatchObject({ status: 'active' });
    expect(app.server.sync.appliedItems).toHaveLength(5);
  });

  it('stays signed in when the refresh endpoint fails', async () => {
    const app = await startTestApp({
      responses: { 'POST /auth/refresh': new ErrorResponse(500, 'INTERNAL_ERROR') },
    });
    app.server.auth.expireAccessTokens();

    await expect(app.sync()).rejects.toMatchObject({ status: 500 });

    expect(await getSession(app)).toMatchObject({ status: 'active' });
  });

  it('discards tokens that arrive after sign-out', async () => {
    const { runtime, server, device } = await startTestApp();
    server.auth.expireAccessTokens();
    server.responses['POST /auth/refresh'] = async () => {
      await signOut(runtime);
      return server.auth.startSession();
    };

    await expect(getAccount(runtime.api)).rejects.toMatchObject({ status: 401 });

    expect(await device.secureStore.getItem('tokens')).toBeNull();
  });
});

describe('an expired session', () => {
  it('signs out with a notice', async () => {
    const app = await startWithQueuedItems(1);

    await revokeSession(app);

    expect(await getSession(app)).toMatchObject({ status: 'signedOut', notice: 'sessionExpired' });
    expect(app.device.reportError).not.toHaveBeenCalled();
  });

  it("keeps the outbox for the same member's next sign-in", async () => {
    const app = await startWithQueuedItems(2);
    await revokeSession(app);

    await signInAgain(app);

    expect(await app.listQueuedItems()).toHaveLength(2);
  });

  it('gives another user neither its rows nor its outbox', async () => {
    const app = await startWithQueuedItems(2);
    await revokeSession(app);
    app.server.responses['GET /me'] = buildAccount({
      user: { id: 'user-2' },
      member: buildMember({ phone: '9000000099' }),
    });

    await signInAgain(app);

    expect(await app.listQueuedItems()).toEqual([]);
    expect(await app.listRows('customers')).toEqual([]);
  });

  it('sends the outbox under the old membership when the user has since joined another business', async () => {
    const app = await startWithQueuedItems(1);
    const newMember = buildMember();
    await revokeSession(app);
    app.server.responses['GET /me'] = buildAccount({ member: newMember });

    await signInAgain(app);

    expect(app.server.requests.at(-1)).toMatchObject({
      route: 'POST /outbox',
      memberId: MEMBER_ID,
    });
    expect(app.device.sqlStorage.listDatabaseNames()).toEqual([`pheri-${newMember.id}.db`]);
  });
});
