import { useEffect } from 'react';

import { useCustomerMessage, type QueryState } from '../../../hooks';
import {
  useBillMessageActions,
  useBillMessages,
  useInvoiceLinks,
  type InvoiceLink,
} from '../../../hooks/queries/invoiceSharing';
import { buildBillMessage, buildBroadcastMessage } from '../../../i18n/customerMessages';

export type SendStatus = 'pending' | 'opened' | 'skipped' | 'noPhone' | 'usesPage';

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
  /** The customers who are left out of the queue, because they have opened their own page. */
  pageUserCount: number;
  /** Opened on this phone, but the request that records it failed. */
  hasRecordingFailed: boolean;
  loadMore: () => void;
  openItem: (item: QueueItem) => Promise<void>;
  skipItem: (item: QueueItem) => Promise<void>;
  shareBroadcast: () => Promise<void>;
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

  function getStatus({ invoice, openedAt, pageOpenedDate }: InvoiceLink): SendStatus {
    if (invoice.customerPhone === null) return 'noPhone';
    const status = localStatuses.get(invoice.id) ?? 'pending';
    if (openedAt || status === 'opened' || status === 'recorded') return 'opened';
    return pageOpenedDate ? 'usesPage' : status;
  }

  async function openItem(item: QueueItem): Promise<void> {
    const { id, customerPhone: phone, language } = item.invoice;
    await openMessage({ phone, language }, (context) => buildBillMessage(context, item));
    await saveOpened(id);
  }

  const items = messages ? links.map((link) => ({ ...link, status: getStatus(link) })) : [];
  const nextItem = items.find((item) => item.status === 'pending');
  const { openedCount = 0, sendableCount = 0, pageUserCount = 0 } = query.data?.pages[0] ?? {};
  const newlyOpenedItems = items.filter((item) => item.status === 'opened' && !item.openedAt);
  const omittedCount =
    pageUserCount - newlyOpenedItems.filter((item) => item.pageOpenedDate).length;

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
    sendableCount: sendableCount - omittedCount,
    pageUserCount: omittedCount,
    hasRecordingFailed,
    loadMore,
    openItem,
    skipItem: (item) => saveSkipped(item.invoice.id),
    shareBroadcast: () =>
      openMessage({ phone: null, language: null }, (context) =>
        buildBroadcastMessage(context, month),
      ),
    recordOpened,
  };
}
