import { randomInt } from 'node:crypto';

import type { businessInputSchema } from '@domain/business';
import type { invitationInputSchema } from '@domain/member';
import type { Permission } from '@domain/permissions';
import axios, { type AxiosInstance } from 'axios';
import type { z } from 'zod';

import type { TestServer } from './testServer';

export interface TestUser {
  server: TestServer;
  phone: string;
  /** Calls the server as this user. A status outside 2xx rejects with the response body. */
  api: AxiosInstance;
}

export interface TestMember extends TestUser {
  businessId: string;
  memberId: string;
}

type Invitation = Partial<z.input<typeof invitationInputSchema>> & { perms?: Permission[] };

export function generatePhone(): string {
  return String(randomInt(7_000_000_000, 8_000_000_000));
}

export async function requestTokens(
  server: TestServer,
  phone: string,
): Promise<{ accessToken: string; refreshToken: string }> {
  const api = axios.create({ baseURL: server.url, proxy: false });
  await api.post('/auth/request-code', { phone });
  const code = await server.getSignInCode(phone);
  return (await api.post('/auth/verify', { phone, code })).data;
}

/** Signs in before the first call, and again when a clock change may have expired the token. */
export function createUser(server: TestServer, phone = generatePhone()): TestUser {
  const api = axios.create({ baseURL: server.url, proxy: false, validateStatus: null });
  let session: { clockOffsetMs: number; tokens: ReturnType<typeof requestTokens> } | undefined;

  api.interceptors.request.use(async (request) => {
    const clockOffsetMs = server.getClockOffsetMs();
    if (session?.clockOffsetMs !== clockOffsetMs) {
      session = { clockOffsetMs, tokens: requestTokens(server, phone) };
    }
    request.headers.setAuthorization(`Bearer ${(await session.tokens).accessToken}`);
    return request;
  });
  api.interceptors.response.use((response) => {
    if (response.status < 300) return response;
    const { config, status, data } = response;
    throw new Error(`${config.method} ${config.url} returned ${status}: ${JSON.stringify(data)}`);
  });
  return { server, phone, api };
}

export async function createOwner(
  server: TestServer,
  overrides: Partial<z.input<typeof businessInputSchema>> = {},
): Promise<TestMember> {
  const user = createUser(server);
  const business = { name: 'Gokul Dairy', language: 'en', invoicePrefix: 'GD', ...overrides };
  const { data: account } = await user.api.post('/businesses', business);
  return { ...user, businessId: account.business.id, memberId: account.member.id };
}

/** Invites a user, as staff by default, who accepts. */
export async function createMember(
  owner: TestMember,
  { perms, ...overrides }: Invitation = {},
): Promise<TestMember> {
  const user = createUser(owner.server, overrides.phone);
  const invitation = { role: 'staff', ...overrides, phone: user.phone };
  const memberId: string = (await owner.api.post('/members', invitation)).data.id;
  if (perms) await owner.api.patch(`/members/${memberId}`, { perms });
  await user.api.post(`/members/${memberId}/accept`);
  return { ...user, businessId: owner.businessId, memberId };
}
