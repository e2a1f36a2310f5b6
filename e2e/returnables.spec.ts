import { listAccessibilityViolations } from './support/accessibility';
import { openCustomer, selectOption } from './support/customerSteps';
import { createCustomer } from './support/factories';
import { expect, test } from './support/fixtures';
import { listServerRows } from './support/serverData';

test.beforeEach(async ({ app, owner }) => {
  await createCustomer(owner, { openingContainers: { bottle: 2 }, depositPaise: 30_000 });
  await openCustomer(app, owner, 'Returnables');
});

test('lists a return that was recorded offline', async ({ app }) => {
  await app.setOffline(true);

  await app.pressButton('Record return');
  await app.pressButton('Save');

  await expect(app.getField('Bottles held: 1')).toBeVisible();
  await expect(app.getText('Returned: 1 bottle')).toBeVisible();
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
});

test('charges for a lost container', async ({ app, owner }) => {
  await app.pressButton('Given or lost');
  await app.pressButton('Lost or broken');
  await app.getField('Total charge').fill('150');
  await app.pressButton('Save');

  await expect
    .poll(() => listServerRows(owner, 'customers'))
    .toMatchObject([{ bottleCount: 1, balancePaise: 15_000 }]);
});

test('refunds part of the deposit', async ({ app, owner }) => {
  await app.pressButton('Record deposit');
  await selectOption(app, 'Refunded');
  await app.getField('Amount').fill('100');
  await app.pressButton('Save');
  await app.pressButton('History');

  await expect(app.getText('-₹100')).toBeVisible();
  expect(await listServerRows(owner, 'customers')).toMatchObject([
    { depositPaise: 20_000, balancePaise: 0 },
  ]);
});
