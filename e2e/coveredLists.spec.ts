import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { applyPayloads } from './support/serverData';

const CUSTOMER_COUNT = 200;

test.beforeEach(async ({ app, owner }) => {
  const customers = Array.from({ length: CUSTOMER_COUNT }, (_, index) => ({
    id: randomUUID(),
    name: `Debtor ${100 + index}`,
    openingBalancePaise: 10_000,
  }));
  await applyPayloads(owner, 'customer', customers);
  await app.open(owner);
  await app.openTab('Customers');
  await expect(app.getText('Debtor 100')).toBeVisible();
});

test('a list that another screen has covered mounts only the rows near the viewport', async ({
  app,
}) => {
  await app.getText('Debtor 100').click();
  await expect(app.page.getByRole('heading', { name: 'Debtor 100' })).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getText('Debtor 101')).toBeVisible();

  expect(await app.page.getByText(/^Debtor \d+$/).count()).toBeLessThan(30);
});

test('a list that another screen has covered keeps its scroll position', async ({ app }) => {
  await app.getText('Debtor 100').hover();
  await app.page.mouse.wheel(0, 3_000);
  const row = app.getText('Debtor 140');
  await row.click();
  await expect(app.page.getByRole('heading', { name: 'Debtor 140' })).toBeVisible();

  await app.pressButton('Back');

  await expect(row).toBeInViewport();
});
