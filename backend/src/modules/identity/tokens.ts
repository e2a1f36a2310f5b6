import { createHmac } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { ServerConfig } from '../../platform/config.ts';
import type { Dependencies } from '../../runtime/dependencies.ts';
import { HttpError } from '../../domain/httpError.ts';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
const ALGORITHM = 'HS256';

type TokenDependencies = Pick<Dependencies, 'config' | 'clock'>;

/** `purpose` separates the uses of the one secret, so a value of one kind is useless as another. */
export function computeHmac(config: ServerConfig, purpose: string, value: string): string {
  return createHmac('sha256', config.AUTH_SECRET).update(`${purpose}:${value}`).digest('base64url');
}

export function signAccessToken(
  { config, clock }: TokenDependencies,
  sessionId: string,
): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setExpirationTime(new Date(clock.getNow().getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(Buffer.from(config.AUTH_SECRET));
}

/** Returns the token's session id. */
export async function verifyAccessToken(
  { config, clock }: TokenDependencies,
  accessToken: string,
): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sid: string }>(
      accessToken,
      Buffer.from(config.AUTH_SECRET),
      {
        algorithms: [ALGORITHM],
        currentDate: clock.getNow(),
      },
    );
    return payload.sid;
  } catch (error) {
    if (!(error instanceof errors.JOSEError)) throw error;
    throw new HttpError(401, 'UNAUTHENTICATED', 'access token is missing, invalid or expired');
  }
}
