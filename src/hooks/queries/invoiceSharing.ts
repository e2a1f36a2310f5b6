import type { RequestQuery, ResponseBody } from '../../api/operations';
import { useDevice } from '../../lib/DeviceContext';
import { useApi } from '../useRuntime';
import { usePagedServerQuery, type PagedQuery } from '../useServerQuery';

export type InvoiceLink = ResponseBody<'/invoices/{id}/link'>;

interface InvoiceSharing {
  getInvoiceLink(id: string): Promise<InvoiceLink>;
  recordMessageOpened(id: string): Promise<void>;
  shareInvoicePdf(title: string, id: string): Promise<void>;
  shareRoutePdf(title: string, query: RequestQuery<'/route-invoices/pdf'>): Promise<void>;
}

const LINK_PAGE_SIZE = 200;

export function useInvoiceLinks(month: string): PagedQuery<ResponseBody<'/invoice-links'>> {
  return usePagedServerQuery(['invoiceLinks', month], (api, cursor) =>
    api.get('/invoice-links', { query: { month, cursor, limit: LINK_PAGE_SIZE } }),
  );
}

export function useInvoiceSharing(): InvoiceSharing {
  const api = useApi();
  const device = useDevice();

  function sharePdf(title: string, bytes: Uint8Array): Promise<void> {
    return device.shareFile({ fileName: `${title}.pdf`, mimeType: 'application/pdf', bytes });
  }

  return {
    getInvoiceLink: (id) => api.get('/invoices/{id}/link', { path: { id } }),
    recordMessageOpened: (id) => api.post('/invoices/{id}/opened', { path: { id } }),
    shareInvoicePdf: async (title, id) =>
      sharePdf(title, await api.download('/invoices/{id}/pdf', { path: { id } })),
    shareRoutePdf: async (title, query) =>
      sharePdf(title, await api.download('/route-invoices/pdf', { query })),
  };
}
