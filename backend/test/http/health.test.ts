import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { createApiClient } from '../support/apiClient.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

it.each(['/health', '/health/ready'])('answers %s without a token', async (path) => {
  await createApiClient(server).get(path).expect(200, { status: 'ok' });
});

it('is not ready while migrations are pending', async () => {
  await server.database.execute(sql`alter schema drizzle rename to hidden`);
  onTestFinished(() => server.database.execute(sql`alter schema hidden rename to drizzle`));

  const { body } = await createApiClient(server).get('/health/ready');

  expect(body).toEqual({
    status: 503,
    code: 'SERVER_BUSY',
    message: 'database has pending migrations',
  });
});
