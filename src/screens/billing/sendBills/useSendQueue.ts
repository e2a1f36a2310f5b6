import { useEffect } from 'react';

import { useCustomerMessage, type QueryState } from '../../../hooks';
import {
  useBillMessageActions,
  useBillMessages,
  useInvoiceLinks,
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
  hasRecordingFailed: boolean;
  loadMore: () => void;
  openItem: (item: QueueItem) => Promise<void>;
  skipItem: (item: QueueItem) => Promise<void>;
  recordOpened: () => void;
}

/** A month's billed customers in stop order. It resumes from what the phone and the server stored. */
export function useSendQueue(month: string): SendQueue {
  const openMessage = useCustomerMessage();
  const { saveOpened, saveSkipped, recordOpened, hasRecordingFailed } =
    useBillMessageActions(month);
  const { query, items: links, loadMore } = useInvoiceLinks(month);
  // The queue advances on these, without waiting for the server.
  const { data: messages } = useBillMessages(month);
  const localStatuses = new Map(messages?.map(({ invoiceId, status }) => [invoiceId, status]));

  function getStatus({ invoice, openedAt }: InvoiceLink): SendStatus {
    if (invoice.customerPhone === null) return 'noPhone';
    const status = localStatuses.get(invoice.id) ?? 'pending';
    return openedAt || status === 'recorded' ? 'opened' : status;
  }

  async function openItem(item: QueueItem): Promise<void> {
    const { id, customerPhone: phone, language } = item.invoice;
    await openMessage({ phone, language }, (context) => buildBillMessage(context, item));
    await saveOpened(id);
  }

  const items = messages ? links.map((link) => ({ ...link, status: getStatus(link) })) : [];
  const nextItem = items.find((item) => item.status === 'pending');
  const { openedCount = 0, sendableCount = 0 } = query.data?.pages[0] ?? {};
  const newlyOpenedItems = items.filter((item) => item.status === 'opened' && !item.openedAt);

  // A fetch that succeeds shows that the server is reachable again.
  useEffect(() => recordOpened(), [recordOpened, query.dataUpdatedAt]);

  useEffect(() => {
    if (messages && !nextItem) loadMore();
  }, [messages, nextItem, links, loadMore]);

  return {
    query,
    items,
    nextItem,
    isFinished: query.data !== undefined && !nextItem && !query.hasNextPage,
    openedCount: openedCount + newlyOpenedItems.length,
    sendableCount,
    hasRecordingFailed,
    loadMore,
    openItem,
    skipItem: (item) => saveSkipped(item.invoice.id),
    recordOpened,
  };
}
