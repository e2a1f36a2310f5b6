import { listAccessibilityViolations } from './support/accessibility';
import { loseNextResponse } from './support/billing';
import { openCustomer } from './support/customerSteps';
import { createStop, markDeliveries } from './support/factories';
import { expect, test } from './support/fixtures';
import { listServerRows } from './support/serverData';

test('a home that took 9 cans, lost one and applies its ₹300 deposit owes ₹165', async ({
  app,
  owner,
  server,
}) => {
  await server.setDate('2026-11-25');
  const { subscription } = await createStop(owner, {
    product: { name: 'Water can', packSize: 20, pricePaise: 3500, returnableType: 'can' },
    customer: { depositPaise: 30_000 },
    subscription: { startDate: '2026-11-16' },
  });
  await markDeliveries(owner, subscription, { fromDate: '2026-11-16', toDate: '2026-11-24' });
  await openCustomer(app, owner);
  await app.pressButton('More actions');
  await app.pressButton('Close account');

  await app.getText('Close without billing them').click();
  await app.pressButton('Increase Lost or broken');
  await app.getField(/^Total charge/).fill('150');
  await expect(app.getField('Left to collect: ₹165')).toBeVisible();
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
  await app.pressButton('Bill and close account');

  await expect(app.getText('Account closed')).toBeVisible();
  await expect(app.getField('Left to collect: ₹165')).toBeVisible();
  expect(await listServerRows(owner, 'customers')).toMatchObject([
    { active: false, balancePaise: 16_500, canCount: 0, depositPaise: 0 },
  ]);
});

test('records that an advance was given back', async ({ app, owner }) => {
  await createStop(owner, { customer: { openingBalancePaise: -10_000 } });
  await openCustomer(app, owner);
  await app.pressButton('More actions');
  await app.pressButton('Close account');
  await app.getText('Close without billing them').click();
  await app.pressButton('Bill and close account');

  await app.pressButton('I gave the advance back');

  await expect.poll(() => listServerRows(owner, 'customers')).toMatchObject([{ balancePaise: 0 }]);
});

test('shows the deposit to give back after a lost response', async ({ app, owner }) => {
  const { subscription } = await createStop(owner, { customer: { depositPaise: 20_000 } });
  await markDeliveries(owner, subscription);
  await openCustomer(app, owner);
  await app.pressButton('More actions');
  await app.pressButton('Close account');
  await loseNextResponse(app, '**/close');

  await app.pressButton('Bill and close account');

  await expect(app.getText('Account closed')).toBeVisible();
  await expect(app.getField('Give back: ₹140')).toBeVisible();
});
