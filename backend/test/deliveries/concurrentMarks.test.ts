import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ASSUMED_MARK_ID } from '../../src/domain/marks.ts';
import type { MemberClient } from '../support/accounts.ts';
import { buildMark } from '../support/factories.ts';
import { applyItem, pushItem } from '../support/outbox.ts';
import {
  createStaffedStop,
  decideItems,
  fetchReviewItems,
  type StaffedStop,
} from '../support/reviews.ts';
import { getBalances } from '../support/stops.ts';
import { fetchDeliveries, pullPage } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const date = '2026-11-01';
const [staffMarkId, ownerMarkId] = [randomUUID(), randomUUID()];

type Sync = (stop: StaffedStop) => Promise<unknown>;
type MarkFields = Parameters<typeof buildMark>[2];

/** Sends one member's marks. Each was made at its `time` of the day. */
function buildSync(
  sender: 'owner' | 'staff',
  ...marks: [time: string, fields: MarkFields][]
): Sync {
  return async (stop) => {
    for (const [time, fields] of marks) {
      const mark = { date, markedAt: `${date}T${time}:00+05:30`, seenMarkId: null, ...fields };
      await pushItem(stop[sender], 'delivery', buildMark(stop[sender], stop.subscription, mark));
    }
  };
}

async function runSyncs(
  syncs: readonly Sync[],
  overrides?: Parameters<typeof createStaffedStop>[1],
) {
  const stop = await createStaffedStop(server, overrides);
  for (const sync of syncs) await sync(stop);
  return stop;
}

/** Pulls now, and returns a sync that sends the edit without pulling again. */
async function queueEdit(
  client: MemberClient,
  entity: string,
  payload: object,
): Promise<() => Promise<unknown>> {
  const pulledVersion = (await pullPage(client)).syncVersion;
  const items = [{ clientId: randomUUID(), entity, payload }];
  return () => client.post('/outbox', { items, pulledVersion }).expect(200);
}

async function fetchDeliveredQuantities(owner: MemberClient): Promise<number[]> {
  const lines = await fetchDeliveries(owner, date);
  return lines.filter((line) => line.status === 'delivered').map((line) => line.deliveredQty);
}

describe.each([
  ['the owner syncs first', (owner: Sync, staff: Sync) => [owner, staff]],
  ['staff sync first', (owner: Sync, staff: Sync) => [staff, owner]],
])('when %s', (_order, arrangeSyncs) => {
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
      const { owner, staff } = await runSyncs(syncs, { route: { assumeDelivered: true } });

      server.clock.setDate('2026-11-02');

      expect(await fetchDeliveries(owner, date)).toMatchObject([
        { status, markedBy: staff.memberId },
      ]);
      expect(await fetchReviewItems(owner)).toEqual([]);
    },
  );

  it.each([2, 0.5])("%d L set at the door survives the owner's Mark the rest", async (quantity) => {
    const extraQty = quantity - 1;

    const { owner } = await runSyncs(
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

  it('Mark the rest on a paused home goes to review', async () => {
    const stop = await createStaffedStop(server);
    const { owner, subscriptionId } = stop;
    const pushPause = await queueEdit(owner, 'pause', {
      id: randomUUID(),
      subscriptionId,
      fromDate: date,
    });

    for (const sync of arrangeSyncs(
      pushPause,
      buildSync('staff', ['05:20', { markSource: 'bulk' }]),
    ))
      await sync(stop);

    expect(await getBalances(owner)).toEqual({ stockBalance: 0, bottleCount: 0 });
    expect(await fetchReviewItems(owner)).toMatchObject([
      { reason: 'DELIVERY_STOPPED', memberName: 'Ravi', amountPaise: 6000 },
    ]);
  });

  it('Mark the rest on a cancelled order goes to review', async () => {
    const order = { id: randomUUID(), subscriptionId: null };

    const { owner } = await runSyncs([
      buildSync('owner', ['00:10', { ...order, status: undefined }]),
      ...arrangeSyncs(
        buildSync('owner', ['00:20', { ...order, status: undefined, expectedQty: 0 }]),
        buildSync('staff', ['05:20', { ...order, markSource: 'bulk' }]),
      ),
    ]);

    expect(await fetchDeliveredQuantities(owner)).toEqual([]);
    expect(await fetchReviewItems(owner)).toMatchObject([
      { reason: 'DELIVERY_STOPPED', amountPaise: 6000 },
    ]);
  });

  it("Mark the rest on a deactivated customer's order goes to review", async () => {
    const order = { id: randomUUID(), subscriptionId: null };
    const stop = await runSyncs([buildSync('owner', ['00:10', { ...order, status: undefined }])]);
    const pushDeactivation = await queueEdit(stop.owner, 'customer', {
      id: stop.customerId,
      active: false,
    });

    for (const sync of arrangeSyncs(
      pushDeactivation,
      buildSync('staff', ['05:20', { ...order, markSource: 'bulk' }]),
    ))
      await sync(stop);

    expect(await fetchReviewItems(stop.owner)).toMatchObject([{ reason: 'DELIVERY_STOPPED' }]);
  });

  it('the owner is shown both of two taps that differ', async () => {
    const { owner } = await runSyncs(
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
      const stop = await runSyncs([staffTap, ownerTap]);
      const { owner } = stop;

      await decideItems(owner, await fetchReviewItems(owner), decision);
      for (const sync of [ownerTap, staffTap]) await sync(stop);

      expect(await getBalances(owner)).toEqual({ stockBalance: -quantity, bottleCount: quantity });
      expect(await fetchReviewItems(owner)).toEqual([]);
    },
  );

  it('is not raised by a tap over a mark that its sender saw', async () => {
    const { owner } = await runSyncs([
      staffTap,
      buildSync('owner', ['05:10', { seenMarkId: staffMarkId }]),
    ]);

    expect(await fetchReviewItems(owner)).toEqual([]);
  });
});

describe('Mark the rest on a paused home', () => {
  async function markPausedHome() {
    const stop = await createStaffedStop(server);
    const { owner, staff, subscription, subscriptionId } = stop;
    const pauseId = randomUUID();
    await applyItem(owner, 'pause', { id: pauseId, subscriptionId, fromDate: date });
    const mark = buildMark(staff, subscription, { markSource: 'bulk', markId: staffMarkId });
    return { ...stop, pauseId, result: await pushItem(staff, 'delivery', mark) };
  }

  it('tells the sender', async () => {
    const { result } = await markPausedHome();

    expect(result.error).toMatchObject({
      code: 'DELIVERY_STOPPED',
      details: { isSentForReview: true },
    });
  });

  type PausedHome = Awaited<ReturnType<typeof markPausedHome>>;

  it.each<[string, (stop: PausedHome) => Promise<unknown>, number[]]>([
    [
      'it is accepted',
      async ({ owner }) => decideItems(owner, await fetchReviewItems(owner), 'accept'),
      [1],
    ],
    [
      'it is dismissed',
      async ({ owner }) => decideItems(owner, await fetchReviewItems(owner), 'dismiss'),
      [],
    ],
    [
      'the pause is deleted',
      ({ owner, pauseId }) => applyItem(owner, 'pause', { id: pauseId, isDeleted: true }),
      [1],
    ],
    [
      'it is undone',
      buildSync('staff', ['05:30', { status: 'pending', withdrawnMarkIds: [staffMarkId] }]),
      [],
    ],
    ['staff tap the stop', buildSync('staff', ['05:30', { extraQty: 1 }]), [2]],
  ])('leaves the list when %s', async (_title, settleReview, quantities) => {
    const stop = await markPausedHome();

    await settleReview(stop);

    expect(await fetchDeliveredQuantities(stop.owner)).toEqual(quantities);
    expect(await fetchReviewItems(stop.owner)).toEqual([]);
  });
});

it('keeps a bulk mark that the owner had pulled before pausing its date', async () => {
  const { owner, subscriptionId } = await runSyncs([
    buildSync('staff', ['05:20', { markSource: 'bulk' }]),
  ]);
  const pushPause = await queueEdit(owner, 'pause', {
    id: randomUUID(),
    subscriptionId,
    fromDate: date,
  });

  await pushPause();

  expect(await fetchDeliveredQuantities(owner)).toEqual([1]);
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
    buildMark(owner, subscription, { date, status: 'skipped', markId: ownerMarkId }),
  );

  await applyItem(
    owner,
    'delivery',
    buildMark(owner, subscription, { date, status: 'pending', withdrawnMarkIds }),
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
        date,
      }),
  ];

  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(syncs, { minLength: syncs.length }), async (arrivals) => {
      const { owner } = await runSyncs(arrivals);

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

it('keeps an unseen bulk mark that an earlier edit had stopped knowingly', async () => {
  const stop = await createStaffedStop(server);
  const { owner, customerId, subscriptionId } = stop;
  const pushStaleEdit = await queueEdit(owner, 'customer', { id: customerId, name: 'Asha Kale' });
  await buildSync('staff', ['05:20', { markSource: 'bulk' }])(stop);
  await applyItem(owner, 'pause', { id: randomUUID(), subscriptionId, fromDate: date });

  await pushStaleEdit();

  expect(await fetchDeliveredQuantities(owner)).toEqual([1]);
});
