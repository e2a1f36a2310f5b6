import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { MAX_PENDING_REVIEWS_PER_MEMBER } from '../../src/modules/rounds/reviewIntake.ts';
import { buildMark } from '../support/factories.ts';
import { pushItem } from '../support/outbox.ts';
import { createStaffedStop, decideItems, fetchReviewItems } from '../support/reviews.ts';
import { pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { buildCash, removeStaff } from './lostAccessSteps.ts';

const server = setUpTestServer();

describe("a removed member's items", () => {
  async function createRemovedStaff() {
    const stop = await createStaffedStop(server);
    await removeStaff(stop);
    return stop;
  }

  it('are one card for three taps on one stop, with the last of them', async () => {
    const { owner, staff, subscription } = await createRemovedStaff();

    for (const status of ['delivered', 'pending', 'skipped'] as const) {
      await pushItem(staff, 'delivery', buildMark(staff, subscription, { status }));
    }

    expect(await fetchReviewItems(owner)).toMatchObject([
      { lines: [{ recordedStatus: 'skipped', deliveredQty: 0 }] },
    ]);
  });

  it('list cash once when it is sent twice', async () => {
    const { owner, staff, customerId } = await createRemovedStaff();
    const cash = buildCash(customerId, 500);

    await pushItem(staff, 'payment', cash);
    await pushItem(staff, 'payment', cash);

    expect(await fetchReviewItems(owner)).toHaveLength(1);
  });

  it('can be accepted after a dismissal is undone', async () => {
    const { owner, staff, customerId } = await createRemovedStaff();
    await pushItem(staff, 'payment', buildCash(customerId, 500));
    const items = await fetchReviewItems(owner);

    for (const decision of ['dismiss', 'reopen', 'accept', 'reopen', 'accept'] as const)
      await decideItems(owner, items, decision);

    expect(await pullRows(owner, 'payments')).toMatchObject([
      { amountPaise: 500, recordedBy: staff.memberId },
    ]);
  });

  it('are refused once too many are waiting', async () => {
    const { staff, customerId } = await createRemovedStaff();
    await pushItem(staff, 'payment', buildCash(customerId, 500));
    await server.database.execute(sql`
      insert into review_items (id, business_id, created_at, member_id, reason, change)
      select gen_random_uuid(), business_id, created_at, member_id, reason, change
      from review_items, generate_series(2, ${MAX_PENDING_REVIEWS_PER_MEMBER}) where member_id = ${staff.memberId}`);

    const result = await pushItem(staff, 'payment', buildCash(customerId, 500));

    expect(result.error?.code).toBe('REVIEW_LIMIT_REACHED');
  });
});
