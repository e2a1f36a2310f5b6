import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildInvoiceLink } from '../../../../test/support/invoiceFactories';
import { renderStackScreen } from '../../../../test/support/render';
import { SendBillsScreen } from './SendBillsScreen';

const pageUserLink = { ...buildInvoiceLink(), pageOpenedDate: '2026-10-20' };
const secondLink = buildInvoiceLink({ id: 'invoice-2', customerName: 'Vijay More' });

/** The server has two pages, with one link each. */
function renderQueue(firstLink = buildInvoiceLink()) {
  const counts = {
    sendableCount: 2,
    openedCount: 0,
    pageUserCount: firstLink.pageOpenedDate ? 1 : 0,
  };
  return renderStackScreen(
    SendBillsScreen,
    { month: '2026-10' },
    {
      responses: {
        'GET /invoice-links': ({ query }) =>
          query.cursor
            ? { ...counts, items: [secondLink], nextCursor: null }
            : { ...counts, items: [firstLink], nextCursor: 'page-2' },
        'POST /invoices/invoice-1/opened': null,
      },
    },
  );
}

async function pressButton(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

it.each([
  ['was opened earlier', { ...buildInvoiceLink(), openedAt: '2026-11-01T05:00:00.000Z' }],
  ['uses their own page', pageUserLink],
  ['has no phone number', buildInvoiceLink({ customerPhone: null })],
])('starts on the next page when the first customer %s', async (_condition, firstLink) => {
  await renderQueue(firstLink);

  expect(await screen.findByText('Next: Vijay More')).toBeOnTheScreen();
});

it("writes the message in the customer's language", async () => {
  const { device } = await renderQueue(buildInvoiceLink({ language: 'mr' }));

  await pressButton('Open WhatsApp');

  await screen.findByText('Next: Vijay More');
  expect(device.openUrl).toHaveBeenCalledWith(
    expect.stringContaining(encodeURIComponent('नमस्कार')),
  );
});

it('offers one broadcast message for those who use their own page', async () => {
  const { device } = await renderQueue(pageUserLink);

  await pressButton('Message for a broadcast list');

  expect(device.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Your bill for October 2026 is ready'),
  );
});

it('skips a customer without opening WhatsApp', async () => {
  const { device } = await renderQueue();

  await pressButton('Skip');

  expect(await screen.findByText('Next: Vijay More')).toBeOnTheScreen();
  expect(device.openUrl).not.toHaveBeenCalled();
});

it('stays on the customer when WhatsApp cannot open', async () => {
  const { device } = await renderQueue();
  device.openUrl.mockRejectedValue(new Error('No app handles the URL'));

  await pressButton('Open WhatsApp');

  expect(await screen.findByText(/^Could not open sharing/)).toBeOnTheScreen();
  expect(screen.getByText('Next: Asha Patil')).toBeOnTheScreen();
});

it('records an opened bill again on Retry after a lost response', async () => {
  const { server } = await renderQueue();
  await screen.findByText('Next: Asha Patil');
  server.loseNextResponse('POST /invoices/invoice-1/opened');
  await pressButton('Open WhatsApp');

  await pressButton('Retry');

  await waitFor(() => expect(screen.queryByText(/^Opened bills are saved/)).toBeNull());
  await waitFor(() =>
    expect(server.requests.filter(({ route }) => route.endsWith('/opened'))).toHaveLength(2),
  );
});
