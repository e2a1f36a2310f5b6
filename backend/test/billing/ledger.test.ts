import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createOwner } from '../support/accounts.ts';
import {
  adjustBalance,
  createBilledAccount,
  listLedgerEntries,
  pullAccountRows,
} from '../support/billing.ts';
import { createCustomer, recordPayment } from '../support/factories.ts';
import { applyItem, pushItem } from '../support/outbox.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

describe('GET /customers/:id/ledger', () => {
  it('shows the balance after each entry, newest first', async () => {
    const { owner, customer } = await createBilledAccount(server, {
      customer: { openingBalancePaise: 20_000 },
    });
    await recordPayment(owner, {
      customerId: customer.id,
      amountPaise: 150_000,
      mode: 'upi',
      reference: 'UTR 42',
    });

    expect(await listLedgerEntries(owner, customer.id)).toMatchObject([
      {
        kind: 'payment',
        creditPaise: 150_000,
        balancePaise: 50_000,
        paymentMode: 'upi',
        note: 'UTR 42',
      },
      {
        kind: 'invoice',
        debitPaise: 180_000,
        balancePaise: 200_000,
        invoiceNumber: 'GD-2611-0001',
      },
      { kind: 'adjustment', debitPaise: 20_000, balancePaise: 20_000, reason: 'opening_balance' },
    ]);
  });

  it('continues the running balance on the next page', async () => {
    const owner = await createOwner(server);
    const customer = await createCustomer(owner, { openingBalancePaise: 1000 });
    await adjustBalance(owner, customer.id, 200);
    await adjustBalance(owner, customer.id, 30);
    const path = `/customers/${customer.id}/ledger`;

    const { body: firstPage } = await owner.get(path, { limit: 1 }).expect(200);
    const { body: secondPage } = await owner
      .get(path, { cursor: firstPage.nextCursor })
      .expect(200);

    expect(firstPage.items).toMatchObject([{ balancePaise: 1230 }]);
    expect(secondPage.items).toMatchObject([{ balancePaise: 1200 }, { balancePaise: 1000 }]);
  });

  it('orders a backdated payment by its date', async () => {
    const owner = await createOwner(server);
    const { id: customerId } = await createCustomer(owner, { openingBalancePaise: 50_000 });
    server.clock.setDate('2026-12-08');
    await recordPayment(owner, { customerId, amountPaise: 15_000, date: '2026-12-07' });
    await recordPayment(owner, { customerId, amountPaise: 30_000, date: '2026-12-02' });

    const entries = await listLedgerEntries(owner, customerId);

    expect(entries.map((entry) => entry.balancePaise)).toEqual([5000, 20_000, 50_000]);
  });

  it('credits an opening advance', async () => {
    const owner = await createOwner(server);
    const customer = await createCustomer(owner, { openingBalancePaise: -5000 });

    expect(await listLedgerEntries(owner, customer.id)).toMatchObject([
      { debitPaise: 0, creditPaise: 5000, balancePaise: -5000 },
    ]);
  });

  it('is empty with an opening balance of 0', async () => {
    const owner = await createOwner(server);
    const customer = await createCustomer(owner, { openingBalancePaise: 0 });

    expect(await listLedgerEntries(owner, customer.id)).toEqual([]);
  });
});

describe('a deposit entry', () => {
  /** A customer who owes ₹500 and has a deposit of ₹300, and an unsent entry of ₹100. */
  async function createDepositor() {
    const owner = await createOwner(server);
    const { id: customerId } = await createCustomer(owner, {
      openingBalancePaise: 50_000,
      depositPaise: 30_000,
    });
    const entry = {
      id: randomUUID(),
      customerId,
      kind: 'applied',
      amountPaise: 10_000,
      date: '2026-11-01',
    } as const;
    return { owner, customerId, entry };
  }

  it.each([
    { kind: 'received', depositPaise: 40_000, balancePaise: 50_000 },
    { kind: 'refunded', depositPaise: 20_000, balancePaise: 50_000 },
    { kind: 'applied', depositPaise: 20_000, balancePaise: 40_000 },
  ] as const)(
    'of kind $kind leaves a deposit of $depositPaise and a balance of $balancePaise',
    async ({ kind, ...expected }) => {
      const { owner, entry } = await createDepositor();

      await applyItem(owner, 'depositEntry', { ...entry, kind });

      expect((await pullAccountRows(owner)).customer).toMatchObject(expected);
    },
  );

  it('counts in Cash collected only when it is received in cash', async () => {
    const { owner, customerId, entry } = await createDepositor();
    await recordPayment(owner, { customerId, amountPaise: 5000 });
    await applyItem(owner, 'depositEntry', entry);
    await applyItem(owner, 'depositEntry', { ...entry, id: randomUUID(), kind: 'received' });
    await applyItem(owner, 'depositEntry', {
      ...entry,
      id: randomUUID(),
      kind: 'received',
      mode: 'upi',
    });

    const { body } = await owner.get('/payments/cash-collected').expect(200);

    expect(body).toMatchObject({
      totalPaise: 15_000,
      items: [{ depositPaise: 10_000, paymentCount: 1 }],
    });
  });

  it('cannot take more than the deposit', async () => {
    const { owner, entry } = await createDepositor();

    const { error } = await pushItem(owner, 'depositEntry', { ...entry, amountPaise: 30_001 });

    expect(error).toMatchObject({
      code: 'AMOUNT_EXCEEDS_DEPOSIT',
      details: { isSentForReview: true },
    });
    expect((await pullAccountRows(owner)).customer.depositPaise).toBe(30_000);
  });

  it('posts once when it is sent again under a new clientId', async () => {
    const { owner, entry } = await createDepositor();

    await applyItem(owner, 'depositEntry', entry);
    await applyItem(owner, 'depositEntry', entry);

    expect((await pullAccountRows(owner)).customer).toMatchObject({
      depositPaise: 20_000,
      balancePaise: 40_000,
    });
  });

  it('is listed before the opening deposit', async () => {
    const { owner, customerId, entry } = await createDepositor();
    await applyItem(owner, 'depositEntry', entry);

    const { body } = await owner.get(`/customers/${customerId}/deposits`).expect(200);

    expect(body.items).toMatchObject([entry, { kind: 'received', amountPaise: 30_000 }]);
  });
});
