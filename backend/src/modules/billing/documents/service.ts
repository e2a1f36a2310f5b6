import { runMemberRead } from '../../../db/transactions.ts';
import type { FileResult } from '../../../http/defineEndpoint.ts';
import { HttpError } from '../../../domain/httpError.ts';
import type { MemberRequestContext } from '../../../http/requestContext.ts';
import { ensureDeliveriesGenerated } from '../../rounds/index.ts';
import { selectInvoiceIds } from '../invoices/readRepository.ts';
import { getInvoiceDetail, loadInvoiceDetails } from '../invoices/readService.ts';
import type { InvoiceDetail } from '../invoices/schemas.ts';
import { renderInvoices } from './pdf/renderInvoices.ts';

export const PDF_CONTENT_TYPE = 'application/pdf';
const MAX_INVOICES_PER_PDF = 2000;
const INVOICES_PER_QUERY = 50;

export function createInvoicePdf(invoice: InvoiceDetail): FileResult {
  const title = invoice.number ?? `draft-${invoice.month}`;
  return {
    contentType: PDF_CONTENT_TYPE,
    fileName: `${title}.pdf`,
    content: renderInvoices(title, [invoice]),
  };
}

export async function getInvoicePdf(
  request: MemberRequestContext,
  invoiceId: string,
): Promise<FileResult> {
  await ensureDeliveriesGenerated(request);
  return createInvoicePdf(
    await runMemberRead(request, (context) => getInvoiceDetail(context, invoiceId)),
  );
}

/** Each batch has its own transaction, so a slow download holds no database connection. */
async function* streamInvoices(
  request: MemberRequestContext,
  invoiceIds: readonly string[],
): AsyncGenerator<InvoiceDetail> {
  for (let offset = 0; offset < invoiceIds.length; offset += INVOICES_PER_QUERY) {
    const batchIds = invoiceIds.slice(offset, offset + INVOICES_PER_QUERY);
    yield* await runMemberRead(request, (context) => loadInvoiceDetails(context, batchIds));
  }
}

/** The month's draft and final invoices in stop order. A null `routeId` selects customers without a route. */
export async function getRoutePdf(
  request: MemberRequestContext,
  month: string,
  routeId: string | null,
): Promise<FileResult> {
  await ensureDeliveriesGenerated(request);
  const invoiceIds = await runMemberRead(request, (context) =>
    selectInvoiceIds(
      context,
      { month, routeId, statuses: ['draft', 'final'] },
      { offset: 0, limit: MAX_INVOICES_PER_PDF + 1 },
    ),
  );
  if (invoiceIds.length === 0) {
    throw new HttpError(404, 'NOT_FOUND', `routeId (${routeId}) has no invoices for ${month}`);
  }
  if (invoiceIds.length > MAX_INVOICES_PER_PDF) {
    throw new HttpError(
      422,
      'TOO_MANY_ROWS',
      `routeId (${routeId}) has more than ${MAX_INVOICES_PER_PDF} invoices for ${month}`,
      { maxRowCount: MAX_INVOICES_PER_PDF },
    );
  }
  const title = `bills-${month}`;
  return {
    contentType: PDF_CONTENT_TYPE,
    fileName: `${title}.pdf`,
    content: renderInvoices(title, streamInvoices(request, invoiceIds)),
  };
}
