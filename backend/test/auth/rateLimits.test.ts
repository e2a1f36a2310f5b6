import { describe, expect, it } from 'vitest';
import { generatePhone, signIn } from '../support/accounts.ts';
import { createApiClient } from '../support/apiClient.ts';
import { setUpTestServer } from '../support/testServer.ts';

function postCodeRequest(server, { phone = generatePhone(), forwardedFor }) {
  return createApiClient(server)
    .post('/auth/request-code', { phone })
    .set('X-Forwarded-For', forwardedFor);
}

async function listStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
  return responses.map(({ status }) => status).sort();
}

describe('behind one proxy', () => {
  const server = setUpTestServer({
    environment: {
      TRUSTED_PROXY_COUNT: '1',
      CODE_REQUESTS_PER_PHONE_PER_HOUR: '2',
      CODE_REQUESTS_PER_IP_PER_HOUR: '3',
      REQUESTS_PER_MINUTE: '5',
    },
  });

  it('limits code requests per phone, from all addresses together', async () => {
    const phone = generatePhone();

    const statuses = await listStatuses(7, (index) =>
      postCodeRequest(server, { phone, forwardedFor: `203.0.113.${index}` }),
    );

    expect(statuses).toEqual([204, 204, 204, 204, 204, 204, 429]);
  });

  it('limits code requests per address, for any phone', async () => {
    const statuses = await listStatuses(4, () =>
      postCodeRequest(server, { forwardedFor: '203.0.113.10' }),
    );

    expect(statuses).toEqual([204, 204, 204, 429]);
  });

  it('says when to retry', async () => {
    const sendRequest = () => postCodeRequest(server, { forwardedFor: '203.0.113.11' });
    await listStatuses(3, sendRequest);

    const { body, headers } = await sendRequest();

    expect(body).toMatchObject({
      code: 'RATE_LIMITED',
      details: { retryAfterSeconds: Number(headers['retry-after']) },
    });
  });

  it('limits requests per session, not per shared address', async () => {
    const [busyUser, otherUser] = [await signIn(server), await signIn(server)];

    expect(await listStatuses(6, () => busyUser.get('/me'))).toEqual([
      200, 200, 200, 200, 200, 429,
    ]);
    await otherUser.get('/me').expect(200);
  });
});

describe('without a proxy', () => {
  const server = setUpTestServer({ environment: { CODE_REQUESTS_PER_IP_PER_HOUR: '1' } });

  it('ignores X-Forwarded-For', async () => {
    const statuses = await listStatuses(2, (index) =>
      postCodeRequest(server, { forwardedFor: `203.0.113.${index}` }),
    );

    expect(statuses).toEqual([204, 429]);
  });
});
