import { listAccessibilityViolations } from './support/accessibility';
import { createMember, type TestMember } from './support/accounts';
import { getBalancePaise } from './support/billing';
import { markDeliveries, recordPayment } from './support/factories';
import { expect, test } from './support/fixtures';
import { createRound } from './support/rounds';

/** Ravi is removed, then sends three deliveries and ₹378. Returns the payer's id. */
async function sendRemovedMemberRound(owner: TestMember): Promise<string> {
  const subscriptions = await createRound(owner, 3);
  const [{ customerId }] = subscriptions;
  const ravi = await createMember(owner, { name: 'Ravi', role: 'manager' });
  await owner.api.delete(`/members/${ravi.memberId}`);
  await expect(markDeliveries(ravi, subscriptions)).rejects.toThrow('MEMBER_REMOVED');
  await expect(recordPayment(ravi, { customerId, amountPaise: 37_800 })).rejects.toThrow(
    'MEMBER_REMOVED',
  );
  return customerId;
}

test("Accept all books a removed member's round", async ({ app, owner }) => {
  const customerId = await sendRemovedMemberRound(owner);
  await app.open(owner);
  await app.pressButton('Review');
  await expect(app.getText('Today · 4 entries')).toBeVisible();
  expect(await listAccessibilityViolations(app.page)).toEqual([]);

  await app.pressButton('Accept all');
  await app.pressButton('Yes, accept');

  await expect(app.getText('Nothing to review')).toBeVisible();
  expect(await getBalancePaise(owner, customerId)).toBe(-37_800);
});

test('a double tap decides one card', async ({ app, owner }) => {
  await sendRemovedMemberRound(owner);
  await app.open(owner);
  await app.pressButton('Review');
  const button = app.getButton('Accept').first();
  await button.hover();

  await app.page.mouse.down();
  await app.page.mouse.up();
  await app.page.waitForTimeout(200);
  await app.page.mouse.down();
  await app.page.mouse.up();

  await expect(app.getText('Today · 3 entries')).toBeVisible();
  await expect(button).toBeEnabled();
  expect((await owner.api.get('/reviews')).data.pendingCount).toBe(3);
});
