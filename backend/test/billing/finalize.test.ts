import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createApp } from '../../src/app.ts';
import { businesses } from '../../src/db/schema/index.ts';
import { createWriteQueue } from '../../src/db/writeQueue.ts';
import { startHttpServer } from '../../src/server.ts';
import { createOwner } from '../support/accounts.ts';
import { createApiClient } from '../support/apiClient.ts';
import {
  billMonth,
  createAccount,
  createBilledAccount,
  createDeliveredAccount,
  finalizeDrafts,
  generateDrafts,
  getInvoice,
  listInvoices,
  listLedgerEntries,
  NOVEMBER,
} from '../support/billing.ts';
import { createProduct, createRoute, markDelivery, recordPayment } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createOrderCustomer } from './factories.ts';
import { createReader } from './monthlyReader.ts';

const server = setUpTestServer();

describe('POST /invoices/finalize', () => {
  it('gives the first invoice the number PREFIX-YYMM-0001', async () => {
    const { invoice } = await createBilledAccount(server);

    expect(invoice).toMatchObject({
      status: 'final',
      number: 'GD-2611-0001',
      issueDate: '2026-12-01',
    });
  });

  it('debits only the subtotal, so the balance equals the total', async () => {
    const { owner, customer, invoice } = await createBilledAccount(server, {
      customer: { openingBalancePaise: 20_000 },
    });

    const [entry] = await listLedgerEntries(owner, customer.id);

    expect(invoice.totalPaise).toBe(200_000);
    expect(entry).toMatchObject({
      kind: 'invoice',
      debitPaise: 180_000,
      balancePaise: 200_000,
      refId: invoice.id,
    });
  });

  it('numbers invoices in route and stop order, with customers without a route last', async () => {
    const owner = await createOwner(server);
    const product = await createProduct(owner);
    const routeB = await createRoute(owner, { name: 'Route B' });
    const routeA = await createRoute(owner, { name: 'Route A' });
    await createOrderCustomer(owner, product.id, { name: 'No route' });
    await createOrderCustomer(owner, product.id, { name: 'B1', routeId: routeB.id });
    await createOrderCustomer(owner, product.id, { name: 'A2', routeId: routeA.id });
    await createOrderCustomer(owner, product.id, {
      name: 'A1',
      routeId: routeA.id,
      afterCustomerId: null,
    });

    await billMonth(owner);

    expect(await listInvoices(owner)).toMatchObject([
      { customerName: 'A1', number: 'GD-2611-0001' },
      { customerName: 'A2', number: 'GD-2611-0002' },
      { customerName: 'B1', number: 'GD-2611-0003' },
      { customerName: 'No route', number: 'GD-2611-0004' },
    ]);
  });

  it('continues the sequence in the next month and under a new prefix', async () => {
    const { owner, subscription } = await createBilledAccount(server);
    await owner.patch(`/businesses/${owner.businessId}`, { invoicePrefix: 'NEW' }).expect(200);
    await markDelivery(owner, subscription);

    expect(await billMonth(owner, '2026-12')).toMatchObject({ number: 'NEW-2612-0002' });
  });

  it('widens the number after 9999', async () => {
    const { owner } = await createDeliveredAccount(server);
    await server.database
      .update(businesses)
      .set({ nextInvoiceNo: 10_000 })
      .where(eq(businesses.id, owner.businessId));

    expect(await billMonth(owner)).toMatchObject({ number: 'GD-2611-10000' });
  });

  it('recalculates each draft, and reports the totals that changed', async () => {
    const { owner, customer, product, subscription } = await createDeliveredAccount(server);
    await createOrderCustomer(owner, product.id);
    await generateDrafts(owner);
    await markDelivery(owner, subscription, { date: '2026-11-10', status: 'skipped' });
    await recordPayment(owner, { customerId: customer.id, amountPaise: 4000 });

    expect(await finalizeDrafts(owner)).toMatchObject({
      finalizedCount: 2,
      billedPaise: 180_000,
      changedTotals: [
        {
          customerId: customer.id,
          customerName: 'Asha Patil',
          draftTotalPaise: 180_000,
          totalPaise: 170_000,
        },
      ],
    });
  });

  it('adds the days at a monthly rate that passed since Generate, without any write', async () => {
    const { owner } = await createReader(server, {}, '2026-11-11');
    await generateDrafts(owner);
    server.clock.setDate('2026-11-16');

    // ₹199 for 10 of 30 days, then for 15: today's stop is pending.
    expect(await finalizeDrafts(owner)).toMatchObject({
      changedTotals: [{ draftTotalPaise: 6633, totalPaise: 9950 }],
    });
  });

  it('prints business details that changed since Generate', async () => {
    const { owner } = await createDeliveredAccount(server);
    const [draft] = await generateDrafts(owner);
    await owner.patch(`/businesses/${owner.businessId}`, { name: 'Amul Centre' }).expect(200);

    await finalizeDrafts(owner);

    expect(await getInvoice(owner, String(draft?.id))).toMatchObject({
      seller: { name: 'Amul Centre' },
    });
  });

  it('deletes a draft with nothing left to bill, without using a number', async () => {
    const { owner, customer, product, subscription } = await createAccount(server);
    await markDelivery(owner, subscription);
    await createOrderCustomer(owner, product.id);
    await generateDrafts(owner);
    await markDelivery(owner, subscription, { status: 'skipped' });

    const { changedTotals } = await finalizeDrafts(owner);

    expect(changedTotals).toMatchObject([{ customerId: customer.id, totalPaise: null }]);
    expect(await listInvoices(owner)).toMatchObject([{ number: 'GD-2611-0001' }]);
  });

  it('bills nobody who has no draft', async () => {
    const { owner } = await createDeliveredAccount(server);

    expect(await finalizeDrafts(owner)).toEqual({
      finalizedCount: 0,
      billedPaise: 0,
      changedTotals: [],
    });
  });

  it('finalizes only customerIds', async () => {
    const { owner, customer, product } = await createDeliveredAccount(server);
    const other = await createOrderCustomer(owner, product.id);
    await generateDrafts(owner);

    await finalizeDrafts(owner, NOVEMBER, [other.id]);

    expect(await listInvoices(owner, { status: 'final' })).toMatchObject([
      { customerId: other.id },
    ]);
    expect(await listInvoices(owner, { status: 'draft' })).toMatchObject([
      { customerId: customer.id },
    ]);
  });

  describe('repeated with Generate', () => {
    const actions = ['generate', 'finalize', 'generate', 'finalize', 'generate'];

    async function expectOneInvoice(account: Awaited<ReturnType<typeof createDeliveredAccount>>) {
      expect(await listInvoices(account.owner)).toMatchObject([{ number: 'GD-2611-0001' }]);
      expect(await listLedgerEntries(account.owner, account.customer.id)).toMatchObject([
        { debitPaise: 180_000 },
      ]);
    }

    it('in sequence gives one invoice, one number and one debit', async () => {
      const account = await createDeliveredAccount(server);

      for (const action of actions) {
        await account.owner.post(`/invoices/${action}`, { month: NOVEMBER }).expect(200);
      }

      await expectOneInvoice(account);
    });

    it('concurrently on two servers gives one invoice, one number and one debit', async ({
      onTestFinished,
    }) => {
      const account = await createDeliveredAccount(server);
      const dependencies = { ...server.dependencies, writeQueue: createWriteQueue() };
      const secondServer = await startHttpServer(createApp(dependencies), dependencies.config);
      onTestFinished(() => secondServer.stop());
      const secondClient = createApiClient(
        { url: `http://127.0.0.1:${secondServer.port}` },
        account.owner.accessToken,
      );
      await generateDrafts(account.owner);

      await Promise.all(
        [account.owner, secondClient].flatMap((client) =>
          actions.map((action) =>
            client.post(`/invoices/${action}`, { month: NOVEMBER }).expect(200),
          ),
        ),
      );

      await expectOneInvoice(account);
    });
  });
});
