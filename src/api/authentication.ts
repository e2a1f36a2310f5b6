import type { AxiosRequestConfig } from 'axios';

import { getErrorCode } from './appError';
import type { ResponseBody } from './operations';
import type { Transport } from './transport';

export type Tokens = Pick<ResponseBody<'/auth/refresh', 'post'>, 'accessToken' | 'refreshToken'>;

export interface TokenStore {
  getTokens(): Tokens | null;
  saveTokens(tokens: Tokens | null): Promise<void>;
  /** Changes only the copy in memory. */
  setAccessToken(accessToken: string): void;
}

interface AuthenticationOptions {
  tokenStore: TokenStore;
  /** Called when the server refuses the refresh token, and never for a network failure. */
  onSessionExpired(): Promise<void>;
}

/** Adds the access token to each request, and repeats a request once after refreshing it. */
export function addAuthentication(
  send: Transport,
  { tokenStore, onSessionExpired }: AuthenticationOptions,
): Transport {
  let pendingRefresh: Promise<void> | null = null;

  async function refreshTokens(tokens: Tokens): Promise<void> {
    // The user can sign out, and another sign in, while this request is under way.
    const isSameSession = (): boolean => tokenStore.getTokens() === tokens;
    try {
      const data = { refreshToken: tokens.refreshToken };
      const newTokens = await send<Tokens>({ method: 'post', url: '/auth/refresh', data });
      if (!isSameSession()) return;
      // On a full disk the stored refresh token stays valid, because its successor is never used.
      await tokenStore
        .saveTokens(newTokens)
        .catch(() => tokenStore.setAccessToken(newTokens.accessToken));
    } catch (error) {
      if (getErrorCode(error) === 'UNAUTHENTICATED' && isSameSession()) await onSessionExpired();
      throw error;
    }
  }

  function sendWithToken<Body>(config: AxiosRequestConfig, tokens: Tokens | null): Promise<Body> {
    const authorization = tokens ? { Authorization: `Bearer ${tokens.accessToken}` } : {};
    return send({ ...config, headers: { ...config.headers, ...authorization } });
  }

  return async (config) => {
    const tokens = tokenStore.getTokens();
    try {
      return await sendWithToken(config, tokens);
    } catch (error) {
      if (!tokens || getErrorCode(error) !== 'UNAUTHENTICATED') throw error;
    }
    if (tokenStore.getTokens() === tokens) {
      pendingRefresh ??= refreshTokens(tokens).finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
    return sendWithToken(config, tokenStore.getTokens());
  };
}
