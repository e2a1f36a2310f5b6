import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildMark } from '../support/factories.ts';
import { applyItem, pushItem, queueItem, queueItems } from '../support/outbox.ts';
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
const staffMarkId = randomUUID();

describe.each(SYNC_ORDERS)('when %s', (_order, arrangeSyncs) => {
  it('Mark the rest on a paused home goes to review', async () => {
    const stop = await createStaffedStop(server);
    const { owner, subscriptionId } = stop;
    const pushPause = await queueItem(owner, 'pause', {
      id: randomUUID(),
      subscriptionId,
      fromDate: MARK_DATE,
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

    const { owner } = await runSyncs(server, [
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

  it('Mark the rest goes to review for a pause without pulledVersion', async () => {
    const { owner } = await runSyncs(
      server,
      arrangeSyncs(
        ({ owner, subscriptionId }) =>
          applyItem(owner, 'pause', { id: randomUUID(), subscriptionId, fromDate: MARK_DATE }),
        buildSync('staff', ['05:20', { markSource: 'bulk' }]),
      ),
    );

    expect(await fetchDeliveredQuantities(owner)).toEqual([]);
    expect(await fetchReviewItems(owner)).toMatchObject([{ reason: 'DELIVERY_STOPPED' }]);
  });

  it.each([
    ['holiday', () => ({ id: randomUUID(), fromDate: MARK_DATE, toDate: MARK_DATE })],
    ['subscription', ({ subscriptionId }) => ({ id: subscriptionId, endDate: '2026-10-31' })],
    [
      'subscriptionVersion',
      ({ subscriptionId }) => ({
        subscriptionId,
        effectiveFrom: MARK_DATE,
        pattern: 'weekdays',
        weekdays: [1],
      }),
    ],
    ['product', ({ productId }) => ({ id: productId, active: false })],
  ])('Mark the rest goes to review if a %s item stops it', async (entity, buildPayload) => {
    const stop = await createStaffedStop(server);
    const pushEdit = await queueItems(stop.owner, [{ entity, payload: buildPayload(stop) }]);

    for (const sync of arrangeSyncs(
      pushEdit,
      buildSync('staff', ['05:20', { markSource: 'bulk' }]),
    ))
      await sync(stop);

    expect(await fetchReviewItems(stop.owner)).toMatchObject([{ reason: 'DELIVERY_STOPPED' }]);
  });

  describe.each(['customer', 'product'] as const)("a deactivated %s's order", (entity) => {
    const order = { id: '', subscriptionId: null };
    beforeEach(() => void (order.id = randomUUID()));

    async function deactivateAgainst(staffSync: Sync, actionDate = MARK_DATE) {
      const stop = await runSyncs(server, [
        buildSync('owner', ['00:10', { ...order, status: undefined }]),
      ]);
      const deactivation = { id: stop[`${entity}Id`], active: false, actionDate };
      const pushDeactivation = await queueItem(stop.owner, entity, deactivation);
      for (const sync of arrangeSyncs(pushDeactivation, staffSync)) await sync(stop);
      return stop.owner;
    }

    it('goes to review after Mark the rest', async () => {
      const owner = await deactivateAgainst(
        buildSync('staff', ['05:20', { ...order, markSource: 'bulk' }]),
      );

      expect(await fetchDeliveredQuantities(owner)).toEqual([]);
      expect(await fetchReviewItems(owner)).toMatchObject([{ reason: 'DELIVERY_STOPPED' }]);
    });

    it('goes to review if staff both placed it and marked the rest', async () => {
      const ownOrder = { id: randomUUID(), subscriptionId: null };

      const owner = await deactivateAgainst(
        buildSync(
          'staff',
          ['05:10', { ...ownOrder, status: undefined }],
          ['05:20', { ...ownOrder, markSource: 'bulk' }],
        ),
      );

      expect(await fetchReviewItems(owner)).toMatchObject([{ reason: 'DELIVERY_STOPPED' }]);
    });

    it('stays delivered on a date before the deactivation', async () => {
      const owner = await deactivateAgainst(
        buildSync('staff', ['05:20', { ...order, markSource: 'bulk' }]),
        '2026-11-02',
      );

      expect(await fetchDeliveredQuantities(owner)).toEqual([1]);
    });

    it('can be placed for a date before the deactivation', async () => {
      const ownOrder = { id: randomUUID(), subscriptionId: null, status: undefined };

      const owner = await deactivateAgainst(buildSync('staff', ['05:10', ownOrder]), '2026-11-02');

      expect((await fetchDeliveries(owner, MARK_DATE)).map(({ id }) => id)).toContain(ownOrder.id);
    });

    it('stays cancelled after a tap is undone', async () => {
      const owner = await deactivateAgainst(
        buildSync(
          'staff',
          ['05:20', { ...order, markId: staffMarkId }],
          ['05:21', { ...order, status: 'pending', withdrawnMarkIds: [staffMarkId] }],
        ),
      );

      expect(await fetchDeliveries(owner, MARK_DATE)).toEqual([]);
    });
  });
});

describe('Mark the rest on a paused home', () => {
  async function markPausedHome() {
    const stop = await createStaffedStop(server);
    const { owner, staff, subscription, subscriptionId } = stop;
    const pauseId = randomUUID();
    await applyItem(owner, 'pause', { id: pauseId, subscriptionId, fromDate: MARK_DATE });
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
  const { owner, subscriptionId } = await runSyncs(server, [
    buildSync('staff', ['05:20', { markSource: 'bulk' }]),
  ]);
  const pushPause = await queueItem(owner, 'pause', {
    id: randomUUID(),
    subscriptionId,
    fromDate: MARK_DATE,
  });

  await pushPause();

  expect(await fetchDeliveredQuantities(owner)).toEqual([1]);
});

it('keeps an unseen bulk mark that an earlier edit had stopped knowingly', async () => {
  const stop = await createStaffedStop(server);
  const { owner, customerId, subscriptionId } = stop;
  const pushStaleEdit = await queueItem(owner, 'customer', { id: customerId, name: 'Asha Kale' });
  await buildSync('staff', ['05:20', { markSource: 'bulk' }])(stop);
  const pause = { id: randomUUID(), subscriptionId, fromDate: MARK_DATE };
  const pushPause = await queueItem(owner, 'pause', pause);
  await pushPause();

  await pushStaleEdit();

  expect(await fetchDeliveredQuantities(owner)).toEqual([1]);
});

it("keeps a member's own bulk mark when they then pause its date", async () => {
  const { owner, subscriptionId } = await runSyncs(server, [
    buildSync('owner', ['05:20', { markSource: 'bulk' }]),
  ]);

  await applyItem(owner, 'pause', { id: randomUUID(), subscriptionId, fromDate: MARK_DATE });

  expect(await fetchDeliveredQuantities(owner)).toEqual([1]);
});

it('keeps a pulled bulk mark whose price changed before the pause arrived', async () => {
  const { owner, subscriptionId, productId } = await runSyncs(server, [
    buildSync('staff', ['05:20', { markSource: 'bulk' }]),
  ]);
  const pause = { id: randomUUID(), subscriptionId, fromDate: MARK_DATE };
  const pushPause = await queueItem(owner, 'pause', pause);
  await applyItem(owner, 'product', { id: productId, pricePaise: 7000, updatesDeliveries: true });

  await pushPause();

  expect(await fetchDeliveries(owner, MARK_DATE)).toMatchObject([{ unitPricePaise: 7000 }]);
});
