import { requireRow, updateSyncedRows } from '../../db/businessRows.ts';
import type { MemberWriteContext, WriteContext } from '../../db/contexts.ts';
import { alerts } from '../../db/schema/index.ts';
import type { Payload } from '../../domain/payloads.ts';
import type { Product } from '../../domain/rows.ts';
import { enqueuePush } from '../../jobs/push.ts';
import type { ItemOutcome } from '../outbox/outcomes.ts';
import { formatLowStockPush } from './alertText.ts';
import { insertLowStockAlert } from './repository.ts';

/** Does nothing if the product already has an alert today. */
export async function raiseLowStockAlert(context: WriteContext, product: Product): Promise<void> {
  if (!(await insertLowStockAlert(context, product.id))) return;
  await enqueuePush(context, ['owner', 'manager'], (language) =>
    formatLowStockPush(product, language),
  );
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
