import { createMember, createOwner, generatePhone } from './support/accounts';
import { expect, test } from './support/fixtures';
import { listServerRows } from './support/serverData';

/** Opens an entry of More an hour after signing in, when that code no longer counts. */
async function openLater(app, owner, entryName) {
  await app.open(owner);
  await app.openTab('More');
  await owner.server.setDate(owner.server.getToday(), '07:30');
  await app.pressButton(entryName);
}

async function confirmCode(app, { server, phone }) {
  await expect(app.getSheet()).toContainText('Confirm that it is you');
  await app
    .getSheet()
    .getByLabel('6-digit code')
    .fill(await server.getSignInCode(phone));
  await app.pressButton('Confirm');
}

test('changes an existing UPI ID after a code', async ({ app, server }) => {
  const owner = await createOwner(server, { upiId: 'old@okbank' });
  await openLater(app, owner, 'Settings');
  await app.pressButton(/Business details/);
  await app.getField(/^UPI ID/).fill('new@okbank');
  await app.pressButton('Save');

  await confirmCode(app, owner);

  await expect(app.getText('Saved')).toBeVisible();
  expect(await listServerRows(owner, 'businesses')).toMatchObject([{ upiId: 'new@okbank' }]);
});

test('changes the sign-in number after a code at each number', async ({ app, owner, server }) => {
  const phone = generatePhone();
  await openLater(app, owner, 'Settings');
  await app.pressButton('Change my number');
  await app.getField('New mobile number').fill(phone);
  await app.pressButton('Send code');
  await expect(app.getField('6-digit code')).toBeVisible();
  await app.getField('6-digit code').fill(await server.getSignInCode(phone));
  await app.pressButton('Change number');

  await confirmCode(app, owner);

  await expect(app.getText(`Owner · ${phone}`)).toBeVisible();
});

test('hands the business to a member', async ({ app, owner }) => {
  const member = await createMember(owner, { name: 'Ravi' });
  await openLater(app, owner, 'Team');
  await app.pressButton(/Ravi/);
  await app.pressButton('Hand over the business');
  await app.getField(/to confirm/).fill(member.phone);
  await app.pressButton('Make them the owner');

  await confirmCode(app, owner);

  await expect(app.getButton('Settings')).toBeVisible();
  expect((await member.api.get('/me')).data.member.role).toBe('owner');
});

test("the owner signs a member's phone out", async ({ app, secondApp, owner }) => {
  await secondApp.open(await createMember(owner, { name: 'Ravi' }));
  await expect(secondApp.page.getByRole('tab')).toHaveCount(3);
  await openLater(app, owner, 'Team');
  await app.pressButton(/Ravi/);

  await app.getButton('Sign out').first().click();
  await app.pressButton('Sign that phone out');
  await expect(app.getButton('Sign that phone out')).toBeHidden();
  await secondApp.bringToForeground();

  await expect(secondApp.getText(/Please sign in again/)).toBeVisible();
});

test("a deleted account's other phone says so", async ({ app, owner }) => {
  const member = await createMember(owner);
  await app.open(member);
  await expect(app.page.getByRole('tab')).toHaveCount(3);

  await member.api.delete('/me');
  await app.bringToForeground();

  await expect(app.getText(/Your account was deleted/)).toBeVisible();
});

test('a removed member joins again on the same phone with a code', async ({ app, owner }) => {
  const member = await createMember(owner);
  await app.open(member);
  await expect(app.page.getByRole('tab')).toHaveCount(3);
  await owner.api.delete(`/members/${member.memberId}`);
  await owner.api.post('/members', { phone: member.phone, role: 'staff' });
  await app.bringToForeground();

  await app.pressButton('Join');
  await confirmCode(app, member);

  await expect(app.page.getByRole('tab')).toHaveCount(3);
});

test('someone who made a business by mistake reaches their invitation', async ({
  app,
  owner,
  server,
}) => {
  const worker = await createOwner(server, { name: 'Ravi' });
  await owner.api.post('/members', { phone: worker.phone, role: 'staff' });
  await app.open(worker);
  await app.openTab('More');
  await app.pressButton('Settings');

  await app.pressButton('Delete my business');
  await app.getField(/to confirm/).fill(worker.phone);
  await app.pressButton('Delete');

  await expect(app.getText('Join Gokul Dairy as delivery staff')).toBeVisible();
});

test('/delete-account works without JavaScript', async ({ browser, owner, server }) => {
  const context = await browser.newContext({ javaScriptEnabled: false });
  const page = await context.newPage();
  await page.goto(`${server.url}/delete-account`);

  await page.getByLabel('Mobile number').fill(owner.phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('Code')).toBeVisible();
  await page.getByLabel('Code').fill(await server.getSignInCode(owner.phone));
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByRole('status')).toContainText('Your account is deleted');
  await context.close();
});
