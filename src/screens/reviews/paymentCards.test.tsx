import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../test/support/render';
import { buildCustomer, buildPayment, TODAY } from '../../../test/support/rowFactories';
import { recordClaim } from '../../services/ledger';
import { NeedsReviewScreen } from './NeedsReviewScreen';

const customer = buildCustomer({ balancePaise: 229_500 });
const claim = { customerId: customer.id, amountPaise: 229_500, reference: '412345678901' };

it('accepts a claim offline, as a UPI payment with its reference', async () => {
  const app = await renderScreen(<NeedsReviewScreen />, { rows: { customers: [customer] } });
  app.server.isReachable = false;
  await act(() => app.run(recordClaim, claim));

  await userEvent.press(await screen.findByRole('button', { name: 'Money arrived' }));

  await waitFor(() => expect(screen.queryByText('Asha Patil')).toBeNull());
  const [claimItem, paymentItem] = await app.listQueuedItems();
  expect(paymentItem.payload).toMatchObject({
    ...claim,
    mode: 'upi',
    date: TODAY,
    claimId: claimItem.payload.id,
  });
});

it('keeps both payments of a pair', async () => {
  const [earlier, later] = [buildPayment(claim), buildPayment(claim)];
  const confirmDistinct = jest.fn(() => later);
  await renderScreen(<NeedsReviewScreen />, {
    responses: {
      'GET /payments/duplicates': { items: [{ earlier, later }] },
      [`POST /payments/${later.id}/confirm-distinct`]: confirmDistinct,
    },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Keep both' }));

  await waitFor(() =>
    expect(confirmDistinct.mock.lastCall).toMatchObject([{ body: { otherId: earlier.id } }]),
  );
});
