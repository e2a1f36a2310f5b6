import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ASSUMED_MARK_ID } from '../../src/domain/marks.ts';
import { buildMark } from '../support/factories.ts';
import { applyItem, pushItem } from '../support/outbox.ts';
import { createStaffedStop, decideItems, fetchReviewItems } from '../support/reviews.ts';
import { getBalances } from '../support/stops.ts';
import { fetchDeliveries } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';
import {
  buildSync,
  fetchDeliveredQuantities,
  MARK_DATE,
  runSyncs,
  SYNC_ORDERS,
  type Sync,
} from './markSyncs.ts';

const server = setUpTestServer();
const [staffMarkId, ownerMarkId] = [randomUUID(), randomUUID()];

describe.each(SYNC_ORDERS)('when %s', (_order, arrangeSyncs) => {
  it.each(['delivered', 'skipped'] as const)(
    "the owner's undone tap leaves staff's %s mark overnight on an assumed route",
    async (status) => {
      const syncs = arrangeSyncs(
        buildSync(
          'owner',
          ['05:10', { markId: ownerMarkId, extraQty: 1 }],
          ['05:11', { status: 'pending', withdrawnMarkIds: [ownerMarkId] }],
        ),
        buildSync('staff', ['05:00', { status }]),
      );
      const { owner, staff } = await runSyncs(server, syncs, { route: { assumeDelivered: true } });

      server.clock.setDate('2026-11-02');

      expect(await fetchDeliveries(owner, MARK_DATE)).toMatchObject([
        { status, markedBy: staff.memberId },
      ]);
      expect(await fetchReviewItems(owner)).toEqual([]);
    },
  );

  it.each([2, 0.5])("%d L set at the door survives the owner's Mark the rest", async (quantity) => {
    const extraQty = quantity - 1;

    const { owner } = await runSyncs(
      server,
      arrangeSyncs(
        buildSync('owner', ['05:10', { markSource: 'bulk' }]),
        buildSync(
          'staff',
          ['05:00', { status: undefined, extraQty }],
          ['05:20', { markSource: 'bulk', extraQty }],
        ),
      ),
    );

    expect(await fetchDeliveredQuantities(owner)).toEqual([quantity]);
    expect(await fetchReviewItems(owner)).toEqual([]);
  });

  it('the owner is shown both of two taps that differ', async () => {
    const { owner } = await runSyncs(
      server,
      arrangeSyncs(
        buildSync('owner', ['05:00', { status: 'skipped' }]),
        buildSync('staff', ['05:10', { extraQty: 1 }]),
      ),
    );

    expect(await fetchReviewItems(owner)).toMatchObject([
      {
        reason: 'MARK_CONFLICT',
        memberId: owner.memberId,
        lines: [{ previousMemberName: 'Ravi', previousQty: 2, recordedStatus: 'skipped' }],
      },
    ]);
  });
});

describe('a conflict', () => {
  const staffTap = buildSync('staff', ['05:00', { markId: staffMarkId, extraQty: 1 }]);
  const ownerTap = buildSync('owner', ['05:10', { markId: ownerMarkId }]);

  it.each([
    ['accept', 2],
    ['dismiss', 1],
  ] as const)(
    'is settled by %s at %d L, even if both marks are sent again',
    async (decision, quantity) => {
      const stop = await runSyncs(server, [staffTap, ownerTap]);
      const { owner } = stop;

      await decideItems(owner, await fetchReviewItems(owner), decision);
      for (const sync of [ownerTap, staffTap]) await sync(stop);

      expect(await getBalances(owner)).toEqual({ stockBalance: -quantity, bottleCount: quantity });
      expect(await fetchReviewItems(owner)).toEqual([]);
    },
  );

  it('is not raised by a tap over a mark that its sender saw', async () => {
    const { owner } = await runSyncs(server, [
      staffTap,
      buildSync('owner', ['05:10', { seenMarkId: staffMarkId }]),
    ]);

    expect(await fetchReviewItems(owner)).toEqual([]);
  });
});

it.each([
  ['a skip restores the assumed mark', [ownerMarkId], [1]],
  ['a skip and the assumed mark leaves the line pending', [ownerMarkId, ASSUMED_MARK_ID], []],
])('on the next day, undoing %s', async (_title, withdrawnMarkIds, quantities) => {
  const { owner, subscription } = await createStaffedStop(server, {
    route: { assumeDelivered: true },
  });
  server.clock.setDate('2026-11-02');
  await applyItem(
    owner,
    'delivery',
    buildMark(owner, subscription, { date: MARK_DATE, status: 'skipped', markId: ownerMarkId }),
  );

  await applyItem(
    owner,
    'delivery',
    buildMark(owner, subscription, { date: MARK_DATE, status: 'pending', withdrawnMarkIds }),
  );

  expect(await fetchDeliveredQuantities(owner)).toEqual(quantities);
});

it('gives the same books and reviews for any order of marks, an Undo and a return', async () => {
  const syncs: Sync[] = [
    buildSync('staff', ['05:00', { markId: staffMarkId, extraQty: 1 }]),
    buildSync('owner', ['05:05', { markSource: 'bulk' }]),
    buildSync('owner', ['05:10', { extraQty: 2 }]),
    buildSync('owner', ['05:15', { markId: ownerMarkId, status: 'skipped' }]),
    buildSync('owner', ['05:16', { status: 'pending', withdrawnMarkIds: [ownerMarkId] }]),
    ({ staff, customerId }) =>
      pushItem(staff, 'returnableTxn', {
        id: randomUUID(),
        customerId,
        type: 'bottle',
        returned: 2,
        date: MARK_DATE,
      }),
  ];

  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(syncs, { minLength: syncs.length }), async (arrivals) => {
      const { owner } = await runSyncs(server, arrivals);

      expect(await getBalances(owner)).toEqual({ stockBalance: -3, bottleCount: 1 });
      expect(await fetchReviewItems(owner)).toMatchObject([
        {
          reason: 'MARK_CONFLICT',
          memberName: 'Ravi',
          lines: [{ previousQty: 3, recordedQty: 2 }],
        },
      ]);
    }),
    { seed: 15, numRuns: 10 },
  );
});
