import type { ServerConfig } from '../../../platform/config.ts';
import type { MemberReadContext, MemberWriteContext, ReadContext } from '../../../db/contexts.ts';
import { getOnlyRow } from '../../../db/businessRows.ts';
import { runBusinessRead } from '../../../db/transactions.ts';
import type { PublicRequestContext } from '../../../http/requestContext.ts';
import type { FileResult } from '../../../http/defineEndpoint.ts';
import { HttpError } from '../../../domain/httpError.ts';
import { createRowLookup } from '../../../domain/writes.ts';
import { loadOffsetPage } from '../../../http/pagination.ts';
import { createInvoicePdf } from '../documents/service.ts';
import { selectInvoiceIds } from '../invoices/readRepository.ts';
import { getInvoiceDetail, loadInvoiceDetails, loadInvoices } from '../invoices/readService.ts';
import { invoiceSchema, type Invoice, type InvoiceDetail } from '../invoices/schemas.ts';
import { buildPageUrl } from './customerTokens.ts';
import { signLinkToken, verifyLinkToken } from './linkTokens.ts';
import {
  countMessages,
  findEarlierInvoiceIds,
  findOpenedTimes,
  isLastInvoiceOfMonth,
  listCustomerLinks,
  upsertMessage,
} from './repository.ts';
import type { InvoiceLink, InvoiceLinkPage, InvoiceLinkQuery, LinkedInvoice } from './schemas.ts';
import { createBusyPage, UNAVAILABLE_PAGE } from './unavailablePage.ts';

/** `invoices` has at most one for each customer. */
async function createLinks(
  context: ReadContext,
  config: ServerConfig,
  invoices: readonly Invoice[],
): Promise<InvoiceLink[]> {
  const { businessId, now } = context;
  const invoiceIds = invoices.map(({ id }) => id);
  const openedTimes = await findOpenedTimes(context, invoiceIds);
  const earlierInvoices = await loadInvoices(
    context,
    await findEarlierInvoiceIds(context, invoiceIds),
  );
  const customerIds = invoices.map(({ customerId }) => customerId);
  const getCustomer = createRowLookup('customers', await listCustomerLinks(context, customerIds));

  function linkInvoice(invoice: Invoice): LinkedInvoice {
    const token = signLinkToken(config, { businessId, invoiceId: invoice.id }, now);
    return { invoice, url: `${config.PUBLIC_URL}/bills/${token}` };
  }

  return invoices.map((invoice) => ({
    ...linkInvoice(invoice),
    earlierInvoices: earlierInvoices
      .filter(({ customerId }) => customerId === invoice.customerId)
      .map(linkInvoice),
    openedAt: openedTimes.get(invoice.id)?.toISOString() ?? null,
    pageUrl: buildPageUrl(config, getCustomer(invoice.customerId)),
    pageOpenedDate: getCustomer(invoice.customerId).openedDate,
  }));
}

async function requireFinalInvoice(
  context: MemberReadContext,
  invoiceId: string,
): Promise<Invoice> {
  const invoice = invoiceSchema.parse(await getInvoiceDetail(context, invoiceId));
  if (invoice.status === 'final') return invoice;
  throw new HttpError(
    409,
    'INVOICE_NOT_FINAL',
    `invoice ${invoiceId} has status ${invoice.status}`,
  );
}

export async function listInvoiceLinks(
  context: MemberReadContext,
  config: ServerConfig,
  { month, ...pageQuery }: InvoiceLinkQuery,
): Promise<InvoiceLinkPage> {
  const filter = { month, statuses: ['final'], condition: isLastInvoiceOfMonth } as const;
  const { items: ids, nextCursor } = await loadOffsetPage(pageQuery, (range) =>
    selectInvoiceIds(context, filter, range),
  );
  const items = await createLinks(context, config, await loadInvoices(context, ids));
  return { items, nextCursor, ...(await countMessages(context, month)) };
}

export async function getInvoiceLink(
  context: MemberReadContext,
  config: ServerConfig,
  invoiceId: string,
): Promise<InvoiceLink> {
  const invoice = await requireFinalInvoice(context, invoiceId);
  return getOnlyRow(await createLinks(context, config, [invoice]));
}

export async function recordMessageOpened(
  context: MemberWriteContext,
  invoiceId: string,
): Promise<void> {
  await requireFinalInvoice(context, invoiceId);
  await upsertMessage(context, invoiceId);
}

/** Returns null unless the invoice is final, and belongs to `customerId` if that is given. */
export async function findFinalInvoice(
  context: ReadContext,
  invoiceId: string,
  customerId?: string,
): Promise<InvoiceDetail | null> {
  const [invoice] = await loadInvoiceDetails(context, [invoiceId]);
  if (invoice?.status !== 'final' || (customerId && invoice.customerId !== customerId)) return null;
  return invoice;
}

/** A customer's request has no member, so it joins its business's admission queue here. */
export function findInlineInvoicePdf(
  request: PublicRequestContext,
  businessId: string,
  findInvoice: () => Promise<InvoiceDetail | null>,
): Promise<FileResult | null> {
  return request.admissionQueues.invoice.runTask(businessId, request.disconnectSignal, async () => {
    const invoice = await findInvoice();
    if (!invoice) return null;
    const { fileName, ...pdf } = await createInvoicePdf(request, invoice);
    const disposition = `inline; filename="${fileName}"`;
    return { ...pdf, headers: { 'Content-Disposition': disposition, 'X-Robots-Tag': 'noindex' } };
  });
}

export async function openInvoiceLink(
  request: PublicRequestContext,
  token: string,
): Promise<FileResult> {
  const target = verifyLinkToken(request.config, token, request.clock.getNow());
  if (!target) return UNAVAILABLE_PAGE;
  const { businessId, invoiceId } = target;
  try {
    const pdf = await findInlineInvoicePdf(request, businessId, () =>
      runBusinessRead(request, businessId, (context) => findFinalInvoice(context, invoiceId)),
    );
    return pdf ?? UNAVAILABLE_PAGE;
  } catch (error) {
    if (!(error instanceof HttpError && error.details?.retryAfterSeconds)) throw error;
    return createBusyPage(error);
  }
}
