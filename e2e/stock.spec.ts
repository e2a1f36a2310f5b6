import { listAccessibilityViolations } from './support/accessibility';
import { createProduct, createStop, markDeliveries, receiveStock } from './support/factories';
import { expect, test } from './support/fixtures';
import { listServerRows } from './support/serverData';

test('counts stock inward recorded offline exactly once', async ({ app, owner }) => {
  await createProduct(owner);
  await app.open(owner);
  await app.openTab('Stock');
  await app.setOffline(true);

  await app.pressButton('Stock inward');
  await app.getField('Quantity').fill('40.5');
  await app.pressButton('Save');
  await expect(app.getText('40.5 L')).toBeVisible();
  await app.setOffline(false);

  await expect
    .poll(() => listServerRows(owner, 'products'))
    .toMatchObject([{ stockBalance: 40.5 }]);
  await expect(app.getText('40.5 L')).toBeVisible();
});

test('flags a balance that wastage takes below zero', async ({ app, owner }) => {
  await createProduct(owner);
  await app.open(owner);
  await app.openTab('Stock');

  await app.pressButton('Adjust');
  await app.getField('Quantity').fill('2');
  await app.pressButton('Save');

  await expect(app.page.getByRole('group', { name: 'Cow milk' })).toContainText(/-2 L.*Below zero/);
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
});

for (const isOffline of [false, true]) {
  test(`lists inward and delivered movements ${isOffline ? 'offline' : 'online'}`, async ({
    app,
    owner,
  }) => {
    const { product, subscription } = await createStop(owner);
    await receiveStock(owner, { productId: product.id, qty: 20 });
    await markDeliveries(owner, subscription);
    await app.open(owner);
    await app.openTab('Stock');
    await app.setOffline(isOffline);

    await app.pressButton('Stock history');

    await expect(app.getText('+20 L')).toBeVisible();
    await expect(app.getText('-1 L')).toBeVisible();
  });
}
