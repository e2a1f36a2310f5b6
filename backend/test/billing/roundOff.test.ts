import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { listTotalChanges } from '../../src/domain/invoiceAmounts.ts';
import { readText } from '../invoiceDocuments/pdfReader.ts';
import { createOwner } from '../support/accounts.ts';
import {
  billMonth,
  createBilledAccount,
  downloadInvoicePdf,
  getBalancePaise,
  getInvoice,
  getMonthSummary,
  listLedgerEntries,
  reversePayment,
} from '../support/billing.ts';
import { createCustomer, markDelivery, recordPayment } from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

describe('₹1,795 in cash with ₹5 waived, for a bill of ₹1,800', () => {
  async function createPaidAccount() {
    const account = await createBilledAccount(server);
    const payment = await recordPayment(account.owner, {
      customerId: account.customer.id,
      amountPaise: 179_500,
      roundOffPaise: 500,
    });
    return { ...account, payment };
  }

  async function billDecember({ owner, subscription }) {
    await markDelivery(owner, subscription);
    server.clock.setDate('2027-01-01');
    return billMonth(owner, '2026-12');
  }

  it('makes the bill paid, with the round-off apart from the money', async () => {
    const { owner, invoice } = await createPaidAccount();

    const paidInvoice = await getInvoice(owner, invoice.id);

    expect(paidInvoice).toMatchObject({ paidState: 'paid', outstandingPaise: 0 });
    expect(listTotalChanges(paidInvoice)).toEqual([
      { kind: 'paid', amountPaise: -179_500 },
      { kind: 'roundedOff', amountPaise: -500 },
    ]);
  });

  it('names the round-off on the PDF', async () => {
    const { owner, invoice } = await createPaidAccount();

    expect(await readText(await downloadInvoicePdf(owner, invoice.id))).toMatch(
      /Round-off − ?₹5\.00/,
    );
  });

  it('never counts the round-off as collected', async () => {
    const { owner } = await createPaidAccount();

    const { body: report } = await owner.get('/reports/month', { month: '2026-12' });

    const expected = { collectedPaise: 179_500, roundOffPaise: 500 };
    expect(report.ledger).toMatchObject({ ...expected, adjustedPaise: -500, closingPaise: 0 });
    expect(await getMonthSummary(owner)).toMatchObject({ ...expected, correctionPaise: 0 });
    expect((await owner.get('/payments/cash-collected')).body.totalPaise).toBe(179_500);
  });

  it('reverses the round-off once, with its payment', async () => {
    const { owner, customer, payment } = await createPaidAccount();

    await reversePayment(owner, payment.id);
    await reversePayment(owner, payment.id);

    expect(await listLedgerEntries(owner, customer.id)).toMatchObject([
      { reason: 'round_off_reversal', debitPaise: 500, balancePaise: 180_000 },
      { reason: 'payment_reversal', debitPaise: 179_500 },
      { reason: 'round_off', kind: 'adjustment', isReversed: true, paymentMode: null },
      { reason: 'payment', isReversed: true, paymentRoundOffPaise: 500 },
      { reason: 'invoice' },
    ]);
  });

  it('lists the round-off on the next bill, and not again as a change to it', async () => {
    const invoice = await billDecember(await createPaidAccount());

    expect(invoice.previousDueEntries).toMatchObject([
      { reason: 'invoice', amountPaise: 180_000 },
      { reason: 'payment', amountPaise: -179_500 },
      { reason: 'round_off', amountPaise: -500, paymentMode: null },
    ]);
    expect(listTotalChanges(invoice)).toEqual([]);
  });

  it('leaves a reversed payment and its round-off out of the next bill', async () => {
    const account = await createPaidAccount();
    await reversePayment(account.owner, account.payment.id);

    expect((await billDecember(account)).previousDueEntries).toMatchObject([{ reason: 'invoice' }]);
  });

  it('adds both back to the next bill when reversed after it', async () => {
    const account = await createPaidAccount();
    const { id } = await billDecember(account);

    await reversePayment(account.owner, account.payment.id);

    expect(listTotalChanges(await getInvoice(account.owner, id))).toEqual([
      { kind: 'reversed', amountPaise: 179_500 },
      { kind: 'roundedOff', amountPaise: 500 },
    ]);
  });
});

describe('the round-off for dues of ₹139.50', () => {
  async function createDebtor() {
    const owner = await createOwner(server);
    const { id: customerId } = await createCustomer(owner, { openingBalancePaise: 13_950 });
    const payment = {
      id: randomUUID(),
      customerId,
      amountPaise: 13_900,
      roundOffPaise: 50,
      mode: 'cash',
      date: '2026-11-01',
    } as const;
    return { owner, customerId, payment };
  }

  it.each([
    { amountPaise: 13_900, roundOffPaise: 50, status: 200, balancePaise: 0 },
    { amountPaise: 12_950, roundOffPaise: 1000, status: 200, balancePaise: 0 },
    { amountPaise: 12_949, roundOffPaise: 1001, status: 400, balancePaise: 13_950 },
    { amountPaise: 13_900, roundOffPaise: 51, status: 400, balancePaise: 13_950 },
    { amountPaise: 100, roundOffPaise: 1000, status: 400, balancePaise: 13_950 },
  ])(
    'answers $status to $roundOffPaise waived with $amountPaise',
    async ({ status, balancePaise, ...amounts }) => {
      const { owner, customerId, payment } = await createDebtor();

      await owner.post('/payments', { ...payment, ...amounts }).expect(status);

      expect(await getBalancePaise(owner, customerId)).toBe(balancePaise);
    },
  );

  it('is dropped, and the money kept, if the limit was lowered while the phone was offline', async () => {
    const { owner, customerId, payment } = await createDebtor();
    await owner.patch(`/businesses/${owner.businessId}`, { roundOffLimitPaise: 0 }).expect(200);

    await applyItem(owner, 'payment', payment);
    await applyItem(owner, 'payment', payment);

    expect(await getBalancePaise(owner, customerId)).toBe(50);
  });

  it('never becomes an advance when another phone has already cleared the dues', async () => {
    const { owner, customerId, payment } = await createDebtor();

    await applyItem(owner, 'payment', payment);
    await applyItem(owner, 'payment', { ...payment, id: randomUUID() });

    expect(await getBalancePaise(owner, customerId)).toBe(-13_900);
  });
});
