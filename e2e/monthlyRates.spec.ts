import { listAccessibilityViolations } from './support/accessibility';
import { createDeliveredMonth } from './support/billing';
import { expect, test } from './support/fixtures';
import { listServerRows } from './support/serverData';

test('bills a delivered month at a monthly rate that is entered afterwards', async ({
  app,
  owner,
}) => {
  await createDeliveredMonth(owner, { product: { name: 'Sakal', unit: 'piece', pricePaise: 700 } });
  await app.open(owner);
  await app.openTab('More');
  for (const name of ['Catalogue', /Sakal/, /^Prices/, /Current price/, 'More options'])
    await app.pressButton(name);

  await app.getField('Monthly rate').fill('199');
  await app.pressButton('Save');
  await app.pressButton('Confirm');
  await expect
    .poll(() => listServerRows(owner, 'priceVersions'))
    .toMatchObject([{ monthlyPricePaise: 19_900 }]);
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
  await app.restart();
  await app.openTab('Billing');
  await app.pressButton('Generate bills');
  await app.pressButton(/Asha Patil ₹199/);

  await expect(app.page.getByText('₹199/month, 30 of 30 days')).toBeVisible();
});
