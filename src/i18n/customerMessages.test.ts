import type { Language } from '@domain/enums';

import { buildInvoice, buildInvoiceLink } from '../../test/support/invoiceFactories';
import {
  buildBillMessage,
  buildReceiptMessage,
  buildReminderMessage,
  type MessageContext,
} from './customerMessages';
import { createFormatters } from './formatters';
import { i18n } from './i18n';

function createContext(language: Language = 'en'): MessageContext {
  const t = i18n.getFixedT(language);
  return {
    t,
    formatters: createFormatters(t, () => new Date('2026-11-10')),
    business: { name: 'Gokul Dairy', upiId: 'gokul@okbank' },
  };
}

describe('buildBillMessage', () => {
  it('summarizes the bill and links to its PDF', () => {
    const link = buildInvoiceLink({ previousDuePaise: 20_000, totalPaise: 200_000 });

    expect(buildBillMessage(createContext(), link).split('\n\n')).toEqual([
      'Namaste Asha Patil,',
      'Your bill for October 2026 (GD-2610-0001)\nCow milk, 30 L at ₹60: ₹1,800\nPrevious due: ₹200\n*Total: ₹2,000*',
      'Pay by UPI: gokul@okbank',
      'Your deliveries, bills and payments:\nhttps://pheri.example/c/token',
      'See the full bill, day by day:\nhttps://pheri.example/bills/token',
      'Gokul Dairy',
    ]);
  });

  it('does not ask for payment of a paid bill', () => {
    expect(
      buildBillMessage(
        createContext(),
        buildInvoiceLink({ paidPaise: 180_000, outstandingPaise: 0 }),
      ),
    ).not.toContain('UPI');
  });

  it('states what is left of a partly paid bill', () => {
    const link = buildInvoiceLink({ paidPaise: 150_000, outstandingPaise: 30_000 });

    expect(buildBillMessage(createContext(), link)).toContain('Still to pay: ₹300');
  });

  it.each([
    [
      { totalPaise: 187_250, reversedPaise: 150_000, outstandingPaise: 337_250 },
      'Total: ₹1,872.50\nPayment reversed: ₹1,500\n*Still to pay: ₹3,372.50*',
    ],
    [
      { totalPaise: -12_750, reversedPaise: 200_000, outstandingPaise: 187_250 },
      'Payment reversed: ₹2,000\n*Still to pay: ₹1,872.50*',
    ],
    [{ totalPaise: -112_750 }, '*Advance left: ₹1,127.50*\n\nNothing to pay'],
    [
      { correctionPaise: -6000, outstandingPaise: 174_000 },
      'Corrections since this bill: -₹60\n*Still to pay: ₹1,740*',
    ],
    [
      { paidPaise: 180_000, outstandingPaise: 0, laterDuePaise: 186_000 },
      'Also due, for later dates: ₹1,860\n\nPay by UPI',
    ],
  ])('states %j as %j', (amounts, expectedText) => {
    expect(buildBillMessage(createContext(), buildInvoiceLink(amounts))).toContain(expectedText);
  });

  it('has both periods of a month with an early bill, and one total', () => {
    const earlierLink = buildInvoiceLink({ periodEndDate: '2026-10-15' });
    const link = buildInvoiceLink({
      number: 'GD-2610-0002',
      periodStartDate: '2026-10-16',
      previousDuePaise: 130_000,
      totalPaise: 310_000,
    });

    const message = buildBillMessage(createContext(), { ...link, earlierInvoices: [earlierLink] });

    expect(message.split('\n\n').slice(1, 5)).toEqual([
      'Your bills for October 2026',
      '1 Oct to 15 Oct 2026 (GD-2610-0001)\nCow milk, 30 L at ₹60: ₹1,800',
      '16 Oct to 31 Oct 2026 (GD-2610-0002)\nCow milk, 30 L at ₹60: ₹1,800',
      'Earlier dues and payments: -₹500\n*Total: ₹3,100*',
    ]);
  });

  it('sums a bill with more than five lines', () => {
    const lines = Array.from({ length: 6 }, () => buildInvoice().lines).flat();

    expect(
      buildBillMessage(createContext(), buildInvoiceLink({ lines, subtotalPaise: 1_080_000 })),
    ).toContain('(GD-2610-0001)\nThis bill: ₹10,800\n');
  });
});

it.each([
  ['reminder', buildReminderMessage],
  ['receipt', buildReceiptMessage],
])("links a %s to the customer's page", (_name, buildMessage) => {
  const customer = { name: 'Asha', balancePaise: 100, pageUrl: 'https://pheri.example/c/token' };
  const payment = { amountPaise: 100, mode: 'cash', date: '2026-11-10' };

  expect(buildMessage(createContext(), customer, payment)).toContain(customer.pageUrl);
});

describe('buildReminderMessage', () => {
  it('uses Indian grouping and Latin digits in Marathi', () => {
    expect(
      buildReminderMessage(createContext('mr'), { name: 'आशा', balancePaise: 10_000_000 }),
    ).toContain('तुमचे *₹1,00,000* बाकी आहेत.');
  });
});

describe('buildReceiptMessage', () => {
  const payment = { amountPaise: 150_000, mode: 'cash', date: '2026-11-10' } as const;

  it.each([
    [50_000, '\nYour balance now: ₹500 due'],
    [-50_000, '\nYour balance now: ₹500 advance'],
    [0, '\nYour balance now: No dues'],
    [null, ''],
  ])('reports balancePaise %j as %j', (balancePaise, expectedBalanceLine) => {
    const [, receipt] = buildReceiptMessage(
      createContext(),
      { name: 'Asha', balancePaise },
      payment,
    ).split('\n\n');

    expect(receipt).toBe(
      `We received ₹1,500 (Cash) on 10 Nov 2026. Thank you!${expectedBalanceLine}`,
    );
  });
});
