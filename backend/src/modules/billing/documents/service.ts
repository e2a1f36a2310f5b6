import { buffer } from 'node:stream/consumers';
import type { MemberReadContext, ReadContext } from '../../../db/contexts.ts';
import { runMemberRead } from '../../../db/transactions.ts';
import type { FileResult } from '../../../http/defineEndpoint.ts';
import { HttpError } from '../../../domain/httpError.ts';
import type { MemberRequestContext } from '../../../http/requestContext.ts';
import { runWorkerRead } from '../../../http/workerTransactions.ts';
import type { Dependencies } from '../../../runtime/dependencies.ts';
import { createTemporaryFile, fillTemporaryFile } from '../../../runtime/temporaryFile.ts';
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

/** A null `routeId` selects the customers without a route. */
interface RouteSelection {
  month: string;
  routeId: string | null;
  layout: 'pages' | 'slips';
}

/** Runs in a worker thread. */
export function renderInvoice(title: string, invoice: InvoiceDetail): Promise<Uint8Array> {
  return buffer(renderInvoices(title, [invoice]));
}

/** Is not cancelled once it runs, because restarting a thread costs more than one invoice. */
export async function createInvoicePdf(
  { workerPool }: Dependencies,
  invoice: InvoiceDetail,
): Promise<FileResult> {
  const task = { moduleUrl: import.meta.url, run: renderInvoice };
  const title = invoice.number ?? `draft-${invoice.month}`;
  return {
    contentType: PDF_CONTENT_TYPE,
    fileName: `${title}.pdf`,
    content: await workerPool.runTask(task, [title, invoice]),
  };
}

export async function getInvoicePdf(
  request: MemberRequestContext,
  invoiceId: string,
): Promise<FileResult> {
  await ensureDeliveriesGenerated(request);
  return createInvoicePdf(
    request,
    await runMemberRead(request, (context) => getInvoiceDetail(context, invoiceId)),
  );
}

async function* loadInBatches<Key, Item>(
  context: ReadContext,
  keys: readonly Key[],
  loadBatch: (context: ReadContext, keys: readonly Key[]) => Promise<Item[]>,
): AsyncGenerator<Item> {
  for (let offset = 0; offset < keys.length; offset += INVOICES_PER_QUERY) {
    yield* await loadBatch(context, keys.slice(offset, offset + INVOICES_PER_QUERY));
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

/** The month's draft and final invoices in stop order. */
async function* streamInvoices(
  context: MemberReadContext,
  { month, routeId }: RouteSelection,
): AsyncGenerator<InvoiceDetail> {
  const invoiceIds = await selectInvoiceIds(
    context,
    { month, routeId, statuses: ['draft', 'final'] },
    { offset: 0, limit: MAX_INVOICES_PER_PDF + 1 },
  );
  requirePrintableCount(invoiceIds.length, month, routeId);
  yield* loadInBatches(context, invoiceIds, loadInvoiceDetails);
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

/** One slip for each customer who has an invoice or dues. */
async function* streamSlips(
  context: MemberReadContext,
  { month, routeId }: RouteSelection,
): AsyncGenerator<Slip> {
  const limit = MAX_INVOICES_PER_PDF + 1;
  const recipients = await findSlipRecipients(context, { month, routeId, limit });
  requirePrintableCount(recipients.length, month, routeId);
  yield* loadInBatches(context, recipients, loadSlips);
}

function getRouteTitle({ month, layout }: RouteSelection): string {
  return `${layout === 'slips' ? 'slips' : 'bills'}-${month}`;
}

/** Runs in a worker thread. */
export function writeRoutePdf(
  context: MemberReadContext,
  selection: RouteSelection,
  path: string,
): Promise<void> {
  const title = getRouteTitle(selection);
  return fillTemporaryFile(
    path,
    selection.layout === 'slips'
      ? renderSlips(title, streamSlips(context, selection))
      : renderInvoices(title, streamInvoices(context, selection)),
  );
}

export async function getRoutePdf(
  request: MemberRequestContext,
  selection: RouteSelection,
): Promise<FileResult> {
  await ensureDeliveriesGenerated(request);
  const task = { moduleUrl: import.meta.url, run: writeRoutePdf };
  return {
    contentType: PDF_CONTENT_TYPE,
    fileName: `${getRouteTitle(selection)}.pdf`,
    content: await createTemporaryFile((path) => runWorkerRead(request, task, selection, path)),
  };
}
