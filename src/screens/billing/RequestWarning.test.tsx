import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildMonthSummary } from '../../../test/support/invoiceFactories';
import { renderScreen } from '../../../test/support/render';
import { buildCustomer } from '../../../test/support/rowFactories';
import { FinalizeSheet } from './FinalizeSheet';
import { MarkRestSheet } from './MarkRestSheet';
import { RequestWarning } from './RequestWarning';

const WARNING = '1 customer request is not answered. Your answer may change the bill.';
const customer = buildCustomer();
const oldRequest = {
  id: '5b0f6c1e-3f0a-5c57-9d55-0d5a4f1f7a10',
  customerId: customer.id,
  action: 'pause',
  fromDate: '2026-10-12',
  date: '2026-10-12',
  productId: null,
  shift: null,
  quantity: null,
  createdAt: '2026-10-11T15:00:00.000Z',
  status: 'pending',
};

const APP_OPTIONS = {
  rows: { customers: [customer] },
  responses: { 'GET /customer-requests/unanswered': { items: [oldRequest] } },
};

function renderFinalizeSheet() {
  return renderScreen(
    <FinalizeSheet
      selection={{ month: '2026-10' }}
      summary={buildMonthSummary({ draftCount: 1 })}
      onMarkRest={jest.fn()}
      onFinalized={jest.fn()}
      onClose={jest.fn()}
    />,
    APP_OPTIONS,
  );
}

it('warns of an unanswered request before the bills are finalized', async () => {
  await renderFinalizeSheet();

  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
});

it('queues the answer to a request that the phone no longer holds', async () => {
  const app = await renderFinalizeSheet();
  await userEvent.press(await screen.findByRole('button', { name: 'Answer' }));
  app.server.isReachable = false;

  await userEvent.press(screen.getByRole('button', { name: 'Accept' }));

  await waitFor(() => expect(screen.queryByText(WARNING)).not.toBeOnTheScreen());
  expect(await app.listQueuedItems()).toMatchObject([
    { entity: 'requestDecision', payload: { ...oldRequest, status: 'accepted' } },
  ]);
});

it('warns only where the bills include the customer', async () => {
  await renderScreen(
    <>
      <RequestWarning customerIds={[customer.id]} />
      <RequestWarning customerIds={[buildCustomer().id]} />
    </>,
    APP_OPTIONS,
  );

  expect(await screen.findAllByText(WARNING)).toHaveLength(1);
});

it('says that Mark the rest leaves a requested day unmarked', async () => {
  const summary = buildMonthSummary({ unmarkedDates: [{ date: oldRequest.date, stopCount: 1 }] });

  await renderScreen(
    <MarkRestSheet selection={{ month: '2026-10' }} summary={summary} onClose={jest.fn()} />,
    APP_OPTIONS,
  );

  expect(await screen.findByText(/stays unmarked until the request is answered/)).toBeOnTheScreen();
});
