import { and, eq } from 'drizzle-orm';
import type {
  MemberRecord,
  MemberWriteContext,
  ReadContext,
  WriteContext,
} from '../../db/contexts.ts';
import { members, outboxResults, recoveryItems } from '../../db/schema/index.ts';
import type { OutboxResult } from './outboxSchemas.ts';

type RecoveryRecord = typeof recoveryItems.$inferSelect;
type NewRecoveryItem = Omit<RecoveryRecord, 'id' | 'businessId' | 'memberId'>;
export type RecoveryItem = RecoveryRecord & { member: MemberRecord };

export async function listHeldItems({
  transaction,
  businessId,
}: ReadContext): Promise<RecoveryItem[]> {
  const rows = await transaction
    .select({ record: recoveryItems, member: members })
    .from(recoveryItems)
    .innerJoin(members, eq(members.id, recoveryItems.memberId))
    .where(eq(recoveryItems.businessId, businessId))
    .orderBy(recoveryItems.version, recoveryItems.id);
  return rows.map(({ record, member }) => ({ ...record, member }));
}

export function countHeldItems({ transaction, businessId }: ReadContext): Promise<number> {
  return transaction.$count(recoveryItems, eq(recoveryItems.businessId, businessId));
}

export async function insertHeldItem(
  { transaction, businessId, member }: MemberWriteContext,
  item: NewRecoveryItem,
): Promise<void> {
  await transaction.insert(recoveryItems).values({ ...item, businessId, memberId: member.id });
}

/** Also replaces the item's stored `held` result. */
export async function releaseHeldItem(
  { transaction, businessId }: WriteContext,
  id: number,
  { clientId, status, error }: OutboxResult,
): Promise<void> {
  await transaction.delete(recoveryItems).where(eq(recoveryItems.id, id));
  await transaction
    .update(outboxResults)
    .set({ status, error })
    .where(and(eq(outboxResults.clientId, clientId), eq(outboxResults.businessId, businessId)));
}
