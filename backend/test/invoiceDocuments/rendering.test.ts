import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { getCustomerCode } from '../../src/domain/customerCode.ts';
import { LANGUAGES } from '../../src/domain/enums.ts';
import { renderInvoices } from '../../src/modules/billing/documents/pdf/renderInvoices.ts';
import type { InvoiceDetail } from '../../src/modules/billing/invoices/schemas.ts';
import { buildDueEntry, buildInvoice, buildLine, renderPdf } from './invoiceFactory.ts';
import { readPageTexts, readText, scanQrCode } from './pdfReader.ts';

const GSTIN = '27AAPFU0939F1ZV';
const UPI_SELLER = { upiId: 'gokul@okbank' };

async function renderText(invoice: InvoiceDetail): Promise<string> {
  return readText(await renderPdf(invoice));
}

describe('content', () => {
  it('prints a quantity or a dash for each day of the period', async () => {
    const line = buildLine();
    const dailyQuantities = [
      { productId: line.productId, date: '2026-11-01', qty: 1.25 },
      { productId: line.productId, date: '2026-11-03', qty: 2 },
    ];

    const text = await renderText(
      buildInvoice({ lines: [line], dailyQuantities, periodEndDate: '2026-11-04' }),
    );

    expect(text).toContain('1 Sun 2 Mon 3 Tue 4 Wed Cow milk (1 L) 1.25 – 2 –');
  });

  it('prints the containers held and the deposit', async () => {
    const text = await renderText(buildInvoice({ canCount: 4, depositPaise: 30_000 }));

    expect(text).toContain('Cans with you: 4 Deposit (not part of this bill): ₹300.00');
  });

  it('prints the delivery charge as a line', async () => {
    expect(await renderText(buildInvoice({ deliveryChargePaise: 1000 }))).toContain(
      'Delivery charge ₹10.00',
    );
  });

  it('prints a negative total as an advance', async () => {
    expect(await renderText(buildInvoice({ previousDuePaise: -200_000 }))).toContain(
      'Advance left ₹200.00',
    );
  });

  it('sums the entries that exceed the row limit', async () => {
    const previousDueEntries = Array.from({ length: 30 }, () =>
      buildDueEntry({ amountPaise: -6000 }),
    );

    expect(await renderText(buildInvoice({ previousDueEntries }))).toContain(
      'Other entries (23) − ₹1,380.00',
    );
  });

  it.each([
    ['draft', 'DRAFT This is not the final bill.'],
    ['void', 'VOID This bill was cancelled.'],
  ] as const)('states that the status is %s', async (status, expectedText) => {
    expect(await renderText(buildInvoice({ status }))).toContain(expectedText);
  });

  it('renders any name that validation accepts', async () => {
    const characters = fc.oneof(
      { weight: 4, arbitrary: fc.integer({ min: 0x900, max: 0x97f }).map(String.fromCodePoint) },
      fc.constantFrom('्', 'र', '\u200c', '\u200d', ' ', '\n', '(', '\\', 'A', '🙏', 'க', 'ક', 'ب'),
    );

    await fc.assert(
      fc.asyncProperty(
        fc.string({ unit: characters, minLength: 1, maxLength: 80, size: 'max' }),
        async (name) => {
          const invoice = buildInvoice({ buyer: { name }, seller: { ...UPI_SELLER, name } });

          expect(await renderText(invoice)).toContain('₹1,800.00');
        },
      ),
      { seed: 1, numRuns: 20 },
    );
  });
});

describe('GST', () => {
  const waterLine = buildLine({
    name: 'Water can',
    hsnCode: '2201',
    gstRatePercent: 5,
    amountPaise: 140_000,
  });

  it('prints the taxable value, CGST, SGST and round-off of 40 cans at ₹35', async () => {
    const text = await renderText(buildInvoice({ seller: { gstin: GSTIN }, lines: [waterLine] }));

    expect(text).toContain('GST 5% ₹1,333.33 ₹33.33 (2.5%) ₹33.33 (2.5%) ₹0.01 ₹1,400.00');
  });

  it.each(['Tax invoice', `GSTIN ${GSTIN}`, 'HSN 2201', 'Authorised signatory'])(
    'prints "%s" on a tax invoice',
    async (expectedText) => {
      expect(
        await renderText(buildInvoice({ seller: { gstin: GSTIN }, lines: [waterLine] })),
      ).toContain(expectedText);
    },
  );

  it('prints the place of supply for a buyer with a GSTIN', async () => {
    const invoice = buildInvoice({
      seller: { gstin: GSTIN },
      buyer: { gstin: GSTIN },
      lines: [waterLine],
    });

    expect(await renderText(invoice)).toContain('Place of supply: Maharashtra (27)');
  });

  it('prints nothing about tax for a business without a GSTIN', async () => {
    expect(await renderText(buildInvoice({ lines: [waterLine] }))).not.toMatch(/GST|HSN|Tax/);
  });
});

describe('UPI QR code', () => {
  it('decodes to the payee and the total', async () => {
    const invoice = buildInvoice({ seller: UPI_SELLER, previousDuePaise: 20_050 });

    expect(await scanQrCode(await renderPdf(invoice))).toBe(
      `upi://pay?pa=gokul@okbank&pn=Gokul%20Dairy&am=2000.50&cu=INR&tn=${getCustomerCode(invoice.customerId)}%20Bill%20GD-2611-0001`,
    );
  });

  it('decodes with an 80-character Devanagari payee name', async () => {
    const pdf = await renderPdf(
      buildInvoice({ seller: { ...UPI_SELLER, name: 'गोकुळ दूध '.repeat(8) } }),
    );

    expect(await scanQrCode(pdf)).toContain('&am=1800.00&');
  });

  it.each([
    ['nothing is due', { seller: UPI_SELLER, previousDuePaise: -180_000 }],
    ['the invoice is void', { seller: UPI_SELLER, status: 'void' }],
    ['the business has no UPI ID', {}],
  ] as const)('is absent when %s', async (_condition, overrides) => {
    expect(await scanQrCode(await renderPdf(buildInvoice(overrides)))).toBeNull();
  });
});

describe('pagination', () => {
  const longName = 'Long name '.repeat(8).trim();
  const longInvoice = buildInvoice({
    seller: { name: longName },
    buyer: { name: longName },
    lines: Array.from({ length: 25 }, () => buildLine({ name: longName })),
  });

  it.each(LANGUAGES)(
    'fits three taxed products and a QR code on one page in %s',
    async (language) => {
      const invoice = buildInvoice({
        language,
        seller: { ...UPI_SELLER, gstin: GSTIN, address: 'Karve Road, Pune' },
        lines: Array.from({ length: 3 }, () => buildLine({ gstRatePercent: 5 })),
        previousDueEntries: [buildDueEntry(), buildDueEntry()],
      });

      expect(await readPageTexts(await renderPdf(invoice))).toHaveLength(1);
    },
  );

  it('prints every line of a long invoice once', async () => {
    expect((await renderText(longInvoice)).match(/30 L ₹60.00 ₹1,800.00/g)).toHaveLength(25);
  });

  it('starts a continued table with its header', async () => {
    const [, secondPage] = await readPageTexts(await renderPdf(longInvoice));

    expect(secondPage).toMatch(/^Item Quantity Rate Amount/);
  });

  it('prints the invoice number and the page number on a later page', async () => {
    const [, secondPage] = await readPageTexts(await renderPdf(longInvoice));

    expect(secondPage).toMatch(/GD-2611-0001 · .* Page 2 \/ \d$/);
  });
});

describe('streaming', () => {
  function* generateInvoices(onInvoiceRequested: () => void): Generator<InvoiceDetail> {
    for (let index = 0; index < 2; index++) {
      onInvoiceRequested();
      yield buildInvoice();
    }
  }

  it('sends the first bytes before it requests the second invoice', async () => {
    const onInvoiceRequested = vi.fn();

    await renderInvoices('Test', generateInvoices(onInvoiceRequested)).next();

    expect(onInvoiceRequested).toHaveBeenCalledTimes(1);
  });
});
