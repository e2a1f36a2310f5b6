import { readFile } from 'node:fs/promises';

import type { Response } from '@playwright/test';

import { listAccessibilityViolations } from './support/accessibility';
import type { TestUser } from './support/accounts';
import type { AppDriver } from './support/appDriver';
import {
  billMonth,
  createDeliveredMonth,
  getBalancePaise,
  loseNextResponse,
} from './support/billing';
import { openCustomer } from './support/customerSteps';
import { createStop, markDeliveries, recordPayment } from './support/factories';
import { expect, test } from './support/fixtures';

async function openBilling(app: AppDriver, user: TestUser): Promise<void> {
  await app.open(user);
  await app.openTab('Billing');
}

async function finalizeOnlyDraft(app: AppDriver): Promise<void> {
  await app.pressButton('Finalize 1 bill');
  await app.pressButton('Finalize');
}

test('acceptance check 5: 30 litres at ₹60 and a due of ₹200 make a numbered bill of ₹2,000', async ({
  app,
  owner,
}) => {
  await createDeliveredMonth(owner, { customer: { openingBalancePaise: 20_000 } });
  await openBilling(app, owner);

  await app.pressButton('Generate bills');
  await finalizeOnlyDraft(app);

  await expect(app.getButton('Asha Patil ₹2,000 GD-2611-0001 Unpaid')).toBeVisible();
  await expect(app.getSheet()).toBeHidden();
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
});

test('marks the rest of the month delivered from the warning before Finalize', async ({
  app,
  owner,
}) => {
  const { subscription } = await createStop(owner, { subscription: { startDate: '2026-10-29' } });
  await markDeliveries(owner, subscription, { fromDate: '2026-10-29' });
  await openBilling(app, owner);
  await app.pressButton('Generate bills');
  await app.pressButton('Finalize 1 bill');

  await app.getSheet().getByRole('button', { name: 'Mark the rest delivered' }).click();
  await app.pressButton('Mark delivered');

  await expect(app.getButton('Asha Patil ₹180 Route A Draft')).toBeVisible();
});

test('reports a total that changed between Generate and Finalize', async ({ app, owner }) => {
  const { customer } = await createDeliveredMonth(owner);
  await openBilling(app, owner);
  await app.pressButton('Generate bills');
  await app.getButton('Finalize 1 bill').waitFor();
  await recordPayment(owner, { customerId: customer.id, amountPaise: 50_000 });

  await finalizeOnlyDraft(app);

  await expect(app.getText('Asha Patil: ₹1,300, was ₹1,800')).toBeVisible();
});

test('bills one customer before the month ends', async ({ app, owner }) => {
  const { subscription } = await createStop(owner);
  await markDeliveries(owner, subscription);
  await openCustomer(app, owner, 'Invoices');

  await app.pressButton('Bill this customer now');
  await app.pressButton('Finalize');
  await app.getSheet().getByRole('button', { name: 'Finalize' }).click();

  await expect(app.getField('Unpaid: ₹60. 1 Nov to 10 Nov 2026')).toBeVisible();
});

test('marks and bills a due week, and offers to send it although the response is lost', async ({
  app,
  owner,
}) => {
  const { customer, subscription } = await createStop(owner, {
    customer: { billingCycle: 'weekly', phone: '9876543210' },
    subscription: { startDate: '2026-11-02' },
  });
  await markDeliveries(owner, subscription, { fromDate: '2026-11-02', toDate: '2026-11-07' });
  await openBilling(app, owner);
  await app.pressButton('Make bills');
  await app.getSheet().getByRole('button', { name: 'Mark the rest delivered' }).click();
  await app.pressButton('Mark delivered');
  await loseNextResponse(app, '**/cycle-invoices/finalize');

  await app.pressButton('Finalize 1 bill');
  await app.page.getByRole('status').getByRole('button', { name: 'Send bills' }).click();

  await expect(app.getText('Next: Asha Patil')).toBeVisible();
  expect(await getBalancePaise(owner, customer.id)).toBe(42_000);
});

test('voids a bill with a reason, which takes it off the dues', async ({ app, owner }) => {
  const { customer } = await createDeliveredMonth(owner);
  await billMonth(owner);
  await openBilling(app, owner);
  await app.pressButton(/Asha Patil/);

  await app.pressButton('More actions');
  await app.pressButton('Void bill');
  await app.getField('Reason').fill('Wrong rate');
  await app.pressButton('Void bill');

  await expect(app.getSheet()).toBeHidden();
  await expect(app.getField(/^Void: ₹1,800/)).toBeVisible();
  expect(await getBalancePaise(owner, customer.id)).toBe(0);
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
});

for (const { title, buttonNames, expectedFileName } of [
  { title: 'one bill', buttonNames: [/Asha Patil/], expectedFileName: 'GD-2611-0001.pdf' },
  {
    title: "a route's bills",
    buttonNames: ['More actions', 'Print a route’s bills'],
    expectedFileName: 'bills-2026-11-1.pdf',
  },
]) {
  test(`shares ${title} as a PDF`, async ({ app, owner }) => {
    await createDeliveredMonth(owner);
    await billMonth(owner);
    await openBilling(app, owner);
    for (const name of buttonNames) await app.pressButton(name);

    const [download] = await Promise.all([
      app.page.waitForEvent('download'),
      app.pressButton('Share PDF'),
    ]);

    expect(download.suggestedFilename()).toBe(expectedFileName);
    expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-.*%%EOF\n$/s);
  });
}

test.describe('Send bills', () => {
  test.beforeEach(async ({ app, owner }) => {
    await createDeliveredMonth(owner, { customer: { phone: '9876543210' } });
    await createDeliveredMonth(owner, {
      route: { name: 'Route B' },
      customer: { name: 'Vijay More', phone: '9876543211' },
    });
    await billMonth(owner);
    await openBilling(app, owner);
    await app.pressButton('Send bills');
  });

  test("one tap opens the customer's chat with a link to their PDF", async ({ app, request }) => {
    await app.pressButton('Open WhatsApp');

    await expect
      .poll(() => app.openedUrls)
      .toEqual([expect.stringContaining('https://wa.me/919876543210?')]);
    const [pdfUrl = ''] =
      /http:\S+\/bills\/\S+/.exec(decodeURIComponent(app.openedUrls.join())) ?? [];
    expect((await request.get(pdfUrl)).headers()['content-type']).toBe('application/pdf');
  });

  test('remembers a chat opened without signal, and a skip, after a restart', async ({ app }) => {
    await app.page.route('**/opened', (route) => route.abort());
    await app.pressButton('Skip');
    await app.getText('Next: Vijay More').waitFor();
    await app.pressButton('Open WhatsApp');
    await app.getText('1 of 2 opened').waitFor();

    await app.restart();
    await app.openTab('Billing');
    await app.pressButton('Send bills');

    await expect(app.getText('1 of 2 opened')).toBeVisible();
    await expect(app.getText('Skipped')).toBeVisible();
  });

  test('resumes with the next customer after a restart', async ({ app }) => {
    const isRecorded = (response: Response): boolean =>
      response.url().endsWith('/opened') && response.request().method() === 'POST';
    await Promise.all([app.page.waitForResponse(isRecorded), app.pressButton('Open WhatsApp')]);

    await app.restart();
    await app.openTab('Billing');
    await app.pressButton('Send bills');

    await expect(app.getText('1 of 2 opened')).toBeVisible();
    await expect(app.getText('Next: Vijay More')).toBeVisible();
    expect(await listAccessibilityViolations(app.page)).toEqual([]);
  });
});

test('bills a void month again under a new number', async ({ app, owner }) => {
  await createDeliveredMonth(owner);
  await billMonth(owner);
  const { data: invoices } = await owner.api.get('/invoices');
  await owner.api.post('/invoices/void', { invoiceId: invoices.items[0].id, reason: 'Wrong rate' });
  await openBilling(app, owner);
  await app.pressButton(/Asha Patil/);

  await app.pressButton('Bill again');
  await app.pressButton('Finalize');
  await app.getSheet().getByRole('button', { name: 'Finalize' }).click();

  await expect(app.getText('GD-2611-0002')).toBeVisible();
});

test("opens one bill's message in WhatsApp", async ({ app, owner }) => {
  await createDeliveredMonth(owner, { customer: { phone: '9876543210' } });
  await billMonth(owner);
  await openBilling(app, owner);
  await app.pressButton(/Asha Patil/);

  await app.pressButton('WhatsApp');

  await expect
    .poll(() => app.openedUrls)
    .toEqual([expect.stringMatching(/919876543210.*GD-2611-0001/)]);
});

test('says that the bills are final when Finalize is repeated after a lost response', async ({
  app,
  owner,
}) => {
  await createDeliveredMonth(owner);
  await openBilling(app, owner);
  await app.pressButton('Generate bills');
  await loseNextResponse(app, '**/finalize');
  await finalizeOnlyDraft(app);
  await app.getText(/^Could not connect/).waitFor();

  await app.pressButton('Finalize');

  await expect(app.getText('These bills are already final')).toBeVisible();
});
