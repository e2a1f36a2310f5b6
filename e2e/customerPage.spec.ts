import { listAccessibilityViolations } from './support/accessibility';
import { createMember, createOwner } from './support/accounts';
import { billMonth, createDeliveredMonth, getBalancePaise } from './support/billing';
import { createProduct, createStop } from './support/factories';
import { expect, test } from './support/fixtures';
import { getStopCard, openRouteRun } from './support/rounds';
import { listServerRows } from './support/serverData';

async function openCustomerPage(page, owner, customerId) {
  const { url } = (await owner.api.get(`/customers/${customerId}/link`)).data;
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto(owner.server.url + new URL(url).pathname);
}

async function openForm(page, title) {
  await page.getByText(title).click();
  return page.getByRole('group').filter({ hasText: title });
}

/** Requests a pause for 11 and 12 November, and paneer for the 11th. */
async function sendRequests(page, paneer) {
  const awayForm = await openForm(page, 'Away for some days');
  await awayForm.getByLabel('Last day away').fill('2026-11-12');
  await awayForm.getByRole('button', { name: 'Send request' }).click();
  const orderForm = await openForm(page, 'Order something extra');
  await orderForm.getByLabel('Item').selectOption(paneer.id);
  await orderForm.getByRole('button', { name: 'Send request' }).click();
  await expect(
    page.getByRole('region', { name: 'Your requests' }).getByText('Waiting'),
  ).toHaveCount(2);
}

test('a pause and an extra, requested without JavaScript, reach the round and the bill', async ({
  browser,
  app,
  secondApp,
  owner,
  server,
}) => {
  const { customer, route } = await createStop(owner, {
    route: { assumeDelivered: true },
    subscription: { endDate: '2026-11-13' },
  });
  const staff = await createMember(owner, { routeIds: [route.id] });
  const paneer = await createProduct(owner, { name: 'Paneer', unit: 'piece', pricePaise: 9550 });
  const page = await browser.newPage({ javaScriptEnabled: false });
  await openCustomerPage(page, owner, customer.id);
  await sendRequests(page, paneer);

  await server.setDate('2026-11-11');
  await openRouteRun(secondApp, staff);
  const stop = getStopCard(secondApp, 'Asha Patil');
  await expect(stop).toContainText('Asked, not answered: No delivery');

  await app.open(owner);
  await app.pressButton('Answer');
  await app.pressButton('Accept all');
  await expect.poll(() => listServerRows(owner, 'pauses')).toHaveLength(1);
  await secondApp.bringToForeground();
  await expect(stop).not.toContainText('not answered');
  await expect(stop).toContainText(/No Cow milk.*Paneer/);

  // 2 L at ₹60, and paneer at ₹95.50.
  await server.setDate('2026-12-01');
  await billMonth(owner);
  expect(await getBalancePaise(owner, customer.id)).toBe(21_550);
  await page.reload();
  await expect(page.getByRole('region', { name: 'Namaste' })).toContainText('₹215.50');
  await expect(page.getByRole('region', { name: 'Bills' })).toContainText('₹215.50');
  await app.bringToForeground();
  await app.openTab('Customers');
  await expect(app.getButton(/Asha Patil/)).toContainText('₹215.50');
  await page.close();
});

test('the page has no accessibility fault or overflow in any language', async ({
  page,
  server,
}) => {
  const owner = await createOwner(server, { upiId: 'gokul@upi', phone: '9822000000' });
  const { customer } = await createDeliveredMonth(owner);
  await billMonth(owner);
  await openCustomerPage(page, owner, customer.id);
  await (await openForm(page, 'Order something extra')).getByRole('button').click();

  for (const language of ['English', 'हिन्दी', 'मराठी']) {
    await page.getByRole('link', { name: language }).click();
    await page.waitForLoadState();
    await page.locator('details').evaluateAll((elements) => {
      for (const element of elements) Object.assign(element, { name: '', open: true });
    });

    expect(await listAccessibilityViolations(page)).toEqual([]);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(360);
  }
});

test('Copy UPI ID puts it on the clipboard', async ({ page, context, server }) => {
  const owner = await createOwner(server, { upiId: 'gokul@upi' });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openCustomerPage(page, owner, (await createStop(owner)).customer.id);

  await page.getByRole('button', { name: 'Copy UPI ID' }).click();

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('gokul@upi');
});
