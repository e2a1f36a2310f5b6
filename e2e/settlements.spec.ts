import { listAccessibilityViolations } from './support/accessibility';
import { createMember, type TestMember } from './support/accounts';
import type { AppDriver } from './support/appDriver';
import {
  createNumberedStops,
  createStop,
  markDeliveries,
  recordPayment,
} from './support/factories';
import { expect, test } from './support/fixtures';
import { listServerRows } from './support/serverData';

/** Ramesh took 40 L, delivered 35 L, skipped 5 L and collected ₹3,520. */
async function openRounds(app: AppDriver, owner: TestMember) {
  const { route, product, customer, subscription } = await createStop(owner, {
    subscription: { quantity: 35 },
  });
  const skippedStops = await createNumberedStops(owner, {
    routeId: route.id,
    productId: product.id,
    stopCount: 1,
    quantity: 5,
  });
  const staff = await createMember(owner, { name: 'Ramesh', routeIds: [route.id] });
  await markDeliveries(staff, subscription);
  await markDeliveries(staff, skippedStops, { status: 'skipped' });
  await recordPayment(staff, { customerId: customer.id, amountPaise: 352_000 });
  await app.open(owner);
  await app.openTab('More');
  await app.pressButton('Close the round');
  return { staff, subscription, card: app.page.getByRole('group', { name: 'Ramesh' }) };
}

test('closes a round in one tap, offline, when all agrees', async ({ app, owner }) => {
  const { card } = await openRounds(app, owner);
  await app.setOffline(true);

  await app.pressButton('All correct, close');

  await expect(card).toContainText(/Closed.*Tallies/);
  await app.setOffline(false);
  await expect
    .poll(() => listServerRows(owner, 'settlements'))
    .toMatchObject([
      { handedOverPaise: 352_000, lines: [{ loadedQty: 40, deliveredQty: 35, returnedQty: 5 }] },
    ]);
});

test('shows 1 short and ₹320 carried', async ({ app, owner }) => {
  const { card } = await openRounds(app, owner);
  await app.pressButton('Enter counts');

  await app.getField('Returned').fill('4');
  await app.pressButton('Add expense');
  await app.getField('Amount').fill('200');
  await app.pressButton('Save');
  await expect(app.getField('Handed over')).toHaveValue('3320');
  await app.getField('Handed over').fill('3000');
  await app.pressButton('Close round');

  await expect(card).toContainText(/1 L short.*Carried forward₹320/);
  await expect.poll(() => listServerRows(owner, 'products')).toMatchObject([{ stockBalance: -36 }]);
});

test('says what a mark and a payment changed after the closing', async ({ app, owner }) => {
  const { card, staff, subscription } = await openRounds(app, owner);
  await app.pressButton('All correct, close');
  await expect(card).toContainText('Closed');

  await markDeliveries(staff, subscription, { extraQty: -1 });
  await recordPayment(staff, { customerId: subscription.customerId, amountPaise: 10_000 });
  await app.bringToForeground();

  await expect(card).toContainText(/was 35 L, now 34 L.*was ₹0, now ₹100.*1 L short/s);
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
});
