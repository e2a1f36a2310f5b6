import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database.ts';
import { rateLimits, signInCodes } from '../../db/schema/accounts.ts';

type SignInCode = typeof signInCodes.$inferSelect;

export async function replaceCode(database: Queryable, code: SignInCode): Promise<void> {
  await database
    .insert(signInCodes)
    .values(code)
    .onConflictDoUpdate({ target: [signInCodes.phone, signInCodes.clientNetwork], set: code });
}

/**
 * Counts one attempt against each of the phone's codes that still allows one, and returns those.
 * One statement checks and counts, so parallel guesses cannot exceed `maxAttempts`.
 */
export function claimAttempt(
  database: Queryable,
  { phone, clientNetwork }: Pick<SignInCode, 'phone' | 'clientNetwork'>,
  maxAttempts: number,
  now: Date,
): Promise<Pick<SignInCode, 'clientNetwork' | 'codeHash' | 'attemptCount'>[]> {
  const { attemptCount, foreignAttemptCount } = signInCodes;
  const isRequester = sql`(${eq(signInCodes.clientNetwork, clientNetwork)})`;
  const callerAttemptCount = sql<number>`case when ${isRequester} then ${attemptCount} else ${foreignAttemptCount} end`;
  return database
    .update(signInCodes)
    .set({
      attemptCount: sql`${attemptCount} + ${isRequester}::int`,
      foreignAttemptCount: sql`${foreignAttemptCount} + (not ${isRequester})::int`,
    })
    .where(
      and(
        eq(signInCodes.phone, phone),
        gt(signInCodes.expiresAt, now),
        lt(callerAttemptCount, maxAttempts),
      ),
    )
    .returning({
      clientNetwork: signInCodes.clientNetwork,
      codeHash: signInCodes.codeHash,
      attemptCount: callerAttemptCount,
    });
}

export async function hasUnexpiredCode(
  database: Queryable,
  phone: string,
  now: Date,
): Promise<boolean> {
  const isUnexpired = and(eq(signInCodes.phone, phone), gt(signInCodes.expiresAt, now));
  return (await database.$count(signInCodes, isUnexpired)) > 0;
}

/** Returns false if a concurrent request has already used or replaced the code. */
export async function deleteCode(
  database: Queryable,
  phone: string,
  codeHash: string,
): Promise<boolean> {
  const { rowCount } = await database
    .delete(signInCodes)
    .where(and(eq(signInCodes.phone, phone), eq(signInCodes.codeHash, codeHash)));
  return rowCount === 1;
}

export async function deleteExpiredCodes(database: Queryable, now: Date): Promise<void> {
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
}

export async function deleteExpiredRateLimits(database: Queryable, now: Date): Promise<void> {
  await database.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}
