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
import { addPage, renderDocument } from './renderDocument.ts';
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
    addPage(pdf);
    for (const box of boxes) box.draw(PAGE.margin, box.y);
    const footer = createFooter(invoice, pageIndex + 1, pages.length)(pdf, CONTENT_WIDTH);
    footer.draw(PAGE.margin, PAGE.height - PAGE.margin - footer.height);
  }
}

/** Each invoice starts a page. */
export function renderInvoices(
  title: string,
  invoices: AsyncIterable<InvoiceDetail> | Iterable<InvoiceDetail>,
): AsyncGenerator<Buffer | string> {
  return renderDocument(title, invoices, drawInvoice);
}
