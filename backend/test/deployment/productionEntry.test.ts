import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { DEV_AUTH_SECRET } from '../../dev/dependencies.ts';
import { spawnServer } from '../../dev/serverProcess.ts';
import { withTemporaryDatabase } from '../../dev/temporaryDatabase.ts';
import { createOwner, generatePhone } from '../support/accounts.ts';
import { createApiClient } from '../support/apiClient.ts';
import { blockWrites } from '../support/databaseFaults.ts';
import { startSmtpServer } from '../support/smtpServer.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const smtpServer = await startSmtpServer();
afterAll(smtpServer.stop);

function spawnProductionServer(environment = {}) {
  return spawnServer('src/main.ts', {
    DATABASE_URL: server.databaseUrl,
    AUTH_SECRET: DEV_AUTH_SECRET,
    PUBLIC_URL: 'https://pheri.example',
    TRUSTED_PROXY_COUNT: '0',
    OPERATOR_NAME: 'Pheri Services',
    OPERATOR_EMAIL: 'help@pheri.example',
    SMTP_URL: smtpServer.url,
    SMS_FROM: 'codes@pheri.example',
    SMS_RECIPIENT_TEMPLATE: '{phone}@sms.example',
    SMS_BODY_TEMPLATE: 'Code {code}',
    // Set, so that a developer's own .env cannot supply them.
    PUSH_RELAY_URL: '',
    LOG_LEVEL: 'info',
    ...environment,
  });
}

describe('a running production server', () => {
  let productionServer;

  beforeAll(async () => {
    productionServer = await spawnProductionServer();
    return () => productionServer.stop();
  });

  async function requestMailedCode() {
    const phone = generatePhone();
    await createApiClient(productionServer).post('/auth/request-code', { phone }).expect(204);
    return { phone, code: smtpServer.messages.at(-1).source.match(/^Code (\d{6})$/m)[1] };
  }

  it('signs a user in through SMTP', async () => {
    const credentials = await requestMailedCode();

    await createApiClient(productionServer).post('/auth/verify', credentials).expect(200);
  });

  it('logs neither the phone nor the code', async () => {
    productionServer.outputLines.length = 0;

    const { phone, code } = await requestMailedCode();

    await expect.poll(() => productionServer.outputLines.join()).toContain('requestCode');
    expect(productionServer.outputLines.join()).not.toMatch(new RegExp(`\\b(${phone}|${code})\\b`));
  });

  it('has no control routes', async () => {
    await createApiClient(productionServer).get('/dev/pushes').expect(404);
  });
});

it('says at start that pushes are off without a relay', async () => {
  const productionServer = await spawnProductionServer();
  await productionServer.stop();

  expect(productionServer.outputLines.join()).toContain('pushes are off');
});

it('refuses to start without AUTH_SECRET', async () => {
  await expect(spawnProductionServer({ AUTH_SECRET: '' })).rejects.toThrow(
    /exited with 1: .*AUTH_SECRET/s,
  );
});

it('refuses to start on a database that is not migrated', async () => {
  await withTemporaryDatabase({ templateName: 'template0' }, async ({ url }) => {
    await expect(spawnProductionServer({ DATABASE_URL: url })).rejects.toThrow('npm run migrate');
  });
});

it('finishes a request in progress before it exits on SIGTERM', async () => {
  const owner = await createOwner(server);
  const productionServer = await spawnProductionServer();
  onTestFinished(() => productionServer.stop('SIGKILL'));
  const block = await blockWrites(server, 'users');
  const response = Promise.resolve(
    createApiClient(productionServer, owner.accessToken).patch('/me', { language: 'hi' }),
  );
  await block.waitForWriter();

  const exitCode = productionServer.stop('SIGTERM');
  await vi.waitUntil(() => productionServer.outputLines.join().includes('shutting down'), 30_000);
  await block.release();

  expect({ status: (await response).status, exitCode: await exitCode }).toEqual({
    status: 200,
    exitCode: 0,
  });
});
