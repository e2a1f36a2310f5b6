import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createMember, createOwner } from '../support/accounts.ts';
import { getBalancePaise, listLedgerEntries, reversePayment } from '../support/billing.ts';
import { createCustomer, createRoute, recordPayment } from '../support/factories.ts';
import { applyItem, applyItems } from '../support/outbox.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

/** A customer who owes ₹2,000, on the route of one staff member. */
async function createDebtor() {
  const owner = await createOwner(server);
  const route = await createRoute(owner);
  const staff = await createMember(owner, { name: 'Ravi', routeIds: [route.id] });
  const { id: customerId } = await createCustomer(owner, {
    routeId: route.id,
    openingBalancePaise: 200_000,
  });
  const payment = {
    id: randomUUID(),
    customerId,
    amountPaise: 150_000,
    mode: 'upi',
    date: '2026-11-01',
  };
  return { owner, staff, customerId, payment };
}

describe('POST /payments', () => {
  it.each([
    { amountPaise: 150_000, balancePaise: 50_000 },
    { amountPaise: 250_000, balancePaise: -50_000 },
    { amountPaise: 100_000_000, balancePaise: -99_800_000 },
  ])(
    'leaves $balancePaise of 200000 after paying $amountPaise',
    async ({ amountPaise, balancePaise }) => {
      const { owner, customerId, payment } = await createDebtor();

      await owner.post('/payments', { ...payment, amountPaise }).expect(200);

      expect(await getBalancePaise(owner, customerId)).toBe(balancePaise);
    },
  );

  it.each([
    { amountPaise: 0, message: 'NUMBER_NOT_POSITIVE' },
    { amountPaise: 100_000_001, message: 'AMOUNT_TOO_LARGE' },
    { amountPaise: 10.5, message: 'AMOUNT_INVALID' },
  ])('refuses an amount of $amountPaise', async ({ amountPaise, message }) => {
    const { owner, payment } = await createDebtor();

    const { body } = await owner.post('/payments', { ...payment, amountPaise }).expect(400);

    expect(body.details.issues).toEqual([{ path: 'amountPaise', message }]);
  });

  it('refuses a future date', async () => {
    const { owner, payment } = await createDebtor();

    const { body } = await owner.post('/payments', { ...payment, date: '2026-11-02' }).expect(422);

    expect(body.code).toBe('DATE_IN_FUTURE');
  });

  it('posts once when the same payment arrives concurrently and through the outbox', async () => {
    const { owner, customerId, payment } = await createDebtor();

    await Promise.all([
      owner.post('/payments', payment).expect(200),
      owner.post('/payments', payment).expect(200),
      applyItems(owner, [{ entity: 'payment', payload: payment }]),
    ]);

    expect(await getBalancePaise(owner, customerId)).toBe(50_000);
  });

  it('refuses a used id with another amount', async () => {
    const { owner, payment } = await createDebtor();
    await owner.post('/payments', payment).expect(200);

    const { body } = await owner.post('/payments', { ...payment, amountPaise: 100 }).expect(409);

    expect(body.code).toBe('ID_CONFLICT');
  });

  it.each([
    { mode: 'cash', status: 200 },
    { mode: 'upi', status: 403 },
  ])('answers $status to staff who record $mode', async ({ mode, status }) => {
    const { staff, payment } = await createDebtor();

    const response = await staff.post('/payments', { ...payment, mode });

    expect(response.status).toBe(status);
  });
});

describe('POST /payments/:id/reverse', () => {
  it('posts one debit, however often it is called', async () => {
    const { owner, customerId } = await createDebtor();
    const payment = await recordPayment(owner, { customerId, amountPaise: 150_000 });

    await reversePayment(owner, payment.id);
    await reversePayment(owner, payment.id);

    expect(await listLedgerEntries(owner, customerId)).toMatchObject([
      {
        reason: 'payment_reversal',
        debitPaise: 150_000,
        balancePaise: 200_000,
        note: 'Mistyped amount',
      },
      { reason: 'payment', creditPaise: 150_000, isReversed: true },
      { reason: 'opening_balance' },
    ]);
  });

  it('reaches the phone of the member who collected it', async () => {
    const { owner, staff, customerId } = await createDebtor();
    const payment = await recordPayment(staff, { customerId, amountPaise: 150_000 });
    const { cursor } = (await staff.get('/sync').expect(200)).body;

    await reversePayment(owner, payment.id);

    const { body } = await staff.get('/sync', { since: cursor }).expect(200);
    expect(body.changes.payments).toMatchObject([{ reversalReason: 'Mistyped amount' }]);
  });
});

describe('GET /payments', () => {
  it('pages by date, newest first', async () => {
    const { owner, customerId } = await createDebtor();
    await recordPayment(owner, { customerId, amountPaise: 100 });
    await recordPayment(owner, { customerId, amountPaise: 200, date: '2026-10-20' });
    await recordPayment(owner, { customerId, amountPaise: 300 });

    const { body: firstPage } = await owner.get('/payments', { limit: 1 }).expect(200);
    const { body: secondPage } = await owner
      .get('/payments', { cursor: firstPage.nextCursor })
      .expect(200);

    expect(firstPage.items).toMatchObject([{ amountPaise: 300, customerName: 'Asha Patil' }]);
    expect(secondPage.items).toMatchObject([{ amountPaise: 100 }, { amountPaise: 200 }]);
  });

  it.each([
    { query: { fromDate: '2026-11-01' }, amountPaise: 100 },
    { query: { toDate: '2026-10-20' }, amountPaise: 200 },
    { query: { mode: 'bank' }, amountPaise: 200 },
  ])('filters by $query', async ({ query, amountPaise }) => {
    const { owner, customerId } = await createDebtor();
    await recordPayment(owner, { customerId, amountPaise: 100 });
    await recordPayment(owner, { customerId, amountPaise: 200, date: '2026-10-20', mode: 'bank' });

    const { body } = await owner.get('/payments', query).expect(200);

    expect(body.items).toMatchObject([{ amountPaise }]);
  });

  it('shows staff only the payments that they recorded', async () => {
    const { owner, staff, customerId } = await createDebtor();
    await recordPayment(owner, { customerId, amountPaise: 100 });
    await recordPayment(staff, { customerId, amountPaise: 200 });

    const { body } = await staff.get('/payments').expect(200);

    expect(body.items).toMatchObject([{ amountPaise: 200, recordedByName: 'Ravi' }]);
  });

  it("hides the name of a customer who has left the member's routes", async () => {
    const { owner, staff, customerId } = await createDebtor();
    await recordPayment(staff, { customerId, amountPaise: 200 });
    await applyItem(owner, 'customer', { id: customerId, routeId: null });

    const { body } = await staff.get('/payments').expect(200);

    expect(body.items).toMatchObject([{ amountPaise: 200, customerName: null }]);
  });
});

describe('GET /payments/cash-collected', () => {
  it("adds up each member's unreversed cash of that day", async () => {
    const { owner, staff, customerId } = await createDebtor();
    await recordPayment(staff, { customerId, amountPaise: 10_000 });
    await recordPayment(staff, { customerId, amountPaise: 20_000 });
    await recordPayment(staff, { customerId, amountPaise: 1, date: '2026-10-31' });
    await reversePayment(owner, (await recordPayment(staff, { customerId, amountPaise: 2 })).id);
    await recordPayment(owner, { customerId, amountPaise: 4, mode: 'upi' });
    await recordPayment(owner, { customerId, amountPaise: 5000 });

    const { body } = await owner
      .get('/payments/cash-collected', { date: '2026-11-01' })
      .expect(200);

    expect(body).toMatchObject({
      totalPaise: 35_000,
      items: [
        { memberName: 'Ravi', amountPaise: 30_000, paymentCount: 2 },
        { memberId: owner.memberId, amountPaise: 5000, paymentCount: 1 },
      ],
    });
  });

  it('shows staff only their own cash', async () => {
    const { owner, staff, customerId } = await createDebtor();
    await recordPayment(staff, { customerId, amountPaise: 10_000 });
    await recordPayment(owner, { customerId, amountPaise: 5000 });

    const { body } = await staff.get('/payments/cash-collected').expect(200);

    expect(body).toMatchObject({ totalPaise: 10_000, items: [{ memberId: staff.memberId }] });
  });
});
