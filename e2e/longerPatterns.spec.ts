import { listAccessibilityViolations } from './support/accessibility';
import { openCustomer, selectOption } from './support/customerSteps';
import { createCustomer, createProduct, createStop, createSubscription } from './support/factories';
import { expect, test } from './support/fixtures';
import { applyPayloads, listServerRows } from './support/serverData';

test('saves month days after an invalid interval was typed', async ({ app, owner }) => {
  await createProduct(owner);
  await createCustomer(owner);
  await openCustomer(app, owner);
  await app.pressButton('Add subscription');
  await app.pressButton('More options');

  await selectOption(app, 'Every few days');
  await expect(app.getField('13 Nov: 1 L')).toBeVisible();
  await app.getField('Once in how many days').fill('0');
  await selectOption(app, 'Dates of the month');
  for (const name of ['31', '5'])
    await app.page.getByRole('checkbox', { name, exact: true }).click();
  await expect(app.getText(/^After that: .*30 Nov/)).toBeVisible();
  await app.pressButton('Save');

  await expect(app.getText('Every month on 5, 31')).toBeVisible();
  await expect
    .poll(() => listServerRows(owner, 'subscriptions'))
    .toMatchObject([{ pattern: 'monthly', monthDays: [5, 31], intervalDays: null }]);
});

test("moves an issue onto today's round while offline", async ({ app, owner }) => {
  await createStop(owner, { subscription: { pattern: 'issue' } });
  await app.open(owner);
  await expect(app.getButton(/Route A/)).toContainText('No stops on this day');
  await app.setOffline(true);
  await app.openTab('More');
  await app.pressButton('Catalogue');

  await app.pressButton('New issue');
  await selectOption(app, 'Tomorrow');
  await expect(app.getText(/^Goes to 1 customer/)).toBeVisible();
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
  await app.pressButton('Put on the round');
  await app.pressButton('New issue');
  await app.pressButton('Change');
  await app.pressButton('Edit');
  await app.getSheet().getByRole('radio', { name: 'Today' }).click();
  await app.pressButton('Save');
  await expect(app.getText('Move this issue')).toBeHidden();
  await app.getSheet().getByRole('button', { name: 'Close' }).last().click();
  await app.pressButton('Back');
  await app.openTab('Today');

  await expect(app.getButton(/Route A/)).toContainText('1 pending');
  await app.setOffline(false);
  await expect
    .poll(() => listServerRows(owner, 'productIssues'))
    .toMatchObject([{ deliveryDate: '2026-11-10' }]);
});

test("counts only the longer patterns that are due in tomorrow's pick-list", async ({
  app,
  owner,
}) => {
  const { product, customer } = await createStop(owner, { subscription: { pattern: 'issue' } });
  const productId = product.id;
  await applyPayloads(owner, 'productIssue', [{ productId, deliveryDate: '2026-11-11' }]);
  for (const terms of [
    { quantity: 2, pattern: 'monthly', monthDays: [11] },
    { quantity: 4, pattern: 'interval', intervalDays: 14, startDate: '2026-10-28' },
    { quantity: 8, pattern: 'interval', intervalDays: 14, startDate: '2026-11-04' },
  ]) {
    await createSubscription(owner, { ...terms, productId, customerId: customer.id });
  }
  await app.open(owner);

  await app.pressButton(/^Tomorrow/);
  await app.pressButton('Pick-list');

  await expect(app.getText(/^7 L$/)).toBeVisible();
});
