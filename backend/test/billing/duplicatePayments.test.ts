import { describe, expect, it } from 'vitest';

import { createMember, createOwner } from '../support/accounts.ts';
import { getBalancePaise, reversePayment } from '../support/billing.ts';
import { createCustomer, createRoute, recordPayment } from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

/** The owner has recorded ₹500 of the ₹2,000 that a customer owed. */
async function createFirstPayment() {
  const owner = await createOwner(server);
  const { id: routeId } = await createRoute(owner);
  const staff = await createMember(owner, { name: 'Ravi', routeIds: [routeId] });
  const { id: customerId } = await createCustomer(owner, { routeId, openingBalancePaise: 200_000 });
  const values = { customerId, amountPaise: 50_000, date: '2026-11-01' };
  const first = await recordPayment(owner, { ...values, reference: 'UPI 4123 4567 8901' });
  return { owner, staff, values, first };
}

async function listPairs(owner) {
  return (await owner.get('/payments/duplicates').expect(200)).body.items;
}

describe('the same payment from two phones', () => {
  it('stays in the books twice, and is listed as a pair', async () => {
    const { owner, staff, values, first } = await createFirstPayment();

    await recordPayment(staff, values);

    expect(await getBalancePaise(owner, values.customerId)).toBe(100_000);
    expect(await listPairs(owner)).toMatchObject([
      { earlier: { id: first.id }, later: { recordedByName: 'Ravi' } },
    ]);
  });

  it('is not listed if the sender confirmed it', async () => {
    const { owner, values, first } = await createFirstPayment();

    await recordPayment(owner, { ...values, distinctFromIds: [first.id] });

    expect(await listPairs(owner)).toEqual([]);
  });

  it('is not listed once both are kept, even if an item is sent again', async () => {
    const { owner, staff, values, first } = await createFirstPayment();
    const second = await recordPayment(staff, { ...values, distinctFromIds: [] });

    await owner.post(`/payments/${second.id}/confirm-distinct`, { otherId: first.id }).expect(200);
    await applyItem(staff, 'payment', second);

    expect(await listPairs(owner)).toEqual([]);
  });

  it('is not listed once one is reversed', async () => {
    const { owner, staff, values, first } = await createFirstPayment();
    await recordPayment(staff, values);

    await reversePayment(owner, first.id);

    expect(await listPairs(owner)).toEqual([]);
  });

  it('is listed when a third joins a confirmed pair', async () => {
    const { owner, staff, values, first } = await createFirstPayment();
    await recordPayment(owner, { ...values, distinctFromIds: [first.id] });

    const third = await recordPayment(staff, values);

    expect(await listPairs(owner)).toMatchObject([{ later: { id: third.id } }]);
  });

  it('is listed when its reference was credited to another customer', async () => {
    const { owner, first } = await createFirstPayment();
    const { id: customerId } = await createCustomer(owner);

    await recordPayment(owner, { customerId, amountPaise: 5000, reference: '412345678901' });

    expect(await listPairs(owner)).toMatchObject([{ earlier: { id: first.id } }]);
  });
});

describe('GET /payments/matches', () => {
  it('finds a reference that is older than what phones hold', async () => {
    const { owner, values, first } = await createFirstPayment();
    server.clock.setDate('2026-12-15');

    const { body } = await owner.get('/payments/matches', {
      ...values,
      date: '2026-12-15',
      reference: 'utr:412345678901',
    });

    expect(body.items).toMatchObject([{ id: first.id }]);
  });

  it("does not show staff another member's payment", async () => {
    const { staff, values } = await createFirstPayment();

    expect((await staff.get('/payments/matches', values)).body.items).toEqual([]);
  });
});
