import type { TestUser } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createRound, getStopButton, openRouteRun } from './support/rounds';
import { listServerRows } from './support/serverData';

async function getServerTotals(owner: TestUser) {
  const deliveries = await listServerRows(owner, 'deliveries');
  const [product] = await listServerRows(owner, 'products');
  return {
    deliveredCount: deliveries.filter(({ status }) => status === 'delivered').length,
    stockBalance: product.stockBalance,
  };
}

test.beforeEach('mark five stops offline', async ({ app, owner }) => {
  await createRound(owner, 6);
  await openRouteRun(app, owner);
  await app.setOffline(true);
  for (const stopNumber of [1, 2, 3, 4, 5]) {
    await getStopButton(app, `Customer ${stopNumber}`, 'Delivered').click();
  }
  await expect(app.getText('5 unsynced')).toBeVisible();
});

test('acceptance check 4: five offline marks reach the server on reconnecting', async ({
  app,
  owner,
}) => {
  await app.setOffline(false);

  await expect(app.getText('Synced')).toBeVisible();
  expect(await getServerTotals(owner)).toEqual({ deliveredCount: 5, stockBalance: -5 });
});

test('five offline marks survive a restart', async ({ app }) => {
  await app.restart();
  await app.pressButton(/^Route A/);

  await expect(app.getText('5 of 6 marked')).toBeVisible();
  await expect(app.getText('5 unsynced')).toBeVisible();
});

test('acceptance check 4: the five marks are stored once when the first response is lost', async ({
  app,
  owner,
}) => {
  const batchSizes: number[] = [];
  await app.page.route('**/outbox', async (route) => {
    batchSizes.push(route.request().postDataJSON().items.length);
    const response = await route.fetch();
    await (batchSizes.length === 1 ? route.abort('connectionreset') : route.fulfill({ response }));
  });

  await app.setOffline(false);

  await expect(app.getText('Synced')).toBeVisible();
  expect(batchSizes).toEqual([5, 5]);
  expect(await getServerTotals(owner)).toEqual({ deliveredCount: 5, stockBalance: -5 });
});
