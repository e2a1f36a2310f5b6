import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  adjustDelivery,
  billMonth,
  createAccount,
  createBilledAccount,
  createDeliveredAccount,
  generateDrafts,
  getInvoice,
  listInvoices,
  listLedgerEntries,
  pullAccountRows,
  voidInvoice,
} from '../support/billing.ts';
import { createRoute, markDelivery } from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

/** One invoice for 1 November, and a delivery on the 2nd that is not billed yet. */
async function createEarlyBilledAccount() {
  const account = await createAccount(server);
  await markDelivery(account.owner, account.subscription);
  const earlyInvoice = await billMonth(account.owner);
  server.clock.setDate('2026-11-02');
  await markDelivery(account.owner, account.subscription);
  return { ...account, earlyInvoice };
}

describe('POST /invoices/void', () => {
  it('keeps the number, and records the reason', async () => {
    const { owner, invoice } = await createBilledAccount(server);

    expect(await voidInvoice(owner, invoice.id)).toMatchObject({
      status: 'void',
      number: 'GD-2611-0001',
      voidReason: 'Wrong quantity',
      paidState: null,
    });
  });

  it('posts one reversing entry, however often it is called', async () => {
    const { owner, customer, invoice } = await createBilledAccount(server, {
      customer: { openingBalancePaise: 20_000 },
    });

    await voidInvoice(owner, invoice.id);
    await voidInvoice(owner, invoice.id);

    expect(await listLedgerEntries(owner, customer.id)).toMatchObject([
      {
        reason: 'invoice_void',
        creditPaise: 180_000,
        balancePaise: 20_000,
        note: 'Wrong quantity',
      },
      { reason: 'invoice', isReversed: true },
      { reason: 'opening_balance' },
    ]);
  });

  it('allows an edit and a new invoice, with a new number', async () => {
    const { owner, subscription, invoice } = await createBilledAccount(server);
    await voidInvoice(owner, invoice.id);
    await markDelivery(owner, subscription, { date: '2026-11-10', status: 'skipped' });

    expect(await billMonth(owner)).toMatchObject({ number: 'GD-2611-0002', totalPaise: 174_000 });
  });

  it('does not release the lock of the replacement when it is repeated', async () => {
    const { owner, invoice } = await createBilledAccount(server);
    await voidInvoice(owner, invoice.id);
    await billMonth(owner);

    await voidInvoice(owner, invoice.id);

    expect((await pullAccountRows(owner)).customer.lockedThroughDates).toEqual(['2026-11-30']);
  });

  it('keeps the day-by-day quantities that the invoice printed', async () => {
    const { owner, subscription, invoice } = await createBilledAccount(server);
    await voidInvoice(owner, invoice.id);

    await markDelivery(owner, subscription, { date: '2026-11-10', extraQty: 4 });

    expect((await getInvoice(owner, invoice.id)).dailyQuantities).toEqual(invoice.dailyQuantities);
  });

  it('refuses the earlier of two invoices for one month', async () => {
    const { owner, earlyInvoice } = await createEarlyBilledAccount();
    await billMonth(owner);

    const { body } = await owner
      .post('/invoices/void', { invoiceId: earlyInvoice.id, reason: 'Wrong' })
      .expect(409);

    expect(body.code).toBe('LATER_INVOICE_EXISTS');
  });

  it('keeps the earlier lock when the later invoice is voided', async () => {
    const { owner } = await createEarlyBilledAccount();
    const laterInvoice = await billMonth(owner);

    await voidInvoice(owner, laterInvoice.id);

    expect((await pullAccountRows(owner)).customer.lockedThroughDates).toEqual(['2026-11-01']);
  });

  it("deletes the customer's draft for the remaining days", async () => {
    const { owner, earlyInvoice } = await createEarlyBilledAccount();
    await generateDrafts(owner);

    await voidInvoice(owner, earlyInvoice.id);

    expect(await listInvoices(owner, { status: 'draft' })).toEqual([]);
  });

  it('applies a pause that was entered while assumed marks were locked', async () => {
    const { owner, customer, subscription } = await createAccount(server);
    const route = await createRoute(owner, { assumeDelivered: true });
    await applyItem(owner, 'customer', { id: customer.id, routeId: route.id });
    server.clock.setDate('2026-12-01');
    const invoice = await billMonth(owner);
    await applyItem(owner, 'pause', {
      id: randomUUID(),
      subscriptionId: subscription.id,
      fromDate: '2026-11-10',
      toDate: '2026-11-12',
    });
    await adjustDelivery(owner, subscription, '2026-11-10', 0);

    await voidInvoice(owner, invoice.id);

    expect(await billMonth(owner)).toMatchObject({ lines: [{ qty: 27 }], totalPaise: 162_000 });
  });

  it('refuses a draft', async () => {
    const { owner } = await createDeliveredAccount(server);
    const [draft] = await generateDrafts(owner);

    const { body } = await owner
      .post('/invoices/void', { invoiceId: draft?.id, reason: 'Wrong' })
      .expect(409);

    expect(body.code).toBe('INVOICE_NOT_FINAL');
  });

  it('requires a reason', async () => {
    const { owner, invoice } = await createBilledAccount(server);

    const { body } = await owner
      .post('/invoices/void', { invoiceId: invoice.id, reason: ' ' })
      .expect(400);

    expect(body.details.issues).toEqual([{ path: 'reason', message: 'REQUIRED' }]);
  });
});
