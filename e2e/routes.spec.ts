import { listAccessibilityViolations } from './support/accessibility';
import { createMember, type TestMember } from './support/accounts';
import type { AppDriver } from './support/appDriver';
import {
  createCustomer,
  createNumberedStops,
  createProduct,
  createRoute,
} from './support/factories';
import { expect, test } from './support/fixtures';
import { listServerRows } from './support/serverData';

async function openRouteWithThreeStops(app: AppDriver, owner: TestMember) {
  const route = await createRoute(owner);
  const product = await createProduct(owner);
  await createNumberedStops(owner, { routeId: route.id, productId: product.id, stopCount: 3 });
  await app.open(owner);
  await app.openTab('More');
  await app.pressButton('Routes');
  await app.pressButton(/Route A/);
  await expect(app.getText('3. Customer 3')).toBeVisible();
  return route;
}

async function listStopNames(owner: TestMember) {
  const customers = await listServerRows(owner, 'customers');
  return customers
    .sort((first, second) => first.sequence - second.sequence)
    .map(({ name }) => name);
}

test('reorders stops by dragging', async ({ app, owner }) => {
  await openRouteWithThreeStops(app, owner);
  const { mouse } = app.page;
  const target = await app
    .getButton('Drag Customer 3')
    .evaluate((element) => element.getBoundingClientRect().toJSON());

  await app.getButton('Drag Customer 1').hover();
  await mouse.down();
  await expect(app.getButton('Drag Customer 1')).toHaveAttribute('aria-busy', 'true');
  await mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
  await mouse.up();
  await expect(app.getText('3. Customer 1')).toBeVisible();
  await app.pressButton('Save');

  await expect.poll(() => listStopNames(owner)).toEqual(['Customer 2', 'Customer 3', 'Customer 1']);
});

test('keeps a stop added on another phone when an offline reorder syncs', async ({
  app,
  owner,
}) => {
  const route = await openRouteWithThreeStops(app, owner);
  await app.setOffline(true);
  await createCustomer(owner, { name: 'Neighbour of 3', routeId: route.id });

  await app.pressButton('Options for Customer 3');
  await app.pressButton('Move after…');
  await app
    .getSheet()
    .getByRole('radio', { name: /Customer 1/ })
    .click();
  await app.pressButton('Save');
  await app.setOffline(false);

  await expect
    .poll(() => listStopNames(owner))
    .toEqual(['Customer 1', 'Customer 3', 'Neighbour of 3', 'Customer 2']);
});

test('gives the assignee access to the route', async ({ app, owner }) => {
  const staff = await createMember(owner, { name: 'Ravi' });
  await openRouteWithThreeStops(app, owner);

  await app.pressButton(/Who delivers/);
  await app.getSheet().getByRole('radio', { name: /Ravi/ }).click();
  await app.pressButton('Save');

  await expect.poll(() => listServerRows(staff, 'customers')).toHaveLength(3);
});

test('fills a round with no taps once the route counts as delivered', async ({
  app,
  owner,
  server,
}) => {
  await openRouteWithThreeStops(app, owner);
  await app.pressButton('More options');
  await app.page.getByRole('switch', { name: /Count as delivered/ }).click();
  await app.pressButton('Save');
  await expect
    .poll(() => listServerRows(owner, 'routes'))
    .toMatchObject([{ assumeDelivered: true }]);

  await server.setDate('2026-11-11');
  await server.runJob('midnight');

  const deliveries = await listServerRows(owner, 'deliveries');
  expect(deliveries.map(({ markSource }) => markSource)).toEqual(['assumed', 'assumed', 'assumed']);
});

test('keeps the customers of a deleted route', async ({ app, owner }) => {
  await openRouteWithThreeStops(app, owner);

  await app.pressButton('Delete route');
  await app.pressButton('Delete');

  await expect(app.getText('No routes yet')).toBeVisible();
  await expect
    .poll(() => listServerRows(owner, 'customers'))
    .toMatchObject(Array(3).fill({ routeId: null }));
});

test('the route editor has no accessibility violation', async ({ app, owner }) => {
  await openRouteWithThreeStops(app, owner);

  expect(await listAccessibilityViolations(app.page)).toEqual([]);
});
