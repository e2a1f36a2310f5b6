import { screen, userEvent } from '@testing-library/react-native';

import { buildInvoice } from '../../../../test/support/invoiceFactories';
import { renderStackScreen } from '../../../../test/support/render';
import type { TestAppOptions } from '../../../../test/support/testApp';
import { InvoiceScreen } from './InvoiceScreen';

function renderInvoice(member?: TestAppOptions['member'], invoice = buildInvoice()) {
  const responses = {
    'GET /invoices/invoice-1': invoice,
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

it('leads with what is still to pay after a reversed advance', async () => {
  await renderInvoice(
    undefined,
    buildInvoice({ totalPaise: -12_750, reversedPaise: 200_000, outstandingPaise: 187_250 }),
  );

  expect(await screen.findByLabelText(/^Still to pay: ₹1,872.50\. 1 /)).toBeOnTheScreen();
});

it('shows the days of the chosen product', async () => {
  const lines = buildInvoice().lines.flatMap((line) => [
    line,
    { ...line, productId: 'product-2', name: 'Curd' },
  ]);
  const dailyQuantities = [
    { productId: 'product-1', date: '2026-10-05', qty: 1.5 },
    { productId: 'product-2', date: '2026-10-05', qty: 0.25 },
  ];
  await renderInvoice(undefined, buildInvoice({ lines, dailyQuantities }));

  await userEvent.press(await screen.findByRole('radio', { name: 'Curd (1 L)' }));

  expect(screen.getByText('0.25')).toBeOnTheScreen();
  expect(screen.queryByText('1.5')).toBeNull();
});

it('shows a corrected day with its amount', async () => {
  const day = { ...buildInvoice().lines[0], date: '2026-10-05', qty: 1 };
  const dailyCorrections = [{ ...day, changeQty: -1, amountPaise: -6000 }];

  await renderInvoice(undefined, buildInvoice({ dailyQuantities: [day], dailyCorrections }));

  expect(await screen.findByText('0*')).toBeOnTheScreen();
  expect(screen.getByLabelText('* Delivery corrected, 5 Oct: -₹60')).toBeOnTheScreen();
});

it("names each line's GST rate when the business has a GSTIN", async () => {
  const { seller, lines } = buildInvoice();

  await renderInvoice(
    undefined,
    buildInvoice({
      seller: { ...seller, gstin: '27AAPFU0939F1ZV' },
      lines: [{ ...lines[0], gstRatePercent: 12 }],
    }),
  );

  expect(await screen.findByText(/· GST 12%$/)).toBeOnTheScreen();
});
