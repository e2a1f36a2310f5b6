import { listAccessibilityViolations } from './support/accessibility';
import {
  billMonth,
  createDeliveredMonth,
  getBalancePaise,
  loseNextResponse,
} from './support/billing';
import { openCustomer } from './support/customerSteps';
import { createCustomer, markDeliveries } from './support/factories';
import { expect, test } from './support/fixtures';

const MARCH = '2027-03';

test('acceptance check 11: editing a billed March delivery is blocked, with an adjustment offered', async ({
  app,
  owner,
}) => {
  const { customer } = await createDeliveredMonth(owner, { month: MARCH });
  await billMonth(owner, MARCH);
  await openCustomer(app, owner, 'Deliveries');
  await app.pressButton('Previous month');

  await app.pressButton(/^10 Mar/);

  await expect(app.getText('This day is on a final bill')).toBeVisible();
  await expect(app.getButton('Save')).toBeHidden();
  await app.pressButton('Add adjustment');
  await expect(app.getField('Reduce dues: ₹60')).toBeVisible();
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
  await app.pressButton('Save');
  await expect.poll(() => getBalancePaise(owner, customer.id)).toBe(180_000);
});

test('acceptance check 11: the edit is blocked offline too, and the adjustment asks for a connection', async ({
  app,
  owner,
}) => {
  await createDeliveredMonth(owner, { month: MARCH });
  await billMonth(owner, MARCH);
  await openCustomer(app, owner);
  await app.setOffline(true);
  await app.openTab('Deliveries');
  await app.pressButton('Previous month');

  await app.pressButton(/^30 Mar/);

  await expect(app.getText('This day is on a final bill')).toBeVisible();
  await expect(app.getButton('Save')).toBeHidden();
  await app.pressButton('Add adjustment');
  await expect(app.getText(/^An adjustment needs the internet/)).toBeVisible();
});

test('a plain adjustment appears in the ledger with its reason', async ({ app, owner }) => {
  await createCustomer(owner, { openingBalancePaise: 50_000 });
  await openCustomer(app, owner, 'Ledger');

  await app.pressButton('Adjustment');
  await app.getField('Amount').fill('50');
  await app.getField('Reason').fill('Spoiled milk');
  await app.pressButton('Save');

  await expect(app.getText('₹450 due')).toBeVisible();
  await expect(app.getText('Spoiled milk')).toBeVisible();
});

for (const { buttonName, expectedBalancePaise } of [
  { buttonName: 'Accept', expectedBalancePaise: 174_000 },
  { buttonName: 'Dismiss', expectedBalancePaise: 180_000 },
]) {
  test(`${buttonName} on a late skip in Needs review leaves a balance of ${expectedBalancePaise} paise`, async ({
    app,
    owner,
  }) => {
    const { customer, subscription } = await createDeliveredMonth(owner);
    await billMonth(owner);
    const lateSkip = markDeliveries(owner, subscription, {
      fromDate: '2026-11-30',
      status: 'skipped',
    });
    await expect(lateSkip).rejects.toThrow('PERIOD_LOCKED');
    await app.open(owner);
    await app.pressButton('Review');
    await expect(app.getText('Cow milk · Skipped')).toBeVisible();
    expect(await listAccessibilityViolations(app.page)).toEqual([]);

    await app.pressButton(buttonName);

    await expect(app.getText('Nothing to review')).toBeVisible();
    expect(await getBalancePaise(owner, customer.id)).toBe(expectedBalancePaise);
  });
}

test('an adjustment that is edited after a lost response is reported as saved', async ({
  app,
  owner,
}) => {
  const customer = await createCustomer(owner, { openingBalancePaise: 50_000 });
  await openCustomer(app, owner, 'Ledger');
  await app.pressButton('Adjustment');
  await app.getField('Amount').fill('50');
  await app.getField('Reason').fill('Spoiled');
  await loseNextResponse(app, '**/adjustments');
  await app.pressButton('Save');
  await app.getText(/^Could not connect/).waitFor();

  await app.getField('Reason').fill('Spoiled milk');
  await app.pressButton('Save');

  await expect(app.getText(/^This adjustment was already saved/)).toBeVisible();
  expect(await getBalancePaise(owner, customer.id)).toBe(45_000);
});
