import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { prepareRestoredBusinesses } from '../../src/modules/sync/restoreRepository.ts';
import { takeSnapshot } from '../operations/databaseSnapshot.ts';
import { createApiClient } from '../support/apiClient.ts';
import { createBilledAccount, NOVEMBER, pullAccountRows } from '../support/billing.ts';
import { createCustomer, recordPayment } from '../support/factories.ts';
import { pullPage } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createPageClient } from './pageClient.ts';

const server = setUpTestServer();

async function createLinkedAccount() {
  const account = await createBilledAccount(server, { customer: { phone: '9876543210' } });
  const { owner, customer } = account;
  return {
    ...account,
    page: await createPageClient(owner, customer.id),
    revokeLink: async () =>
      (await owner.post(`/customers/${customer.id}/link/revoke`).expect(200)).body,
  };
}

it("gives the phone and the bill's message the same link", async () => {
  const { owner, invoice, page } = await createLinkedAccount();

  expect((await pullAccountRows(owner)).customer.pageUrl).toBe(page.url);
  expect((await owner.get(`/invoices/${invoice.id}/link`)).body.pageUrl).toBe(page.url);
});

it("refuses one customer's signature with another's id", async () => {
  const { owner, page } = await createLinkedAccount();
  const otherPage = await createPageClient(owner, (await createCustomer(owner)).id);

  await createApiClient(server)
    .get(otherPage.path.slice(0, -22) + page.path.slice(-22))
    .expect(404, /no longer works/);
});

it("does not reach another customer's bill", async () => {
  const { owner, invoice } = await createLinkedAccount();
  const otherPage = await createPageClient(owner, (await createCustomer(owner)).id);

  await otherPage.openBill(invoice.id).expect(404);
});

it('keeps the token out of the log', async () => {
  const { page } = await createLinkedAccount();

  await page.openPage().expect(200);
  await page.submitForm({ form: 'claim', amount: '1' }).expect(303);

  await expect.poll(() => server.logLines.join()).toContain('submitCustomerForm');
  expect(server.logLines.join()).not.toContain(page.path.slice(-22));
});

describe("WhatsApp's preview", () => {
  const fetchPreview = (page) =>
    page.openPage().set('User-Agent', 'WhatsApp/2.23.20.0 A').expect(200);

  it('shows only the business', async () => {
    const { text } = await fetchPreview((await createLinkedAccount()).page);

    expect(text).toContain('Gokul Dairy');
    expect(text).not.toMatch(/Asha|₹/);
  });

  it('changes no row', async () => {
    const { page } = await createLinkedAccount();
    const snapshot = await takeSnapshot(server.database);

    await fetchPreview(page);

    expect(await snapshot.listChangedRows()).toEqual([]);
  });
});

it('tells the send queue who has opened their page', async () => {
  const { owner, page } = await createLinkedAccount();

  await page.openPage().expect(200);

  expect((await owner.get('/invoice-links', { month: NOVEMBER })).body).toMatchObject({
    items: [{ pageOpenedDate: '2026-12-01' }],
    pageUserCount: 1,
  });
});

describe('revoking', () => {
  it('ends the page, its forms and its PDFs', async () => {
    const { invoice, page, revokeLink } = await createLinkedAccount();

    await revokeLink();

    await page.openPage().expect(404);
    await page.submitForm({ form: 'claim', amount: '1' }).expect(404);
    await page.openBill(invoice.id).expect(404);
  });

  it('sends phones a working link that counts as not opened', async () => {
    const { owner, page, revokeLink } = await createLinkedAccount();
    await page.openPage();
    const { cursor } = await pullPage(owner);

    const { url } = await revokeLink();

    expect((await pullPage(owner, { since: cursor })).changes.customers).toMatchObject([
      { pageUrl: url, pageOpenedDate: null },
    ]);
    await createApiClient(server).get(new URL(url).pathname).expect(200);
  });
});

it('replaces the link after a restore, which may have lost its revocation', async () => {
  const { owner, customer, page } = await createLinkedAccount();
  await page.openPage();

  await prepareRestoredBusinesses(server.database, 0, server.clock.getNow());

  await page.openPage().expect(404);
  expect((await pullAccountRows(owner)).customer.pageOpenedDate).toBeNull();
  await (await createPageClient(owner, customer.id)).openPage().expect(200);
});

it.each([
  [180_000, '2027-03-01', 200],
  [180_000, '2027-03-02', 404],
  [179_999, '2027-03-02', 200],
])(
  'with %d paise paid and the account closed on 1 December, answers on %s with %d',
  async (amountPaise, date, status) => {
    const { owner, customer, page } = await createLinkedAccount();
    await recordPayment(owner, { customerId: customer.id, amountPaise });
    await owner
      .post(`/customers/${customer.id}/close`, {
        id: randomUUID(),
        containers: [],
        depositAction: 'refund',
        ignoresUnmarkedStops: true,
      })
      .expect(200);

    server.clock.setDate(date);

    await page.openPage().expect(status);
  },
);
