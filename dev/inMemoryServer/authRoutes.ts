import { randomInt, randomUUID } from 'node:crypto';

import type { Tokens } from '../../src/api/authentication';
import { ErrorResponse, type RouteHandler } from './http';

interface Session extends Tokens {
  /** Valid until its successor is used, so that a lost response signs nobody out. */
  previousRefreshToken?: string;
}

export interface InMemoryAuth {
  routes: Record<string, RouteHandler>;
  isAuthenticated(accessToken: string | undefined): boolean;
  getCode(phone: string): string | undefined;
  startSession(): Tokens;
  expireAccessTokens(): void;
  revokeSessions(): void;
}

function createTokens(): Tokens {
  return { accessToken: randomUUID(), refreshToken: randomUUID() };
}

export function createInMemoryAuth(): InMemoryAuth {
  const codesByPhone = new Map<unknown, string>();
  let sessions: Session[] = [];

  function startSession(): Tokens {
    const tokens = createTokens();
    sessions.push({ ...tokens });
    return tokens;
  }

  function findSession(refreshToken: unknown): Session | undefined {
    return sessions.find(
      (session) =>
        session.refreshToken === refreshToken || session.previousRefreshToken === refreshToken,
    );
  }

  return {
    routes: {
      'POST /auth/request-code': ({ body }) => {
        codesByPhone.set(body.phone, String(randomInt(100_000, 1_000_000)));
      },
      'POST /auth/verify': ({ body }) => {
        if (!codesByPhone.has(body.phone)) throw new ErrorResponse(401, 'CODE_EXPIRED');
        if (codesByPhone.get(body.phone) !== body.code)
          throw new ErrorResponse(401, 'CODE_INVALID');
        codesByPhone.delete(body.phone);
        return startSession();
      },
      'POST /auth/refresh': ({ body }) => {
        const session = findSession(body.refreshToken);
        if (!session) throw new ErrorResponse(401, 'UNAUTHENTICATED');
        const tokens = createTokens();
        Object.assign(session, tokens, { previousRefreshToken: body.refreshToken });
        return tokens;
      },
      'POST /auth/signout': ({ body }) => {
        sessions = sessions.filter((session) => session !== findSession(body.refreshToken));
      },
    },
    isAuthenticated: (accessToken) =>
      sessions.some((session) => session.accessToken === accessToken),
    getCode: (phone) => codesByPhone.get(phone),
    startSession,
    expireAccessTokens() {
      for (const session of sessions) session.accessToken = randomUUID();
    },
    revokeSessions() {
      sessions = [];
    },
  };
}
