import { screen, userEvent } from '@testing-library/react-native';

import { buildInvoice } from '../../../../test/support/invoiceFactories';
import { renderStackScreen } from '../../../../test/support/render';
import type { TestAppOptions } from '../../../../test/support/testApp';
import { InvoiceScreen } from './InvoiceScreen';

function renderInvoice(member?: TestAppOptions['member']) {
  const responses = {
    'GET /invoices/invoice-1': buildInvoice(),
    'GET /invoices/invoice-1/pdf': [0x25],
  };
  return renderStackScreen(InvoiceScreen, { invoiceId: 'invoice-1' }, { member, responses });
}

it('shows an inline notice when the share sheet cannot open', async () => {
  const { device } = await renderInvoice();
  device.shareFile.mockRejectedValue(new Error('Sharing is unavailable'));

  await userEvent.press(await screen.findByRole('button', { name: 'Share PDF' }));

  expect(await screen.findByText(/^Could not open sharing/)).toBeOnTheScreen();
});

it('shows an inline notice when the PDF cannot be downloaded', async () => {
  const { server } = await renderInvoice();
  const shareButton = await screen.findByRole('button', { name: 'Share PDF' });
  server.isReachable = false;

  await userEvent.press(shareButton);

  expect(await screen.findByText(/^Could not connect/)).toBeOnTheScreen();
});

it('does not offer Void to a manager', async () => {
  await renderInvoice({ role: 'manager' });

  await userEvent.press(await screen.findByRole('button', { name: 'More actions' }));

  expect(await screen.findByText('Open ledger')).toBeOnTheScreen();
  expect(screen.queryByText('Void bill')).toBeNull();
});
