import { createMember, type TestMember } from './support/accounts';
import type { AppDriver } from './support/appDriver';
import { createCustomer, createRoute, createStop } from './support/factories';
import { expect, test } from './support/fixtures';
import { getStopButton, openRouteRun } from './support/rounds';
import { listServerRows } from './support/serverData';

async function createStaffOnRouteA(owner: TestMember) {
  const { route } = await createStop(owner, {
    customer: { openingBalancePaise: 20_000, depositPaise: 30_000 },
  });
  const otherRoute = await createRoute(owner, { name: 'Route B' });
  await createCustomer(owner, { name: 'Bina Shah', routeId: otherRoute.id });
  return createMember(owner, { routeIds: [route.id] });
}

/** The pull after a mark returns the delivery, to which the server has copied a price. */
async function deliverAndPull(app: AppDriver, staff: TestMember) {
  await openRouteRun(app, staff);
  await getStopButton(app, 'Asha Patil', 'Delivered').click();
  await expect.poll(() => listServerRows(staff, 'deliveries')).toHaveLength(1);
  await expect
    .poll(() => app.queryDatabase("SELECT * FROM outbox WHERE state <> 'retained'"))
    .toEqual([]);
}

function expectOnlyRouteAWithoutAmounts(json: string) {
  expect(json).toContain('Asha Patil');
  expect(json).not.toMatch(/Route B|Bina Shah/);
  expect(json).not.toMatch(/Paise":(?!null)/);
}

test('acceptance check 9: staff see only their route, with no Billing tab', async ({
  app,
  owner,
}) => {
  await app.open(await createStaffOnRouteA(owner));

  await expect(app.getButton(/^Route/)).toHaveText([/Route A/]);
  await expect(app.page.getByRole('tab')).toHaveText([/Today/, /Customers/, /Settings/]);
});

test('acceptance check 9: staff see no amount on a customer', async ({ app, owner }) => {
  await app.open(await createStaffOnRouteA(owner));

  await app.openTab('Customers');
  await app.pressButton(/Asha Patil/);

  await expect(app.getText(/Cow milk/)).toBeVisible();
  await expect(app.getText(/₹/)).toHaveCount(0);
});

test('acceptance check 9: no response holds an amount or another route', async ({
  app,
  owner,
  server,
}) => {
  const bodies: Promise<string>[] = [];
  app.page.on('response', (response) => {
    if (response.url().startsWith(server.url) && response.status() === 200)
      bodies.push(response.text());
  });

  await deliverAndPull(app, await createStaffOnRouteA(owner));

  expectOnlyRouteAWithoutAmounts((await Promise.all(bodies)).join());
});

test("acceptance check 9: the phone's database holds no amount or other route", async ({
  app,
  owner,
}) => {
  await deliverAndPull(app, await createStaffOnRouteA(owner));

  const tables = await app.queryDatabase<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  const rows = await Promise.all(
    tables.map(({ name }) => app.queryDatabase(`SELECT * FROM ${name}`)),
  );

  expectOnlyRouteAWithoutAmounts(JSON.stringify(rows));
});
