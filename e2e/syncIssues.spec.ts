import { listAccessibilityViolations } from './support/accessibility';
import { createMember } from './support/accounts';
import { createCustomer, createProduct, createRoute, createStop } from './support/factories';
import { expect, test } from './support/fixtures';
import { openRouteRun } from './support/rounds';
import { applyPayloads, listServerRows } from './support/serverData';

async function returnBottleOffline(app, user) {
  await openRouteRun(app, user);
  await app.setOffline(true);
  await app.pressButton('More actions');
  await app.pressButton('Record return');
  await app.pressButton('Save');
  await expect(app.getText('1 unsynced')).toBeVisible();
}

function createStopWithOneBottle(owner) {
  return createStop(owner, { customer: { openingContainers: { bottle: 1 } } });
}

test('two phones that return the same bottle offline end with one explained review', async ({
  app,
  secondApp,
  owner,
}) => {
  const { route } = await createStopWithOneBottle(owner);
  await returnBottleOffline(app, owner);
  await returnBottleOffline(secondApp, await createMember(owner, { routeIds: [route.id] }));

  await app.setOffline(false);
  await expect(app.getText('Synced')).toBeVisible();
  await secondApp.setOffline(false);
  await secondApp.pressButton('1 issue');

  await expect(secondApp.getText('Sent to the owner')).toBeVisible();
  await expect(secondApp.getText('That is more than this customer has.')).toBeVisible();
  expect(await listServerRows(owner, 'customers')).toMatchObject([{ bottleCount: 0 }]);
});

test.describe('a rejected entry', () => {
  let setCustomerActive;

  test.beforeEach(async ({ app, owner }) => {
    await createProduct(owner);
    const { id } = await createCustomer(owner, { routeId: (await createRoute(owner)).id });
    setCustomerActive = (active) => applyPayloads(owner, 'customer', [{ id, active }]);
    await openRouteRun(app, owner);
    await app.setOffline(true);
    await app.pressButton('One-off order');
    await app.page.getByRole('radio', { name: 'Asha Patil' }).click();
    await app.pressButton('Save');
    await expect(app.getText('1 unsynced')).toBeVisible();
    await setCustomerActive(false);
    await app.setOffline(false);
    await app.pressButton('1 issue');
    await expect(app.getButton('Retry')).toBeVisible();
  });

  test('is accepted on Retry once its cause is gone', async ({ app, owner }) => {
    await setCustomerActive(true);

    await app.pressButton('Retry');

    await expect.poll(() => listServerRows(owner, 'deliveries')).toHaveLength(1);
    await expect(app.getText('No issues')).toBeVisible();
  });

  test('is listed without an accessibility violation', async ({ app }) => {
    expect(await listAccessibilityViolations(app.page)).toEqual([]);
  });
});

test('a mark on a route that the member has lost is sent to the owner', async ({ app, owner }) => {
  const { route } = await createStop(owner);
  const staff = await createMember(owner, { routeIds: [route.id] });
  await openRouteRun(app, staff);
  await app.setOffline(true);
  await app.pressButton('Delivered');

  await owner.api.patch(`/members/${staff.memberId}`, { routeIds: [] });
  await app.setOffline(false);
  await expect(app.getText('This route is no longer yours')).toBeVisible();
  await app.pressButton('1 issue');

  await expect(app.getText('Sent to the owner')).toBeVisible();
});
