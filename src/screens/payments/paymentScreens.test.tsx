import { act, screen, userEvent } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { renderStackScreen } from '../../../test/support/render';
import { buildCustomer, buildPayment, TODAY } from '../../../test/support/rowFactories';
import { recordDepositEntry, recordPayment } from '../../services/ledger';
import { CashCollectedScreen } from './CashCollectedScreen';
import { PaymentEditorScreen } from './PaymentEditorScreen';
import { UpiQrScreen } from './UpiQrScreen';

const customer = buildCustomer({ phone: '9876543210', balancePaise: 200_000 });
const customerId = customer.id;
const rows = { customers: [customer] };

async function pressButton(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

describe('PaymentEditorScreen', () => {
  it('queues the full due in two taps', async () => {
    const app = await renderStackScreen(PaymentEditorScreen, { customerId }, { rows });

    await pressButton('Full due: ₹2,000');
    await pressButton('Save');

    await screen.findByText('No dues');
    expect(await app.listQueuedItems()).toMatchObject([
      { entity: 'payment', payload: { amountPaise: 200_000, mode: 'cash', date: TODAY } },
    ]);
  });

  it.each(['0', '10,00,001', '12.345'])(
    'refuses the amount %s and keeps it typed',
    async (amountText) => {
      const app = await renderStackScreen(PaymentEditorScreen, { customerId }, { rows });

      await userEvent.paste(await screen.findByLabelText('Amount'), amountText);
      await pressButton('Save');

      await screen.findByText('Check the fields marked in red');
      expect(screen.getByLabelText('Amount')).toHaveDisplayValue(amountText);
      expect(await app.listQueuedItems()).toEqual([]);
    },
  );

  it('opens a receipt with the new balance', async () => {
    const { device } = await renderStackScreen(PaymentEditorScreen, { customerId }, { rows });
    await userEvent.paste(await screen.findByLabelText('Amount'), '1500');
    await pressButton('Save');
    await screen.findByLabelText('Balance now: ₹500 due');

    await pressButton('Send receipt');

    expect(device.openUrl).toHaveBeenCalledWith(
      expect.stringContaining(encodeURIComponent('₹500 due')),
    );
  });

  it('offers only cash to staff', async () => {
    await renderStackScreen(
      PaymentEditorScreen,
      { customerId },
      { rows, member: { role: 'staff' } },
    );

    expect(await screen.findByRole('radio')).toHaveTextContent('Cash');
  });
});

describe('CashCollectedScreen', () => {
  it('counts unsynced cash, and not reversed, UPI or earlier payments', async () => {
    const payments = [
      buildPayment({ customerId, amountPaise: 50_000 }),
      buildPayment({ customerId, reversalReason: 'Mistyped' }),
      buildPayment({ customerId, mode: 'upi' }),
      buildPayment({ customerId, date: '2026-11-09' }),
    ];
    const app = await renderStackScreen(CashCollectedScreen, undefined, {
      rows: { ...rows, payments },
      member: { role: 'staff', perms: ['collect_cash', 'view_all_routes'] },
    });
    app.server.isReachable = false;

    await act(() =>
      app.run(recordPayment, { customerId, amountPaise: 20_000, mode: 'cash', date: TODAY }),
    );

    expect(await screen.findByLabelText('You collected: ₹700')).toBeOnTheScreen();
  });

  it("adds the day's cash deposits to the phone's payments, offline too", async () => {
    const payments = [buildPayment({ customerId, amountPaise: 50_000 })];
    const app = await renderStackScreen(CashCollectedScreen, undefined, {
      rows: { ...rows, payments },
    });
    app.server.isReachable = false;

    await act(() =>
      app.run(recordDepositEntry, {
        customerId,
        kind: 'received',
        amountPaise: 30_000,
        date: TODAY,
      }),
    );

    expect(await screen.findByLabelText('Total cash: ₹800')).toBeOnTheScreen();
  });

  it('loads a date that the phone no longer stores from the server', async () => {
    const items = [
      { memberId: 'member-2', memberName: 'Raju', amountPaise: 90_000, paymentCount: 3 },
    ];
    const responses = { 'GET /payments/cash-collected': { items, totalPaise: 90_000 } };

    await renderStackScreen(CashCollectedScreen, { date: '2026-10-01' }, { responses });

    expect(await screen.findByLabelText('Total cash: ₹900')).toBeOnTheScreen();
  });
});

describe('UpiQrScreen', () => {
  it.each([
    [200_000, 'upi://pay?pa=gokul@okbank&pn=Gokul%20Dairy&am=2000.00&cu=INR&tn=Asha%20Patil'],
    [-5000, 'upi://pay?pa=gokul@okbank&pn=Gokul%20Dairy&cu=INR&tn=Asha%20Patil'],
    [null, 'upi://pay?pa=gokul@okbank&pn=Gokul%20Dairy&cu=INR&tn=Asha%20Patil'],
  ])('encodes balancePaise %j as %s', async (balancePaise, expectedUri) => {
    await renderStackScreen(
      UpiQrScreen,
      { customerId },
      { rows: { customers: [{ ...customer, balancePaise }] }, business: { upiId: 'gokul@okbank' } },
    );

    await screen.findByText('gokul@okbank');

    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(expectedUri);
  });

  it('tells staff to ask the owner when the business has no UPI ID', async () => {
    await renderStackScreen(UpiQrScreen, { customerId }, { rows, member: { role: 'staff' } });

    expect(await screen.findByText('Ask the owner to add it.')).toBeOnTheScreen();
  });
});

describe('an advance of ₹700, with 24 × ₹40 not yet billed', () => {
  const options = {
    rows: { customers: [{ ...customer, balancePaise: -70_000, unbilledPaise: 96_000 }] },
    business: { upiId: 'gokul@okbank' },
  };

  it('leaves ₹260 to pay on the payment form', async () => {
    await renderStackScreen(PaymentEditorScreen, { customerId }, options);

    expect(
      await screen.findByLabelText('Advance ₹700 · Not yet billed ₹960 · To pay ₹260'),
    ).toBeOnTheScreen();
  });

  it('leaves ₹160 to pay on the receipt for ₹100', async () => {
    const { device } = await renderStackScreen(PaymentEditorScreen, { customerId }, options);
    const expectedText = 'Advance ₹800 · Not yet billed ₹960 · To pay ₹160';
    await userEvent.paste(await screen.findByLabelText('Amount'), '100');
    await pressButton('Save');
    await screen.findByText('Payment saved');
    await screen.findByLabelText(expectedText);

    await pressButton('Send receipt');

    expect(device.openUrl).toHaveBeenCalledWith(
      expect.stringContaining(encodeURIComponent(expectedText)),
    );
  });

  it('asks for ₹260 in the QR code', async () => {
    await renderStackScreen(UpiQrScreen, { customerId }, options);

    await screen.findByText('gokul@okbank');

    expect(screen.UNSAFE_getByType(QRCode).props.value).toContain('am=260.00');
  });
});

it('lets a customer pay only what is billed by QR code', async () => {
  await renderStackScreen(
    UpiQrScreen,
    { customerId },
    {
      rows: { customers: [{ ...customer, unbilledPaise: 30_000 }] },
      business: { upiId: 'gokul@okbank' },
    },
  );

  await userEvent.press(await screen.findByRole('radio', { name: 'Billed only: ₹2,000' }));

  expect(screen.UNSAFE_getByType(QRCode).props.value).toContain('am=2000.00');
});
