import { planDayChange, type DayChange } from '@domain/dayChanges';
import { getDayItemId, type DayItemKey } from '@domain/dayItems';

import { listCustomerDays } from '../db/queries/customerDays';
import { enqueueDeliveries } from './deliveryChanges';
import { enqueueWrite, type ServiceContext } from './serviceContext';

/** Reads the item again, because the one on screen can be a tap behind. */
export async function changeDayItem(
  context: ServiceContext,
  { key, change }: { key: DayItemKey; change: DayChange },
): Promise<void> {
  const [day] = await listCustomerDays(context.transaction, key.date, [key.customerId]);
  const item = day?.items.find((candidate) => getDayItemId(candidate) === getDayItemId(key));
  // The previous tap may have cancelled the item's only order.
  if (!item) return;
  const lines = item.lines.map(({ line }) => line);
  for (const { entity, payload } of planDayChange(item, change, context)) {
    if (entity === 'pause') await enqueueWrite(context, entity, payload);
    else await enqueueDeliveries(context, [payload], lines);
  }
}
