import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../../test/support/render';
import { buildCustomer } from '../../../test/support/rowFactories';
import { DuesScreen } from './DuesScreen';

const rows = {
  customers: [
    buildCustomer({ name: 'Asha Patil', balancePaise: 29_400, active: false }),
    buildCustomer({ name: 'Vijay More', balancePaise: 90_000, phone: '9876543211' }),
    buildCustomer({ name: 'Meena Shah', balancePaise: -50_000 }),
  ],
};

it("lists the phone's dues largest first, with inactive customers and without advances", async () => {
  await renderScreen(<DuesScreen />, { rows });

  const names = await screen.findAllByText(/Patil|More|Shah/);

  expect(names.map((name) => name.props.children)).toEqual(['Vijay More', 'Asha Patil']);
});

it("opens a reminder in the customer's WhatsApp chat", async () => {
  const { device } = await renderScreen(<DuesScreen />, { rows });

  await userEvent.press(await screen.findByRole('button', { name: 'Remind Vijay More' }));

  expect(device.openUrl).toHaveBeenCalledWith(
    expect.stringMatching(/^https:\/\/wa.me\/919876543211\?.*%E2%82%B9900/),
  );
});

it('shares the reminder as text when the customer has no phone number', async () => {
  const { device } = await renderScreen(<DuesScreen />, { rows });

  await userEvent.press(await screen.findByRole('button', { name: 'Remind Asha Patil' }));

  expect(device.shareText).toHaveBeenCalledWith(expect.stringContaining('*₹294* is due'));
});
