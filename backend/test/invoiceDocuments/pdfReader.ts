import { createRequire } from 'node:module';
import { PDFiumLibrary, type PDFiumDocument } from '@hyzyla/pdfium';

/** 216 dots per inch. */
const RENDER_SCALE = 3;

// The server's and the app's type checks disagree about a default import of this CommonJS package.
const jsQR: typeof import('jsqr') = createRequire(import.meta.url)('jsqr');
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
