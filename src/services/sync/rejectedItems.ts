import {
  deleteOutboxItems,
  insertOutboxItems,
  isRetryable,
  isSentForReview,
  listEffects,
  listOutboxItems,
  type OutboxItem,
} from '../../db/outbox';
import { retainOutboxItems } from '../../db/retainedItems';
import type { ServiceContext } from '../serviceContext';

type RetryContext = Pick<ServiceContext, 'transaction' | 'now' | 'createUuid'>;

/** Uses a new `clientId` if the server would answer a repeated one with its stored rejection. */
async function requeueItem(
  { transaction, now, createUuid }: RetryContext,
  item: OutboxItem,
): Promise<void> {
  const effects = await listEffects(transaction, [item.clientId]);
  await deleteOutboxItems(transaction, [item.clientId]);
  const clientId = isRetryable(item) ? item.clientId : createUuid();
  await insertOutboxItems(transaction, [{ ...item, clientId, effects, createdAt: now }]);
}

export async function retryRejectedItem(context: ServiceContext, clientId: string): Promise<void> {
  const rejectedItems = await listOutboxItems(context.transaction, 'rejected');
  const item = rejectedItems.find((rejectedItem) => rejectedItem.clientId === clientId);
  if (item) await requeueItem(context, item);
}

/** Keeps their order, and leaves out those that are with the owner. */
export async function retryAllRejectedItems(context: RetryContext): Promise<void> {
  for (const item of await listOutboxItems(context.transaction, 'rejected')) {
    if (!isSentForReview(item)) await requeueItem(context, item);
  }
}

/** An item that is with the owner is retained, since a restore could lose its review. */
export async function discardRejectedItems(
  { transaction }: ServiceContext,
  clientIds: readonly string[],
): Promise<void> {
  const rejectedItems = await listOutboxItems(transaction, 'rejected');
  const items = rejectedItems.filter((item) => clientIds.includes(item.clientId));
  await retainOutboxItems(transaction, items.filter(isSentForReview));
  await deleteOutboxItems(
    transaction,
    items.filter((item) => !isSentForReview(item)).map((item) => item.clientId),
  );
}
