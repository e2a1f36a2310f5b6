import { and, eq } from 'drizzle-orm';
import { v5 as createUuidV5 } from 'uuid';
import { isAnyOf } from '../../db/bulk.ts';
import type { WriteContext } from '../../db/contexts.ts';
import { reviewItems } from '../../db/schema/index.ts';
import type { Delivery, DeliveryPayload } from '../../domain/delivery.ts';
import { listDisputes, type Mark } from '../../domain/markRanking.ts';
import { createReviewItems } from './reviewIntake.ts';

function toPayload(
  { id, subscriptionId, customerId, date }: Delivery,
  mark: Mark,
): DeliveryPayload {
  const { productId, shift, expectedQty, extraQty, skipReason, markSource, markedAt } = mark;
  const status = mark.status === 'skipped' ? 'skipped' : 'delivered';
  return {
    customerId,
    date,
    markId: mark.id,
    markSource,
    markedAt,
    lines: [
      {
        id,
        subscriptionId,
        productId,
        shift,
        status,
        expectedQty,
        extraQty,
        skipReason,
        returnedCount: mark.returnedCount,
      },
    ],
  };
}

export type DisputeItem = Pick<
  typeof reviewItems.$inferSelect,
  'id' | 'customerId' | 'memberId' | 'clientId' | 'deliveryId' | 'reason' | 'change'
>;

/** The id follows from the dispute, so one that was decided is never raised again. */
function listDisputeItems(line: Delivery, clientId: string | null = null): DisputeItem[] {
  return listDisputes(line).flatMap(({ reason, mark }) =>
    mark.markedBy === null
      ? []
      : {
          id: createUuidV5(`${reason}:${mark.id}`, line.id),
          customerId: line.customerId,
          memberId: mark.markedBy,
          clientId: reason === 'DELIVERY_STOPPED' ? clientId : null,
          deliveryId: line.id,
          reason,
          change: { entity: 'delivery', payload: toPayload(line, mark) },
        },
  );
}

function subtractItems(
  items: readonly DisputeItem[],
  others: readonly DisputeItem[],
): DisputeItem[] {
  const otherIds = new Set(others.map((item) => item.id));
  return items.filter((item) => !otherIds.has(item.id));
}

/** The disputes of `line` that `previous` does not have. */
export function listNewDisputes(previous: Delivery, line: Delivery): DisputeItem[] {
  return subtractItems(listDisputeItems(line), listDisputeItems(previous));
}

/** Keeps Needs review equal to the lines' disputes. Runs no statement unless they changed. */
export async function saveDisputes(
  context: WriteContext,
  updates: readonly { stored: Delivery | undefined; line: Delivery; clientId?: string }[],
): Promise<void> {
  const previousItems = updates.flatMap(({ stored }) => (stored ? listDisputeItems(stored) : []));
  const items = updates.flatMap(({ line, clientId }) => listDisputeItems(line, clientId));
  await createReviewItems(context, subtractItems(items, previousItems));

  const settledIds = subtractItems(previousItems, items).map((item) => item.id);
  if (settledIds.length === 0) return;
  const { businessId, id, status } = reviewItems;
  await context.transaction
    .delete(reviewItems)
    .where(and(eq(businessId, context.businessId), isAnyOf(id, settledIds), eq(status, 'pending')));
}
