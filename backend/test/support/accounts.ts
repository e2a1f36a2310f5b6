import jwt from 'jsonwebtoken';
import type { Permission } from '../../src/domain/permissions.ts';
import type { TokenPair } from '../../src/modules/identity/authSchemas.ts';
import { signAccessToken } from '../../src/modules/identity/tokens.ts';
import type { BusinessDetails } from '../../src/modules/identity/businessSchemas.ts';
import type { InvitationInput } from '../../src/modules/identity/memberSchemas.ts';
import { createApiClient, type RequestClient } from './apiClient.ts';
import type { TestServer } from './testServer.ts';

export interface UserClient extends RequestClient, TokenPair {
  server: TestServer;
  phone: string;
  sessionId: string;
}

export interface MemberClient extends UserClient {
  businessId: string;
  memberId: string;
}

let phoneCount = 0;

export function generatePhone(): string {
  phoneCount += 1;
  return String(7_100_000_000 + phoneCount);
}

/** Returns the code that the server sent. */
export async function requestCode(server: TestServer, phone: string): Promise<string | undefined> {
  await createApiClient(server).post('/auth/request-code', { phone }).expect(204);
  return server.codeSender.getLastCode(phone);
}

export async function requestTokens(
  server: TestServer,
  phone = generatePhone(),
): Promise<TokenPair> {
  const code = await requestCode(server, phone);
  const { body } = await createApiClient(server).post('/auth/verify', { phone, code }).expect(200);
  return body;
}

/** The client's access token is reissued with a distant expiry, so tests can move the clock. */
export async function signIn(server: TestServer, phone = generatePhone()): Promise<UserClient> {
  const tokens = await requestTokens(server, phone);
  const sessionId = jwt.decode(tokens.accessToken, { json: true })?.sid;
  const accessToken = signAccessToken(
    { config: server.dependencies.config, clock: { getNow: () => new Date('2100-01-01') } },
    sessionId,
  );
  return {
    ...createApiClient(server, accessToken),
    ...tokens,
    accessToken,
    server,
    phone,
    sessionId,
  };
}

/** Enters a new code in the user's session, as the app does after RECENT_CODE_REQUIRED. */
export async function confirmCode(user: UserClient): Promise<void> {
  const code = await requestCode(user.server, user.phone);
  await user.post('/auth/confirm', { code }).expect(204);
}

/** Signs in a new user and creates their business. */
export async function createOwner(
  server: TestServer,
  business: Partial<BusinessDetails> = {},
): Promise<MemberClient> {
  const user = await signIn(server);
  const { body } = await user
    .post('/businesses', { name: 'Gokul Dairy', language: 'en', invoicePrefix: 'GD', ...business })
    .expect(201);
  return { ...user, businessId: body.business.id, memberId: body.member.id };
}

/** Invites a new user, staff by default, who signs in and accepts. */
export async function createMember(
  owner: MemberClient,
  { perms, ...invitation }: Partial<InvitationInput> & { perms?: readonly Permission[] } = {},
): Promise<MemberClient> {
  const user = await signIn(owner.server, invitation.phone);
  const { body: member } = await owner
    .post('/members', { role: 'staff', ...invitation, phone: user.phone })
    .expect(201);
  if (perms) await owner.patch(`/members/${member.id}`, { perms }).expect(200);
  await user.post(`/members/${member.id}/accept`).expect(200);
  return { ...user, businessId: owner.businessId, memberId: member.id };
}
