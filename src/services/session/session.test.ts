import { ErrorResponse } from '../../../dev/inMemoryServer';
import { buildMember, MEMBER_ID } from '../../../test/support/rowFactories';
import { failStatements } from '../../../test/support/sqlStorage';
import { buildAccount, startTestApp } from '../../../test/support/testApp';
import { getAccount } from '../../api/onboarding';
import { saveCustomer } from '../customers';
import { saveLanguage } from './language';
import { connectSession, loadAccount, sendSignInCode, signIn, startBusiness } from './signIn';
import { eraseAccount, pushBeforeLeaving, signOut } from './signOut';

const MEMBER_REMOVED = new ErrorResponse(403, 'MEMBER_REMOVED');

async function startWithQueuedItems(itemCount, options = {}) {
  const app = await startTestApp(options);
  for (let index = 0; index < itemCount; index += 1)
    await app.run(saveCustomer, { name: `Customer ${index}` });
  return app;
}

async function signInAgain({ runtime, server }) {
  const phone = '9876543210';
  await sendSignInCode(runtime, phone);
  await signIn(runtime, { phone, code: server.auth.getCode(phone) });
  await connectSession(runtime);
}

async function revokeSession(app) {
  app.server.auth.revokeSessions();
  await expect(app.sync()).rejects.toBeDefined();
}

async function getSession(app) {
  return (await app.getState()).session;
}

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

it('enters the business that an earlier attempt created', async () => {
  const responses = {
    'GET /me': buildAccount(),
    'POST /businesses': new ErrorResponse(409, 'ALREADY_MEMBER'),
  };
  const app = await startTestApp({ isSignedOut: true, responses });
  await signInAgain(app);
  app.server.responses['GET /me'] = buildAccount({ member: buildMember({ id: MEMBER_ID }) });

  await startBusiness(app.runtime, { name: 'Gokul Dairy', language: 'en', invoicePrefix: 'GD' });

  expect(await getSession(app)).toMatchObject({ status: 'firstSync', memberId: MEMBER_ID });
});

it('recovers offline after the database failed to open at launch', async () => {
  const app = await startTestApp();
  app.server.isReachable = false;
  app.device.openDatabase.mockRejectedValueOnce(new Error('disk I/O error'));
  await app.restart();

  await connectSession(app.runtime);

  expect(await getSession(app)).toMatchObject({ status: 'active' });
});

it('opens the database again after preparing it has failed', async () => {
  const app = await startTestApp();
  failStatements(app.device.sqlStorage, /PRAGMA/i);
  await app.restart();
  expect(await getSession(app)).toMatchObject({ status: 'connecting' });
  app.device.sqlStorage.onStatement = () => undefined;

  await connectSession(app.runtime);

  expect(await getSession(app)).toMatchObject({ status: 'active' });
});

it('opens the database once when two responses bring the same membership', async () => {
  const app = await startTestApp({ isSignedOut: true, responses: { 'GET /me': buildAccount() } });
  await signInAgain(app);
  app.server.responses['GET /me'] = buildAccount({ member: buildMember({ id: MEMBER_ID }) });

  await Promise.all([loadAccount(app.runtime), loadAccount(app.runtime)]);

  expect(app.device.openDatabase).toHaveBeenCalledTimes(1);
});

describe('language', () => {
  it.each([
    [['ta', 'hi', 'en'], 'hi'],
    [['ta'], 'en'],
  ])('on a phone set to %j starts as %s', async (languageCodes, expected) => {
    const app = await startTestApp();
    app.device.getLanguageCodes.mockReturnValue(languageCodes);

    await app.restart();

    expect((await app.getState()).settings.language).toBe(expected);
  });

  it("keeps the user's choice across a restart", async () => {
    const app = await startTestApp();

    await saveLanguage(app.runtime, 'mr');
    await app.restart();

    expect((await app.getState()).settings.language).toBe('mr');
  });
});
