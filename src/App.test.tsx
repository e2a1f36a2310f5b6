import { act, renderAsync, screen } from '@testing-library/react-native';

import { pressButton, typeText } from '../test/support/interactions';
import { NOW } from '../test/support/rowFactories';
import { startTestApp } from '../test/support/testApp';
import { App } from './App';
import { signOut } from './services/session/signOut';

const PHONE = '9876543210';

function mountApp({ device, runtime }) {
  return renderAsync(<App device={device} runtime={runtime} />);
}

async function remountAsAfterFontChange(app) {
  await (await mountApp(app)).unmountAsync();
  await mountApp(app);
}

async function restartAfterCrash(app) {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  app.device.notifications.getPermission.mockImplementationOnce(() => {
    throw new Error('native module failed');
  });
  await mountApp(app);
  await pressButton('Open Pheri again');
}

it.each([
  ['a font size change', remountAsAfterFontChange],
  ['a restart from the crash screen', restartAfterCrash],
])('keeps one database connection after %s', async (_event, remountApp) => {
  const app = await startTestApp();

  await remountApp(app);
  await screen.findByText('Add product');
  await act(() => signOut(app.runtime));

  expect(app.device.openDatabase).toHaveBeenCalledTimes(1);
  expect(app.device.sqlStorage.listDatabaseNames()).toEqual([]);
});

it('offers to sign the old phone out after signing in on a new one', async () => {
  const items = [
    { id: 'new', deviceName: 'Redmi 12', isCurrent: true, signedInAt: NOW, lastUsedAt: NOW },
    { id: 'old', deviceName: 'Galaxy M14', isCurrent: false, signedInAt: null, lastUsedAt: NOW },
  ];
  const responses = {
    'GET /me/sessions': { items },
    'DELETE /me/sessions/old': () => void items.pop(),
  };
  const app = await startTestApp({ isSignedOut: true, responses });
  await mountApp(app);
  await typeText('Mobile number', PHONE);
  await pressButton('Send code');
  await typeText('6-digit code', app.server.auth.getCode(PHONE));
  await pressButton('Sign in');

  await pressButton('Sign out');
  await pressButton('Sign that phone out');

  expect(items).toMatchObject([{ id: 'new' }]);
});
