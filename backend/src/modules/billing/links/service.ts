import type { ServerConfig } from '../../../platform/config.ts';
import type { MemberReadContext, MemberWriteContext, ReadContext } from '../../../db/contexts.ts';
import { getOnlyRow } from '../../../db/businessRows.ts';
import { runBusinessRead } from '../../../db/transactions.ts';
import type { Dependencies } from '../../../runtime/dependencies.ts';
import type { FileResult } from '../../../http/defineEndpoint.ts';
import { HttpError } from '../../../domain/httpError.ts';
import { createRowLookup } from '../../../domain/writes.ts';
import { loadOffsetPage } from '../../../http/pagination.ts';
import { createInvoicePdf } from '../documents/service.ts';
import { selectInvoiceIds } from '../invoices/readRepository.ts';
import { getInvoiceDetail, loadInvoiceDetails, loadInvoices } from '../invoices/readService.ts';
import { invoiceSchema, type Invoice } from '../invoices/schemas.ts';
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
import { UNAVAILABLE_PAGE } from './unavailablePage.ts';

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
export async function findInlineInvoicePdf(
  context: ReadContext,
  invoiceId: string,
  customerId?: string,
): Promise<FileResult | null> {
  const [invoice] = await loadInvoiceDetails(context, [invoiceId]);
  if (invoice?.status !== 'final' || (customerId && invoice.customerId !== customerId)) return null;
  const { fileName, ...pdf } = createInvoicePdf(invoice);
  return {
    ...pdf,
    headers: { 'Content-Disposition': `inline; filename="${fileName}"`, 'X-Robots-Tag': 'noindex' },
  };
}

export async function openInvoiceLink(
  dependencies: Dependencies,
  token: string,
): Promise<FileResult> {
  const target = verifyLinkToken(dependencies.config, token, dependencies.clock.getNow());
  if (!target) return UNAVAILABLE_PAGE;
  const pdf = await runBusinessRead(dependencies, target.businessId, (context) =>
    findInlineInvoicePdf(context, target.invoiceId),
  );
  return pdf ?? UNAVAILABLE_PAGE;
}
