import { and, eq } from 'drizzle-orm';
import type { MemberRecord } from '../../db/contexts.ts';
import type { Queryable } from '../../db/database.ts';
import { getOnlyRow } from '../../db/businessRows.ts';
import { businesses, members, users } from '../../db/schema/accounts.ts';
import type { Language } from '../../domain/enums.ts';
import type { BusinessRecord } from './businessRepository.ts';
import type { Invitation } from './accountSchemas.ts';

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

export async function deleteUser(database: Queryable, userId: string): Promise<void> {
  await database.delete(users).where(eq(users.id, userId));
}

/** The user's active and removed memberships. */
export function listMemberships(
  database: Queryable,
  userId: string,
): Promise<{ member: MemberRecord; business: BusinessRecord }[]> {
  return database
    .select({ member: members, business: businesses })
    .from(members)
    .innerJoin(businesses, eq(businesses.id, members.businessId))
    .where(eq(members.userId, userId));
}

export function listInvitations(database: Queryable, phone: string): Promise<Invitation[]> {
  return database
    .select({ id: members.id, role: members.role, businessName: businesses.name })
    .from(members)
    .innerJoin(businesses, eq(businesses.id, members.businessId))
    .where(and(eq(members.phone, phone), eq(members.status, 'invited')))
    .orderBy(businesses.name);
}
