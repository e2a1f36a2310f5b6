import { deleteOutboxItems, listEffects, listOutboxItems } from '../../db/outbox';
import { enqueueChanges, type ServiceContext } from '../serviceContext';

/** Uses a new `clientId`, because the server answers a repeated one with its stored rejection. */
export async function retryRejectedItem(context: ServiceContext, clientId: string): Promise<void> {
  const { transaction } = context;
  const rejectedItems = await listOutboxItems(transaction, 'rejected');
  const item = rejectedItems.find((rejectedItem) => rejectedItem.clientId === clientId);
  if (!item) return;
  const effects = await listEffects(transaction, [clientId]);
  await deleteOutboxItems(transaction, [clientId]);
  await enqueueChanges(context, item.entity, [{ payload: item.payload, effects }]);
}

export function discardRejectedItems(
  { transaction }: ServiceContext,
  clientIds: readonly string[],
): Promise<void> {
  return deleteOutboxItems(transaction, clientIds);
}
