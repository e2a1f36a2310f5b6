import { and, eq, getTableColumns, isNull } from 'drizzle-orm';

import { isAnyOf } from '../../db/bulk.ts';
import type { MemberWriteContext, ReadContext, WriteContext } from '../../db/contexts.ts';
import { adjustments, deliveryAdjustments } from '../../db/schema/index.ts';
import type { Adjustment } from './adjustmentSchemas.ts';

export type DeliveryAdjustment = typeof deliveryAdjustments.$inferSelect &
  Pick<Adjustment, 'customerId' | 'amountPaise'>;

/** Not filtered by business, so that the caller can refuse an id that another business uses. */
export async function findAdjustment(
  { transaction }: ReadContext,
  id: string,
): Promise<typeof adjustments.$inferSelect | undefined> {
  const [adjustment] = await transaction.select().from(adjustments).where(eq(adjustments.id, id));
  return adjustment;
}

export async function insertAdjustment(
  { transaction, businessId, member, now }: MemberWriteContext,
  adjustment: Adjustment,
): Promise<void> {
  await transaction
    .insert(adjustments)
    .values({ ...adjustment, businessId, createdBy: member.id, createdAt: now });
}

export async function insertDeliveryAdjustment(
  { transaction, businessId }: WriteContext,
  row: Omit<typeof deliveryAdjustments.$inferInsert, 'businessId'>,
): Promise<void> {
  await transaction.insert(deliveryAdjustments).values({ ...row, businessId });
}

/** The adjustments of these deliveries that are not reversed, oldest first. */
export function findActiveAdjustments(
  { transaction, businessId }: ReadContext,
  deliveryIds: readonly string[],
): Promise<DeliveryAdjustment[]> {
  return transaction
    .select({
      ...getTableColumns(deliveryAdjustments),
      customerId: adjustments.customerId,
      amountPaise: adjustments.amountPaise,
    })
    .from(deliveryAdjustments)
    .innerJoin(adjustments, eq(adjustments.id, deliveryAdjustments.id))
    .where(
      and(
        eq(deliveryAdjustments.businessId, businessId),
        isAnyOf(deliveryAdjustments.deliveryId, deliveryIds),
        isNull(deliveryAdjustments.reversedAt),
      ),
    )
    .orderBy(adjustments.entryNo);
}

export async function markAdjustmentsReversed(
  { transaction, businessId, now }: WriteContext,
  ids: readonly string[],
): Promise<void> {
  await transaction
    .update(deliveryAdjustments)
    .set({ reversedAt: now })
    .where(
      and(eq(deliveryAdjustments.businessId, businessId), isAnyOf(deliveryAdjustments.id, ids)),
    );
}
