import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { createOwner } from '../support/accounts.ts';
import { createApiClient } from '../support/apiClient.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

function postRawBody(body, headers = {}) {
  return createApiClient(server).post('/auth/verify').type('json').set(headers).send(body);
}

it('answers an unknown path with the error envelope', async () => {
  const { body } = await createApiClient(server).get('/unknown').expect(404);

  expect(body).toEqual({
    status: 404,
    code: 'NOT_FOUND',
    message: 'no endpoint matches the method and path',
  });
});

it.each([
  ['truncated JSON', '{"phone":', {}],
  ['an empty body', '', {}],
  ['a JSON scalar', 'null', {}],
  ['another content type', 'phone=9876543210', { 'Content-Type': 'text/plain' }],
  ['an unknown charset', '{}', { 'Content-Type': 'application/json; charset=unknown' }],
  ['corrupt gzip', '{}', { 'Content-Encoding': 'gzip' }],
])('answers %s with 400', async (_description, rawBody, headers) => {
  const { body } = await postRawBody(rawBody, headers);

  expect(body).toMatchObject({ status: 400, code: 'VALIDATION_FAILED' });
});

it('answers a path that is not valid percent-encoding with 400', async () => {
  await createApiClient(server).delete('/members/%E0%A4').expect(400);
});

it('refuses a JSON body over 1 MiB', async () => {
  const { body } = await postRawBody(JSON.stringify({ phone: '9'.repeat(1024 * 1024) }));

  expect(body).toMatchObject({
    status: 413,
    code: 'PAYLOAD_TOO_LARGE',
    details: { maxBytes: 1_048_576 },
  });
});

describe('an unexpected database error that quotes its input', () => {
  async function sendFailingRequest() {
    const owner = await createOwner(server);
    vi.spyOn(server.pushGateway, 'registerDevice').mockImplementationOnce(() =>
      server.database.execute(sql`select ${'Asha Patil\n    at 12 Shanti Nagar'}::integer`),
    );
    return owner.post('/devices?search=Asha', { token: 'token', platform: 'ios' });
  }

  it('is answered without its details', async () => {
    const { body } = await sendFailingRequest();

    expect(body).toEqual({
      status: 500,
      code: 'INTERNAL_ERROR',
      message: 'unexpected server error',
    });
  });

  it('is logged with its operation and SQLSTATE', async () => {
    await sendFailingRequest();

    const logEntry = JSON.parse(server.logLines.find((line) => line.includes('request failed')));
    expect(logEntry).toMatchObject({
      operationId: 'registerDevice',
      error: { cause: { code: '22P02' } },
    });
  });

  it('is logged without the input or the URL', async () => {
    await sendFailingRequest();

    expect(server.logLines.join()).not.toMatch(/Asha|Shanti/);
  });
});
