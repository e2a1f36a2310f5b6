import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createMember, createOwner } from '../support/accounts.ts';
import { getBalancePaise } from '../support/billing.ts';
import { createCustomer, createRoute } from '../support/factories.ts';
import { applyItem, pushItem } from '../support/outbox.ts';
import { pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

/** A customer who owes ₹2,295 has told a staff member that they paid it. */
async function createClaim() {
  const owner = await createOwner(server);
  const { id: routeId } = await createRoute(owner);
  const staff = await createMember(owner, { routeIds: [routeId] });
  const { id: customerId } = await createCustomer(owner, { routeId, openingBalancePaise: 229_500 });
  const claim = { id: randomUUID(), customerId, amountPaise: 229_500, paidDate: '2026-11-01' };
  await applyItem(staff, 'paymentClaim', claim);
  return { owner, staff, customerId, claim };
}

function acceptClaim(client, { id: claimId, paidDate: date, ...values }) {
  return pushItem(client, 'payment', { ...values, id: randomUUID(), mode: 'upi', date, claimId });
}

describe('a payment claim', () => {
  it('changes no balance, and is still synced after a month', async () => {
    const { owner, staff, customerId } = await createClaim();

    server.clock.setDate('2026-12-01');

    expect(await getBalancePaise(owner, customerId)).toBe(229_500);
    expect(await pullRows(owner, 'paymentClaims')).toMatchObject([
      { status: 'pending', recordedBy: staff.memberId },
    ]);
  });

  it('counts once when two phones accept it', async () => {
    const { owner, staff, customerId, claim } = await createClaim();

    await acceptClaim(owner, claim);
    const secondResult = await acceptClaim(owner, claim);

    expect(secondResult.status).toBe('superseded');
    expect(await getBalancePaise(owner, customerId)).toBe(0);
    expect(await pullRows(staff, 'paymentClaims')).toMatchObject([{ status: 'accepted' }]);
  });

  it('can be withdrawn by its author', async () => {
    const { owner, staff, claim } = await createClaim();

    await applyItem(staff, 'paymentClaim', { ...claim, isDismissed: true });

    expect(await pullRows(owner, 'paymentClaims')).toMatchObject([{ status: 'dismissed' }]);
  });

  it('ends accepted when another phone dismisses it before and after', async () => {
    const { owner, staff, customerId, claim } = await createClaim();

    await applyItem(staff, 'paymentClaim', { ...claim, isDismissed: true });
    await acceptClaim(owner, claim);
    await applyItem(staff, 'paymentClaim', { ...claim, isDismissed: true });

    expect(await getBalancePaise(owner, customerId)).toBe(0);
    expect(await pullRows(owner, 'paymentClaims')).toMatchObject([{ status: 'accepted' }]);
  });

  it("is not accepted by another customer's payment", async () => {
    const { owner, claim } = await createClaim();
    const { id: customerId } = await createCustomer(owner);

    expect((await acceptClaim(owner, { ...claim, customerId })).error?.code).toBe('NOT_FOUND');
  });
});

it('keeps the date of the latest reminder when an older one arrives late', async () => {
  const { owner, customerId } = await createClaim();
  server.clock.setDate('2026-11-05');

  await applyItem(owner, 'dueFollowUp', { customerId, type: 'reminder' });
  await applyItem(owner, 'dueFollowUp', { customerId, type: 'reminder', actionDate: '2026-11-02' });

  expect(await pullRows(owner, 'dueFollowUps')).toMatchObject([{ lastDate: '2026-11-05' }]);
});

it("lists only the debtors of a member's own routes with view_dues", async () => {
  const { owner, staff, customerId } = await createClaim();
  await createCustomer(owner, { openingBalancePaise: 700 });
  await owner.patch(`/members/${staff.memberId}`, { perms: ['view_dues'] }).expect(200);

  expect((await staff.get('/dues')).body).toMatchObject({
    items: [{ customerId }],
    totalPaise: 229_500,
  });
});
