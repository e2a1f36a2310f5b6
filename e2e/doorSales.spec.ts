import { addDays } from '@domain/dates';

import { listAccessibilityViolations } from './support/accessibility';
import { createMember, type TestMember } from './support/accounts';
import type { AppDriver } from './support/appDriver';
import { createCustomer, createProduct, createStop } from './support/factories';
import { expect, test } from './support/fixtures';
import { getStopButton, openRouteRun } from './support/rounds';
import { listServerRows } from './support/serverData';

const CUSTOMER_NAME = 'Asha Patil';

test.describe('an office that holds 6 cans', () => {
  test.beforeEach(async ({ app, owner }) => {
    await createStop(owner, {
      product: { name: 'Water', unit: 'piece', returnableType: 'can', exchangesContainers: true },
      customer: { openingContainers: { can: 6 } },
      subscription: { quantity: 6 },
    });
    await openRouteRun(app, owner);
  });

  test('gets 6 and gives 6 back in 1 tap, offline', async ({ app, owner }) => {
    await app.setOffline(true);
    await expect(app.page.getByRole('group', { name: 'Empties back' })).toContainText('6');

    await getStopButton(app, CUSTOMER_NAME, 'Delivered').click();

    await app.setOffline(false);
    await expect
      .poll(() => listServerRows(owner, 'deliveries'))
      .toMatchObject([{ deliveredQty: 6, returnedCount: 6 }]);
    expect(await listServerRows(owner, 'customers')).toMatchObject([{ canCount: 6 }]);
  });

  test('gives back the count on the stepper', async ({ app, owner }) => {
    await app.pressButton('Decrease Empties back');
    await getStopButton(app, CUSTOMER_NAME, 'Delivered').click();

    await expect.poll(() => listServerRows(owner, 'customers')).toMatchObject([{ canCount: 7 }]);
  });

  test('has its empties corrected after the delivery', async ({ app, owner }) => {
    await getStopButton(app, CUSTOMER_NAME, 'Delivered').click();
    await expect(getStopButton(app, CUSTOMER_NAME, 'Undo')).toBeEnabled();
    await getStopButton(app, CUSTOMER_NAME, 'More actions').click();
    await app.pressButton('Give more or less');

    await app.pressButton('Decrease Empties back');
    await app.pressButton('Save');

    await expect.poll(() => listServerRows(owner, 'customers')).toMatchObject([{ canCount: 7 }]);
  });
});

/** The stop's own milk costs ₹60. */
async function createGroceryStop(owner: TestMember) {
  await createProduct(owner, { name: 'Bread', unit: 'pack', pricePaise: 2500 });
  await createProduct(owner, { name: 'Eggs', unit: 'pack', pricePaise: 4200 });
  await createProduct(owner, { name: 'Curd', unit: 'pack', pricePaise: 5000 });
  return createStop(owner);
}

/** Takes 4 taps. */
async function fillBasket(app: AppDriver): Promise<void> {
  await getStopButton(app, CUSTOMER_NAME, 'Sell more').click();
  await app.pressButton(/^Add Bread/);
  await app.pressButton(/^Add Eggs/);
  await app.pressButton(/^Add Curd/);
}

test.describe('the owner at the door', () => {
  test.beforeEach(async ({ app, owner }) => {
    await createGroceryStop(owner);
    await openRouteRun(app, owner);
  });

  test('sells three more items and takes the cash in 5 taps, offline', async ({ app, owner }) => {
    await app.setOffline(true);

    await fillBasket(app);
    await expect(app.getSheet().getByText('₹177')).toBeVisible();
    expect(await listAccessibilityViolations(app.page)).toEqual([]);
    await app.getSheet().getByRole('button', { name: 'Cash' }).click();

    await app.setOffline(false);
    await expect
      .poll(() => listServerRows(owner, 'customers'))
      .toMatchObject([{ unbilledPaise: 17_700, balancePaise: -17_700 }]);
  });

  test('is told of the payment before undoing a paid sale', async ({ app, owner }) => {
    await fillBasket(app);
    await app.pressButton('UPI');

    await getStopButton(app, CUSTOMER_NAME, 'Undo').click();

    await expect(app.getSheet().getByText('₹177 received: UPI')).toBeVisible();
    await app.pressButton('Undo the sale, keep the payment');
    await expect
      .poll(() => listServerRows(owner, 'customers'))
      .toMatchObject([{ unbilledPaise: 0, balancePaise: -17_700 }]);
  });

  test('orders for a later day without delivering anything', async ({ app, owner, server }) => {
    const date = addDays(server.getToday(), 2);
    await fillBasket(app);

    await app.pressButton('More options');
    await app.pressButton(/^Date/);
    await app.pickDate(date);
    await app.pressButton('Save');

    const order = { date, status: 'pending' };
    await expect
      .poll(() => listServerRows(owner, 'deliveries'))
      .toMatchObject([order, order, order]);
  });

  test('types a quantity and a rate for a sale on account', async ({ app, owner }) => {
    await getStopButton(app, CUSTOMER_NAME, 'Sell more').click();
    await app.pressButton(/^Add Eggs/);
    await app.pressButton(/type the quantity or rate/);
    await app.getField('Quantity').fill('12');
    await app.getField('Rate for this sale').fill('40');

    await expect(app.getSheet().getByText('₹540')).toBeVisible();
    await app.pressButton('On account');

    await expect
      .poll(() => listServerRows(owner, 'customers'))
      .toMatchObject([{ unbilledPaise: 54_000, balancePaise: 0 }]);
  });
});

test('staff sell without seeing an amount', async ({ app, owner }) => {
  const { route } = await createGroceryStop(owner);
  await openRouteRun(app, await createMember(owner, { routeIds: [route.id] }));

  await fillBasket(app);

  await expect(app.getSheet()).not.toContainText('₹');
  await app.getSheet().getByRole('button', { name: 'Delivered' }).click();
  await expect
    .poll(() => listServerRows(owner, 'customers'))
    .toMatchObject([{ unbilledPaise: 17_700 }]);
});

test('Stock lists who holds containers, longest idle first', async ({ app, owner, server }) => {
  await server.setDate('2026-11-10');
  await createCustomer(owner, { name: 'Zoya Shaikh', openingContainers: { can: 3 } });
  await server.setDate('2026-11-30');
  await createCustomer(owner, { openingContainers: { can: 2 } });
  await app.open(owner);

  await app.openTab('Stock');
  await app.pressButton(/With customers.*5 cans/);

  await expect(app.getButton(/Shanti Nagar/)).toHaveText([
    /Zoya Shaikh.*3 cans.*Idle 20 days/,
    /Asha Patil.*2 cans.*Today/,
  ]);
});
