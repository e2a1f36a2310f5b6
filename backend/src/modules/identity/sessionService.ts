import { createHash, randomBytes, randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { runMemberRead } from '../../db/transactions.ts';
import type {
  MemberRequestContext,
  PublicRequestContext,
  UserRequestContext,
} from '../../http/requestContext.ts';
import type { Dependencies } from '../../runtime/dependencies.ts';
import { HttpError } from '../../domain/httpError.ts';
import { findOrCreateUser } from './accountRepository.ts';
import type { SessionList, SignInInput, TokenPair } from './authSchemas.ts';
import { consumeCode } from './codeService.ts';
import { findIdentity, type Identity } from './identityRepository.ts';
import { getCurrentMember } from './scopeService.ts';
import {
  deleteSession,
  deleteUserSession,
  insertSession,
  listUnexpiredSessions,
  recordCodeEntry,
  rotateRefreshToken,
} from './sessionRepository.ts';
import { computeHmac, RECENT_CODE_PERIOD_MS, signAccessToken } from './tokens.ts';

/** Counted from the last refresh, so only an unused phone has to sign in again. */
const SESSION_LIFETIME_DAYS = 90;

function hashRefreshToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('base64url');
}

function getSessionExpiry(now: Date): Date {
  return dayjs(now).add(SESSION_LIFETIME_DAYS, 'day').toDate();
}

export async function signIn(
  request: PublicRequestContext,
  { phone, code, deviceName }: SignInInput,
): Promise<TokenPair> {
  await consumeCode(request, phone, code);
  const { database, clock } = request;
  const now = clock.getNow();
  const id = randomUUID();
  const refreshToken = randomBytes(32).toString('base64url');
  await insertSession(database, {
    id,
    userId: await findOrCreateUser(database, phone),
    refreshTokenHash: hashRefreshToken(refreshToken),
    expiresAt: getSessionExpiry(now),
    deviceName,
    signedInAt: now,
    codeEnteredAt: now,
  });
  return { accessToken: signAccessToken(request, id), refreshToken };
}

export async function confirmCode(request: UserRequestContext, code: string): Promise<void> {
  await consumeCode(request, request.user.phone, code);
  await recordCodeEntry(request.database, request.sessionId, request.clock.getNow());
}

/** Guards the actions that someone who finds a signed-in phone must not be able to take. */
export function requireRecentCode({ session, clock }: UserRequestContext): void {
  const elapsedMs = clock.getNow().getTime() - (session.codeEnteredAt?.getTime() ?? 0);
  if (elapsedMs < RECENT_CODE_PERIOD_MS) return;
  throw new HttpError(
    403,
    'RECENT_CODE_REQUIRED',
    `no code was entered in this session in the last ${RECENT_CODE_PERIOD_MS / 1000} s`,
  );
}

export async function listSessions(
  { database, clock, sessionId }: UserRequestContext,
  userId: string,
): Promise<SessionList> {
  const sessions = await listUnexpiredSessions(database, userId, clock.getNow());
  const items = sessions.map(({ id, deviceName, signedInAt, expiresAt }) => ({
    id,
    deviceName,
    signedInAt: signedInAt?.toISOString() ?? null,
    lastUsedAt: dayjs(expiresAt).subtract(SESSION_LIFETIME_DAYS, 'day').toISOString(),
    isCurrent: id === sessionId,
  }));
  return { items };
}

/** Safe to repeat. Ignores a `sessionId` of another user. */
export function revokeSession(
  { database, user }: UserRequestContext,
  sessionId: string,
): Promise<void> {
  return deleteUserSession(database, user.id, sessionId);
}

export async function listMemberSessions(
  request: MemberRequestContext,
  memberId: string,
): Promise<SessionList> {
  const { userId } = await runMemberRead(request, (context) => getCurrentMember(context, memberId));
  return userId ? listSessions(request, userId) : { items: [] };
}

export async function revokeMemberSession(
  request: MemberRequestContext,
  memberId: string,
  sessionId: string,
): Promise<void> {
  const { userId } = await runMemberRead(request, (context) => getCurrentMember(context, memberId));
  if (userId) await deleteUserSession(request.database, userId, sessionId);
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
  return { accessToken: signAccessToken(dependencies, sessionId), refreshToken };
}

export async function endSession({ database }: Dependencies, refreshToken: string): Promise<void> {
  await deleteSession(database, hashRefreshToken(refreshToken));
}

/** Runs on every request, so sign-out, removal and changed flags take effect at once. */
export async function loadIdentity(
  { database }: Dependencies,
  sessionId: string,
  memberId?: string,
): Promise<Identity> {
  const identity = await findIdentity(database, sessionId, memberId ?? null);
  if (!identity) throw new HttpError(401, 'UNAUTHENTICATED', 'session has ended');
  return identity;
}
