import { listAccessibilityViolations } from './support/accessibility';
import { createMember, createOwner } from './support/accounts';
import type { AppDriver } from './support/appDriver';
import { getBalancePaise } from './support/billing';
import { openCustomer, selectOption } from './support/customerSteps';
import { createCustomer, createStop, recordPayment } from './support/factories';
import { expect, test } from './support/fixtures';

async function recordUpiPayment(app: AppDriver, amountText: string): Promise<void> {
  await app.pressButton('Record payment');
  await app.getField('Amount').fill(amountText);
  await selectOption(app, 'UPI');
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
  await app.pressButton('Save');
  await app.pressButton('Done');
}

test('acceptance check 6: a UPI payment of ₹1,500 leaves ₹500 of a ₹2,000 balance', async ({
  app,
  owner,
}) => {
  const customer = await createCustomer(owner, { openingBalancePaise: 200_000 });
  await openCustomer(app, owner, 'Ledger');

  await recordUpiPayment(app, '1,500');

  await expect(app.getButton('Payment (UPI) 10 Nov 2026 − ₹1,500 ₹500 due')).toBeVisible();
  expect(await getBalancePaise(owner, customer.id)).toBe(50_000);
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
});

test('a payment recorded offline is in the ledger once, before and after it syncs', async ({
  app,
  owner,
}) => {
  await createCustomer(owner, { openingBalancePaise: 200_000 });
  await openCustomer(app, owner);
  await app.setOffline(true);
  await app.openTab('Ledger');
  const paymentRows = app.getButton(/^Payment \(UPI\)/);

  await recordUpiPayment(app, '1500');
  await expect(paymentRows).toHaveText([/Not synced$/]);
  await app.setOffline(false);

  await expect(paymentRows).toHaveText([/₹500 due$/]);
});

test('records the next payment in two taps, with the mode of the one before', async ({
  app,
  owner,
}) => {
  await createCustomer(owner, { openingBalancePaise: 438_000 });
  await createCustomer(owner, { name: 'Amit Shah', openingBalancePaise: 229_500 });
  await app.open(owner);
  await app.openTab('More');
  await app.pressButton(/^Payments/);
  await app.pressButton('Record payment');
  await app.page.getByRole('searchbox').fill('AMIT RAMESH SHAH');
  await app.pressButton(/Amit Shah/);
  await selectOption(app, 'UPI');
  await app.pressButton('Save');
  await expect(app.page.getByRole('searchbox')).toBeFocused();

  await app.page.keyboard.type('4380');
  await app.pressButton(/Asha Patil/);
  await app.pressButton('Save');

  await expect(app.getText('₹4,380 saved')).toBeVisible();
  await expect
    .poll(async () => (await owner.api.get('/payments')).data.items)
    .toMatchObject([
      { customerName: 'Asha Patil', amountPaise: 438_000, mode: 'upi' },
      { customerName: 'Amit Shah', amountPaise: 229_500, mode: 'upi' },
    ]);
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
});

test('reverses one of two payments that two phones recorded', async ({ app, owner }) => {
  const { customer, route } = await createStop(owner, {
    customer: { openingBalancePaise: 50_000 },
  });
  const payment = { customerId: customer.id, amountPaise: 50_000 };
  await recordPayment(owner, payment);
  await recordPayment(await createMember(owner, { routeIds: [route.id] }), payment);
  await app.open(owner);
  await app.pressButton('Review');

  await app.getButton('Reverse this one').last().click();
  await app.pressButton('Reverse payment');

  await expect(app.getButton('Keep both')).toBeHidden();
  await expect.poll(() => getBalancePaise(owner, customer.id)).toBe(0);
});

test('reverses a mistyped payment from the payment list', async ({ app, owner }) => {
  const customer = await createCustomer(owner, { openingBalancePaise: 150_000 });
  await recordPayment(owner, { customerId: customer.id, amountPaise: 1_000_000 });
  await app.open(owner);
  await app.openTab('More');
  await app.pressButton(/^Payments/);

  await app.pressButton(/Asha Patil/);
  await app.pressButton('Reverse payment');
  await app.getField('Reason').fill('Extra zero');
  await app.pressButton('Reverse payment');

  await expect(app.getSheet()).toBeHidden();
  await expect(app.getButton(/Asha Patil Payment reversed/)).toBeVisible();
  expect(await getBalancePaise(owner, customer.id)).toBe(150_000);
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
});

test('sorts dues by age', async ({ app, owner, server }) => {
  await createCustomer(owner, { openingBalancePaise: 29_400 });
  await server.setDate('2026-11-20');
  await createCustomer(owner, { name: 'Vijay More', openingBalancePaise: 90_000 });
  await app.open(owner);
  await app.openTab('Billing');
  await app.pressButton('Dues');

  await selectOption(app, 'Oldest first');

  await expect(app.getButton(/Due (for|since)/)).toHaveText([
    /Asha Patil.*10 days/,
    /Vijay More.*today/,
  ]);
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
});

test('shows the UPI QR code for the amount due while offline', async ({ app, server }) => {
  const owner = await createOwner(server, { upiId: 'gokul@okbank' });
  await createCustomer(owner, { openingBalancePaise: 50_000 });
  await openCustomer(app, owner, 'Ledger');
  await app.setOffline(true);

  await app.pressButton('Show UPI QR');

  await expect(app.page.getByRole('img', { name: 'UPI QR code' })).toBeVisible();
  await expect(app.getText('₹500')).toBeVisible();
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
});

test('shows the owner the cash that a member collected today', async ({ app, owner }) => {
  const { customer, route } = await createStop(owner);
  const staff = await createMember(owner, { name: 'Raju', routeIds: [route.id] });
  await recordPayment(staff, { customerId: customer.id, amountPaise: 50_000 });
  await recordPayment(staff, { customerId: customer.id, amountPaise: 20_000 });
  await app.open(owner);
  await app.openTab('More');

  await app.pressButton(/^Cash collected/);

  await expect(app.getText(/^Raju$/)).toBeVisible();
  await expect(app.getField('Total cash: ₹700')).toBeVisible();
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
});
