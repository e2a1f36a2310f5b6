import { createHash, randomBytes, randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import type { Queryable } from '../../db/database.ts';
import type { Dependencies } from '../../runtime/dependencies.ts';
import { HttpError } from '../../domain/httpError.ts';
import type { TokenPair } from './authSchemas.ts';
import {
  deleteSession,
  insertSession,
  prepareIdentityQuery,
  rotateRefreshToken,
  type Identity,
} from './sessionRepository.ts';
import { computeHmac, signAccessToken } from './tokens.ts';

/** Counted from the last refresh, so only an unused phone has to sign in again. */
const SESSION_LIFETIME_DAYS = 90;

function hashRefreshToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('base64url');
}

function getSessionExpiry(now: Date): Date {
  return dayjs(now).add(SESSION_LIFETIME_DAYS, 'day').toDate();
}

export async function startSession(
  dependencies: Dependencies,
  transaction: Queryable,
  userId: string,
): Promise<TokenPair> {
  const id = randomUUID();
  const refreshToken = randomBytes(32).toString('base64url');
  await insertSession(transaction, {
    id,
    userId,
    refreshTokenHash: hashRefreshToken(refreshToken),
    expiresAt: getSessionExpiry(dependencies.clock.getNow()),
  });
  return { accessToken: await signAccessToken(dependencies, id), refreshToken };
}

/**
 * A token stays valid until its successor is used. The successor is derived from it, so a retried
 * or duplicated request returns the same successor and cannot invalidate the one the phone stored.
 */
export async function refreshSession(
  dependencies: Dependencies,
  presentedToken: string,
): Promise<TokenPair> {
  const { config, database, clock } = dependencies;
  const now = clock.getNow();
  const refreshToken = computeHmac(config, 'refreshToken', presentedToken);
  const rotation = {
    previousRefreshTokenHash: hashRefreshToken(presentedToken),
    refreshTokenHash: hashRefreshToken(refreshToken),
    expiresAt: getSessionExpiry(now),
  };
  const sessionId = await rotateRefreshToken(database, rotation, now);
  if (!sessionId)
    throw new HttpError(401, 'UNAUTHENTICATED', 'refresh token is invalid or expired');
  return { accessToken: await signAccessToken(dependencies, sessionId), refreshToken };
}

export async function endSession({ database }: Dependencies, refreshToken: string): Promise<void> {
  await deleteSession(database, hashRefreshToken(refreshToken));
}

/** The loader runs on every request, so sign-out, removal and changed flags take effect at once. */
export function createIdentityLoader({
  database,
}: Dependencies): (sessionId: string, memberId?: string) => Promise<Identity> {
  const findIdentity = prepareIdentityQuery(database);
  return async (sessionId, memberId) => {
    const identity = await findIdentity(sessionId, memberId ?? null);
    if (!identity) throw new HttpError(401, 'UNAUTHENTICATED', 'session has ended');
    return identity;
  };
}
