import { screen } from '@testing-library/react-native';

import { ErrorResponse } from '../../../dev/inMemoryServer';
import { pressButton, typeText } from '../../../test/support/interactions';
import { renderScreen } from '../../../test/support/render';
import { BusinessDetailsScreen } from './BusinessDetailsScreen';
import { SettingsScreen } from './SettingsScreen';

it("shows the app's version", async () => {
  await renderScreen(<SettingsScreen />);

  expect(await screen.findByText('Pheri version 1.2.3')).toBeOnTheScreen();
});

it('opens the privacy policy', async () => {
  const { device } = await renderScreen(<SettingsScreen />);

  await pressButton(/Privacy policy/);

  expect(device.openUrl).toHaveBeenCalledWith('https://pheri.test/privacy?lang=en');
});

it("opens a mail to the operator's help address", async () => {
  const responses = { 'GET /operator': { name: 'Kale', email: 'help@kale.example', phone: null } };
  const { device } = await renderScreen(<SettingsScreen />, { responses });

  await pressButton(/Help/);
  await pressButton(/help@kale.example/);

  expect(device.openUrl).toHaveBeenCalledWith('mailto:help@kale.example');
});

it('keeps a typed UPI ID, and says why it is not saved, when the code is not entered', async () => {
  const { server, runtime } = await renderScreen(<BusinessDetailsScreen />);
  const { id } = runtime.store.getState().session.membership.business;
  server.responses[`PATCH /businesses/${id}`] = new ErrorResponse(403, 'RECENT_CODE_REQUIRED');
  await typeText('UPI ID', 'gokul@okbank');
  await pressButton('Save');

  await pressButton('Close');

  expect(await screen.findByText(/This needs the code/)).toBeOnTheScreen();
  expect(screen.getByLabelText('UPI ID')).toHaveDisplayValue('gokul@okbank');
});
