import { createMember } from './support/accounts';
import { createStop } from './support/factories';
import { expect, test as baseTest, TODAY } from './support/fixtures';
import { openRouteRun } from './support/rounds';
import { listServerRows } from './support/serverData';
import { startTestServer } from './support/testServer';

// A restore affects every business in the database, so it gets a server of its own.
const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  server: async ({}, provide) => {
    const server = await startTestServer();
    await server.setDate(TODAY);
    await provide(server);
    await server.stop();
  },
});

test("after a restore, the owner confirms the team and staff's mark is back", async ({
  app,
  secondApp,
  owner,
  server,
  request,
}) => {
  const { route } = await createStop(owner);
  await openRouteRun(secondApp, await createMember(owner, { routeIds: [route.id] }));
  await request.post(`${server.url}/dev/backup`);
  await secondApp.pressButton('Delivered');
  await expect.poll(() => listServerRows(owner, 'deliveries')).toHaveLength(1);
  await secondApp.setOffline(true);
  await request.post(`${server.url}/dev/restore`);
  expect(await listServerRows(owner, 'deliveries')).toEqual([]);

  await app.open(owner);
  await app.pressButton('Check');
  await app.pressButton('The team is correct');
  await app.pressButton('Confirm');
  await expect(app.getButton('The team is correct')).toBeHidden();
  await secondApp.setOffline(false);

  await expect
    .poll(() => listServerRows(owner, 'deliveries'))
    .toMatchObject([{ status: 'delivered' }]);
});
