import { ErrorResponse } from '../../../dev/inMemoryServer';
import { buildMember, MEMBER_ID } from '../../../test/support/rowFactories';
import { getSession, signInAgain } from '../../../test/support/sessions';
import { failStatements } from '../../../test/support/sqlStorage';
import { buildAccount, startTestApp } from '../../../test/support/testApp';
import { connectSession, loadAccount, startBusiness } from './signIn';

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
