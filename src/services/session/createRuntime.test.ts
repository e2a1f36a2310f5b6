import { buildCustomer } from '../../../test/support/rowFactories';
import { startTestApp } from '../../../test/support/testApp';
import { saveCustomer } from '../customers';
import { startRuntime } from './createRuntime';
import { signOut } from './signOut';
import { closeWorkspace } from './workspace';

/** Starts a new process as the entry point does, with no component mounted. */
async function launchUntil(app, isExpectedSession) {
  await closeWorkspace(app.runtime);
  app.runtime = startRuntime(app.device, app.server.adapter);
  const { store } = app.runtime;
  await new Promise((resolve) =>
    store.subscribe(() => isExpectedSession(store.getState().session) && resolve()),
  );
}

it('sends the queue and fetches changes in the background task', async () => {
  const app = await startTestApp();
  await app.run(saveCustomer, { name: 'Asha' });
  app.server.sync.putRows({ customers: [buildCustomer({ name: 'Bala' })] });
  await launchUntil(app, ({ status }) => status === 'active');

  await app.device.backgroundTask.runIfRegistered();

  expect(app.server.sync.appliedItems).toMatchObject([{ payload: { name: 'Asha' } }]);
  expect(await app.listRows('customers')).toContainEqual(expect.objectContaining({ name: 'Bala' }));
});

it('unregisters the background task at sign-out', async () => {
  const app = await startTestApp();
  await launchUntil(app, ({ status }) => status === 'active');

  await signOut(app.runtime);

  expect(app.device.backgroundTask.isRegistered()).toBe(false);
});

it("erases a signed-out phone's database at launch once its account is deleted", async () => {
  const app = await startTestApp({
    responses: { 'GET /users/user-1/status': { isDeleted: true } },
  });
  await app.run(saveCustomer, { name: 'Asha' });
  await signOut(app.runtime);

  await launchUntil(app, ({ notice }) => notice === 'accountDeleted');

  expect(app.device.sqlStorage.listDatabaseNames()).toEqual([]);
});
