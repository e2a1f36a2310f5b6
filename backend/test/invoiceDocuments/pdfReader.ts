import { createRequire } from 'node:module';
import { PDFiumLibrary, type PDFiumDocument } from '@hyzyla/pdfium';

/** 216 dots per inch. */
const RENDER_SCALE = 3;
const BYTES_PER_PIXEL = 4;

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

/** Rasterizes the first page at 150 dpi and scans each of its six slips, in reading order. */
export function scanSlipQrCodes(pdf: Buffer): Promise<(string | null)[]> {
  return readDocument(pdf, async (document) => {
    const page = await document.getPage(0).render({ scale: 150 / 72, render: 'bitmap' });
    const width = Math.floor(page.width / 2);
    const height = Math.floor(page.height / 3);
    return Array.from({ length: 6 }, (_, slipIndex) => {
      const left = (slipIndex % 2) * width;
      const top = Math.floor(slipIndex / 2) * height;
      const pixelRows = Array.from({ length: height }, (_, y) => {
        const offset = ((top + y) * page.width + left) * BYTES_PER_PIXEL;
        return page.data.subarray(offset, offset + width * BYTES_PER_PIXEL);
      });
      return (
        jsQR.default(new Uint8ClampedArray(Buffer.concat(pixelRows)), width, height)?.data ?? null
      );
    });
  });
}
