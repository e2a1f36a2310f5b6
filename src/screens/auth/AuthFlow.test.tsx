import { NavigationContainer } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorResponse } from '../../../dev/inMemoryServer';
import { pressButton, selectOption, typeText } from '../../../test/support/interactions';
import { renderWithProviders } from '../../../test/support/render';
import { buildMember, MEMBER_ID, NOW } from '../../../test/support/rowFactories';
import { buildAccount } from '../../../test/support/testApp';
import { useSessionStatus } from '../../hooks';
import { AuthFlow } from './AuthFlow';

const PHONE = '9876543210';
const memberAccount = buildAccount({ member: buildMember({ id: MEMBER_ID }) });
const invitation = { id: MEMBER_ID, role: 'staff', businessName: 'Gokul Dairy' };

function Root() {
  const isActive = useSessionStatus() === 'active';
  return (
    <NavigationContainer>{isActive ? <Text testID="home" /> : <AuthFlow />}</NavigationContainer>
  );
}

function renderSignedOut(options = {}) {
  return renderWithProviders(<Root />, { isSignedOut: true, ...options });
}

async function requestCode(phone = PHONE) {
  await typeText('Mobile number', phone);
  await pressButton('Send code');
}

async function completeSignIn({ server }) {
  await requestCode();
  await typeText('6-digit code', server.auth.getCode(PHONE));
  await pressButton('Sign in');
}

async function renderNewUser(responses = {}) {
  const app = await renderSignedOut({ responses: { 'GET /me': buildAccount(), ...responses } });
  await completeSignIn(app);
  return app;
}

describe('Sign-in', () => {
  it('opens the app after the code and the first sync', async () => {
    const app = await renderSignedOut();

    await completeSignIn(app);
    await act(() => app.sync());

    expect(screen.getByTestId('home')).toBeOnTheScreen();
  });

  it('refuses a number that is not an Indian mobile number without calling the server', async () => {
    const { server } = await renderSignedOut();

    await requestCode('1234567890');

    expect(screen.getByText(/10-digit/)).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  it('shows a retry notice and keeps the number when the server is unreachable', async () => {
    const { server } = await renderSignedOut();
    server.isReachable = false;

    await requestCode();

    expect(screen.getByText(/Check your internet and try again/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(PHONE);
  });

  it.each([
    [401, 'CODE_INVALID', /That code is wrong/],
    [401, 'CODE_EXPIRED', /That code has expired/],
    [429, 'CODE_ATTEMPTS_EXCEEDED', /Too many wrong codes/],
  ])('shows the reason for %i %s inline', async (status, code, expectedText) => {
    const app = await renderSignedOut({
      responses: { 'POST /auth/verify': new ErrorResponse(status, code) },
    });

    await completeSignIn(app);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("sends the phone's name", async () => {
    const { server } = await renderNewUser();

    expect(server.requests.find(({ route }) => route === 'POST /auth/verify').body.deviceName).toBe(
      'Redmi 12',
    );
  });

  it('opens the privacy policy in the chosen language', async () => {
    const { device } = await renderSignedOut({ language: 'mr' });

    await pressButton('गोपनीयता धोरण');

    expect(device.openUrl).toHaveBeenCalledWith('https://pheri.test/privacy?lang=mr');
  });

  it('switches language before signing in', async () => {
    await renderSignedOut();

    await selectOption('मराठी');

    expect(screen.getByRole('button', { name: 'कोड पाठवा' })).toBeOnTheScreen();
  });

  it('offers a retry when the first sync fails', async () => {
    const app = await renderSignedOut({
      responses: { 'GET /sync': new ErrorResponse(503, 'SERVER_BUSY') },
    });
    await completeSignIn(app);
    await act(() => app.sync().catch(() => undefined));

    delete app.server.responses['GET /sync'];
    await pressButton('Retry');

    expect(await screen.findByTestId('home')).toBeOnTheScreen();
  });
});

describe('Resending the code', () => {
  it('is not offered during the countdown', async () => {
    await renderSignedOut();

    await requestCode();

    expect(screen.getByText('Send a new code in 30 s')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Send a new code/ })).toBeNull();
  });

  it('requests a new code after the countdown', async () => {
    const { device, server } = await renderSignedOut();
    await requestCode();

    device.getNow.mockReturnValue(new Date(Date.parse(NOW) + 30_000));
    await screen.findByText('Send a new code', {}, { timeout: 10_000 });
    await pressButton('Send a new code');

    expect(server.requests.map(({ route }) => route)).toEqual([
      'POST /auth/request-code',
      'POST /auth/request-code',
    ]);
  });
});

describe('Business Setup', () => {
  it('creates the business with a prefix made from its initials', async () => {
    const { server } = await renderNewUser({ 'POST /businesses': memberAccount });

    await typeText('Business name', 'Gokul Dairy');
    await pressButton('Create business');

    expect(server.requests.at(-1).body).toEqual({
      name: 'Gokul Dairy',
      invoicePrefix: 'GD',
      language: 'en',
      gstin: null,
    });
  });

  it('keeps a prefix that the user typed when the name changes', async () => {
    await renderNewUser();

    await typeText('Bill number prefix', 'MILK');
    await typeText('Business name', 'Gokul Dairy');

    expect(screen.getByLabelText('Bill number prefix')).toHaveDisplayValue('MILK');
  });

  it('finds an invitation that was sent after sign-in', async () => {
    const { server } = await renderNewUser();
    await pressButton('Join their business');

    server.responses['GET /me'] = buildAccount({ invitations: [invitation] });
    await pressButton('Check again');

    expect(screen.getByText('Join Gokul Dairy as delivery staff')).toBeOnTheScreen();
  });
});

describe('Invitation', () => {
  const responses = {
    'GET /me': buildAccount({ invitations: [invitation] }),
    [`POST /members/${MEMBER_ID}/accept`]: memberAccount,
  };

  it('opens the business once the user joins', async () => {
    const app = await renderNewUser(responses);

    await pressButton('Join');
    await act(() => app.sync());

    expect(screen.getByTestId('home')).toBeOnTheScreen();
  });

  it('replaces a withdrawn invitation with a new one on returning to the app', async () => {
    const { server, device } = await renderNewUser(responses);
    server.responses['GET /me'] = buildAccount({
      invitations: [{ ...invitation, id: 'resent', role: 'manager' }],
    });

    await act(async () => device.emitAppStateChange(true));

    expect(await screen.findByText('Join Gokul Dairy as a manager')).toBeOnTheScreen();
  });

  it('lets an invited user start their own business', async () => {
    await renderNewUser(responses);

    await pressButton('Start my own business');

    expect(screen.getByLabelText('Business name')).toBeOnTheScreen();
  });
});
