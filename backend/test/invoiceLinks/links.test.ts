import { describe, expect, it } from 'vitest';
import { readText } from '../invoiceDocuments/pdfReader.ts';
import { confirmCode, createMember } from '../support/accounts.ts';
import { createApiClient, type RequestClient } from '../support/apiClient.ts';
import {
  billMonth,
  createAccount,
  createBilledAccount,
  createDeliveredAccount,
  generateDrafts,
  getBalancePaise,
  NOVEMBER,
  voidInvoice,
} from '../support/billing.ts';
import { markDelivery } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

async function getLinkPath(client: RequestClient, invoiceId: string): Promise<string> {
  const { body } = await client.get(`/invoices/${invoiceId}/link`).expect(200);
  return new URL(body.url).pathname;
}

async function createLinkedAccount() {
  const account = await createBilledAccount(server, { customer: { phone: '9876543210' } });
  return { ...account, linkPath: await getLinkPath(account.owner, account.invoice.id) };
}

function openAsCustomer(linkPath: string) {
  return createApiClient(server).get(linkPath);
}

describe("a customer's link", () => {
  it('shows the invoice without signing in', async () => {
    const { linkPath } = await createLinkedAccount();

    const { body } = await openAsCustomer(linkPath).expect(200);

    expect(await readText(body)).toContain('GD-2611-0001');
  });

  it('opens in the browser, and is neither cached nor indexed', async () => {
    const { linkPath } = await createLinkedAccount();

    expect((await openAsCustomer(linkPath)).headers).toMatchObject({
      'content-disposition': 'inline; filename="GD-2611-0001.pdf"',
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex',
    });
  });

  it('records no payment', async () => {
    const { owner, customer, linkPath } = await createLinkedAccount();

    await openAsCustomer(linkPath).expect(200);

    expect(await getBalancePaise(owner, customer.id)).toBe(180_000);
  });

  it.each([
    ['2027-01-29', 200],
    ['2027-01-30', 404],
  ])('created on 1 December and opened on %s answers %i', async (date, expectedStatus) => {
    const { linkPath } = await createLinkedAccount();
    server.clock.setDate(date);

    expect((await openAsCustomer(linkPath)).status).toBe(expectedStatus);
  });

  it('stops working on void, even after the month is billed again', async () => {
    const { owner, invoice, linkPath } = await createLinkedAccount();
    await voidInvoice(owner, invoice.id);
    await billMonth(owner);

    const { text } = await openAsCustomer(linkPath).expect(404);

    expect(text).toContain('This bill link no longer works');
  });

  it('stops working when the business is deleted', async () => {
    const { owner, linkPath } = await createLinkedAccount();
    await confirmCode(owner);
    await owner.delete(`/businesses/${owner.businessId}`).expect(204);

    expect((await openAsCustomer(linkPath)).status).toBe(404);
  });

  it('is refused if any one character of its token changes', async () => {
    const { linkPath } = await createLinkedAccount();
    const statuses = new Set<number>();

    for (let index = '/bills/'.length; index < linkPath.length; index++) {
      const alteredPath = [...linkPath].with(index, linkPath[index] === 'A' ? 'B' : 'A').join('');
      statuses.add((await openAsCustomer(alteredPath)).status);
    }

    expect([...statuses]).toEqual([404]);
  });

  it.each(['abc', '%00', '%C3%A9'.repeat(70)])(
    'is refused with the malformed token %#',
    async (token) => {
      expect((await openAsCustomer(`/bills/${token}`)).status).toBe(404);
    },
  );

  it('stays out of the log', async () => {
    const { linkPath } = await createLinkedAccount();

    await openAsCustomer(linkPath).expect(200);

    await expect.poll(() => server.logLines.join()).toContain('openInvoiceLink');
    expect(server.logLines.join()).not.toContain(linkPath.slice(-20));
  });

  it('is not issued for a draft', async () => {
    const { owner } = await createDeliveredAccount(server);
    const [draft] = await generateDrafts(owner);

    const { body } = await owner.get(`/invoices/${draft?.id}/link`);

    expect(body).toMatchObject({ status: 409, code: 'INVOICE_NOT_FINAL' });
  });
});

describe('GET /invoice-links', () => {
  async function getQueue(client: RequestClient) {
    return (await client.get('/invoice-links', { month: NOVEMBER }).expect(200)).body;
  }

  it('counts a message that was opened twice once', async () => {
    const { owner, invoice } = await createLinkedAccount();

    await owner.post(`/invoices/${invoice.id}/opened`).expect(204);
    await owner.post(`/invoices/${invoice.id}/opened`).expect(204);

    expect(await getQueue(owner)).toMatchObject({
      sendableCount: 1,
      openedCount: 1,
      items: [{ openedAt: '2026-12-01T00:30:00.000Z' }],
    });
  });

  it("queues a customer's early bill and month-end bill as one message", async () => {
    const { owner, subscription } = await createAccount(server, {
      customer: { phone: '9876543210' },
    });
    await markDelivery(owner, subscription);
    await billMonth(owner);
    server.clock.setDate('2026-11-30');
    await markDelivery(owner, subscription);
    await billMonth(owner);

    expect(await getQueue(owner)).toMatchObject({
      sendableCount: 1,
      items: [
        {
          invoice: { periodStartDate: '2026-11-02', outstandingPaise: 12_000 },
          earlierInvoices: [{ invoice: { periodEndDate: '2026-11-01' } }],
        },
      ],
    });
  });

  it('leaves out an earlier bill that a message has carried', async () => {
    const { owner, subscription } = await createAccount(server);
    await markDelivery(owner, subscription);
    await owner.post(`/invoices/${(await billMonth(owner)).id}/opened`).expect(204);
    server.clock.setDate('2026-11-30');
    await markDelivery(owner, subscription);
    await billMonth(owner);

    expect(await getQueue(owner)).toMatchObject({ items: [{ earlierInvoices: [] }] });
  });

  it('queues the invoice that replaces a void one as not opened', async () => {
    const { owner, invoice } = await createLinkedAccount();
    await owner.post(`/invoices/${invoice.id}/opened`).expect(204);
    await voidInvoice(owner, invoice.id);
    await billMonth(owner);

    expect(await getQueue(owner)).toMatchObject({
      openedCount: 0,
      items: [{ invoice: { number: 'GD-2611-0002' }, openedAt: null }],
    });
  });

  it('lists a customer without a phone number, but not as sendable', async () => {
    const { owner } = await createBilledAccount(server);

    expect(await getQueue(owner)).toMatchObject({
      sendableCount: 0,
      items: [{ invoice: { customerPhone: null } }],
    });
  });

  it("omits invoices outside the member's routes", async () => {
    const { owner } = await createLinkedAccount();
    const staff = await createMember(owner, { perms: ['view_billing'] });

    expect(await getQueue(staff)).toMatchObject({ sendableCount: 0, items: [] });
  });
});
