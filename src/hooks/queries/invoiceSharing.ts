import { useMutation, type UseQueryResult } from '@tanstack/react-query';

import { getErrorCode } from '../../api/appError';
import type { RequestQuery, ResponseBody } from '../../api/operations';
import { listBillMessages, saveBillMessage, type BillMessage } from '../../db/queries/billMessages';
import { useDevice } from '../../lib/DeviceContext';
import { useLocalQuery } from '../useLocalQuery';
import { useApi, useWorkspace } from '../useRuntime';
import { usePagedServerQuery, type PagedQuery } from '../useServerQuery';

export type InvoiceLink = ResponseBody<'/invoices/{id}/link'>;

interface InvoiceSharing {
  getInvoiceLink(id: string): Promise<InvoiceLink>;

  shareInvoicePdf(title: string, id: string): Promise<void>;
  shareRoutePdf(title: string, query: RequestQuery<'/route-invoices/pdf'>): Promise<void>;
}

interface BillMessageActions {
  saveSkipped(invoiceId: string): Promise<void>;
  /** Resolves once the phone has stored it, without waiting for the server. */
  saveOpened(invoiceId: string): Promise<void>;
  /** Tells the server of every opened message that it lacks. */
  recordOpened: () => void;
  hasRecordingFailed: boolean;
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

    shareInvoicePdf: async (title, id) =>
      sharePdf(title, await api.download('/invoices/{id}/pdf', { path: { id } })),
    shareRoutePdf: async (title, query) =>
      sharePdf(title, await api.download('/route-invoices/pdf', { query })),
  };
}

export function useBillMessages(month: string): UseQueryResult<BillMessage[]> {
  return useLocalQuery(['billMessages', month], (reader) => listBillMessages(reader, month), {
    tables: ['billMessages'],
  });
}

/** A bill that was voided, or has left the member's routes, can no longer be recorded. */
function ignoreMissingInvoice(error: unknown): void {
  const code = getErrorCode(error);
  if (code !== 'INVOICE_NOT_FINAL' && code !== 'NOT_FOUND') throw error;
}

export function useBillMessageActions(month: string): BillMessageActions {
  const { api, database } = useWorkspace();

  function saveStatus(invoiceId: string, status: BillMessage['status']): Promise<void> {
    return database.write((transaction) =>
      saveBillMessage(transaction, { month, invoiceId, status }),
    );
  }

  const { mutate: recordOpened, isError } = useMutation({
    networkMode: 'always',
    gcTime: 0,
    async mutationFn() {
      const messages = await database.read((reader) => listBillMessages(reader, month));
      for (const { invoiceId: id } of messages.filter(({ status }) => status === 'opened')) {
        await api.post('/invoices/{id}/opened', { path: { id } }).catch(ignoreMissingInvoice);
        await saveStatus(id, 'recorded');
      }
    },
  });

  return {
    saveSkipped: (invoiceId) => saveStatus(invoiceId, 'skipped'),
    async saveOpened(invoiceId) {
      await saveStatus(invoiceId, 'opened');
      recordOpened();
    },
    recordOpened,
    hasRecordingFailed: isError,
  };
}
