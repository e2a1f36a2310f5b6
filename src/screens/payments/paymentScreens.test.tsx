import { getCustomerCode } from '@domain/customerCode';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { renderStackScreen } from '../../../test/support/render';
import { buildCustomer, buildPayment, TODAY } from '../../../test/support/rowFactories';
import { recordClaim, recordDepositEntry, recordPayment } from '../../services/ledger';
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

describe('a payment that is a little short', () => {
  async function typeAmount(amountText: string) {
    const app = await renderStackScreen(PaymentEditorScreen, { customerId }, { rows });
    await userEvent.paste(await screen.findByLabelText('Amount'), amountText);
    return app;
  }

  it('waives paise by default, and names them on the receipt', async () => {
    const { device } = await typeAmount('1999.50');
    await pressButton('Save');
    await screen.findByLabelText('Balance now: No dues');

    await pressButton('Send receipt');

    expect(device.openUrl).toHaveBeenCalledWith(
      expect.stringContaining(encodeURIComponent('Round-off: ₹0.50')),
    );
  });

  it('only offers to waive rupees', async () => {
    await typeAmount('1990');

    expect(screen.getByText('Round off the remaining ₹10')).toBeOnTheScreen();
    expect(screen.getByLabelText('After this: ₹10 due')).toBeOnTheScreen();
  });

  it('gets no offer past the limit', async () => {
    await typeAmount('1989');

    expect(screen.queryByText(/Round off/)).toBeNull();
  });
});

describe('a possible duplicate', () => {
  const payment = buildPayment({ customerId });
  const params = { customerId, amountPaise: payment.amountPaise };

  it.each([
    ['Same payment, do not save', 'Save', []],
    ['Different payment, save it', 'Done', [{ payload: { distinctFromIds: [payment.id] } }]],
  ])('follows the answer %j', async (answer, nextButton, expectedItems) => {
    const app = await renderStackScreen(PaymentEditorScreen, params, {
      rows: { ...rows, payments: [payment] },
    });
    app.server.isReachable = false;

    await pressButton('Save');
    await pressButton(answer);

    await screen.findByRole('button', { name: nextButton, busy: false });
    expect(await app.listQueuedItems()).toMatchObject(expectedItems);
  });

  it("is found by its reference in the server's history", async () => {
    const items = [{ ...payment, date: '2026-09-01', referenceKey: '412345678901' }];
    const listMatches = jest.fn(() => ({ items }));
    await renderStackScreen(PaymentEditorScreen, params, {
      rows,
      responses: { 'GET /payments/matches': listMatches },
    });
    await userEvent.paste(await screen.findByLabelText(/Reference/), 'UPI 4123 4567 8901');
    await waitFor(() => expect(JSON.stringify(listMatches.mock.lastCall)).toContain('4123'));

    await pressButton('Save');

    expect(await screen.findByText(/1 Sep 2026/)).toBeOnTheScreen();
  });

  it('is not waited for when the server does not answer', async () => {
    const responses = { 'GET /payments/matches': () => new Promise(() => {}) };
    await renderStackScreen(PaymentEditorScreen, params, { rows, responses });

    await pressButton('Save');

    expect(await screen.findByText('Payment saved')).toBeOnTheScreen();
  });
});

it("accepts a customer's claim with a typed UPI payment of its amount", async () => {
  const values = { customerId, amountPaise: 200_000 };
  const app = await renderStackScreen(PaymentEditorScreen, { ...values, mode: 'upi' }, { rows });
  app.server.isReachable = false;
  await act(() => app.run(recordClaim, { ...values, reference: null }));

  await pressButton('Save');

  await screen.findByText('Payment saved');
  const [claim, payment] = await app.listQueuedItems();
  expect(payment.payload.claimId).toBe(claim.payload.id);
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
  const note = `${getCustomerCode(customerId)}%20Asha%20Patil`;

  it.each([
    [200_000, `upi://pay?pa=gokul@okbank&pn=Gokul%20Dairy&am=2000.00&cu=INR&tn=${note}`],
    [-5000, `upi://pay?pa=gokul@okbank&pn=Gokul%20Dairy&cu=INR&tn=${note}`],
    [null, `upi://pay?pa=gokul@okbank&pn=Gokul%20Dairy&cu=INR&tn=${note}`],
  ])('encodes balancePaise %j', async (balancePaise, expectedUri) => {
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
