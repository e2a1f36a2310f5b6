import { and, desc, eq } from 'drizzle-orm';

import type { ReadContext, WriteContext } from '../../../db/contexts.ts';
import { accountClosures } from '../../../db/schema/index.ts';
import type { ClosureResult } from './schemas.ts';

export type ClosureRecord = typeof accountClosures.$inferSelect;

/** Not filtered by business, so that the caller can refuse an id that another business uses. */
export async function findClosure(
  { transaction }: ReadContext,
  id: string,
): Promise<ClosureRecord | undefined> {
  const [closure] = await transaction
    .select()
    .from(accountClosures)
    .where(eq(accountClosures.id, id));
  return closure;
}

export async function findLastClosure(
  { transaction, businessId }: ReadContext,
  customerId: string,
): Promise<ClosureRecord | undefined> {
  const [closure] = await transaction
    .select()
    .from(accountClosures)
    .where(
      and(eq(accountClosures.businessId, businessId), eq(accountClosures.customerId, customerId)),
    )
    .orderBy(desc(accountClosures.createdAt))
    .limit(1);
  return closure;
}

export async function insertClosure(
  { transaction, businessId, now }: WriteContext,
  closure: ClosureResult & { id: string; customerId: string },
): Promise<void> {
  await transaction.insert(accountClosures).values({ ...closure, businessId, createdAt: now });
}
