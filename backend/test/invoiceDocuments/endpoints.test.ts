import { describe, expect, it } from 'vitest';
import { createMember, createOwner } from '../support/accounts.ts';
import type { RequestClient } from '../support/apiClient.ts';
import {
  adjustDelivery,
  billMonth,
  createBilledAccount,
  createDeliveredAccount,
  downloadInvoicePdf,
  generateDrafts,
  NOVEMBER,
  voidInvoice,
} from '../support/billing.ts';
import {
  createRoute,
  createSubscribedCustomer,
  markDelivery,
  recordPayment,
} from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { readPageTexts, readText, scanQrCode } from './pdfReader.ts';

const server = setUpTestServer();

describe('GET /invoices/:id/pdf', () => {
  it('names the file after the invoice number', async () => {
    const { owner, invoice } = await createBilledAccount(server);

    const { headers } = await owner.get(`/invoices/${invoice.id}/pdf`).expect(200);

    expect(headers).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': 'attachment; filename=GD-2611-0001.pdf',
    });
  });

  it('requests the total, with the previous due, in the QR code', async () => {
    const { owner, invoice } = await createBilledAccount(server, {
      business: { upiId: 'gokul@okbank' },
      customer: { openingBalancePaise: 20_000 },
    });

    expect(await scanQrCode(await downloadInvoicePdf(owner, invoice.id))).toContain(
      'pa=gokul@okbank&pn=Gokul%20Dairy&am=2000.00',
    );
  });

  it.each([
    [130_000, expect.stringContaining('&am=500.00&')],
    [180_000, null],
  ])(
    'requests only what is left after a later payment of %i paise',
    async (amountPaise, expectedUri) => {
      const { owner, invoice, customer } = await createBilledAccount(server, {
        business: { upiId: 'gokul@okbank' },
      });
      await recordPayment(owner, { customerId: customer.id, amountPaise });

      expect(await scanQrCode(await downloadInvoicePdf(owner, invoice.id))).toEqual(expectedUri);
    },
  );

  it('keeps the total after a later payment, and adds what is left', async () => {
    const { owner, invoice, customer } = await createBilledAccount(server);
    await recordPayment(owner, { customerId: customer.id, amountPaise: 130_000 });

    expect(await readText(await downloadInvoicePdf(owner, invoice.id))).toContain(
      'Total ₹1,800.00 Paid towards this bill − ₹1,300.00 Still to pay ₹500.00',
    );
  });

  it('lists the entries that make up the previous due', async () => {
    const { owner, customer, subscription } = await createBilledAccount(server);
    await recordPayment(owner, { customerId: customer.id, amountPaise: 150_000 });
    await adjustDelivery(owner, subscription, '2026-11-12', 0);
    await markDelivery(owner, subscription);
    const invoice = await billMonth(owner, '2026-12');

    expect(await readText(await downloadInvoicePdf(owner, invoice.id))).toContain(
      [
        'Previous due ₹240.00',
        'Last bill GD-2611-0001 ₹1,800.00',
        'Payment, 1 December − ₹1,500.00',
        'Delivery corrected, 12 November − ₹60.00',
      ].join(' '),
    );
  });

  it.each([
    { businessLanguage: 'hi', customerLanguage: null, expectedText: 'कुल बाकी' },
    { businessLanguage: 'hi', customerLanguage: 'mr', expectedText: 'एकूण बाकी' },
    { businessLanguage: 'mr', customerLanguage: 'en', expectedText: 'Total to pay' },
  ] as const)(
    'prints "$expectedText" for business language $businessLanguage and customer language $customerLanguage',
    async ({ businessLanguage, customerLanguage, expectedText }) => {
      const { owner, invoice } = await createBilledAccount(server, {
        business: { language: businessLanguage },
        customer: { language: customerLanguage },
      });

      const text = await readText(await downloadInvoicePdf(owner, invoice.id));

      // The reader inserts spaces around vowel signs that are positioned separately.
      expect(text.replaceAll(' ', '')).toContain(expectedText.replaceAll(' ', ''));
    },
  );

  it('is unchanged by later edits', async () => {
    const { owner, invoice, customer, product } = await createBilledAccount(server);
    const originalText = await readText(await downloadInvoicePdf(owner, invoice.id));

    await owner.patch(`/businesses/${owner.businessId}`, { name: 'New Dairy' }).expect(200);
    await applyItem(owner, 'customer', {
      id: customer.id,
      name: 'New name',
      addressLine: 'New address',
    });
    await applyItem(owner, 'product', { id: product.id, name: 'New product', pricePaise: 9900 });

    expect(await readText(await downloadInvoicePdf(owner, invoice.id))).toBe(originalText);
  });

  it('renders a draft', async () => {
    const { owner } = await createDeliveredAccount(server);
    const [draft] = await generateDrafts(owner);

    expect(await readText(await downloadInvoicePdf(owner, draft?.id))).toContain('DRAFT');
  });
});

describe('GET /route-invoices/pdf', () => {
  async function createBilledRoute() {
    const owner = await createOwner(server);
    const { id: routeId } = await createRoute(owner);
    for (const customer of [
      { name: 'Asha', routeId },
      { name: 'Meena', routeId },
      { name: 'Zoya', routeId, afterCustomerId: null },
      { name: 'Unrouted' },
    ]) {
      await markDelivery(owner, (await createSubscribedCustomer(owner, { customer })).subscription);
    }
    return { owner, routeId, firstInvoice: await billMonth(owner) };
  }

  async function listPrintedNames(client: RequestClient, routeId?: string) {
    const { body } = await client
      .get('/route-invoices/pdf', { month: NOVEMBER, routeId })
      .expect(200);
    return (await readPageTexts(body)).map((text) => /Bill to (\w+)/.exec(text)?.[1]);
  }

  it('prints one page per stop, in stop order', async () => {
    const { owner, routeId } = await createBilledRoute();

    expect(await listPrintedNames(owner, routeId)).toEqual(['Zoya', 'Asha', 'Meena']);
  });

  it('prints the customers without a route when routeId is omitted', async () => {
    const { owner } = await createBilledRoute();

    expect(await listPrintedNames(owner)).toEqual(['Unrouted']);
  });

  it('omits void invoices', async () => {
    const { owner, routeId, firstInvoice } = await createBilledRoute();
    await voidInvoice(owner, firstInvoice.id);

    expect(await listPrintedNames(owner, routeId)).toEqual(['Asha', 'Meena']);
  });

  it("answers 404 for a route outside the member's scope", async () => {
    const { owner, routeId } = await createBilledRoute();
    const staff = await createMember(owner, { perms: ['view_billing'] });

    const { body } = await staff.get('/route-invoices/pdf', { month: NOVEMBER, routeId });

    expect(body).toMatchObject({ status: 404, code: 'NOT_FOUND' });
  });
});
