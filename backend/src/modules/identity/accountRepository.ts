import { and, eq, type SQL } from 'drizzle-orm';
import type { MemberRecord } from '../../db/contexts.ts';
import type { Queryable, Transaction } from '../../db/database.ts';
import { getOnlyRow } from '../../db/businessRows.ts';
import { businesses, deletedUsers, members, users } from '../../db/schema/accounts.ts';
import type { Language } from '../../domain/enums.ts';
import type { BusinessRecord } from './businessRepository.ts';

export interface Membership {
  member: MemberRecord;
  business: BusinessRecord;
}

export async function findUserId(database: Queryable, phone: string): Promise<string | undefined> {
  const [user] = await database.select({ id: users.id }).from(users).where(eq(users.phone, phone));
  return user?.id;
}

/** Returns the user's id. */
export async function findOrCreateUser(database: Queryable, phone: string): Promise<string> {
  const rows = await database
    .insert(users)
    .values({ phone })
    // DO NOTHING would return no row for an existing user.
    .onConflictDoUpdate({ target: users.phone, set: { phone } })
    .returning({ id: users.id });
  return getOnlyRow(rows).id;
}

export async function setUserLanguage(
  database: Queryable,
  userId: string,
  language: Language,
): Promise<void> {
  await database.update(users).set({ language }).where(eq(users.id, userId));
}

export async function setUserPhone(
  database: Queryable,
  userId: string,
  phone: string,
): Promise<void> {
  await database.update(users).set({ phone }).where(eq(users.id, userId));
}

export async function deleteUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction.delete(users).where(eq(users.id, userId));
  await transaction.insert(deletedUsers).values({ id: userId }).onConflictDoNothing();
}

export async function isUserDeleted(database: Queryable, userId: string): Promise<boolean> {
  return (await database.$count(deletedUsers, eq(deletedUsers.id, userId))) > 0;
}

function selectMemberships(database: Queryable, condition: SQL | undefined): Promise<Membership[]> {
  return database
    .select({ member: members, business: businesses })
    .from(members)
    .innerJoin(businesses, eq(businesses.id, members.businessId))
    .where(condition)
    .orderBy(businesses.name);
}

/** The user's active and removed memberships. */
export function listMemberships(database: Queryable, userId: string): Promise<Membership[]> {
  return selectMemberships(database, eq(members.userId, userId));
}

/** Includes the expired ones. */
export function listInvitations(database: Queryable, phone: string): Promise<Membership[]> {
  return selectMemberships(database, and(eq(members.phone, phone), eq(members.status, 'invited')));
}
