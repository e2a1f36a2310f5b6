import { and, eq, gt, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type {
  MemberRecord,
  MemberWriteContext,
  ReadContext,
  WriteContext,
} from '../../db/contexts.ts';
import { members, outboxResults, recoveryItems } from '../../db/schema/index.ts';
import type { OutboxResult } from './outboxSchemas.ts';

type RecoveryRecord = typeof recoveryItems.$inferSelect;
export type NewRecoveryItem = Omit<RecoveryRecord, 'id' | 'businessId' | 'memberId'>;
export type RecoveryItem = RecoveryRecord & { member: MemberRecord };

const isHeld = isNotNull(recoveryItems.errorCode);

async function selectItems(
  { transaction, businessId }: ReadContext,
  condition: SQL | undefined,
): Promise<RecoveryItem[]> {
  const rows = await transaction
    .select({ record: recoveryItems, member: members })
    .from(recoveryItems)
    .innerJoin(members, eq(members.id, recoveryItems.memberId))
    .where(and(eq(recoveryItems.businessId, businessId), condition))
    .orderBy(recoveryItems.version, recoveryItems.id);
  return rows.map(({ record, member }) => ({ ...record, member }));
}

export function listHeldItems(context: ReadContext): Promise<RecoveryItem[]> {
  return selectItems(context, isHeld);
}

export function countHeldItems({ transaction, businessId }: ReadContext): Promise<number> {
  return transaction.$count(recoveryItems, and(eq(recoveryItems.businessId, businessId), isHeld));
}

/** The applied edits with `editKey` that the server first accepted after `version`. */
export function listNewerEdits(
  context: ReadContext,
  editKey: string,
  version: number,
): Promise<RecoveryItem[]> {
  return selectItems(
    context,
    and(
      eq(recoveryItems.editKey, editKey),
      gt(recoveryItems.version, version),
      isNull(recoveryItems.errorCode),
    ),
  );
}

export async function insertRecoveryItem(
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
  const isItem = eq(recoveryItems.id, id);
  if (status === 'applied')
    await transaction.update(recoveryItems).set({ errorCode: null }).where(isItem);
  else await transaction.delete(recoveryItems).where(isItem);
  await transaction
    .update(outboxResults)
    .set({ status, error })
    .where(and(eq(outboxResults.clientId, clientId), eq(outboxResults.businessId, businessId)));
}
