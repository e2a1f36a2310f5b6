import jwt from 'jsonwebtoken';
import { describe, expect, it } from 'vitest';
import { sessions } from '../../src/db/schema/accounts.ts';
import { signAccessToken, verifyAccessToken } from '../../src/modules/identity/tokens.ts';
import { generatePhone, requestTokens } from '../support/accounts.ts';
import { createApiClient } from '../support/apiClient.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

function getAccount({ accessToken }) {
  return createApiClient(server, accessToken).get('/me');
}

function refreshTokens({ refreshToken }) {
  return createApiClient(server).post('/auth/refresh', { refreshToken });
}

function signOut({ refreshToken }) {
  return createApiClient(server).post('/auth/signout', { refreshToken });
}

describe('access token', () => {
  it.each([
    ['06:14', 200],
    ['06:15', 401],
  ])('from 06:00 is answered at %s with %i', async (time, expectedStatus) => {
    const tokens = await requestTokens(server);

    server.clock.setDate('2026-11-01', time);

    await getAccount(tokens).expect(expectedStatus);
  });

  it('is refused when signed with another secret', async () => {
    const { sid } = jwt.decode((await requestTokens(server)).accessToken);
    const config = { AUTH_SECRET: 'x'.repeat(32) };

    const accessToken = signAccessToken({ config, clock: server.clock }, sid);

    await getAccount({ accessToken }).expect(401);
  });

  it('is accepted as release 1.0 signed it', () => {
    const accessToken =
      'eyJhbGciOiJIUzI1NiJ9.eyJzaWQiOiJzZXNzaW9uLTEiLCJleHAiOjE3OTM0OTQ4MDB9.IH6ZQwEiGxoPwNl5F9vKH9-aKUQraRvM0e9ywn81yxo';
    const config = { AUTH_SECRET: 'x'.repeat(32) };

    expect(verifyAccessToken({ config, clock: server.clock }, accessToken)).toBe('session-1');
  });

  it('is refused when its payload is not JSON', async () => {
    const accessToken = jwt.sign('{', 'secret', { header: { typ: 'JWT' } });

    await getAccount({ accessToken }).expect(401);
  });

  it('is refused without a signature', async () => {
    const claims = jwt.decode((await requestTokens(server)).accessToken);

    await getAccount({ accessToken: jwt.sign(claims, null, { algorithm: 'none' }) }).expect(401);
  });
});

describe('POST /auth/refresh', () => {
  it('replaces an expired access token', async () => {
    const tokens = await requestTokens(server);
    server.clock.setDate('2026-11-02');

    const { body: nextTokens } = await refreshTokens(tokens).expect(200);

    await getAccount(nextTokens).expect(200);
  });

  it('keeps the session after a lost response', async () => {
    const tokens = await requestTokens(server);
    await refreshTokens(tokens);

    const { body: nextTokens } = await refreshTokens(tokens).expect(200);

    await refreshTokens(nextTokens).expect(200);
  });

  it('keeps the stored successor valid when a duplicate request arrives late', async () => {
    const tokens = await requestTokens(server);
    const { body: storedTokens } = await refreshTokens(tokens);

    await refreshTokens(tokens);

    await refreshTokens(storedTokens).expect(200);
  });

  it('refuses a token once its successor is used', async () => {
    const tokens = await requestTokens(server);
    const { body: nextTokens } = await refreshTokens(tokens);

    await refreshTokens(nextTokens);

    await refreshTokens(tokens).expect(401);
  });

  it('refuses a token that was unused for over 90 days', async () => {
    const tokens = await requestTokens(server);

    server.clock.setDate('2027-01-31');

    await refreshTokens(tokens).expect(401);
  });

  it('extends the session', async () => {
    const tokens = await requestTokens(server);
    server.clock.setDate('2027-01-01');
    const { body: nextTokens } = await refreshTokens(tokens);

    server.clock.setDate('2027-03-01');

    await refreshTokens(nextTokens).expect(200);
  });

  it('does not store the token itself', async () => {
    const { body: tokens } = await refreshTokens(await requestTokens(server));

    const rows = await server.database.select().from(sessions);

    expect(JSON.stringify(rows)).not.toContain(tokens.refreshToken);
  });
});

describe('POST /auth/signout', () => {
  it.each([
    ['access', getAccount],
    ['refresh', refreshTokens],
  ])('invalidates the %s token at once', async (_tokenKind, useToken) => {
    const tokens = await requestTokens(server);

    await signOut(tokens).expect(204);

    await useToken(tokens).expect(401);
  });

  it("leaves the user's other phone signed in", async () => {
    const phone = generatePhone();
    const otherTokens = await requestTokens(server, phone);

    await signOut(await requestTokens(server, phone));

    await getAccount(otherTokens).expect(200);
  });

  it('is safe to repeat', async () => {
    const tokens = await requestTokens(server);
    await signOut(tokens);

    await signOut(tokens).expect(204);
  });
});
