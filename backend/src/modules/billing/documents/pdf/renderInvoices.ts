import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import type { InvoiceDetail } from '../../invoices/schemas.ts';
import { buildDailySections } from './dailySections.ts';
import { createRow, type Element } from './elements.ts';
import {
  buildBuyerSection,
  buildLetterheadSection,
  buildStatusSections,
} from './headingSections.ts';
import { LABELS } from './labels.ts';
import { buildGstSections, buildItemSection } from './lineSections.ts';
import { paginateSections } from './pagination.ts';
import { buildPaymentSection } from './paymentSection.ts';
import { createFigure } from './text.ts';
import { CONTENT_WIDTH, PAGE, TEXT_STYLES } from './theme.ts';

/** Identifies a sheet that is separated from the rest of a printed route. */
function createFooter(
  { language, status, number, buyer }: InvoiceDetail,
  pageNumber: number,
  pageCount: number,
): Element {
  const labels = LABELS[language];
  const identity = [status !== 'final' && labels.statuses[status], number, buyer.name];
  return createRow([
    { element: createFigure(identity.filter(Boolean).join(' · '), TEXT_STYLES.small, 'left') },
    {
      element: createFigure(`${labels.page} ${pageNumber} / ${pageCount}`, TEXT_STYLES.small),
      width: 60,
    },
  ]);
}

function drawInvoice(pdf: PDFKit.PDFDocument, invoice: InvoiceDetail): void {
  const pages = paginateSections(pdf, [
    buildLetterheadSection(invoice),
    ...buildStatusSections(invoice),
    buildBuyerSection(invoice),
    buildItemSection(invoice),
    buildPaymentSection(invoice),
    ...buildDailySections(invoice),
    ...buildGstSections(invoice),
  ]);
  for (const [pageIndex, boxes] of pages.entries()) {
    pdf.addPage({ size: [PAGE.width, PAGE.height], margin: 0 });
    for (const box of boxes) box.draw(PAGE.margin, box.y);
    const footer = createFooter(invoice, pageIndex + 1, pages.length)(pdf, CONTENT_WIDTH);
    footer.draw(PAGE.margin, PAGE.height - PAGE.margin - footer.height);
  }
}

/**
 * Yields the bytes of one PDF in which each invoice starts a page. It draws an invoice only when
 * the consumer asks for more, so memory does not grow with the invoice count.
 */
export async function* renderInvoices(
  title: string,
  invoices: AsyncIterable<InvoiceDetail> | Iterable<InvoiceDetail>,
): AsyncGenerator<Buffer | string> {
  const pdf = new PDFDocument({ autoFirstPage: false, info: { Title: title, Creator: 'Pheri' } });

  for await (const invoice of invoices) {
    drawInvoice(pdf, invoice);
    for (let chunk = pdf.read(); chunk !== null; chunk = pdf.read()) yield chunk;
    // Drawing is synchronous, so other requests get their turn between invoices.
    await yieldToEventLoop();
  }
  pdf.end();
  yield* pdf;
}
