import type { Tokens } from './authentication';
import type { HttpClient } from './client';
import type { RequestBody } from './operations';

export function requestSignInCode(api: HttpClient, phone: string): Promise<void> {
  return api.post('/auth/request-code', { body: { phone } });
}

export function verifySignInCode(
  api: HttpClient,
  body: RequestBody<'/auth/verify'>,
): Promise<Tokens> {
  return api.post('/auth/verify', { body });
}

export function revokeRefreshToken(api: HttpClient, refreshToken: string): Promise<void> {
  return api.post('/auth/signout', { body: { refreshToken } });
}

export async function isAccountDeleted(api: HttpClient, userId: string): Promise<boolean> {
  return (await api.get('/users/{id}/status', { path: { id: userId } })).isDeleted;
}
