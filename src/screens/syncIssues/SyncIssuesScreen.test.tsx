import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { ErrorResponse } from '../../../dev/inMemoryServer';
import { pressButton } from '../../../test/support/interactions';
import { renderScreen } from '../../../test/support/render';
import { buildCustomer, buildPayment, TODAY } from '../../../test/support/rowFactories';
import { recordPayment, undoPayment } from '../../services/ledger';
import { SyncIssuesScreen } from './SyncIssuesScreen';
import { SyncNotices } from './syncNotices';
import { SyncStatusIndicator } from './SyncStatusIndicator';

const customer = buildCustomer();
const payment = { customerId: customer.id, amountPaise: 50_000, mode: 'cash', date: TODAY };
const reversal = { customerId: customer.id, reason: 'Undo' };
const FORBIDDEN = new ErrorResponse(403, 'FORBIDDEN');

async function renderWithPayment(element, options = {}) {
  const app = await renderScreen(element, { rows: { customers: [customer] }, ...options });
  await act(() => app.run(recordPayment, payment));
  return app;
}

async function rejectQueuedItems(app, error = FORBIDDEN) {
  app.server.sync.applyItem = () => {
    throw error;
  };
  await act(() => app.sync());
}

describe('Sync issues', () => {
  it('describes a rejected entry and the reason', async () => {
    await rejectQueuedItems(await renderWithPayment(<SyncIssuesScreen />));

    expect(await screen.findByText('Asha Patil')).toBeOnTheScreen();
    expect(screen.getByText('10 Nov · ₹500 · Cash')).toBeOnTheScreen();
    expect(screen.getByText(/You do not have permission/)).toBeOnTheScreen();
  });

  it('gives the amount of the payment that a rejected reversal names', async () => {
    const booked = buildPayment({ customerId: customer.id, amountPaise: 37_800 });
    const rows = { customers: [customer], payments: [booked] };
    const app = await renderScreen(<SyncIssuesScreen />, { rows });
    await act(() => app.run(undoPayment, { ...reversal, paymentId: booked.id }));

    await rejectQueuedItems(app);

    expect(await screen.findByText('10 Nov · ₹378 · Cash')).toBeOnTheScreen();
  });

  it('gives the amount of a reversal whose payment was rejected too', async () => {
    const app = await renderWithPayment(<SyncIssuesScreen />);
    const [{ id: paymentId }] = await app.listRows('payments');
    await act(() => app.run(undoPayment, { ...reversal, paymentId }));

    await rejectQueuedItems(app);

    expect(await screen.findAllByText('10 Nov · ₹500 · Cash')).toHaveLength(2);
  });

  it('queues the entry again on Retry', async () => {
    const app = await renderWithPayment(<SyncIssuesScreen />);
    await rejectQueuedItems(app);

    await pressButton('Retry');

    expect(await screen.findByText('No issues')).toBeOnTheScreen();
    expect(await app.listQueuedItems()).toMatchObject([{ payload: payment }]);
  });

  it('queues every entry again on Retry all', async () => {
    const app = await renderWithPayment(<SyncIssuesScreen />);
    await act(() => app.run(recordPayment, payment));
    await rejectQueuedItems(app);

    await pressButton('Retry all');

    expect(await screen.findByText('No issues')).toBeOnTheScreen();
    expect(await app.listQueuedItems()).toHaveLength(2);
  });

  it("keeps the name of a customer who has left the member's routes", async () => {
    const app = await renderWithPayment(<SyncIssuesScreen />);
    app.server.sync.removeFromScope(customer.id);

    await rejectQueuedItems(app);

    expect(await app.listRows('customers')).toEqual([]);
    expect(await screen.findByText('Asha Patil')).toBeOnTheScreen();
  });

  it('discards the entry after a confirmation', async () => {
    const app = await renderWithPayment(<SyncIssuesScreen />);
    await rejectQueuedItems(app);

    await pressButton('Discard');
    await screen.findByText('Discard this entry?');
    await fireEventAsync.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));

    expect(await screen.findByText('No issues')).toBeOnTheScreen();
    expect(await app.listQueuedItems()).toEqual([]);
  });

  it.each([
    ['accepted', 'The owner accepted this'],
    ['dismissed', 'The owner did not accept this'],
  ])('shows that a reviewed entry was %s', async (status, expectedText) => {
    const app = await renderWithPayment(<SyncIssuesScreen />);
    const [{ clientId }] = await app.listQueuedItems();
    app.server.responses['GET /reviews/outcomes'] = { items: [{ clientId, status }] };

    await rejectQueuedItems(app, new ErrorResponse(403, 'FORBIDDEN', { isSentForReview: true }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('offers no Retry for an entry that was sent to the owner', async () => {
    const app = await renderWithPayment(<SyncIssuesScreen />);

    await rejectQueuedItems(
      app,
      new ErrorResponse(403, 'ROUTE_NOT_ASSIGNED', { isSentForReview: true }),
    );

    expect(await screen.findByText('Sent to the owner')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});

describe('SyncStatusIndicator', () => {
  it('counts unsynced entries until the queue drains', async () => {
    const app = await renderWithPayment(<SyncStatusIndicator />);
    expect(await screen.findByText('1 unsynced')).toBeOnTheScreen();

    await act(() => app.sync());

    expect(screen.getByText('Synced')).toBeOnTheScreen();
  });

  it.each([
    ['manager', ['accepted', 'dismissed', 'pending'], '2 issues'],
    ['owner', ['dismissed', 'pending', undefined], '1 issue'],
  ])('counts for a %s with the outcomes %j: %s', async (role, statuses, expectedText) => {
    const member = { role, perms: ['manage_payments', 'view_all_routes'] };
    const app = await renderWithPayment(<SyncStatusIndicator />, { member });
    await act(() => app.run(recordPayment, payment));
    await act(() => app.run(recordPayment, payment));
    const items = (await app.listQueuedItems()).map(({ clientId }, index) => ({
      clientId,
      status: statuses[index],
    }));
    app.server.responses['GET /reviews/outcomes'] = { items: items.filter(({ status }) => status) };

    await rejectQueuedItems(app, new ErrorResponse(403, 'FORBIDDEN', { isSentForReview: true }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('opens Sync issues from the count of rejected entries', async () => {
    const app = await renderWithPayment(<SyncStatusIndicator />);
    await rejectQueuedItems(app);

    await pressButton('1 issue');

    expect(app.onNavigate.mock.lastCall).toMatchObject([{ payload: { name: 'SyncIssues' } }]);
  });
});

it("shows a notice once a sync finds the phone's clock wrong", async () => {
  const app = await renderScreen(<SyncNotices />);
  app.setClockError(3_600_000);

  await act(() => app.sync());

  expect(screen.getByText(/date or time is wrong/)).toBeOnTheScreen();
});

it("says when yesterday's data was updated while requests hang", async () => {
  const app = await renderScreen(
    <>
      <SyncStatusIndicator />
      <SyncNotices />
    </>,
  );
  app.device.getNow.mockReturnValue(new Date('2026-11-10T21:00:00+05:30'));
  await act(() => app.sync());
  app.server.responses['GET /sync'] = () => new Promise(() => undefined);

  app.device.getNow.mockReturnValue(new Date('2026-11-11T04:30:00+05:30'));
  await act(async () => void app.sync());

  expect(screen.queryByText('Synced')).toBeNull();
  expect(
    await screen.findByText('Last updated 9 pm yesterday', {}, { timeout: 10_000 }),
  ).toBeOnTheScreen();
});

it('leads the owner to the team after a restore', async () => {
  const app = await renderScreen(<SyncNotices />);
  app.server.sync.restore();
  await act(() => app.sync());

  await pressButton('Check');

  expect(app.onNavigate.mock.lastCall).toMatchObject([{ payload: { name: 'Team' } }]);
});
