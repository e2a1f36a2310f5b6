import { and, eq, ne, sql } from 'drizzle-orm';
import { isAnyOf } from '../../db/bulk.ts';
import type { MemberRecord, ReadContext, WriteContext } from '../../db/contexts.ts';
import type { Queryable } from '../../db/database.ts';
import { getOnlyRow } from '../../db/businessRows.ts';
import { members, users } from '../../db/schema/accounts.ts';
import { ROLES, type Language, type MemberRole } from '../../domain/enums.ts';

export async function findMember(
  { transaction, businessId }: ReadContext,
  memberId: string,
): Promise<MemberRecord | undefined> {
  const [member] = await transaction
    .select()
    .from(members)
    .where(and(eq(members.businessId, businessId), eq(members.id, memberId)));
  return member;
}

/** Invited and active members, the owner first. */
export function listCurrentMembers({
  transaction,
  businessId,
}: ReadContext): Promise<MemberRecord[]> {
  return transaction
    .select()
    .from(members)
    .where(and(eq(members.businessId, businessId), ne(members.status, 'removed')))
    .orderBy(
      sql`array_position(${sql.param(ROLES)}::text[], ${members.role})`,
      members.name,
      members.phone,
    );
}

export function listMembersByPhone(
  { transaction, businessId }: ReadContext,
  phone: string,
): Promise<MemberRecord[]> {
  return transaction
    .select()
    .from(members)
    .where(and(eq(members.businessId, businessId), eq(members.phone, phone)));
}

export async function findInvitingBusinessId(
  database: Queryable,
  memberId: string,
  phone: string,
): Promise<string | undefined> {
  const [member] = await database
    .select({ businessId: members.businessId })
    .from(members)
    .where(and(eq(members.id, memberId), eq(members.phone, phone)));
  return member?.businessId;
}

export function groupMemberIdsByLanguage(
  { transaction, businessId }: ReadContext,
  roles: readonly MemberRole[],
): Promise<{ language: Language; memberIds: string[] }[]> {
  return transaction
    .select({ language: users.language, memberIds: sql<string[]>`array_agg(${members.id})` })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(
      and(
        eq(members.businessId, businessId),
        eq(members.status, 'active'),
        isAnyOf(members.role, roles),
      ),
    )
    .groupBy(users.language);
}

export async function insertMember(
  { transaction, businessId, syncVersion }: WriteContext,
  member: Omit<typeof members.$inferInsert, 'businessId' | 'syncVersion'>,
): Promise<MemberRecord> {
  return getOnlyRow(
    await transaction
      .insert(members)
      .values({ ...member, businessId, syncVersion })
      .returning(),
  );
}

export async function updateMember(
  { transaction, businessId, syncVersion }: WriteContext,
  memberId: string,
  changes: Partial<MemberRecord>,
): Promise<MemberRecord> {
  const rows = await transaction
    .update(members)
    .set({ ...changes, syncVersion })
    .where(and(eq(members.businessId, businessId), eq(members.id, memberId)))
    .returning();
  return getOnlyRow(rows);
}

/** `lastSyncedAt` is not a synced column, so this needs neither the business's lock nor a version. */
export async function setLastSyncedAt(
  database: Queryable,
  memberId: string,
  lastSyncedAt: Date,
): Promise<void> {
  await database.update(members).set({ lastSyncedAt }).where(eq(members.id, memberId));
}
