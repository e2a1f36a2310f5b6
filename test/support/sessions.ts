import { saveCustomer } from '../../src/services/customers';
import { connectSession, sendSignInCode, signIn } from '../../src/services/session/signIn';
import type { RootState } from '../../src/store/store';
import { startTestApp, type TestApp, type TestAppOptions } from './testApp';

export async function startWithQueuedItems(
  itemCount: number,
  options: TestAppOptions = {},
): Promise<TestApp> {
  const app = await startTestApp(options);
  for (let index = 0; index < itemCount; index += 1)
    await app.run(saveCustomer, { name: `Customer ${index}` });
  return app;
}

export async function signInAgain({ runtime, server }: TestApp): Promise<void> {
  const phone = '9876543210';
  await sendSignInCode(runtime, phone);
  await signIn(runtime, { phone, code: server.auth.getCode(phone) ?? '' });
  await connectSession(runtime);
}

export async function revokeSession(app: TestApp): Promise<void> {
  app.server.auth.revokeSessions();
  await expect(app.sync()).rejects.toBeDefined();
}

export async function getSession(app: TestApp): Promise<RootState['session']> {
  return (await app.getState()).session;
}
