import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { getCustomerCode } from '../../src/domain/customerCode.ts';
import {
  adjustDelivery,
  createBilledAccount,
  getBalancePaise,
  reversePayment,
  voidInvoice,
} from '../support/billing.ts';
import { markDelivery, recordPayment } from '../support/factories.ts';
import { pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createPageClient } from './pageClient.ts';

const server = setUpTestServer();

/** November is billed at ₹1,800, and today is 1 December. */
async function createPageAccount(customer = {}) {
  const account = await createBilledAccount(server, { business: { upiId: 'gokul@upi' }, customer });
  return { ...account, page: await createPageClient(account.owner, account.customer.id) };
}

it.each([
  [50, 'To pay now ₹1,799.50 Not yet billed ₹60 Total so far ₹1,859.50'],
  [180_000, 'To pay so far ₹60 Not yet billed ₹60'],
  [186_000, 'Nothing to pay ₹0 Advance ₹60 Not yet billed ₹60'],
  [200_000, 'Advance left ₹140 Advance ₹200 Not yet billed ₹60'],
])('after a payment of %d paise shows "%s"', async (amountPaise, expectedText) => {
  const { owner, customer, subscription, page } = await createPageAccount();
  await markDelivery(owner, subscription);

  await recordPayment(owner, { customerId: customer.id, amountPaise });

  expect(await page.readSection('summary')).toContain(expectedText);
});

it("shows corrected quantities in an earlier month's calendar", async () => {
  const { owner, subscription, page } = await createPageAccount();

  await adjustDelivery(owner, subscription, '2026-11-02', 0);
  await adjustDelivery(owner, subscription, '2026-11-03', 2.5);

  expect(await page.readSection('card', { month: '2026-11' })).toMatch(
    /Cow milk 30.5 L Delivered .* Sat 1 1 Delivered 2 – None 3 2.5 Delivered/,
  );
});

it('lists later bills and payments while the calendar shows an earlier month', async () => {
  const { owner, customer, page } = await createPageAccount();

  await recordPayment(owner, { customerId: customer.id, amountPaise: 50_000 });

  expect(await page.readSection('bills', { month: '2026-10' })).toContain('₹1,800');
  expect(await page.readSection('payments', { month: '2026-11' })).toContain('₹500');
});

it('leads from the UPI ID, the amount and the code to the QR', async () => {
  const { customer, page } = await createPageAccount();

  expect(await page.readSection('pay')).toMatch(
    new RegExp(`Copy UPI ID .*gokul@upi .*₹1,800 .*${getCustomerCode(customer.id)} .*Or scan`),
  );
});

it('lists a bill with its PDF', async () => {
  const { invoice, page } = await createPageAccount();

  expect(await page.readSection('bills')).toContain(`November 2026 ${invoice.number} · PDF ₹1,800`);
  await page.openBill(invoice.id).expect(200).expect('Content-Type', 'application/pdf');
});

it('omits a voided bill', async () => {
  const { owner, invoice, page } = await createPageAccount();

  await voidInvoice(owner, invoice.id);

  expect(await page.readSection('bills')).toContain('No bill yet');
  await page.openBill(invoice.id).expect(404);
});

it('lists the payments that are not reversed', async () => {
  const { owner, customer, page } = await createPageAccount();
  await recordPayment(owner, { customerId: customer.id, amountPaise: 50_000 });
  const mistake = await recordPayment(owner, { customerId: customer.id, amountPaise: 70_000 });

  await reversePayment(owner, mistake.id);

  expect(await page.readSection('payments')).toBe('Payments 1 December 2026 Cash ₹500');
});

it('shows containers and the deposit', async () => {
  const { page } = await createPageAccount({ depositPaise: 30_000, openingContainers: { can: 2 } });

  expect(await page.readSection('holdings')).toContain('Cans with you 2 Deposit ₹300');
});

it.each([
  [{}, 'mr'],
  [{ lang: 'hi' }, 'hi'],
])('with the query %j shows a Marathi customer the language %s', async (query, language) => {
  const { page } = await createPageAccount({ language: 'mr' });

  await page.openPage(query).expect(200, new RegExp(`<html lang="${language}"`));
});

it("shows no note, and no number but the business's", async () => {
  const { owner, page } = await createPageAccount({ phone: '9876543210', notes: 'Pays late' });

  expect((await page.openPage()).text).not.toMatch(
    new RegExp(`9876543210|Pays late|${owner.phone}`),
  );
});

it('escapes a name', async () => {
  const { page } = await createPageAccount({ name: '"><script>Asha' });

  const { text } = await page.openPage();

  expect(text).toContain('&quot;>&lt;script>Asha');
  expect(text).not.toContain('<script>');
});

it('allows no index, referrer, shared cache, other site or inline script', async () => {
  const { page } = await createPageAccount();

  expect((await page.openPage()).headers).toMatchObject({
    'x-robots-tag': 'noindex, nofollow',
    'referrer-policy': 'no-referrer',
    'cache-control': 'private, no-store',
    'content-security-policy': expect.stringContaining("default-src 'none'; script-src 'self';"),
  });
});

it('is under 30 KB gzipped', async () => {
  const { page } = await createPageAccount({ language: 'hi' });

  expect(gzipSync((await page.openPage()).text).length).toBeLessThan(30_000);
});

describe('"I have paid"', () => {
  const CLAIM = { form: 'claim', amount: '1,800', reference: '412345678901' };

  it('stores one claim for a repeated submit, and changes no balance', async () => {
    const { owner, customer, page } = await createPageAccount();

    await page.submitForm(CLAIM).expect(303);
    await page.submitForm(CLAIM).expect(303);

    expect(await pullRows(owner, 'paymentClaims')).toMatchObject([
      { amountPaise: 180_000, reference: '412345678901', status: 'pending', recordedBy: null },
    ]);
    expect(await getBalancePaise(owner, customer.id)).toBe(180_000);
  });

  it('settles the dues once the owner accepts it', async () => {
    const { owner, customer, page } = await createPageAccount();
    await page.submitForm(CLAIM);
    const [{ id }] = await pullRows(owner, 'paymentClaims');

    await recordPayment(owner, {
      customerId: customer.id,
      amountPaise: 180_000,
      mode: 'upi',
      claimId: id,
    });

    expect(await page.readSection('summary')).toBe(
      'Namaste, Asha Patil Nothing to pay ₹0 None tomorrow',
    );
  });

  it.each(['', '0', '-5', '1.234', 'all'])('refuses the amount "%s"', async (amount) => {
    const { page } = await createPageAccount();

    await page.submitForm({ ...CLAIM, amount }).expect(422, /id="claim-amount-error"/);
  });

  it('refuses a fourth claim in a day', async () => {
    const { page } = await createPageAccount();
    for (let count = 0; count < 3; count++)
      await page.submitForm({ ...CLAIM, reference: randomUUID() }).expect(303);

    await page.submitForm(CLAIM).expect(429);
  });
});
