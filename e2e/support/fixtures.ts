import { test as baseTest, expect, type Page } from '@playwright/test';

import { createOwner, type TestMember } from './accounts';
import { createAppDriver, type AppDriver } from './appDriver';
import { PREVIEW_URL } from './preview';
import { startTestServer, type TestServer } from './testServer';

/** The business date at the start of each test, a Tuesday. */
export const TODAY = '2026-11-10';

interface TestFixtures {
  server: TestServer;
  /** The owner of a new, empty business. */
  owner: TestMember;
  app: AppDriver;
  /** Another phone, with its own storage. */
  secondApp: AppDriver;
}

/** Fails the test if the app throws an uncaught error. */
async function provideApp(
  page: Page,
  server: TestServer,
  provide: (app: AppDriver) => Promise<void>,
): Promise<void> {
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error));
  await provide(await createAppDriver(page, server, PREVIEW_URL));
  expect(uncaughtErrors).toEqual([]);
}

export const test = baseTest.extend<TestFixtures, { workerServer: TestServer }>({
  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  server: async ({ workerServer }, provide) => {
    await workerServer.setDate(TODAY);
    await provide(workerServer);
  },
  owner: async ({ server }, provide) => provide(await createOwner(server)),
  app: ({ page, server }, provide) => provideApp(page, server, provide),
  secondApp: async ({ browser, server }, provide) => {
    const context = await browser.newContext();
    await provideApp(await context.newPage(), server, provide).finally(() => context.close());
  },
});

export { expect };
