import type { HttpClient } from './client';
import type { RequestBody, RequestQuery, ResponseBody } from './operations';

export type Invoice = ResponseBody<'/invoices'>['items'][number];
export type InvoiceDetail = ResponseBody<'/invoices/{id}'>;
export type MonthSummary = ResponseBody<'/invoices/summary'>;
export type BillingSelection = RequestBody<'/invoices/generate'>;
export type ChangedTotal = ResponseBody<'/invoices/finalize', 'post'>['changedTotals'][number];

interface CustomerMonth {
  customerId: string;
  month: string;
}

/** Closing a month of 10,000 customers can outlast the default timeout on a busy server. */
const MONTH_CLOSE_TIMEOUT_MS = 120_000;

export function listInvoices(
  api: HttpClient,
  query: RequestQuery<'/invoices'>,
): Promise<ResponseBody<'/invoices'>> {
  return api.get('/invoices', { query });
}

export function getInvoice(api: HttpClient, id: string): Promise<InvoiceDetail> {
  return api.get('/invoices/{id}', { path: { id } });
}

export function getMonthSummary(
  api: HttpClient,
  query: RequestQuery<'/invoices/summary'>,
): Promise<MonthSummary> {
  return api.get('/invoices/summary', { query });
}

export function generateInvoices(
  api: HttpClient,
  body: BillingSelection,
): Promise<ResponseBody<'/invoices/generate', 'post'>> {
  return api.post('/invoices/generate', { body, timeoutMs: MONTH_CLOSE_TIMEOUT_MS });
}

/** Returns null if the customer has nothing to bill in `month`. */
export async function generateCustomerDraft(
  api: HttpClient,
  { month, customerId }: CustomerMonth,
): Promise<Invoice | null> {
  await generateInvoices(api, { month, customerIds: [customerId] });
  const { items } = await listInvoices(api, { month, customerId, status: 'draft' });
  return items[0] ?? null;
}

/** Like `generateCustomerDraft`, for the customer's oldest unbilled month up to `month`. */
export async function generateOldestDraft(
  api: HttpClient,
  { month, customerId }: CustomerMonth,
): Promise<Invoice | null> {
  const { earlierUnbilledMonths } = await getMonthSummary(api, { month, customerId });
  return generateCustomerDraft(api, { month: earlierUnbilledMonths[0] ?? month, customerId });
}

/** Generates afterwards, because the new marks change existing drafts and can add others. */
export async function markRestAndGenerate(api: HttpClient, body: BillingSelection): Promise<void> {
  await api.post('/deliveries/mark-rest', { body, timeoutMs: MONTH_CLOSE_TIMEOUT_MS });
  await generateInvoices(api, body);
}

export function finalizeInvoices(
  api: HttpClient,
  body: BillingSelection,
): Promise<ResponseBody<'/invoices/finalize', 'post'>> {
  return api.post('/invoices/finalize', { body, timeoutMs: MONTH_CLOSE_TIMEOUT_MS });
}

export function voidInvoice(
  api: HttpClient,
  body: RequestBody<'/invoices/void'>,
): Promise<InvoiceDetail> {
  return api.post('/invoices/void', { body });
}

export function downloadInvoicePdf(api: HttpClient, id: string): Promise<Uint8Array> {
  return api.download('/invoices/{id}/pdf', { path: { id } });
}

export function downloadRoutePdf(
  api: HttpClient,
  query: RequestQuery<'/route-invoices/pdf'>,
): Promise<Uint8Array> {
  return api.download('/route-invoices/pdf', { query });
}
