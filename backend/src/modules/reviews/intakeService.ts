import { randomUUID } from 'node:crypto';

import type { WriteContext } from '../../db/contexts.ts';
import { insertReviewItems, type ReviewItemRecord } from './repository.ts';

export type NewReviewItem = Pick<ReviewItemRecord, 'memberId' | 'reason' | 'change'>;

/** The caller has checked that every id in each payload belongs to the business. */
export async function createReviewItems(
  context: WriteContext,
  items: readonly NewReviewItem[],
): Promise<void> {
  await insertReviewItems(
    context,
    items.map((item) => ({
      ...item,
      id: randomUUID(),
      businessId: context.businessId,
      customerId: item.change.payload.customerId,
      createdAt: context.now,
    })),
  );
}
