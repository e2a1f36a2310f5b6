import { buffer } from 'node:stream/consumers';
import { PDFiumLibrary, type PDFiumDocument } from '@hyzyla/pdfium';
import jsQR from 'jsqr';
import { renderInvoices } from '../../src/modules/billing/documents/pdf/renderInvoices.ts';
import type { InvoiceDetail } from '../../src/modules/billing/invoices/schemas.ts';

/** 216 dots per inch. */
const RENDER_SCALE = 3;

const pdfium = await PDFiumLibrary.init();

async function readDocument<Result>(
  pdf: Buffer,
  read: (document: PDFiumDocument) => Result | Promise<Result>,
): Promise<Result> {
  const document = await pdfium.loadDocument(pdf);
  try {
    return await read(document);
  } finally {
    document.destroy();
  }
}

export function renderPdf(invoice: InvoiceDetail): Promise<Buffer> {
  return buffer(renderInvoices('Test', [invoice]));
}

/** Whitespace is collapsed. Devanagari comes back in glyph order, so "बिल" reads as "िबल". */
export function readPageTexts(pdf: Buffer): Promise<string[]> {
  return readDocument(pdf, (document) =>
    Array.from(document.pages(), (page) => page.getText().replace(/\s+/g, ' ')),
  );
}

export async function readText(pdf: Buffer): Promise<string> {
  return (await readPageTexts(pdf)).join(' ');
}

/** Rasterizes the first page and scans it. Returns null if it has no QR code. */
export function scanQrCode(pdf: Buffer): Promise<string | null> {
  return readDocument(pdf, async (document) => {
    const { data, width, height } = await document
      .getPage(0)
      .render({ scale: RENDER_SCALE, render: 'bitmap' });
    return jsQR.default(new Uint8ClampedArray(data), width, height)?.data ?? null;
  });
}
