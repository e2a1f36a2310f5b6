import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DEFAULT_PERMISSIONS } from '../../src/domain/permissions.ts';
import { createMember } from '../support/accounts.ts';
import {
  adjustDelivery,
  billMonth,
  createAccount,
  createBilledAccount,
  getBalancePaise,
  voidInvoice,
} from '../support/billing.ts';
import { buildMark } from '../support/factories.ts';
import { pushItem } from '../support/outbox.ts';
import { acceptAllItems, decideItems, fetchReviewItems } from '../support/reviews.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { buildDeliveredOrder } from './factories.ts';

const server = setUpTestServer();

/** November billed at ₹1,800, and a mark of 3 L on the 10th that arrived afterwards. */
async function createLateMark() {
  const account = await createBilledAccount(server);
  server.clock.setDate('2026-12-01', '07:00');
  await pushItem(
    account.owner,
    'delivery',
    buildMark(account.owner, account.subscription, { date: '2026-11-10', extraQty: 2 }),
  );
  server.clock.setDate('2026-12-01', '08:00');
  return account;
}

/** A staff member who can no longer reach the customer. */
async function createUnassignedStaff() {
  const account = await createAccount(server);
  const perms = DEFAULT_PERMISSIONS.staff;
  const staff = await createMember(account.owner, {
    name: 'Ravi',
    perms: [...perms, 'view_all_routes'],
  });
  await account.owner.patch(`/members/${staff.memberId}`, { perms }).expect(200);
  return { ...account, staff };
}

describe('a mark that arrives after its period was locked', () => {
  it('is listed with the difference that it would make', async () => {
    const { owner } = await createLateMark();

    const { body } = await owner.get('/reviews').expect(200);

    expect(body).toMatchObject({
      pendingCount: 1,
      items: [
        {
          entity: 'delivery',
          reason: 'PERIOD_LOCKED',
          customerName: 'Asha Patil',
          date: '2026-11-10',
          isLocked: true,
          amountPaise: 12_000,
          lines: [{ previousQty: 1, deliveredQty: 3 }],
        },
      ],
    });
  });

  it.each([
    { decisions: ['accept', 'accept'], balancePaise: 192_000 },
    { decisions: ['accept', 'dismiss'], balancePaise: 192_000 },
    { decisions: ['dismiss', 'accept'], balancePaise: 180_000 },
  ] as const)('follows only the first of $decisions', async ({ decisions, balancePaise }) => {
    const { owner, customer } = await createLateMark();
    const items = await fetchReviewItems(owner);

    for (const decision of decisions) await decideItems(owner, items, decision);

    expect(await getBalancePaise(owner, customer.id)).toBe(balancePaise);
    expect(await fetchReviewItems(owner)).toEqual([]);
  });

  it('is applied to the delivery itself after a void', async () => {
    const { owner, invoice } = await createLateMark();
    await voidInvoice(owner, invoice.id);

    await acceptAllItems(owner);

    expect(await billMonth(owner)).toMatchObject({ subtotalPaise: 192_000, previousDuePaise: 0 });
  });

  it('is corrected back to the billed quantity by a mark with the same markedAt', async () => {
    const { owner, customer, subscription } = await createBilledAccount(server);
    server.clock.setDate('2026-12-02');

    for (const extraQty of [2, 0]) {
      await pushItem(
        owner,
        'delivery',
        buildMark(owner, subscription, { date: '2026-11-10', extraQty }),
      );
      await acceptAllItems(owner);
    }

    expect(await getBalancePaise(owner, customer.id)).toBe(180_000);
  });

  it('loses to a later mark that was accepted first', async () => {
    const { owner, customer, subscription } = await createLateMark();
    await pushItem(
      await createMember(owner, { role: 'manager' }),
      'delivery',
      buildMark(owner, subscription, { date: '2026-11-10', extraQty: 1 }),
    );

    await decideItems(owner, (await fetchReviewItems(owner)).toReversed(), 'accept');

    expect(await getBalancePaise(owner, customer.id)).toBe(186_000);
  });

  it("loses to the owner's later adjustment", async () => {
    const { owner, customer, subscription } = await createLateMark();
    const items = await fetchReviewItems(owner);
    await adjustDelivery(owner, subscription, '2026-11-10', 0);

    await decideItems(owner, items, 'accept');

    expect(await getBalancePaise(owner, customer.id)).toBe(174_000);
  });

  it('charges a one-off order that has no delivery row once', async () => {
    const { owner, customer, product } = await createBilledAccount(server);
    const order = buildDeliveredOrder(owner, {
      customerId: customer.id,
      productId: product.id,
      date: '2026-11-10',
      quantity: 2,
    });
    await pushItem(owner, 'delivery', order);
    await pushItem(owner, 'delivery', order);

    await acceptAllItems(owner);

    expect(await getBalancePaise(owner, customer.id)).toBe(192_000);
  });
});

describe('an item from a member without the route', () => {
  it("becomes that member's mark when it is accepted", async () => {
    const { owner, staff, subscription } = await createUnassignedStaff();
    await pushItem(staff, 'delivery', buildMark(staff, subscription));

    await acceptAllItems(owner);

    const { body } = await owner
      .get('/deliveries', { fromDate: '2026-11-01', toDate: '2026-11-01' })
      .expect(200);
    expect(body.items).toMatchObject([{ status: 'delivered', markedBy: staff.memberId }]);
  });

  it('is listed with its sender and amount, and is not posted yet', async () => {
    const { owner, staff, customer } = await createUnassignedStaff();

    await pushItem(staff, 'payment', {
      id: randomUUID(),
      customerId: customer.id,
      amountPaise: 5000,
      mode: 'cash',
      date: '2026-11-01',
    });

    expect(await fetchReviewItems(owner)).toMatchObject([
      {
        entity: 'payment',
        reason: 'ROUTE_NOT_ASSIGNED',
        memberName: 'Ravi',
        amountPaise: 5000,
        paymentMode: 'cash',
      },
    ]);
    expect(await getBalancePaise(owner, customer.id)).toBe(0);
  });

  it("counts as a removed member's cash when it is accepted", async () => {
    const { owner, staff, customer } = await createUnassignedStaff();
    await owner.delete(`/members/${staff.memberId}`).expect(204);
    await pushItem(staff, 'payment', {
      id: randomUUID(),
      customerId: customer.id,
      amountPaise: 5000,
      mode: 'cash',
      date: '2026-11-01',
    });

    await acceptAllItems(owner);

    const { body } = await owner.get('/payments/cash-collected').expect(200);
    expect(body.items).toMatchObject([{ memberName: 'Ravi', amountPaise: 5000 }]);
  });
});
