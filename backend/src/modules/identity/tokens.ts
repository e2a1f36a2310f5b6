import { createHmac, createSecretKey, type KeyObject } from 'node:crypto';
import jwt from 'jsonwebtoken';
import type { ServerConfig } from '../../platform/config.ts';
import type { Dependencies } from '../../runtime/dependencies.ts';
import { HttpError } from '../../domain/httpError.ts';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
/** How long an entered code authorizes the actions that need one. */
export const RECENT_CODE_PERIOD_MS = 10 * 60_000;
const ALGORITHM = 'HS256';

type TokenDependencies = Pick<Dependencies, 'config' | 'clock'>;

/** Importing a key takes as long as using it. Every secret is, or derives from, `AUTH_SECRET`. */
const keysBySecret = new Map<string, KeyObject>();

function getSecretKey(secret: string): KeyObject {
  const key = keysBySecret.get(secret) ?? createSecretKey(secret, 'utf8');
  keysBySecret.set(secret, key);
  return key;
}

/** `purpose` separates the uses of the one secret, so a value of one kind is useless as another. */
export function computeHmac(config: ServerConfig, purpose: string, value: string): string {
  return createHmac('sha256', getSecretKey(config.AUTH_SECRET))
    .update(`${purpose}:${value}`)
    .digest('base64url');
}

function toEpochSeconds(epochMs: number): number {
  return Math.floor(epochMs / 1000);
}

function signToken(secret: string, claims: object, expiryMs: number): string {
  const payload = { ...claims, exp: toEpochSeconds(expiryMs) };
  const options = { algorithm: ALGORITHM, noTimestamp: true } as const;
  return jwt.sign(payload, getSecretKey(secret), options);
}

function verifyToken<Claims>(secret: string, token: string, now: Date): Claims {
  try {
    return jwt.verify(token, getSecretKey(secret), {
      algorithms: [ALGORITHM],
      clockTimestamp: toEpochSeconds(now.getTime()),
    }) as Claims;
  } catch {
    // A payload that is not JSON throws SyntaxError instead of JsonWebTokenError.
    throw new HttpError(401, 'UNAUTHENTICATED', 'token is missing, invalid or expired');
  }
}

export function signAccessToken({ config, clock }: TokenDependencies, sessionId: string): string {
  const expiryMs = clock.getNow().getTime() + ACCESS_TOKEN_LIFETIME_MS;
  return signToken(config.AUTH_SECRET, { sid: sessionId }, expiryMs);
}

/** Returns the token's session id. */
export function verifyAccessToken(
  { config, clock }: TokenDependencies,
  accessToken: string,
): string {
  return verifyToken<{ sid: string }>(config.AUTH_SECRET, accessToken, clock.getNow()).sid;
}

/** What the deletion page's confirmation named, after a code was entered there. */
type DeletionClaims = { userId: string; ownedBusinessId: string | null };

function getDeletionSecret(config: ServerConfig): string {
  return computeHmac(config, 'signingKey', 'accountDeletion');
}

export function signDeletionToken(
  { config, clock }: TokenDependencies,
  claims: DeletionClaims,
): string {
  const expiryMs = clock.getNow().getTime() + RECENT_CODE_PERIOD_MS;
  return signToken(getDeletionSecret(config), claims, expiryMs);
}

export function verifyDeletionToken(
  { config, clock }: TokenDependencies,
  token: string,
): DeletionClaims {
  return verifyToken(getDeletionSecret(config), token, clock.getNow());
}
