import { getDueFollowUpId } from '@domain/derivedIds';
import { act, screen, userEvent } from '@testing-library/react-native';

import { renderScreen, renderStackScreen } from '../../../test/support/render';
import { buildCustomer, buildRoute } from '../../../test/support/rowFactories';
import { recordClaim } from '../../services/ledger';
import { DuesScreen } from './DuesScreen';
import { RemindersScreen } from './RemindersScreen';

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

it('adds up the dues of the chosen route', async () => {
  const route = buildRoute();
  const customers = [...rows.customers, buildCustomer({ routeId: route.id, balancePaise: 7000 })];
  await renderScreen(<DuesScreen />, { rows: { routes: [route], customers } });

  await userEvent.press(await screen.findByRole('radio', { name: 'No route' }));

  expect(await screen.findByLabelText('Total due: ₹1,194')).toBeOnTheScreen();
});

describe('the reminder queue', () => {
  const customerId = rows.customers[1].id;

  it('remembers whom it reminded', async () => {
    await renderStackScreen(RemindersScreen, undefined, { rows });

    await userEvent.press(await screen.findByRole('button', { name: /WhatsApp/ }));

    expect(await screen.findByText('Reminded: Today')).toBeOnTheScreen();
    expect(screen.getByText('1 of 1 reminded')).toBeOnTheScreen();
  });

  it.each([
    ['2026-11-08', '1 of 1 reminded'],
    ['2026-11-07', '0 of 1 reminded'],
  ])('counts a reminder of %s as %s', async (lastDate, expectedText) => {
    const id = getDueFollowUpId(customerId, 'reminder');
    const dueFollowUps = [{ id, customerId, type: 'reminder', lastDate }];

    await renderStackScreen(RemindersScreen, undefined, { rows: { ...rows, dueFollowUps } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('passes over a customer who says that they paid', async () => {
    const app = await renderStackScreen(RemindersScreen, undefined, { rows });

    await act(() => app.run(recordClaim, { customerId, amountPaise: 90_000, reference: null }));

    expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });
});
