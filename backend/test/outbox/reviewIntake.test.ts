import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMember, createOwner, type MemberClient } from '../support/accounts.ts';
import {
  buildMark,
  createRoute,
  createSubscribedCustomer,
  markDelivery,
} from '../support/factories.ts';
import { pushItem } from '../support/outbox.ts';
import { fetchReviewItems } from '../support/reviews.ts';
import { fetchDeliveries, pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const date = '2026-11-01';

async function createStaffedRoute() {
  const owner = await createOwner(server);
  const { id: routeId } = await createRoute(owner);
  const staff = await createMember(owner, { routeIds: [routeId] });
  const { customer, subscription } = await createSubscribedCustomer(owner, {
    customer: { routeId },
  });
  const cash = {
    id: randomUUID(),
    customerId: customer.id,
    amountPaise: 500,
    mode: 'cash',
    date,
  } as const;
  return { owner, staff, subscription, cash };
}

async function countReviews(owner: MemberClient): Promise<number> {
  return (await owner.get('/reviews').expect(200)).body.pendingCount;
}

describe.each([
  [
    'ROUTE_NOT_ASSIGNED',
    (owner: MemberClient, path: string) => owner.patch(path, { routeIds: [] }),
  ],
  ['MEMBER_REMOVED', (owner: MemberClient, path: string) => owner.delete(path)],
])('after access is lost (%s)', (code, revokeAccess) => {
  async function createFormerStaff() {
    const fixture = await createStaffedRoute();
    await revokeAccess(fixture.owner, `/members/${fixture.staff.memberId}`);
    return fixture;
  }

  it('sends a mark to review without applying it', async () => {
    const { owner, staff, subscription } = await createFormerStaff();

    const result = await pushItem(staff, 'delivery', buildMark(staff, subscription));

    expect(result.error).toMatchObject({ code, details: { isSentForReview: true } });
    expect(await countReviews(owner)).toBe(1);
    expect(await fetchDeliveries(owner, date)).toMatchObject([{ status: 'pending' }]);
  });

  it('sends cash to review without applying it', async () => {
    const { owner, staff, cash } = await createFormerStaff();

    const result = await pushItem(staff, 'payment', cash);

    expect(result.error).toMatchObject({ code, details: { isSentForReview: true } });
    expect(await countReviews(owner)).toBe(1);
    expect(await pullRows(owner, 'payments')).toEqual([]);
  });

  it('sends a container entry to review', async () => {
    const { owner, staff, cash } = await createFormerStaff();
    const { id, customerId } = cash;

    const result = await pushItem(staff, 'returnableTxn', {
      id,
      customerId,
      type: 'can',
      issued: 1,
      date,
    });

    expect(result.error?.code).toBe(code);
    expect(await countReviews(owner)).toBe(1);
  });

  it("rejects a mark that refers to another business's subscription without a review", async () => {
    const { owner, staff, cash } = await createFormerStaff();
    const { subscription } = await createSubscribedCustomer(await createOwner(server));

    const mark = buildMark(staff, { ...subscription, customerId: cash.customerId });

    expect((await pushItem(staff, 'delivery', mark)).error?.code).toBe('NOT_FOUND');
    expect(await countReviews(owner)).toBe(0);
  });
});

describe('in a locked period', () => {
  async function createLockedDelivery() {
    const fixture = await createStaffedRoute();
    await markDelivery(fixture.owner, fixture.subscription);
    await fixture.owner.post('/invoices/generate', { month: '2026-11' }).expect(200);
    await fixture.owner.post('/invoices/finalize', { month: '2026-11' }).expect(200);
    return fixture;
  }

  it('sends a late mark to review and keeps the billed delivery', async () => {
    const { owner, staff, subscription } = await createLockedDelivery();

    const result = await pushItem(
      staff,
      'delivery',
      buildMark(staff, subscription, { status: 'skipped' }),
    );

    expect(result.error).toMatchObject({
      code: 'PERIOD_LOCKED',
      details: { isSentForReview: true },
    });
    expect(await countReviews(owner)).toBe(1);
    expect(await fetchDeliveries(owner, date)).toMatchObject([{ status: 'delivered' }]);
  });

  it('shows a tap that a later one supersedes as a conflict', async () => {
    const { owner, staff, subscription } = await createLockedDelivery();
    const mark = buildMark(staff, subscription, {
      status: 'skipped',
      markedAt: '2026-11-01T05:00:00+05:30',
    });

    await pushItem(staff, 'delivery', mark);

    expect(await fetchReviewItems(owner)).toMatchObject([
      { reason: 'MARK_CONFLICT', isLocked: true, amountPaise: -6000 },
    ]);
  });

  it('needs no review for a late mark that agrees with the invoice', async () => {
    const { owner, staff, subscription } = await createLockedDelivery();

    expect((await pushItem(staff, 'delivery', buildMark(staff, subscription))).status).toBe(
      'superseded',
    );
    expect(await countReviews(owner)).toBe(0);
  });

  it('has no card for a late mark that its sender corrects back to the invoice', async () => {
    const { owner, staff, subscription } = await createLockedDelivery();
    await pushItem(staff, 'delivery', buildMark(staff, subscription, { status: 'skipped' }));

    await pushItem(staff, 'delivery', buildMark(staff, subscription));

    expect(await fetchReviewItems(owner)).toEqual([]);
  });

  it('still applies a payment', async () => {
    const { staff, cash } = await createLockedDelivery();

    expect((await pushItem(staff, 'payment', cash)).status).toBe('applied');
  });
});

it('refuses a payment other than cash from staff', async () => {
  const { staff, cash } = await createStaffedRoute();

  const result = await pushItem(staff, 'payment', { ...cash, mode: 'upi' });

  expect(result.error?.code).toBe('FORBIDDEN');
});
