import { randomUUID } from 'node:crypto';

import { listAccessibilityViolations } from './support/accessibility';
import { openCustomer, selectOption } from './support/customerSteps';
import { createCustomer, createProduct, createStop, createSubscription } from './support/factories';
import { expect, test } from './support/fixtures';
import { applyPayloads, listServerRows } from './support/serverData';

function submitSheet(app, name) {
  return app.getSheet().getByRole('button', { name, exact: true }).click();
}

async function openNewSubscription(app, owner) {
  await createProduct(owner);
  await createCustomer(owner);
  await openCustomer(app, owner);
  await app.pressButton('Add subscription');
}

test('acceptance check 2: a pause from the 10th to the 12th removes the stop until the 13th', async ({
  app,
  owner,
  server,
}) => {
  await createStop(owner);
  await openCustomer(app, owner);

  await app.pressButton('Pause');
  await app.pressButton(/^From:/);
  await app.pickDate('2026-11-10');
  await app.pressButton(/^To:/);
  await app.pickDate('2026-11-12');
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
  await submitSheet(app, 'Pause');
  await expect.poll(() => listServerRows(owner, 'pauses')).toHaveLength(1);
  await app.pressButton('Back');
  await app.openTab('Today');

  for (const day of [10, 11, 12]) {
    await server.setDate(`2026-11-${day}`);
    await expect(app.getButton(new RegExp(`${day} Nov`))).toBeVisible();
    await expect(app.getButton(/Route A/)).toContainText('No stops on this day');
  }
  await server.setDate('2026-11-13');
  await expect(app.getButton(/Route A/)).toContainText('1 pending');
  const { data } = await owner.api.get('/deliveries', {
    params: { fromDate: '2026-11-10', toDate: '2026-11-13' },
  });
  expect(data.items).toMatchObject([{ date: '2026-11-13', status: 'pending' }]);
});

test('previews and saves a weekdays subscription', async ({ app, owner }) => {
  await openNewSubscription(app, owner);

  await selectOption(app, 'Days of the week');
  await app.page.getByRole('checkbox', { name: 'Thu' }).click();
  await app.page.getByRole('checkbox', { name: 'Mon' }).click();
  await expect(app.getField('11 Nov: No delivery')).toBeVisible();
  await expect(app.getField('12 Nov: 1 L')).toBeVisible();
  await app.pressButton('Save');

  await expect
    .poll(() => listServerRows(owner, 'subscriptions'))
    .toMatchObject([{ pattern: 'weekdays', weekdays: [1, 4] }]);
});

test('requires a date for a custom-dates subscription', async ({ app, owner }) => {
  await openNewSubscription(app, owner);

  await selectOption(app, 'Chosen dates');
  await app.pressButton('Save');
  await expect(app.getText('Choose at least one date')).toBeVisible();
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
  await app.page.getByRole('checkbox', { name: '20 Nov' }).click();
  await app.pressButton('Save');

  await expect
    .poll(() => listServerRows(owner, 'subscriptions'))
    .toMatchObject([{ pattern: 'custom', customDates: ['2026-11-20'] }]);
});

test('changes the quantity from tomorrow', async ({ app, owner }) => {
  await createStop(owner, { product: { quantityStep: 0.5 } });
  await openCustomer(app, owner);

  await app.pressButton('Quantity');
  await app.pressButton('Increase Quantity');
  await app.pressButton('Save');

  await expect(app.getText('1.5 L from 11 Nov')).toBeVisible();
  await expect
    .poll(() => listServerRows(owner, 'subscriptionVersions'))
    .toMatchObject([{ quantity: 1.5, effectiveFrom: '2026-11-11' }]);
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
});

test('plans a pattern change on the same card, postpones it and removes it', async ({
  app,
  owner,
}) => {
  await createStop(owner, { subscription: { startDate: '2026-11-01' } });
  await openCustomer(app, owner);

  await app.pressButton('Edit or end Cow milk');
  await app.pressButton('Edit subscription');
  await selectOption(app, 'Alternate days');
  await app.pressButton('Save');
  await expect(app.getText('Alternate days from 11 Nov')).toBeVisible();

  await app.pressButton('Change');
  await submitSheet(app, 'Edit');
  await app.pressButton(/^Changes apply from:/);
  await app.pickDate('2026-11-14');
  await app.pressButton('Save');
  await expect(app.getText('Alternate days from 14 Nov')).toBeVisible();
  await expect(app.getField('12 Nov: 1 L')).toBeVisible();

  await app.pressButton('Change');
  await submitSheet(app, 'Remove');
  await expect(app.getText('Remove this change?')).toBeVisible();
  await submitSheet(app, 'Remove');
  await expect(app.getField('15 Nov: 1 L')).toBeVisible();
});

test('shows a planned quantity when its date is chosen, and replaces it', async ({
  app,
  owner,
}) => {
  await createStop(owner, { subscription: { startDate: '2026-11-01' } });
  await openCustomer(app, owner);
  await app.pressButton('Quantity');
  await app.pressButton('Increase Quantity');
  await app.pressButton(/^From:/);
  await app.pickDate('2026-11-25');
  await app.pressButton('Save');

  await app.pressButton('Edit or end Cow milk');
  await app.pressButton('Edit subscription');
  await app.pressButton(/^Changes apply from:/);
  await app.pickDate('2026-11-25');
  await app.pressButton('Decrease Quantity');
  await app.pressButton('Save');

  await expect(app.getText('1 L from 25 Nov')).toBeVisible();
});

test('asks before a second subscription to the same product and shift', async ({ app, owner }) => {
  await createStop(owner);
  await openCustomer(app, owner);
  await app.pressButton('Add subscription');

  await app.pressButton('Save');
  await expect(app.getText('Deliver this twice?')).toBeVisible();
  await submitSheet(app, 'Keep both');

  await expect(app.getButton('Pause everything')).toBeVisible();
});

test('cancels a subscription before its first day', async ({ app, owner }) => {
  await createStop(owner, { subscription: { startDate: '2026-11-15' } });
  await openCustomer(app, owner);

  await app.pressButton('Edit or end Cow milk');
  await app.pressButton('End subscription');
  await submitSheet(app, 'End subscription');

  await expect(app.getText('No regular delivery')).toBeVisible();
  await expect
    .poll(() => listServerRows(owner, 'subscriptions'))
    .toMatchObject([{ endDate: '2026-11-14' }]);
});

test('pauses and resumes both shifts with one action each', async ({ app, owner }) => {
  const { customer, product } = await createStop(owner);
  await createSubscription(owner, {
    customerId: customer.id,
    productId: product.id,
    shift: 'evening',
  });
  await openCustomer(app, owner);

  await app.pressButton('Pause everything');
  await selectOption(app, 'Today');
  await submitSheet(app, 'Pause');
  await app.pressButton('Resume everything');
  await submitSheet(app, 'Resume');

  const pause = { fromDate: '2026-11-10', toDate: '2026-11-10' };
  await expect.poll(() => listServerRows(owner, 'pauses')).toMatchObject([pause, pause]);
});

test('extends a running pause', async ({ app, owner }) => {
  const { subscription } = await createStop(owner, { subscription: { startDate: '2026-11-01' } });
  const dates = { fromDate: '2026-11-09', toDate: '2026-11-13' };
  await applyPayloads(owner, 'pause', [
    { id: randomUUID(), subscriptionId: subscription.id, ...dates },
  ]);
  await openCustomer(app, owner);

  await app.pressButton('Change');
  await submitSheet(app, 'Edit');
  await app.pressButton(/^To:/);
  await app.pickDate('2026-11-16');
  await submitSheet(app, 'Save');

  await expect(app.getText('Paused 9 Nov to 16 Nov')).toBeVisible();
});

test('a pause also covers the subscription that continues this one', async ({ app, owner }) => {
  const { subscription } = await createStop(owner, { subscription: { endDate: '2026-11-12' } });
  const { customerId, productId } = subscription;
  await createSubscription(owner, { customerId, productId, startDate: '2026-11-13' });
  await openCustomer(app, owner);

  await app.getButton('Pause').first().click();
  await submitSheet(app, 'Pause');

  await expect(app.getField('14 Nov: Paused')).toBeVisible();
});
