import { createMember } from './support/accounts';
import { createStop } from './support/factories';
import { expect, test } from './support/fixtures';
import { openRouteRun } from './support/rounds';
import { listServerRows } from './support/serverData';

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
