import { listAccessibilityViolations } from './support/accessibility';
import { createStop, markDeliveries, recordPayment } from './support/factories';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, owner }) => {
  const { customer, subscription } = await createStop(owner, {
    product: { returnableType: 'bottle' },
    customer: { openingBalancePaise: 50_000 },
    subscription: { startDate: '2026-10-31' },
  });
  await markDeliveries(owner, subscription, { fromDate: '2026-10-31', toDate: '2026-11-09' });
  await markDeliveries(owner, subscription, { extraQty: 1 });
  await recordPayment(owner, { customerId: customer.id, amountPaise: 20_000, mode: 'upi' });
  await app.open(owner);
  await app.openTab('More');
  await app.pressButton('Reports');
});

test("shows the month's sales, collections, dues and containers", async ({ app }) => {
  for (const label of [
    'Sales: ₹660',
    'Cow milk · 11 L: ₹660',
    'Route A: ₹660',
    'UPI: ₹200',
    '0 to 30 days: ₹300',
  ]) {
    await expect(app.getField(label)).toBeVisible();
  }
  await expect(app.getText('12 bottles')).toBeVisible();
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
});

test('shows the amount of a tapped bar', async ({ app }) => {
  await app.page.getByRole('img', { name: /Highest: ₹120/ }).click({ position: { x: 4, y: 60 } });

  await expect(app.getText('Sun, 1 Nov')).toBeVisible();
  await expect(app.getText('₹60')).toBeVisible();
});

test('switches to the previous month', async ({ app }) => {
  await app.pressButton('Previous month');

  await expect(app.getField('Sales: ₹60')).toBeVisible();
});
