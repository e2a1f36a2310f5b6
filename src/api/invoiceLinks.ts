import type { HttpClient } from './client';
import type { RequestQuery, ResponseBody } from './operations';

export type InvoiceLink = ResponseBody<'/invoices/{id}/link'>;

export function listInvoiceLinks(
  api: HttpClient,
  query: RequestQuery<'/invoice-links'>,
): Promise<ResponseBody<'/invoice-links'>> {
  return api.get('/invoice-links', { query });
}

export function getInvoiceLink(api: HttpClient, invoiceId: string): Promise<InvoiceLink> {
  return api.get('/invoices/{id}/link', { path: { id: invoiceId } });
}

export function recordMessageOpened(api: HttpClient, invoiceId: string): Promise<void> {
  return api.post('/invoices/{id}/opened', { path: { id: invoiceId } });
}
