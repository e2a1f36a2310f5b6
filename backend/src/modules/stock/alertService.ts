import { requireRow, updateSyncedRows } from '../../db/businessRows.ts';
import type { MemberWriteContext, WriteContext } from '../../db/contexts.ts';
import { alerts } from '../../db/schema/index.ts';
import type { Payload } from '../../domain/payloads.ts';
import type { Product } from '../../domain/rows.ts';
import { isLowStock } from '../../domain/stockLevels.ts';
import { enqueuePush } from '../../jobs/push.ts';
import type { ItemOutcome } from '../outbox/outcomes.ts';
import { formatLowStockPush } from './alertText.ts';
import { insertLowStockAlerts } from './repository.ts';

/** Raises an alert, and queues its push, for each low product that has none today. */
export async function raiseLowStockAlerts(
  context: WriteContext,
  products: readonly Product[],
): Promise<void> {
  const lowProductIds = products.filter(isLowStock).map((product) => product.id);
  const alertedIds = await insertLowStockAlerts(context, lowProductIds);
  for (const product of products.filter(({ id }) => alertedIds.includes(id))) {
    await enqueuePush(context, ['owner', 'manager'], (language) =>
      formatLowStockPush(product, language),
    );
  }
}

export async function markAlertRead(
  context: MemberWriteContext,
  { id }: Payload<'alert'>,
): Promise<ItemOutcome> {
  const alert = await requireRow(context, alerts, id);
  const readBy = [...new Set([...alert.readBy, context.member.id])];
  await updateSyncedRows(context, alerts, [{ id, readBy }]);
  return 'applied';
}
