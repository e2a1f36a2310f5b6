import { listAccessibilityViolations } from './support/accessibility';
import { createMember, createUser } from './support/accounts';
import type { AppDriver } from './support/appDriver';
import { createProduct } from './support/factories';
import { expect, test } from './support/fixtures';
import { listServerRows } from './support/serverData';

async function openSettings(app: AppDriver) {
  await app.openTab('More');
  await app.pressButton('Settings');
}

test('saves the invoice prefix, UPI ID and monthly charge', async ({ app, owner }) => {
  await app.open(owner);
  await openSettings(app);

  await app.pressButton(/Business details/);
  await app.getField(/^UPI ID/).fill('gokul@okbank');
  await app.getField('Invoice prefix').fill('gkl');
  await app.pressButton('More options');
  await app.getField('Monthly delivery charge').fill('10');
  await app.pressButton('Save');

  await expect(app.getButton(/Business details/)).toContainText('GKL');
  expect(await listServerRows(owner, 'businesses')).toMatchObject([
    { upiId: 'gokul@okbank', monthlyChargePaise: 1000 },
  ]);
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
});

test('warns about unsynced entries before signing out', async ({ app, owner }) => {
  await createProduct(owner);
  await app.open(owner);
  await app.openTab('Stock');
  await app.setOffline(true);
  await app.pressButton('Stock inward');
  await app.getField('Quantity').fill('5');
  await app.pressButton('Save');

  await openSettings(app);
  await app.pressButton('Sign out');

  await expect(app.getSheet()).toContainText('1 entry has not been sent yet');
});

test('deletes the business only after the typed confirmation', async ({ app, owner }) => {
  await app.open(owner);
  await openSettings(app);

  await app.pressButton('Delete the business');
  await expect(app.getButton('Delete')).toBeDisabled();
  await app.getField(/to confirm/).fill(owner.phone);
  await app.pressButton('Delete');

  await expect(app.getField('Business name')).toBeVisible();
  expect((await owner.api.get('/me')).data.business).toBeNull();
});

test('a staff member deletes their own account', async ({ app, owner }) => {
  const staff = await createMember(owner);
  await app.open(staff);
  await app.openTab('Settings');

  await app.pressButton('Delete my account');
  await app.getField(/to confirm/).fill(staff.phone);
  await app.pressButton('Delete');

  await expect(app.getField('Mobile number')).toBeVisible();
  expect((await owner.api.get('/members')).data.items).toMatchObject([{ role: 'owner' }]);
});

test("an owner's account is deleted together with the business", async ({ app, owner, server }) => {
  await app.open(owner);
  await openSettings(app);

  await app.pressButton('Delete my account');
  await app.getField(/to confirm/).fill(owner.phone);
  await app.pressButton('Delete');

  await expect(app.getButton('Send code')).toBeVisible();
  expect((await createUser(server, owner.phone).api.get('/me')).data.business).toBeNull();
});

test('a user without a business deletes their account', async ({ app, server }) => {
  const user = createUser(server);
  await user.api.get('/me');
  await app.open(user);

  await app.pressButton('Delete my account');
  await app.pressButton('Delete');

  await expect(app.getButton('Send code')).toBeVisible();
  await expect(user.api.get('/me')).rejects.toThrow('UNAUTHENTICATED');
});
