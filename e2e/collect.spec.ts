import { listAccessibilityViolations } from './support/accessibility';
import { createMember } from './support/accounts';
import { getBalancePaise } from './support/billing';
import { createStop } from './support/factories';
import { expect, test } from './support/fixtures';

test('staff with view_dues collect ₹139 of ₹139.50 offline, which clears the dues', async ({
  app,
  owner,
}) => {
  const { customer, route } = await createStop(owner, {
    customer: { openingBalancePaise: 13_950 },
  });
  const staff = await createMember(owner, {
    routeIds: [route.id],
    perms: ['collect_cash', 'view_dues'],
  });
  await app.open(staff);
  await app.pressButton(/₹139.50/);
  await app.setOffline(true);

  await app.pressButton('Part');
  await app.getField('Amount').fill('139');
  await app.pressButton('Save');
  await expect(app.getText('Round-off ₹0.50')).toBeVisible();
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
  await app.setOffline(false);

  await expect.poll(() => getBalancePaise(owner, customer.id)).toBe(0);
});
