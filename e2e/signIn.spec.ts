import { listAccessibilityViolations } from './support/accessibility';
import { createUser, generatePhone } from './support/accounts';
import { expect, test } from './support/fixtures';

async function requestCode(app, phone) {
  await app.open(null);
  await app.getField('Mobile number').fill(phone);
  await app.pressButton('Send code');
  await expect(app.getField('6-digit code')).toBeVisible();
}

async function openAsInvitedUser(app, owner) {
  const user = createUser(owner.server);
  await owner.api.post('/members', { phone: user.phone, role: 'staff' });
  await app.open(user);
  await expect(app.getText('Join Gokul Dairy as delivery staff')).toBeVisible();
}

test('a new user signs in, sets up a business and reaches the empty Today', async ({
  app,
  server,
}) => {
  const phone = generatePhone();
  await requestCode(app, phone);
  await app.getField('6-digit code').fill(await server.getSignInCode(phone));
  await app.pressButton('Sign in');

  await app.getField('Business name').fill('Sai Water Supply');
  await app.pressButton('Create business');

  await expect(app.getText('Sai Water Supply')).toBeVisible();
  await expect(app.getButton(/Add product/)).toBeVisible();
});

test('an expired code is refused inline', async ({ app, server }) => {
  const phone = generatePhone();
  await requestCode(app, phone);
  await server.setDate(server.getToday(), '06:30');

  await app.getField('6-digit code').fill(await server.getSignInCode(phone));
  await app.pressButton('Sign in');

  await expect(app.getText('That code has expired. Ask for a new one.')).toBeVisible();
});

test('an invited user joins after confirming', async ({ app, owner }) => {
  await openAsInvitedUser(app, owner);

  await app.pressButton('Join');

  await expect(app.getText('Gokul Dairy')).toBeVisible();
});

test.describe('accessibility', () => {
  test('Sign-in has no violations', async ({ app }) => {
    await requestCode(app, generatePhone());
    expect(await listAccessibilityViolations(app.page)).toEqual([]);

    await app.pressButton('Use another number');
    expect(await listAccessibilityViolations(app.page)).toEqual([]);
  });

  test('the invitation and Business Setup have no violations', async ({ app, owner }) => {
    await openAsInvitedUser(app, owner);
    expect(await listAccessibilityViolations(app.page)).toEqual([]);

    await app.pressButton('Start my own business');
    expect(await listAccessibilityViolations(app.page)).toEqual([]);
  });
});
