import { listAccessibilityViolations } from './support/accessibility';
import {
  createNumberedStops,
  createProduct,
  createRoute,
  createStop,
  markDeliveries,
  receiveStock,
} from './support/factories';
import { expect, test } from './support/fixtures';
import { getStopButton, openRouteRun } from './support/rounds';
import { listServerRows } from './support/serverData';

test('acceptance check 1: an alternate-day subscription from the 1st is due on the 3rd, not the 2nd', async ({
  app,
  owner,
  server,
}) => {
  await server.setDate('2026-12-01');
  await createStop(owner, { subscription: { pattern: 'alternate', startDate: '2026-12-01' } });

  await server.setDate('2026-12-02');
  await app.open(owner);
  await expect(app.getButton(/^Route A/)).toContainText('No stops on this day');

  await server.setDate('2026-12-03');
  await expect(app.getText('1 pending')).toBeVisible();
});

test('acceptance check 7: crossing the threshold gives a banner and one push for the day', async ({
  app,
  owner,
  server,
}) => {
  const product = await createProduct(owner, { lowStockThreshold: 10 });
  const route = await createRoute(owner);
  await createNumberedStops(owner, {
    routeId: route.id,
    productId: product.id,
    stopCount: 2,
    quantity: 3,
  });
  await receiveStock(owner, { productId: product.id, qty: 12 });
  const listOwnerPushes = async () =>
    (await server.listPushes()).filter(({ memberIds }) => memberIds.includes(owner.memberId));
  await openRouteRun(app, owner);

  await getStopButton(app, 'Customer 1', 'Delivered').click();
  await app.pressButton('Back');
  await expect(app.getText('Low stock: Cow milk · 9 L left')).toBeVisible();
  await expect.poll(listOwnerPushes).toHaveLength(1);

  await app.pressButton(/^Route A/);
  await getStopButton(app, 'Customer 2', 'Delivered').click();
  await expect.poll(() => listServerRows(owner, 'products')).toMatchObject([{ stockBalance: 6 }]);
  expect(await listServerRows(owner, 'alerts')).toHaveLength(1);
  expect(await listOwnerPushes()).toHaveLength(1);
});

test('a date that the phone no longer stores loads from the server', async ({
  app,
  owner,
  server,
}) => {
  const { subscription } = await createStop(owner);
  await markDeliveries(owner, subscription, { fromDate: '2026-11-10' });
  await server.setDate('2026-11-25');
  await app.open(owner);

  await app.pressButton(/^Date/);
  await app.pickDate('2026-11-10');

  await expect(app.getText('1 done')).toBeVisible();
});

test('a small screen shows the first route and the quick actions without scrolling', async ({
  app,
  owner,
}) => {
  await createStop(owner, { product: { lowStockThreshold: 10 } });
  for (const name of ['Route B', 'Route C', 'Route D', 'Route E'])
    await createRoute(owner, { name });
  await app.page.setViewportSize({ width: 360, height: 640 });

  await app.open(owner, { notificationPermission: 'denied' });

  for (const name of [/^Route A/, 'Tomorrow', 'Record payment', 'Add customer']) {
    await expect(app.getButton(name)).toBeInViewport({ ratio: 1 });
  }
});

test('the empty Today has no accessibility violation', async ({ app, owner }) => {
  await app.open(owner, { notificationPermission: 'undetermined' });
  await expect(app.getButton(/^Add product/)).toBeVisible();

  expect(await listAccessibilityViolations(app.page)).toEqual([]);
});

test('Today with a route and notices has no accessibility violation', async ({ app, owner }) => {
  await createStop(owner, { product: { lowStockThreshold: 10 } });
  await app.open(owner, { notificationPermission: 'denied' });
  await expect(app.getButton(/^Route A/)).toBeVisible();

  expect(await listAccessibilityViolations(app.page)).toEqual([]);
});
