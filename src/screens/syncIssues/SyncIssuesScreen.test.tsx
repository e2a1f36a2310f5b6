import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { ErrorResponse } from '../../../dev/inMemoryServer';
import { pressButton } from '../../../test/support/interactions';
import { renderScreen } from '../../../test/support/render';
import { buildCustomer, TODAY } from '../../../test/support/rowFactories';
import { recordPayment } from '../../services/ledger';
import { SyncIssuesScreen } from './SyncIssuesScreen';
import { ClockSkewNotice } from './syncNotices';
import { SyncStatusIndicator } from './SyncStatusIndicator';

const customer = buildCustomer();
const payment = { customerId: customer.id, amountPaise: 50_000, mode: 'cash', date: TODAY };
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

  it('queues the entry again on Retry', async () => {
    const app = await renderWithPayment(<SyncIssuesScreen />);
    await rejectQueuedItems(app);

    await pressButton('Retry');

    expect(await screen.findByText('No issues')).toBeOnTheScreen();
    expect(await app.listQueuedItems()).toMatchObject([{ payload: payment }]);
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

  it('opens Sync issues from the count of rejected entries', async () => {
    const app = await renderWithPayment(<SyncStatusIndicator />);
    await rejectQueuedItems(app);

    await pressButton('1 issue');

    expect(app.onNavigate.mock.lastCall).toMatchObject([{ payload: { name: 'SyncIssues' } }]);
  });
});

it("shows a notice once a sync finds the phone's clock wrong", async () => {
  const app = await renderScreen(<ClockSkewNotice />);
  app.setClockError(3_600_000);

  await act(() => app.sync());

  expect(screen.getByText(/date or time is wrong/)).toBeOnTheScreen();
});
