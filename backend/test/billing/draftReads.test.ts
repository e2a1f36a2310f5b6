import { describe, expect, it } from 'vitest';
import { readText, scanQrCode } from '../invoiceDocuments/pdfReader.ts';
import {
  createAccount,
  createDeliveredAccount,
  downloadInvoicePdf,
  generateDrafts,
  getInvoice,
  getMonthSummary,
  listInvoices,
  repriceNovember,
} from '../support/billing.ts';
import { markDelivery, recordPayment } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

/** November drafted at ₹1,800. */
async function createDraftedAccount(overrides: Parameters<typeof createAccount>[1] = {}) {
  const account = await createDeliveredAccount(server, {
    business: { upiId: 'gokul@okbank' },
    ...overrides,
  });
  const [draft] = await generateDrafts(account.owner);
  return { ...account, draftId: String(draft?.id) };
}

describe('a draft that is read', () => {
  it('has a changed quantity in the list, summary, detail, PDF and QR code', async () => {
    const { owner, subscription, draftId } = await createDraftedAccount();

    await markDelivery(owner, subscription, { date: '2026-11-10', extraQty: -0.5 });

    const pdf = await downloadInvoicePdf(owner, draftId);
    expect(await listInvoices(owner)).toMatchObject([{ totalPaise: 177_000 }]);
    expect(await getMonthSummary(owner)).toMatchObject({ draftSubtotalPaise: 177_000 });
    expect(await getInvoice(owner, draftId)).toMatchObject({ lines: [{ qty: 29.5 }] });
    expect(await readText(pdf)).toContain('Total to pay ₹1,770.00');
    expect(await scanQrCode(pdf)).toContain('&am=1770.00&');
  });

  it('has a corrected price', async () => {
    const { owner, product } = await createDraftedAccount();

    await repriceNovember(owner, product.id, 5500);

    expect(await listInvoices(owner)).toMatchObject([{ totalPaise: 165_000 }]);
  });

  it('lists a later payment in its previous due', async () => {
    const { owner, customer, draftId } = await createDraftedAccount();

    await recordPayment(owner, { customerId: customer.id, amountPaise: 50_000 });

    expect(await getInvoice(owner, draftId)).toMatchObject({
      totalPaise: 130_000,
      previousDueEntries: [{ amountPaise: -50_000 }],
    });
  });

  it('covers the days that were delivered since', async () => {
    const { owner, subscription } = await createAccount(server);
    await markDelivery(owner, subscription);
    const [draft] = await generateDrafts(owner);

    server.clock.setDate('2026-11-02');
    await markDelivery(owner, subscription);

    expect(await getInvoice(owner, String(draft?.id))).toMatchObject({
      periodEndDate: '2026-11-02',
      totalPaise: 12_000,
      dailyQuantities: [{ date: '2026-11-01' }, { date: '2026-11-02' }],
    });
  });

  it('is gone once nothing is left to bill', async () => {
    const { owner, subscription } = await createAccount(server);
    await markDelivery(owner, subscription);
    await generateDrafts(owner);

    await markDelivery(owner, subscription, { status: 'skipped' });

    expect(await listInvoices(owner)).toEqual([]);
    expect(await getMonthSummary(owner)).toMatchObject({ draftCount: 0 });
    await owner.get('/route-invoices/pdf', { month: '2026-11' }).expect(404);
  });
});

describe('the summary of drafts with GST', () => {
  const gstin = '27AAPFU0939F1ZV';

  it.each([
    { buyerGstin: gstin, hsnCode: null, expected: [{ name: 'Cow milk' }] },
    { buyerGstin: gstin, hsnCode: '0401', expected: [] },
    { buyerGstin: null, hsnCode: null, expected: [] },
  ])(
    'lists $expected as lacking an HSN code for $buyerGstin and $hsnCode',
    async ({ buyerGstin, hsnCode, expected }) => {
      const { owner } = await createDraftedAccount({
        business: { gstin },
        customer: { gstin: buyerGstin },
        product: { hsnCode },
      });

      expect((await getMonthSummary(owner)).productsWithoutHsnCode).toMatchObject(expected);
    },
  );
});
