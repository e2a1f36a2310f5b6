import { buffer } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { renderSlips } from '../../src/modules/billing/documents/slips/renderSlips.ts';
import { buildInvoiceSlip } from '../../src/modules/billing/documents/slips/slipContent.ts';
import type { InvoiceDetail } from '../../src/modules/billing/invoices/schemas.ts';
import { createOrderCustomer } from '../billing/factories.ts';
import { createMember, createOwner } from '../support/accounts.ts';
import type { RequestClient } from '../support/apiClient.ts';
import {
  billMonth,
  createAccount,
  createBilledAccount,
  downloadInvoicePdf,
  generateDrafts,
  NOVEMBER,
  voidInvoice,
} from '../support/billing.ts';
import {
  createCustomer,
  createProduct,
  markDeliveries,
  markDelivery,
  recordPayment,
} from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { buildInvoice, buildLine } from './invoiceFactory.ts';
import { readPageTexts, readText, scanQrCode, scanSlipQrCodes } from './pdfReader.ts';

const server = setUpTestServer();
const SLIPS_QUERY = { month: NOVEMBER, layout: 'slips' };
const upiId = 'gokul@okbank';

async function downloadSlips(client: RequestClient): Promise<Buffer> {
  return (await client.get('/route-invoices/pdf', SLIPS_QUERY).expect(200)).body;
}

function renderInvoiceSlips(invoices: InvoiceDetail[]) {
  return buffer(renderSlips('Test', invoices.map(buildInvoiceSlip)));
}

async function scanAmounts(pdf: Buffer) {
  return (await scanSlipQrCodes(pdf)).flatMap((uri) =>
    uri ? new URL(uri).searchParams.get('am') : [],
  );
}

describe("a route's slips", () => {
  it('have six QR codes in stop order that scan at 150 dpi, in Marathi', async () => {
    const owner = await createOwner(server, { name: 'श्री गणेश न्यूज एजन्सी', language: 'mr', upiId });
    const product = await createProduct(owner);
    await createOrderCustomer(owner, product.id);
    await createCustomer(owner, { openingBalancePaise: 45_050 });
    await createCustomer(owner, { openingBalancePaise: -10_000 });
    for (const openingBalancePaise of [10_000, 20_000, 30_000, -1000])
      await createOrderCustomer(owner, product.id, { openingBalancePaise });
    await billMonth(owner);

    expect(await scanAmounts(await downloadSlips(owner))).toEqual([
      '60.00',
      '450.50',
      '160.00',
      '260.00',
      '360.00',
      '50.00',
    ]);
  });

  it('request the same payment as the invoice after a part payment', async () => {
    const { owner, customer, invoice } = await createBilledAccount(server, { business: { upiId } });
    await recordPayment(owner, { customerId: customer.id, amountPaise: 130_000 });

    const pdf = await downloadSlips(owner);

    const [upiUri] = await scanSlipQrCodes(pdf);
    expect(upiUri).toBe(await scanQrCode(await downloadInvoicePdf(owner, invoice.id)));
    expect(await readText(pdf)).toContain('Total to pay ₹500.00');
  });

  it('print only the last invoice of a customer who has two', async () => {
    const { owner, subscription } = await createAccount(server);
    await markDelivery(owner, subscription);
    await billMonth(owner);
    server.clock.setDate('2026-11-03');
    await markDeliveries(owner, subscription, '2026-11-02', '2026-11-03');
    await billMonth(owner);

    const text = await readText(await downloadSlips(owner));

    expect(text).toContain('This bill ₹120.00 Previous due ₹60.00 Total to pay ₹180.00');
    expect(text).not.toContain('GD-2611-0001');
  });

  it("print the days of a draft's monthly rate", async () => {
    const { owner, product } = await createAccount(server, {
      subscription: { startDate: '2026-11-07' },
    });
    await applyItem(owner, 'priceVersion', {
      productId: product.id,
      effectiveFrom: '2026-11-01',
      pricePaise: 700,
      monthlyPricePaise: 19_900,
    });
    server.clock.setDate('2026-12-01');
    await generateDrafts(owner);

    expect(await readText(await downloadSlips(owner))).toMatch(
      /DRAFT Cow milk 24 of 30 days · ₹199.00\D+₹159.20/,
    );
  });

  it('print a dues slip for a customer whose invoice is void', async () => {
    const { owner, invoice } = await createBilledAccount(server, {
      customer: { flat: '502', openingBalancePaise: 20_000 },
    });
    await voidInvoice(owner, invoice.id);

    expect(await readText(await downloadSlips(owner))).toContain(
      'Asha Patil 502, 12 Shanti Nagar 1 December 2026 Dues slip Previous due ₹200.00',
    );
  });

  it("omit the dues of customers outside the member's routes", async () => {
    const { owner } = await createAccount(server, { customer: { openingBalancePaise: 20_000 } });
    const staff = await createMember(owner, { perms: ['view_billing'] });

    await staff.get('/route-invoices/pdf', SLIPS_QUERY).expect(404);
  });
});

describe('the slip layout', () => {
  it('starts a page with the seventh slip', async () => {
    const pdf = await renderInvoiceSlips(Array.from({ length: 7 }, () => buildInvoice()));

    expect((await readPageTexts(pdf)).map((text) => text.match(/Asha Patil/g)?.length)).toEqual([
      6, 1,
    ]);
  });

  it('sums the lines that do not fit', async () => {
    const invoice = buildInvoice({
      seller: { upiId },
      lines: Array.from({ length: 25 }, () => buildLine({ amountPaise: 10_000 })),
    });

    expect(await readText(await renderInvoiceSlips([invoice]))).toContain(
      'Other items (20) ₹2,000.00',
    );
  });

  it('keeps its QR code readable with 80-character Devanagari names', async () => {
    const name = 'श्रीसिद्धिविनायक '.repeat(5).slice(0, 80);
    const invoice = buildInvoice({
      customerId: '3f2b8c1e-5d4a-4f6b-9c7d-1a2b3c4d5e6f',
      seller: { name, upiId },
      buyer: { name, addressLine: name },
    });

    const pdf = await renderInvoiceSlips(Array(6).fill(invoice));

    expect(await scanAmounts(pdf)).toEqual(Array(6).fill('1800.00'));
  });

  it('shows an advance, without a QR code', async () => {
    const pdf = await renderInvoiceSlips([
      buildInvoice({ seller: { upiId }, previousDuePaise: -200_000 }),
    ]);

    expect(await readText(pdf)).toContain('Advance left ₹200.00');
    expect(await scanAmounts(pdf)).toEqual([]);
  });
});
