import { act, screen, userEvent, within } from '@testing-library/react-native';

import { renderStackScreen } from '../../../test/support/render';
import { buildCustomer, buildRoute, TODAY } from '../../../test/support/rowFactories';
import { CollectScreen } from './CollectScreen';

const route = buildRoute();
const stop = { routeId: route.id, unbilledPaise: null };
const asha = buildCustomer({ ...stop, sequence: 2, balancePaise: 229_500, phone: '9876543210' });
const customers = [
  asha,
  buildCustomer({ ...stop, name: 'Vijay More', sequence: 1, balancePaise: 13_950, active: false }),
  buildCustomer({ ...stop, name: 'Meena Shah', sequence: 3 }),
];

async function renderOfflineRound(perms = ['collect_cash', 'view_dues']) {
  const app = await renderStackScreen(CollectScreen, undefined, {
    rows: { routes: [route], customers },
    member: { role: 'staff', perms, routeIds: [route.id] },
  });
  app.server.isReachable = false;
  return app;
}

async function pressStopButton(name: string): Promise<void> {
  const card = within(await screen.findByLabelText('Asha Patil'));
  await userEvent.press(await card.findByRole('button', { name }));
}

it("lists the route's debtors in stop order", async () => {
  await renderOfflineRound();

  const names = await screen.findAllByText(/Patil|More|Shah/);

  expect(names.map((name) => name.props.children)).toEqual(['Vijay More', 'Asha Patil']);
});

it('takes the full amount in one tap, and then offers the receipt', async () => {
  const app = await renderOfflineRound();

  await pressStopButton('Full ₹2,295');
  await pressStopButton('Send receipt');

  expect(screen.getByText('Paid ₹2,295')).toBeOnTheScreen();
  expect(app.device.openUrl).toHaveBeenCalledWith(expect.stringContaining('No%20dues'));
  expect(await app.listQueuedItems()).toMatchObject([
    { entity: 'payment', payload: { customerId: asha.id, amountPaise: 229_500, mode: 'cash' } },
  ]);
});

it('takes back a mis-tapped Full', async () => {
  const app = await renderOfflineRound();
  await pressStopButton('Full ₹2,295');

  await pressStopButton('Reverse payment');
  await screen.findByText('Reverse this payment?');
  await userEvent.press(screen.getByText('Reverse payment'));

  expect(await screen.findByText('Full ₹2,295')).toBeOnTheScreen();
  expect(await app.listQueuedItems()).toMatchObject([
    { entity: 'payment' },
    { entity: 'paymentReversal' },
  ]);
});

it('shows what is left after a part payment', async () => {
  await renderOfflineRound();

  await pressStopButton('Part');
  await userEvent.paste(screen.getByLabelText('Amount'), '2000');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Paid ₹2,000');
  expect(screen.getByText('₹295')).toBeOnTheScreen();
});

it('keeps the dues of a customer who says that they paid by UPI', async () => {
  const app = await renderOfflineRound();

  await pressStopButton('Says paid by UPI');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Says paid ₹2,295 by UPI');
  expect(screen.getByText('₹2,295')).toBeOnTheScreen();
  expect(await app.listQueuedItems()).toMatchObject([{ entity: 'paymentClaim' }]);
});

it('remembers Come later', async () => {
  const app = await renderOfflineRound();

  await pressStopButton('Come later');

  await screen.findByText('Said come later · Today');
  expect(await app.listQueuedItems()).toMatchObject([
    { entity: 'dueFollowUp', payload: { type: 'deferral', actionDate: TODAY } },
  ]);
});

it('offers no payment without collect_cash', async () => {
  await renderOfflineRound(['view_dues']);

  await screen.findByText('₹2,295');

  expect(screen.queryByRole('button', { name: /Full|Part|Says paid/ })).toBeNull();
});

it('stays on its route when a sync adds a route that sorts first', async () => {
  const app = await renderStackScreen(CollectScreen, undefined, {
    rows: { routes: [route], customers },
  });
  await screen.findByText('Asha Patil');
  const firstRoute = buildRoute({ name: 'Aundh' });
  const debtor = buildCustomer({ name: 'Ravi Kale', routeId: firstRoute.id, balancePaise: 100 });

  app.server.sync.putRows({ routes: [firstRoute], customers: [debtor] });
  await act(() => app.sync());

  expect(await screen.findByRole('radio', { name: 'Aundh' })).not.toBeChecked();
  expect(screen.getByText('Asha Patil')).toBeOnTheScreen();
});
