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
    formatters: createFormatters(t, () => new Date()),
    business: { name: 'Gokul Dairy', upiId: 'gokul@okbank' },
  };
}

describe('buildBillMessage', () => {
  it('summarizes the bill and links to its PDF', () => {
    const link = buildInvoiceLink({ previousDuePaise: 20_000, totalPaise: 200_000 });

    expect(buildBillMessage(createContext(), link).split('\n\n')).toEqual([
      'Namaste Asha Patil,',
      'Your bill for October 2026 (GD-2610-0001)\nCow milk, 30 L: ₹1,800\nPrevious due: ₹200\n*Total: ₹2,000*',
      'Pay by UPI: gokul@okbank',
      'See the full bill, day by day:\nhttps://pheri.example/bills/token',
      'Gokul Dairy',
    ]);
  });

  it('does not ask for payment of a paid bill', () => {
    expect(
      buildBillMessage(createContext(), buildInvoiceLink({ paidState: 'paid' })),
    ).not.toContain('UPI');
  });

  it('states what is left of a partly paid bill', () => {
    const link = buildInvoiceLink({ paidState: 'partly_paid', outstandingPaise: 30_000 });

    expect(buildBillMessage(createContext(), link)).toContain('Still to pay: ₹300');
  });

  it('sums a bill with more than five lines', () => {
    const lines = Array.from({ length: 6 }, () => buildInvoice().lines).flat();

    expect(
      buildBillMessage(createContext(), buildInvoiceLink({ lines, subtotalPaise: 1_080_000 })),
    ).toContain('(GD-2610-0001)\nThis bill: ₹10,800\n');
  });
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
