import { listAccessibilityViolations } from './support/accessibility';
import { createMember } from './support/accounts';
import { openCustomer, selectOption } from './support/customerSteps';
import {
  createCustomer,
  createNumberedStops,
  createProduct,
  createRoute,
  createStop,
  markDeliveries,
} from './support/factories';
import { expect, test } from './support/fixtures';
import { listServerRows } from './support/serverData';

async function listStopNames(user) {
  const customers = await listServerRows(user, 'customers');
  return customers
    .sort((first, second) => first.sequence - second.sequence)
    .map(({ name }) => name);
}

test('finds a Devanagari name from its Latin spelling', async ({ app, owner }) => {
  await createCustomer(owner, { name: 'आशा पाटील', openingBalancePaise: 150_000 });
  await createCustomer(owner, { name: 'Ravi Joshi' });
  await app.open(owner);
  await app.openTab('Customers');

  await app.page.getByRole('searchbox').fill('patil');

  await expect(app.getButton(/Ravi Joshi/)).toBeHidden();
  await expect(app.getButton(/आशा पाटील/)).toContainText('₹1,500');
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
});

test('stores the containers that a new customer already holds', async ({ app, owner }) => {
  await createProduct(owner, { returnableType: 'can' });
  await app.open(owner);
  await app.openTab('Customers');

  await app.pressButton('Add customer');
  await app.getField('Name').fill('Sai Traders');
  await app.pressButton('More options');
  await app.getField('Cans already with them').fill('6');
  await app.pressButton('Save');

  await expect.poll(() => listServerRows(owner, 'customers')).toMatchObject([{ canCount: 6 }]);
});

test('inserts a new customer after a neighbour', async ({ app, owner }) => {
  const route = await createRoute(owner);
  const product = await createProduct(owner);
  await createNumberedStops(owner, { routeId: route.id, productId: product.id, stopCount: 2 });
  await app.open(owner);
  await app.openTab('Customers');

  await app.pressButton('Add customer');
  await app.getField('Name').fill('Ravi Joshi');
  await app.pressButton('Place in the route: Last stop');
  await selectOption(app, /After Customer 1/);
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
  await app.pressButton('Save');

  await expect.poll(() => listStopNames(owner)).toEqual(['Customer 1', 'Ravi Joshi', 'Customer 2']);
});

test('quick add works offline and keeps the route and product', async ({ app, owner }) => {
  await createRoute(owner);
  await createProduct(owner);
  const route = await createRoute(owner, { name: 'Route B' });
  const product = await createProduct(owner, { name: 'Toned milk' });
  await app.open(owner);
  await app.openTab('Customers');
  await app.setOffline(true);

  await app.pressButton('Quick add');
  await app.getField('Name').fill('Asha Patil');
  await app.getField('Opening balance').fill('1,500');
  await app.pressButton(/^Product:/);
  await selectOption(app, /Toned milk/);
  await app.pressButton(/^Route:/);
  await selectOption(app, 'Route B');
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
  await app.pressButton('Save and add next');
  await expect(app.getField('Name')).toBeFocused();
  await app.getField('Name').fill('Ravi Joshi');
  await app.pressButton('Save');
  await app.setOffline(false);

  await expect
    .poll(() => listServerRows(owner, 'subscriptions'))
    .toMatchObject([{ productId: product.id }, { productId: product.id }]);
  expect(await listServerRows(owner, 'customers')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ name: 'Asha Patil', routeId: route.id, balancePaise: 150_000 }),
      expect.objectContaining({ name: 'Ravi Joshi', routeId: route.id, balancePaise: 0 }),
    ]),
  );
});

test('deactivating a customer ends their subscription', async ({ app, owner }) => {
  await createStop(owner, { subscription: { startDate: '2026-11-01' } });
  await openCustomer(app, owner);

  await app.pressButton('More actions');
  await app.pressButton('Deactivate');
  await app.pressButton('Deactivate');

  await expect(app.getText('No regular delivery')).toBeVisible();
  await expect
    .poll(() => listServerRows(owner, 'subscriptions'))
    .toMatchObject([{ endDate: '2026-11-09' }]);
});

test('opens the dialer and WhatsApp with the customer’s number', async ({ app, owner }) => {
  await createCustomer(owner, { phone: '9876543210' });
  await openCustomer(app, owner);

  await app.pressButton('Call');
  await app.pressButton('WhatsApp');

  await expect
    .poll(() => app.openedUrls)
    .toEqual(['tel:+919876543210', 'https://wa.me/919876543210']);
});

test('staff see a customer without amounts or editing buttons', async ({ app, owner }) => {
  const { route } = await createStop(owner, {
    customer: { openingBalancePaise: 150_000, depositPaise: 30_000 },
  });

  await openCustomer(app, await createMember(owner, { role: 'staff', routeIds: [route.id] }));

  await expect(app.getText('Cow milk')).toBeVisible();
  await expect(app.page.getByRole('tab')).toHaveText([
    /Subscriptions/,
    /Deliveries/,
    /Returnables/,
  ]);
  await expect(app.getButton(/Edit|Pause|Add/)).toHaveCount(0);
  await expect(app.getText(/₹|No dues/)).toHaveCount(0);
});

test('edits a day older than a week from the calendar', async ({ app, owner }) => {
  const { subscription } = await createStop(owner, { subscription: { startDate: '2026-11-01' } });
  await markDeliveries(owner, subscription, { fromDate: '2026-11-01', toDate: '2026-11-09' });
  await openCustomer(app, owner, 'Deliveries');
  await expect(app.getField('Cow milk delivered: 9 L')).toBeVisible();
  expect(await listAccessibilityViolations(app.page)).toEqual([]);

  await app.pressButton('1 Nov: Delivered, 1 L');
  await app.pressButton(/^Increase/);
  await app.pressButton('Save');

  await expect(app.getButton('1 Nov: Delivered, 2 L')).toBeVisible();
  await expect.poll(() => listServerRows(owner, 'products')).toMatchObject([{ stockBalance: -10 }]);
  await expect(app.getField('Cow milk delivered: 10 L')).toBeVisible();
});

test('offline, the calendar shows days older than a week as unavailable', async ({
  app,
  owner,
}) => {
  await createStop(owner, { subscription: { startDate: '2026-11-01' } });
  await openCustomer(app, owner);
  await app.setOffline(true);

  await app.openTab('Deliveries');

  await expect(app.getText('Entries older than a week need the internet.')).toBeVisible();
  await expect(app.getButton('2 Nov: Not loaded')).toBeDisabled();
  await expect(app.getButton('3 Nov: Not marked, 1 L')).toBeEnabled();
});
