import type { ReadContext } from '../../../db/contexts.ts';
import { runMemberRead } from '../../../db/transactions.ts';
import type { FileResult } from '../../../http/defineEndpoint.ts';
import { HttpError } from '../../../domain/httpError.ts';
import type { MemberRequestContext } from '../../../http/requestContext.ts';
import { getBusiness } from '../../identity/index.ts';
import { ensureDeliveriesGenerated } from '../../rounds/index.ts';
import { selectInvoiceIds } from '../invoices/readRepository.ts';
import { getInvoiceDetail, loadInvoiceDetails } from '../invoices/readService.ts';
import type { InvoiceDetail } from '../invoices/schemas.ts';
import { renderInvoices } from './pdf/renderInvoices.ts';
import { renderSlips } from './slips/renderSlips.ts';
import { findSlipRecipients, type SlipRecipient } from './slips/repository.ts';
import { buildDuesSlip, buildInvoiceSlip, type Slip } from './slips/slipContent.ts';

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
async function* loadInBatches<Key, Item>(
  request: MemberRequestContext,
  keys: readonly Key[],
  loadBatch: (context: ReadContext, keys: readonly Key[]) => Promise<Item[]>,
): AsyncGenerator<Item> {
  for (let offset = 0; offset < keys.length; offset += INVOICES_PER_QUERY) {
    const batchKeys = keys.slice(offset, offset + INVOICES_PER_QUERY);
    yield* await runMemberRead(request, (context) => loadBatch(context, batchKeys));
  }
}

function requirePrintableCount(invoiceCount: number, month: string, routeId: string | null): void {
  if (invoiceCount === 0) {
    throw new HttpError(404, 'NOT_FOUND', `routeId (${routeId}) has no invoices for ${month}`);
  }
  if (invoiceCount > MAX_INVOICES_PER_PDF) {
    throw new HttpError(
      422,
      'TOO_MANY_ROWS',
      `routeId (${routeId}) has more than ${MAX_INVOICES_PER_PDF} invoices for ${month}`,
      { maxRowCount: MAX_INVOICES_PER_PDF },
    );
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
  requirePrintableCount(invoiceIds.length, month, routeId);
  const title = `bills-${month}`;
  return {
    contentType: PDF_CONTENT_TYPE,
    fileName: `${title}.pdf`,
    content: renderInvoices(title, loadInBatches(request, invoiceIds, loadInvoiceDetails)),
  };
}

/** Omits a recipient whose invoice was voided or deleted after `recipients` was read. */
async function loadSlips(
  context: ReadContext,
  recipients: readonly SlipRecipient[],
): Promise<Slip[]> {
  const business = await getBusiness(context);
  const invoiceIds = recipients.flatMap(({ invoiceId }) => invoiceId ?? []);
  const invoices = await loadInvoiceDetails(context, invoiceIds);
  return recipients.flatMap((recipient) => {
    if (recipient.invoiceId === null) return buildDuesSlip(recipient, business, context.today);
    const invoice = invoices.find(({ id }) => id === recipient.invoiceId);
    return invoice && invoice.status !== 'void' ? buildInvoiceSlip(invoice) : [];
  });
}

/** Like `getRoutePdf`, with one slip for each customer who has an invoice or dues. */
export async function getRouteSlipsPdf(
  request: MemberRequestContext,
  month: string,
  routeId: string | null,
): Promise<FileResult> {
  await ensureDeliveriesGenerated(request);
  const recipients = await runMemberRead(request, (context) =>
    findSlipRecipients(context, { month, routeId, limit: MAX_INVOICES_PER_PDF + 1 }),
  );
  requirePrintableCount(recipients.length, month, routeId);
  const title = `slips-${month}`;
  return {
    contentType: PDF_CONTENT_TYPE,
    fileName: `${title}.pdf`,
    content: renderSlips(title, loadInBatches(request, recipients, loadSlips)),
  };
}
