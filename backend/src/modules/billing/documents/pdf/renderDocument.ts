import PDFDocument from 'pdfkit';
import { PAGE } from './theme.ts';

export function addPage(pdf: PDFKit.PDFDocument): void {
  pdf.addPage({ size: [PAGE.width, PAGE.height], margin: 0 });
}

/**
 * Yields the bytes of one PDF. It draws an item only when the consumer asks for more, so memory
 * does not grow with the item count.
 */
export async function* renderDocument<Item>(
  title: string,
  items: AsyncIterable<Item> | Iterable<Item>,
  drawItem: (pdf: PDFKit.PDFDocument, item: Item, itemIndex: number) => void,
): AsyncGenerator<Buffer | string> {
  const pdf = new PDFDocument({ autoFirstPage: false, info: { Title: title, Creator: 'Pheri' } });
  let itemIndex = 0;

  for await (const item of items) {
    drawItem(pdf, item, itemIndex);
    itemIndex += 1;
    for (let chunk = pdf.read(); chunk !== null; chunk = pdf.read()) yield chunk;
  }
  pdf.end();
  yield* pdf;
}
