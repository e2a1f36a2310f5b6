import { describe, expect, it } from 'vitest';
import { eq } from 'drizzle-orm';
import { signInCodes } from '../../src/db/schema/accounts.ts';
import { generatePhone, requestCode, signIn } from '../support/accounts.ts';
import { createApiClient } from '../support/apiClient.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

function verifyCode(phone, code) {
  return createApiClient(server).post('/auth/verify', { phone, code });
}

async function startSignIn() {
  const phone = generatePhone();
  const code = await requestCode(server, phone);
  return { phone, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

function countErrorCode(responses, code) {
  return responses.filter((response) => response.body.code === code).length;
}

describe('POST /auth/request-code', () => {
  it('sends a six-digit code', async () => {
    expect(await requestCode(server, generatePhone())).toMatch(/^\d{6}$/);
  });

  it('does not store the code itself', async () => {
    const { phone, code } = await startSignIn();

    const [row] = await server.database
      .select()
      .from(signInCodes)
      .where(eq(signInCodes.phone, phone));

    expect(row.codeHash).not.toContain(code);
  });

  it('answers a known and an unknown phone alike', async () => {
    const knownUser = await signIn(server);

    const responses = await Promise.all(
      [knownUser.phone, generatePhone()].map((phone) =>
        createApiClient(server).post('/auth/request-code', { phone }),
      ),
    );

    expect(responses.map(({ status, text }) => [status, text])).toEqual([
      [204, ''],
      [204, ''],
    ]);
  });

  it.each(['5876543210', '987654321', '98765432101', '', 'a@example.com'])(
    'refuses the phone %j',
    async (phone) => {
      const { body } = await createApiClient(server).post('/auth/request-code', { phone });

      expect(body).toMatchObject({
        status: 400,
        details: { issues: [{ path: 'phone', message: 'PHONE_INVALID' }] },
      });
    },
  );
});

describe('POST /auth/verify', () => {
  it('returns an access token for the phone', async () => {
    const { phone, code } = await startSignIn();

    const { body: tokens } = await verifyCode(phone, code).expect(200);

    const { body: account } = await createApiClient(server, tokens.accessToken).get('/me');
    expect(account.user.phone).toBe(phone);
  });

  it('treats a phone typed with +91 and spaces as the same phone', async () => {
    const code = await requestCode(server, '9876543210');

    await verifyCode('+91 98765 43210', code).expect(200);
  });

  it('reports the attempts left after a wrong code', async () => {
    const { phone, wrongCode } = await startSignIn();

    const { body } = await verifyCode(phone, wrongCode);

    expect(body).toMatchObject({
      status: 401,
      code: 'CODE_INVALID',
      details: { remainingAttempts: 4 },
    });
  });

  it.each([
    [4, 200],
    [5, 429],
  ])('answers the right code after %i wrong ones with %i', async (wrongCount, expectedStatus) => {
    const { phone, code, wrongCode } = await startSignIn();
    await Promise.all(Array.from({ length: wrongCount }, () => verifyCode(phone, wrongCode)));

    await verifyCode(phone, code).expect(expectedStatus);
  });

  it('counts five attempts for fifty parallel wrong codes', async () => {
    const { phone, wrongCode } = await startSignIn();

    const responses = await Promise.all(
      Array.from({ length: 50 }, () => verifyCode(phone, wrongCode)),
    );

    expect(countErrorCode(responses, 'CODE_INVALID')).toBe(5);
    expect(countErrorCode(responses, 'CODE_ATTEMPTS_EXCEEDED')).toBe(45);
  });

  it('accepts a code once, also from parallel requests', async () => {
    const { phone, code } = await startSignIn();

    const responses = await Promise.all(Array.from({ length: 3 }, () => verifyCode(phone, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  it.each([
    ['06:09', undefined],
    ['06:10', 'CODE_EXPIRED'],
  ])('answers a code from 06:00 at %s with error %s', async (time, expectedErrorCode) => {
    const { phone, code } = await startSignIn();
    server.clock.setDate('2026-11-01', time);

    const { body } = await verifyCode(phone, code);

    expect(body.code).toBe(expectedErrorCode);
  });

  it('allows new attempts with a new code', async () => {
    const { phone, wrongCode } = await startSignIn();
    await Promise.all(Array.from({ length: 5 }, () => verifyCode(phone, wrongCode)));

    const newCode = await requestCode(server, phone);

    await verifyCode(phone, newCode).expect(200);
  });

  it("refuses another phone's code", async () => {
    const { code } = await startSignIn();

    await verifyCode(generatePhone(), code).expect(401);
  });
});
