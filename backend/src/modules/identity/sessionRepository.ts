import { and, desc, eq, gt, lt, or, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database.ts';
import { sessions } from '../../db/schema/accounts.ts';

type SessionRecord = typeof sessions.$inferSelect;

export async function insertSession(
  database: Queryable,
  session: typeof sessions.$inferInsert,
): Promise<void> {
  await database.insert(sessions).values(session);
}

/** The most recently used first. */
export function listUnexpiredSessions(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<SessionRecord[]> {
  return database
    .select()
    .from(sessions)
    .where(and(eq(sessions.userId, userId), gt(sessions.expiresAt, now)))
    .orderBy(desc(sessions.expiresAt), sessions.id);
}

/** A code proves as much as a new sign-in would, so it also clears `revokedBusinessIds`. */
export async function recordCodeEntry(
  database: Queryable,
  sessionId: string,
  now: Date,
): Promise<void> {
  await database
    .update(sessions)
    .set({ codeEnteredAt: now, revokedBusinessIds: [] })
    .where(eq(sessions.id, sessionId));
}

export async function revokeBusinessAccess(
  database: Queryable,
  userId: string,
  businessId: string,
): Promise<void> {
  await database
    .update(sessions)
    .set({
      revokedBusinessIds: sql`array_append(${sessions.revokedBusinessIds}, ${businessId}::uuid)`,
    })
    .where(eq(sessions.userId, userId));
}

export async function deleteUserSession(
  database: Queryable,
  userId: string,
  sessionId: string,
): Promise<void> {
  await database
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), eq(sessions.id, sessionId)));
}

function hasRefreshToken(tokenHash: string): SQL | undefined {
  return or(
    eq(sessions.refreshTokenHash, tokenHash),
    eq(sessions.previousRefreshTokenHash, tokenHash),
  );
}

/** Returns the id of the unexpired session that holds `previousRefreshTokenHash`, if any. */
export async function rotateRefreshToken(
  database: Queryable,
  rotation: { previousRefreshTokenHash: string; refreshTokenHash: string; expiresAt: Date },
  now: Date,
): Promise<string | undefined> {
  const [session] = await database
    .update(sessions)
    .set(rotation)
    .where(and(hasRefreshToken(rotation.previousRefreshTokenHash), gt(sessions.expiresAt, now)))
    .returning({ id: sessions.id });
  return session?.id;
}

export async function deleteSession(database: Queryable, refreshTokenHash: string): Promise<void> {
  await database.delete(sessions).where(hasRefreshToken(refreshTokenHash));
}

export async function deleteExpiredSessions(database: Queryable, now: Date): Promise<void> {
  await database.delete(sessions).where(lt(sessions.expiresAt, now));
}
