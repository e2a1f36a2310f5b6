import { listAccessibilityViolations } from './support/accessibility';
import { createMember, generatePhone, type TestMember } from './support/accounts';
import type { AppDriver } from './support/appDriver';
import { createRoute } from './support/factories';
import { expect, test } from './support/fixtures';

async function openTeam(app: AppDriver, owner: TestMember) {
  await app.open(owner);
  await app.openTab('More');
  await app.pressButton('Team');
}

test('invites a delivery worker to a route', async ({ app, owner }) => {
  await createRoute(owner);
  await openTeam(app, owner);

  await app.pressButton('Invite member');
  await app.getField('Mobile number').fill(generatePhone());
  await app.getField(/^Name/).fill('Ravi');
  await app.page.getByRole('switch', { name: 'Route A' }).click();
  await app.pressButton('Invite');

  await expect(app.getButton(/Ravi/)).toContainText(/Delivery staff.*Not joined yet.*Route A/);
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
});

test("a new flag reaches the member's phone at its next sync", async ({
  app,
  secondApp,
  owner,
}) => {
  await secondApp.open(await createMember(owner, { name: 'Ravi' }));
  await expect(secondApp.page.getByRole('tab')).toHaveCount(3);
  await openTeam(app, owner);

  await app.pressButton(/Ravi/);
  await app.page.getByRole('switch', { name: 'Record stock' }).click();
  await app.pressButton('Save');
  await expect(app.getButton('Invite member')).toBeVisible();
  await secondApp.bringToForeground();

  await expect(secondApp.page.getByRole('tab', { name: 'Stock' })).toBeVisible();
});

test("a removed member's phone leaves the business", async ({ app, secondApp, owner }) => {
  await secondApp.open(await createMember(owner, { name: 'Ravi' }));
  await expect(secondApp.page.getByRole('tab')).toHaveCount(3);
  await openTeam(app, owner);

  await app.pressButton(/Ravi/);
  await app.pressButton('Remove from team');
  await app.pressButton('Remove');
  await expect(app.getButton('Invite member')).toBeVisible();
  await secondApp.bringToForeground();

  await expect(secondApp.page.getByRole('tab')).toHaveCount(0);
});
