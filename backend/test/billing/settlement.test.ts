import { describe, expect, it } from 'vitest';
import { readText, scanQrCode } from '../invoiceDocuments/pdfReader.ts';
import { confirmCode } from '../support/accounts.ts';
import {
  adjustBalance,
  adjustDelivery,
  billMonth,
  createBilledAccount,
  createDeliveredAccount,
  downloadInvoicePdf,
  getInvoice,
  getMonthSummary,
  listInvoices,
  NOVEMBER,
  reversePayment,
  voidInvoice,
} from '../support/billing.ts';
import { markDeliveries, recordPayment } from '../support/factories.ts';
import { downloadRows } from '../support/spreadsheets.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

const DECEMBER = '2026-12';

/** November (₹1,800) and December (₹1,860) delivered and not billed, on 1 January. */
async function createTwoMonthAccount() {
  const account = await createDeliveredAccount(server);
  server.clock.setDate('2027-01-01');
  await markDeliveries(account.owner, account.subscription, '2026-12-01', '2026-12-31');
  return account;
}

describe('a payment that a bill counted and that is then reversed', () => {
  it.each([
    {
      openingBalancePaise: 150_000,
      amountPaise: 150_000,
      outstandingPaise: 337_250,
      printed: '₹3,372.50',
      requested: '3372.50',
    },
    {
      openingBalancePaise: 0,
      amountPaise: 200_000,
      outstandingPaise: 187_250,
      printed: '₹1,872.50',
      requested: '1872.50',
    },
  ])(
    'leaves $printed to pay on the bill, its PDF and its QR code',
    async ({ openingBalancePaise, amountPaise, outstandingPaise, printed, requested }) => {
      const { owner, customer } = await createDeliveredAccount(server, {
        business: { upiId: 'gokul@okbank' },
        customer: { openingBalancePaise, monthlyChargePaise: 7250 },
      });
      const payment = await recordPayment(owner, { customerId: customer.id, amountPaise });
      const { id } = await billMonth(owner);

      await reversePayment(owner, payment.id);

      const pdf = await downloadInvoicePdf(owner, id);
      expect(await getInvoice(owner, id)).toMatchObject({
        paidState: 'unpaid',
        reversedPaise: amountPaise,
        correctionPaise: 0,
        outstandingPaise,
      });
      expect(await readText(pdf)).toContain(`Still to pay ${printed}`);
      expect(await scanQrCode(pdf)).toContain(`&am=${requested}&`);
    },
  );
});

it('prints what is left of an advance that covers the bill', async () => {
  const { owner, invoice } = await createBilledAccount(server, {
    customer: { openingBalancePaise: -300_000, monthlyChargePaise: 7250 },
  });

  expect(await readText(await downloadInvoicePdf(owner, invoice.id))).toContain(
    'Advance left ₹1,127.50',
  );
});

describe('only money counts as paid', () => {
  it('names a corrected day, and leaves the bill unpaid', async () => {
    const { owner, subscription, invoice } = await createBilledAccount(server);

    await adjustDelivery(owner, subscription, '2026-11-10', 0);

    const amounts = { correctionPaise: -6000, outstandingPaise: 174_000 };
    expect(await listInvoices(owner)).toMatchObject([{ ...amounts, paidState: 'unpaid' }]);
    expect(await getMonthSummary(owner)).toMatchObject({ ...amounts, collectedPaise: 0 });
    expect(await readText(await downloadInvoicePdf(owner, invoice.id))).toContain(
      'Corrections since this bill − ₹60.00 Still to pay ₹1,740.00',
    );
  });

  it('credits a correction to its own bill, not to an older one', async () => {
    const { owner, subscription } = await createTwoMonthAccount();
    await billMonth(owner);
    await billMonth(owner, DECEMBER);

    await adjustDelivery(owner, subscription, '2026-12-10', 0);

    expect(await getMonthSummary(owner)).toMatchObject({ outstandingPaise: 180_000 });
    expect(await getMonthSummary(owner, DECEMBER)).toMatchObject({ correctionPaise: -6000 });
  });

  it('leaves a bill unpaid when an older one is voided', async () => {
    const { owner } = await createTwoMonthAccount();
    const november = await billMonth(owner);
    const december = await billMonth(owner, DECEMBER);

    await voidInvoice(owner, november.id);

    expect(await getInvoice(owner, december.id)).toMatchObject({
      paidState: 'unpaid',
      correctionPaise: -180_000,
      outstandingPaise: 186_000,
    });
  });

  it('calls a written-off bill cleared', async () => {
    const { owner, customer } = await createBilledAccount(server);

    await adjustBalance(owner, customer.id, -180_000);

    expect(await listInvoices(owner)).toMatchObject([{ paidState: 'cleared', paidPaise: 0 }]);
  });

  it.each([
    { months: [NOVEMBER, DECEMBER], amountPaise: 100_000, collectedPaise: [100_000, 0] },
    { months: [NOVEMBER, DECEMBER], amountPaise: 250_000, collectedPaise: [180_000, 70_000] },
    { months: [DECEMBER, NOVEMBER], amountPaise: 250_000, collectedPaise: [180_000, 70_000] },
    { months: [NOVEMBER, DECEMBER], amountPaise: 400_000, collectedPaise: [180_000, 186_000] },
  ])(
    'collects $amountPaise paise for the older month first, after billing $months',
    async ({ months, amountPaise, collectedPaise }) => {
      const { owner, customer } = await createTwoMonthAccount();
      for (const month of months) await billMonth(owner, month);

      await recordPayment(owner, { customerId: customer.id, amountPaise });

      const summaries = [await getMonthSummary(owner), await getMonthSummary(owner, DECEMBER)];
      expect(summaries.map((summary) => summary.collectedPaise)).toEqual(collectedPaise);
    },
  );

  it('keeps a discount in the month that it settled', async () => {
    const { owner, customer } = await createTwoMonthAccount();
    await billMonth(owner);
    await recordPayment(owner, { customerId: customer.id, amountPaise: 170_000 });
    await adjustBalance(owner, customer.id, -10_000);
    await billMonth(owner, DECEMBER);

    await recordPayment(owner, { customerId: customer.id, amountPaise: 186_000 });

    expect(await getMonthSummary(owner)).toMatchObject({
      collectedPaise: 170_000,
      correctionPaise: -10_000,
    });
    expect(await getMonthSummary(owner, DECEMBER)).toMatchObject({
      collectedPaise: 186_000,
      correctionPaise: 0,
    });
  });
});

describe('November billed after December', () => {
  async function billOutOfOrder() {
    const account = await createTwoMonthAccount();
    await billMonth(account.owner, DECEMBER);
    return { ...account, november: await billMonth(account.owner) };
  }

  it('is settled first', async () => {
    const { owner, customer } = await billOutOfOrder();

    await recordPayment(owner, { customerId: customer.id, amountPaise: 180_000 });

    expect(await listInvoices(owner)).toMatchObject([
      { month: DECEMBER, outstandingPaise: 186_000 },
      { paidState: 'paid', laterDuePaise: 186_000 },
    ]);
    expect(await getMonthSummary(owner, DECEMBER)).toMatchObject({ collectedPaise: 0 });
  });

  it('does not call December a previous due', async () => {
    const { owner, november } = await billOutOfOrder();

    expect(await readText(await downloadInvoicePdf(owner, november.id))).toContain(
      'Other dues ₹1,860.00 Bill GD-2612-0001 ₹1,860.00 Total ₹3,660.00 Asked for on a later bill − ₹1,860.00 Still to pay ₹1,800.00',
    );
  });
});

it('asks for a charge that is dated after the period but printed on the bill', async () => {
  const { owner, customer } = await createDeliveredAccount(server);
  await adjustBalance(owner, customer.id, 5000);

  expect(await billMonth(owner)).toMatchObject({
    totalPaise: 185_000,
    outstandingPaise: 185_000,
    correctionPaise: 0,
  });
});

it('pays the current UPI ID from the QR code of a final bill', async () => {
  const { owner, invoice } = await createBilledAccount(server, {
    business: { upiId: 'gokl@okbank' },
  });

  await confirmCode(owner);
  await owner.patch(`/businesses/${owner.businessId}`, { upiId: 'gokul@okbank' }).expect(200);

  expect(await scanQrCode(await downloadInvoicePdf(owner, invoice.id))).toContain(
    'pa=gokul@okbank&',
  );
});

it("names a later reversal in a period's ledger export", async () => {
  const { owner, customer } = await createDeliveredAccount(server);
  const payment = await recordPayment(owner, {
    customerId: customer.id,
    amountPaise: 50_000,
    date: '2026-11-20',
  });

  await reversePayment(owner, payment.id);

  expect(await downloadRows(owner, '/exports/ledger?toDate=2026-11-30')).toMatchObject([
    { Credit: 500, Balance: -500, 'Cancelled on': new Date('2026-12-01') },
  ]);
});
