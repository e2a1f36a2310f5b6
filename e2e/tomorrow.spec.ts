import { randomUUID } from 'node:crypto';

import { listAccessibilityViolations } from './support/accessibility';
import { billMonth, getBalancePaise } from './support/billing';
import { selectOption } from './support/customerSteps';
import { createStop } from './support/factories';
import { expect, test } from './support/fixtures';
import { applyPayloads, listServerRows } from './support/serverData';

const TOMORROW = '2026-11-11';
const CUSTOMER = { name: 'Meera Kulkarni', building: 'Shanti Heights B', flat: '502' };

/** Takes 2 taps from Today. The second is optional, because the field already has the focus. */
async function searchTomorrow(app, searchText) {
  await app.pressButton('Tomorrow');
  await app.getField('Name or flat').click();
  await app.page.keyboard.type(searchText);
}

async function listServerQuantities(owner, date = TOMORROW) {
  const lines = await listServerRows(owner, 'deliveries');
  return lines
    .filter((line) => line.date === date)
    .map(({ expectedQty, extraQty }) => expectedQty + extraQty);
}

test('"No milk tomorrow" takes 3 taps offline, and survives a restart', async ({ app, owner }) => {
  await createStop(owner, { customer: CUSTOMER });
  await app.open(owner);
  await expect(app.getButton(/^Route A/)).toBeVisible();
  await app.setOffline(true);

  await searchTomorrow(app, 'meera');
  await app.pressButton('None: Cow milk');

  await expect(app.getText('1 L → None')).toBeVisible();
  await app.restart();
  await app.pressButton('Tomorrow');
  await expect(app.getText('1 L → None')).toBeVisible();
  await app.setOffline(false);
  await expect
    .poll(() => listServerRows(owner, 'pauses'))
    .toMatchObject([{ fromDate: TOMORROW, toDate: TOMORROW }]);
});

test('"2 extra tomorrow" takes 4 taps, and reaches the pick-list', async ({ app, owner }) => {
  await createStop(owner, { customer: CUSTOMER });
  await app.open(owner);

  await searchTomorrow(app, 'b 502');
  await app.pressButton('Increase Cow milk');
  await app.pressButton('Increase Cow milk');

  await expect.poll(() => listServerQuantities(owner)).toEqual([3]);
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
  await app.pressButton('Clear search');
  await app.pressButton('Pick-list');
  await expect(app.getText(/^3 L$/)).toBeVisible();
});

test("Undo removes an extra and another phone's later pause", async ({ app, owner }) => {
  const { subscription } = await createStop(owner, { customer: CUSTOMER });
  await app.open(owner);
  await searchTomorrow(app, 'meera');
  await app.pressButton('Increase Cow milk');
  await expect.poll(() => listServerQuantities(owner)).toEqual([2]);
  await applyPayloads(owner, 'pause', [
    { id: randomUUID(), subscriptionId: subscription.id, fromDate: TOMORROW, toDate: TOMORROW },
  ]);
  await app.bringToForeground();
  await app.pressButton('Clear search');
  await expect(app.getText('1 L → None')).toBeVisible();

  await app.pressButton('Undo');

  await expect.poll(() => listServerQuantities(owner)).toEqual([1]);
  await expect(app.getText('No changes for this day')).toBeVisible();
});

test('the subscription card and the bill follow the changes of two dates', async ({
  app,
  owner,
  server,
}) => {
  const { customer } = await createStop(owner, {
    customer: CUSTOMER,
    route: { assumeDelivered: true },
    subscription: { endDate: '2026-11-13' },
  });
  await app.open(owner);
  await searchTomorrow(app, 'meera');

  await app.pressButton('None: Cow milk');
  await selectOption(app, 'Thu, 12 Nov');
  await app.pressButton('Increase Cow milk');
  await app.pressButton('Increase Cow milk');

  await app.pressButton(/^Meera Kulkarni/);
  await expect(app.getField('11 Nov: Paused')).toBeVisible();
  await expect(app.getField('12 Nov: 3 L')).toBeVisible();
  await expect.poll(() => listServerQuantities(owner, '2026-11-12')).toEqual([3]);
  await server.setDate('2026-12-01');
  await billMonth(owner);
  // 1 + 0 + 3 + 1 litres at ₹60.
  expect(await getBalancePaise(owner, customer.id)).toBe(30_000);
});

test('pauses for a week from tomorrow', async ({ app, owner }) => {
  await createStop(owner, { customer: CUSTOMER });
  await app.open(owner);
  await searchTomorrow(app, 'meera');

  await app.pressButton('Pause');
  await selectOption(app, 'A week');
  await app.getSheet().getByRole('button', { name: 'Pause', exact: true }).click();

  await expect
    .poll(() => listServerRows(owner, 'pauses'))
    .toMatchObject([{ fromDate: TOMORROW, toDate: '2026-11-17' }]);
});
