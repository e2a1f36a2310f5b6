import { useEffect, useRef, useState } from 'react';

import { useCustomerMessage, type QueryState } from '../../../hooks';
import {
  useInvoiceLinks,
  useInvoiceSharing,
  type InvoiceLink,
} from '../../../hooks/queries/invoiceSharing';
import { buildBillMessage } from '../../../i18n/customerMessages';

export type SendStatus = 'pending' | 'opened' | 'skipped' | 'noPhone';

export interface QueueItem extends InvoiceLink {
  status: SendStatus;
}

interface SendQueue {
  query: QueryState<unknown>;
  items: QueueItem[];
  /** Undefined while the next page loads, and once the queue is finished. */
  nextItem: QueueItem | undefined;
  isFinished: boolean;
  openedCount: number;
  sendableCount: number;
  /** Opened on this phone, but the request that records it failed. */
  unrecordedCount: number;
  loadMore: () => void;
  openItem: (item: QueueItem) => Promise<void>;
  skipItem: (item: QueueItem) => void;
  recordOpenedItems: () => Promise<void>;
}

/** A month's final invoices in stop order. The server remembers which were opened, so it resumes. */
export function useSendQueue(month: string): SendQueue {
  const openMessage = useCustomerMessage();
  const { recordMessageOpened } = useInvoiceSharing();
  const { query, items: links, loadMore } = useInvoiceLinks(month);
  // The queue advances on these, without waiting for the server.
  const [localStatuses, setLocalStatuses] = useState<Record<string, SendStatus>>({});
  const unrecordedIds = useRef(new Set<string>());
  const [unrecordedCount, setUnrecordedCount] = useState(0);

  function getStatus({ invoice, openedAt }: InvoiceLink): SendStatus {
    if (invoice.customerPhone === null) return 'noPhone';
    return openedAt ? 'opened' : (localStatuses[invoice.id] ?? 'pending');
  }

  function setStatus({ invoice }: QueueItem, status: SendStatus): void {
    setLocalStatuses((statuses) => ({ ...statuses, [invoice.id]: status }));
  }

  async function recordOpenedItems(): Promise<void> {
    const invoiceIds = unrecordedIds.current;
    await Promise.allSettled(
      [...invoiceIds].map((id) => recordMessageOpened(id).then(() => invoiceIds.delete(id))),
    );
    setUnrecordedCount(invoiceIds.size);
  }

  async function openItem(item: QueueItem): Promise<void> {
    const { id, customerPhone: phone, language } = item.invoice;
    await openMessage({ phone, language }, (context) => buildBillMessage(context, item));
    setStatus(item, 'opened');
    unrecordedIds.current.add(id);
    void recordOpenedItems();
  }

  const items = links.map((link) => ({ ...link, status: getStatus(link) }));
  const nextItem = items.find((item) => item.status === 'pending');
  const { openedCount = 0, sendableCount = 0 } = query.data?.pages[0] ?? {};
  const newlyOpenedItems = items.filter((item) => item.status === 'opened' && !item.openedAt);

  useEffect(() => {
    if (!nextItem) loadMore();
  }, [nextItem, links, loadMore]);

  return {
    query,
    items,
    nextItem,
    isFinished: query.data !== undefined && !nextItem && !query.hasNextPage,
    openedCount: openedCount + newlyOpenedItems.length,
    sendableCount,
    unrecordedCount,
    loadMore,
    openItem,
    skipItem: (item) => setStatus(item, 'skipped'),
    recordOpenedItems,
  };
}
