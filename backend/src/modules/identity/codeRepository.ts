import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database.ts';
import { rateLimits, signInCodes } from '../../db/schema/accounts.ts';

type SignInCode = typeof signInCodes.$inferSelect;

export async function replaceCode(database: Queryable, code: SignInCode): Promise<void> {
  await database
    .insert(signInCodes)
    .values(code)
    .onConflictDoUpdate({ target: signInCodes.phone, set: code });
}

/** One statement checks and counts, so parallel guesses cannot exceed `maxAttempts`. */
export async function claimAttempt(
  database: Queryable,
  phone: string,
  maxAttempts: number,
  now: Date,
): Promise<SignInCode | undefined> {
  const [code] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.phone, phone),
        gt(signInCodes.expiresAt, now),
        lt(signInCodes.attemptCount, maxAttempts),
      ),
    )
    .returning();
  return code;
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
  { phone, codeHash }: SignInCode,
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
