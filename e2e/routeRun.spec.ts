import { listAccessibilityViolations } from './support/accessibility';
import type { AppDriver } from './support/appDriver';
import {
  createCustomer,
  createProduct,
  createRoute,
  createStop,
  markDeliveries,
  receiveStock,
} from './support/factories';
import { expect, test } from './support/fixtures';
import {
  createRound,
  createWing,
  getStopButton,
  getStopCard,
  openRouteRun,
} from './support/rounds';
import { listServerRows } from './support/serverData';

async function swipeStop(app: AppDriver, customerName: string, direction: 'left' | 'right') {
  // Starts clear of the card's buttons: unlike a touch, a mouse drag ends in a click.
  const [startX, endX] = direction === 'right' ? [50, 230] : [230, 50];
  const top = await getStopCard(app, customerName).evaluate(
    (card) => card.getBoundingClientRect().top,
  );
  await app.page.mouse.move(startX, top + 8);
  await app.page.mouse.down();
  await app.page.mouse.move(endX, top + 8, { steps: 10 });
  await app.page.mouse.up();
}

/** For taps that are counted: one that is aimed at a sheet before it has slid in would miss. */
async function waitForSheet(app: AppDriver) {
  await expect(app.getSheet().getByRole('button').last()).toBeInViewport({ ratio: 1 });
}

/** Leaves every later write on the phone unfinished, as a slow disk does. */
function suspendDatabaseWrites(app: AppDriver) {
  return app.page.evaluate(() => {
    window.previewDatabase.runAsync = () => new Promise(() => undefined);
  });
}

test('acceptance check 3: +Extra twice and Delivered give 3 L and lower the stock by 3', async ({
  app,
  owner,
}) => {
  const { product } = await createStop(owner, { subscription: { quantity: 1 } });
  await receiveStock(owner, { productId: product.id, qty: 20 });
  await openRouteRun(app, owner);

  await app.getButton('+Extra').dblclick();
  await app.pressButton('Delivered');

  await expect.poll(() => listServerRows(owner, 'deliveries')).toMatchObject([{ deliveredQty: 3 }]);
  expect(await listServerRows(owner, 'products')).toMatchObject([{ stockBalance: 17 }]);
});

test('acceptance check 8: returning 3 of 2 held bottles is refused', async ({ app, owner }) => {
  await createStop(owner, { customer: { openingContainers: { bottle: 2 } } });
  await openRouteRun(app, owner);

  await app.pressButton('More actions');
  await app.pressButton('Record return');
  await waitForSheet(app);
  await app.getButton(/^Increase/).dblclick();
  await app.pressButton('Save');

  await expect(app.getSheet()).toContainText('Only 2 bottles');
  expect(await listServerRows(owner, 'customers')).toMatchObject([{ bottleCount: 2 }]);
});

test('a swipe to the right records returned containers', async ({ app, owner }) => {
  await createStop(owner, { customer: { openingContainers: { bottle: 3 } } });
  await openRouteRun(app, owner);

  await swipeStop(app, 'Asha Patil', 'right');
  await app.pressButton(/^Increase/);
  await app.pressButton('Save');

  await expect.poll(() => listServerRows(owner, 'customers')).toMatchObject([{ bottleCount: 1 }]);
});

test('a swipe to the left records cash', async ({ app, owner }) => {
  await createStop(owner);
  await openRouteRun(app, owner);

  await swipeStop(app, 'Asha Patil', 'left');
  await app.getField('Amount').fill('250');
  await app.pressButton('Save');

  await expect
    .poll(() => listServerRows(owner, 'payments'))
    .toMatchObject([{ amountPaise: 25_000, mode: 'cash' }]);
});

test('a double tap does not reach the stop that moves under the thumb', async ({ app, owner }) => {
  await createRound(owner, 2);
  await app.page.clock.install();
  await openRouteRun(app, owner);
  await expect(getStopCard(app, 'Customer 2')).toBeVisible();
  await app.page.clock.pauseAt(Date.now() + 60_000);

  await getStopButton(app, 'Customer 1', 'Delivered').click();
  await app.page.clock.runFor(250);
  await getStopButton(app, 'Customer 2', 'Delivered').click({ force: true });
  await app.page.clock.resume();

  await expect(app.getText('1 of 2 marked')).toBeVisible();
  await expect(getStopButton(app, 'Customer 2', 'Delivered')).toBeVisible();
});

test('a deliberate tap is accepted while the previous mark is saving', async ({ app, owner }) => {
  await createRound(owner, 2);
  await openRouteRun(app, owner);
  await expect(getStopCard(app, 'Customer 2')).toBeVisible();
  await suspendDatabaseWrites(app);

  await getStopButton(app, 'Customer 1', 'Delivered').click();
  await getStopButton(app, 'Customer 2', 'Delivered').click();

  await expect(app.getText('Saving…')).toHaveCount(2);
});

test('a skipped stop collapses before its mark is saved', async ({ app, owner }) => {
  await createRound(owner, 1);
  await openRouteRun(app, owner);
  await app.pressButton('Skipped');
  await suspendDatabaseWrites(app);

  await app.pressButton('Customer away');

  await expect(getStopCard(app, 'Customer 1')).toContainText('Saving…');
});

test('a 200-stop round with three skips takes 9 taps', async ({ app, owner }) => {
  await createRound(owner, 200);
  let tapCount = 0;
  await app.page.exposeFunction('countTap', () => (tapCount += 1));
  await app.page.addInitScript('addEventListener("pointerdown", () => countTap(), true)');

  await openRouteRun(app, owner);
  for (const customerName of ['Customer 1', 'Customer 3', 'Customer 4']) {
    await getStopButton(app, customerName, 'Skipped').click();
    await waitForSheet(app);
    await app.pressButton('Customer away');
  }
  await app.pressButton('Mark the rest delivered');
  await waitForSheet(app);
  await app.pressButton('Mark delivered');

  await expect
    .poll(() => listServerRows(owner, 'products'))
    .toMatchObject([{ stockBalance: -197 }]);
  await expect(app.getText('200 of 200 marked')).toBeVisible();
  expect(tapCount).toBe(9);
});

test('a route reopens at its first pending stop', async ({ app, owner }) => {
  const subscriptions = await createRound(owner, 30);
  for (const subscription of subscriptions.slice(0, 20)) await markDeliveries(owner, subscription);

  await openRouteRun(app, owner);

  await expect(getStopCard(app, 'Customer 21')).toBeInViewport({ ratio: 0.95 });
});

test('a reopened route does not move when its off-screen stops mount', async ({ app, owner }) => {
  await markDeliveries(owner, (await createRound(owner, 40)).slice(0, 20));

  await openRouteRun(app, owner);

  await expect(getStopCard(app, 'Customer 18')).toBeAttached();
  await expect(getStopCard(app, 'Customer 20')).toBeInViewport({ ratio: 0.95 });
  await expect(getStopCard(app, 'Customer 19')).not.toBeInViewport({ ratio: 0.1 });
});

test('a reopened route keeps its earlier stops above', async ({ app, owner }) => {
  await markDeliveries(owner, (await createRound(owner, 30)).slice(0, 10));
  await openRouteRun(app, owner);
  await getStopCard(app, 'Customer 11').hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, -600);
    await expect(getStopButton(app, 'Customer 1', 'Undo')).toBeInViewport({ timeout: 100 });
  }).toPass();
});

test('the next stop stays in view as a round is marked', async ({ app, owner }) => {
  await createRound(owner, 20);
  await openRouteRun(app, owner);

  for (let stopNumber = 1; stopNumber <= 10; stopNumber += 1) {
    await getStopButton(app, `Customer ${stopNumber}`, 'Delivered').click();
    await expect(getStopButton(app, `Customer ${stopNumber + 1}`, '+Extra')).toBeInViewport({
      ratio: 1,
    });
  }
});

test('a 20-flat wing is marked in 1 tap', async ({ app, owner }) => {
  await createWing(owner, 20);
  await openRouteRun(app, owner);
  await expect(app.getButton('All delivered')).toBeInViewport({ ratio: 1 });

  await app.pressButton('All delivered');

  await expect(app.getText('20 of 20 marked')).toBeVisible();
  await expect.poll(() => listServerRows(owner, 'products')).toMatchObject([{ stockBalance: -20 }]);
});

for (const [roundName, createStops] of [
  ['houses', createRound],
  ['a wing', createWing],
] as const) {
  test(`5 stops of ${roundName} are visible at 360 × 640`, async ({ app, owner }) => {
    await app.page.setViewportSize({ width: 360, height: 640 });
    await createStops(owner, 20);

    await openRouteRun(app, owner);

    for (const stopNumber of [1, 2, 3, 4, 5]) {
      await expect(getStopCard(app, `Customer ${stopNumber}`)).toBeInViewport({ ratio: 1 });
    }
  });
}

test('a customer with nothing due gets a stop from a one-off order', async ({ app, owner }) => {
  await createProduct(owner);
  await createCustomer(owner, { routeId: (await createRoute(owner)).id });
  await openRouteRun(app, owner);

  await app.pressButton('One-off order');
  await app.page.getByRole('radio', { name: 'Asha Patil' }).click();
  await app.pressButton('Increase Quantity');
  await app.pressButton('Save');
  await app.pressButton('Delivered');

  await expect
    .poll(() => listServerRows(owner, 'deliveries'))
    .toMatchObject([{ subscriptionId: null, deliveredQty: 2 }]);
});

test('a date that the phone no longer stores can be marked', async ({ app, owner, server }) => {
  await createStop(owner);
  await server.setDate('2026-11-25');
  await app.open(owner);
  await app.pressButton(/^Date/);
  await app.pickDate('2026-11-12');
  await app.pressButton(/^Route A/);

  await app.pressButton('Delivered');

  await expect.poll(() => listServerRows(owner, 'products')).toMatchObject([{ stockBalance: -1 }]);
  await expect(app.getText('Synced')).toBeVisible();
  await expect(app.getText('Delivered · 1 L Cow milk')).toBeVisible();
});

for (const { view, buttonName } of [
  { view: 'Route Run', buttonName: '+Extra' },
  { view: 'the pick-list', buttonName: 'Pick-list' },
  { view: 'the skip sheet', buttonName: 'Skipped' },
  { view: 'the delivery editor', buttonName: /Customer 2/ },
]) {
  test(`${view} has no accessibility violation`, async ({ app, owner }) => {
    const [, second, third] = await createRound(owner, 3);
    await markDeliveries(owner, second);
    await markDeliveries(owner, third, { status: 'skipped' });
    await openRouteRun(app, owner);

    await app.pressButton(buttonName);

    expect(await listAccessibilityViolations(app.page)).toEqual([]);
  });
}

test('scrolls to the last stop of a long route', async ({ app, owner }) => {
  await createRound(owner, 60);
  await openRouteRun(app, owner);
  await getStopCard(app, 'Customer 1').hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, 600);
    await expect(getStopCard(app, 'Customer 60')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
});
