import { and, desc, eq, gt, lt, or, sql, type SQL } from 'drizzle-orm';
import type { MemberRecord } from '../../db/contexts.ts';
import type { Queryable } from '../../db/database.ts';
import { hasMonthlyRates } from '../../db/monthlyRates.ts';
import { businesses, members, sessions, users } from '../../db/schema/accounts.ts';
import type {
  AuthenticatedUser,
  BusinessSyncState,
  SessionState,
} from '../../http/requestContext.ts';

type SessionRecord = typeof sessions.$inferSelect;

export interface Identity {
  sessionId: string;
  session: SessionState;
  user: AuthenticatedUser;
  member: MemberRecord | null;
  business: BusinessSyncState | null;
}

/** With a null `memberId`, the member is the active one, or else the most recently removed one. */
export type IdentityQuery = (
  sessionId: string,
  memberId: string | null,
) => Promise<Identity | undefined>;

/** Every request runs this query, so it is built once and planned once per connection. */
export function prepareIdentityQuery(database: Queryable): IdentityQuery {
  const isRequestedMember = sql`${members.id} = coalesce(${sql.placeholder('memberId')}, ${members.id})`;
  // A removed membership stays visible, so that its phone can still send what it had queued.
  const isVisibleMember = or(
    eq(members.status, 'removed'),
    sql`${members.businessId} <> all(${sessions.revokedBusinessIds})`,
  );
  const statement = database
    .select({
      sessionId: sessions.id,
      session: {
        revokedBusinessIds: sessions.revokedBusinessIds,
        codeEnteredAt: sessions.codeEnteredAt,
      },
      user: { id: users.id, phone: users.phone, language: users.language },
      member: members,
      business: {
        syncVersion: businesses.syncVersion,
        nonMarkVersion: businesses.nonMarkVersion,
        syncEpoch: businesses.syncEpoch,
        restoreVersion: businesses.restoreVersion,
        restoredAt: businesses.restoredAt,
        isTeamConfirmed: businesses.isTeamConfirmed,
        generatedThroughDate: businesses.generatedThroughDate,
        dormantSinceDate: businesses.dormantSinceDate,
        hasMonthlyRates: hasMonthlyRates(sql`${businesses.id}`).mapWith(Boolean),
      },
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(members, and(eq(members.userId, users.id), isRequestedMember, isVisibleMember))
    .leftJoin(businesses, eq(businesses.id, members.businessId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .orderBy(sql`${members.removedAt} desc nulls first`)
    .prepare('find_identity');

  return async (sessionId, memberId) => (await statement.execute({ sessionId, memberId }))[0];
}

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
